from datetime import datetime, timedelta
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from whenabouts.core.database import Base, Entity
from whenabouts.providers.calendars.protocol import CalendarProviderType

SYNC_TIMEOUT = timedelta(minutes=1)
"""A sync that has not reported back after this long is presumed to have crashed."""


class ConnectionStatus(StrEnum):
    OK = "ok"
    NEEDS_REAUTH = "needs_reauth"
    SYNCING = "syncing"


class SyncState(StrEnum):
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


class StoredCalendar(TypedDict):
    id: str
    name: str
    is_selected: bool


class CalendarConnection(Entity):
    """One Google or Microsoft account that a user has connected."""

    __tablename__ = "calendar_connections"
    __table_args__ = (UniqueConstraint("provider", "account_id", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    provider: Mapped[CalendarProviderType]
    account_id: Mapped[str]
    account_label: Mapped[str]
    calendars: Mapped[list[StoredCalendar]] = mapped_column(JSONB)
    included: Mapped[bool] = mapped_column(default=True)
    device_time_zone: Mapped[str]
    """Locates all-day events while the user has no profile."""
    created_at: Mapped[datetime]

    encrypted_refresh_token: Mapped[bytes]
    encrypted_access_token: Mapped[bytes]
    access_token_expires_at: Mapped[datetime]
    needs_reauth: Mapped[bool] = mapped_column(default=False)

    last_sync_at: Mapped[datetime | None]
    """When the sync that produced the stored blocks started."""
    synced_until: Mapped[datetime | None]
    """The end of the range that the stored blocks cover. Null while they are incomplete."""
    required_until: Mapped[datetime | None]
    """Never decreases, so that no sync drops a range that an earlier one was asked for."""
    sync_state: Mapped[SyncState | None]
    sync_started_at: Mapped[datetime | None]
    started_sync_number: Mapped[int] = mapped_column(default=0)
    stored_sync_number: Mapped[int] = mapped_column(default=0)
    """The result of a sync whose number is not greater than this is outdated."""

    @property
    def calendar_ids(self) -> list[str]:
        return [calendar["id"] for calendar in self.calendars if calendar["is_selected"]]

    def get_status(self, now: datetime) -> ConnectionStatus:
        if self.needs_reauth:
            return ConnectionStatus.NEEDS_REAUTH
        if (
            self.sync_state is SyncState.RUNNING
            and self.sync_started_at is not None
            and now < self.sync_started_at + SYNC_TIMEOUT
        ):
            return ConnectionStatus.SYNCING
        return ConnectionStatus.OK


class BusyBlock(Base):
    """A busy interval, with nothing else of the event. A connection's blocks never overlap."""

    __tablename__ = "busy_blocks"

    calendar_connection_id: Mapped[UUID] = mapped_column(
        ForeignKey("calendar_connections.id", ondelete="CASCADE"), primary_key=True
    )
    start: Mapped[datetime] = mapped_column(primary_key=True)
    end: Mapped[datetime]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
