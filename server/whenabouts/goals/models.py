from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from whenabouts.core.database import Base


class GoalMetric(StrEnum):
    COUNT = "count"
    HOURS = "hours"


class Goal(Base):
    """One month's target. Progress is derived from the scheduled requests on every read."""

    __tablename__ = "goals"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    month: Mapped[date] = mapped_column(primary_key=True)
    """The first day of the month."""
    metric: Mapped[GoalMetric]
    target: Mapped[int]
