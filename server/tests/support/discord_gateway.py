"""A fake of Discord's Gateway WebSocket, for one listener at a time."""

import asyncio
import itertools
import queue
import threading

from starlette.websockets import WebSocketDisconnect

DISPATCH, HEARTBEAT, IDENTIFY, INVALID_SESSION, HELLO, HEARTBEAT_ACK = 0, 1, 2, 9, 10, 11
TIMEOUT_SECONDS = 90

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
        self._bot_token = bot_token
        self._started_sessions = threading.Semaphore(0)
        self._close_codes = queue.Queue()
        self._sequence_numbers = itertools.count(1)
        self._socket = None
        self._loop = None

    def wait_for_session(self):
        assert self._started_sessions.acquire(timeout=TIMEOUT_SECONDS)

    def wait_for_close_code(self):
        return self._close_codes.get(timeout=TIMEOUT_SECONDS)

    def dispatch_message(self, message):
        """Do nothing while no session exists, as Discord does."""
        if socket := self._socket:
            frame = self._build_dispatch("MESSAGE_CREATE", message)
            asyncio.run_coroutine_threadsafe(socket.send_json(frame), self._loop)

    def invalidate_session(self):
        """Make the listener start a new session, to which nothing is replayed."""
        socket, self._socket = self._socket, None
        frame = {"op": INVALID_SESSION, "d": False}
        asyncio.run_coroutine_threadsafe(socket.send_json(frame), self._loop)

    async def serve_connection(self, socket):
        await socket.accept()
        await socket.send_json({"op": HELLO, "d": {"heartbeat_interval": 41250}})
        try:
            while True:
                await self._answer_frame(socket, await socket.receive_json())
        except WebSocketDisconnect as disconnect:
            if self._socket is socket:
                self._socket = None
                self._close_codes.put(disconnect.code)

    async def _answer_frame(self, socket, frame):
        if frame["op"] == HEARTBEAT:
            await socket.send_json({"op": HEARTBEAT_ACK})
        elif frame["op"] == IDENTIFY and frame["d"]["token"] == self._bot_token:
            self._socket, self._loop = socket, asyncio.get_running_loop()
            self.intents = frame["d"]["intents"]
            ready = {
                "user": BOT_USER,
                "guilds": [],
                "session_id": "1",
                "resume_gateway_url": "wss://gateway.discord.gg",
                "application": {"id": BOT_USER["id"], "flags": 0},
            }
            await socket.send_json(self._build_dispatch("READY", ready))
            self._started_sessions.release()

    def _build_dispatch(self, event_name, payload):
        return {"op": DISPATCH, "t": event_name, "s": next(self._sequence_numbers), "d": payload}
