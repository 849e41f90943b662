"""Loads lists of requests as read models, in two queries."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import fields
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnExpressionArgument,
    Connection,
    Select,
    Uuid,
    any_,
    bindparam,
    select,
)
from sqlalchemy.orm import InstrumentedAttribute

from whenabouts.accounts.models import User, UserView
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest
from whenabouts.scheduling.read_models import (
    AnyRequestView,
    ParticipantView,
    RequestView,
    SlotView,
)

ViewQuery = Select[*tuple[Any, ...]]


def _list_columns(model: type, view_type: type) -> list[InstrumentedAttribute[Any]]:
    """Return the columns of `model` that are the positional arguments of `view_type`."""
    return [getattr(model, field.name) for field in fields(view_type) if not field.kw_only]


_REQUEST_COLUMNS = _list_columns(SchedulingRequest, RequestView)
_SLOT_COLUMNS = _list_columns(CandidateSlot, SlotView)
_PARTICIPANT_COLUMNS = _list_columns(Participant, ParticipantView)
_USER_COLUMNS = _list_columns(User, UserView)
_PARTICIPANT_QUERY = (
    select(Participant.request_id, *_PARTICIPANT_COLUMNS, *_USER_COLUMNS)
    .outerjoin(Participant.user)
    .where(Participant.request_id == any_(bindparam("request_ids", type_=ARRAY(Uuid))))
    .order_by(Participant.position)
)


def build_view_query(slot_id: ColumnExpressionArgument[UUID | None]) -> ViewQuery:
    """A list shows one slot, so each request's `slots` holds only the one with `slot_id`."""
    return select(*_REQUEST_COLUMNS, *_SLOT_COLUMNS).outerjoin_from(
        SchedulingRequest, CandidateSlot, CandidateSlot.id == slot_id
    )


def load_views(
    unit_of_work: UnitOfWork, query: ViewQuery, *, user_id: UUID, **parameters: object
) -> list[tuple[AnyRequestView, ParticipantView]]:
    """Return each request with the participant who is the user. `query` can bind `user_id` too."""
    # The session would copy each row once more. Unlike it, the connection flushes nothing first.
    connection = unit_of_work.session.connection()
    rows = connection.execute(query, {"user_id": user_id, **parameters}).all()
    participants = _load_participants(connection, [row.id for row in rows])
    requests = []
    for row in rows:
        request, slot = row[: len(_REQUEST_COLUMNS)], row[len(_REQUEST_COLUMNS) :]
        slots = [SlotView(*slot)] if any(slot) else []
        requests.append(RequestView(*request, participants=participants[row.id], slots=slots))
    return [
        (request, participant)
        for request in requests
        for participant in request.participants
        if participant.user_id == user_id
    ]


def _load_participants(
    connection: Connection, request_ids: list[UUID]
) -> Mapping[UUID, list[ParticipantView]]:
    participants_by_request_id = defaultdict(list)
    rows = connection.execute(_PARTICIPANT_QUERY, {"request_ids": request_ids}).all()
    for request_id, *values in rows:
        participant, user = values[: len(_PARTICIPANT_COLUMNS)], values[len(_PARTICIPANT_COLUMNS) :]
        view = ParticipantView(*participant, user=UserView(*user) if any(user) else None)
        participants_by_request_id[request_id].append(view)
    return participants_by_request_id
