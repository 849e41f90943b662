"""Tallies and notices, which only the organizer gets.

A `prefix` is the request's letter that the suggested commands need, such as "B ", or "".
"""

from datetime import datetime

from whenabouts.core.text import join_lines
from whenabouts.scheduling.counts import count_states, list_silent_invitees
from whenabouts.scheduling.enums import FailureReason, RequestStatus
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest
from whenabouts.scheduling.names import get_name_for_organizer, get_time_zone, join_names
from whenabouts.scheduling.time_filters import ANY_START_TIME, get_stated_filter
from whenabouts.scheduling.wording.messages import (
    SERVICE_NAME,
    describe_meeting_time,
    describe_request,
)
from whenabouts.scheduling.wording.times import format_date_range, list_option_labels
from whenabouts.slot_search import ParticipantState

MAX_NAMED_UNAVAILABLE_COUNT = 2
DROPPED_FILTER_NOTE = (
    "You’re not free at the usual time of day for it, so these are at other times."
)


def build_options(request: SchedulingRequest, now: datetime, prefix: str) -> str:
    return join_lines(
        f"Times for {describe_request(request, request.organizer)}:",
        DROPPED_FILTER_NOTE if request.is_implied_filter_dropped else None,
        _build_tally(request, now, prefix),
    )


def build_tally_notice(request: SchedulingRequest, now: datetime, prefix: str) -> str:
    intro = "Replies so far to" if list_silent_invitees(request) else "Everyone has replied to"
    return join_lines(
        f"{SERVICE_NAME}: {intro} {describe_request(request, request.organizer)}.",
        _build_tally(request, now, prefix),
    )


def build_passed_notice(request: SchedulingRequest, now: datetime, prefix: str) -> str:
    intro = f"{SERVICE_NAME}: The last time on offer for “{request.title}” has passed."
    if request.get_status(now) is RequestStatus.EXPIRED:
        return f"{intro} Send a new request to try other dates."
    return f"{intro} {_suggest_search(prefix)}"


def build_failure(request: SchedulingRequest, prefix: str) -> str:
    title = f"“{request.title}”"
    if request.failure_reason is FailureReason.TIMED_OUT:
        return f"Finding times for {title} took too long. Reply {prefix}SEARCH to try again."
    when = format_date_range(request.range_start, request.range_end)
    if get_stated_filter(request) != ANY_START_TIME:
        when += " at that time of day"
    next_steps = f"Reply {prefix}SEARCH next week (or other dates)"
    if not request.ignores_usual_hours:
        next_steps += f", or {prefix}SEARCH anytime to look outside your usual hours"
    return f"You have no free time for {title} on {when}. {next_steps}."


def build_attendance_notice(request: SchedulingRequest, invitee: Participant) -> str:
    change = "is now coming to" if invitee.attends else "can no longer make"
    return (
        f"{SERVICE_NAME}: {get_name_for_organizer(invitee)} {change} “{request.title}” "
        f"on {describe_meeting_time(request, request.organizer)}."
    )


def build_unreachable_notice(
    request: SchedulingRequest, guest: Participant, personal_url: str
) -> str:
    return (
        f"{SERVICE_NAME}: We couldn’t reach {get_name_for_organizer(guest)} about "
        f"“{request.title}”. You can pass on their personal link: {personal_url}"
    )


def _build_tally(request: SchedulingRequest, now: datetime, prefix: str) -> str:
    slots = request.list_offered_slots(now)
    invitees = [item for item in request.invitees if not item.has_declined]
    if not slots:
        return f"All of its times have passed. {_suggest_search(prefix)}"
    if not invitees:
        return f"Everyone has declined. Reply {prefix}CALL OFF to close it."
    has_no_acceptance = all(_list_unavailable(request, slot) == invitees for slot in slots)
    if has_no_acceptance and not list_silent_invitees(request):
        return (
            f"None of the times works for {join_names(invitees, 'or')}. {_suggest_search(prefix)}"
        )

    labels = list_option_labels(slots, get_time_zone(request, request.organizer), now)
    best_number = request.list_ranked_slots(now)[0].option_number
    return join_lines(
        *(
            f"{label}: {_describe_counts(request, slot)}"
            for label, slot in zip(labels, slots, strict=True)
        ),
        _describe_silence(request),
        f"Reply {prefix}PICK {best_number} to book the best time, or {prefix}PICK another number. "
        f"{prefix}STATUS shows the replies. {prefix}SEARCH looks again, also with other dates.",
    )


def _suggest_search(prefix: str) -> str:
    return (
        f"Reply {prefix}SEARCH for new times, {prefix}SEARCH next week (or other dates), "
        f"or {prefix}CALL OFF."
    )


def _list_unavailable(request: SchedulingRequest, slot: CandidateSlot) -> list[Participant]:
    return [
        invitee
        for invitee in request.invitees
        if not invitee.has_declined and slot.get_state(invitee) is ParticipantState.UNAVAILABLE
    ]


def _describe_counts(request: SchedulingRequest, slot: CandidateSlot) -> str:
    counts = count_states(request, slot)
    text = f"{counts.free_count} of {counts.participant_count} free"
    if counts.confirmed_count:
        text += f", {counts.confirmed_count} confirmed"
    if counts.pending_count:
        text += f", {counts.pending_count} waiting"
    unavailable = _list_unavailable(request, slot)
    if slot.get_state(request.organizer) is ParticipantState.UNAVAILABLE:
        text += " (not you)"
    elif 0 < len(unavailable) <= MAX_NAMED_UNAVAILABLE_COUNT:
        text += f" (not {join_names(unavailable, 'or')})"
    return text


def _describe_silence(request: SchedulingRequest) -> str | None:
    invitees = list_silent_invitees(request)
    if not invitees:
        return None
    tally_note = "" if request.is_tally_sent else " We’ll tell you when everyone has replied."
    return f"No reply yet from {join_names(invitees)}.{tally_note}"
