"""The frames of the socket. OpenAPI has no notation for one, so they are exported separately."""

from typing import Any, Literal

from pydantic import Field
from pydantic.json_schema import models_json_schema

from whenabouts.core.events import Event
from whenabouts.core.schemas import ApiModel


class SocketAuthentication(ApiModel):
    """The client's first frame on `/events`."""

    token: str = Field(max_length=2048)


class SocketReady(ApiModel):
    """The server's first frame on `/events`. Every later one is an `Event`."""

    type: Literal["ready"] = "ready"


def build_frame_schemas() -> dict[str, Any]:
    """Return the entries to add to `components.schemas` of the OpenAPI document."""
    _, document = models_json_schema(
        [
            (SocketAuthentication, "validation"),
            (SocketReady, "serialization"),
            (Event, "serialization"),
        ],
        ref_template="#/components/schemas/{model}",
    )
    schemas: dict[str, Any] = document["$defs"]
    return schemas
