import threading

import pytest
from sqlalchemy import event, text

from tests.calendars.helpers import (
    build_range,
    get_connection,
    load_blocks,
    refresh_calendars,
    sync_now,
)
from whenabouts.calendars.sync import refresh_stale_calendars, sync_calendar
from whenabouts.core.events import EventEnvelope, build_event_topic
from whenabouts.providers.calendars.protocol import ProviderCalendar, ProviderUnavailableError
from whenabouts.runtime.unit_of_work import UnitOfWork

DENTIST = build_range("2027-02-10 15:00")
DINNER = build_range("2027-02-12 23:00")


def test_sync_replaces_the_earlier_blocks(runtime, maya, connect_calendar):
    connect_calendar(maya, [DENTIST]).busy_ranges = [DINNER]

    sync_now(maya)

    assert load_blocks(runtime, maya) == [DINNER]


def test_sync_stores_the_new_end_of_a_block(runtime, maya, connect_calendar):
    longer_dentist = build_range("2027-02-10 15:00", hours=2)
    connect_calendar(maya, [DENTIST, DINNER]).busy_ranges = [longer_dentist, DINNER]

    sync_now(maya)

    assert load_blocks(runtime, maya) == [longer_dentist, DINNER]


def test_sync_keeps_an_equal_block_of_another_connection(runtime, maya, sam, connect_calendar):
    connect_calendar(sam, [DENTIST])
    connect_calendar(maya, [DENTIST]).busy_ranges = []

    sync_now(maya)

    assert (load_blocks(runtime, maya), load_blocks(runtime, sam)) == ([], [DENTIST])


def load_block_versions(runtime):
    """`xmin` is the transaction that last wrote the row."""
    with runtime.session_factory() as session:
        return session.scalars(text("SELECT xmin FROM busy_blocks ORDER BY start")).all()


def test_sync_does_not_rewrite_an_unchanged_block(runtime, maya, connect_calendar):
    connect_calendar(maya, [DENTIST]).busy_ranges = [DENTIST, DINNER]
    [version_before_sync] = load_block_versions(runtime)

    sync_now(maya)

    dentist_version, _ = load_block_versions(runtime)
    assert dentist_version == version_before_sync


def test_overlapping_and_repeated_events_become_one_block(runtime, maya, connect_calendar):
    workshop = build_range("2027-02-10 14:00", hours=3)

    connect_calendar(maya, [DENTIST, workshop, DENTIST, build_range("2027-02-10 17:00")])

    assert load_blocks(runtime, maya) == [build_range("2027-02-10 14:00", hours=4)]


def test_calendar_created_after_connecting_counts(runtime, maya, connect_calendar):
    account = connect_calendar(maya)
    account.other_calendars[ProviderCalendar("choir", "Choir", is_owned=True)] = [DINNER]

    sync_now(maya)

    assert load_blocks(runtime, maya) == [DINNER]


def test_owned_calendars_count_once_the_only_selected_one_is_deleted(
    runtime, maya, connect_calendar
):
    account = connect_calendar(maya, [DENTIST])
    account.other_calendars[ProviderCalendar("choir", "Choir", is_owned=True)] = []
    sync_now(maya)
    maya.client.patch(f"/calendars/{account.connection_id}", json={"calendarIds": ["choir"]})
    account.other_calendars.clear()

    assert sync_now(maya)["calendarIds"] == ["primary"]


def test_refresh_of_fresh_calendars_is_one_query(runtime, clock, maya, connect_calendar):
    connect_calendar(maya)
    clock.advance(minutes=5)
    statements = []

    with UnitOfWork(runtime) as unit_of_work:
        connection = unit_of_work.session.connection()
        event.listen(connection, "before_cursor_execute", lambda *args: statements.append(args[2]))
        refresh_stale_calendars(unit_of_work, [maya.id], DINNER[1])

    assert len(statements) == 1
    assert get_connection(maya)["lastSyncAt"] == "2027-02-08T14:00:00Z"


