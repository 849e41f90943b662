from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from whenabouts.core.database import Entity
from whenabouts.providers.channels.protocol import ChannelType


class SavedContact(Entity):
    """A name and handle that an organizer has used."""

    __tablename__ = "saved_contacts"
    __table_args__ = (UniqueConstraint("user_id", "channel", "handle"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    """Empty if the organizer gave only a handle."""
    channel: Mapped[ChannelType]
    handle: Mapped[str] = mapped_column(index=True)
    last_used_at: Mapped[datetime]
