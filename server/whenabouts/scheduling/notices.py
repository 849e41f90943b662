"""Reminders and the organizer's notices. A timed one is sent once for a list of options."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, or_

from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.counts import list_silent_invitees
from whenabouts.scheduling.enums import ParticipantStatus, RequestStatus
from whenabouts.scheduling.events import publish_change
from whenabouts.scheduling.letters import load_command_prefix
from whenabouts.scheduling.links import build_personal_url
from whenabouts.scheduling.messaging import send_options, send_to_organizer
from whenabouts.scheduling.models import CandidateSlot, Participant, SchedulingRequest
from whenabouts.scheduling.names import get_time_zone
from whenabouts.scheduling.wording import notifications, organizer_messages

NOTICE_DELAY = timedelta(hours=24)
REMINDER_HOURS = range(9, 20)


def build_notice_condition(now: datetime) -> ColumnElement[bool]:
    """Match the requests for which `send_due_notices` may have something to send."""
    has_silent_invitee = SchedulingRequest.participants.any(
        and_(
            Participant.status == ParticipantStatus.INVITED,
            ~Participant.is_reminded,
            Participant.invited_at <= now - NOTICE_DELAY,
        )
    )
    is_tally_due = and_(
        ~SchedulingRequest.is_tally_sent, SchedulingRequest.options_changed_at <= now - NOTICE_DELAY
    )
    has_no_offer = ~SchedulingRequest.slots.any(CandidateSlot.start >= now)
    return and_(
        SchedulingRequest.status == RequestStatus.OPEN,
        ~SchedulingRequest.is_passed_notice_sent,
        or_(has_no_offer, is_tally_due, has_silent_invitee),
    )


def send_due_notices(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    now = unit_of_work.now
    if request.status is not RequestStatus.OPEN:
        return
    if not request.list_offered_slots(now):
        send_passed_notice(unit_of_work, request)
        return
    is_tally_due = request.options_changed_at and request.options_changed_at <= now - NOTICE_DELAY
    if is_tally_due and not request.is_tally_sent:
        _send_tally(unit_of_work, request)
        texts = {request.organizer: notifications.TIME_TO_CHOOSE}
        publish_change(unit_of_work, request, notification_texts=texts)

    due_invitees = [
        invitee
        for invitee in list_silent_invitees(request)
        if _is_reminder_due(request, invitee, now)
    ]
    send_options(unit_of_work, request, due_invitees)
    for invitee in due_invitees:
        invitee.is_reminded = True


def send_tally_if_complete(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    is_complete = request.status is RequestStatus.OPEN and not list_silent_invitees(request)
    if is_complete and not request.is_tally_sent:
        _send_tally(unit_of_work, request)


def send_passed_notice(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    if request.is_passed_notice_sent:
        return
    request.is_passed_notice_sent = True
    prefix = load_command_prefix(unit_of_work, request)
    text = organizer_messages.build_passed_notice(request, unit_of_work.now, prefix)
    send_to_organizer(unit_of_work, request, text)
    texts = {request.organizer: notifications.OPTIONS_PASSED}
    publish_change(unit_of_work, request, notification_texts=texts)


def send_delivery_failure_notice(
    unit_of_work: UnitOfWork, request: SchedulingRequest, invitee: Participant
) -> None:
    """Offer the organizer an unreachable guest's link. An account holder's link stays private."""
    texts = {}
    if invitee.user_id is None and request.ends_at > unit_of_work.now:
        texts[request.organizer] = notifications.describe_delivery_failure(invitee)
        if request.reply_channel:
            personal_url = build_personal_url(unit_of_work.settings, invitee)
            text = organizer_messages.build_unreachable_notice(request, invitee, personal_url)
            send_to_organizer(unit_of_work, request, text)
    publish_change(unit_of_work, request, notification_texts=texts)


def _send_tally(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    request.is_tally_sent = True
    prefix = load_command_prefix(unit_of_work, request)
    text = organizer_messages.build_tally_notice(request, unit_of_work.now, prefix)
    send_to_organizer(unit_of_work, request, text)


def _is_reminder_due(request: SchedulingRequest, invitee: Participant, now: datetime) -> bool:
    local_hour = now.astimezone(ZoneInfo(get_time_zone(request, invitee))).hour
    return (
        not invitee.is_reminded
        and invitee.invited_at is not None
        and invitee.invited_at <= now - NOTICE_DELAY
        and local_hour in REMINDER_HOURS
    )
