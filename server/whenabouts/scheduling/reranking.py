"""Updates stored rankings after a change to a member's calendar, meetings, profiles or blocks."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select

from whenabouts.calendars.busy_blocks import CalendarState
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.events import publish_change
from whenabouts.scheduling.loading import build_active_condition
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.options import update_ranking
from whenabouts.scheduling.search_input import store_calendar_states


def enqueue_reranking(unit_of_work: UnitOfWork, participants: Iterable[Participant]) -> None:
    """Rerank the other requests of the members in `participants`, whose meetings changed."""
    for participant in participants:
        if participant.user_id is not None:
            unit_of_work.enqueue(TaskName.RANK_USER_REQUESTS, participant.user_id)


def build_rerank_condition(user_id: UUID, now: datetime) -> ColumnElement[bool]:
    """Match the user's undecided requests, and the upcoming ones whose organizer they blocked.

    Other upcoming requests are left out, since the meeting itself appears in the calendars.
    """
    return build_active_condition(now) & SchedulingRequest.id.in_(
        select(Participant.request_id)
        .join(SchedulingRequest)
        .where(
            Participant.user_id == user_id,
            or_(
                SchedulingRequest.status != RequestStatus.SCHEDULED,
                Participant.has_blocked_organizer,
            ),
        )
    )


def rerank_request(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    """Rank the locked request's options again. The options stay, so nobody is messaged."""
    previous_snapshot = _take_snapshot(request)
    update_ranking(unit_of_work, request)
    unchecked = [p for p in request.participants if p.calendar_state is not CalendarState.CONNECTED]
    store_calendar_states(unit_of_work, request, unchecked)
    if _take_snapshot(request) != previous_snapshot:
        publish_change(unit_of_work, request)


def _take_snapshot(request: SchedulingRequest) -> object:
    return (
        [(slot.score, slot.states) for slot in request.slots],
        [participant.calendar_state for participant in request.participants],
    )
