"""A fake of Discord's Gateway WebSocket, and a way to connect the real listener to it."""

import asyncio
import itertools
import threading
from contextlib import contextmanager
from unittest.mock import patch

import yarl
from discord.gateway import DiscordWebSocket
from discord.http import Route

from whenabouts.conversations.discord_listener import DiscordListener

DISPATCH, HEARTBEAT, IDENTIFY, HELLO, HEARTBEAT_ACK = 0, 1, 2, 10, 11
TIMEOUT_SECONDS = 10

_ids = itertools.count(900_000_000_000_000_000)


def generate_id():
    return str(next(_ids))


def build_user(username, **fields):
    user = {"id": generate_id(), "username": username, "discriminator": "0", "avatar": None}
    return user | fields


BOT_USER = build_user("whenabouts", bot=True)


class FakeDiscordGateway:
    def __init__(self, bot_token):
        self.intents = None
        self.identified = threading.Event()
        self._bot_token = bot_token
        self._sequence_numbers = itertools.count(1)
        self._socket = None
        self._loop = None

    def dispatch_message(self, author, text, **fields):
        """Do nothing while no listener is connected, as Discord does."""
        message = {
            "id": generate_id(),
            "channel_id": author["id"],
            "author": author,
            "content": text,
            "type": 0,
            "timestamp": "2027-02-08T14:00:00+00:00",
            "edited_timestamp": None,
            "tts": False,
            "pinned": False,
            "mention_everyone": False,
            "mentions": [],
            "attachments": [],
            "embeds": [],
        } | fields
        if self._socket is not None:
            asyncio.run_coroutine_threadsafe(self._dispatch("MESSAGE_CREATE", message), self._loop)

    async def serve_connection(self, socket):
        await socket.accept()
        await socket.send_json({"op": HELLO, "d": {"heartbeat_interval": 41250}})
        async for frame in socket.iter_json():
            if frame["op"] == HEARTBEAT:
                await socket.send_json({"op": HEARTBEAT_ACK})
            elif frame["op"] == IDENTIFY and frame["d"]["token"] == self._bot_token:
                self._socket, self._loop = socket, asyncio.get_running_loop()
                self.intents = frame["d"]["intents"]
                ready = {
                    "user": BOT_USER,
                    "guilds": [],
                    "session_id": "1",
                    "resume_gateway_url": str(socket.url.replace(query="")),
                    "application": {"id": BOT_USER["id"], "flags": 0},
                }
                await self._dispatch("READY", ready)
                self.identified.set()
        self._socket = None

    async def _dispatch(self, event_name, payload):
        sequence_number = next(self._sequence_numbers)
        frame = {"op": DISPATCH, "t": event_name, "s": sequence_number, "d": payload}
        await self._socket.send_json(frame)


class ObservedListener(DiscordListener):
    """Lets a test wait until a message from a person has been handled."""

    def __init__(self, runtime):
        super().__init__(runtime)
        self._handled_messages = threading.Semaphore(0)

    async def on_message(self, message):
        await super().on_message(message)
        if not message.author.bot:
            self._handled_messages.release()

    def wait_for_messages(self, message_count=1):
        for _ in range(message_count):
            assert self._handled_messages.acquire(timeout=TIMEOUT_SECONDS)


@contextmanager
def run_listener(runtime, gateway, url, bot_token):
    """Run the listener against the fake at `url`. discord.py has no setting for its addresses."""
    listener = ObservedListener(runtime)
    gateway_url = yarl.URL(url).with_scheme("ws") / "gateway"
    thread = threading.Thread(
        target=listener.run, args=(bot_token,), kwargs={"log_handler": None}, daemon=True
    )
    with (
        patch.object(Route, "BASE", f"{url}/api/v10"),
        patch.object(DiscordWebSocket, "DEFAULT_GATEWAY", gateway_url),
    ):
        thread.start()
        try:
            assert gateway.identified.wait(TIMEOUT_SECONDS)
            yield listener
        finally:
            asyncio.run_coroutine_threadsafe(listener.close(), listener.loop)
            thread.join(TIMEOUT_SECONDS)
