import pytest
from sqlalchemy import func, select

from tests.calendars.helpers import (
    RETURN_URL,
    build_range,
    complete_authorization,
    get_connection,
    load_blocks,
    parse_query,
    start_authorization,
    sync_now,
)
from whenabouts.calendars.models import BusyBlock, CalendarConnection
from whenabouts.calendars.removal import remove_user_calendars
from whenabouts.providers.calendars.protocol import ProviderCalendar, ProviderUnavailableError
from whenabouts.runtime.unit_of_work import UnitOfWork

DENTIST = build_range("2027-02-10 15:00")
SHIFT = build_range("2027-02-12 21:00")
SHARED_CALENDAR = ProviderCalendar("shifts", "Sam’s shifts", is_owned=False)


def connect_account(user, label):
    return complete_authorization(user, label, parse_query(start_authorization(user))["state"])


def update_connection(user, **body):
    return user.client.patch(f"/calendars/{get_connection(user)['id']}", json=body)


def count_rows(runtime, model):
    with runtime.session_factory() as session:
        return session.scalar(select(func.count()).select_from(model))


def test_connecting_returns_the_synced_connection(maya, calendar_provider):
    calendar_provider.add_account("maya@example.com")

    connection = connect_account(maya, "maya@example.com").json()

    assert connection == {
        "id": connection["id"],
        "provider": "google",
        "accountLabel": "maya@example.com",
        "calendars": [{"id": "primary", "name": "Personal"}],
        "calendarIds": ["primary"],
        "included": True,
        "status": "ok",
        "lastSyncAt": "2027-02-08T14:00:00Z",
        "lastSyncFailed": False,
    }


def test_connection_is_kept_when_its_first_sync_fails(maya, calendar_provider):
    calendar_provider.add_account("maya@example.com").error = ProviderUnavailableError()

    connection = connect_account(maya, "maya@example.com").json()

    assert (connection["lastSyncAt"], connection["lastSyncFailed"]) == (None, True)


def test_forwarded_link_attaches_nothing_to_either_user(
    runtime, maya, create_user, calendar_provider
):
    calendar_provider.add_account("sam@example.com")
    mayas_state = parse_query(start_authorization(maya))["state"]

    response = complete_authorization(create_user("Sam"), "sam@example.com", mayas_state)

    assert response.json()["code"] == "oauth_attempt_invalid"
    assert count_rows(runtime, CalendarConnection) == 0


def test_unlisted_return_url_is_refused(maya, calendar_provider):
    body = {"returnUrl": "https://elsewhere.example"}

    response = maya.client.post("/calendars/oauth/google/start", json=body)

    assert response.json()["code"] == "return_url_not_allowed"


def test_provider_without_credentials_is_unavailable(maya):
    response = maya.client.post("/calendars/oauth/outlook/start", json={"returnUrl": RETURN_URL})

    assert response.json()["code"] == "calendar_provider_unavailable"


def test_refused_code_does_not_sign_the_user_out(maya, calendar_provider):
    assert connect_account(maya, "expired-code").status_code == 422


def test_tokens_are_stored_encrypted(runtime, maya, connect_calendar):
    account = connect_calendar(maya)

    with runtime.session_factory() as session:
        stored_text = str(session.execute(select(CalendarConnection.__table__)).one()[:])

    assert account.refresh_tokens[0] not in stored_text
    assert account.access_tokens[0] not in stored_text


def test_blocks_of_several_accounts_all_count(runtime, maya, connect_calendar):
    connect_calendar(maya, [DENTIST])
    connect_calendar(maya, [SHIFT])

    assert load_blocks(runtime, maya) == [DENTIST, SHIFT]


def test_excluded_connection_does_not_count(runtime, maya, connect_calendar):
    connect_calendar(maya, [DENTIST])

    assert update_connection(maya, included=False).json()["included"] is False
    assert load_blocks(runtime, maya) == []


