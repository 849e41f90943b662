"""The text of every message about a request."""

from datetime import datetime

from whenabouts.core.text import join_lines, join_words
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.scheduling.counts import count_states, list_attendees, list_silent_invitees
from whenabouts.scheduling.models import (
    CandidateSlot,
    FailureReason,
    Participant,
    RequestStatus,
    SchedulingRequest,
)
from whenabouts.scheduling.names import get_name, get_name_for_organizer, get_time_zone
from whenabouts.scheduling.wording.times import (
    format_date_range,
    format_duration,
    format_options,
    format_slot,
    format_time_zone,
    list_option_labels,
)

SERVICE_NAME = "Whenabouts"
OPT_OUT_LINE = "Reply STOP to opt out."


def _describe_plan(request: SchedulingRequest, recipient: Participant) -> str:
    duration = format_duration(request.duration_minutes)
    return f"“{request.title}” ({duration}, {format_time_zone(get_time_zone(request, recipient))})"


def describe_meeting_time(request: SchedulingRequest, recipient: Participant) -> str:
    if request.scheduled_start is None or request.scheduled_end is None:
        raise ValueError(f"request_id={request.id} has no scheduled_start")
    time_zone = get_time_zone(request, recipient)
    slot = format_slot(request.scheduled_start, request.scheduled_end, time_zone)
    return f"{slot} ({format_time_zone(time_zone)})"


def build_options_sentence(
    request: SchedulingRequest, recipient: Participant, now: datetime
) -> str:
    slots = request.list_offered_slots(now)
    options = format_options(slots, get_time_zone(request, recipient), now)
    return f"Options: {options} — reply with numbers that work, e.g. 1 2, or 0 for none."


def build_invitation_header(request: SchedulingRequest, recipient: Participant) -> str:
    organizer_name, plan = get_name(request.organizer), _describe_plan(request, recipient)
    if recipient.options_version == 0:
        return f"{SERVICE_NAME}: {organizer_name} invited you to {plan}."
    if recipient.options_version != request.options_version:
        return f"{SERVICE_NAME}: {organizer_name} has new times for {plan}."
    return f"{SERVICE_NAME}: {organizer_name} is waiting for your reply to {plan}."


def build_invitation(
    request: SchedulingRequest,
    recipient: Participant,
    now: datetime,
    *,
    channel: ChannelType,
    personal_url: str,
    states_letter: bool,
) -> str:
    """Build the first invitation, a new list or a reminder, by the list that they last got."""
    letter = recipient.letter
    return join_lines(
        build_invitation_header(request, recipient),
        build_options_sentence(request, recipient, now),
        f"This is plan {letter}, so start with its letter: {letter} 1 2" if states_letter else None,
        personal_url,
        OPT_OUT_LINE if channel is ChannelType.SMS else None,
    )


def _describe_counts(request: SchedulingRequest, slot: CandidateSlot) -> str:
    counts = count_states(request, slot)
    parts = [f"{counts.free_count} of {counts.participant_count} free"]
    if counts.confirmed_count:
        parts.append(f"{counts.confirmed_count} confirmed")
    if counts.pending_count:
        parts.append(f"{counts.pending_count} waiting")
    return ", ".join(parts)


def _build_tally(request: SchedulingRequest, now: datetime, *, states_letter: bool) -> str:
    slots = request.list_offered_slots(now)
    if not slots:
        return "All of its times have passed. Reply SEARCH for new ones, or CALL OFF."
    if all(invitee.has_declined for invitee in request.invitees):
        return "Everyone has declined. Reply CALL OFF to close it."
    labels = list_option_labels(slots, get_time_zone(request, request.organizer), now)
    silent_names = [get_name_for_organizer(item) for item in list_silent_invitees(request)]
    prefix = f"{request.organizer.letter} " if states_letter else ""
    best_number = request.list_ranked_slots(now)[0].option_number
    return join_lines(
        *(
            f"{label}: {_describe_counts(request, slot)}"
            for label, slot in zip(labels, slots, strict=True)
        ),
        f"No reply yet from {join_words(silent_names)}." if silent_names else None,
        f"Reply {prefix}PICK {best_number} to take the best time, or PICK another number. "
        f"{prefix}STATUS shows the replies and {prefix}SEARCH looks again.",
    )


def build_organizer_options(
    request: SchedulingRequest, now: datetime, *, states_letter: bool
) -> str:
    return join_lines(
        f"Times for {_describe_plan(request, request.organizer)}:",
        _build_tally(request, now, states_letter=states_letter),
    )


def build_tally_notice(request: SchedulingRequest, now: datetime, *, states_letter: bool) -> str:
    lead = "Replies so far to" if list_silent_invitees(request) else "Everyone has replied to"
    return join_lines(
        f"{SERVICE_NAME}: {lead} {_describe_plan(request, request.organizer)}.",
        _build_tally(request, now, states_letter=states_letter),
    )


