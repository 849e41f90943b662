"""SEARCH, which reruns or reopens a request, optionally with new dates, times or duration."""

from dataclasses import asdict, replace

from whenabouts.conversations.answer_words import is_only_courtesy
from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.models import MessageError
from whenabouts.conversations.organizer_commands import select_organized_participation
from whenabouts.conversations.participation_selection import lock_participation
from whenabouts.conversations.questions import ask_question
from whenabouts.conversations.request_parts import (
    RequestParts,
    flag_ambiguous_weekday,
    list_mentioned_parts,
)
from whenabouts.conversations.request_problems import list_text_problems
from whenabouts.conversations.request_reader import load_request_reader
from whenabouts.conversations.wording import organizers as wording
from whenabouts.conversations.wording.summaries import build_search_summary
from whenabouts.message_parser import ParsedCommand, ParsedRequest, RequestPart
from whenabouts.scheduling.editing import rerun_search
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.inputs import RequestFields
from whenabouts.scheduling.models import SchedulingRequest
from whenabouts.scheduling.outcomes import reopen_request


def handle_search(context: MessageContext, command: ParsedCommand) -> Reply:
    participation = select_organized_participation(
        context, lambda participation: not participation.is_scheduled
    )
    if isinstance(participation, Reply):
        return participation
    unit_of_work = context.unit_of_work
    request = lock_participation(context, participation).request
    # In a deferred command, "tomorrow" counts from when it was sent.
    reader = replace(load_request_reader(unit_of_work, context.user), now=context.received_at)
    parts = RequestParts.model_validate(asdict(RequestFields.from_request(request)))
    parsed = reader.parse_text(command.search_text, profile_id=request.profile_id)
    parsed = flag_ambiguous_weekday(parsed, command.search_text, parts)
    parts.merge(parsed)
    fields = parts.build_fields()
    reason = _find_refusal_reason(parts, parsed, command.search_text)
    if reason or fields is None:
        text = wording.build_search_refusal(
            context, participation, reason or wording.UNCLEAR_SEARCH_REASON
        )
        return Reply(text, error=MessageError.NOT_UNDERSTOOD)
    if participation.is_scheduled and context.confirmed_request_id is None:
        return ask_question(
            context, wording.build_reopen_question(participation), request_id=request.id
        )

    fields = _complete_fields(fields, request, parsed)
    request.reply_channel = context.channel
    if participation.is_scheduled:
        reopen_request(
            unit_of_work, request, range_start=fields.range_start, range_end=fields.range_end
        )
    rerun_search(unit_of_work, request, fields)
    profile = reader.get_profile(request.profile_id)
    return Reply(build_search_summary(request, profile, is_recurring=parsed.is_recurring))


def _find_refusal_reason(parts: RequestParts, parsed: ParsedRequest, text: str) -> str | None:
    mentioned_parts = list_mentioned_parts(parsed)
    if RequestPart.WHO in mentioned_parts:
        return wording.SEARCH_WITH_PEOPLE_REASON
    if problems := list_text_problems(parts, parsed.error_code):
        return problems[0].message
    return None if mentioned_parts or is_only_courtesy(text) else wording.UNCLEAR_SEARCH_REASON


def _complete_fields(
    fields: RequestFields, request: SchedulingRequest, parsed: ParsedRequest
) -> RequestFields:
    """Add what a text cannot state, and let "anytime" widen the hours of a failed request."""
    fields = replace(
        fields,
        title=request.title,
        location=request.location,
        note=request.note,
        ignores_usual_hours=request.ignores_usual_hours,
    )
    if parsed.is_any_time and request.status is RequestStatus.FAILED:
        # The title still implies its time of day, so that a dinner is not offered at 08:00.
        return replace(fields, ignores_usual_hours=True, is_any_time=request.is_any_time)
    return fields
