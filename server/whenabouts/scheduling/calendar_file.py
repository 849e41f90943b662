"""Builds the iCalendar file of a request's chosen time."""

from datetime import UTC

from icalendar import Calendar, Event

from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.links import build_personal_url
from whenabouts.scheduling.models import Participant, SchedulingRequest


def build_calendar_file(
    unit_of_work: UnitOfWork, request: SchedulingRequest, participant: Participant
) -> bytes | None:
    """Return the event, marked as cancelled if it is no longer on, or None if it never was."""
    if request.scheduled_start is None or request.scheduled_end is None:
        return None
    is_scheduled = request.status is RequestStatus.SCHEDULED

    event = Event()
    event.add("uid", str(request.id))
    event.add("sequence", request.event_sequence)
    event.add("dtstamp", unit_of_work.now.astimezone(UTC))
    event.add("dtstart", request.scheduled_start.astimezone(UTC))
    event.add("dtend", request.scheduled_end.astimezone(UTC))
    event.add("summary", request.title)
    event.add("status", "CONFIRMED" if is_scheduled else "CANCELLED")
    event.add("url", build_personal_url(unit_of_work.settings, participant))
    shows_details = is_scheduled and participant.attends
    if request.location and shows_details:
        event.add("location", request.location)
    if request.note and shows_details:
        event.add("description", request.note)

    calendar = Calendar()
    calendar.add("prodid", "-//Whenabouts//Whenabouts//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
