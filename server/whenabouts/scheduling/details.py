"""Builds Request Detail, as one viewer may see it."""

from datetime import datetime

from whenabouts.message_parser.presets import (
    DEFAULT_START_TIME_RANGE,
    StartTimeRange,
)
from whenabouts.outbox.service import load_delivery_failures
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.counts import count_states, is_shown_as_attending
from whenabouts.scheduling.enums import UNDECIDED_STATUSES, RequestStatus
from whenabouts.scheduling.links import build_calendar_file_url, build_personal_url
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest
from whenabouts.scheduling.request_schemas import TimeOfDayChoice
from whenabouts.scheduling.response_schemas import (
    AppliedTimeFilter,
    ParticipantDetail,
    ParticipantType,
    RequestAction,
    RequestDetail,
    SlotDetail,
    SlotParticipantState,
)
from whenabouts.scheduling.summaries import build_person, build_slot_summary, build_summary
from whenabouts.scheduling.time_filters import (
    get_applied_filter,
    get_time_of_day_choice,
    is_filter_implied,
    serialize_time,
)
from whenabouts.slot_search import ParticipantState


def build_detail(
    unit_of_work: UnitOfWork, request: SchedulingRequest, viewer: Participant
) -> RequestDetail:
    now = unit_of_work.now
    slots = _list_visible_slots(request, now)
    picked_ids = [slot.id for slot in slots if viewer.has_picked(slot)]
    free_ids = [slot.id for slot in slots if slot.get_state(viewer) is ParticipantState.FREE]
    applied_filter = _describe_filter(get_applied_filter(request), is_filter_implied(request))
    return RequestDetail(
        **dict(build_summary(request, viewer, now)),
        note=request.note,
        profile_id=request.profile_id if viewer.is_organizer else None,
        source_channel=request.source_channel,
        expires_at=request.expires_at,
        time_of_day=(
            TimeOfDayChoice.AUTOMATIC if applied_filter.is_implied else applied_filter.time_of_day
        ),
        earliest_start_time=serialize_time(request.earliest_start_time),
        latest_start_time=serialize_time(request.latest_start_time),
        weekdays=request.weekdays,
        applied_time_filter=applied_filter,
        ignores_usual_hours=request.ignores_usual_hours and viewer.is_organizer,
        options_version=request.options_version,
        slots=_build_slots(request, slots),
        participants=_build_participants(unit_of_work, request, viewer),
        viewer_participant_id=viewer.id,
        viewer_slot_ids=picked_ids,
        preselected_slot_ids=picked_ids + free_ids,
        actions=_list_actions(request, viewer, now),
        reopen_requires_dates=request.expires_at <= now,
        ics_url=(
            build_calendar_file_url(unit_of_work.settings, viewer)
            if request.scheduled_start
            else None
        ),
    )


def _list_visible_slots(request: SchedulingRequest, now: datetime) -> list[CandidateSlot]:
    if request.chosen_slot:
        return [request.chosen_slot]
    return request.list_ranked_slots(now) if request.get_status(now) is RequestStatus.OPEN else []


def _build_slots(request: SchedulingRequest, slots: list[CandidateSlot]) -> list[SlotDetail]:
    confirmed_counts = [count_states(request, slot).confirmed_count for slot in slots]
    highest_count = max(confirmed_counts, default=0)
    involved = [item for item in request.participants if not item.has_declined]
    has_unique_maximum = highest_count > 0 and confirmed_counts.count(highest_count) == 1
    return [
        SlotDetail(
            **dict(build_slot_summary(request, slot)),
            rank=index + 1,
            score=slot.score,
            is_most_confirmed=has_unique_maximum and confirmed_counts[index] == highest_count,
            states=[
                SlotParticipantState(participant_id=item.id, state=slot.get_state(item))
                for item in involved
            ],
        )
        for index, slot in enumerate(slots)
    ]


def _build_participants(
    unit_of_work: UnitOfWork, request: SchedulingRequest, viewer: Participant
) -> list[ParticipantDetail]:
    failures = {}
    if viewer.is_organizer:
        reachable_ids = [item.id for item in request.invitees if not item.is_muted]
        failures = load_delivery_failures(unit_of_work, reachable_ids)
    return [
        ParticipantDetail(
            **dict(build_person(participant, viewer)),
            type=ParticipantType.MEMBER if participant.is_member else ParticipantType.GUEST,
            is_organizer=participant.is_organizer,
            channel=participant.channel,
            status=participant.visible_status,
            calendar_state=participant.calendar_state if participant.is_member else None,
            attends=is_shown_as_attending(request, participant),
            handle=participant.handle if viewer.is_organizer else None,
            delivery_failure=failures.get(participant.id),
            # A personal link answers in its owner's name, so an account holder's stays private.
            personal_url=(
                build_personal_url(unit_of_work.settings, participant)
                if participant.id in failures and participant.user_id is None
                else None
            ),
        )
        for participant in request.participants
    ]


def _describe_filter(start_filter: StartTimeRange, is_implied: bool) -> AppliedTimeFilter:
    is_default = is_implied and start_filter == DEFAULT_START_TIME_RANGE
    choice = get_time_of_day_choice(start_filter)
    return AppliedTimeFilter(
        time_of_day=TimeOfDayChoice.AUTOMATIC if is_default else choice,
        earliest_start_time=serialize_time(start_filter.earliest_start_time),
        latest_start_time=serialize_time(start_filter.latest_start_time),
        is_implied=is_implied,
    )


def _list_actions(
    request: SchedulingRequest, viewer: Participant, now: datetime
) -> list[RequestAction]:
    status = request.get_status(now)
    is_undecided = status in UNDECIDED_STATUSES
    is_scheduled = status is RequestStatus.SCHEDULED
    is_upcoming = is_scheduled and request.ends_at > now
    has_offer = status is RequestStatus.OPEN and bool(request.list_offered_slots(now))
    if viewer.is_organizer:
        conditions = {
            RequestAction.CHOOSE: has_offer,
            RequestAction.RERUN: is_undecided and status is not RequestStatus.SEARCHING,
            RequestAction.EDIT: is_undecided,
            RequestAction.EDIT_DETAILS: is_undecided or is_upcoming,
            RequestAction.REOPEN: is_scheduled and not request.are_handles_erased,
            RequestAction.CANCEL: is_undecided or is_scheduled,
        }
    else:
        is_taking_part = viewer.attends if is_scheduled else not viewer.has_declined
        conditions = {
            RequestAction.RESPOND: has_offer,
            RequestAction.DECLINE: (is_undecided or is_upcoming) and is_taking_part,
            RequestAction.JOIN: (is_undecided or is_upcoming) and not is_taking_part,
        }
    return [action for action, is_allowed in conditions.items() if is_allowed]
