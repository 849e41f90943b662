"""Removes personal data from requests, leaving other people's history readable."""

import re
from collections.abc import Iterator
from datetime import timedelta

from sqlalchemy import ColumnElement, select, update

from whenabouts.accounts.models import User
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.inputs import DEFAULT_TITLE
from whenabouts.scheduling.loading import build_active_participant_condition, lock_requests
from whenabouts.scheduling.models import Participant, SchedulingRequest, generate_token
from whenabouts.scheduling.outcomes import cancel_request
from whenabouts.scheduling.participation import Participation
from whenabouts.scheduling.responses import decline_request

HANDLE_RETENTION = timedelta(days=30)
ERASED_NAME = "Former member"


def withdraw_user(unit_of_work: UnitOfWork, user: User) -> None:
    """Cancel the user's active requests with notice, and decline their other participations."""
    is_active = build_active_participant_condition(unit_of_work.now)
    for request, participant in _lock_participations(unit_of_work, user, is_active):
        if request.ends_at <= unit_of_work.now:
            continue
        if participant.is_organizer:
            cancel_request(unit_of_work, request)
        else:
            decline_request(unit_of_work, request, participant)
            participant.has_dropped_out = False


def anonymize_user(unit_of_work: UnitOfWork, user: User) -> None:
    """Remove what identifies the user from every request. Call it before deleting their row."""
    withdraw_user(unit_of_work, user)
    for request, participant in _lock_participations(unit_of_work, user):
        if not any(item.user_id for item in request.participants if item is not participant):
            unit_of_work.session.delete(request)
            continue
        name_words = _split_words(f"{user.display_name} {participant.name}")
        if name_words & _split_words(request.title):
            request.title = DEFAULT_TITLE
        if participant.is_organizer or name_words & _split_words(request.location):
            request.location = None
        if participant.is_organizer or name_words & _split_words(request.note):
            request.note = None
        participant.name = ERASED_NAME
        participant.token = generate_token()
        participant.channel = participant.handle = participant.time_zone = None
        participant.calendar_state = None
        participant.responses = []
    unit_of_work.session.flush()


def erase_guest_handles(runtime: Runtime) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        due_ids = (
            select(SchedulingRequest.id)
            .where(
                ~SchedulingRequest.are_handles_erased,
                SchedulingRequest.ends_at <= unit_of_work.now - HANDLE_RETENTION,
            )
            .with_for_update(key_share=True, skip_locked=True)
        )
        erased_requests = (
            update(SchedulingRequest)
            .where(SchedulingRequest.id.in_(due_ids))
            .values(are_handles_erased=True)
            .returning(SchedulingRequest.id)
            .cte()
        )
        unit_of_work.session.execute(
            update(Participant)
            .where(Participant.request_id.in_(select(erased_requests.c.id)))
            .values(handle=None, is_archived=True),
            execution_options={"synchronize_session": False},
        )


def _lock_participations(
    unit_of_work: UnitOfWork, user: User, *conditions: ColumnElement[bool]
) -> Iterator[Participation]:
    request_ids = unit_of_work.session.scalars(
        select(Participant.request_id)
        .join(SchedulingRequest)
        .where(Participant.user_id == user.id, *conditions)
    ).all()
    for request in lock_requests(unit_of_work, request_ids):
        for participant in request.participants:
            if participant.user_id == user.id:
                yield Participation(request, participant)


def _split_words(text: str | None) -> set[str]:
    return set(re.findall(r"\w\w+", (text or "").casefold()))
