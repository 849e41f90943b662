"""The choice of up to five options among the candidates."""

from collections.abc import Iterable
from datetime import datetime

from whenabouts.slot_search.scoring import SlotScorer
from whenabouts.slot_search.slot_index import Mask
from whenabouts.slot_search.timestamps import get_date_span, get_local_date

MAX_OPTION_COUNT = 5
MAX_RETAINED_OPTION_COUNT = 2


def select_options(scorer: SlotScorer, current_slot_starts: Iterable[datetime]) -> list[int]:
    """Return the slot indexes of the options, unranked."""
    options = _Options(scorer)
    candidates = scorer.members[0].available

    retainable = candidates & _select_confirmed_options(scorer, current_slot_starts)
    options.add_best(retainable, limit=MAX_RETAINED_OPTION_COUNT)

    without_unavailable_member = candidates
    for member in scorer.members:
        without_unavailable_member &= member.available
    candidates = without_unavailable_member or candidates

    for group in reversed(scorer.slots_by_available_count):
        options.add_best(candidates & group, requires_new_date=True)
        options.add_best(candidates & group)
    return options.indexes


def _select_confirmed_options(scorer: SlotScorer, current_slot_starts: Iterable[datetime]) -> Mask:
    current = 0
    for start in current_slot_starts:
        current |= scorer.slots.select_starting_at(start.timestamp())
    confirmed = 0
    for participant in scorer.participants:
        confirmed |= participant.confirmed
    return current & confirmed


class _Options:
    """The options taken so far. No two of them overlap."""

    def __init__(self, scorer: SlotScorer) -> None:
        self.indexes: list[int] = []
        self._scorer = scorer
        self._overlapping: Mask = 0
        self._on_used_dates: Mask = 0

    def add_best(
        self, candidates: Mask, *, limit: int = MAX_OPTION_COUNT, requires_new_date: bool = False
    ) -> None:
        """Take slots from `candidates` in rank order until there are `limit` options in total."""
        while len(self.indexes) < limit:
            candidates &= ~self._overlapping
            if requires_new_date:
                candidates &= ~self._on_used_dates
            if not candidates:
                return
            self._add_option(self._scorer.find_best_index(candidates))

    def _add_option(self, index: int) -> None:
        slots, zone = self._scorer.slots, self._scorer.zone
        start = slots.starts[index]
        date_span = get_date_span(get_local_date(start, zone), zone)
        self.indexes.append(index)
        self._overlapping |= slots.select_overlapping([(start, start + slots.duration_seconds)])
        self._on_used_dates |= slots.select_starting_within(date_span)
