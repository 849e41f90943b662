"""What happens while a sync is waiting for its provider."""

import threading
from concurrent.futures import ThreadPoolExecutor

from tests.calendars.helpers import (
    build_range,
    get_connection,
    load_blocks,
    refresh_calendars,
    sync_now,
)
from whenabouts.calendars.sync import sync_calendar
from whenabouts.providers.calendars.protocol import GrantRefusedError, ProviderCalendar

DENTIST = build_range("2027-02-10 15:00")
DINNER = build_range("2027-02-12 23:00")
IN_200_DAYS = build_range("2027-08-27 16:00")


def run_during_next_fetch(account, action):
    def run_once():
        account.before_response = lambda: None
        action()

    account.before_response = run_once


def test_slow_sync_does_not_overwrite_a_later_one(runtime, maya, connect_calendar):
    account = connect_calendar(maya, [DENTIST])

    def add_event_and_sync():
        account.busy_ranges = [DENTIST, DINNER]
        sync_now(maya)

    run_during_next_fetch(account, add_event_and_sync)
    sync_calendar(runtime, account.connection_id)

    assert load_blocks(runtime, maya) == [DENTIST, DINNER]


def test_overlapping_sync_covers_the_longer_range_too(runtime, maya, connect_calendar):
    account = connect_calendar(maya, [IN_200_DAYS])
    run_during_next_fetch(account, lambda: sync_now(maya))

    assert refresh_calendars(runtime, maya, days=207) == ["connected"]
    assert load_blocks(runtime, maya) == [IN_200_DAYS]


def test_running_sync_does_not_undo_a_new_choice_of_calendars(runtime, maya, connect_calendar):
    account = connect_calendar(maya)
    account.other_calendars[ProviderCalendar("shifts", "Shifts", is_owned=False)] = [DINNER]
    sync_now(maya)
    path = f"/calendars/{account.connection_id}"

    run_during_next_fetch(
        account, lambda: maya.client.patch(path, json={"calendarIds": ["shifts"]})
    )
    sync_calendar(runtime, account.connection_id)
    refresh_calendars(runtime, maya)

    assert load_blocks(runtime, maya) == [DINNER]


def test_running_sync_does_not_restore_a_removed_connection(runtime, maya, connect_calendar):
    account = connect_calendar(maya, [DENTIST])

    run_during_next_fetch(
        account, lambda: maya.client.delete(f"/calendars/{account.connection_id}")
    )
    sync_calendar(runtime, account.connection_id)

    assert maya.client.get("/calendars").json() == []


def test_refusal_of_the_old_grant_does_not_break_a_new_one(runtime, maya, connect_calendar):
    account = connect_calendar(maya)

    def reconnect_and_refuse():
        connect_calendar(maya, label=account.label)
        raise GrantRefusedError

    run_during_next_fetch(account, reconnect_and_refuse)
    sync_calendar(runtime, account.connection_id)

    assert get_connection(maya)["status"] == "ok"


def run_simultaneous_syncs(runtime, account, after_fetch=lambda: None, count=8):
    all_fetching = threading.Barrier(count, timeout=20)

    def wait_for_all():
        all_fetching.wait()
        after_fetch()

    account.before_response = wait_for_all
    with ThreadPoolExecutor(count) as executor:
        list(executor.map(sync_calendar, [runtime] * count, [account.connection_id] * count))
    account.before_response = lambda: None


def test_simultaneous_syncs_store_each_block_once(runtime, maya, connect_calendar):
    account = connect_calendar(maya, [DENTIST, DINNER])

    run_simultaneous_syncs(runtime, account)

    assert load_blocks(runtime, maya) == [DENTIST, DINNER]


def test_simultaneous_syncs_keep_a_rotated_token(runtime, clock, maya, connect_calendar):
    account = connect_calendar(maya)
    clock.advance(hours=2)
    run_simultaneous_syncs(runtime, account)
    del account.refresh_tokens[0]
    clock.advance(hours=2)

    assert sync_now(maya)["status"] == "ok"


def test_simultaneous_refusals_send_one_message(runtime, maya, connect_calendar, sms, run_tasks):
    def refuse_grant():
        raise GrantRefusedError

    run_simultaneous_syncs(runtime, connect_calendar(maya), after_fetch=refuse_grant)
    run_tasks()

    assert len(sms.texts_by_handle[maya.phone]) == 1
