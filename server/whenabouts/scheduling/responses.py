"""What an invitee can do. Each function that writes takes a locked request."""

from collections.abc import Collection
from uuid import UUID

from whenabouts.core.events import EventType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import UNDECIDED_STATUSES, ParticipantStatus, RequestStatus
from whenabouts.scheduling.errors import (
    InvalidStatusError,
    NotInviteeError,
    OptionsChangedError,
    SlotStartedError,
)
from whenabouts.scheduling.events import publish_change
from whenabouts.scheduling.loading import require_status
from whenabouts.scheduling.messaging import send_invitations, send_to_organizer
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest, SlotResponse
from whenabouts.scheduling.notices import send_tally_if_complete
from whenabouts.scheduling.options import update_ranking
from whenabouts.scheduling.outcomes import require_upcoming_meeting
from whenabouts.scheduling.participants import sanitize_name
from whenabouts.scheduling.reranking import enqueue_reranking
from whenabouts.scheduling.wording import notifications, organizer_messages


def record_response(
    unit_of_work: UnitOfWork,
    request: SchedulingRequest,
    participant: Participant,
    slot_ids: Collection[UUID],
    *,
    options_version: int | None = None,
) -> list[CandidateSlot]:
    """Record yes for `slot_ids` and no for the other options, and return the picked slots.

    `options_version` is that of the list that the participant saw. Started options are ignored.
    """
    now = unit_of_work.now
    _require_invitee(participant)
    require_status(request, now, RequestStatus.OPEN, RequestStatus.SEARCHING)
    if not request.slots:
        raise InvalidStatusError(request.status)
    seen_version = participant.options_version if options_version is None else options_version
    if seen_version != request.options_version or set(slot_ids) - {s.id for s in request.slots}:
        raise OptionsChangedError(f"options_version={seen_version} != {request.options_version}")
    offered_slots = request.list_offered_slots(now)
    picked_slots = [slot for slot in offered_slots if slot.id in slot_ids]
    if not offered_slots or (slot_ids and not picked_slots):
        raise SlotStartedError("every slot in slot_ids has started")

    changes = [_store_response(participant, slot, slot in picked_slots) for slot in offered_slots]
    if any(changes) or participant.status is not ParticipantStatus.RESPONDED:
        participant.status = ParticipantStatus.RESPONDED
        participant.options_version = request.options_version
        text = notifications.describe_response(request, participant, picked_slots, now)
        _announce_reply(unit_of_work, request, text)
    return picked_slots


def decline_request(
    unit_of_work: UnitOfWork, request: SchedulingRequest, participant: Participant
) -> None:
    """Record that the participant is not coming at all, or drops out of the chosen time."""
    _require_active_invitee(unit_of_work, request, participant)
    if participant.status is ParticipantStatus.DECLINED:
        return
    was_attending = participant.attends
    participant.status = ParticipantStatus.DECLINED
    participant.has_dropped_out = request.status is RequestStatus.SCHEDULED
    participant.attends = False
    if participant.has_blocked_organizer:
        return
    if was_attending:
        enqueue_reranking(unit_of_work, [participant])
        text = organizer_messages.build_attendance_notice(request, participant)
        send_to_organizer(unit_of_work, request, text)
    _announce_reply(unit_of_work, request, notifications.describe_decline(participant))


def join_request(
    unit_of_work: UnitOfWork, request: SchedulingRequest, participant: Participant
) -> None:
    """Attend the chosen time, or undo a decline while there is none.

    Someone who declined before the options changed is sent the current ones.
    """
    _require_active_invitee(unit_of_work, request, participant)
    if slot := request.chosen_slot:
        if participant.attends:
            return
        _store_response(participant, slot, is_available=True)
        participant.status = ParticipantStatus.RESPONDED
        participant.attends, participant.has_dropped_out = True, False
        enqueue_reranking(unit_of_work, [participant])
        text = organizer_messages.build_attendance_notice(request, participant)
        send_to_organizer(unit_of_work, request, text)
    elif participant.status is ParticipantStatus.DECLINED:
        slots = request.list_offered_slots(unit_of_work.now)
        has_responded = bool(slots) and all(participant.get_response(slot) for slot in slots)
        participant.status = (
            ParticipantStatus.RESPONDED if has_responded else ParticipantStatus.INVITED
        )
        is_outdated = participant.options_version != request.options_version
        if is_outdated and slots and request.status is RequestStatus.OPEN:
            send_invitations(unit_of_work, request, [participant])
    else:
        return
    _announce_reply(unit_of_work, request, notifications.describe_join(participant))


def update_guest_details(
    unit_of_work: UnitOfWork,
    request: SchedulingRequest,
    participant: Participant,
    *,
    name: str | None = None,
    time_zone: str | None = None,
) -> None:
    """Store a guest's own name and validated time zone. A member's come from their account."""
    if participant.is_member:
        return
    participant.time_zone = time_zone or participant.time_zone
    if (new_name := sanitize_name(name or "")) and new_name != participant.name:
        participant.name = new_name
        publish_change(unit_of_work, request)


def _store_response(participant: Participant, slot: CandidateSlot, is_available: bool) -> bool:
    """Store the answer for the slot's interval, and return whether it changed."""
    response = participant.get_response(slot)
    if response is None:
        participant.responses.append(
            SlotResponse(start=slot.start, end=slot.end, is_available=is_available)
        )
        return True
    is_changed = response.is_available != is_available
    response.is_available = is_available
    return is_changed


def _require_invitee(participant: Participant) -> None:
    if participant.is_organizer:
        raise NotInviteeError(f"participant_id={participant.id}")


def _require_active_invitee(
    unit_of_work: UnitOfWork, request: SchedulingRequest, participant: Participant
) -> None:
    _require_invitee(participant)
    require_status(request, unit_of_work.now, *UNDECIDED_STATUSES, RequestStatus.SCHEDULED)
    require_upcoming_meeting(request, unit_of_work.now)


def _announce_reply(unit_of_work: UnitOfWork, request: SchedulingRequest, text: str) -> None:
    update_ranking(unit_of_work, request)
    send_tally_if_complete(unit_of_work, request)
    publish_change(
        unit_of_work, request, EventType.PARTICIPANT_RESPONDED, {request.organizer: text}
    )
