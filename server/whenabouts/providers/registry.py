"""The set of providers that an entry point hands to the factories."""

from collections.abc import Mapping
from dataclasses import dataclass

from whenabouts.providers.calendars.protocol import CalendarProvider, CalendarProviderType
from whenabouts.providers.channels.protocol import Channel, ChannelAuthorizer, ChannelType
from whenabouts.providers.clock import Clock
from whenabouts.providers.file_storage import FileStorage
from whenabouts.providers.mail import Mailer


@dataclass(frozen=True)
class Providers:
    """A provider without credentials is absent, and the app reports it as unavailable."""

    clock: Clock
    file_storage: FileStorage
    mailer: Mailer | None
    channels: Mapping[ChannelType, Channel]
    channel_authorizers: Mapping[ChannelType, ChannelAuthorizer]
    calendars: Mapping[CalendarProviderType, CalendarProvider]
    service_phone_number: str | None
    """The number that people text, in E.164."""
