import pytest
from sqlalchemy.exc import OperationalError

from tests.support.guest_page import Document


def test_open_request_shows_the_invitation_and_its_options(page):
    text = page.open().text

    assert "Maya invited you to Coffee 1 hour · with Sam" in text
    assert "Mon 8 6:00 – 7:00 PM Feb 8 · Option 1 no replies yet" in text


def test_option_shows_how_many_said_yes(dinner, page, sam):
    dinner.respond(sam, 2)

    assert "Option 2 1 said yes" in page.open().text


def test_started_option_is_not_offered(page, clock):
    clock.advance(hours=10)

    assert "Option 1" not in page.open().text


def test_guest_is_invited_to_create_an_account(page):
    assert page.open().find_all("a", href="/get")


def test_member_is_not_asked_for_a_name(dinner, sam, create_page):
    assert create_page(dinner, sam.phone).open().find_all("input", name="name") == []


def test_new_options_after_a_reply_say_that_the_times_changed(dinner, page):
    page.submit("pick", 0)

    dinner.edit(rangeStart="2027-02-22", rangeEnd="2027-02-26")

    assert "The times have changed" in page.open().text


def test_rerun_shows_that_it_is_searching(dinner, page, maya):
    maya.client.post(f"{dinner.path}/search", json={}).raise_for_status()

    assert "Finding times…" in page.open().text


def test_request_whose_options_all_passed_offers_none(page, clock):
    clock.advance(days=5)

    assert "No times on offer right now" in page.open().text


def test_attendee_sees_the_time_the_location_and_the_calendar_link(dinner, page):
    dinner.choose(2)

    document = page.open()

    assert "It’s on Coffee Tuesday, February 9 6:00 – 7:00 PM New York time" in document.text
    assert "Noodle bar Door code 4711" in document.text
    assert document.find_all("a", href=f"{page.path}/event.ics")


def test_ended_meeting_took_place_and_has_no_form(dinner, page, clock):
    dinner.choose(1)
    clock.advance(days=1)

    document = page.open()

    assert "Took place Coffee Monday, February 8" in document.text
    assert document.find_all("form") == []


def test_cancelled_request_says_so(dinner, page):
    dinner.cancel()

    assert "This plan was cancelled" in page.open().text


def test_expired_request_says_so_before_the_expiry_job_runs(page, clock):
    clock.advance(days=7)

    assert "The dates have passed" in page.open().text


def test_organizers_link_offers_no_reply(dinner, create_page):
    document = create_page(dinner, handle=None).open()

    assert "You’re planning Coffee" in document.text
    assert document.find_all("form") == []


@pytest.mark.parametrize("method", ["GET", "POST"])
@pytest.mark.parametrize("token", ["A" * 22, "a%00b", "é" * 300])
def test_unknown_link_gets_a_404_page(client, method, token):
    response = client.request(method, f"/r/{token}")

    assert response.status_code == 404
    assert "This link doesn’t work" in Document(response).text


def test_database_outage_gets_a_503_page(page, monkeypatch):
    def raise_operational_error(*_, **__):
        raise OperationalError("SELECT", None, ConnectionError())

    monkeypatch.setattr("sqlalchemy.orm.Session.scalar", raise_operational_error)

    document = page.open()

    assert document.response.status_code == 503
    assert "We’re having trouble" in document.text
