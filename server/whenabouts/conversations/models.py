from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from whenabouts.core.database import Entity
from whenabouts.providers.channels.protocol import ChannelType


class InboundMessage(Entity):
    __tablename__ = "inbound_messages"
    __table_args__ = (
        UniqueConstraint("channel", "provider_message_id"),
        Index(None, "channel", "from_handle", "received_at"),
        Index(None, "sequence_number", postgresql_where="handled_at IS NULL"),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    """The order of arrival, in which each sender's messages are handled."""
    channel: Mapped[ChannelType]
    from_handle: Mapped[str]
    provider_message_id: Mapped[str]
    text: Mapped[str]
    received_at: Mapped[datetime] = mapped_column(index=True)
    handled_at: Mapped[datetime | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    parsed_request_id: Mapped[UUID | None]
    error: Mapped[str | None]
    """A `MessageError`, or the code of the `DomainError` that refused the message."""


class MessageError(StrEnum):
    RATE_LIMIT_EXCEEDED = "inbound_rate_limit_exceeded"
    TOO_LONG = "too_long"
    INTERNAL_ERROR = "internal_error"
