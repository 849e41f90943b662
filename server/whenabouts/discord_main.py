"""Production entry of the Discord listener: `python -m whenabouts.discord_main`."""

import asyncio
import signal
import sys
from contextlib import suppress
from urllib.request import getproxies, proxy_bypass

import structlog

from whenabouts.application.production_settings import load_settings
from whenabouts.conversations.discord_listener import DiscordListener
from whenabouts.main import runtime
from whenabouts.providers.channels.discord.api import DiscordSettings

DISCORD_HOST = "discord.com"

logger = structlog.get_logger("whenabouts.discord_main")


def find_proxy_url() -> str | None:
    """Apply HTTPS_PROXY and NO_PROXY, which the other HTTP clients read by themselves."""
    return None if proxy_bypass(DISCORD_HOST) else getproxies().get("https")


async def listen_until_stopped(bot_token: str) -> None:
    async with DiscordListener(runtime, proxy=find_proxy_url()) as listener:
        connection = asyncio.create_task(listener.start(bot_token))
        for signal_number in (signal.SIGTERM, signal.SIGINT):
            asyncio.get_running_loop().add_signal_handler(signal_number, connection.cancel)
        with suppress(asyncio.CancelledError):
            await connection
        logger.info("discord_listener_stopping")


if __name__ == "__main__":
    settings = load_settings(DiscordSettings)
    try:
        asyncio.run(listen_until_stopped(settings.bot_token.get_secret_value()))
    except Exception as error:
        # Python's own traceback would print the exception's text, which can quote a response.
        logger.error("discord_listener_failed", exc_info=error)
        sys.exit(1)
