"""Descriptions of the sender's requests."""

from collections.abc import Sequence
from datetime import datetime

from whenabouts.conversations.context import MessageContext
from whenabouts.conversations.wording.general import build_planning_hint
from whenabouts.conversations.wording.problems import quote_text
from whenabouts.core.text import join_lines, join_words
from whenabouts.scheduling.enums import ParticipantStatus, RequestStatus
from whenabouts.scheduling.models import CandidateSlot
from whenabouts.scheduling.names import (
    get_name,
    get_name_for_organizer,
    get_time_zone,
)
from whenabouts.scheduling.participation import Participation
from whenabouts.scheduling.wording import organizer_messages
from whenabouts.scheduling.wording.messages import (
    SERVICE_NAME,
    build_options_sentence,
    describe_attendees,
    describe_location,
    describe_meeting_time,
    describe_request,
)
from whenabouts.scheduling.wording.times import format_date_range, format_start, format_starts

MAX_LISTED_PARTICIPATION_COUNT = 8
MAX_LISTED_NAME_COUNT = 3


def quote_title(participation: Participation) -> str:
    return f"“{participation.request.title}”"


def describe_starts(
    participation: Participation, slots: Sequence[CandidateSlot], now: datetime
) -> str:
    return join_words(format_starts(slots, get_time_zone(*participation), now))


def describe_participants(participation: Participation) -> str:
    """Return "with Sam, Lee and 4 others" for the organizer, and "from Maya" for an invitee."""
    if not participation.is_organized:
        return f"from {get_name(participation.request.organizer)}"
    names = [get_name_for_organizer(invitee) for invitee in participation.request.invitees]
    if len(names) > MAX_LISTED_NAME_COUNT:
        shown_count = MAX_LISTED_NAME_COUNT - 1
        names = [*names[:shown_count], f"{len(names) - shown_count} others"]
    return f"with {join_words(names)}"


def describe_current_answer(participation: Participation, now: datetime) -> str | None:
    request, participant = participation
    if participation.is_organized or participant.status is not ParticipantStatus.RESPONDED:
        return None
    slots = [slot for slot in request.list_offered_slots(now) if participant.has_picked(slot)]
    answer = describe_starts(participation, slots, now) if slots else "none of these times"
    return f"Your answer for {quote_title(participation)} is {answer}."


def describe_status(context: MessageContext, participation: Participation) -> str:
    """Describe the request as the sender may see it, with what they can do next."""
    request, title = participation.request, quote_title(participation)
    match request.get_status(context.now):
        case RequestStatus.CANCELLED:
            intro = f"{title} was cancelled."
        case RequestStatus.EXPIRED:
            intro = f"The dates for {title} passed before a time was chosen."
        case RequestStatus.SCHEDULED if request.ends_at <= context.now:
            intro = f"{title} took place on {describe_meeting_time(*participation)}."
        case RequestStatus.SCHEDULED:
            return _describe_upcoming_participation(
                participation, context.get_command_prefix(participation)
            )
        case _:
            return _describe_undecided_participation(
                participation, context.now, context.get_command_prefix(participation)
            )
    return join_lines(intro, build_planning_hint(context))


def _describe_upcoming_participation(participation: Participation, prefix: str) -> str:
    intro = f"{quote_title(participation)} is on for {describe_meeting_time(*participation)}."
    if not participation.participant.attends:
        return f"{intro} Reply {prefix}JOIN if you can make it."
    if participation.is_organized:
        next_steps = join_lines(
            describe_attendees(participation.request),
            f"Reply {prefix}SEARCH to find a new time, or {prefix}CALL OFF to cancel it.",
        )
    else:
        next_steps = f"Reply {prefix}DECLINE if you can’t make it."
    return join_lines(intro, describe_location(participation.request), next_steps)


def _describe_undecided_participation(
    participation: Participation, now: datetime, prefix: str
) -> str:
    request, title = participation.request, quote_title(participation)
    if participation.participant.has_declined:
        return f"You declined {title}. Reply {prefix}JOIN to take part after all."
    match request.status:
        case RequestStatus.SEARCHING:
            return f"We’re finding times for {title}, and will send them in a moment."
        case RequestStatus.FAILED if participation.is_organized:
            return organizer_messages.build_failure(request, prefix)
        case RequestStatus.OPEN if participation.is_organized:
            return organizer_messages.build_options(request, now, prefix)
        case RequestStatus.OPEN if request.list_offered_slots(now):
            return join_lines(
                f"{get_name(request.organizer)} hasn’t chosen a time for "
                f"{describe_request(*participation)} yet.",
                build_options_sentence(*participation, now),
                describe_current_answer(participation, now),
            )
        case _:
            return f"{title} has no times on offer right now. We’ll message you when it does."


def build_changed_options_text(context: MessageContext, participation: Participation) -> str:
    intro = (
        f"The times for {quote_title(participation)} have changed, so we didn’t use your numbers."
    )
    if participation.is_organized:
        return join_lines(intro, describe_status(context, participation))
    return join_lines(intro, build_options_sentence(*participation, context.now))


def list_participations(participations: Sequence[Participation]) -> str:
    lines = [
        f"{participation.participant.letter}) {quote_title(participation)} "
        f"{describe_participants(participation)}, {_describe_dates(participation)}"
        for participation in participations[:MAX_LISTED_PARTICIPATION_COUNT]
    ]
    omitted = participations[MAX_LISTED_PARTICIPATION_COUNT:]
    omitted_letters = sorted({participation.participant.letter for participation in omitted})
    return join_lines(*lines, f"Also {join_words(omitted_letters)}." if omitted_letters else None)


def _describe_dates(participation: Participation) -> str:
    request = participation.request
    if participation.is_scheduled and request.scheduled_start:
        return f"set for {format_start(request.scheduled_start, get_time_zone(*participation))}"
    return format_date_range(request.range_start, request.range_end)


def build_participation_question(text: str, participations: Sequence[Participation]) -> str:
    return join_lines(
        f"Which plan is {quote_text(text)} for?",
        list_participations(participations),
        "Reply with its letter.",
    )


def build_overview(participations: Sequence[Participation]) -> str:
    letter = participations[0].participant.letter
    next_step = f"Send a letter and STATUS to see what you can do next, like {letter} STATUS."
    return join_lines("Your plans:", list_participations(participations), next_step)


def build_no_participations_text(context: MessageContext) -> str:
    intro = f"{SERVICE_NAME} finds a time that suits everyone. You have no plans with us right now."
    return join_lines(intro, build_planning_hint(context))


def build_unknown_letter_text(request_letter: str | None, participations_text: str) -> str:
    intro = f"You have no plan {request_letter}." if request_letter else "That plan has ended."
    return join_lines(intro, participations_text)
