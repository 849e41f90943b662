"""Builds the production calendar providers from the environment."""

import os

from whenabouts.providers.calendars.google import GoogleCalendarProvider, GoogleCalendarSettings
from whenabouts.providers.calendars.outlook import OutlookCalendarProvider, OutlookCalendarSettings
from whenabouts.providers.calendars.protocol import CalendarProvider, CalendarProviderType


def create_calendar_providers() -> dict[CalendarProviderType, CalendarProvider]:
    """Return each provider whose client id is set. A client id without its secret is an error."""
    providers: dict[CalendarProviderType, CalendarProvider] = {}
    if os.environ.get("GOOGLE_CLIENT_ID"):
        providers[CalendarProviderType.GOOGLE] = GoogleCalendarProvider(GoogleCalendarSettings())
    if os.environ.get("MICROSOFT_CLIENT_ID"):
        providers[CalendarProviderType.OUTLOOK] = OutlookCalendarProvider(OutlookCalendarSettings())
    return providers
