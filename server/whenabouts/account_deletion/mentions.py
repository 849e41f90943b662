"""Erases a user from other people's messages and drafts.

A text can name the user by a nickname or an earlier name, so no search finds every mention.
Instead, the finished messages of everyone who planned with the user lose their text. Nothing
reads such a text again. Messages of anyone else are searched for the user's handles and email.
"""

import re
from collections.abc import Collection

import phonenumbers
from sqlalchemy import ARRAY, ColumnElement, Text, any_, cast, delete, or_, select, tuple_, update
from sqlalchemy.orm import InstrumentedAttribute

from whenabouts.accounts.handles import ChannelHandle
from whenabouts.accounts.models import ChannelLink, User
from whenabouts.contacts.models import SavedContact
from whenabouts.conversations.erasure import erase_expired_messages
from whenabouts.conversations.models import InboundMessage, RequestDraft
from whenabouts.outbox.erasure import erase_messages
from whenabouts.outbox.models import DeliveryStatus, OutboundMessage
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.models import Participant

DIGIT_SEPARATOR_PATTERN = r"\D{0,3}"


def erase_mentions(
    unit_of_work: UnitOfWork, user: User, handles: Collection[ChannelHandle]
) -> None:
    """Call it while the user's participations and the contacts that hold `handles` exist."""
    pattern = _build_mention_pattern(user, handles)
    peer_handles = _load_peer_handles(unit_of_work, user, handles)

    is_to_peer = _match_handles(OutboundMessage.channel, OutboundMessage.handle, peer_handles)
    erase_messages(
        unit_of_work,
        (OutboundMessage.status != DeliveryStatus.PENDING)
        & (OutboundMessage.handle != "")
        & (is_to_peer | OutboundMessage.text.regexp_match(pattern, flags="i")),
    )
    # The rows stay, so that a provider's repeated delivery is still recognized.
    is_from_peer = _match_handles(InboundMessage.channel, InboundMessage.from_handle, peer_handles)
    unit_of_work.session.execute(
        update(InboundMessage)
        .where(
            InboundMessage.handled_at.is_not(None),
            is_from_peer | InboundMessage.text.regexp_match(pattern, flags="i"),
        )
        .values(text="")
    )
    unit_of_work.session.execute(
        delete(RequestDraft).where(cast(RequestDraft.parts, Text).regexp_match(pattern, flags="i"))
    )
    erase_expired_messages(unit_of_work)


def _match_handles(
    channel_column: InstrumentedAttribute[ChannelType],
    handle_column: InstrumentedAttribute[str],
    handles: Collection[ChannelHandle],
) -> ColumnElement[bool]:
    """Pass one array a channel. An `IN` list of thousands of pairs exceeds PostgreSQL's stack."""
    conditions = []
    for channel in ChannelType:
        values = [handle for handle_channel, handle in handles if handle_channel == channel]
        conditions.append(
            (channel_column == channel) & (handle_column == any_(cast(values, ARRAY(Text))))
        )
    return or_(*conditions)


def _build_mention_pattern(user: User, handles: Collection[ChannelHandle]) -> str:
    patterns = [str(user.id), *(_build_handle_pattern(*handle) for handle in handles)]
    if user.email:
        patterns.append(re.escape(user.email))
    return "|".join(patterns)


def _build_handle_pattern(channel: ChannelType, handle: str) -> str:
    """Match a phone number with any punctuation, or a user id without its workspace prefix."""
    if channel is ChannelType.SMS:
        return DIGIT_SEPARATOR_PATTERN.join(str(phonenumbers.parse(handle).national_number))
    return re.escape(handle.rpartition(":")[2])


def _load_peer_handles(
    unit_of_work: UnitOfWork, user: User, handles: Collection[ChannelHandle]
) -> set[ChannelHandle]:
    """Return the handles of those who share a request or a saved contact with the user."""
    shares_request = Participant.request_id.in_(
        select(Participant.request_id).where(Participant.user_id == user.id).correlate(None)
    )
    has_saved_user = tuple_(SavedContact.channel, SavedContact.handle).in_(handles)
    participant_ids = select(Participant.user_id).where(shares_request)
    peer_ids = participant_ids.union(select(SavedContact.user_id).where(has_saved_user))
    queries = [
        select(ChannelLink.type, ChannelLink.external_handle).where(
            ChannelLink.user_id.in_(peer_ids)
        ),
        select(Participant.channel, Participant.handle).where(shares_request),
        select(SavedContact.channel, SavedContact.handle).where(SavedContact.user_id == user.id),
    ]
    rows = [row for query in queries for row in unit_of_work.session.execute(query)]
    phone_numbers = unit_of_work.session.scalars(select(User.phone).where(User.id.in_(peer_ids)))
    return {
        *((channel, handle) for channel, handle in rows if channel and handle),
        *((ChannelType.SMS, phone_number) for phone_number in phone_numbers if phone_number),
    }
