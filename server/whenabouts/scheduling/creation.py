"""Creates a request and starts its first search."""

from collections.abc import Sequence
from dataclasses import asdict, replace
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from whenabouts.accounts.models import User
from whenabouts.profiles.models import Profile
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import ParticipantStatus, SourceChannel
from whenabouts.scheduling.errors import ProfileRequiredError, RequestIdTakenError
from whenabouts.scheduling.events import publish_change
from whenabouts.scheduling.inputs import Invitee, RequestFields
from whenabouts.scheduling.limits import consume_search
from whenabouts.scheduling.loading import find_request, load_request
from whenabouts.scheduling.locks import acquire_locks
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.participants import build_participants, set_invitees
from whenabouts.scheduling.search import start_search
from whenabouts.scheduling.validation import get_local_date, get_local_midnight, validate_fields


def create_request(
    unit_of_work: UnitOfWork,
    organizer: User,
    fields: RequestFields,
    invitees: Sequence[Invitee],
    *,
    request_id: UUID | None = None,
    source_channel: SourceChannel = SourceChannel.APP,
) -> SchedulingRequest:
    """Create the request, or return the one that an earlier call with `request_id` created."""
    if request_id:
        acquire_locks(unit_of_work, [f"request:{request_id}"])
        if existing_request := find_created_request(unit_of_work, organizer, request_id):
            return existing_request

    profile = load_organizer_profile(unit_of_work, organizer, fields.profile_id)
    validate_fields(fields, today=get_local_date(unit_of_work.now, profile.time_zone))
    request = SchedulingRequest(
        id=request_id or uuid4(),
        organizer_id=organizer.id,
        time_zone=profile.time_zone,
        source_channel=source_channel,
        reply_channel=None if source_channel is SourceChannel.APP else ChannelType(source_channel),
        created_at=unit_of_work.now,
        participants=[
            Participant(
                id=uuid4(),
                user_id=organizer.id,
                position=0,
                name=organizer.display_name,
                status=ParticipantStatus.RESPONDED,
            )
        ],
    )
    apply_fields(request, replace(fields, profile_id=profile.id))
    set_invitees(unit_of_work, request, build_participants(unit_of_work, request, invitees))
    consume_search(unit_of_work, request)
    start_search(unit_of_work, request)
    unit_of_work.session.add(request)

    request = load_request(unit_of_work, request.id)
    publish_change(unit_of_work, request)
    return request


def find_created_request(
    unit_of_work: UnitOfWork, organizer: User, request_id: UUID
) -> SchedulingRequest | None:
    request = find_request(unit_of_work, request_id)
    if request and request.organizer_id != organizer.id:
        raise RequestIdTakenError(f"request_id={request_id} has another organizer")
    return request


def load_organizer_profile(
    unit_of_work: UnitOfWork, organizer: User, profile_id: UUID | None
) -> Profile:
    """Return the organizer's profile with `profile_id`, or their default if they have none such.

    A request that was queued offline can name a profile that has since been deleted.
    """
    profiles = {
        profile.id: profile
        for profile in unit_of_work.session.scalars(
            select(Profile).where(Profile.user_id == organizer.id)
        )
    }
    for candidate_id in (profile_id, organizer.default_profile_id):
        if candidate_id in profiles:
            return profiles[candidate_id]
    raise ProfileRequiredError(f"user_id={organizer.id} has no profile")


def apply_fields(request: SchedulingRequest, fields: RequestFields) -> None:
    """Copy validated `fields` to an undecided request."""
    for name, value in asdict(fields).items():
        setattr(request, name, value)
    request.expires_at = get_local_midnight(fields.range_end + timedelta(days=1), request.time_zone)
    request.ends_at = request.expires_at
