from datetime import UTC, datetime

from icalendar import Calendar

from tests.support.guest_page import Document
from tests.support.requests import GUEST

MAX_PAGE_BYTES = 30_000


def download_event(client, page):
    [event] = Calendar.from_ical(client.get(f"{page.path}/event.ics").content).events
    return event


def test_calendar_file_has_the_chosen_time(dinner, page, client):
    dinner.choose(2)

    assert download_event(client, page).start == datetime(2027, 2, 9, 23, tzinfo=UTC)


def test_calendar_file_of_an_attendee_has_the_location_and_note(dinner, page, client):
    dinner.choose(2)

    event = download_event(client, page)

    assert (event["location"], event["description"]) == ("Noodle bar", "Door code 4711")


def test_calendar_file_of_a_cancelled_request_cancels_the_event(dinner, page, client):
    dinner.choose(2)
    dinner.cancel()

    assert download_event(client, page)["status"] == "CANCELLED"


def test_calendar_link_leads_to_the_page_while_no_time_is_chosen(page):
    assert "Which times work?" in page.open("/event.ics").text


def test_title_with_markup_and_a_newline_stays_text_in_the_calendar_file(
    maya, create_request, create_page, client
):
    dinner = create_request(maya, GUEST, title="<b>Tea</b>; cake\r\nSTATUS:CANCELLED")
    dinner.choose(1)

    event = download_event(client, create_page(dinner))

    assert (event["summary"], event["status"]) == ("<b>Tea</b>; cake STATUS:CANCELLED", "CONFIRMED")


def test_largest_page_with_its_files_is_under_30_kb(maya, create_request, create_page, client):
    guests = [{"name": "N" * 80, "handle": f"+164655501{index:02d}"} for index in range(19)]
    document = create_page(create_request(maya, GUEST, *guests, title="T" * 80)).open()
    urls = {
        *(link["href"] for link in document.find_all("link", rel="stylesheet")),
        *(item["src"] for item in document.find_all("script") + document.find_all("img")),
    }

    files = [client.get(url).raise_for_status().content for url in urls]

    assert len(files) == 3
    assert sum(map(len, [document.response.content, *files])) < MAX_PAGE_BYTES


def test_static_route_serves_only_its_own_files(client):
    assert client.get("/static/routes.py").status_code == 404


def test_sign_up_page_opens_the_app_and_has_no_store_link_by_default(client):
    links = Document(client.get("/get")).find_all("a")

    assert [link["href"] for link in links] == ["whenabouts://"]


def test_sign_up_page_links_to_the_stores_that_are_set(client, settings):
    settings.play_store_url = "https://store.example/whenabouts"

    links = Document(client.get("/get")).find_all("a")

    assert [link["href"] for link in links] == ["https://store.example/whenabouts", "whenabouts://"]
