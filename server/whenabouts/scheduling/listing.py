"""Lists a user's requests for Home, in a constant number of queries."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    Select,
    bindparam,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased

from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.loading import HAS_ACCESS, build_active_condition
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest
from whenabouts.scheduling.response_schemas import EndedRequestPage, RequestSummary
from whenabouts.scheduling.summaries import build_summary
from whenabouts.scheduling.view_loading import ViewQuery, build_view_query, load_views

PAGE_SIZE = 20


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
    order = (SchedulingRequest.ends_at.desc(), SchedulingRequest.id.desc())
    page_ids = (
        _select_viewer_request_ids()
        .where(~build_active_condition(unit_of_work.now))
        .order_by(*order)
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        last = aliased(SchedulingRequest)
        last_key = select(last.ends_at, last.id).where(last.id == cursor).scalar_subquery()
        page_ids = page_ids.where(
            tuple_(SchedulingRequest.ends_at, SchedulingRequest.id) < last_key
        )
    query = build_view_query(page_ids, SchedulingRequest.chosen_slot_id).order_by(*order)
    summaries = _load_summaries(unit_of_work, query, user_id)
    items = summaries[:PAGE_SIZE]
    return EndedRequestPage(
        items=items, next_cursor=items[-1].id if len(summaries) > PAGE_SIZE else None
    )


@cache
def _build_active_query() -> ViewQuery:
    now: BindParameter[datetime] = bindparam("now")
    slot = aliased(CandidateSlot)
    best_slot_id = (
        select(slot.id)
        .where(slot.request_id == SchedulingRequest.id, slot.start >= now)
        .order_by(slot.rank)
        .limit(1)
        .scalar_subquery()
    )
    active_ids = _select_viewer_request_ids().where(
        build_active_condition(now),
        or_(SchedulingRequest.status != RequestStatus.FAILED, Participant.position == 0),
    )
    shown_slot_id = func.coalesce(SchedulingRequest.chosen_slot_id, best_slot_id)
    return build_view_query(active_ids, shown_slot_id).order_by(
        SchedulingRequest.created_at.desc(), SchedulingRequest.id
    )


def _select_viewer_request_ids() -> Select[UUID]:
    """The ids are selected first, since PostgreSQL can then filter in the indexes alone."""
    return (
        select(SchedulingRequest.id)
        .join(SchedulingRequest.participants)
        .where(Participant.user_id == bindparam("user_id"), HAS_ACCESS)
    )


def _load_summaries(
    unit_of_work: UnitOfWork, query: ViewQuery, user_id: UUID
) -> list[RequestSummary]:
    return [
        build_summary(request, viewer, unit_of_work.now)
        for request, viewer in load_views(unit_of_work, query, user_id)
    ]
