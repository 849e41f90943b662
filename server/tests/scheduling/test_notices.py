import pytest

from tests.support.requests import GUEST, GUEST_PHONE, build_local_time
from whenabouts.runtime.task_queue import TaskName


@pytest.fixture
def send_notices_at(clock, run_job):
    def send(day, hour, minute=0):
        clock.now = build_local_time(day, hour, minute)
        run_job(TaskName.SEND_NOTICES)

    return send


def test_tally_is_sent_once_when_everyone_has_replied(create_request, sms, maya, sam):
    request = create_request(maya, sam)

    request.respond(sam, 2)
    request.respond(sam, 3)

    [tally] = sms.texts_by_handle[maya.phone]
    assert "Everyone has replied" in tally
    assert "2) Tue 6:00pm: 2 of 2 free, 1 confirmed" in tally


def test_tally_is_sent_once_after_24_hours(create_request, send_notices_at, sms, maya):
    create_request(maya, GUEST)

    send_notices_at(9, 9)
    send_notices_at(10, 9)

    [tally] = sms.texts_by_handle[maya.phone]
    assert "No reply yet from Raj." in tally


def test_nothing_is_sent_within_24_hours(create_request, send_notices_at, sms, maya):
    create_request(maya, GUEST)

    send_notices_at(9, 8, 59)

    assert [len(sms.texts_by_handle[phone]) for phone in (maya.phone, GUEST_PHONE)] == [0, 1]


def test_silent_guest_is_reminded_once_of_the_remaining_options(
    create_request, send_notices_at, sms, maya
):
    create_request(maya, GUEST)

    send_notices_at(9, 9)
    send_notices_at(10, 9)

    [reminder] = sms.texts_by_handle[GUEST_PHONE][1:]
    assert "Maya is waiting for your reply" in reminder
    assert "Options: 2) Tue 6:00pm" in reminder


def test_guest_who_replied_is_not_reminded(create_request, send_notices_at, sms, maya, sam):
    create_request(maya, GUEST, sam).record_guest_response(2)

    send_notices_at(9, 9)

    assert len(sms.texts_by_handle[GUEST_PHONE]) == 1


def test_reminder_waits_for_09_00_in_the_recipients_zone(
    create_request, create_user, send_notices_at, sms, maya
):
    sam = create_user("Sam", time_zone="America/Los_Angeles")
    create_request(maya, sam)

    send_notices_at(9, 11, 59)
    assert len(sms.texts_by_handle[sam.phone]) == 1

    send_notices_at(9, 12)
    assert len(sms.texts_by_handle[sam.phone]) == 2


def test_scheduled_request_sends_no_notices(create_request, send_notices_at, sms, maya):
    create_request(maya, GUEST).choose(5)

    send_notices_at(9, 9)

    assert [len(sms.texts_by_handle[phone]) for phone in (maya.phone, GUEST_PHONE)] == [0, 2]


def test_organizer_hears_once_that_the_last_option_passed(
    create_request, send_notices_at, clock, run_job, sms, maya
):
    create_request(maya, GUEST)

    send_notices_at(12, 19)
    clock.advance(days=3)
    run_job(TaskName.EXPIRE_REQUESTS)

    [notice] = sms.texts_by_handle[maya.phone]
    assert "has passed. Reply SEARCH" in notice


def test_request_expires_at_midnight_in_its_own_zone(create_request, clock, maya):
    request = create_request(maya, GUEST)

    clock.now = build_local_time(14, 23, 59)
    assert request.get_detail()["status"] == "open"

    clock.now = build_local_time(15, 0)
    assert request.get_detail()["status"] == "expired"


def test_expiry_job_publishes_the_change_once(
    create_request, read_events, clock, run_job, maya, sam
):
    create_request(maya, sam)
    clock.advance(days=7)
    run_job(TaskName.SEND_NOTICES)
    read_events(sam)

    run_job(TaskName.EXPIRE_REQUESTS)
    run_job(TaskName.EXPIRE_REQUESTS)

    assert read_events(sam) == [("request.updated", None)]


def test_expired_request_cannot_be_rerun(create_request, clock, maya):
    request = create_request(maya, GUEST)
    clock.advance(days=7)

    assert request.rerun().json()["code"] == "invalid_status"
