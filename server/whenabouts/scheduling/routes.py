from dataclasses import replace
from uuid import UUID

from fastapi import APIRouter

from whenabouts.accounts.dependencies import CurrentUser
from whenabouts.runtime.dependencies import UnitOfWorkDependency
from whenabouts.scheduling import creation, editing, listing, outcomes, responses
from whenabouts.scheduling.details import build_detail
from whenabouts.scheduling.form_input import build_fields, resolve_invitees
from whenabouts.scheduling.inputs import RequestFields
from whenabouts.scheduling.loading import load_organized_request, load_participation, lock_request
from whenabouts.scheduling.request_schemas import (
    ChoiceInput,
    NewRequestInput,
    ReopenInput,
    RequestDetailsInput,
    RequestInput,
    RerunInput,
    ResponseInput,
)
from whenabouts.scheduling.response_schemas import EndedRequestPage, RequestDetail, RequestSummary
from whenabouts.scheduling.search_input import refresh_request_calendars

router = APIRouter(prefix="/requests", tags=["requests"])


@router.get("")
def list_active_requests(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser
) -> list[RequestSummary]:
    """Every request in the Open and Scheduled groups, in display order."""
    return listing.load_active_summaries(unit_of_work, user.id)


@router.get("/ended")
def list_ended_requests(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, cursor: UUID | None = None
) -> EndedRequestPage:
    """One page of the Expired and Past groups, latest first."""
    return listing.load_ended_page(unit_of_work, user.id, cursor)


@router.post("")
def create_request(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, body: NewRequestInput
) -> RequestDetail:
    """Repeating the call with the same `id` returns the request that it created."""
    request = creation.find_created_request(unit_of_work, user, body.id)
    if request is None:
        invitees = resolve_invitees(unit_of_work, user, body, body.id)
        request = creation.create_request(
            unit_of_work, user, build_fields(body), invitees, request_id=body.id
        )
    return build_detail(unit_of_work, request, request.organizer)


@router.get("/{request_id}")
def get_request(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, request_id: UUID
) -> RequestDetail:
    return build_detail(unit_of_work, *load_participation(unit_of_work, request_id, user.id))


@router.put("/{request_id}")
def update_request(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, request_id: UUID, body: RequestInput
) -> RequestDetail:
    """Send each participant to keep by `participantId`. The search reruns if it is affected."""
    load_organized_request(unit_of_work, request_id, user.id)
    invitees = resolve_invitees(unit_of_work, user, body, request_id)
    request = lock_request(unit_of_work, request_id)
    fields = build_fields(body, ignores_usual_hours=request.ignores_usual_hours)
    fields = replace(fields, profile_id=body.profile_id or request.profile_id)
    editing.update_request(unit_of_work, request, fields, invitees)
    return build_detail(unit_of_work, request, request.organizer)


@router.put("/{request_id}/details")
def update_request_details(
    unit_of_work: UnitOfWorkDependency,
    user: CurrentUser,
    request_id: UUID,
    body: RequestDetailsInput,
) -> RequestDetail:
    """Also works once scheduled; attendees are then told a new location."""
    request = load_organized_request(unit_of_work, request_id, user.id, lock=True)
    editing.update_details(
        unit_of_work,
        request,
        title=body.title,
        location=body.location or None,
        note=body.note or None,
    )
    return build_detail(unit_of_work, request, request.organizer)


@router.post("/{request_id}/search")
def rerun_search(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, request_id: UUID, body: RerunInput
) -> RequestDetail:
    request = load_organized_request(unit_of_work, request_id, user.id, lock=True)
    fields = replace(RequestFields.from_request(request), **body.model_dump(exclude_none=True))
    if body.is_any_time:
        fields = replace(fields, earliest_start_time=None, latest_start_time=None)
    editing.rerun_search(unit_of_work, request, fields)
    return build_detail(unit_of_work, request, request.organizer)


@router.post("/{request_id}/choice")
def choose_slot(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, request_id: UUID, body: ChoiceInput
) -> RequestDetail:
    """A new conflict gives 409 `slot_conflict` with `people`, unless `ignoresConflicts` is set."""
    load_organized_request(unit_of_work, request_id, user.id)
    refresh_request_calendars(unit_of_work.runtime, request_id)
    request = lock_request(unit_of_work, request_id)
    outcomes.choose_slot(
        unit_of_work, request, body.slot_id, ignores_conflicts=body.ignores_conflicts
    )
    return build_detail(unit_of_work, request, request.organizer)


@router.post("/{request_id}/cancel")
def cancel_request(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, request_id: UUID
) -> RequestDetail:
    request = load_organized_request(unit_of_work, request_id, user.id, lock=True)
    outcomes.cancel_request(unit_of_work, request)
    return build_detail(unit_of_work, request, request.organizer)


@router.post("/{request_id}/reopen")
def reopen_request(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, request_id: UUID, body: ReopenInput
) -> RequestDetail:
    request = load_organized_request(unit_of_work, request_id, user.id, lock=True)
    outcomes.reopen_request(
        unit_of_work, request, range_start=body.range_start, range_end=body.range_end
    )
    return build_detail(unit_of_work, request, request.organizer)


@router.put("/{request_id}/response")
def record_response(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, request_id: UUID, body: ResponseInput
) -> RequestDetail:
    request, viewer = load_participation(unit_of_work, request_id, user.id, lock=True)
    responses.record_response(
        unit_of_work, request, viewer, body.slot_ids, options_version=body.options_version
    )
    return build_detail(unit_of_work, request, viewer)


@router.post("/{request_id}/decline")
def decline_request(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, request_id: UUID
) -> RequestDetail:
    """Decline an undecided request, or drop out of a scheduled one."""
    request, viewer = load_participation(unit_of_work, request_id, user.id, lock=True)
    responses.decline_request(unit_of_work, request, viewer)
    return build_detail(unit_of_work, request, viewer)


@router.post("/{request_id}/join")
def join_request(
    unit_of_work: UnitOfWorkDependency, user: CurrentUser, request_id: UUID
) -> RequestDetail:
    request, viewer = load_participation(unit_of_work, request_id, user.id, lock=True)
    responses.join_request(unit_of_work, request, viewer)
    return build_detail(unit_of_work, request, viewer)