def build_passed_notice(request: SchedulingRequest, now: datetime) -> str:
    lead = f"{SERVICE_NAME}: The last time on offer for “{request.title}” has passed."
    if request.get_status(now) is RequestStatus.EXPIRED:
        return f"{lead} Send a new request to try other dates."
    return f"{lead} Reply SEARCH for new times, or CALL OFF."


def build_failure(request: SchedulingRequest) -> str:
    if request.failure_reason is FailureReason.TIMED_OUT:
        return f"Finding times for “{request.title}” took too long. Reply SEARCH to try again."
    dates = format_date_range(request.range_start, request.range_end)
    next_steps = "Reply SEARCH next week (or other dates)"
    if not request.ignores_usual_hours:
        next_steps += ", or SEARCH anytime to look outside your usual hours"
    return f"You have no free time for “{request.title}” on {dates}. {next_steps}."


def _describe_location(request: SchedulingRequest) -> str | None:
    return f"Where: {request.location}" if request.location else None


def _describe_attendees(request: SchedulingRequest) -> str:
    names = [get_name_for_organizer(item) for item in list_attendees(request)[1:]]
    return f"Coming: {join_words(names)}." if names else "Nobody else can make it so far."


def build_outcome(request: SchedulingRequest, recipient: Participant, *, calendar_url: str) -> str:
    host = "" if recipient.is_organizer else f" with {get_name(request.organizer)}"
    lead = (
        f"{SERVICE_NAME}: “{request.title}”{host} is on for "
        f"{describe_meeting_time(request, recipient)}."
    )
    if not recipient.attends:
        return f"{lead} We have you down as not coming. Reply JOIN if you can make it."
    return join_lines(
        lead,
        _describe_location(request),
        _describe_attendees(request) if recipient.is_organizer else None,
        f"Add to calendar: {calendar_url}",
        None if recipient.is_organizer else "Reply DECLINE if you can’t make it.",
    )


def build_cancellation(request: SchedulingRequest, recipient: Participant) -> str:
    when = f" on {describe_meeting_time(request, recipient)}" if request.chosen_slot_id else ""
    return f"{SERVICE_NAME}: {get_name(request.organizer)} cancelled “{request.title}”{when}."


def build_reopening(request: SchedulingRequest, recipient: Participant) -> str:
    return (
        f"{SERVICE_NAME}: “{request.title}” is no longer on for "
        f"{describe_meeting_time(request, recipient)}. "
        f"{get_name(request.organizer)} is looking for a new time."
    )


def build_removal(request: SchedulingRequest) -> str:
    return (
        f"{SERVICE_NAME}: {get_name(request.organizer)} changed “{request.title}” "
        "and no longer needs your reply."
    )


def build_drop_out_notice(request: SchedulingRequest, participant: Participant) -> str:
    return (
        f"{SERVICE_NAME}: {get_name_for_organizer(participant)} can no longer make "
        f"“{request.title}” on {describe_meeting_time(request, request.organizer)}."
    )


def build_status_text(request: SchedulingRequest, recipient: Participant, now: datetime) -> str:
    """Describe the request as `recipient` may see it, with what they can do next."""
    title = f"“{request.title}”"
    match request.get_status(now):
        case RequestStatus.SEARCHING:
            return f"We’re finding times for {title}, and will send them in a moment."
        case RequestStatus.CANCELLED:
            return f"{title} was cancelled."
        case RequestStatus.EXPIRED:
            return f"The dates for {title} passed before a time was chosen."
        case RequestStatus.SCHEDULED:
            return _build_scheduled_status(request, recipient)
        case RequestStatus.FAILED if recipient.is_organizer:
            return build_failure(request)
        case RequestStatus.OPEN if recipient.is_organizer:
            return build_organizer_options(request, now, states_letter=False)
        case RequestStatus.OPEN if request.list_offered_slots(now):
            return join_lines(
                f"{get_name(request.organizer)} hasn’t chosen a time for "
                f"{_describe_plan(request, recipient)} yet.",
                build_options_sentence(request, recipient, now),
            )
        case _:
            return f"{title} has no times on offer right now. We’ll message you when it does."


def _build_scheduled_status(request: SchedulingRequest, recipient: Participant) -> str:
    lead = f"“{request.title}” is on for {describe_meeting_time(request, recipient)}."
    if recipient.is_organizer:
        next_step = f"{_describe_attendees(request)} Reply CALL OFF to cancel it."
    elif recipient.attends:
        next_step = "Reply DECLINE if you can’t make it."
    else:
        return f"{lead} Reply JOIN if you can make it."
    return join_lines(lead, _describe_location(request), next_step)
