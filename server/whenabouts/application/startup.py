"""Work that a process does once, before it takes its first request or task."""

import gc

from sqlalchemy.orm import configure_mappers

from whenabouts.accounts.holiday_regions import load_holiday_regions

YOUNG_OBJECT_THRESHOLD = 20_000
"""Python's default of 700 runs dozens of collections while one list of requests loads."""


def prepare_process() -> None:
    configure_mappers()
    # Importing every country's holidays takes about a second.
    load_holiday_regions()
    # A full collection would otherwise scan all imported modules, and pause a request for 100 ms
    # or more. Frozen objects also stay shared with the search worker's forked children.
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_OBJECT_THRESHOLD)
