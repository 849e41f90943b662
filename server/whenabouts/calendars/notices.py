"""Tells a user that one of their calendars has to be reconnected."""

from whenabouts.accounts.handles import load_message_links
from whenabouts.calendars.models import CalendarConnection
from whenabouts.core.events import Event, EventNotification, EventType
from whenabouts.outbox.service import queue_message
from whenabouts.providers.calendars.protocol import CalendarProviderType
from whenabouts.runtime.unit_of_work import UnitOfWork

PROVIDER_NAMES = {CalendarProviderType.GOOGLE: "Google", CalendarProviderType.OUTLOOK: "Outlook"}


def notify_needs_reauth(unit_of_work: UnitOfWork, connection: CalendarConnection) -> None:
    calendar_name = f"{PROVIDER_NAMES[connection.provider]} calendar ({connection.account_label})"
    notification = EventNotification(
        title="Reconnect needed",
        body=f"We can’t read your {calendar_name}. Reconnect it so that plans don’t clash with it.",
    )
    unit_of_work.publish(
        [connection.user_id],
        Event(
            type=EventType.CALENDAR_NEEDS_REAUTH,
            connection_id=connection.id,
            notification=notification,
        ),
    )

    link = load_message_links(unit_of_work, [connection.user_id]).get(connection.user_id)
    if link is not None:
        queue_message(
            unit_of_work,
            link.type,
            link.external_handle,
            f"Whenabouts can't read your {calendar_name} any more, so suggested times may clash "
            "with it. To reconnect, open the app and go to Settings, then Calendars.",
        )
