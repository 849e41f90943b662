"""Tells a new request from other free text, and answers the latter with what to send instead."""

from whenabouts.conversations.answer_words import is_only_thanks
from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.invitee_actions import correct_reply
from whenabouts.conversations.models import MessageError
from whenabouts.conversations.participation_selection import (
    describe_participations,
    find_ended_participation,
)
from whenabouts.conversations.request_parts import list_mentioned_parts
from whenabouts.conversations.wording.general import build_not_understood_text
from whenabouts.conversations.wording.organizers import build_change_hint
from whenabouts.conversations.wording.participations import describe_status
from whenabouts.message_parser import ParsedRequest, RequestPart
from whenabouts.message_parser.vocabulary import ACTIVITY_WORDS, create_word_set
from whenabouts.scheduling.participation import Participation

_CHANGE_WORDS = create_word_set("cancel move reschedule postpone change")


def is_new_request(context: MessageContext, parsed: ParsedRequest) -> bool:
    """Text that names nobody is a new request only if it is unlikely to be about another."""
    if _find_participation_to_change(context, parsed):
        return False
    mentioned_parts = list_mentioned_parts(parsed)
    if parsed.participants or (parsed.title and RequestPart.WHO in mentioned_parts):
        return True
    if context.open_invitations:
        return False
    if context.participations or find_ended_participation(context):
        has_details = parsed.duration_minutes or (parsed.title and mentioned_parts)
        return context.user is not None and bool(has_details)
    # Any free text parses as a title, so a title alone counts only if it is an activity.
    title_words = (parsed.title or "").casefold().split()
    return bool(mentioned_parts) or not ACTIVITY_WORDS.isdisjoint(title_words)


def explain_next_steps(context: MessageContext, parsed: ParsedRequest) -> Reply:
    if participation := _find_participation_to_change(context, parsed):
        text = (
            build_change_hint(context, participation)
            if participation.is_organized
            else describe_status(context, participation)
        )
        return Reply(text, error=MessageError.NOT_UNDERSTOOD)
    invitations = [
        participation
        for participation in context.open_invitations
        if not participation.participant.has_declined
    ]
    if is_only_thanks(context.text) and not any(
        participation.awaits_reply for participation in invitations
    ):
        return Reply(None)
    if invitations:
        is_like_request = context.user is not None and parsed.duration_minutes is not None
        return correct_reply(context, invitations, adds_planning_hint=is_like_request)

    organized_participations = [
        participation for participation in context.participations if participation.is_organized
    ]
    if len(organized_participations) == 1 and RequestPart.WHEN in list_mentioned_parts(parsed):
        text = build_change_hint(context, organized_participations[0])
    else:
        text = build_not_understood_text(context, describe_participations(context))
    return Reply(text, error=MessageError.NOT_UNDERSTOOD)


def _find_participation_to_change(
    context: MessageContext, parsed: ParsedRequest
) -> Participation | None:
    """Return the request "Dinner" for "move dinner with Sam to Friday", which is no new request."""
    words = set((parsed.title or "").casefold().split())
    if words.isdisjoint(_CHANGE_WORDS):
        return None
    for participation in reversed(context.participations):
        title_words = set(participation.request.title.casefold().split())
        if title_words <= words and title_words.isdisjoint(_CHANGE_WORDS):
            return participation
    return None
