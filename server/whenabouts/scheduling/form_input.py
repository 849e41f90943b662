"""Converts the app's request form into the values that the services take."""

from datetime import time
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import aliased, joinedload

from whenabouts.accounts.handles import load_channel_links
from whenabouts.accounts.models import User
from whenabouts.contacts.models import SavedContact
from whenabouts.core.errors import ServiceUnavailableError
from whenabouts.core.phone_numbers import get_region_code, normalize_phone_number
from whenabouts.message_parser.presets import TIME_OF_DAY_PRESETS, StartTimeRange, TimeOfDay
from whenabouts.providers.channels.protocol import (
    ChannelType,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.errors import InvalidParticipantError, InvalidRequestFieldError
from whenabouts.scheduling.inputs import Invitee, RequestFields
from whenabouts.scheduling.models import Participant
from whenabouts.scheduling.names import get_name
from whenabouts.scheduling.request_schemas import ParticipantInput, RequestInput, TimeOfDayChoice
from whenabouts.scheduling.time_filters import ANY_START_TIME


def build_fields(form: RequestInput, *, ignores_usual_hours: bool = False) -> RequestFields:
    start_filter = _get_start_filter(form)
    return RequestFields(
        title=form.title,
        location=form.location or None,
        note=form.note or None,
        profile_id=form.profile_id,
        duration_minutes=form.duration_minutes,
        range_start=form.range_start,
        range_end=form.range_end,
        earliest_start_time=start_filter.earliest_start_time,
        latest_start_time=start_filter.latest_start_time,
        weekdays=sorted(set(form.weekdays)) if form.weekdays else None,
        is_any_time=form.time_of_day is TimeOfDayChoice.ANY,
        ignores_usual_hours=ignores_usual_hours,
    )


def resolve_invitees(
    unit_of_work: UnitOfWork, organizer: User, form: RequestInput, request_id: UUID
) -> list[Invitee]:
    """Resolve what was typed to canonical handles. It can call Slack and Discord."""
    region_code = (
        form.region_code
        or (get_region_code(organizer.phone) if organizer.phone else None)
        or next(iter(unit_of_work.settings.sms_country_codes), None)
    )
    invitees = []
    for index, entry in enumerate(form.participants):
        field = f"participants.{index}.handle"
        if entry.participant_id:
            invitee = _resolve_participant(unit_of_work, organizer, entry, request_id, field)
        elif not entry.handle:
            raise InvalidParticipantError(user_message="Add a number or a handle.", field=field)
        elif entry.channel is ChannelType.SMS:
            number = normalize_phone_number(entry.handle, region_code=region_code, field=field)
            invitee = Invitee(name=entry.name, channel=ChannelType.SMS, handle=number)
        else:
            invitee = _resolve_chat_handle(unit_of_work, organizer, entry, entry.handle, field)
        invitees.append(invitee)
    return invitees


def _get_start_filter(form: RequestInput) -> StartTimeRange:
    if form.time_of_day in (TimeOfDayChoice.AUTOMATIC, TimeOfDayChoice.ANY):
        return ANY_START_TIME
    if form.time_of_day is not TimeOfDayChoice.CUSTOM:
        return TIME_OF_DAY_PRESETS[TimeOfDay(form.time_of_day)]
    earliest, latest = form.earliest_start_time, form.latest_start_time
    if not (earliest or latest):
        raise InvalidRequestFieldError(
            "time_of_day=custom has no start times",
            user_message="Pick an earliest or a latest start.",
            field="earliestStartTime",
        )
    return StartTimeRange(
        time.fromisoformat(earliest) if earliest else None,
        time.fromisoformat(latest) if latest else None,
    )


def _resolve_participant(
    unit_of_work: UnitOfWork, organizer: User, entry: ParticipantInput, request_id: UUID, field: str
) -> Invitee:
    """Resolve a person from a request that the organizer is in, revealing no new handle."""
    viewer = aliased(Participant)
    row = unit_of_work.session.execute(
        select(Participant, viewer)
        .join(viewer, viewer.request_id == Participant.request_id)
        .where(Participant.id == entry.participant_id, viewer.user_id == organizer.id)
        .options(joinedload(Participant.user))
    ).first()
    if row is not None and row[1].has_access:
        participant, viewer_participant = row
        if participant.request_id == request_id:
            return Invitee(participant_id=participant.id)
        if viewer_participant.is_organizer and participant.handle:
            return Invitee(
                name=participant.name,
                channel=participant.channel,
                handle=participant.handle,
                time_zone=None if participant.user_id else participant.time_zone,
            )
        if participant.visible_user:
            return Invitee(name=get_name(participant), user_id=participant.user_id)
    raise InvalidParticipantError(
        f"participant_id={entry.participant_id} has no handle that the organizer may use",
        user_message="Add this person again with their number or handle.",
        field=field,
    )


def _resolve_chat_handle(
    unit_of_work: UnitOfWork, organizer: User, entry: ParticipantInput, handle: str, field: str
) -> Invitee:
    is_saved = exists().where(
        SavedContact.user_id == organizer.id,
        SavedContact.channel == entry.channel,
        SavedContact.handle == handle,
    )
    if unit_of_work.session.scalar(select(is_saved)):
        return Invitee(name=entry.name, channel=entry.channel, handle=handle)

    label = entry.channel.capitalize()
    link = load_channel_links(unit_of_work, organizer.id).get(entry.channel)
    channel = unit_of_work.providers.channels.get(entry.channel)
    if link is None or channel is None:
        message = f"Connect {label} to invite people there."
        raise InvalidParticipantError(user_message=message, field=field)
    workspace_prefix = link.external_handle.rpartition(":")[0] + ":"
    name = handle.removeprefix("@").removeprefix(workspace_prefix)
    try:
        people = channel.find_people(link.external_handle, name) if name else []
    except TransientChannelError as error:
        raise ServiceUnavailableError(f"channel={entry.channel} is unavailable") from error
    except PermanentChannelError as error:
        message = f"Reconnect {label} in Settings to invite people there."
        raise InvalidParticipantError(user_message=message, field=field) from error

    if len(people) == 1:
        person = people[0]
        has_own_name = entry.name and entry.name.removeprefix("@") != name
        return Invitee(
            name=entry.name if has_own_name else person.display_name,
            channel=entry.channel,
            handle=person.handle,
            time_zone=person.time_zone,
        )
    if people:
        message = f"{len(people)} people on {label} match “{name}”. Use their full name or handle."
    else:
        message = f"We couldn’t find “{name}” among the people you share {label} with."
    raise InvalidParticipantError(f"match_count={len(people)}", user_message=message, field=field)
