"""Runs the real listener in the test's process, against the fake Discord."""

import ssl
import threading
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import aiohttp
import anyio
from anyio.from_thread import start_blocking_portal

from tests.support.discord_proxy import serve_discord_proxy
from tests.support.discord_service import BOT_TOKEN
from whenabouts.conversations.discord_listener import DiscordListener

TIMEOUT_SECONDS = 30


class ObservedListener(DiscordListener):
    """Lets a test wait until a catch-up has ended, or a person's message has been handled."""

    def __init__(self, runtime, **client_options):
        super().__init__(runtime, **client_options)
        self._ended_catch_ups = threading.Semaphore(0)
        self._handled_messages = threading.Semaphore(0)

    async def on_connect(self):
        await super().on_connect()
        self._ended_catch_ups.release()

    async def on_message(self, message):
        await super().on_message(message)
        if not message.author.bot:
            self._handled_messages.release()

    def wait_for_catch_up(self):
        assert self._ended_catch_ups.acquire(timeout=TIMEOUT_SECONDS)

    def wait_for_messages(self, message_count=1):
        for _ in range(message_count):
            assert self._handled_messages.acquire(timeout=TIMEOUT_SECONDS)


@asynccontextmanager
async def connect_listener(runtime, proxy_url, ca_file):
    connector = aiohttp.TCPConnector(ssl=ssl.create_default_context(cafile=ca_file))
    async with (
        ObservedListener(runtime, proxy=proxy_url, connector=connector) as listener,
        anyio.create_task_group() as tasks,
    ):
        tasks.start_soon(listener.start, BOT_TOKEN)
        yield listener
        tasks.cancel_scope.cancel()


@contextmanager
def run_listener(runtime, service):
    with TemporaryDirectory() as directory, start_blocking_portal() as portal:
        ca_file = Path(directory) / "ca.pem"
        with (
            serve_discord_proxy(service.url, ca_file) as proxy_url,
            portal.wrap_async_context_manager(
                connect_listener(runtime, proxy_url, ca_file)
            ) as listener,
        ):
            service.gateway.wait_for_session()
            yield listener
        service.gateway.wait_for_close_code()
