"""The development stand-in, which the demo data and the end-to-end tests rely on."""

import pytest

from dev.calendars import routes
from dev.calendars.provider import StandInCalendarProvider
from dev.calendars.seed import connect_stand_in_calendar
from tests.calendars.helpers import build_range, load_blocks, start_authorization, sync_now
from whenabouts.providers.calendars.protocol import CalendarProviderType


@pytest.fixture(autouse=True)
def install_stand_in(api, providers, settings):
    api.include_router(routes.router)
    for provider_type in CalendarProviderType:
        providers.calendars[provider_type] = StandInCalendarProvider(provider_type, settings)


def test_consent_page_offers_the_providers_accounts(maya, client):
    page = client.get(start_authorization(maya, "outlook")).text

    assert "Continue as maya@work.example" in page
    assert "maya@example.com" not in page


def test_expo_go_on_an_address_of_this_machine_can_start_an_authorization(maya):
    body = {"returnUrl": "exp://127.0.0.1:8081/--/oauth"}

    assert maya.client.post("/calendars/oauth/google/start", json=body).status_code == 200


def test_account_is_busy_on_tuesday_evening_in_the_users_zone(runtime, maya):
    connect_stand_in_calendar(runtime, maya.id, "maya@example.com")

    assert build_range("2027-02-09 23:00", hours=1.5) in load_blocks(runtime, maya)


def test_revocation_affects_only_that_connection(runtime, maya, create_user, client):
    sam = create_user("Sam")
    connection_id = connect_stand_in_calendar(runtime, maya.id, "maya@example.com")
    connect_stand_in_calendar(runtime, sam.id, "maya@example.com")

    client.post(f"/dev/calendars/{connection_id}/revoke").raise_for_status()

    assert [sync_now(user)["status"] for user in (maya, sam)] == ["needs_reauth", "ok"]
