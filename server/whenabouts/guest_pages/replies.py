"""Applies a form of the page through the services that messages and the app use."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel, TypeAdapter, ValidationError

from whenabouts.core.errors import InvalidInputError
from whenabouts.core.schemas import TimeZoneName
from whenabouts.core.text import contains_link, normalize_line
from whenabouts.guest_pages.access import load_linked_participation
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.errors import OptionsChangedError
from whenabouts.scheduling.inputs import MAX_NAME_LENGTH
from whenabouts.scheduling.responses import (
    decline_request,
    join_request,
    record_response,
    update_guest_details,
)

_TIME_ZONE_ADAPTER: TypeAdapter[str] = TypeAdapter(TimeZoneName)


class ReplyAction(StrEnum):
    PICK = "pick"
    PICK_NONE = "pick_none"
    DECLINE = "decline"
    JOIN = "join"
    RENAME = "rename"


class ReplyForm(BaseModel):
    """Accepts any text, so that a refusal can show the page again with what was entered."""

    action: str = ""
    slot_ids: list[str] = []
    options_version: str = ""
    name: str = ""
    time_zone: str = ""


class InvalidNameError(InvalidInputError):
    code = "invalid_name"
    field = "name"


class NothingPickedError(InvalidInputError):
    code = "nothing_picked"
    user_message = "Pick at least one time, or tap “None work”."


def apply_reply(unit_of_work: UnitOfWork, token: str, form: ReplyForm) -> None:
    request, participant = load_linked_participation(unit_of_work, token, lock=True)
    unit_of_work.runtime.rate_limiter.consume(
        unit_of_work.settings.inbound_messages_per_sender_limit,
        scope="guest_page_replies",
        key=str(participant.id),
        user_message="That’s a lot of changes at once. Please try again in a minute.",
    )
    update_guest_details(
        unit_of_work,
        request,
        participant,
        name=_parse_name(form),
        time_zone=_parse_time_zone(form.time_zone),
    )
    match form.action:
        case ReplyAction.PICK | ReplyAction.PICK_NONE:
            slot_ids, version = _parse_picks(form)
            record_response(unit_of_work, request, participant, slot_ids, options_version=version)
        case ReplyAction.DECLINE:
            decline_request(unit_of_work, request, participant)
        case ReplyAction.JOIN:
            join_request(unit_of_work, request, participant)
        case ReplyAction.RENAME:
            pass
        case _:
            raise InvalidInputError("action is not a ReplyAction")


def _parse_name(form: ReplyForm) -> str:
    name = normalize_line(form.name)
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidNameError(user_message=f"Use at most {MAX_NAME_LENGTH} characters.")
    if contains_link(name):
        raise InvalidNameError(user_message="Links aren’t allowed here.")
    if not name and form.action == ReplyAction.RENAME:
        raise InvalidNameError(user_message="Enter your name.")
    return name


def _parse_time_zone(name: str) -> str | None:
    """A browser can report no zone or an unknown one, which must not cost the reply."""
    try:
        return _TIME_ZONE_ADAPTER.validate_python(name)
    except ValidationError:
        return None


def _parse_picks(form: ReplyForm) -> tuple[list[UUID], int]:
    slot_ids = form.slot_ids if form.action == ReplyAction.PICK else []
    if form.action == ReplyAction.PICK and not slot_ids:
        raise NothingPickedError()
    try:
        return [UUID(slot_id) for slot_id in slot_ids], int(form.options_version)
    except ValueError:
        raise OptionsChangedError("slot_ids or options_version is malformed") from None
