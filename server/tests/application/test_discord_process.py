"""The Discord listener as a process, started with its documented command."""

from contextlib import contextmanager

import pytest
from sqlalchemy import select, text

from tests.support.chats import Chat
from tests.support.discord_proxy import build_proxy_environment, serve_discord_proxy
from tests.support.discord_service import FakeDiscordService
from tests.support.loopback import serve_on_loopback
from tests.support.production import (
    WAIT_TIMEOUT_SECONDS,
    ProductionServer,
    build_environment,
    wait_until,
)
from whenabouts.conversations.models import InboundMessage
from whenabouts.providers.channels.protocol import ChannelType

NORMAL_CLOSE_CODE = 1000
WAITING_LOCKS_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE NOT granted AND relation = 'inbound_messages'::regclass"
    " AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
)


@pytest.fixture
def discord():
    return FakeDiscordService()


@pytest.fixture
def server(runtime, discord, tmp_path):
    ca_file = tmp_path / "ca.pem"
    with serve_on_loopback(discord.app) as url, serve_discord_proxy(url, ca_file) as proxy_url:
        environment = build_environment(runtime.settings) | discord.build_environment(url)
        yield ProductionServer(tmp_path, environment | build_proxy_environment(proxy_url, ca_file))


@contextmanager
def run_listener(server):
    with server.run("discord_listener"):
        server.wait_for_log_entry(event="discord_catch_up_ended")
        yield server.processes["discord_listener"]


def load_texts(runtime):
    with runtime.session_factory() as session:
        query = select(InboundMessage.text).order_by(InboundMessage.sequence_number)
        return session.scalars(query).all()


def test_message_that_was_sent_while_no_listener_ran_is_stored(server, discord, runtime, maya):
    user_id = discord.add_user("maya")
    Chat(runtime, maya.phone, user=maya).link_channel(ChannelType.DISCORD, user_id)
    discord.deliver_text(user_id, "STATUS")

    with run_listener(server):
        assert load_texts(runtime) == ["STATUS"]


def test_sigterm_closes_the_session_and_exits_with_status_0(server, discord):
    with run_listener(server) as process:
        process.terminate()

        assert process.wait(WAIT_TIMEOUT_SECONDS) == 0
        assert discord.gateway.wait_for_close_code() == NORMAL_CLOSE_CODE


def test_sigterm_stores_the_messages_that_wait_for_the_database(server, discord, runtime):
    with run_listener(server) as process, runtime.session_factory.begin() as session:
        session.execute(text("LOCK TABLE inbound_messages"))
        discord.deliver_text(discord.add_user("ana"), "first")
        wait_until(lambda: session.scalar(WAITING_LOCKS_QUERY))
        discord.deliver_text(discord.add_user("bo"), "second")
        wait_until(lambda: len(discord.requested_paths) == 2)

        process.terminate()
        server.wait_for_log_entry(event="discord_listener_stopping")
        session.rollback()
        process.wait(WAIT_TIMEOUT_SECONDS)

    assert load_texts(runtime) == ["first", "second"]


def test_wrong_token_is_logged_and_exits_with_status_1(server):
    server.environment["DISCORD_BOT_TOKEN"] = "revoked-token"

    with server.run("discord_listener"):
        assert server.processes["discord_listener"].wait(WAIT_TIMEOUT_SECONDS) == 1

    entry = server.wait_for_log_entry(event="discord_listener_failed")
    assert entry["exceptions"][0]["type"] == "discord.errors.LoginFailure"
