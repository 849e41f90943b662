"""The organizer's changes to a request. Each function takes a locked request."""

from collections.abc import Sequence
from dataclasses import replace

from whenabouts.core.events import Event, EventType
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.creation import apply_fields, load_organizer_profile
from whenabouts.scheduling.enums import UNDECIDED_STATUSES, RequestStatus
from whenabouts.scheduling.events import publish_change
from whenabouts.scheduling.inputs import Invitee, RequestFields
from whenabouts.scheduling.limits import consume_search
from whenabouts.scheduling.loading import load_request, require_status
from whenabouts.scheduling.messaging import send_messages
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.options import clear_options
from whenabouts.scheduling.outcomes import announce_outcome, require_upcoming_meeting
from whenabouts.scheduling.participants import build_participants, set_invitees
from whenabouts.scheduling.search import start_search
from whenabouts.scheduling.time_filters import get_requested_filter
from whenabouts.scheduling.validation import get_local_date, validate_fields, validate_title
from whenabouts.scheduling.wording import messages


def update_request(
    unit_of_work: UnitOfWork,
    request: SchedulingRequest,
    fields: RequestFields,
    invitees: Sequence[Invitee] | None = None,
    *,
    forces_search: bool = False,
) -> None:
    """Apply an edit, and search again if it can affect the options. None keeps the invitees."""
    require_status(request, unit_of_work.now, *UNDECIDED_STATUSES)
    today = get_local_date(unit_of_work.now, request.time_zone)
    validate_fields(fields, today=today, current_range_start=request.range_start)
    if fields.profile_id != request.profile_id and request.organizer.user:
        profile = load_organizer_profile(unit_of_work, request.organizer.user, fields.profile_id)
        fields = replace(fields, profile_id=profile.id)

    previous_invitees = request.invitees
    if invitees is not None:
        set_invitees(unit_of_work, request, build_participants(unit_of_work, request, invitees))
    requires_search = (
        forces_search
        or set(request.invitees) != set(previous_invitees)
        or _get_search_criteria(fields) != _get_search_criteria(RequestFields.from_request(request))
    )
    if requires_search:
        consume_search(unit_of_work, request)
        start_search(unit_of_work, request)
    has_new_duration = fields.duration_minutes != request.duration_minutes
    apply_fields(request, fields)

    _notify_removed(
        unit_of_work, request, [item for item in previous_invitees if item not in request.invitees]
    )
    load_request(unit_of_work, request.id)  # Loads the new participants' relationships.
    if has_new_duration:
        clear_options(request)
    publish_change(unit_of_work, request)


def rerun_search(
    unit_of_work: UnitOfWork, request: SchedulingRequest, fields: RequestFields | None = None
) -> None:
    """Search again, with `fields` if given. A search that is already running is left alone."""
    update_request(
        unit_of_work,
        request,
        fields or RequestFields.from_request(request),
        forces_search=request.status is not RequestStatus.SEARCHING,
    )


def update_details(
    unit_of_work: UnitOfWork,
    request: SchedulingRequest,
    *,
    title: str,
    location: str | None,
    note: str | None,
) -> None:
    """Change the title, location and note, which is also possible once a time is chosen."""
    if request.status is not RequestStatus.SCHEDULED:
        fields = RequestFields.from_request(request)
        update_request(
            unit_of_work, request, replace(fields, title=title, location=location, note=note)
        )
        return
    require_upcoming_meeting(request, unit_of_work.now)
    validate_title(title)
    if (title, location, note) == (request.title, request.location, request.note):
        return

    has_new_location = location is not None and location != request.location
    request.title, request.location, request.note = title, location, note
    request.event_sequence += 1
    if has_new_location:
        consume_search(unit_of_work, request)  # Limits the messages that edits can cause.
        announce_outcome(unit_of_work, request, [item for item in request.invitees if item.attends])
    else:
        publish_change(unit_of_work, request)


def _get_search_criteria(fields: RequestFields) -> object:
    return replace(fields, title="", location=None, note=None), get_requested_filter(fields)


def _notify_removed(
    unit_of_work: UnitOfWork, request: SchedulingRequest, removed: Sequence[Participant]
) -> None:
    invited = [item for item in removed if item.has_access and not item.is_muted]
    text = messages.build_removal(request)
    recipients = [item for item in invited if not item.has_declined]
    send_messages(unit_of_work, request, recipients, lambda *_: text, supersedes=True)
    if user_ids := [item.user_id for item in invited if item.user_id]:
        unit_of_work.publish(user_ids, Event(type=EventType.REQUEST_UPDATED, request_id=request.id))
