from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from whenabouts.core.database import Base, Entity
from whenabouts.providers.channels.protocol import ChannelType

# The margin below the promised 30 days covers an outage of the workers.
ERASURE_DELAY = timedelta(days=28)


@dataclass(eq=False, repr=False)
class UserView:
    """The columns of `User` that decide how they appear to other people."""

    id: UUID
    display_name: str
    photo_id: UUID | None
    default_profile_id: UUID | None
    deletion_requested_at: datetime | None

    @property
    def photo_path(self) -> str | None:
        return f"/photos/{self.photo_id}" if self.photo_id else None


class User(Entity, UserView):
    __tablename__ = "users"

    display_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None] = mapped_column(unique=True)
    """Signs the user in, and is the handle of their SMS link if they have one."""
    email: Mapped[str | None] = mapped_column(unique=True)
    photo_id: Mapped[UUID | None] = mapped_column(unique=True)
    default_profile_id: Mapped[UUID | None]
    """Null until onboarding has created the first profile."""
    holiday_region: Mapped[str | None]
    """An ISO 3166 country code, optionally with a subdivision: "US" or "GB-SCT"."""
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None]

    @property
    def is_onboarded(self) -> bool:
        return self.default_profile_id is not None

    @property
    def erasure_date(self) -> datetime | None:
        return self.deletion_requested_at + ERASURE_DELAY if self.deletion_requested_at else None


class AuthSession(Entity):
    """One signed-in device. A token is valid only while its session exists."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class ChannelLink(Entity):
    """A handle that its user has proved to own. Unverified handles are never stored."""

    __tablename__ = "channel_links"
    __table_args__ = (
        UniqueConstraint("type", "external_handle"),
        UniqueConstraint("user_id", "type"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[ChannelType]
    external_handle: Mapped[str]
    label: Mapped[str]
    """How the user knows this handle: the number, or their name on Slack or Discord."""
    connected_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "blocks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]


class VerificationCode(Entity):
    """A code that was sent to a phone number or email address. The row identifies nobody."""

    __tablename__ = "verification_codes"

    destination_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class OAuthAttempt(Entity):
    """An authorization that a user has started at a provider and not yet completed."""

    __tablename__ = "oauth_attempts"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[str]
    state_hash: Mapped[str] = mapped_column(unique=True)
    encrypted_code_verifier: Mapped[bytes]
    return_url: Mapped[str]
    expires_at: Mapped[datetime]
