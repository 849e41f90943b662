from datetime import datetime
from typing import TypedDict
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from whenabouts.core.database import Entity


class StoredWindow(TypedDict):
    """Weekday 0 is Monday. Times are "HH:mm"; an end that is not after the start is next day."""

    weekday: int
    start: str
    end: str


class Profile(Entity):
    __tablename__ = "profiles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    time_zone: Mapped[str]
    windows: Mapped[list[StoredWindow]] = mapped_column(JSONB)
    min_notice_hours: Mapped[int]
    buffer_minutes: Mapped[int]
    max_per_day: Mapped[int]
    skips_holidays: Mapped[bool]
    created_at: Mapped[datetime]
