"""Events for the app. They travel over Redis pub/sub to whichever process holds the socket."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel

from whenabouts.core.schemas import ApiModel
from whenabouts.core.settings import Settings


class EventType(StrEnum):
    REQUEST_UPDATED = "request.updated"
    SLOTS_READY = "slots.ready"
    PARTICIPANT_RESPONDED = "participant.responded"
    CALENDAR_NEEDS_REAUTH = "calendar.needs_reauth"


class EventNotification(ApiModel):
    """Text that the app shows as a local notification."""

    title: str
    body: str


class Event(ApiModel):
    type: EventType
    request_id: UUID | None = None
    connection_id: UUID | None = None
    notification: EventNotification | None = None


class EventEnvelope(BaseModel):
    user_ids: list[UUID]
    event: Event


def build_event_topic(settings: Settings) -> str:
    return f"{settings.redis_key_prefix}:events"
