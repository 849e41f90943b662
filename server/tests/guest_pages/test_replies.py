from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.requests import GUEST_PHONE, get_option, get_participant


def list_confirmed_counts(dinner):
    detail = dinner.get_detail()
    return [get_option(detail, number)["confirmedCount"] for number in range(1, 6)]


def get_guest(dinner, name="Raj"):
    return get_participant(dinner.get_detail(), name)


def test_opening_the_page_changes_nothing(dinner, page):
    expected_detail = dinner.get_detail()

    page.open("?action=decline")

    assert dinner.get_detail() == expected_detail


def test_picked_times_are_confirmed(dinner, page):
    page.submit("pick", 1, 2)

    assert list_confirmed_counts(dinner) == [0, 1, 1, 0, 0]


def test_reply_redirects_to_a_page_with_the_picked_times(page):
    document = page.submit("pick", 1)

    assert [response.status_code for response in document.response.history] == [303]
    assert "Works for you New York time Tue 9 6:00 – 7:00 PM" in document.text


def test_changing_the_reply_starts_from_the_earlier_picks(page):
    page.submit("pick", 1, 2)

    assert page.open("?edit=1").checked_indexes == [1, 2]


def test_changed_reply_replaces_the_earlier_one(dinner, page):
    page.submit("pick", 1, 2)

    page.submit("pick", 4, document=page.open("?edit=1"))

    assert list_confirmed_counts(dinner) == [0, 0, 0, 0, 1]


def test_none_work_responds_with_no_time_even_if_one_is_checked(dinner, page):
    document = page.submit("pick_none", 0)

    assert "None of the times on offer work for you" in document.text
    assert (get_guest(dinner)["status"], list_confirmed_counts(dinner)) == ("responded", [0] * 5)


def test_sending_no_time_asks_for_one(page):
    assert "Pick at least one time" in page.submit("pick").text


def test_refused_reply_keeps_the_name_in_the_form(page):
    assert page.submit("pick", name="Rajesh").find_all("input", name="name", value="Rajesh")


def test_refused_reply_saves_nothing(dinner, page):
    page.submit("pick", name="Rajesh")

    assert get_guest(dinner, "Raj")["status"] == "invited"


def test_guest_gives_their_name_with_the_reply(dinner, page):
    page.submit("pick", 0, name="  Rajesh \n Patel ")

    assert get_guest(dinner, "Rajesh Patel")["status"] == "responded"


@pytest.mark.parametrize(
    ("name", "expected_message"),
    [("see www.example.com", "Links aren’t allowed here."), ("R" * 81, "Use at most 80")],
)
def test_refused_name_shows_its_error_and_keeps_the_input(page, name, expected_message):
    document = page.submit("pick", 1, 3, name=name)

    assert expected_message in document.text
    assert document.find_all("input", name="name", value=name)
    assert document.checked_indexes == [1, 3]


def test_unnamed_guest_gives_their_name_after_the_time_is_chosen(maya, create_request, create_page):
    dinner = create_request(maya, {"handle": GUEST_PHONE})
    dinner.choose(1)

    document = create_page(dinner).submit("rename", name="Raj")

    assert "2 coming Maya, Raj" in document.text


def test_browsers_time_zone_applies_to_later_messages(dinner, page, sms):
    page.submit("pick", 0, time_zone="America/Los_Angeles")

    dinner.choose(1)

    assert "3:00pm–4:00pm (Los Angeles time)" in sms.texts_by_handle[GUEST_PHONE][-1]


def test_unknown_time_zone_does_not_cost_the_reply(dinner, page):
    page.submit("pick", 0, time_zone="Etc/Unknown")

    assert get_guest(dinner)["status"] == "responded"


def test_reply_to_replaced_options_is_refused_with_the_new_ones(dinner, page):
    stale_document = page.open()
    dinner.edit(rangeStart="2027-02-22", rangeEnd="2027-02-26")

    document = page.submit("pick", 0, document=stale_document)

    assert "The times for this plan have changed" in document.text
    assert "Feb 22" in document.text
    assert get_guest(dinner)["status"] == "invited"


def test_reply_after_the_choice_shows_the_outcome(dinner, page):
    stale_document = page.open()
    dinner.choose(2)

    document = page.submit("pick", 0, document=stale_document)

    assert "This plan already has a time." in document.text
    assert "Tuesday, February 9" in document.text


@pytest.mark.parametrize(
    "data",
    [
        {},
        {"action": "other"},
        {"action": "pick", "slot_ids": "1", "options_version": "1"},
        {"action": "pick_none", "options_version": "\x00"},
    ],
)
def test_malformed_form_gets_the_page_with_an_error(dinner, page, client, data):
    response = client.post(page.path, data=data)

    assert response.is_client_error
    assert 'role="alert"' in response.text
    assert get_guest(dinner)["status"] == "invited"


def test_guest_declines(dinner, page):
    document = page.submit("decline")

    assert "You’re sitting this one out" in document.text
    assert get_guest(dinner)["status"] == "declined"


def test_guest_who_declined_gets_the_options_back(page):
    page.submit("decline")

    assert "Which times work?" in page.submit("join").text


def test_dropping_out_tells_the_organizer(dinner, page, maya, sms):
    dinner.choose(1)

    document = page.submit("decline")

    assert "We have you down as not coming" in document.text
    assert "Raj can no longer make “Coffee”" in sms.texts_by_handle[maya.phone][-1]


def test_guest_who_picked_another_time_joins(dinner, page):
    page.submit("pick", 4)
    dinner.choose(1)

    document = page.submit("join")

    assert "Noodle bar" in document.text
    assert get_guest(dinner)["attends"]


def test_replies_over_the_rate_limit_are_refused_in_the_page(page, settings):
    settings.inbound_messages_per_sender_limit = "1/minute"
    page.submit("decline")

    document = page.submit("join")

    assert document.response.status_code == 429
    assert "try again in a minute" in document.text


def test_twenty_simultaneous_replies_are_all_counted(maya, create_request, create_page, client):
    handles = [f"+164655501{index:02d}" for index in range(20)]
    dinner = create_request(maya, *({"handle": handle} for handle in handles))
    paths = [create_page(dinner, handle).path for handle in handles]
    slot_id = get_option(dinner.get_detail(), 2)["id"]
    data = {"action": "pick", "slot_ids": slot_id, "options_version": "1"}

    with client, ThreadPoolExecutor(len(paths)) as executor:
        list(executor.map(lambda path: client.post(path, data=data).raise_for_status(), paths))

    assert list_confirmed_counts(dinner) == [0, 20, 0, 0, 0]
