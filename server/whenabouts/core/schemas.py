"""The base of every API schema, and field types that several features share."""

import zoneinfo
from functools import cache
from typing import Annotated

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

from whenabouts.core.text import contains_link, normalize_line


class ApiModel(BaseModel):
    """Has snake_case fields in Python and camelCase fields in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] = {}
    people: list[str] = []


def _normalize_input_line(value: object) -> object:
    return normalize_line(value) if isinstance(value, str) else value


def _reject_link(text: str) -> str:
    if contains_link(text):
        raise ValueError("Links aren’t allowed here.")
    return text


@cache
def _load_time_zone_names() -> set[str]:
    return zoneinfo.available_timezones()


def _validate_time_zone(name: str) -> str:
    if name not in _load_time_zone_names():
        raise ValueError("Pick a time zone from the list.")
    return name


# Markers for `Annotated[str, Field(min_length=..., max_length=...), SINGLE_LINE, NO_LINKS]`.
SINGLE_LINE = BeforeValidator(_normalize_input_line)
NO_LINKS = AfterValidator(_reject_link)

TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]
