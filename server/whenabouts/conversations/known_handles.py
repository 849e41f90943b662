"""The handles on a channel from which the service can expect a message."""

from collections.abc import Sequence

from sqlalchemy import func, select, union_all

from whenabouts.accounts.models import ChannelLink
from whenabouts.conversations.models import InboundMessage
from whenabouts.outbox.models import DeliveryStatus, OutboundMessage
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork


def load_known_handles(
    unit_of_work: UnitOfWork, channel: ChannelType, *, max_count: int
) -> Sequence[str]:
    """Return those that have a link or a stored message, the most recently active first."""
    activity = union_all(
        select(
            ChannelLink.external_handle.label("handle"), ChannelLink.connected_at.label("time")
        ).where(ChannelLink.type == channel),
        select(InboundMessage.from_handle, InboundMessage.received_at).where(
            InboundMessage.channel == channel
        ),
        select(OutboundMessage.handle, OutboundMessage.created_at).where(
            OutboundMessage.channel == channel,
            OutboundMessage.status == DeliveryStatus.SENT,
            OutboundMessage.handle != "",
        ),
    ).subquery()
    return unit_of_work.session.scalars(
        select(activity.c.handle)
        .group_by(activity.c.handle)
        .order_by(func.max(activity.c.time).desc())
        .limit(max_count)
    ).all()
