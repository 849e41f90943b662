from typing import Annotated

from fastapi import APIRouter, Path

from whenabouts.accounts.dependencies import CurrentUser
from whenabouts.goals.months import parse_month
from whenabouts.goals.overview import load_overview
from whenabouts.goals.schemas import MONTH_PATTERN, GoalOverview, GoalTarget
from whenabouts.goals.service import remove_goal, upsert_goal
from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter(prefix="/goals", tags=["goals"])

MonthPath = Annotated[str, Path(pattern=MONTH_PATTERN, max_length=7, description="YYYY-MM")]


@router.get("")
def get_goal_overview(user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> GoalOverview:
    return load_overview(unit_of_work, user)


@router.put("/{month}")
def save_goal(
    month: MonthPath, body: GoalTarget, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> GoalOverview:
    """Create or replace the month's goal."""
    upsert_goal(unit_of_work, user.id, parse_month(month), body)
    return load_overview(unit_of_work, user)


@router.delete("/{month}")
def delete_goal(
    month: MonthPath, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> GoalOverview:
    remove_goal(unit_of_work, user.id, parse_month(month))
    return load_overview(unit_of_work, user)