def test_including_a_connection_again_syncs_it(runtime, clock, maya, connect_calendar, run_tasks):
    account = connect_calendar(maya)
    update_connection(maya, included=False)
    account.busy_ranges = [DENTIST]
    clock.advance(hours=3)

    update_connection(maya, included=True)
    run_tasks()

    assert load_blocks(runtime, maya) == [DENTIST]


def test_choosing_calendars_replaces_the_blocks(runtime, maya, connect_calendar, run_tasks):
    connect_calendar(maya, [DENTIST]).other_calendars[SHARED_CALENDAR] = [SHIFT]
    sync_now(maya)

    update_connection(maya, calendarIds=["shifts"])
    run_tasks()

    assert load_blocks(runtime, maya) == [SHIFT]


def test_reconnecting_keeps_the_choice_of_calendars(maya, connect_calendar):
    account = connect_calendar(maya)
    account.other_calendars[SHARED_CALENDAR] = []
    sync_now(maya)
    update_connection(maya, calendarIds=["shifts"])

    assert connect_account(maya, account.label).json()["calendarIds"] == ["shifts"]


@pytest.mark.parametrize("calendar_ids", [[], ["primary", "unknown"]])
def test_empty_or_unknown_choice_is_refused(maya, connect_calendar, calendar_ids):
    connect_calendar(maya)

    assert update_connection(maya, calendarIds=calendar_ids).status_code == 422
    assert get_connection(maya)["calendarIds"] == ["primary"]


def test_sync_on_demand_is_rate_limited(settings, maya, connect_calendar):
    settings.calendar_syncs_per_connection_limit = "1/hour"
    connect_calendar(maya)
    sync_now(maya)

    assert sync_now(maya)["code"] == "rate_limit_exceeded"


def test_another_users_connection_is_not_listed(maya, sam, connect_calendar):
    connect_calendar(maya)

    assert sam.client.get("/calendars").json() == []


@pytest.mark.parametrize(("method", "suffix"), [("PATCH", ""), ("POST", "/sync")])
def test_another_users_connection_is_not_found(maya, sam, connect_calendar, method, suffix):
    path = f"/calendars/{connect_calendar(maya).connection_id}{suffix}"

    assert sam.client.request(method, path, json={"included": False}).status_code == 404


def test_another_users_connection_is_not_removed(runtime, maya, create_user, connect_calendar):
    account = connect_calendar(maya, [DENTIST])

    create_user("Sam").client.delete(f"/calendars/{account.connection_id}")

    assert load_blocks(runtime, maya) == [DENTIST]


def test_removal_can_be_repeated(maya, connect_calendar):
    path = f"/calendars/{connect_calendar(maya).connection_id}"

    assert [maya.client.delete(path).status_code for _ in range(2)] == [204, 204]


def test_removal_succeeds_when_revocation_fails(runtime, maya, connect_calendar):
    account = connect_calendar(maya, [DENTIST])
    account.error = ProviderUnavailableError()

    response = maya.client.delete(f"/calendars/{account.connection_id}")

    assert response.status_code == 204
    assert (count_rows(runtime, CalendarConnection), count_rows(runtime, BusyBlock)) == (0, 0)


def test_removal_keeps_a_grant_that_another_user_relies_on(maya, create_user, connect_calendar):
    sam = create_user("Sam")
    connect_calendar(maya, label="family@example.com")
    connect_calendar(sam, label="family@example.com")

    maya.client.delete(f"/calendars/{get_connection(maya)['id']}")

    assert sync_now(sam)["status"] == "ok"


def test_removing_a_users_calendars_revokes_and_deletes_all(runtime, maya, connect_calendar):
    accounts = [connect_calendar(maya, [DENTIST]), connect_calendar(maya, [SHIFT])]

    with UnitOfWork(runtime) as unit_of_work:
        remove_user_calendars(unit_of_work, maya.id)

    assert [account.refresh_tokens for account in accounts] == [[], []]
    assert (count_rows(runtime, CalendarConnection), count_rows(runtime, BusyBlock)) == (0, 0)
