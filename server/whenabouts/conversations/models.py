from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from whenabouts.core.database import Base, Entity
from whenabouts.providers.channels.protocol import ChannelType


class MessageError(StrEnum):
    RATE_LIMIT_EXCEEDED = "inbound_rate_limit_exceeded"
    TOO_LONG = "too_long"
    INTERNAL_ERROR = "internal_error"
    NO_ACCOUNT = "no_account"
    DELETION_PENDING = "deletion_pending"
    MISSING_PARTS = "missing_parts"
    UNRESOLVED_NAME = "unresolved_name"
    INVALID_REPLY = "invalid_reply"
    NO_MATCHING_PARTICIPATION = "no_matching_participation"
    NOT_UNDERSTOOD = "not_understood"
    STALE = "stale"
    REPEATED = "repeated"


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
    parsed_request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("scheduling_requests.id", ondelete="SET NULL"), index=True
    )
    """The request that the message created."""
    error: Mapped[str | None]
    """A `MessageError`, or the code of the parser or service that refused the message."""


class RequestDraft(Base):
    """A request that awaits the answer to a question about its parts or people."""

    __tablename__ = "request_drafts"

    channel: Mapped[ChannelType] = mapped_column(primary_key=True)
    handle: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    parts: Mapped[dict[str, Any]] = mapped_column(JSONB)
    """A serialized `RequestParts`."""
    updated_at: Mapped[datetime]


class PendingQuestion(Base):
    """A reply or command that is deferred until its sender names a request or confirms."""

    __tablename__ = "pending_questions"

    channel: Mapped[ChannelType] = mapped_column(primary_key=True)
    handle: Mapped[str] = mapped_column(primary_key=True)
    prompt: Mapped[str]
    deferred_text: Mapped[str]
    deferred_at: Mapped[datetime]
    """When `deferred_text` was received, which decides the list that its numbers refer to."""
    request_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("scheduling_requests.id", ondelete="CASCADE"), index=True
    )
    """Set for a confirmation, and null while the question is which request was meant."""
    expires_at: Mapped[datetime]
