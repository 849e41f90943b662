"""Which histories a new Gateway session reads."""

from unittest.mock import DEFAULT, Mock

import pytest

from tests.support.chats import Chat
from tests.support.discord_service import build_discord_error
from whenabouts.conversations import discord_listener as listener_module
from whenabouts.conversations.discord_listener import HISTORY_DURATION
from whenabouts.outbox.erasure import MESSAGE_RETENTION
from whenabouts.outbox.service import queue_message
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork

HISTORY_PATH = "/channels/{channel}/messages"


@pytest.fixture
def add_recipient(runtime, discord, clock, run_tasks):
    """Return a function that adds a user to whom the service has just sent a message."""

    def add(username):
        user_id = discord.add_user(username)
        with UnitOfWork(runtime) as unit_of_work:
            queue_message(unit_of_work, ChannelType.DISCORD, user_id, "Which times work?")
        run_tasks()
        clock.advance(seconds=1)
        discord.requested_paths.clear()
        return user_id

    return add


@pytest.fixture
def lee(add_recipient):
    return add_recipient("lee")


@pytest.fixture
def catch_up(start_listener):
    def run_catch_up():
        with start_listener() as listener:
            listener.wait_for_catch_up()

    return run_catch_up


def test_recipients_missed_messages_are_stored_in_order(
    discord, lee, catch_up, list_inbound_messages
):
    discord.deliver_text(lee, "1")
    discord.deliver_text(lee, "lunch with <@12>")

    catch_up()

    assert list_inbound_messages() == [(lee, "1"), (lee, "lunch with @12")]


def test_failure_to_store_one_history_does_not_end_the_catch_up(
    discord, lee, add_recipient, catch_up, list_inbound_messages, monkeypatch
):
    jo = add_recipient("jo")
    discord.deliver_text(jo, "1")
    discord.deliver_text(lee, "2")
    failing_receive = Mock(wraps=listener_module.receive_dated_messages)
    failing_receive.side_effect = [RuntimeError, DEFAULT, DEFAULT]
    monkeypatch.setattr(listener_module, "receive_dated_messages", failing_receive)

    catch_up()

    assert list_inbound_messages() == [(lee, "2"), (jo, "1")]


def test_missed_message_of_a_linked_user_is_stored(
    runtime, discord, maya, catch_up, list_inbound_messages
):
    user_id = discord.add_user("maya")
    Chat(runtime, maya.phone, user=maya).link_channel(ChannelType.DISCORD, user_id)
    discord.deliver_text(user_id, "STATUS")

    catch_up()

    assert list_inbound_messages() == [(user_id, "STATUS")]


def test_restart_adds_only_what_an_earlier_sender_wrote_in_between(
    discord, start_listener, catch_up, list_inbound_messages
):
    user_id = discord.add_user("jo")
    with start_listener() as listener:
        discord.deliver_text(user_id, "HELP")
        listener.wait_for_messages()
    discord.deliver_text(user_id, "STOP")

    catch_up()

    assert list_inbound_messages() == [(user_id, "HELP"), (user_id, "STOP")]


def test_new_session_of_a_running_listener_catches_up(
    discord, lee, discord_listener, list_inbound_messages
):
    discord.gateway.invalidate_session()
    discord.deliver_text(lee, "1")

    discord_listener.wait_for_catch_up()

    assert list_inbound_messages() == [(lee, "1")]


def test_live_message_is_stored_after_its_senders_missed_ones(
    discord, start_listener, list_inbound_messages
):
    unknown_user_id = discord.add_user("jo")
    discord.deliver_text(unknown_user_id, "STOP")

    with start_listener() as listener:
        discord.deliver_text(unknown_user_id, "START")
        listener.wait_for_messages()

    assert [text for _, text in list_inbound_messages()] == ["STOP", "START"]


def test_history_is_read_once_in_a_session(discord, lee, discord_listener):
    discord.deliver_text(lee, "1")
    discord_listener.wait_for_messages()

    assert discord.requested_paths.count(HISTORY_PATH) == 1


def test_message_older_than_seven_days_is_not_read(
    discord, lee, clock, catch_up, list_inbound_messages
):
    discord.deliver_text(lee, "STOP")
    clock.advance(days=7, seconds=1)

    catch_up()

    assert list_inbound_messages() == []


def test_history_ends_before_stored_ids_are_erased():
    assert HISTORY_DURATION < MESSAGE_RETENTION


def test_only_the_latest_100_messages_of_a_user_are_read(
    discord, lee, catch_up, list_inbound_messages
):
    for index in range(101):
        discord.deliver_text(lee, str(index))

    catch_up()

    assert list_inbound_messages() == [(lee, str(index)) for index in range(1, 101)]


def test_only_the_most_recently_active_users_are_read(
    discord, add_recipient, catch_up, list_inbound_messages, monkeypatch
):
    monkeypatch.setattr(listener_module, "MAX_CATCH_UP_USER_COUNT", 2)
    user_ids = [add_recipient(username) for username in ("ana", "bo", "cy")]
    for user_id in user_ids:
        discord.deliver_text(user_id, "1")

    catch_up()

    assert list_inbound_messages() == [(user_ids[2], "1"), (user_ids[1], "1")]


@pytest.mark.parametrize(
    "response",
    [
        build_discord_error(0, 429, retry_after=0.01),
        build_discord_error(40003, 400),
        build_discord_error(0, 503),
    ],
    ids=["rate limit", "opening too fast", "outage"],
)
def test_history_is_read_after_a_transient_failure(
    discord, lee, catch_up, list_inbound_messages, response
):
    discord.deliver_text(lee, "1")
    discord.queued_responses.append(response)

    catch_up()

    assert list_inbound_messages() == [(lee, "1")]


def test_refused_history_is_not_requested_again(discord, lee, catch_up):
    discord.queued_responses.append(build_discord_error(50001, 403))

    catch_up()

    assert discord.requested_paths == ["/users/@me/channels"]


def test_live_message_is_stored_when_the_history_fails(
    discord, discord_listener, list_inbound_messages
):
    user_id = discord.add_user("jo")
    discord.queued_responses.append(build_discord_error(0, 503))

    discord.deliver_text(user_id, "HELP")
    discord_listener.wait_for_messages()

    assert list_inbound_messages() == [(user_id, "HELP")]
