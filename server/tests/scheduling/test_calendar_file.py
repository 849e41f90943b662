import pytest
from icalendar import Calendar

from tests.support.requests import GUEST
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.calendar_file import build_calendar_file
from whenabouts.scheduling.loading import load_request


@pytest.fixture
def load_event(runtime):
    def load(driver):
        with UnitOfWork(runtime) as unit_of_work:
            request = load_request(unit_of_work, driver.id)
            content = build_calendar_file(unit_of_work, request, request.organizer)
        return content and Calendar.from_ical(content).events[0]

    return load


def test_calendar_file_is_absent_until_a_time_is_chosen(create_request, load_event, maya):
    assert load_event(create_request(maya, GUEST)) is None


def test_calendar_file_uses_utc(create_request, load_event, maya):
    request = create_request(maya, GUEST)
    request.choose(1)

    assert load_event(request)["dtstart"].to_ical() == b"20270208T230000Z"


def test_calendar_file_keeps_its_uid_and_raises_its_sequence(create_request, load_event, maya):
    request = create_request(maya, GUEST)
    request.choose(1)
    scheduled = load_event(request)

    request.cancel()

    cancelled = load_event(request)
    assert (cancelled["uid"], cancelled["status"]) == (scheduled["uid"], "CANCELLED")
    assert cancelled["sequence"] == scheduled["sequence"] + 1


def test_calendar_file_keeps_a_title_as_text(create_request, load_event, maya):
    request = create_request(maya, GUEST, title="Tea; cake,\nEND:VEVENT")
    request.choose(1)

    assert load_event(request)["summary"] == "Tea; cake, END:VEVENT"
