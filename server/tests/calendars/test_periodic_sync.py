import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

import pytest

from tests.calendars.helpers import build_range, load_blocks, refresh_calendars
from whenabouts.calendars import tasks
from whenabouts.calendars.tasks import (
    MAX_BATCHES_PER_PROCESS,
    enqueue_due_syncs,
    sync_due_calendars,
)

DENTIST = build_range("2027-02-10 15:00")
IN_200_DAYS = build_range("2027-08-27 16:00")


@pytest.mark.parametrize(("minutes", "expected_blocks"), [(14, []), (15, [DENTIST])])
def test_beat_syncs_a_connection_after_15_minutes(
    runtime, clock, maya, connect_calendar, run_tasks, minutes, expected_blocks
):
    connect_calendar(maya).busy_ranges = [DENTIST]
    clock.advance(minutes=minutes)

    enqueue_due_syncs(runtime)
    run_tasks()

    assert load_blocks(runtime, maya) == expected_blocks


def test_backlog_of_sync_tasks_fetches_once(runtime, clock, maya, connect_calendar, run_tasks):
    account = connect_calendar(maya)
    account.fetch_count = 0
    clock.advance(minutes=15)

    enqueue_due_syncs(runtime)
    enqueue_due_syncs(runtime)
    run_tasks()

    assert account.fetch_count == 1


def test_periodic_sync_keeps_the_range_of_a_request_200_days_ahead(
    runtime, clock, maya, connect_calendar, run_tasks
):
    account = connect_calendar(maya)
    refresh_calendars(runtime, maya, days=207)
    account.busy_ranges = [IN_200_DAYS]
    clock.advance(minutes=15)

    enqueue_due_syncs(runtime)
    run_tasks()

    assert load_blocks(runtime, maya) == [IN_200_DAYS]


@pytest.fixture
def connect_due_calendars(clock, maya, connect_calendar, task_queue):
    def connect_and_advance_clock(count):
        """Return the accounts, the most overdue first."""
        accounts = []
        for _ in range(count):
            accounts.append(connect_calendar(maya))
            accounts[-1].fetch_count = 0
            clock.advance(seconds=1)
        clock.advance(minutes=15)
        task_queue.pending_tasks.clear()
        return accounts

    return connect_and_advance_clock


def list_fetch_counts(accounts):
    return [account.fetch_count for account in accounts]


def test_poll_enqueues_bounded_batches_of_the_most_overdue_connections(
    runtime, task_queue, connect_due_calendars, monkeypatch
):
    monkeypatch.setattr(tasks, "BATCH_SIZE", 2)
    monkeypatch.setattr(tasks, "MAX_BATCHES_PER_POLL", 2)
    ids = [str(account.connection_id) for account in connect_due_calendars(5)]

    enqueue_due_syncs(runtime)

    assert [list(task.arguments) for task in task_queue.pending_tasks] == [ids[0:2], ids[2:4]]


def test_batch_starts_no_sync_after_9_seconds(runtime, clock, connect_due_calendars, run_tasks):
    accounts = connect_due_calendars(2)
    accounts[0].before_response = lambda: clock.advance(seconds=9)

    enqueue_due_syncs(runtime)
    run_tasks()

    assert list_fetch_counts(accounts) == [1, 0]


def test_crashed_sync_does_not_end_its_batch(runtime, connect_due_calendars, run_tasks):
    accounts = connect_due_calendars(2)
    accounts[0].error = ValueError()

    enqueue_due_syncs(runtime)
    run_tasks()

    assert list_fetch_counts(accounts) == [1, 1]


@contextmanager
def hold_batches(runtime, accounts):
    """Keep one batch for each of `accounts` waiting for the provider."""
    all_fetching = threading.Barrier(len(accounts) + 1, timeout=20)
    may_respond = threading.Event()

    def wait_for_release():
        all_fetching.wait()
        may_respond.wait()

    with ThreadPoolExecutor(len(accounts)) as executor:
        for account in accounts:
            account.before_response = wait_for_release
            executor.submit(sync_due_calendars, runtime, str(account.connection_id))
        try:
            all_fetching.wait()
            yield
        finally:
            may_respond.set()


def test_batch_beyond_the_limit_of_the_process_is_dropped(runtime, connect_due_calendars):
    *slow_accounts, account = connect_due_calendars(MAX_BATCHES_PER_PROCESS + 1)

    with hold_batches(runtime, slow_accounts):
        sync_due_calendars(runtime, str(account.connection_id))

    assert account.fetch_count == 0


def test_next_poll_syncs_a_dropped_batch(runtime, connect_due_calendars, run_tasks):
    *slow_accounts, account = connect_due_calendars(MAX_BATCHES_PER_PROCESS + 1)
    with hold_batches(runtime, slow_accounts):
        sync_due_calendars(runtime, str(account.connection_id))

    enqueue_due_syncs(runtime)
    run_tasks()

    assert account.fetch_count == 1