def test_refresh_syncs_a_calendar_older_than_5_minutes(runtime, clock, maya, connect_calendar):
    connect_calendar(maya).busy_ranges = [DENTIST]
    clock.advance(minutes=5, seconds=1)

    assert refresh_calendars(runtime, maya) == ["connected"]
    assert load_blocks(runtime, maya) == [DENTIST]


def test_refresh_syncs_21_members_at_the_same_time(
    runtime, clock, maya, create_user, connect_calendar
):
    members = [maya, *(create_user() for _ in range(20))]
    all_fetching = threading.Barrier(len(members), timeout=20)
    for member in members:
        connect_calendar(member).before_response = all_fetching.wait
    clock.advance(minutes=6)

    assert refresh_calendars(runtime, *members) == ["connected"] * 21


def test_refresh_uses_stored_blocks_when_the_provider_is_slow(
    runtime, settings, clock, maya, connect_calendar
):
    may_respond = threading.Event()
    connect_calendar(maya, [DENTIST]).before_response = may_respond.wait
    settings.calendar_refresh_timeout_seconds = 0.05
    clock.advance(minutes=6)

    states, blocks = refresh_calendars(runtime, maya), load_blocks(runtime, maya)
    may_respond.set()
    join_sync_threads()

    assert (states, blocks) == (["not_checked"], [DENTIST])


def join_sync_threads():
    for thread in threading.enumerate():
        if thread.name.startswith("calendar"):
            thread.join()


def test_user_without_an_included_calendar_is_not_connected(
    runtime, maya, create_user, connect_calendar
):
    account = connect_calendar(maya)
    maya.client.patch(f"/calendars/{account.connection_id}", json={"included": False})

    assert refresh_calendars(runtime, maya, create_user("Sam")) == ["not_connected"] * 2


def test_one_unreadable_account_of_two_is_not_checked(runtime, clock, maya, connect_calendar):
    connect_calendar(maya)
    connect_calendar(maya).error = ProviderUnavailableError()
    clock.advance(minutes=6)

    assert refresh_calendars(runtime, maya) == ["not_checked"]


def test_fresh_blocks_that_end_before_the_range_are_not_checked(runtime, maya, connect_calendar):
    connect_calendar(maya).error = ProviderUnavailableError()

    assert refresh_calendars(runtime, maya, days=200) == ["not_checked"]


def test_refused_grant_is_not_checked_and_its_blocks_are_ignored(runtime, maya, connect_calendar):
    connect_calendar(maya, [DENTIST]).revoke()

    sync_now(maya)

    assert refresh_calendars(runtime, maya) == ["not_checked"]
    assert load_blocks(runtime, maya) == []


def test_refused_grant_is_messaged_once(maya, connect_calendar, sms, run_tasks):
    connect_calendar(maya, label="maya@example.com").revoke()

    sync_now(maya)
    sync_now(maya)
    run_tasks()

    assert sms.texts_by_handle[maya.phone] == [
        "Whenabouts can't read your Google calendar (maya@example.com) any more, so suggested "
        "times may clash with it. To reconnect, open the app and go to Settings, then Calendars."
    ]


def test_refused_grant_publishes_an_event_with_a_notification(runtime, maya, connect_calendar):
    account = connect_calendar(maya)
    account.revoke()

    with runtime.redis.pubsub() as subscription:
        subscription.subscribe(build_event_topic(runtime.settings))
        subscription.get_message(timeout=5)
        sync_now(maya)
        envelope = EventEnvelope.model_validate_json(subscription.get_message(timeout=5)["data"])

    assert envelope.user_ids == [maya.id]
    assert envelope.event.type == "calendar.needs_reauth"
    assert envelope.event.connection_id == account.connection_id
    assert envelope.event.notification.title == "Reconnect needed"


def test_crashed_sync_stops_showing_as_syncing(runtime, clock, maya, connect_calendar):
    account = connect_calendar(maya)
    account.error = MemoryError()
    with pytest.raises(MemoryError):
        sync_calendar(runtime, account.connection_id)
    assert get_connection(maya)["status"] == "syncing"

    clock.advance(minutes=1)

    assert get_connection(maya)["status"] == "ok"
