"""Derives a user's progress from the scheduled requests that they attend."""

from datetime import date
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import array

from whenabouts.accounts.models import User
from whenabouts.goals.models import Goal, GoalMetric
from whenabouts.goals.months import add_months, format_month, get_month_start
from whenabouts.goals.schemas import (
    MAX_COUNT_TARGET,
    CountedRequest,
    GoalMonth,
    GoalOverview,
    GoalTarget,
)
from whenabouts.profiles.models import Profile
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.counts import list_attendees
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.read_models import (
    AnyRequestView,
    ParticipantView,
    SlotView,
)
from whenabouts.scheduling.summaries import MAX_AVATAR_COUNT, build_person
from whenabouts.scheduling.view_loading import build_view_query, load_views

HISTORY_MONTH_COUNT = 12


def load_overview(unit_of_work: UnitOfWork, user: User) -> GoalOverview:
    time_zone = _load_time_zone(unit_of_work, user)
    today = unit_of_work.now.astimezone(time_zone).date()
    current_month = today.replace(day=1)
    months = [add_months(current_month, offset) for offset in range(1 - HISTORY_MONTH_COUNT, 1)]
    history = _load_history(unit_of_work, user.id, months, time_zone)
    latest_goal = next((month.goal for month in reversed(history) if month.goal), None)
    return GoalOverview(
        time_zone=time_zone.key,
        current=history[-1],
        days_left=(add_months(current_month, 1) - today).days - 1,
        history=history,
        suggested_goal=None if history[-1].goal else latest_goal,
        requests=_load_counted_requests(unit_of_work, user.id, current_month, time_zone),
    )


def _load_time_zone(unit_of_work: UnitOfWork, user: User) -> ZoneInfo:
    query = select(Profile.time_zone).where(Profile.id == user.default_profile_id)
    return ZoneInfo(unit_of_work.session.scalar(query) or "UTC")


def _select_attended_request_ids(
    user_id: UUID, first_month: date, last_month: date, time_zone: ZoneInfo
) -> Select[UUID]:
    start = get_month_start(first_month, time_zone)
    end = get_month_start(add_months(last_month, 1), time_zone)
    return (
        select(SchedulingRequest.id)
        .join(SchedulingRequest.participants)
        .where(
            Participant.user_id == user_id,
            Participant.attends,
            ~Participant.has_blocked_organizer,
            SchedulingRequest.status == RequestStatus.SCHEDULED,
            SchedulingRequest.scheduled_start >= start,
            SchedulingRequest.scheduled_start < end,
        )
    )


def _load_history(
    unit_of_work: UnitOfWork, user_id: UUID, months: list[date], time_zone: ZoneInfo
) -> list[GoalMonth]:
    session = unit_of_work.session
    goals = session.scalars(select(Goal).where(Goal.user_id == user_id, Goal.month.in_(months)))
    goals_by_month = {goal.month: GoalTarget.model_validate(goal) for goal in goals}
    # The boundaries come from Python, since PostgreSQL's time zone database can lack a name.
    month_starts = array([get_month_start(month, time_zone) for month in months])
    month_number = func.width_bucket(SchedulingRequest.scheduled_start, month_starts).label(
        "number"
    )
    rows = session.execute(
        _select_attended_request_ids(user_id, months[0], months[-1], time_zone)
        .with_only_columns(month_number, func.count(), func.sum(SchedulingRequest.duration_minutes))
        .group_by(month_number)
    )
    totals = {months[number - 1]: (count, minutes / 60) for number, count, minutes in rows}
    return [
        _build_month(month, goals_by_month.get(month), *totals.get(month, (0, 0)))
        for month in months
    ]


def _build_month(
    month: date, goal: GoalTarget | None, meeting_count: int, meeting_hours: float
) -> GoalMonth:
    progress = meeting_hours if goal and goal.metric is GoalMetric.HOURS else meeting_count
    return GoalMonth(
        month=format_month(month),
        goal=goal,
        meeting_count=meeting_count,
        meeting_hours=meeting_hours,
        progress=progress,
        is_met=goal is not None and progress >= goal.target,
    )


def _load_counted_requests(
    unit_of_work: UnitOfWork, user_id: UUID, month: date, time_zone: ZoneInfo
) -> list[CountedRequest]:
    order = (SchedulingRequest.scheduled_start, SchedulingRequest.id)
    request_ids = (
        _select_attended_request_ids(user_id, month, month, time_zone)
        .order_by(*order)
        .limit(MAX_COUNT_TARGET)
    )
    query = build_view_query(request_ids, SchedulingRequest.chosen_slot_id).order_by(*order)
    return [
        _build_counted_request(request, viewer, request.chosen_slot)
        for request, viewer in load_views(unit_of_work, query, user_id)
        if request.chosen_slot
    ]


def _build_counted_request(
    request: AnyRequestView, viewer: ParticipantView, slot: SlotView
) -> CountedRequest:
    attendees = list_attendees(request)
    return CountedRequest(
        id=request.id,
        title=request.title,
        start=slot.start,
        end=slot.end,
        attendee_count=len(attendees),
        people=[build_person(attendee, viewer) for attendee in attendees[:MAX_AVATAR_COUNT]],
    )
