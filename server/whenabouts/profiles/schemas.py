from typing import Annotated
from uuid import UUID

from pydantic import Field

from whenabouts.core.schemas import SINGLE_LINE, ApiModel, TimeZoneName

ClockTime = Annotated[str, Field(pattern="^([01][0-9]|2[0-3]):[0-5][0-9]$", max_length=5)]


class AvailabilityWindow(ApiModel):
    """Weekday 0 is Monday. An `end` that is not after `start` is on the next day."""

    weekday: int = Field(ge=0, le=6)
    start: ClockTime
    end: ClockTime


class ProfileInput(ApiModel):
    name: Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]
    time_zone: TimeZoneName
    windows: list[AvailabilityWindow] = Field(min_length=1)
    min_notice_hours: int = Field(ge=0, le=168)
    buffer_minutes: int = Field(ge=0, le=60)
    max_per_day: int = Field(ge=1, le=10)
    skips_holidays: bool


class Profile(ProfileInput):
    id: UUID
    is_default: bool
