"""Receives Discord direct messages over the Gateway WebSocket.

The Gateway replays nothing to a new session, so each session starts with a catch-up, which reads
the known users' message histories.
"""

import asyncio
from collections import defaultdict
from collections.abc import Callable, Iterable
from datetime import timedelta
from functools import partial
from typing import Any, TypeVar

import discord
import structlog
from sqlalchemy.exc import OperationalError

from whenabouts.conversations.known_handles import load_known_handles
from whenabouts.conversations.late_messages import DatedMessage, receive_dated_messages
from whenabouts.providers.channels.discord.markup import unwrap_mentions
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork

TYPED_MESSAGE_TYPES = (discord.MessageType.default, discord.MessageType.reply)
DATABASE_RETRY_DELAY_SECONDS = 1.0
SHUTDOWN_TIMEOUT_SECONDS = 20.0

HISTORY_DURATION = timedelta(days=7)
"""Shorter than the retention of inbound messages, whose ids tell which messages are new."""
HISTORY_MESSAGE_COUNT = 100
"""The most that one request returns."""
MAX_CATCH_UP_USER_COUNT = 500
CATCH_UP_INTERVAL_SECONDS = 1.0
"""Between two users. Discord blocks a bot that opens direct channels in quick succession."""
CATCH_UP_PASS_DELAYS_SECONDS = (0.0, 60.0, 600.0)
"""Each later pass reads only the histories that could not be read or stored."""

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


class DiscordListener(discord.Client):
    def __init__(self, runtime: Runtime, **client_options: Any) -> None:
        intents = discord.Intents(guilds=True, dm_messages=True)
        super().__init__(intents=intents, max_messages=None, **client_options)
        self._runtime = runtime
        self._caught_up_user_ids: set[int] = set()
        self._catch_up_task: asyncio.Task[Any] | None = None
        self._message_tasks: set[asyncio.Task[Any]] = set()
        # discord.py runs each event in its own task. These keep a user's messages in order.
        self._locks_by_user_id: defaultdict[int, asyncio.Lock] = defaultdict(asyncio.Lock)
        self._database_lock = asyncio.Lock()

    async def on_connect(self) -> None:
        """discord.py calls this for a new session, and not for a resumed one."""
        self._catch_up_task = asyncio.current_task()
        # A new set, since a history that is being read for the previous session ends too early.
        self._caught_up_user_ids = set()
        await self._catch_up()

    async def on_message(self, message: discord.Message) -> None:
        if not _is_typed_direct_message(message):
            return
        if task := asyncio.current_task():
            self._message_tasks.add(task)
            task.add_done_callback(self._message_tasks.discard)
        await self._store_messages(message.author.id, message)

    async def close(self) -> None:
        """Store the messages that have arrived, and then disconnect."""
        if self._catch_up_task:
            self._catch_up_task.cancel()
        if self._message_tasks:
            await asyncio.wait(self._message_tasks, timeout=SHUTDOWN_TIMEOUT_SECONDS)
        await super().close()

    async def _catch_up(self) -> None:
        handles = await self._run_transaction(
            partial(
                load_known_handles, channel=ChannelType.DISCORD, max_count=MAX_CATCH_UP_USER_COUNT
            )
        )
        user_ids = [int(handle) for handle in handles]
        for delay_seconds in CATCH_UP_PASS_DELAYS_SECONDS:
            await asyncio.sleep(delay_seconds)
            for user_id in user_ids:
                if asyncio.current_task() is not self._catch_up_task:
                    return  # A newer session has started its own.
                try:
                    await self._store_messages(user_id)
                except Exception as error:  # One failing user must not block the others.
                    logger.error("discord_history_not_stored", exc_info=error)
                await asyncio.sleep(CATCH_UP_INTERVAL_SECONDS)
            user_ids = [user_id for user_id in user_ids if user_id not in self._caught_up_user_ids]
            if not user_ids:
                break
        logger.info("discord_catch_up_ended", user_count=len(handles), failed_count=len(user_ids))

    async def _store_messages(
        self, user_id: int, live_message: discord.Message | None = None
    ) -> None:
        """Store what the user sent before this session, and then `live_message`."""
        async with self._locks_by_user_id[user_id]:
            caught_up_user_ids = self._caught_up_user_ids
            history = None
            if user_id not in caught_up_user_ids:
                history = await self._fetch_history(user_id, live_message)
            if messages := _build_dated_messages(filter(None, [live_message, *(history or [])])):
                sender = (ChannelType.DISCORD, str(user_id))
                await self._run_transaction(
                    partial(receive_dated_messages, sender=sender, messages=messages)
                )
            if history is not None:
                caught_up_user_ids.add(user_id)

    async def _fetch_history(
        self, user_id: int, live_message: discord.Message | None
    ) -> list[discord.Message] | None:
        """Return None if a later attempt can succeed. discord.py waits out rate limits."""
        start = self._runtime.providers.clock.get_current_time() - HISTORY_DURATION
        try:
            user = discord.Object(user_id)
            channel = live_message.channel if live_message else await self.create_dm(user)
            history = channel.history(limit=HISTORY_MESSAGE_COUNT, after=start, oldest_first=False)
            return [message async for message in history if _is_typed_direct_message(message)]
        except (discord.Forbidden, discord.NotFound):
            return []
        except Exception as error:
            # No failure here may keep `live_message` from being stored.
            logger.warning("discord_history_not_read", error_type=type(error).__name__)
            return None

    async def _run_transaction(self, operation: Callable[[UnitOfWork], ResultT]) -> ResultT:
        """Repeat `operation` until the database answers. The lock keeps to one connection."""

        def run_operation() -> ResultT:
            with UnitOfWork(self._runtime) as unit_of_work:
                return operation(unit_of_work)

        async with self._database_lock:
            while True:
                try:
                    return await asyncio.to_thread(run_operation)
                except OperationalError as error:
                    logger.error("storage_unavailable", error_type=type(error).__name__)
                    await asyncio.sleep(DATABASE_RETRY_DELAY_SECONDS)


def _is_typed_direct_message(message: discord.Message) -> bool:
    return not message.author.bot and not message.guild and message.type in TYPED_MESSAGE_TYPES


def _build_dated_messages(messages: Iterable[discord.Message]) -> list[DatedMessage]:
    """Return each message once, oldest first. Discord's ids grow with time."""
    return [
        DatedMessage(str(message.id), message.created_at, unwrap_mentions(message.content))
        for message in sorted(set(messages), key=lambda message: message.id)
    ]
