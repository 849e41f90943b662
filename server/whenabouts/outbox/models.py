from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from whenabouts.core.database import Base, Entity
from whenabouts.providers.channels.protocol import ChannelType, DeliveryFailure


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    DROPPED = "dropped"


class OutboundMessage(Entity):
    """Erasure leaves `handle`, `recipient_hash` and `text` empty."""

    __tablename__ = "outbound_messages"
    __table_args__ = (
        Index(None, "recipient_hash", "sequence_number"),
        Index(None, "recipient_hash", postgresql_where="status = 'pending'"),
        Index(None, "created_at", postgresql_where="handle <> ''"),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    """The order in which each recipient's messages are delivered."""
    channel: Mapped[ChannelType]
    handle: Mapped[str]
    recipient_hash: Mapped[str]
    text: Mapped[str]
    supersede_key: Mapped[str | None]
    reference_id: Mapped[UUID | None] = mapped_column(index=True)
    bypasses_opt_out: Mapped[bool]
    created_at: Mapped[datetime]

    status: Mapped[DeliveryStatus]
    failure: Mapped[DeliveryFailure | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime]
    provider_message_id: Mapped[str | None] = mapped_column(index=True)
    failure_report_count: Mapped[int] = mapped_column(default=0)
    """How often the provider accepted the message and later reported it undelivered."""


class OptOut(Base):
    __tablename__ = "opt_outs"

    recipient_hash: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
