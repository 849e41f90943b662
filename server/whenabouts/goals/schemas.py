from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationInfo, field_validator

from whenabouts.core.schemas import ApiModel
from whenabouts.goals.models import GoalMetric
from whenabouts.scheduling.response_schemas import PersonSummary

MAX_COUNT_TARGET = 60
MAX_HOURS_TARGET = 100
MONTH_PATTERN = r"^2[0-9]{3}-(0[1-9]|1[0-2])$"


class GoalTarget(ApiModel):
    metric: GoalMetric
    target: Annotated[int, Field(ge=1, le=MAX_HOURS_TARGET)] = Field(
        description=f"Up to {MAX_COUNT_TARGET} get-togethers, or {MAX_HOURS_TARGET} hours."
    )

    @field_validator("target")
    @classmethod
    def _validate_count_target(cls, target: int, info: ValidationInfo) -> int:
        if info.data.get("metric") is GoalMetric.COUNT and target > MAX_COUNT_TARGET:
            raise ValueError(f"A goal can be up to {MAX_COUNT_TARGET} get-togethers.")
        return target


class GoalMonth(ApiModel):
    month: str = Field(pattern=MONTH_PATTERN, description="YYYY-MM")
    goal: GoalTarget | None
    meeting_count: int
    meeting_hours: float
    progress: float = Field(description="In the goal's metric; `meetingCount` with no goal.")
    is_met: bool


class CountedRequest(ApiModel):
    id: UUID = Field(description="The request's id.")
    title: str
    start: AwareDatetime
    end: AwareDatetime
    attendee_count: int
    people: list[PersonSummary] = Field(description="The first few attendees.")


class GoalOverview(ApiModel):
    time_zone: str = Field(description="The default profile's zone, which decides the months.")
    current: GoalMonth
    days_left: int = Field(description="Days after today in the current month; 0 on its last day.")
    history: list[GoalMonth] = Field(description="12 months, oldest first, ending with `current`.")
    suggested_goal: GoalTarget | None = Field(
        description="The latest earlier goal in `history`, while the current month has none."
    )
    requests: list[CountedRequest] = Field(
        description=f"The current month's first {MAX_COUNT_TARGET}, by start."
    )
