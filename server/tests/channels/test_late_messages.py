"""What becomes of a message that reaches the service some time after it was sent."""

from uuid import uuid4

import pytest

from tests.support.chats import Chat
from tests.support.requests import GUEST, get_option
from whenabouts.conversations.late_messages import DatedMessage, receive_dated_messages
from whenabouts.conversations.wording.general import OPTED_OUT
from whenabouts.conversations.wording.late_messages import MESSAGES_MISSED
from whenabouts.outbox.recipients import is_opted_out
from whenabouts.providers.channels.protocol import ChannelPerson, ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork

LEE = ChannelPerson("900000000000000001", "Lee")
NEW_REQUEST = f"dinner with {GUEST['handle']} tomorrow 2h"


@pytest.fixture
def organizer(runtime, maya):
    return Chat(runtime, maya.phone, user=maya).link_channel(ChannelType.DISCORD, "900")


@pytest.fixture
def lee(runtime):
    return Chat(runtime, LEE.handle, ChannelType.DISCORD)


@pytest.fixture
def open_request(create_request, channels, maya, organizer):
    channels[ChannelType.DISCORD].people.append(LEE)
    return create_request(maya, {"channel": "discord", "handle": "@lee"})


@pytest.fixture
def write(clock):
    """Return a function that dates a text, which the service does not receive yet."""

    def write_message(text):
        clock.advance(seconds=1)
        return DatedMessage(str(uuid4()), clock.now, text)

    return write_message


@pytest.fixture
def receive(runtime, run_tasks):
    """Return a function that passes messages to the service, and returns the replies."""

    def receive_messages(chat, *messages):
        earlier_count = len(chat.texts)
        with UnitOfWork(runtime) as unit_of_work:
            receive_dated_messages(unit_of_work, (chat.channel, chat.handle), messages)
        run_tasks()
        return chat.texts[earlier_count:]

    return receive_messages


@pytest.fixture
def has_opted_out(runtime):
    def check_opt_out(chat):
        with UnitOfWork(runtime) as unit_of_work:
            return is_opted_out(unit_of_work, chat.channel, chat.handle)

    return check_opt_out


def list_confirmed_options(request):
    slots = request.get_detail()["slots"]
    return [slot["optionNumber"] for slot in slots if slot["confirmedCount"]]


@pytest.mark.parametrize(("age_seconds", "expected_options"), [(600, [2]), (601, [])])
def test_reply_counts_for_ten_minutes(
    open_request, lee, write, receive, clock, age_seconds, expected_options
):
    reply = write("2")
    clock.advance(seconds=age_seconds)

    receive(lee, reply)

    assert list_confirmed_options(open_request) == expected_options


def test_reply_is_not_applied_to_options_that_were_sent_after_it(
    open_request, lee, write, receive, clock
):
    reply = write("2")
    first_start = get_option(open_request.get_detail(), 2)["start"]
    clock.advance(minutes=1)
    open_request.edit(rangeStart="2027-02-22", rangeEnd="2027-02-26").raise_for_status()
    assert get_option(open_request.get_detail(), 2)["start"] != first_start

    [answer] = receive(lee, reply)

    assert list_confirmed_options(open_request) == []
    assert "changed" in answer


def test_reply_does_not_replace_a_later_one(open_request, lee, write, receive):
    earlier_reply = write("2")
    receive(lee, write("3"))

    receive(lee, earlier_reply)

    assert list_confirmed_options(open_request) == [3]


def test_stale_request_invites_nobody(organizer, write, receive, clock):
    message = write(NEW_REQUEST)
    clock.advance(days=1)

    receive(organizer, message)

    assert organizer.list_requests() == []


def test_request_that_was_repeated_for_lack_of_an_answer_is_created_once(organizer, write, receive):
    receive(organizer, write(NEW_REQUEST), write(NEW_REQUEST))

    assert len(organizer.list_requests()) == 1


