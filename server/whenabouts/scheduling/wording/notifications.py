"""The bodies of the app's notifications. Their title is the request's."""

from collections.abc import Sequence
from datetime import datetime

from whenabouts.core.text import join_words
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest
from whenabouts.scheduling.names import get_name, get_name_for_organizer, get_time_zone
from whenabouts.scheduling.wording.messages import describe_meeting_time
from whenabouts.scheduling.wording.times import format_starts

SEARCH_FAILED = "We couldn’t find a time. Take a look at what you can change."
TIME_TO_CHOOSE = "It’s been a day. Have a look at the replies and choose a time."
OPTIONS_PASSED = "The last time on offer has passed."


def describe_invitation(request: SchedulingRequest, recipient: Participant) -> str:
    action = "invited you" if recipient.options_version == 0 else "has new times"
    return f"{get_name(request.organizer)} {action}. Which times work?"


def describe_response(
    request: SchedulingRequest, invitee: Participant, slots: Sequence[CandidateSlot], now: datetime
) -> str:
    name = get_name_for_organizer(invitee)
    starts = format_starts(slots, get_time_zone(request, request.organizer), now)
    return f"{name} can do {join_words(starts)}." if starts else f"No time works for {name}."


def describe_decline(invitee: Participant) -> str:
    return f"{get_name_for_organizer(invitee)} can’t make it."


def describe_join(invitee: Participant) -> str:
    return f"{get_name_for_organizer(invitee)} is in."


def describe_outcome(request: SchedulingRequest, recipient: Participant) -> str:
    location = f" at {request.location}" if request.location and recipient.attends else ""
    return f"It’s on: {describe_meeting_time(request, recipient)}{location}."


def describe_cancellation(request: SchedulingRequest) -> str:
    return f"{get_name(request.organizer)} cancelled this plan."


def describe_reopening(request: SchedulingRequest) -> str:
    return f"{get_name(request.organizer)} is looking for a new time."


def describe_delivery_failure(invitee: Participant) -> str:
    return f"We couldn’t reach {get_name_for_organizer(invitee)}. You can share their link."
