"""Lists a user's requests for Home, in a constant number of queries."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    Select,
    Uuid,
    bindparam,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased

from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.loading import (
    HAS_ACCESS,
    build_active_condition,
    build_active_participant_condition,
)
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest
from whenabouts.scheduling.response_schemas import EndedRequestPage, RequestSummary
from whenabouts.scheduling.summaries import build_summary
from whenabouts.scheduling.view_loading import ViewQuery, build_view_query, load_views

PAGE_SIZE = 20

_NOW: BindParameter[datetime] = bindparam("now")


def load_active_summaries(unit_of_work: UnitOfWork, user_id: UUID) -> list[RequestSummary]:
    """Return the undecided requests, newest first, and then the upcoming ones, soonest first."""
    summaries = _load_summaries(unit_of_work, _build_active_query(), user_id)
    return sorted(
        summaries, key=lambda item: item.chosen_slot.start.timestamp() if item.chosen_slot else 0
    )


def load_ended_page(
    unit_of_work: UnitOfWork, user_id: UUID, cursor: UUID | None
) -> EndedRequestPage:
    """Return the requests that ended before the one whose id is `cursor`, latest first."""
    query = _build_ended_query(has_cursor=cursor is not None)
    summaries = _load_summaries(unit_of_work, query, user_id, cursor)
    items = summaries[:PAGE_SIZE]
    return EndedRequestPage(
        items=items, next_cursor=items[-1].id if len(summaries) > PAGE_SIZE else None
    )


@cache
def _build_active_query() -> ViewQuery:
    slot = aliased(CandidateSlot)
    best_slot_id = (
        select(slot.id)
        .where(slot.request_id == SchedulingRequest.id, slot.start >= _NOW)
        .order_by(slot.rank)
        .limit(1)
        .scalar_subquery()
    )
    active_ids = _select_viewer_request_ids().where(
        build_active_participant_condition(_NOW),
        or_(SchedulingRequest.status != RequestStatus.FAILED, Participant.position == 0),
    )
    shown_slot_id = func.coalesce(SchedulingRequest.chosen_slot_id, best_slot_id)
    return (
        build_view_query(shown_slot_id)
        .where(SchedulingRequest.id.in_(active_ids))
        .order_by(SchedulingRequest.created_at.desc(), SchedulingRequest.id)
    )


@cache
def _build_ended_query(*, has_cursor: bool) -> ViewQuery:
    order = (SchedulingRequest.ends_at.desc(), SchedulingRequest.id.desc())
    page_ids = (
        _select_viewer_request_ids()
        .where(~build_active_condition(_NOW))
        .order_by(*order)
        .limit(PAGE_SIZE + 1)
    )
    if has_cursor:
        last = aliased(SchedulingRequest)
        last_key = select(last.ends_at, last.id).where(last.id == bindparam("cursor"))
        page_ids = page_ids.where(
            tuple_(SchedulingRequest.ends_at, SchedulingRequest.id) < last_key.scalar_subquery()
        )
    return (
        build_view_query(SchedulingRequest.chosen_slot_id)
        .where(SchedulingRequest.id.in_(page_ids))
        .order_by(*order)
    )


def _select_viewer_request_ids() -> Select[UUID]:
    """The ids are selected first, since PostgreSQL can then filter in the indexes alone."""
    # For an id that its statistics show to be frequent, PostgreSQL would scan every user's
    # requests instead of this user's. A subquery keeps the id from the planner.
    user_id = select(bindparam("user_id", type_=Uuid)).scalar_subquery()
    return (
        select(SchedulingRequest.id)
        .join(SchedulingRequest.participants)
        .where(Participant.user_id == user_id, HAS_ACCESS)
    )


def _load_summaries(
    unit_of_work: UnitOfWork, query: ViewQuery, user_id: UUID, cursor: UUID | None = None
) -> list[RequestSummary]:
    now = unit_of_work.now
    views = load_views(unit_of_work, query, user_id=user_id, now=now, cursor=cursor)
    return [build_summary(request, viewer, now) for request, viewer in views]
