"""Background tasks. Each reads a request's current state under its lock, so it can be repeated."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from whenabouts.accounts.handles import load_user_handles
from whenabouts.accounts.models import User
from whenabouts.runtime.runtime import Runtime, TaskDefinition
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.claims import (
    build_guest_condition,
    build_unclaimed_condition,
    claim_guests,
)
from whenabouts.scheduling.enums import UNDECIDED_STATUSES, RequestStatus
from whenabouts.scheduling.erasure import erase_guest_handles
from whenabouts.scheduling.events import publish_change
from whenabouts.scheduling.loading import find_request, load_request
from whenabouts.scheduling.locks import try_acquire_lock
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.notices import (
    build_notice_condition,
    send_delivery_failure_notice,
    send_due_notices,
    send_passed_notice,
)
from whenabouts.scheduling.reranking import build_rerank_condition, rerank_request
from whenabouts.scheduling.search import RECOVERY_INTERVAL, recover_searches, search_slots

RANKING_FLAG_LIFETIME = timedelta(hours=1)


def expire_requests(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_current_time()
    is_due = and_(
        SchedulingRequest.status.in_(UNDECIDED_STATUSES), SchedulingRequest.ends_at <= now
    )
    _process_requests(runtime, is_due, _expire_request)


def send_notices(runtime: Runtime) -> None:
    now = runtime.providers.clock.get_current_time()
    _process_requests(runtime, build_notice_condition(now), send_due_notices)


def claim_participations(runtime: Runtime, user_id: str) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        user = unit_of_work.session.get(User, UUID(user_id))
        handles = load_user_handles(unit_of_work, user) if user else set()
    if handles:
        _process_requests(runtime, build_guest_condition(handles), claim_guests)
    # A user who was claimed at sign-in becomes a member only with their first profile.
    rank_user_requests(runtime, user_id)


def rank_user_requests(runtime: Runtime, user_id: str) -> None:
    """Occupy one worker thread for each user, however many changes they make.

    A task that finds the lock taken leaves its flag, which the holder reads after each release.
    """
    flag_key = f"{runtime.settings.redis_key_prefix}:needs-ranking:{user_id}"
    runtime.redis.set(flag_key, 1, ex=RANKING_FLAG_LIFETIME)
    while runtime.redis.exists(flag_key):
        with UnitOfWork(runtime) as unit_of_work:
            if not try_acquire_lock(unit_of_work, f"ranking:{user_id}"):
                return
            runtime.redis.delete(flag_key)
            condition = build_rerank_condition(UUID(user_id), unit_of_work.now)
            _process_requests(runtime, condition, rerank_request)


def sweep_participations(runtime: Runtime) -> None:
    _process_requests(runtime, build_unclaimed_condition(), claim_guests)


def handle_delivery_failure(runtime: Runtime, participant_id: str) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        participant = unit_of_work.session.get(Participant, UUID(participant_id))
        if participant is None or participant.is_organizer:
            return
        request = load_request(unit_of_work, participant.request_id)
        send_delivery_failure_notice(unit_of_work, request, participant)


def _expire_request(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    if request.get_status(unit_of_work.now) is not RequestStatus.EXPIRED:
        return
    if request.status is RequestStatus.OPEN:
        send_passed_notice(unit_of_work, request)
    request.status = RequestStatus.EXPIRED
    request.failure_reason = None
    publish_change(unit_of_work, request)


def _process_requests(
    runtime: Runtime,
    condition: ColumnElement[bool],
    process: Callable[[UnitOfWork, SchedulingRequest], None],
) -> None:
    """Lock and process each matching request in a transaction of its own."""
    with UnitOfWork(runtime) as unit_of_work:
        request_ids = unit_of_work.session.scalars(
            select(SchedulingRequest.id).where(condition)
        ).all()
    errors = []
    for request_id in request_ids:
        try:
            with UnitOfWork(runtime) as unit_of_work:
                if request := find_request(unit_of_work, request_id, lock=True):
                    process(unit_of_work, request)
        except Exception as error:  # One failing request must not block the others.
            errors.append(error)
    if errors:
        raise ExceptionGroup(f"{process.__name__} failed for {len(errors)} requests", errors)


TASKS = [
    TaskDefinition(TaskName.SEARCH_SLOTS, search_slots),
    TaskDefinition(TaskName.CLAIM_PARTICIPATIONS, claim_participations),
    TaskDefinition(TaskName.RANK_USER_REQUESTS, rank_user_requests),
    TaskDefinition(TaskName.HANDLE_DELIVERY_FAILURE, handle_delivery_failure),
    TaskDefinition(TaskName.RECOVER_SEARCHES, recover_searches, RECOVERY_INTERVAL),
    TaskDefinition(TaskName.EXPIRE_REQUESTS, expire_requests, timedelta(minutes=5)),
    TaskDefinition(TaskName.SEND_NOTICES, send_notices, timedelta(minutes=5)),
    TaskDefinition(TaskName.SWEEP_PARTICIPATIONS, sweep_participations, timedelta(minutes=10)),
    TaskDefinition(TaskName.ERASE_GUEST_HANDLES, erase_guest_handles, timedelta(hours=1)),
]
