import sys
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest

from tests.support.chats import Chat
from tests.support.requests import get_option, get_participant
from whenabouts.conversations import processing
from whenabouts.conversations.erasure import erase_messages_from
from whenabouts.conversations.processing import handle_inbound_messages
from whenabouts.conversations.tasks import erase_inbound_messages, recover_inbound_messages
from whenabouts.outbox.recipients import is_opted_out
from whenabouts.runtime.unit_of_work import UnitOfWork


def run_concurrently(function, items):
    barrier = Barrier(len(items))

    def run(item):
        barrier.wait()
        function(item)

    with ThreadPoolExecutor(len(items)) as executor:
        list(executor.map(run, items))


def handle_every_message(runtime, chat):
    for message in chat.load_inbound_messages():
        handle_inbound_messages(runtime, str(message.id))


def list_acknowledgements(chat):
    return [text for text in chat.texts if text.startswith("Got it")]


@pytest.fixture
def failing_texts(monkeypatch):
    """Handling a text in this set raises, after the handler has done its work."""
    texts = set()
    build_reply = processing.build_reply

    def build_reply_or_raise(context):
        reply = build_reply(context)
        if context.text in texts:
            raise RuntimeError("injected failure")
        return reply

    monkeypatch.setattr(processing, "build_reply", build_reply_or_raise)
    return texts


def test_request_delivered_twice_creates_one_request(maya, sam, run_tasks):
    for _ in range(2):
        maya.deliver("dinner with Sam this week 2h", provider_message_id="SM1")
        run_tasks()

    assert len(maya.list_requests()) == 1
    assert len(sam.texts) == 1


def test_reply_delivered_twice_at_once_is_acknowledged_once(runtime, dinner, maya, sam, run_tasks):
    def deliver_and_handle(_):
        sam.deliver("2", provider_message_id="SM1")
        handle_every_message(runtime, sam)

    run_concurrently(deliver_and_handle, range(2))
    run_tasks()

    assert len(list_acknowledgements(sam)) == 1
    assert get_option(maya.get_request(), 2)["confirmedCount"] == 1


def test_twenty_simultaneous_replies_give_exact_counts(runtime, maya, run_tasks):
    guests = [Chat(runtime, f"+131255501{index:02d}") for index in range(20)]
    maya.send(f"party with {', '.join(guest.handle for guest in guests)} this week 2h")

    def reply(guest):
        guest.deliver("1 2" if guests.index(guest) < 12 else "2 3")
        handle_every_message(runtime, guest)

    run_concurrently(reply, guests)
    run_tasks()

    detail = maya.get_request()
    counts = [get_option(detail, number)["confirmedCount"] for number in range(1, 6)]
    assert counts == [12, 20, 8, 0, 0]
    assert [len(list_acknowledgements(guest)) for guest in guests] == [1] * 20
    assert sum("Everyone has replied" in text for text in maya.texts) == 1


def test_several_workers_keep_a_senders_order(runtime, dinner, sam, run_tasks):
    for text in "12345":
        sam.deliver(text)
    message_ids = [str(message.id) for message in reversed(sam.load_inbound_messages())]

    run_concurrently(lambda message_id: handle_inbound_messages(runtime, message_id), message_ids)
    run_tasks()

    weekdays = [text.split()[5] for text in list_acknowledgements(sam)]
    assert weekdays == ["Mon", "Tue", "Wed", "Thu", "Fri"]


def test_recovery_handles_a_message_whose_task_was_lost(
    runtime, dinner, sam, clock, task_queue, run_tasks
):
    sam.deliver("2")
    task_queue.pending_tasks.clear()
    clock.advance(seconds=10)

    recover_inbound_messages(runtime)
    run_tasks()

    assert len(list_acknowledgements(sam)) == 1


def test_message_that_fails_once_is_retried(dinner, sam, clock, run_tasks, failing_texts):
    failing_texts.add("2")
    assert sam.send("2") == ""

    failing_texts.clear()
    clock.advance(seconds=2)
    run_tasks()

    assert len(list_acknowledgements(sam)) == 1


def test_message_that_keeps_failing_changes_nothing(
    dinner, maya, sam, clock, run_tasks, failing_texts
):
    failing_texts.add("2")
    sam.send("2")
    for _ in range(2):
        clock.advance(seconds=2)
        run_tasks()

    assert sam.texts[-1].startswith("Sorry, something went wrong on our side")
    assert get_participant(maya.get_request(), "Sam")["status"] == "invited"


def test_failing_message_does_not_block_later_ones(dinner, sam, clock, run_tasks, failing_texts):
    failing_texts.add("2")
    sam.send("2")
    sam.send("3")
    clock.advance(seconds=2)
    run_tasks()

    assert [message.error for message in sam.load_inbound_messages()] == ["internal_error", None]
    assert "Wed 6:00pm" in sam.texts[-1]


def test_message_that_ends_the_worker_process_is_abandoned_after_three_attempts(
    runtime, monkeypatch, sam, run_tasks
):
    monkeypatch.setattr(processing, "build_reply", lambda _: sys.exit())
    sam.deliver("help")
    for _ in range(3):
        with pytest.raises(SystemExit):
            handle_every_message(runtime, sam)

    run_tasks()

    assert sam.texts[-1].startswith("Sorry, something went wrong on our side")


def test_service_refusal_is_passed_on_in_the_users_words(settings, maya):
    settings.invitations_per_organizer_limit = "1/day"

    reply = maya.send("dinner with Sam and Lee this week 2h")

    assert reply.startswith("You’ve invited a lot of people today.")
    assert maya.list_requests() == []


def test_excess_messages_get_one_refusal(settings, sam):
    settings.inbound_messages_per_sender_limit = "2/minute"

    replies = [sam.send("help") for _ in range(5)]

    assert replies[2].startswith("That’s too many messages at once")
    assert replies[3:] == ["", ""]


def test_messages_are_accepted_again_after_a_minute(settings, dinner, sam, clock):
    settings.inbound_messages_per_sender_limit = "1/minute"
    sam.send("1")
    sam.send("2")
    clock.advance(minutes=1)

    assert sam.send("3").startswith("Got it")


def test_stop_works_beyond_the_rate_limit(runtime, settings, sam):
    settings.inbound_messages_per_sender_limit = "1/minute"
    for text in ("help", "help", "STOP"):
        sam.send(text)

    with UnitOfWork(runtime) as unit_of_work:
        assert is_opted_out(unit_of_work, sam.channel, sam.handle)


def test_oversized_message_is_refused_and_not_stored(maya):
    reply = maya.send("dinner with Sam this week 2h " + "x" * 1600)

    assert reply == "That message is too long. Send it again in up to 1,600 characters."
    assert maya.load_inbound_messages()[0].text == ""


def test_nul_and_lone_surrogate_are_read_as_spaces(dinner, sam):
    assert "Mon 6:00pm and Wed 6:00pm" in sam.send("1\x003\ud800")


@pytest.mark.parametrize(("day_count", "expected_count"), [(29, 1), (30, 0)])
def test_messages_are_erased_after_30_days(runtime, sam, clock, day_count, expected_count):
    sam.send("help")
    clock.advance(days=day_count)

    erase_inbound_messages(runtime)

    assert len(sam.load_inbound_messages()) == expected_count


def test_erasing_a_handle_keeps_other_senders_messages(runtime, sam, lee):
    sam.send("help")
    lee.send("help")

    with UnitOfWork(runtime) as unit_of_work:
        erase_messages_from(unit_of_work, [(sam.channel, sam.handle)])

    assert (len(sam.load_inbound_messages()), len(lee.load_inbound_messages())) == (0, 1)
