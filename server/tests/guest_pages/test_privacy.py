import re

import pytest

from tests.support.requests import GUEST, GUEST_PHONE
from whenabouts.account_deletion.erasure import erase_account_if_due

MARKUP = '<img src=x onerror="alert(1)">'


def test_page_names_other_guests_without_their_handles(maya, create_request, create_page):
    dinner = create_request(maya, GUEST, {"handle": "+16465550177"})

    document = create_page(dinner).open()

    assert "with 1 other" in document.text
    assert "5550177" not in document.response.text


def test_location_and_note_are_hidden_until_the_outcome(page):
    content = page.open().response.text

    assert ("Noodle bar" in content, "4711" in content) == (False, False)


def test_location_is_hidden_from_someone_who_is_not_coming(dinner, page):
    page.submit("decline")

    dinner.choose(1)

    assert "Noodle bar" not in page.open().response.text


def test_calendar_file_of_someone_who_is_not_coming_has_no_location_or_note(dinner, page):
    page.submit("decline")
    dinner.choose(1)

    content = page.open("/event.ics").response.text

    assert ("Noodle bar" in content, "Door code" in content) == (False, False)


def test_member_who_blocked_the_organizer_appears_as_entered(
    maya, sam, create_request, create_page
):
    dinner = create_request(maya, {"name": "Neighbour", "handle": sam.phone}, GUEST)
    dinner.respond(sam, 1)

    sam.client.put(f"/blocks/{maya.id}").raise_for_status()

    text = create_page(dinner).open().text
    assert "with Neighbour" in text
    assert "said yes" not in text


def test_link_of_a_member_who_blocked_the_organizer_is_unknown(dinner, maya, sam, create_page):
    sam.client.put(f"/blocks/{maya.id}").raise_for_status()

    assert create_page(dinner, sam.phone).open().response.status_code == 404


def test_link_of_a_member_pending_deletion_is_unknown(dinner, sam, create_page):
    sam.client.request("DELETE", "/account", json={"confirmation": "DELETE"})

    assert create_page(dinner, sam.phone).open().response.status_code == 404


def test_erased_organizer_is_not_named(dinner, page, maya, clock, runtime):
    maya.client.request("DELETE", "/account", json={"confirmation": "DELETE"})
    clock.advance(days=28)

    erase_account_if_due(runtime, str(maya.id))

    document = page.open()
    assert "This plan was cancelled" in document.text
    assert "Maya" not in document.response.text


@pytest.mark.parametrize("is_scheduled", [False, True])
def test_markup_in_users_text_stays_text(create_user, create_request, create_page, is_scheduled):
    guest = {"name": MARKUP, "handle": GUEST_PHONE}
    dinner = create_request(create_user(MARKUP), guest, title=MARKUP, location=MARKUP, note=MARKUP)
    if is_scheduled:
        dinner.choose(1)

    document = create_page(dinner).open()

    assert MARKUP in document.text
    assert [attributes for _, attributes in document.elements if "onerror" in attributes] == []


def test_page_allows_only_its_own_files(page):
    policy = page.open().response.headers["Content-Security-Policy"]

    assert set(re.findall(r"'([\w-]+)'", policy)) == {"none", "self"}
    assert policy.startswith("default-src 'none'; ")


@pytest.mark.parametrize(
    ("header", "expected_value"),
    [
        ("Referrer-Policy", "no-referrer"),
        ("X-Robots-Tag", "noindex, nofollow"),
        ("Cache-Control", "no-store"),
    ],
)
def test_page_keeps_its_link_private(page, header, expected_value):
    assert page.open().response.headers[header] == expected_value


def test_link_preview_names_the_request_and_its_organizer(page):
    [tag] = page.open().find_all("meta", property="og:title")

    assert tag["content"] == "Coffee with Maya"
