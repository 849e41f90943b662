"""The invitation and the outcomes of a request."""

from datetime import datetime

from whenabouts.core.text import join_lines
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.scheduling.counts import list_attendees
from whenabouts.scheduling.models import (
    Participant,
    SchedulingRequest,
)
from whenabouts.scheduling.names import get_name, get_time_zone, join_names
from whenabouts.scheduling.wording.times import (
    format_duration,
    format_options,
    format_slot,
    format_time_zone,
)
from whenabouts.slot_search import ParticipantState

SERVICE_NAME = "Whenabouts"
OPT_OUT_LINE = "Reply STOP to opt out."


def describe_request(request: SchedulingRequest, recipient: Participant) -> str:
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


def _build_invitation_header(request: SchedulingRequest, recipient: Participant) -> str:
    organizer_name = get_name(request.organizer)
    description = describe_request(request, recipient)
    if recipient.options_version == 0:
        return f"{SERVICE_NAME}: {organizer_name} invited you to {description}."
    if recipient.options_version != request.options_version:
        return f"{SERVICE_NAME}: {organizer_name} has new times for {description}."
    return f"{SERVICE_NAME}: {organizer_name} is waiting for your reply to {description}."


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
        _build_invitation_header(request, recipient),
        build_options_sentence(request, recipient, now),
        f"This is plan {letter}, so start with its letter: {letter} 1 2" if states_letter else None,
        personal_url,
        OPT_OUT_LINE if channel is ChannelType.SMS else None,
    )


def describe_location(request: SchedulingRequest) -> str | None:
    return f"Where: {request.location}" if request.location else None


def describe_attendees(request: SchedulingRequest) -> str:
    """Tell the organizer who is coming. A silent guest attends, but is not shown as a yes."""
    slot, attendees = request.chosen_slot, list_attendees(request)
    pending = [p for p in attendees if slot and slot.get_state(p) is ParticipantState.PENDING]
    invitees_by_label = {
        "Coming": [item for item in request.invitees if item in attendees and item not in pending],
        "No reply yet": pending,
        "Not coming": [item for item in request.invitees if item not in attendees],
    }
    return " ".join(
        f"{label}: {join_names(invitees)}."
        for label, invitees in invitees_by_label.items()
        if invitees
    )


def build_outcome(request: SchedulingRequest, recipient: Participant, *, calendar_url: str) -> str:
    with_organizer = "" if recipient.is_organizer else f" with {get_name(request.organizer)}"
    intro = (
        f"{SERVICE_NAME}: “{request.title}”{with_organizer} is on for "
        f"{describe_meeting_time(request, recipient)}."
    )
    if not recipient.attends:
        return f"{intro} We have you down as not coming. Reply JOIN if you can make it."
    return join_lines(
        intro,
        describe_location(request),
        describe_attendees(request) if recipient.is_organizer else None,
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
