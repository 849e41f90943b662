"""Receives Discord direct messages, which Discord delivers only over its Gateway WebSocket."""

import asyncio

import discord
import structlog
from sqlalchemy.exc import OperationalError

from whenabouts.conversations.inbound import receive_message
from whenabouts.providers.channels.discord.markup import unwrap_mentions
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork

STORE_RETRY_DELAY_SECONDS = 1.0
TYPED_MESSAGE_TYPES = (discord.MessageType.default, discord.MessageType.reply)

logger = structlog.get_logger()


class DiscordListener(discord.Client):
    def __init__(self, runtime: Runtime) -> None:
        super().__init__(intents=discord.Intents(guilds=True, dm_messages=True), max_messages=None)
        self._runtime = runtime
        # discord.py runs each event in its own task. The lock keeps their order of arrival.
        self._store_lock = asyncio.Lock()

    async def on_message(self, message: discord.Message) -> None:
        if message.author.bot or message.guild or message.type not in TYPED_MESSAGE_TYPES:
            return
        async with self._store_lock:
            # Discord delivers a message once, so it is held here until the database is back.
            while True:
                try:
                    await asyncio.to_thread(self._store_message, message)
                    return
                except OperationalError:
                    logger.warning("discord_message_not_stored")
                    await asyncio.sleep(STORE_RETRY_DELAY_SECONDS)

    def _store_message(self, message: discord.Message) -> None:
        with UnitOfWork(self._runtime) as unit_of_work:
            receive_message(
                unit_of_work,
                channel=ChannelType.DISCORD,
                handle=str(message.author.id),
                text=unwrap_mentions(message.content),
                provider_message_id=str(message.id),
            )
