"""Descriptions of the sender's plans."""

from collections.abc import Sequence
from datetime import datetime

from whenabouts.conversations.context import MessageContext, Plan
from whenabouts.conversations.wording.general import build_planning_hint
from whenabouts.conversations.wording.problems import quote_text
from whenabouts.core.text import join_lines, join_words
from whenabouts.scheduling.models import CandidateSlot, ParticipantStatus, RequestStatus
from whenabouts.scheduling.names import (
    get_name,
    get_name_for_organizer,
    get_time_zone,
)
from whenabouts.scheduling.wording import organizer_messages
from whenabouts.scheduling.wording.messages import (
    SERVICE_NAME,
    build_options_sentence,
    describe_attendees,
    describe_location,
    describe_meeting_time,
    describe_plan,
)
from whenabouts.scheduling.wording.times import format_date_range, format_start, format_starts

MAX_LISTED_PLAN_COUNT = 8
MAX_LISTED_NAME_COUNT = 3


def quote_title(plan: Plan) -> str:
    return f"“{plan.request.title}”"


def describe_starts(plan: Plan, slots: Sequence[CandidateSlot], now: datetime) -> str:
    return join_words(format_starts(slots, get_time_zone(*plan), now))


def describe_participants(plan: Plan) -> str:
    """Return "with Sam, Lee and 4 others" for the organizer, and "from Maya" for an invitee."""
    if not plan.is_organized:
        return f"from {get_name(plan.request.organizer)}"
    names = [get_name_for_organizer(invitee) for invitee in plan.request.invitees]
    if len(names) > MAX_LISTED_NAME_COUNT:
        shown_count = MAX_LISTED_NAME_COUNT - 1
        names = [*names[:shown_count], f"{len(names) - shown_count} others"]
    return f"with {join_words(names)}"


def describe_current_answer(plan: Plan, now: datetime) -> str | None:
    request, participant = plan
    if plan.is_organized or participant.status is not ParticipantStatus.RESPONDED:
        return None
    slots = [slot for slot in request.list_offered_slots(now) if participant.has_picked(slot)]
    answer = describe_starts(plan, slots, now) if slots else "none of these times"
    return f"Your answer for {quote_title(plan)} is {answer}."


def describe_status(context: MessageContext, plan: Plan) -> str:
    """Describe the plan as the sender may see it, with what they can do next."""
    request, title = plan.request, quote_title(plan)
    match request.get_status(context.now):
        case RequestStatus.CANCELLED:
            intro = f"{title} was cancelled."
        case RequestStatus.EXPIRED:
            intro = f"The dates for {title} passed before a time was chosen."
        case RequestStatus.SCHEDULED if request.ends_at <= context.now:
            intro = f"{title} took place on {describe_meeting_time(*plan)}."
        case RequestStatus.SCHEDULED:
            return _describe_upcoming_plan(plan, context.get_command_prefix(plan))
        case _:
            return _describe_undecided_plan(plan, context.now, context.get_command_prefix(plan))
    return join_lines(intro, build_planning_hint(context))


def _describe_upcoming_plan(plan: Plan, prefix: str) -> str:
    intro = f"{quote_title(plan)} is on for {describe_meeting_time(*plan)}."
    if not plan.participant.attends:
        return f"{intro} Reply {prefix}JOIN if you can make it."
    if plan.is_organized:
        next_steps = join_lines(
            describe_attendees(plan.request),
            f"Reply {prefix}SEARCH to find a new time, or {prefix}CALL OFF to cancel it.",
        )
    else:
        next_steps = f"Reply {prefix}DECLINE if you can’t make it."
    return join_lines(intro, describe_location(plan.request), next_steps)


def _describe_undecided_plan(plan: Plan, now: datetime, prefix: str) -> str:
    request, title = plan.request, quote_title(plan)
    if plan.participant.has_declined:
        return f"You declined {title}. Reply {prefix}JOIN to take part after all."
    match request.status:
        case RequestStatus.SEARCHING:
            return f"We’re finding times for {title}, and will send them in a moment."
        case RequestStatus.FAILED if plan.is_organized:
            return organizer_messages.build_failure(request, prefix)
        case RequestStatus.OPEN if plan.is_organized:
            return organizer_messages.build_options(request, now, prefix)
        case RequestStatus.OPEN if request.list_offered_slots(now):
            return join_lines(
                f"{get_name(request.organizer)} hasn’t chosen a time for "
                f"{describe_plan(*plan)} yet.",
                build_options_sentence(*plan, now),
                describe_current_answer(plan, now),
            )
        case _:
            return f"{title} has no times on offer right now. We’ll message you when it does."


def build_changed_options_text(context: MessageContext, plan: Plan) -> str:
    intro = f"The times for {quote_title(plan)} have changed, so we didn’t use your numbers."
    if plan.is_organized:
        return join_lines(intro, describe_status(context, plan))
    return join_lines(intro, build_options_sentence(*plan, context.now))


def list_plans(plans: Sequence[Plan]) -> str:
    lines = [
        f"{plan.participant.letter}) {quote_title(plan)} {describe_participants(plan)}, "
        f"{_describe_dates(plan)}"
        for plan in plans[:MAX_LISTED_PLAN_COUNT]
    ]
    omitted_letters = [plan.participant.letter for plan in plans[MAX_LISTED_PLAN_COUNT:]]
    return join_lines(*lines, f"Also {join_words(omitted_letters)}." if omitted_letters else None)


def _describe_dates(plan: Plan) -> str:
    request = plan.request
    if plan.is_scheduled and request.scheduled_start:
        return f"set for {format_start(request.scheduled_start, get_time_zone(*plan))}"
    return format_date_range(request.range_start, request.range_end)


def build_plan_question(text: str, plans: Sequence[Plan]) -> str:
    return join_lines(
        f"Which plan is {quote_text(text)} for?", list_plans(plans), "Reply with its letter."
    )


def build_overview(plans: Sequence[Plan]) -> str:
    letter = plans[0].participant.letter
    next_step = f"Send a letter and STATUS to see what you can do next, like {letter} STATUS."
    return join_lines("Your plans:", list_plans(plans), next_step)


def build_no_plans_text(context: MessageContext) -> str:
    intro = f"{SERVICE_NAME} finds a time that suits everyone. You have no plans with us right now."
    return join_lines(intro, build_planning_hint(context))


def build_unknown_letter_text(plan_letter: str | None, plans_text: str) -> str:
    intro = f"You have no plan {plan_letter}." if plan_letter else "That plan has ended."
    return join_lines(intro, plans_text)
