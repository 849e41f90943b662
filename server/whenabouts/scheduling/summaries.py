"""Builds the cards of Home, as one viewer may see them."""

from datetime import datetime

from whenabouts.scheduling.counts import count_states, list_attendees, list_silent_invitees
from whenabouts.scheduling.enums import UNDECIDED_STATUSES, ParticipantStatus, RequestStatus
from whenabouts.scheduling.names import get_name, get_name_for_organizer
from whenabouts.scheduling.read_models import (
    AnyRequestView,
    ParticipantView,
    SlotView,
)
from whenabouts.scheduling.response_schemas import (
    HomeGroup,
    PersonSummary,
    RequestSummary,
    SlotSummary,
    ViewerRole,
)

MAX_AVATAR_COUNT = 5


def build_summary(
    request: AnyRequestView, viewer: ParticipantView, now: datetime
) -> RequestSummary:
    status = request.get_status(now)
    attendees = list_attendees(request)
    invitee_count = len(request.invitees)
    silent_count = len(list_silent_invitees(request))
    ranked_slots = request.list_ranked_slots(now) if status is RequestStatus.OPEN else []
    chosen_slot = request.chosen_slot
    return RequestSummary(
        id=request.id,
        title=request.title,
        location=request.location if viewer.is_organizer or viewer.attends else None,
        duration_minutes=request.duration_minutes,
        range_start=request.range_start,
        range_end=request.range_end,
        time_zone=request.time_zone,
        status=status,
        group=_get_home_group(status, has_ended=request.ends_at <= now),
        failure_reason=request.failure_reason if viewer.is_organizer else None,
        is_still_working=status is RequestStatus.SEARCHING and request.search_attempt_count > 1,
        created_at=request.created_at,
        event_sequence=request.event_sequence,
        organizer_name=get_name(request.organizer),
        viewer_role=ViewerRole.ORGANIZER if viewer.is_organizer else ViewerRole.INVITEE,
        viewer_status=viewer.status,
        viewer_attends=viewer.attends,
        is_viewers_turn=_is_viewers_turn(
            request, viewer, status, has_offer=bool(ranked_slots), silent_count=silent_count
        ),
        participant_count=sum(not item.has_declined for item in request.participants),
        invitee_count=invitee_count,
        replied_count=invitee_count - silent_count,
        attendee_count=len(attendees),
        people=[build_person(item, viewer) for item in attendees[:MAX_AVATAR_COUNT]],
        best_slot=build_slot_summary(request, ranked_slots[0]) if ranked_slots else None,
        chosen_slot=build_slot_summary(request, chosen_slot) if chosen_slot else None,
    )


def build_person(participant: ParticipantView, viewer: ParticipantView) -> PersonSummary:
    user = participant.visible_user
    return PersonSummary(
        id=participant.id,
        user_id=user.id if user else None,
        name=get_name_for_organizer(participant) if viewer.is_organizer else get_name(participant),
        photo_path=user.photo_path if user else None,
    )


def build_slot_summary(request: AnyRequestView, slot: SlotView) -> SlotSummary:
    return SlotSummary(
        id=slot.id,
        start=slot.start,
        end=slot.end,
        option_number=slot.option_number,
        **count_states(request, slot)._asdict(),
    )


def _get_home_group(status: RequestStatus, *, has_ended: bool) -> HomeGroup:
    if status in UNDECIDED_STATUSES:
        return HomeGroup.OPEN
    if status is RequestStatus.EXPIRED:
        return HomeGroup.EXPIRED
    is_upcoming = status is RequestStatus.SCHEDULED and not has_ended
    return HomeGroup.SCHEDULED if is_upcoming else HomeGroup.PAST


def _is_viewers_turn(
    request: AnyRequestView,
    viewer: ParticipantView,
    status: RequestStatus,
    *,
    has_offer: bool,
    silent_count: int,
) -> bool:
    if status is not RequestStatus.OPEN:
        return status is RequestStatus.FAILED and viewer.is_organizer
    if viewer.is_organizer:
        return not has_offer or request.is_tally_sent or silent_count == 0
    return has_offer and viewer.status is ParticipantStatus.INVITED
