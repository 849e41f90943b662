"""How a participant is identified, named and located in time."""

from collections.abc import Iterable
from uuid import UUID

from whenabouts.core.phone_numbers import format_phone_number
from whenabouts.core.text import join_words
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.read_models import (
    ParticipantView,
)

UNNAMED_GUEST = "Guest"


def build_person_key(user_id: UUID | None, channel: ChannelType | None, handle: str | None) -> str:
    """Return a value that is equal for the same person in different requests."""
    return str(user_id) if user_id else f"{channel}:{handle}"


def get_person_key(participant: Participant) -> str:
    return build_person_key(participant.user_id, participant.channel, participant.handle)


def get_name(participant: ParticipantView) -> str:
    """Return the name that everyone in the request may see. It is never a handle."""
    user = participant.visible_user
    return (user.display_name if user else "") or participant.name or UNNAMED_GUEST


def get_name_for_organizer(participant: ParticipantView) -> str:
    """Like `get_name`, but an unnamed guest is the phone number that the organizer entered."""
    name = get_name(participant)
    if name == UNNAMED_GUEST and participant.channel is ChannelType.SMS and participant.handle:
        return format_person(participant.handle)
    return name


def join_names(participants: Iterable[Participant], conjunction: str = "and") -> str:
    """Return "Sam, Lee and (212) 555-0142". Only the organizer may see the result."""
    return join_words([get_name_for_organizer(item) for item in participants], conjunction)


def format_person(name_or_number: str) -> str:
    """Write a US or Canadian number as people there do. Others keep their country code."""
    is_number = name_or_number.startswith("+1") and name_or_number[1:].isdecimal()
    return format_phone_number(name_or_number) if is_number else name_or_number


def get_time_zone(request: SchedulingRequest, participant: Participant) -> str:
    return participant.time_zone or request.time_zone
