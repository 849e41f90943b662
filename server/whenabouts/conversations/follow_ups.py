"""Reads a message as the continuation of its sender's draft."""

from dataclasses import replace
from typing import NamedTuple

from whenabouts.conversations.answer_words import is_dismissal, parse_addition, parse_correction
from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.drafts import Draft, delete_draft
from whenabouts.conversations.invitee_actions import is_selection
from whenabouts.conversations.new_requests import advance_draft, start_request
from whenabouts.conversations.people_answers import apply_people_answer
from whenabouts.conversations.request_parts import (
    PersonReference,
    RequestParts,
    flag_ambiguous_weekday,
    list_mentioned_parts,
)
from whenabouts.conversations.request_reader import RequestReader
from whenabouts.conversations.wording import drafts as wording
from whenabouts.message_parser import ParsedRequest, RequestPart


class _FollowUp(NamedTuple):
    parsed: ParsedRequest
    kept_people: list[PersonReference]
    """Those of the draft's people whom the text does not replace."""
    title: str | None = None
    """Set only for a whole request, since any free text can parse as a title."""


def continue_draft(context: MessageContext, reader: RequestReader, draft: Draft) -> Reply | None:
    """Return None if the message is meant for an invitation instead."""
    user, parts, text = draft.user, draft.parts, context.text
    if is_dismissal(text):
        return discard_draft(context, draft)
    has_newer_invitation = _has_newer_invitation(context, draft)
    if has_newer_invitation and is_selection(text):
        return None
    if apply_people_answer(parts, text, region_code=reader.region_code):
        return advance_draft(context, user, reader, parts)

    follow_up = _read_follow_up(reader, parts, text)
    parsed = follow_up.parsed
    if follow_up.title and not _completes_draft(parts, follow_up.title):
        return start_request(context, reader, parsed)
    parsed = flag_ambiguous_weekday(parsed, text, parts)
    if has_newer_invitation and not (parsed.participants or parsed.duration_minutes):
        return None
    if _is_answer(parts, parsed, text):
        if follow_up.title:
            parts.title = follow_up.title
            parts.profile_id = reader.find_named_profile_id(follow_up.title)
        parts.people = follow_up.kept_people
        parts.merge(parsed)
        return advance_draft(context, user, reader, parts, parsed.error_code)
    if context.open_invitations and is_selection(text):
        return None
    reply = advance_draft(context, user, reader, parts)
    return replace(reply, text=wording.build_repeated_question(parts, text, reply.text))


def discard_draft(context: MessageContext, draft: Draft) -> Reply:
    delete_draft(context)
    return Reply(wording.build_discarded_text(draft.parts))


def _has_newer_invitation(context: MessageContext, draft: Draft) -> bool:
    """An unanswered invitation that came after the draft's question is the latest question."""
    return any(
        participation.awaits_reply
        and (participation.participant.invited_at or draft.updated_at) > draft.updated_at
        for participation in context.participations
    )


def _is_asking_who(parts: RequestParts) -> bool:
    return not parts.people or any(item.part is RequestPart.WHO for item in parts.unclear_phrases)


def _completes_draft(parts: RequestParts, title: str) -> bool:
    """Tell whether a whole request names the draft's people, or else is a different request."""
    return _is_asking_who(parts) and (parts.title or title).casefold() == title.casefold()


def _read_follow_up(reader: RequestReader, parts: RequestParts, text: str) -> _FollowUp:
    def parse_names(names_text: str) -> ParsedRequest:
        return reader.parse_text(names_text, profile_id=parts.profile_id, expects_participants=True)

    questioned_people = parts.list_questioned_people()
    if (names_text := parse_correction(text)) and len(questioned_people) == 1:
        parsed = parse_names(names_text)
        if parsed.participants:
            return _FollowUp(parsed, [p for p in parts.people if p not in questioned_people])
    parsed = reader.parse_text(text, profile_id=parts.profile_id)
    # The parser also sees a title and a participant in "Ana 212 555 0142".
    has_with = not {"with", "w/"}.isdisjoint(text.casefold().split())
    addition_text = parse_addition(text)
    if has_with and parsed.title and RequestPart.WHO in list_mentioned_parts(parsed):
        return _FollowUp(parsed, [], parsed.title)
    if addition_text or (_is_asking_who(parts) and not is_selection(text)):
        return _FollowUp(parsed if has_with else parse_names(addition_text or text), parts.people)
    if not has_with:
        # Only "with" replaces the people, so that a stray number cannot.
        phrases = [item for item in parsed.unclear_phrases if item.part is not RequestPart.WHO]
        parsed = replace(parsed, participants=[], unclear_phrases=phrases)
    return _FollowUp(parsed, [] if parsed.participants else parts.people)


def _is_answer(parts: RequestParts, parsed: ParsedRequest, text: str) -> bool:
    if is_selection(text):
        return parts.duration_minutes is None and parsed.duration_minutes is not None
    # A mistyped phone number can look like an unclear date or duration.
    if parts.list_questioned_people() and parsed.unclear_phrases:
        return False
    return bool(list_mentioned_parts(parsed))
