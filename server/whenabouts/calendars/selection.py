"""Which calendars of an account count as conflicts."""

from collections.abc import Sequence

from whenabouts.calendars.models import StoredCalendar
from whenabouts.providers.calendars.protocol import ProviderCalendar


def merge_calendars(
    stored_calendars: Sequence[StoredCalendar], provider_calendars: Sequence[ProviderCalendar]
) -> list[StoredCalendar]:
    """Return the provider's current list with the user's choices.

    A calendar that is new to the list is selected if the account owns it. If every selected
    calendar has been deleted, the owned ones take over, so that the selection is never empty.
    """
    choices = {calendar["id"]: calendar["is_selected"] for calendar in stored_calendars}
    if not any(choices.get(calendar.id) for calendar in provider_calendars):
        choices = {}
    return [
        StoredCalendar(
            id=calendar.id,
            name=calendar.name,
            is_selected=choices.get(calendar.id, calendar.is_owned),
        )
        for calendar in provider_calendars
    ]
