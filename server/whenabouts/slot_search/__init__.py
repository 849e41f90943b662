"""Finds and scores meeting times for a group. Pure: no I/O and no clock.

docs/scheduling-rules.md describes the rules.
"""

from whenabouts.slot_search.availability import has_hard_conflict
from whenabouts.slot_search.intervals import merge_intervals
from whenabouts.slot_search.models import (
    Guest,
    Interval,
    Member,
    ParticipantState,
    RankedSlot,
    Response,
    SearchInput,
    Window,
)
from whenabouts.slot_search.search import evaluate_slots, find_slots
from whenabouts.slot_search.selection import MAX_OPTION_COUNT

__all__ = [
    "MAX_OPTION_COUNT",
    "Guest",
    "Interval",
    "Member",
    "ParticipantState",
    "RankedSlot",
    "Response",
    "SearchInput",
    "Window",
    "evaluate_slots",
    "find_slots",
    "has_hard_conflict",
    "merge_intervals",
]
