"""The names of the background tasks, and the queue that carries them."""

import ssl
from collections.abc import Sequence
from enum import StrEnum
from typing import Protocol

from celery import Celery
from structlog.contextvars import get_contextvars

from whenabouts.core.logging import HTTP_REQUEST_ID_KEY
from whenabouts.core.settings import Settings

DEFAULT_QUEUE = "default"
SEARCH_QUEUE = "search"


class TaskName(StrEnum):
    DELIVER_MESSAGES = "outbox.deliver_messages"
    RECOVER_DELIVERIES = "outbox.recover_deliveries"
    ERASE_OUTBOUND_MESSAGES = "outbox.erase_outbound_messages"
    DELETE_EXPIRED_CREDENTIALS = "accounts.delete_expired_credentials"
    SYNC_CALENDAR = "calendars.sync_calendar"
    ENQUEUE_CALENDAR_SYNCS = "calendars.enqueue_syncs"
    SEARCH_SLOTS = "scheduling.search_slots"
    HANDLE_DELIVERY_FAILURE = "scheduling.handle_delivery_failure"
    RECOVER_SEARCHES = "scheduling.recover_searches"
    EXPIRE_REQUESTS = "scheduling.expire_requests"
    SEND_NOTICES = "scheduling.send_notices"
    SWEEP_PARTICIPATIONS = "scheduling.sweep_participations"
    ERASE_GUEST_HANDLES = "scheduling.erase_guest_handles"
    CLAIM_PARTICIPATIONS = "scheduling.claim_participations"
    RANK_USER_REQUESTS = "scheduling.rank_user_requests"
    HANDLE_INBOUND_MESSAGES = "conversations.handle_inbound_messages"
    RECOVER_INBOUND_MESSAGES = "conversations.recover_inbound_messages"
    ERASE_INBOUND_MESSAGES = "conversations.erase_inbound_messages"
    ENQUEUE_ERASURES = "account_deletion.enqueue_erasures"
    ERASE_ACCOUNT = "account_deletion.erase_account"


class TaskQueue(Protocol):
    def enqueue(self, name: TaskName, arguments: Sequence[str], delay_seconds: float) -> None: ...


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def enqueue(self, name: TaskName, arguments: Sequence[str], delay_seconds: float) -> None:
        self._celery.send_task(
            name,
            tuple(arguments),
            countdown=delay_seconds or None,
            headers={HTTP_REQUEST_ID_KEY: get_contextvars().get(HTTP_REQUEST_ID_KEY)},
            retry=False,
        )


def create_celery(settings: Settings) -> Celery:
    celery = Celery("whenabouts", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:celery:",
            # Beat recovers lost tasks from their rows. With emulated acknowledgements, a worker
            # that holds a task when Redis goes down can exit while it tries to return the task.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        task_default_queue=DEFAULT_QUEUE,
        task_routes={TaskName.SEARCH_SLOTS.value: {"queue": SEARCH_QUEUE}},
        task_annotations={
            TaskName.SEARCH_SLOTS.value: {"soft_time_limit": settings.search_timeout_seconds}
        },
        task_ignore_result=True,
        worker_prefetch_multiplier=1,
    )
    if settings.redis_url.startswith("rediss://"):
        # Without this, Celery accepts any certificate.
        celery.conf.broker_use_ssl = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
    return celery
