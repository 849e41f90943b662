"""Loads lists of requests as read models, in two queries."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import fields
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnExpressionArgument, Select, Uuid, any_, bindparam, select
from sqlalchemy.orm import Bundle

from whenabouts.accounts.models import User, UserView
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest
from whenabouts.scheduling.read_models import (
    AnyRequestView,
    ParticipantView,
    RequestView,
    SlotView,
)

ViewQuery = Select[Any, Any]


def _bundle_columns(model: type, view_type: type) -> Bundle[Any]:
    """Select the columns of `model` that are the positional arguments of `view_type`."""
    names = [field.name for field in fields(view_type) if not field.kw_only]
    return Bundle(view_type.__name__, *(getattr(model, name) for name in names))


_REQUEST_COLUMNS = _bundle_columns(SchedulingRequest, RequestView)
_SLOT_COLUMNS = _bundle_columns(CandidateSlot, SlotView)
_PARTICIPANT_QUERY = (
    select(
        Participant.request_id,
        _bundle_columns(Participant, ParticipantView),
        _bundle_columns(User, UserView),
    )
    .outerjoin(Participant.user)
    .where(Participant.request_id == any_(bindparam("request_ids", type_=ARRAY(Uuid))))
    .order_by(Participant.position)
)


def build_view_query(slot_id: ColumnExpressionArgument[UUID | None]) -> ViewQuery:
    """A list shows one slot, so each request's `slots` holds only the one with `slot_id`."""
    return select(_REQUEST_COLUMNS, _SLOT_COLUMNS).outerjoin_from(
        SchedulingRequest, CandidateSlot, CandidateSlot.id == slot_id
    )


def load_views(
    unit_of_work: UnitOfWork, query: ViewQuery, *, user_id: UUID, **parameters: object
) -> list[tuple[AnyRequestView, ParticipantView]]:
    """Return each request with the participant who is the user. `query` can bind `user_id` too."""
    rows = unit_of_work.session.execute(query, {"user_id": user_id, **parameters}).all()
    participants = _load_participants(unit_of_work, [request.id for request, _ in rows])
    requests = [
        RequestView(
            *request,
            participants=participants[request.id],
            slots=[SlotView(*slot)] if slot.id else [],
        )
        for request, slot in rows
    ]
    return [
        (request, participant)
        for request in requests
        for participant in request.participants
        if participant.user_id == user_id
    ]


def _load_participants(
    unit_of_work: UnitOfWork, request_ids: list[UUID]
) -> Mapping[UUID, list[ParticipantView]]:
    participants_by_request_id = defaultdict(list)
    rows = unit_of_work.session.execute(_PARTICIPANT_QUERY, {"request_ids": request_ids})
    for request_id, participant, user in rows:
        view = ParticipantView(*participant, user=UserView(*user) if user.id else None)
        participants_by_request_id[request_id].append(view)
    return participants_by_request_id
