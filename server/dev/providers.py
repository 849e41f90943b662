"""The stand-ins that the development entry hands to the factories."""

from dev.clock import OffsetClock
from dev.settings import DevelopmentSettings
from whenabouts.providers.file_storage import DirectoryFileStorage
from whenabouts.providers.registry import Providers

SERVICE_PHONE_NUMBER = "+12125550100"


def create_development_providers(settings: DevelopmentSettings) -> Providers:
    return Providers(
        clock=OffsetClock(settings.clock_offset_seconds),
        file_storage=DirectoryFileStorage(settings.upload_directory),
        mailer=None,
        channels={},
        channel_authorizers={},
        calendars={},
        service_phone_number=SERVICE_PHONE_NUMBER,
    )
