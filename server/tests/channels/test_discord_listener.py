from unittest.mock import DEFAULT, Mock

from discord import Intents, MessageType
from sqlalchemy.exc import OperationalError

from whenabouts.conversations import discord_listener as listener_module
from whenabouts.providers.channels.protocol import ChannelType


def test_listener_requests_no_privileged_intent(discord, discord_listener):
    privileged_intents = Intents(members=True, presences=True, message_content=True)

    assert discord.gateway.intents & privileged_intents.value == 0


def test_direct_message_is_stored_with_mentions_unwrapped(
    discord, discord_listener, list_inbound_messages
):
    maya = discord.add_user("maya")

    discord.deliver_text(maya, "lunch with <@12> and <@!34>")
    discord_listener.wait_for_messages()

    assert list_inbound_messages() == [(maya, "lunch with @12 and @34")]


def test_messages_are_stored_in_order(discord, discord_listener, list_inbound_messages):
    maya = discord.add_user("maya")

    for index in range(20):
        discord.deliver_text(maya, str(index))
    discord_listener.wait_for_messages(20)

    assert list_inbound_messages() == [(maya, str(index)) for index in range(20)]


def test_replayed_message_is_stored_once(discord, discord_listener, list_inbound_messages):
    maya = discord.add_user("maya")

    discord.gateway.dispatch_message(discord.deliver_text(maya, "1 2"))
    discord_listener.wait_for_messages(2)

    assert list_inbound_messages() == [(maya, "1 2")]


def test_own_message_is_ignored(discord, discord_listener, channels, list_inbound_messages):
    maya = discord.add_user("maya")

    channels[ChannelType.DISCORD].send(maya, "Which times work?")
    discord.deliver_text(maya, "1")
    discord_listener.wait_for_messages()

    assert list_inbound_messages() == [(maya, "1")]


def test_system_message_is_ignored(discord, discord_listener, list_inbound_messages):
    discord.deliver_text(discord.add_user("maya"), "", type=MessageType.pins_add.value)
    discord_listener.wait_for_messages()

    assert list_inbound_messages() == []


def test_message_is_stored_after_a_database_outage(
    discord, discord_listener, list_inbound_messages, monkeypatch
):
    maya = discord.add_user("maya")
    outage = OperationalError("INSERT", None, ConnectionError())
    receive = Mock(wraps=listener_module.receive_dated_messages, side_effect=[outage, DEFAULT])
    monkeypatch.setattr(listener_module, "receive_dated_messages", receive)
    monkeypatch.setattr(listener_module, "DATABASE_RETRY_DELAY_SECONDS", 0)

    discord.deliver_text(maya, "1")
    discord_listener.wait_for_messages()

    assert list_inbound_messages() == [(maya, "1")]
