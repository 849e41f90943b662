"""Attaches a guest's participations to the account that has verified their handle."""

from collections.abc import Collection

from sqlalchemy import ColumnElement, and_, select, tuple_, union

from whenabouts.accounts.handles import ChannelHandle, find_users_by_handles
from whenabouts.accounts.models import ChannelLink, User
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import ParticipantStatus
from whenabouts.scheduling.events import publish_change
from whenabouts.scheduling.letters import assign_letters
from whenabouts.scheduling.loading import load_request
from whenabouts.scheduling.models import Participant, SchedulingRequest, SlotResponse
from whenabouts.scheduling.options import update_ranking

_IS_GUEST = and_(Participant.user_id.is_(None), Participant.handle.is_not(None))


def build_guest_condition(handles: Collection[ChannelHandle]) -> ColumnElement[bool]:
    """Match the requests that have a guest with one of `handles`."""
    has_handle = tuple_(Participant.channel, Participant.handle).in_(handles)
    return SchedulingRequest.id.in_(select(Participant.request_id).where(_IS_GUEST, has_handle))


def build_unclaimed_condition() -> ColumnElement[bool]:
    """Match the requests that have a guest whose handle now belongs to an account."""
    guests = select(Participant.request_id).where(_IS_GUEST)
    has_phone = and_(Participant.channel == ChannelType.SMS, User.phone == Participant.handle)
    has_link = and_(
        ChannelLink.type == Participant.channel, ChannelLink.external_handle == Participant.handle
    )
    return SchedulingRequest.id.in_(
        union(guests.join(User, has_phone), guests.join(ChannelLink, has_link))
    )


def claim_guests(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    """Turn the locked request's guests who have an account into members."""
    guests = {
        (item.channel, item.handle): item
        for item in request.invitees
        if item.user_id is None and item.channel and item.handle
    }
    claimed = []
    for handle, user in find_users_by_handles(unit_of_work, guests).items():
        guest = guests[handle]
        if duplicate := next((p for p in request.participants if p.user_id == user.id), None):
            _merge_reply(guest, duplicate)
            request.participants.remove(guest)
        else:
            guest.user_id = user.id
            claimed.append(guest)

    load_request(unit_of_work, request.id)  # Loads the new members' accounts and blocks.
    if request.ends_at > unit_of_work.now:
        assign_letters(unit_of_work, request, claimed)
        update_ranking(unit_of_work, request)
    publish_change(unit_of_work, request)


def _merge_reply(source: Participant, target: Participant) -> None:
    """Keep the reply that `source` gave, unless `target` gave one too."""
    if target.status is ParticipantStatus.INVITED and source.status is not target.status:
        target.status, target.attends = source.status, source.attends
        target.responses = [
            SlotResponse(start=item.start, end=item.end, is_available=item.is_available)
            for item in source.responses
        ]
