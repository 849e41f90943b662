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
from whenabouts.scheduling.wording.messages import (
    SERVICE_NAME,
    build_options_sentence,
    build_organizer_options,
    build_status_text,
    describe_meeting_time,
)
from whenabouts.scheduling.wording.times import format_date_range, format_start, format_starts

MAX_LISTED_PLAN_COUNT = 8
MAX_LISTED_NAME_COUNT = 3


def quote_title(plan: Plan) -> str:
    return f"“{plan.request.title}”"


def describe_starts(plan: Plan, slots: Sequence[CandidateSlot], now: datetime) -> str:
    return join_words(format_starts(slots, get_time_zone(*plan), now))


def describe_company(plan: Plan) -> str:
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
    """Describe the plan, with what the sender can do next."""
    request, participant = plan
    now, prefix = context.now, context.get_command_prefix(plan)
    status = request.get_status(now)
    if status is RequestStatus.SCHEDULED and request.ends_at <= now:
        lead = f"{quote_title(plan)} took place on {describe_meeting_time(*plan)}."
        return join_lines(lead, build_planning_hint(context))
    if status in (RequestStatus.CANCELLED, RequestStatus.EXPIRED):
        return join_lines(build_status_text(*plan, now), build_planning_hint(context))
    if participant.has_declined and not plan.is_scheduled:
        return f"You declined {quote_title(plan)}. Reply {prefix}JOIN to take part after all."
    if status is RequestStatus.OPEN and plan.is_organized:
        return build_organizer_options(request, now, states_letter=bool(prefix))
    answer = describe_current_answer(plan, now) if status is RequestStatus.OPEN else None
    return join_lines(build_status_text(*plan, now), answer)


def build_changed_options_text(context: MessageContext, plan: Plan) -> str:
    lead = f"The times for {quote_title(plan)} have changed, so we didn’t use your numbers."
    if plan.is_organized:
        return join_lines(lead, describe_status(context, plan))
    return join_lines(lead, build_options_sentence(*plan, context.now))


def list_plans(plans: Sequence[Plan]) -> str:
    lines = [
        f"{plan.participant.letter}) {quote_title(plan)} {describe_company(plan)}, "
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
    lead = f"{SERVICE_NAME} finds a time that suits everyone. You have no plans with us right now."
    return join_lines(lead, build_planning_hint(context))


def build_unknown_letter_text(plan_letter: str | None, plans_text: str) -> str:
    lead = f"You have no plan {plan_letter}." if plan_letter else "That plan has ended."
    return join_lines(lead, plans_text)
