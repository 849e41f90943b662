"""Loads requests with their participants and slots, in a constant number of queries."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, or_, select
from sqlalchemy.orm import joinedload, selectinload

from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.errors import (
    InvalidStatusError,
    NotOrganizerError,
    RequestNotFoundError,
)
from whenabouts.scheduling.models import Participant, SchedulingRequest

Participation = tuple[SchedulingRequest, Participant]

HAS_ACCESS = and_(
    or_(Participant.position == 0, Participant.invited_at.is_not(None)),
    ~Participant.has_blocked_organizer,
)
"""The SQL form of `Participant.has_access`."""


def build_active_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Match the requests that are undecided or upcoming."""
    return and_(
        SchedulingRequest.ends_at > now, SchedulingRequest.status != RequestStatus.CANCELLED
    )


def build_sender_condition(
    user_id: UUID | None, channel: ChannelType, handle: str
) -> ColumnElement[bool]:
    """Match the participants who are a message's sender, as a member or as a guest."""
    is_guest = and_(
        Participant.user_id.is_(None), Participant.channel == channel, Participant.handle == handle
    )
    return or_(is_guest, Participant.user_id == user_id) if user_id else is_guest


def build_request_query() -> Select[SchedulingRequest]:
    return (
        select(SchedulingRequest)
        .options(
            selectinload(SchedulingRequest.slots),
            selectinload(SchedulingRequest.participants).options(
                joinedload(Participant.user), selectinload(Participant.responses)
            ),
        )
        .execution_options(populate_existing=True)
    )


@cache
def _build_query_by_id(lock: bool) -> Select[SchedulingRequest]:
    query = build_request_query().where(SchedulingRequest.id == bindparam("request_id"))
    return query.with_for_update(key_share=True) if lock else query


def find_request(
    unit_of_work: UnitOfWork, request_id: UUID, *, lock: bool = False
) -> SchedulingRequest | None:
    return unit_of_work.session.scalar(_build_query_by_id(lock), {"request_id": request_id})


def load_request(
    unit_of_work: UnitOfWork, request_id: UUID, *, lock: bool = False
) -> SchedulingRequest:
    request = find_request(unit_of_work, request_id, lock=lock)
    if request is None:
        raise RequestNotFoundError(f"request_id={request_id}")
    return request


def lock_request(unit_of_work: UnitOfWork, request_id: UUID) -> SchedulingRequest:
    """Load a request for a service that changes it. The lock lasts until the commit."""
    return load_request(unit_of_work, request_id, lock=True)


def load_participation(
    unit_of_work: UnitOfWork, request_id: UUID, user_id: UUID, *, lock: bool = False
) -> Participation:
    """Load a request for a signed-in user. To a stranger it does not exist."""
    request = load_request(unit_of_work, request_id, lock=lock)
    for participant in request.participants:
        if participant.user_id == user_id and participant.has_access:
            return request, participant
    raise RequestNotFoundError(f"user_id={user_id} has no access to request_id={request_id}")


def load_organized_request(
    unit_of_work: UnitOfWork, request_id: UUID, user_id: UUID, *, lock: bool = False
) -> SchedulingRequest:
    request, participant = load_participation(unit_of_work, request_id, user_id, lock=lock)
    if not participant.is_organizer:
        raise NotOrganizerError(f"user_id={user_id} request_id={request_id}")
    return request


def find_participation_by_token(
    unit_of_work: UnitOfWork, token: str, *, lock: bool = False
) -> Participation | None:
    request_id = unit_of_work.session.scalar(
        select(Participant.request_id).where(Participant.token == token, HAS_ACCESS)
    )
    request = find_request(unit_of_work, request_id, lock=lock) if request_id else None
    if request is None:
        return None
    return next(((request, item) for item in request.participants if item.token == token), None)


def list_active_participations(
    unit_of_work: UnitOfWork, *, user_id: UUID | None, channel: ChannelType, handle: str
) -> list[Participation]:
    """Return the undecided and upcoming requests of a message's sender, oldest first."""
    is_sender = build_sender_condition(user_id, channel, handle)
    query = (
        build_request_query()
        .add_columns(Participant.id)
        .join(SchedulingRequest.participants)
        .where(is_sender, HAS_ACCESS, build_active_condition(unit_of_work.now))
        .order_by(SchedulingRequest.created_at, Participant.letter)
    )
    return [
        (request, participant)
        for request, participant_id in unit_of_work.session.execute(query)
        for participant in request.participants
        if participant.id == participant_id
    ]


def require_status(request: SchedulingRequest, now: datetime, *allowed: RequestStatus) -> None:
    status = request.get_status(now)
    if status not in allowed:
        raise InvalidStatusError(status)
