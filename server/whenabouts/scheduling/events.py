"""Publishes a request's changes to the sockets of those who can see it."""

from collections.abc import Mapping

from whenabouts.core.events import Event, EventNotification, EventType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.models import Participant, SchedulingRequest


def publish_change(
    unit_of_work: UnitOfWork,
    request: SchedulingRequest,
    event_type: EventType = EventType.REQUEST_UPDATED,
    notification_texts: Mapping[Participant, str] | None = None,
) -> None:
    """Send one event to each member; those in `notification_texts` also get a notification."""
    unnotified_user_ids = []
    for participant in request.participants:
        if participant.user_id is None or participant.is_muted or not participant.has_access:
            continue
        if text := (notification_texts or {}).get(participant):
            notification = EventNotification(title=request.title, body=text)
            event = Event(type=event_type, request_id=request.id, notification=notification)
            unit_of_work.publish([participant.user_id], event)
        else:
            unnotified_user_ids.append(participant.user_id)
    if unnotified_user_ids:
        unit_of_work.publish(unnotified_user_ids, Event(type=event_type, request_id=request.id))
