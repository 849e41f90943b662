"""Loads requests with their participants and slots, with no query for each person or slot."""

from collections.abc import Iterator, Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, or_, select
from sqlalchemy.orm import joinedload, lazyload, selectinload

from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.errors import (
    InvalidStatusError,
    NotOrganizerError,
    RequestNotFoundError,
)
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.participation import Participation

LOCK_BATCH_SIZE = 100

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


def build_active_participant_condition(
    now: datetime | ColumnElement[datetime],
) -> ColumnElement[bool]:
    """Like `build_active_condition`, for a join with participants. It skips their history."""
    return and_(~Participant.is_archived, build_active_condition(now))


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


def lock_requests(
    unit_of_work: UnitOfWork, request_ids: Sequence[UUID]
) -> Iterator[SchedulingRequest]:
    """Like `lock_request`, in batches. The order of ids keeps two callers from deadlocking."""
    sorted_ids = sorted(request_ids)
    for start in range(0, len(sorted_ids), LOCK_BATCH_SIZE):
        query = (
            build_request_query()
            .where(SchedulingRequest.id.in_(sorted_ids[start : start + LOCK_BATCH_SIZE]))
            .order_by(SchedulingRequest.id)
            .with_for_update(key_share=True)
        )
        yield from unit_of_work.session.scalars(query).all()


def load_participation(
    unit_of_work: UnitOfWork, request_id: UUID, user_id: UUID, *, lock: bool = False
) -> Participation:
    """Load a request for a signed-in user. To a stranger it does not exist."""
    request = load_request(unit_of_work, request_id, lock=lock)
    for participant in request.participants:
        if participant.user_id == user_id and participant.has_access:
            return Participation(request, participant)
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
    participant = next((item for item in request.participants if item.token == token), None)
    return Participation(request, participant) if participant else None


def list_active_participations(
    unit_of_work: UnitOfWork, *, user_id: UUID | None, channel: ChannelType, handle: str
) -> list[Participation]:
    """Return the undecided and upcoming requests of a message's sender, oldest first.

    Their relationships load on first use, since a reply describes only a few of the requests.
    """
    is_sender = build_sender_condition(user_id, channel, handle)
    query = (
        select(SchedulingRequest, Participant)
        .join(SchedulingRequest.participants)
        .where(is_sender, HAS_ACCESS, build_active_participant_condition(unit_of_work.now))
        .order_by(SchedulingRequest.created_at, Participant.letter)
        .options(
            lazyload(SchedulingRequest.slots),
            lazyload(SchedulingRequest.participants).options(
                joinedload(Participant.user), lazyload(Participant.responses)
            ),
            lazyload(Participant.user),
            lazyload(Participant.responses),
        )
    )
    return [Participation(*row) for row in unit_of_work.session.execute(query)]


def require_status(request: SchedulingRequest, now: datetime, *allowed: RequestStatus) -> None:
    status = request.get_status(now)
    if status not in allowed:
        raise InvalidStatusError(status)
