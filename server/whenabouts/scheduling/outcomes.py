"""Choosing a time, cancelling and reopening. Each function takes a locked request."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import date, datetime
from uuid import UUID

from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.creation import apply_fields
from whenabouts.scheduling.enums import UNDECIDED_STATUSES, ParticipantStatus, RequestStatus
from whenabouts.scheduling.errors import (
    MeetingEndedError,
    NewDatesRequiredError,
    OptionsChangedError,
    SlotConflictError,
    SlotStartedError,
)
from whenabouts.scheduling.events import publish_change
from whenabouts.scheduling.inputs import RequestFields
from whenabouts.scheduling.letters import assign_letters
from whenabouts.scheduling.limits import consume_search
from whenabouts.scheduling.links import build_calendar_file_url
from whenabouts.scheduling.loading import require_status
from whenabouts.scheduling.locks import acquire_locks
from whenabouts.scheduling.messaging import send_messages
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest, SlotResponse
from whenabouts.scheduling.names import get_name, get_person_key
from whenabouts.scheduling.options import clear_options, rank_options
from whenabouts.scheduling.reranking import enqueue_reranking
from whenabouts.scheduling.search import start_search
from whenabouts.scheduling.search_input import store_calendar_states
from whenabouts.scheduling.validation import get_local_date, validate_fields
from whenabouts.scheduling.wording import messages, notifications
from whenabouts.slot_search import Member, ParticipantState, has_hard_conflict

ORGANIZER_PRONOUN = "you"


def choose_slot(
    unit_of_work: UnitOfWork,
    request: SchedulingRequest,
    slot_id: UUID,
    *,
    ignores_conflicts: bool = False,
) -> None:
    """Schedule the request. Call `refresh_request_calendars` before locking it."""
    if request.status is RequestStatus.SCHEDULED and request.chosen_slot_id == slot_id:
        return
    require_status(request, unit_of_work.now, RequestStatus.OPEN)
    slot = next((slot for slot in request.slots if slot.id == slot_id), None)
    if slot is None:
        raise OptionsChangedError(f"slot_id={slot_id} is not an option")
    if slot.start < unit_of_work.now:
        raise SlotStartedError(f"slot_id={slot_id}")

    # A concurrent choice that shares a member commits first, and its meeting is then seen here.
    acquire_locks(unit_of_work, [get_person_key(p) for p in request.participants if p.is_member])
    context = rank_options(unit_of_work, request)
    names = [
        ORGANIZER_PRONOUN if participant.is_organizer else get_name(participant)
        for participant, member in context.members.items()
        if _has_new_conflict(participant, member, slot)
    ]
    if names and not ignores_conflicts:
        raise SlotConflictError(names)

    store_calendar_states(unit_of_work, request, context.members)
    request.status = RequestStatus.SCHEDULED
    request.chosen_slot_id = slot.id
    request.scheduled_start, request.scheduled_end = slot.start, slot.end
    request.ends_at = slot.end
    request.event_sequence += 1
    recipients = _list_involved_invitees(request)
    for invitee in recipients:
        is_available = slot.get_state(invitee) is not ParticipantState.UNAVAILABLE
        invitee.attends = is_available and not invitee.is_muted
    request.organizer.attends = True
    enqueue_reranking(unit_of_work, [item for item in request.participants if item.attends])
    if request.reply_channel:
        recipients.append(request.organizer)
    announce_outcome(unit_of_work, request, recipients)


def announce_outcome(
    unit_of_work: UnitOfWork, request: SchedulingRequest, recipients: Sequence[Participant]
) -> None:
    send_messages(
        unit_of_work,
        request,
        recipients,
        lambda recipient, _: messages.build_outcome(
            request,
            recipient,
            calendar_url=build_calendar_file_url(unit_of_work.settings, recipient),
        ),
        supersedes=True,
    )
    texts = {
        recipient: notifications.describe_outcome(request, recipient)
        for recipient in recipients
        if not recipient.is_organizer
    }
    publish_change(unit_of_work, request, notification_texts=texts)


def cancel_request(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    """Cancel the request. Nobody is told about a meeting that is already over."""
    if request.status is RequestStatus.CANCELLED:
        return
    require_status(request, unit_of_work.now, *UNDECIDED_STATUSES, RequestStatus.SCHEDULED)
    recipients = _list_involved_invitees(request) if request.ends_at > unit_of_work.now else []
    request.status = RequestStatus.CANCELLED
    request.failure_reason = None
    request.ends_at = min(request.ends_at, unit_of_work.now)
    _withdraw_meeting(unit_of_work, request)
    send_messages(
        unit_of_work,
        request,
        recipients,
        lambda recipient, _: messages.build_cancellation(request, recipient),
        supersedes=True,
    )
    texts = dict.fromkeys(recipients, notifications.describe_cancellation(request))
    publish_change(unit_of_work, request, notification_texts=texts)


def reopen_request(
    unit_of_work: UnitOfWork,
    request: SchedulingRequest,
    *,
    range_start: date | None = None,
    range_end: date | None = None,
) -> None:
    """Give up the chosen time and search again, in new dates if they are given."""
    if request.get_status(unit_of_work.now) in UNDECIDED_STATUSES:
        return
    require_status(request, unit_of_work.now, RequestStatus.SCHEDULED)
    if request.are_handles_erased:
        raise MeetingEndedError(f"request_id={request.id} has no handles")
    if request.expires_at <= unit_of_work.now and not (range_start and range_end):
        raise NewDatesRequiredError(f"range_end={request.range_end} has passed")
    fields = replace(
        RequestFields.from_request(request),
        range_start=range_start or request.range_start,
        range_end=range_end or request.range_end,
    )
    today = get_local_date(unit_of_work.now, request.time_zone)
    validate_fields(fields, today=today, current_range_start=request.range_start)
    consume_search(unit_of_work, request)

    # The notice must not be superseded by the new options, which do not mention the old time.
    recipients = _list_involved_invitees(request) if request.ends_at > unit_of_work.now else []
    send_messages(
        unit_of_work,
        request,
        recipients,
        lambda recipient, _: messages.build_reopening(request, recipient),
    )
    apply_fields(request, fields)
    assign_letters(unit_of_work, request, request.participants)
    _withdraw_meeting(unit_of_work, request)
    _restart_responses(request)
    start_search(unit_of_work, request)
    texts = dict.fromkeys(recipients, notifications.describe_reopening(request))
    publish_change(unit_of_work, request, notification_texts=texts)


def require_upcoming_meeting(request: SchedulingRequest, now: datetime) -> None:
    if request.status is RequestStatus.SCHEDULED and request.ends_at <= now:
        raise MeetingEndedError(f"request_id={request.id}")


def _has_new_conflict(participant: Participant, member: Member, slot: CandidateSlot) -> bool:
    response = participant.get_response(slot)
    is_unavailable = slot.get_state(participant) is ParticipantState.UNAVAILABLE
    if response is None:
        return is_unavailable and participant.id not in slot.unavailable_ids_at_search
    # A yes outweighs a busy block in the ranking, but not one that came after the search.
    is_newly_busy = participant.id not in slot.busy_ids_at_search and has_hard_conflict(
        member, slot.start, slot.end
    )
    return response.is_available and (is_unavailable or is_newly_busy)


def _list_involved_invitees(request: SchedulingRequest) -> list[Participant]:
    return [item for item in request.invitees if item.has_access and not item.has_declined]


def _withdraw_meeting(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    enqueue_reranking(unit_of_work, [item for item in request.participants if item.attends])
    if request.chosen_slot_id:
        request.event_sequence += 1
    for participant in request.participants:
        participant.attends = False


def _restart_responses(request: SchedulingRequest) -> None:
    """Clear the responses, except for the organizer's no to every time that they gave up."""
    rejected_intervals = {(item.start, item.end) for item in request.organizer.responses}
    if request.chosen_slot:
        rejected_intervals.add((request.chosen_slot.start, request.chosen_slot.end))
    request.chosen_slot_id = None
    clear_options(request)
    request.organizer.responses = [
        SlotResponse(start=start, end=end, is_available=False) for start, end in rejected_intervals
    ]
    for invitee in request.invitees:
        if invitee.has_dropped_out:
            invitee.status, invitee.has_dropped_out = ParticipantStatus.INVITED, False
