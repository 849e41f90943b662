"""Lists a user's requests for Home, in a constant number of queries."""

from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnExpressionArgument,
    Select,
    bindparam,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import aliased, contains_eager, defer, joinedload, load_only, selectinload

from whenabouts.accounts.models import User
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.loading import HAS_ACCESS, build_active_condition
from whenabouts.scheduling.models import (
    CandidateSlot,
    Participant,
    RequestStatus,
    SchedulingRequest,
)
from whenabouts.scheduling.response_schemas import EndedRequestPage, RequestSummary
from whenabouts.scheduling.summaries import build_summary

PAGE_SIZE = 20

SUMMARY_PARTICIPANTS = selectinload(SchedulingRequest.participants).options(
    load_only(
        Participant.user_id,
        Participant.position,
        Participant.name,
        Participant.channel,
        Participant.handle,
        Participant.status,
        Participant.attends,
        Participant.has_blocked_organizer,
        raiseload=True,
    ),
    joinedload(Participant.user).load_only(
        User.display_name, User.photo_id, User.deletion_requested_at, raiseload=True
    ),
)
"""Loads only the columns that a summary reads; reading any other raises."""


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
    query = _build_query(page_ids, SchedulingRequest.chosen_slot_id).order_by(*order)
    summaries = _load_summaries(unit_of_work, query, user_id)
    items = summaries[:PAGE_SIZE]
    return EndedRequestPage(
        items=items, next_cursor=items[-1].id if len(summaries) > PAGE_SIZE else None
    )


@cache
def _build_active_query() -> Select[SchedulingRequest]:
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
    return _build_query(active_ids, shown_slot_id).order_by(
        SchedulingRequest.created_at.desc(), SchedulingRequest.id
    )


def _select_viewer_request_ids() -> Select[UUID]:
    """The ids are selected first, since PostgreSQL can then filter in the indexes alone."""
    return (
        select(SchedulingRequest.id)
        .join(SchedulingRequest.participants)
        .where(Participant.user_id == bindparam("user_id"), HAS_ACCESS)
    )


def _build_query(
    request_ids: Select[UUID], slot_id: ColumnExpressionArgument[UUID | None]
) -> Select[SchedulingRequest]:
    """A summary shows one slot, so each request's `slots` holds only the one with `slot_id`."""
    return (
        select(SchedulingRequest)
        .outerjoin(CandidateSlot, CandidateSlot.id == slot_id)
        .where(SchedulingRequest.id.in_(request_ids))
        .options(
            SUMMARY_PARTICIPANTS,
            contains_eager(SchedulingRequest.slots).options(
                defer(CandidateSlot.unavailable_ids_at_search, raiseload=True),
                defer(CandidateSlot.busy_ids_at_search, raiseload=True),
            ),
        )
    )


def _load_summaries(
    unit_of_work: UnitOfWork, query: Select[SchedulingRequest], user_id: UUID
) -> list[RequestSummary]:
    parameters = {"user_id": user_id, "now": unit_of_work.now}
    return [
        build_summary(request, participant, unit_of_work.now)
        for request in unit_of_work.session.scalars(query, parameters).unique()
        for participant in request.participants
        if participant.user_id == user_id
    ]
