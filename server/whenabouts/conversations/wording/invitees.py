"""Replies to option numbers, DECLINE and JOIN."""

from collections.abc import Sequence

from whenabouts.conversations.answer_words import has_digits
from whenabouts.conversations.context import MessageContext, Plan
from whenabouts.conversations.wording.plans import (
    describe_current_answer,
    describe_starts,
    describe_status,
    list_plans,
    quote_title,
)
from whenabouts.core.text import join_lines, join_words
from whenabouts.scheduling.links import build_calendar_file_url
from whenabouts.scheduling.models import CandidateSlot
from whenabouts.scheduling.names import get_name
from whenabouts.scheduling.wording.messages import (
    SERVICE_NAME,
    build_options_sentence,
    build_outcome,
)
from whenabouts.slot_search import MAX_OPTION_COUNT

CORRECTION = "Reply with numbers 1–5 or 0."


def build_correction(context: MessageContext, plans: Sequence[Plan]) -> str:
    if len(plans) > 1:
        example = f"Start with the plan’s letter, like {plans[0].participant.letter} 1 2:"
        return join_lines(f"{CORRECTION} {example}", list_plans(plans))
    option_count = len(plans[0].request.slots)
    correction = CORRECTION
    if option_count < MAX_OPTION_COUNT:
        options = "is only 1 option" if option_count == 1 else f"are only {option_count} options"
        correction += f" There {options} this time."
    # Someone who adds a remark to their reply must not think that it was lost.
    answer = None if has_digits(context.text) else describe_current_answer(plans[0], context.now)
    return join_lines(
        correction,
        answer and f"{answer} It stands unless you change it.",
        _explain_automatic_service(plans[0]) if "?" in context.text else None,
    )


def _explain_automatic_service(plan: Plan) -> str:
    name = get_name(plan.request.organizer)
    return (
        f"{SERVICE_NAME} is an automatic service that is finding a time for {quote_title(plan)} "
        f"with {name}. {name} can’t read what you write here."
    )


def build_acknowledgement(
    context: MessageContext,
    plan: Plan,
    picked_slots: Sequence[CandidateSlot],
    started_slots: Sequence[CandidateSlot],
) -> str:
    title, organizer_name = quote_title(plan), get_name(plan.request.organizer)
    if not picked_slots:
        return (
            f"Got it: none of these times for {title} work for you. We’ll tell you what "
            f"{organizer_name} decides. Send numbers to change your answer, or "
            f"{context.get_command_prefix(plan)}DECLINE if you can’t come at all."
        )
    return join_lines(
        _describe_started_options(started_slots) if started_slots else None,
        f"Got it: you can do {describe_starts(plan, picked_slots, context.now)} for {title}. "
        f"We’ll tell you when {organizer_name} picks a time. "
        "Send new numbers to change your answer.",
    )


def _describe_started_options(slots: Sequence[CandidateSlot]) -> str:
    numbers = join_words([str(slot.option_number) for slot in slots])
    return f"Option {numbers} has passed." if len(slots) == 1 else f"Options {numbers} have passed."


def build_started_options_text(
    context: MessageContext, plan: Plan, slots: Sequence[CandidateSlot]
) -> str:
    return join_lines(
        f"{_describe_started_options(slots)} These are left for {quote_title(plan)}.",
        build_options_sentence(*plan, context.now),
    )


def build_pick_hint(context: MessageContext, plan: Plan, option_numbers: Sequence[int]) -> str:
    """Answer an organizer who sent numbers as if they were invited."""
    prefix, title = context.get_command_prefix(plan), quote_title(plan)
    slots = plan.request.list_offered_slots(context.now)
    picked_slots = [slot for slot in slots if slot.option_number in option_numbers]
    if not picked_slots:
        return (
            f"You’re organizing {title}. Reply {prefix}PICK and a number to book a time, "
            f"or {prefix}SEARCH next week (or other dates) for new ones."
        )
    start = describe_starts(plan, picked_slots[:1], context.now)
    return f"To book {start} for {title}, reply {prefix}PICK {picked_slots[0].option_number}."


def build_decline_text(context: MessageContext, plan: Plan) -> str:
    return (
        f"OK, you’re not coming to {quote_title(plan)}, and {get_name(plan.request.organizer)} can "
        f"see that. Reply {context.get_command_prefix(plan)}JOIN if you change your mind."
    )


def build_attendance_text(context: MessageContext, plan: Plan) -> str:
    calendar_url = build_calendar_file_url(context.unit_of_work.settings, plan.participant)
    outcome = build_outcome(*plan, calendar_url=calendar_url)
    return join_lines("You’re in.", outcome.removeprefix(f"{SERVICE_NAME}: "))


def build_rejoin_text(context: MessageContext, plan: Plan) -> str:
    return join_lines("You’re in.", describe_status(context, plan))
