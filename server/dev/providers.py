"""The stand-ins that the development entry hands to the factories."""

from dev.calendars.provider import StandInCalendarProvider
from dev.clock import OffsetClock
from dev.console.providers import ConsoleAuthorizer, ConsoleChannel, ConsoleMailer
from dev.console.threads import ThreadStore
from dev.settings import DevelopmentSettings
from whenabouts.providers.calendars.protocol import CalendarProviderType
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.providers.file_storage import DirectoryFileStorage
from whenabouts.providers.registry import Providers

SERVICE_PHONE_NUMBER = "+12125550100"


def create_development_providers(settings: DevelopmentSettings) -> Providers:
    clock = OffsetClock(settings.clock_offset_seconds)
    threads = ThreadStore(settings, clock)
    return Providers(
        clock=clock,
        file_storage=DirectoryFileStorage(settings.upload_directory),
        mailer=ConsoleMailer(threads),
        channels={channel: ConsoleChannel(channel, threads) for channel in ChannelType},
        channel_authorizers={
            channel: ConsoleAuthorizer(channel, settings.public_url)
            for channel in (ChannelType.SLACK, ChannelType.DISCORD)
        },
        calendars={
            provider: StandInCalendarProvider(provider, settings)
            for provider in CalendarProviderType
        },
        service_phone_number=SERVICE_PHONE_NUMBER,
    )
