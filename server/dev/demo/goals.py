"""A year of goals for the demo organizer."""

from uuid import UUID

from dev.demo.people import TIME_ZONE
from whenabouts.goals.models import GoalMetric
from whenabouts.goals.months import add_months
from whenabouts.goals.schemas import GoalTarget
from whenabouts.goals.service import upsert_goal
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.validation import get_local_date

MONTHLY_TARGETS = [2, 2, 3, 3, 3, 3, 3, 3, 3, 4, 4, 4]
"""Get-togethers, oldest first, ending with the current month."""


def add_goals(runtime: Runtime, user_id: UUID) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        current_month = get_local_date(unit_of_work.now, TIME_ZONE).replace(day=1)
        for months_ago, target in enumerate(reversed(MONTHLY_TARGETS)):
            goal = GoalTarget(metric=GoalMetric.COUNT, target=target)
            upsert_goal(unit_of_work, user_id, add_months(current_month, -months_ago), goal)