def test_stale_yes_confirms_nothing(open_request, organizer, write, receive, clock):
    organizer.send("CALL OFF")
    confirmation = write("YES")
    clock.advance(minutes=11)

    replies = receive(organizer, confirmation)

    assert (open_request.get_detail()["status"], replies) == ("open", [MESSAGES_MISSED])


def test_confirmation_after_a_stale_message_confirms_nothing(
    open_request, organizer, write, receive, clock
):
    organizer.send("CALL OFF")
    stale_answer = write("KEEP")
    clock.advance(minutes=11)

    receive(organizer, stale_answer, write("CONFIRM"))

    assert open_request.get_detail()["status"] == "open"


def test_stale_message_ends_a_question_that_a_worker_has_yet_to_ask(
    open_request, organizer, write, receive, clock
):
    organizer.deliver("CALL OFF")
    stale_answer = write("KEEP")
    clock.advance(minutes=11)

    receive(organizer, stale_answer, write("CONFIRM"))

    assert open_request.get_detail()["status"] == "open"


def test_answer_after_a_stale_message_completes_no_draft(organizer, write, receive, clock):
    organizer.send(f"dinner with {GUEST['handle']} tomorrow")
    stale_dismissal = write("CALL OFF")
    clock.advance(minutes=11)

    receive(organizer, stale_dismissal, write("2h"))

    assert organizer.list_requests() == []


def test_stale_messages_get_one_notice_however_often_they_are_read(lee, write, receive, clock):
    messages = [write("2"), write("hello?")]
    clock.advance(hours=1)

    assert [receive(lee, *messages), receive(lee, *messages)] == [[MESSAGES_MISSED], []]


def test_text_of_a_stale_message_is_not_stored(lee, write, receive, clock):
    message = write("hello?")
    clock.advance(hours=1)

    receive(lee, message)

    assert [(row.text, row.error) for row in lee.load_inbound_messages()] == [("", "stale")]


def test_user_whose_deletion_is_pending_gets_no_notice(maya, organizer, write, receive, clock):
    message = write("STATUS")
    maya.client.request("DELETE", "/account", json={"confirmation": "DELETE"}).raise_for_status()
    clock.advance(hours=1)

    assert receive(organizer, message) == []


@pytest.mark.parametrize(
    ("handled_text", "stale_texts", "expected_opt_out"),
    [
        ("HELP", ["STOP"], True),
        ("HELP", ["STOP", "hello?"], True),
        ("HELP", ["STOP", "START"], False),
        ("STOP", ["START"], False),
        ("STOP", ["START", "STOP"], True),
    ],
)
def test_last_stale_stop_or_start_holds(
    lee, write, receive, has_opted_out, clock, handled_text, stale_texts, expected_opt_out
):
    lee.send(handled_text)
    messages = [write(text) for text in stale_texts]
    clock.advance(days=6)

    receive(lee, *messages)

    assert has_opted_out(lee) is expected_opt_out


@pytest.mark.parametrize(
    ("earlier_text", "later_text", "expected_opt_out"),
    [("STOP", "START", False), ("START", "STOP", True), ("STOP", "HELP", True)],
)
def test_stop_or_start_that_arrives_out_of_order_yields_only_to_a_later_one(
    lee, write, receive, has_opted_out, earlier_text, later_text, expected_opt_out
):
    earlier_message = write(earlier_text)
    receive(lee, write(later_text))

    receive(lee, earlier_message)

    assert has_opted_out(lee) is expected_opt_out


def test_sender_of_a_stale_stop_gets_only_its_confirmation(lee, write, receive, clock):
    messages = [write("2"), write("STOP")]
    clock.advance(hours=1)

    assert receive(lee, *messages) == [OPTED_OUT]


def test_stale_start_undoes_a_stop_that_is_not_handled_yet(
    runtime, lee, write, receive, has_opted_out, clock
):
    stop, start = write("STOP"), write("START")
    clock.advance(hours=1)
    with UnitOfWork(runtime) as unit_of_work:
        receive_dated_messages(unit_of_work, (lee.channel, lee.handle), [stop])

    receive(lee, start)

    assert not has_opted_out(lee)
