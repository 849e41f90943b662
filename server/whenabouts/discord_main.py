"""Production entry of the Discord listener: `python -m whenabouts.discord_main`."""

from whenabouts.application.production_settings import load_settings
from whenabouts.conversations.discord_listener import DiscordListener
from whenabouts.main import runtime
from whenabouts.providers.channels.discord.api import DiscordSettings

if __name__ == "__main__":
    bot_token = load_settings(DiscordSettings).bot_token.get_secret_value()
    DiscordListener(runtime).run(bot_token, log_handler=None)
