"""Turns the organizer's list of invitees into participants."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import uuid4

from whenabouts.accounts.handles import find_users_by_handles
from whenabouts.contacts.service import save_contacts
from whenabouts.core.text import contains_link, normalize_line
from whenabouts.message_parser.handles import MIN_PHONE_DIGITS
from whenabouts.message_parser.results import MAX_PARTICIPANT_COUNT
from whenabouts.outbox.recipients import is_sms_country_supported
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import ParticipantStatus
from whenabouts.scheduling.errors import InvalidParticipantError
from whenabouts.scheduling.inputs import MAX_NAME_LENGTH, Invitee
from whenabouts.scheduling.letters import assign_letters
from whenabouts.scheduling.limits import consume_invitations
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.names import build_person_key, get_person_key


def build_participants(
    unit_of_work: UnitOfWork, request: SchedulingRequest, invitees: Sequence[Invitee]
) -> list[Participant]:
    """Return one participant for each distinct invitee other than the organizer.

    Those whom `request` already has are reused. The others are new and not yet added to it.
    """
    owners = find_users_by_handles(
        unit_of_work,
        [(item.channel, item.handle) for item in invitees if item.channel and item.handle],
    )
    existing_by_id = {participant.id: participant for participant in request.participants}
    existing_by_key = {get_person_key(item): item for item in request.participants}
    participants: dict[str, Participant] = {}
    for index, invitee in enumerate(invitees):
        if invitee.channel and invitee.handle:
            _validate_destination(unit_of_work, invitee.channel, invitee.handle, index)
            owner = owners.get((invitee.channel, invitee.handle))
            invitee = replace(invitee, user_id=owner.id if owner else None)
        key = build_person_key(invitee.user_id, invitee.channel, invitee.handle)
        if invitee.participant_id:
            participant = existing_by_id.get(invitee.participant_id)
        else:
            participant = existing_by_key.get(key) or _create_participant(invitee)
        if participant and participant is not request.organizer:
            participants.setdefault(get_person_key(participant), participant)

    if not participants:
        raise InvalidParticipantError(
            "invitees has nobody but the organizer", user_message="Add at least one other person."
        )
    if len(participants) > MAX_PARTICIPANT_COUNT:
        raise InvalidParticipantError(
            f"invitee_count={len(participants)} exceeds {MAX_PARTICIPANT_COUNT}",
            user_message=f"Invite up to {MAX_PARTICIPANT_COUNT} people.",
        )
    return list(participants.values())


def set_invitees(
    unit_of_work: UnitOfWork, request: SchedulingRequest, participants: Sequence[Participant]
) -> None:
    """Make `participants` the request's invitees, and save the new ones as contacts."""
    added = [item for item in participants if item not in request.participants]
    consume_invitations(unit_of_work, request, len(added))
    assign_letters(unit_of_work, request, [request.organizer, *added])
    if request.organizer_id:
        names = {(p.channel, p.handle): p.name for p in added if p.channel and p.handle}
        save_contacts(unit_of_work, request.organizer_id, names)
    for position, participant in enumerate(participants, start=1):
        participant.position = position
    request.participants = [request.organizer, *participants]


def sanitize_name(name: str) -> str:
    """Return a name that is safe to show to others, or "" if it holds a link or phone number."""
    line = normalize_line(name)[:MAX_NAME_LENGTH]
    has_phone_number = sum(map(str.isdecimal, line)) >= MIN_PHONE_DIGITS
    return "" if has_phone_number or contains_link(line) else line


def _create_participant(invitee: Invitee) -> Participant:
    if invitee.user_id is None and not (invitee.channel and invitee.handle):
        raise ValueError("invitee has neither user_id nor channel and handle")
    return Participant(
        id=uuid4(),
        user_id=invitee.user_id,
        name="" if invitee.name == invitee.handle else sanitize_name(invitee.name),
        channel=invitee.channel,
        handle=invitee.handle,
        time_zone=invitee.time_zone,
        status=ParticipantStatus.INVITED,
    )


def _validate_destination(
    unit_of_work: UnitOfWork, channel: ChannelType, handle: str, index: int
) -> None:
    if channel not in unit_of_work.providers.channels:
        message = "We can’t send messages that way right now."
    elif channel is ChannelType.SMS and not is_sms_country_supported(unit_of_work.settings, handle):
        message = "We can’t text numbers in that country yet."
    else:
        return
    raise InvalidParticipantError(
        f"invitees[{index}] is unreachable on channel={channel}",
        user_message=message,
        field=f"participants.{index}.handle",
    )
