"""Gathers what the pure slot search needs to know about a request's participants."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from dataclasses import dataclass, replace
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import select

from whenabouts.accounts.models import User
from whenabouts.calendars.busy_blocks import load_busy_intervals, load_calendar_states
from whenabouts.calendars.sync import refresh_stale_calendars
from whenabouts.profiles.holidays import list_skipped_holidays
from whenabouts.profiles.models import Profile
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.time_filters import get_requested_filter
from whenabouts.scheduling.validation import get_local_midnight
from whenabouts.slot_search import (
    Guest,
    Interval,
    Member,
    ParticipantState,
    RankedSlot,
    Response,
    SearchInput,
    Window,
)

ALL_DAY_WINDOWS = tuple(Window(weekday, time(8), time(22)) for weekday in range(7))
RANGE_MARGIN = timedelta(days=2)
"""Covers the members' local dates at both ends of the range, whatever their zones."""


@dataclass(frozen=True)
class SearchContext:
    """A search's input, with the participants that its members and guests stand for."""

    search_input: SearchInput
    members: dict[Participant, Member]
    guests: list[Participant]

    def get_states(self, slot: RankedSlot) -> dict[Participant, ParticipantState]:
        states = slot.member_states + slot.guest_states
        return dict(zip([*self.members, *self.guests], states, strict=True))


def refresh_request_calendars(runtime: Runtime, request_id: UUID) -> None:
    """Sync the members' stale calendars. It can take seconds, so call it with no lock held."""
    with UnitOfWork(runtime) as unit_of_work:
        rows = unit_of_work.session.execute(
            select(Participant.user_id, SchedulingRequest.expires_at)
            .join(SchedulingRequest)
            .where(Participant.request_id == request_id, ~Participant.has_blocked_organizer)
        ).all()
        if user_ids := [row.user_id for row in rows if row.user_id]:
            refresh_stale_calendars(unit_of_work, user_ids, rows[0].expires_at)


def store_calendar_states(
    unit_of_work: UnitOfWork, request: SchedulingRequest, participants: Collection[Participant]
) -> None:
    members = {item.user_id: item for item in participants if item.user_id and item.is_member}
    if members:
        for user_id, state in load_calendar_states(
            unit_of_work, members, request.expires_at
        ).items():
            members[user_id].calendar_state = state


def load_search_context(
    unit_of_work: UnitOfWork, request: SchedulingRequest, *, now: datetime
) -> SearchContext:
    """Load the participants' availability, and store each member's time zone on the way."""
    participants = [item for item in request.participants if not item.has_declined]
    users = {item: item.user for item in participants if item.user and item.is_member}
    user_ids = [user.id for user in users.values()]
    start, end = get_local_midnight(request.range_start, request.time_zone), request.expires_at
    profiles = _select_profiles(unit_of_work, request, list(users.values()))
    busy_intervals = load_busy_intervals(unit_of_work, user_ids, start, end)
    meetings = _load_scheduled_meetings(unit_of_work, request.id, user_ids, Interval(start, end))
    holiday_range = (request.range_start - RANGE_MARGIN, request.range_end + RANGE_MARGIN)

    members = {}
    for participant, user in users.items():
        profile = profiles[user.id]
        participant.time_zone = profile.time_zone
        members[participant] = Member(
            time_zone=profile.time_zone,
            windows=_build_windows(profile),
            min_notice_hours=profile.min_notice_hours,
            buffer_minutes=profile.buffer_minutes,
            max_per_day=profile.max_per_day,
            holidays=tuple(list_skipped_holidays(user, profile, *holiday_range)),
            busy_blocks=[Interval(*interval) for interval in busy_intervals[user.id]],
            scheduled_meetings=meetings[user.id],
            responses=_build_responses(participant),
        )
    if request.ignores_usual_hours:
        organizer = request.organizer
        members[organizer] = replace(members[organizer], windows=ALL_DAY_WINDOWS, holidays=())

    guests = [item for item in participants if item not in members]
    start_filter = get_requested_filter(request)
    search_input = SearchInput(
        now=now,
        time_zone=request.time_zone,
        range_start=request.range_start,
        range_end=request.range_end,
        duration_minutes=request.duration_minutes,
        earliest_start_time=start_filter.earliest_start_time,
        latest_start_time=start_filter.latest_start_time,
        weekdays=request.weekdays,
        members=list(members.values()),
        guests=[Guest(responses=_build_responses(guest)) for guest in guests],
        current_slot_starts=[slot.start for slot in request.slots],
    )
    return SearchContext(search_input, members, guests)


def _select_profiles(
    unit_of_work: UnitOfWork, request: SchedulingRequest, users: Sequence[User]
) -> dict[UUID, Profile]:
    """Select the organizer's chosen profile, and each member's of the same name or default."""
    # One statement reads both, since a default that `users` names may have been deleted since.
    rows = unit_of_work.session.execute(
        select(Profile, User.default_profile_id)
        .join(User, User.id == Profile.user_id)
        .where(User.id.in_([user.id for user in users]))
    ).all()
    profiles = [profile for profile, _ in rows]
    selected = {
        profile.user_id: profile for profile, default_id in rows if profile.id == default_id
    }
    organizer_profile = next(
        (profile for profile in profiles if profile.id == request.profile_id), selected[users[0].id]
    )
    for profile in profiles:
        if profile.name.casefold() == organizer_profile.name.casefold():
            selected[profile.user_id] = profile
    return selected | {organizer_profile.user_id: organizer_profile}


def _load_scheduled_meetings(
    unit_of_work: UnitOfWork, request_id: UUID, user_ids: Sequence[UUID], span: Interval
) -> dict[UUID | None, list[Interval]]:
    rows = unit_of_work.session.execute(
        select(Participant.user_id, SchedulingRequest.scheduled_start, SchedulingRequest.ends_at)
        .join(SchedulingRequest)
        .where(
            Participant.user_id.in_(user_ids),
            Participant.attends,
            ~Participant.has_blocked_organizer,
            SchedulingRequest.id != request_id,
            SchedulingRequest.status == RequestStatus.SCHEDULED,
            SchedulingRequest.ends_at.between(span.start - RANGE_MARGIN, span.end + RANGE_MARGIN),
        )
    )
    meetings = defaultdict(list)
    for row in rows:
        meetings[row.user_id].append(Interval(row.scheduled_start, row.ends_at))
    return meetings


def _build_windows(profile: Profile) -> list[Window]:
    return [
        Window(item["weekday"], time.fromisoformat(item["start"]), time.fromisoformat(item["end"]))
        for item in profile.windows
    ]


def _build_responses(participant: Participant) -> list[Response]:
    if participant.has_blocked_organizer:
        return []
    return [Response(item.start, item.end, item.is_available) for item in participant.responses]
