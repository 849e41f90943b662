"""Stores a request's options: their numbers, ranks and states."""

from collections.abc import Sequence
from uuid import uuid4

from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import ParticipantStatus, RequestStatus
from whenabouts.scheduling.models import CandidateSlot, SchedulingRequest
from whenabouts.scheduling.search_input import (
    SearchContext,
    load_search_context,
    store_calendar_states,
)
from whenabouts.slot_search import ParticipantState, RankedSlot, evaluate_slots, has_hard_conflict


def replace_options(
    request: SchedulingRequest, context: SearchContext, results: Sequence[RankedSlot]
) -> bool:
    """Store a search's `results`, and return whether the list of options changed.

    A surviving slot keeps its id, and its number where that keeps the numbers 1 to N.
    """
    previous_slots = {slot.start: slot for slot in request.slots}
    slots = [
        previous_slots.get(result.start)
        or CandidateSlot(id=uuid4(), start=result.start, end=result.end, option_number=0)
        for result in results
    ]
    numbers = range(1, len(slots) + 1)
    unused_numbers = sorted(set(numbers) - {slot.option_number for slot in slots})
    for rank, (slot, result) in enumerate(zip(slots, results, strict=True), start=1):
        if slot.option_number not in numbers:
            slot.option_number = unused_numbers.pop(0)
        _store_ranking(slot, context, result, rank)
        _store_conflict_baseline(slot, context, result)

    request.slots = sorted(slots, key=lambda slot: slot.option_number)
    return set(slots) != set(previous_slots.values())


def clear_options(request: SchedulingRequest) -> None:
    """Remove every option and every response."""
    request.slots = []
    request.options_version += 1
    for participant in request.participants:
        participant.responses = []
    reset_reply_statuses(request)


def reset_reply_statuses(request: SchedulingRequest) -> None:
    for invitee in request.invitees:
        if invitee.status is ParticipantStatus.RESPONDED:
            invitee.status = ParticipantStatus.INVITED


def rank_options(unit_of_work: UnitOfWork, request: SchedulingRequest) -> SearchContext:
    """Recompute the states, scores and ranks of the current options."""
    # Notice is measured from the search, since that is when the members were asked.
    now = request.searched_at or unit_of_work.now
    context = load_search_context(unit_of_work, request, now=now)
    slots = {slot.start: slot for slot in request.slots}
    for rank, result in enumerate(evaluate_slots(context.search_input, slots), start=1):
        _store_ranking(slots[result.start], context, result, rank)
    new_members = [member for member in context.members if member.calendar_state is None]
    store_calendar_states(unit_of_work, request, new_members)
    return context


def update_ranking(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    """Rank the options after a participant changed. A running search will do so by itself."""
    is_offering = request.status in (RequestStatus.OPEN, RequestStatus.SCHEDULED)
    if is_offering and request.ends_at > unit_of_work.now:
        rank_options(unit_of_work, request)


def _store_ranking(
    slot: CandidateSlot, context: SearchContext, result: RankedSlot, rank: int
) -> None:
    slot.rank = rank
    slot.score = result.score
    slot.states = {str(item.id): state for item, state in context.get_states(result).items()}


def _store_conflict_baseline(
    slot: CandidateSlot, context: SearchContext, result: RankedSlot
) -> None:
    slot.unavailable_ids_at_search = [
        participant.id
        for participant, state in context.get_states(result).items()
        if state is ParticipantState.UNAVAILABLE
    ]
    slot.busy_ids_at_search = [
        participant.id
        for participant, member in context.members.items()
        if has_hard_conflict(member, slot.start, slot.end)
    ]
