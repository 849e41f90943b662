"""Counts, scores and ranks of slots for a whole group."""

from collections.abc import Iterable, Sequence
from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from whenabouts.slot_search.availability import (
    compute_guest_availability,
    compute_member_availability,
)
from whenabouts.slot_search.models import ParticipantState, RankedSlot, SearchInput
from whenabouts.slot_search.slot_index import Mask, SlotIndex, get_first_index, has_slot
from whenabouts.slot_search.timestamps import SECONDS_PER_DAY, SECONDS_PER_MINUTE, get_date_span

POINTS_PER_AVAILABLE_PARTICIPANT = 10
POINTS_PER_MEMBER_INSIDE_WINDOWS = 2


class SlotScorer:
    """Every participant's availability in the slots that begin at `starts`."""

    def __init__(self, search_input: SearchInput, starts: Sequence[float]) -> None:
        """`starts` are one or more distinct timestamps in ascending order."""
        self.zone = ZoneInfo(search_input.time_zone)
        self.slots = SlotIndex(starts, search_input.duration_minutes * SECONDS_PER_MINUTE)
        self.members = [
            compute_member_availability(member, self.slots, search_input.now)
            for member in search_input.members
        ]
        self.guests = [
            compute_guest_availability(guest, self.slots) for guest in search_input.guests
        ]
        self.participants = self.members + self.guests
        self.slots_by_available_count = self.slots.partition_by_count(
            participant.available for participant in self.participants
        )
        self._slots_by_inside_count = self.slots.partition_by_count(
            member.inside_windows for member in self.members
        )
        self._range_start, _ = get_date_span(search_input.range_start, self.zone)

    def find_best_index(self, mask: Mask) -> int:
        """Return the index of the slot that ranks first in the non-empty `mask`."""
        # Among slots with equal counts the earliest scores highest, so only that one is scored.
        first_indexes = [
            get_first_index(equal_count_slots)
            for available_slots in self.slots_by_available_count
            if mask & available_slots
            for inside_slots in self._slots_by_inside_count
            if (equal_count_slots := mask & available_slots & inside_slots)
        ]
        return min(first_indexes, key=self._get_rank_key)

    def rank_slots(self, indexes: Iterable[int]) -> list[RankedSlot]:
        return [self._build_slot(index) for index in sorted(indexes, key=self._get_rank_key)]

    def _get_rank_key(self, index: int) -> tuple[float, int]:
        return -self._compute_score(index), index

    def _compute_score(self, index: int) -> float:
        available_count = _get_count(self.slots_by_available_count, index)
        inside_count = _get_count(self._slots_by_inside_count, index)
        points = (
            POINTS_PER_AVAILABLE_PARTICIPANT * available_count
            + POINTS_PER_MEMBER_INSIDE_WINDOWS * inside_count
        )
        elapsed_seconds = self.slots.starts[index] - self._range_start
        # The numerator is exact and is divided once, so tied slots get the identical float.
        return (points * SECONDS_PER_DAY - elapsed_seconds) / SECONDS_PER_DAY

    def _build_slot(self, index: int) -> RankedSlot:
        start = self.slots.starts[index]
        member_states = tuple(member.get_state(index) for member in self.members)
        guest_states = tuple(guest.get_state(index) for guest in self.guests)
        states = member_states + guest_states
        confirmed_count = states.count(ParticipantState.CONFIRMED)
        return RankedSlot(
            start=datetime.fromtimestamp(start, UTC),
            end=datetime.fromtimestamp(start + self.slots.duration_seconds, UTC),
            score=self._compute_score(index),
            free_count=states.count(ParticipantState.FREE) + confirmed_count,
            pending_count=states.count(ParticipantState.PENDING),
            confirmed_count=confirmed_count,
            member_states=member_states,
            guest_states=guest_states,
        )


def _get_count(slots_by_count: Sequence[Mask], index: int) -> int:
    return next(count for count, slots in enumerate(slots_by_count) if has_slot(slots, index))
