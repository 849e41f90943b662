"""Replies to option numbers, DECLINE and JOIN."""

from collections.abc import Sequence

from whenabouts.conversations.answer_words import has_digits
from whenabouts.conversations.context import MessageContext
from whenabouts.conversations.wording.participations import (
    describe_current_answer,
    describe_starts,
    describe_status,
    list_participations,
    quote_title,
)
from whenabouts.core.text import join_lines, join_words
from whenabouts.scheduling.links import build_calendar_file_url
from whenabouts.scheduling.models import CandidateSlot
from whenabouts.scheduling.names import get_name
from whenabouts.scheduling.participation import Participation
from whenabouts.scheduling.wording.messages import (
    SERVICE_NAME,
    build_options_sentence,
    build_outcome,
)
from whenabouts.slot_search import MAX_OPTION_COUNT

CORRECTION = "Reply with numbers 1–5 or 0."


def build_correction(context: MessageContext, participations: Sequence[Participation]) -> str:
    if len(participations) > 1:
        example = f"Start with the plan’s letter, like {participations[0].participant.letter} 1 2:"
        return join_lines(f"{CORRECTION} {example}", list_participations(participations))
    option_count = len(participations[0].request.slots)
    correction = CORRECTION
    if option_count < MAX_OPTION_COUNT:
        options = "is only 1 option" if option_count == 1 else f"are only {option_count} options"
        correction += f" There {options} this time."
    # Someone who adds a remark to their reply must not think that it was lost.
    answer = (
        None
        if has_digits(context.text)
        else describe_current_answer(participations[0], context.now)
    )
    return join_lines(
        correction,
        answer and f"{answer} It stands unless you change it.",
        _explain_automatic_service(participations[0]) if "?" in context.text else None,
    )


def _explain_automatic_service(participation: Participation) -> str:
    name = get_name(participation.request.organizer)
    return (
        f"{SERVICE_NAME} is an automatic service that is finding a time for "
        f"{quote_title(participation)} with {name}. {name} can’t read what you write here."
    )


def build_acknowledgement(
    context: MessageContext,
    participation: Participation,
    picked_slots: Sequence[CandidateSlot],
    started_slots: Sequence[CandidateSlot],
) -> str:
    title, organizer_name = quote_title(participation), get_name(participation.request.organizer)
    if not picked_slots:
        return (
            f"Got it: none of these times for {title} work for you. We’ll tell you what "
            f"{organizer_name} decides. Send numbers to change your answer, or "
            f"{context.get_command_prefix(participation)}DECLINE if you can’t come at all."
        )
    return join_lines(
        _describe_started_options(started_slots) if started_slots else None,
        f"Got it: you can do {describe_starts(participation, picked_slots, context.now)} "
        f"for {title}. We’ll tell you when {organizer_name} picks a time. "
        "Send new numbers to change your answer.",
    )


def _describe_started_options(slots: Sequence[CandidateSlot]) -> str:
    numbers = join_words([str(slot.option_number) for slot in slots])
    return f"Option {numbers} has passed." if len(slots) == 1 else f"Options {numbers} have passed."


def build_started_options_text(
    context: MessageContext, participation: Participation, slots: Sequence[CandidateSlot]
) -> str:
    return join_lines(
        f"{_describe_started_options(slots)} These are left for {quote_title(participation)}.",
        build_options_sentence(*participation, context.now),
    )


def build_pick_hint(
    context: MessageContext, participation: Participation, option_numbers: Sequence[int]
) -> str:
    """Answer an organizer who sent numbers as if they were invited."""
    prefix, title = context.get_command_prefix(participation), quote_title(participation)
    slots = participation.request.list_offered_slots(context.now)
    picked_slots = [slot for slot in slots if slot.option_number in option_numbers]
    if not picked_slots:
        return (
            f"You’re organizing {title}. Reply {prefix}PICK and a number to book a time, "
            f"or {prefix}SEARCH next week (or other dates) for new ones."
        )
    start = describe_starts(participation, picked_slots[:1], context.now)
    return f"To book {start} for {title}, reply {prefix}PICK {picked_slots[0].option_number}."


def build_decline_text(context: MessageContext, participation: Participation) -> str:
    return (
        f"OK, you’re not coming to {quote_title(participation)}, "
        f"and {get_name(participation.request.organizer)} can see that. "
        f"Reply {context.get_command_prefix(participation)}JOIN if you change your mind."
    )


def build_attendance_text(context: MessageContext, participation: Participation) -> str:
    calendar_url = build_calendar_file_url(context.unit_of_work.settings, participation.participant)
    outcome = build_outcome(*participation, calendar_url=calendar_url)
    return join_lines("You’re in.", outcome.removeprefix(f"{SERVICE_NAME}: "))


def build_rejoin_text(context: MessageContext, participation: Participation) -> str:
    return join_lines("You’re in.", describe_status(context, participation))
