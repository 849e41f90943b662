"""Sets and removes a month's goal."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from whenabouts.goals.models import Goal
from whenabouts.goals.schemas import GoalTarget
from whenabouts.runtime.unit_of_work import UnitOfWork


def upsert_goal(unit_of_work: UnitOfWork, user_id: UUID, month: date, goal: GoalTarget) -> None:
    values = goal.model_dump()
    unit_of_work.session.execute(
        insert(Goal)
        .values(user_id=user_id, month=month, **values)
        .on_conflict_do_update(index_elements=[Goal.user_id, Goal.month], set_=values)
    )


def remove_goal(unit_of_work: UnitOfWork, user_id: UUID, month: date) -> None:
    unit_of_work.session.execute(delete(Goal).where(Goal.user_id == user_id, Goal.month == month))
