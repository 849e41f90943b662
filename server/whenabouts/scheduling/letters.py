"""Plan letters, which tell one person's active requests apart in messages."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from string import ascii_uppercase
from typing import NamedTuple

from sqlalchemy import and_, or_, select

from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.loading import HAS_ACCESS, build_active_participant_condition
from whenabouts.scheduling.locks import acquire_locks
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.names import build_person_key, get_person_key


class _OtherRequest(NamedTuple):
    letter: str
    is_open: bool


def assign_letters(
    unit_of_work: UnitOfWork, request: SchedulingRequest, participants: Sequence[Participant]
) -> None:
    """Give each participant the first letter that none of their other active requests has.

    A participant keeps a letter that is still unused. Beyond 26 requests, letters repeat.
    """
    acquire_locks(unit_of_work, map(get_person_key, participants))
    other_requests = _load_other_requests(unit_of_work, request, participants)
    for participant in participants:
        use_counts = Counter(
            other_request.letter for other_request in other_requests[get_person_key(participant)]
        )
        if not participant.letter or use_counts[participant.letter]:
            participant.letter = min(ascii_uppercase, key=use_counts.__getitem__)


def list_participants_with_other_open_requests(
    unit_of_work: UnitOfWork, request: SchedulingRequest, participants: Sequence[Participant]
) -> list[Participant]:
    other_requests = _load_other_requests(unit_of_work, request, participants)
    return [
        participant
        for participant in participants
        if any(
            other_request.is_open for other_request in other_requests[get_person_key(participant)]
        )
    ]


def load_command_prefix(unit_of_work: UnitOfWork, request: SchedulingRequest) -> str:
    """Return the letter that the organizer's commands need, such as "B ", or ""."""
    is_needed = list_participants_with_other_open_requests(
        unit_of_work, request, [request.organizer]
    )
    return f"{request.organizer.letter} " if is_needed else ""


def _load_other_requests(
    unit_of_work: UnitOfWork, request: SchedulingRequest, participants: Sequence[Participant]
) -> dict[str, list[_OtherRequest]]:
    user_ids = [item.user_id for item in participants if item.user_id]
    guests = [item for item in participants if item.user_id is None and item.handle]
    rows = unit_of_work.session.execute(
        select(
            Participant.user_id,
            Participant.channel,
            Participant.handle,
            Participant.letter,
            and_(HAS_ACCESS, SchedulingRequest.status != RequestStatus.SCHEDULED),
        )
        .join(SchedulingRequest)
        .where(
            or_(
                Participant.user_id.in_(user_ids),
                and_(
                    Participant.user_id.is_(None),
                    Participant.channel.in_({guest.channel for guest in guests}),
                    Participant.handle.in_([guest.handle for guest in guests]),
                ),
            ),
            SchedulingRequest.id != request.id,
            build_active_participant_condition(unit_of_work.now),
        )
    )
    other_requests = defaultdict(list)
    for user_id, channel, handle, letter, is_open in rows:
        other_requests[build_person_key(user_id, channel, handle)].append(
            _OtherRequest(letter, is_open)
        )
    return other_requests
