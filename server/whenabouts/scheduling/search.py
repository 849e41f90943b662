"""Runs a request's search in the background, with one retry after a timeout."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID, uuid4

import structlog
from celery.exceptions import SoftTimeLimitExceeded
from psycopg.errors import QueryCanceled
from sqlalchemy import func, select
from sqlalchemy.exc import OperationalError

from whenabouts.core.events import EventType
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.enums import FailureReason, RequestStatus
from whenabouts.scheduling.events import publish_change
from whenabouts.scheduling.loading import find_request
from whenabouts.scheduling.messaging import send_invitations, send_search_result
from whenabouts.scheduling.models import SchedulingRequest
from whenabouts.scheduling.options import replace_options, reset_reply_statuses
from whenabouts.scheduling.search_input import (
    SearchContext,
    load_search_context,
    refresh_request_calendars,
    store_calendar_states,
)
from whenabouts.scheduling.time_filters import is_filter_implied
from whenabouts.scheduling.wording import notifications
from whenabouts.slot_search import RankedSlot, find_slots

MAX_ATTEMPT_COUNT = 2
MAX_RECOVERED_ATTEMPT_COUNT = 10
"""Higher than `MAX_ATTEMPT_COUNT`, since a task that seems lost may be waiting in a backlog."""
RECOVERY_INTERVAL = timedelta(seconds=15)

logger = structlog.get_logger()


def start_search(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    request.status = RequestStatus.SEARCHING
    request.failure_reason = None
    request.search_id = uuid4()
    _enqueue_attempt(unit_of_work, request, attempt_count=1)


def search_slots(runtime: Runtime, request_id: str, search_id: str) -> None:
    """Refresh the calendars, then search. It does nothing once `search_id` is superseded."""
    try:
        refresh_request_calendars(runtime, UUID(request_id))
        with UnitOfWork(runtime) as unit_of_work:
            _limit_statement_time(unit_of_work)
            if request := _lock_searching_request(unit_of_work, request_id, search_id):
                _run_search(unit_of_work, request)
    except (SoftTimeLimitExceeded, OperationalError) as error:
        if not _is_timeout(error):
            raise
        logger.warning("search_timed_out", request_id=request_id)
        with UnitOfWork(runtime) as unit_of_work:
            if request := _lock_searching_request(unit_of_work, request_id, search_id):
                _retry_or_fail(unit_of_work, request, MAX_ATTEMPT_COUNT)


def recover_searches(runtime: Runtime) -> None:
    """Enqueue again the searches whose task was lost in a crash or with Redis."""
    with UnitOfWork(runtime) as unit_of_work:
        timeout = timedelta(seconds=runtime.settings.search_timeout_seconds)
        lost_searches = unit_of_work.session.execute(
            select(SchedulingRequest.id, SchedulingRequest.search_id).where(
                SchedulingRequest.status == RequestStatus.SEARCHING,
                SchedulingRequest.search_enqueued_at <= unit_of_work.now - 2 * timeout,
            )
        ).all()
    for request_id, search_id in lost_searches:
        with UnitOfWork(runtime) as unit_of_work:
            if request := _lock_searching_request(unit_of_work, str(request_id), str(search_id)):
                _retry_or_fail(unit_of_work, request, MAX_RECOVERED_ATTEMPT_COUNT)


def _enqueue_attempt(
    unit_of_work: UnitOfWork, request: SchedulingRequest, *, attempt_count: int
) -> None:
    request.search_attempt_count = attempt_count
    request.search_enqueued_at = unit_of_work.now
    unit_of_work.enqueue(TaskName.SEARCH_SLOTS, request.id, request.search_id)


def _limit_statement_time(unit_of_work: UnitOfWork) -> None:
    """The soft time limit stops only Python; a blocked statement would keep the row lock."""
    milliseconds = round(unit_of_work.settings.search_timeout_seconds * 1000)
    unit_of_work.session.execute(
        select(func.set_config("statement_timeout", str(milliseconds), True))
    )


def _is_timeout(error: BaseException | None) -> bool:
    """A time limit that interrupts a statement makes the rollback fail, which hides the cause."""
    while error is not None and not isinstance(error, SoftTimeLimitExceeded | QueryCanceled):
        error = error.__context__
    return error is not None


def _lock_searching_request(
    unit_of_work: UnitOfWork, request_id: str, search_id: str
) -> SchedulingRequest | None:
    request = find_request(unit_of_work, UUID(request_id), lock=True)
    if request is None or request.search_id != UUID(search_id):
        return None
    return request if request.get_status(unit_of_work.now) is RequestStatus.SEARCHING else None


def _retry_or_fail(
    unit_of_work: UnitOfWork, request: SchedulingRequest, max_attempt_count: int
) -> None:
    if request.search_attempt_count < max_attempt_count:
        _enqueue_attempt(unit_of_work, request, attempt_count=request.search_attempt_count + 1)
        publish_change(unit_of_work, request)
    else:
        _fail_search(unit_of_work, request, FailureReason.TIMED_OUT)


def _fail_search(
    unit_of_work: UnitOfWork, request: SchedulingRequest, reason: FailureReason
) -> None:
    request.status = RequestStatus.FAILED
    request.failure_reason = reason
    send_search_result(unit_of_work, request)
    publish_change(
        unit_of_work, request, notification_texts={request.organizer: notifications.SEARCH_FAILED}
    )


def _find_options(request: SchedulingRequest, context: SearchContext) -> list[RankedSlot]:
    results = find_slots(context.search_input)
    request.is_implied_filter_dropped = False
    if not results and is_filter_implied(request):
        results = find_slots(
            replace(context.search_input, earliest_start_time=None, latest_start_time=None)
        )
        request.is_implied_filter_dropped = bool(results)
    return results


def _run_search(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    if not request.organizer.is_member:  # They requested deletion while creating the request.
        _fail_search(unit_of_work, request, FailureReason.NO_FREE_TIME)
        return
    context = load_search_context(unit_of_work, request, now=unit_of_work.now)
    store_calendar_states(unit_of_work, request, context.members)
    request.searched_at = unit_of_work.now
    if replace_options(request, context, _find_options(request, context)):
        request.options_version += 1
        request.options_changed_at = unit_of_work.now
        request.is_tally_sent = request.is_passed_notice_sent = False
        reset_reply_statuses(request)
    if not request.slots:
        _fail_search(unit_of_work, request, FailureReason.NO_FREE_TIME)
        return

    request.status = RequestStatus.OPEN
    uninformed_invitees = [
        invitee
        for invitee in request.invitees
        if invitee.options_version != request.options_version and not invitee.has_declined
    ]
    notification_texts = {
        invitee: notifications.describe_invitation(request, invitee)
        for invitee in uninformed_invitees
    }
    send_search_result(unit_of_work, request)
    send_invitations(unit_of_work, request, uninformed_invitees)
    publish_change(unit_of_work, request, EventType.SLOTS_READY, notification_texts)
