"""Builds the real provider for each set of credentials in the environment."""

from redis import Redis

from whenabouts.application.production_settings import load_provider_settings
from whenabouts.core.database import create_session_factory
from whenabouts.core.encryption import Cipher
from whenabouts.core.settings import Settings
from whenabouts.providers.calendars.google import GoogleCalendarProvider, GoogleCalendarSettings
from whenabouts.providers.calendars.outlook import OutlookCalendarProvider, OutlookCalendarSettings
from whenabouts.providers.calendars.protocol import CalendarProvider, CalendarProviderType
from whenabouts.providers.channels.cache import ResponseCache
from whenabouts.providers.channels.discord.api import DiscordSettings
from whenabouts.providers.channels.discord.authorizer import DiscordAuthorizer
from whenabouts.providers.channels.discord.channel import DiscordChannel
from whenabouts.providers.channels.protocol import Channel, ChannelAuthorizer, ChannelType
from whenabouts.providers.channels.slack.api import SlackSettings
from whenabouts.providers.channels.slack.authorizer import SlackAuthorizer
from whenabouts.providers.channels.slack.channel import SlackChannel
from whenabouts.providers.channels.slack.installations import InstallationStore
from whenabouts.providers.channels.sms.channel import SmsChannel, SmsSettings
from whenabouts.providers.clock import SystemClock
from whenabouts.providers.file_storage import DirectoryFileStorage
from whenabouts.providers.mail import SmtpMailer, SmtpSettings
from whenabouts.providers.registry import Providers
from whenabouts.runtime.runtime import REDIS_TIMEOUT_SECONDS


def create_production_providers(settings: Settings) -> Providers:
    clock = SystemClock()
    redis = Redis.from_url(settings.redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)
    cache = ResponseCache(redis, settings.redis_key_prefix)
    channels: dict[ChannelType, Channel] = {}
    authorizers: dict[ChannelType, ChannelAuthorizer] = {}

    if sms := load_provider_settings(SmsSettings):
        channels[ChannelType.SMS] = SmsChannel(sms, settings.public_url)
    if slack := load_provider_settings(SlackSettings):
        installations = InstallationStore(create_session_factory(settings), Cipher(settings), clock)
        channels[ChannelType.SLACK] = SlackChannel(slack, installations, cache)
        authorizers[ChannelType.SLACK] = SlackAuthorizer(slack, installations)
    if discord := load_provider_settings(DiscordSettings):
        channels[ChannelType.DISCORD] = DiscordChannel(discord, settings.public_url, cache)
        authorizers[ChannelType.DISCORD] = DiscordAuthorizer(discord, settings.public_url)
    smtp = load_provider_settings(SmtpSettings)

    return Providers(
        clock=clock,
        file_storage=DirectoryFileStorage(settings.upload_directory),
        mailer=SmtpMailer(smtp) if smtp else None,
        channels=channels,
        channel_authorizers=authorizers,
        calendars=_create_calendar_providers(),
        service_phone_number=sms.phone_number if sms else None,
    )


def _create_calendar_providers() -> dict[CalendarProviderType, CalendarProvider]:
    calendars: dict[CalendarProviderType, CalendarProvider] = {}
    if google := load_provider_settings(GoogleCalendarSettings):
        calendars[CalendarProviderType.GOOGLE] = GoogleCalendarProvider(google)
    if outlook := load_provider_settings(OutlookCalendarSettings):
        calendars[CalendarProviderType.OUTLOOK] = OutlookCalendarProvider(outlook)
    return calendars
