"""Delivers each recipient's messages in order, at least once."""

from datetime import datetime, timedelta

import structlog
from sqlalchemy import ColumnElement, bindparam, exists, func, select

from whenabouts.outbox.models import DeliveryStatus, OutboundMessage
from whenabouts.outbox.recipients import (
    compute_recipient_hash,
    is_opted_out,
    is_sms_country_supported,
)
from whenabouts.providers.channels.protocol import (
    ChannelType,
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork

RETRY_DELAYS_SECONDS = (1, 2, 5, 10, 30, 60, 120, 300)
"""The last delay repeats until the provider recovers."""
RESEND_DELAYS_SECONDS = (300, 3600)
"""After a failure report. These do not repeat, because a gateway charges for every attempt."""

logger = structlog.get_logger()


def deliver_messages(runtime: Runtime, recipient_hash: str) -> None:
    """Send the recipient's due messages, one in each transaction.

    An advisory lock admits one worker per recipient. It blocks no row, and PostgreSQL releases it
    if the worker dies. A worker that finds it taken can leave, because the holder looks for
    another message after every release.
    """
    while True:
        with UnitOfWork(runtime) as unit_of_work:
            if _find_due_message(unit_of_work, recipient_hash) is None:
                return
            if not _try_lock_recipient(unit_of_work, recipient_hash):
                return
            # The previous holder may have sent the message that was found before the lock.
            if message := _find_due_message(unit_of_work, recipient_hash):
                _deliver_message(unit_of_work, message)


def record_failure_report(
    unit_of_work: UnitOfWork,
    channel: ChannelType,
    handle: str,
    provider_message_id: str,
    error: TransientChannelError | PermanentChannelError,
) -> None:
    """Apply a provider's report that a message which it had accepted was not delivered."""
    recipient_hash = compute_recipient_hash(unit_of_work, channel, handle)
    # The report can arrive before the worker that sent the message has committed its id.
    unit_of_work.session.execute(
        select(func.pg_advisory_xact_lock(_build_lock_key(recipient_hash)))
    )
    # Replaces a worker that finds the lock taken and leaves.
    unit_of_work.enqueue(TaskName.DELIVER_MESSAGES, recipient_hash)

    message = unit_of_work.session.scalar(
        select(OutboundMessage)
        .where(
            OutboundMessage.recipient_hash == recipient_hash,
            OutboundMessage.provider_message_id == provider_message_id,
            OutboundMessage.status == DeliveryStatus.SENT,
        )
        .with_for_update()
    )
    if message is None:
        return
    logger.warning("message_reported_undelivered", message_id=str(message.id), detail=str(error))
    if isinstance(error, PermanentChannelError):
        _record_failure(unit_of_work, message, error.failure)
    elif message.failure_report_count < len(RESEND_DELAYS_SECONDS):
        _schedule_retry(unit_of_work, message, RESEND_DELAYS_SECONDS[message.failure_report_count])
    else:
        _record_failure(unit_of_work, message, DeliveryFailure.UNREACHABLE)
    message.failure_report_count += 1


def build_queued_condition(now: datetime | ColumnElement[datetime]) -> ColumnElement[bool]:
    """Match the pending messages, except resends that are not due.

    A resend can be an hour away, and its recipient may be reachable and writing long before that.
    """
    is_deferred = (OutboundMessage.failure_report_count > 0) & (
        OutboundMessage.next_attempt_at > now
    )
    return (OutboundMessage.status == DeliveryStatus.PENDING) & ~is_deferred


# Built once, since it runs three times for each message and building it costs as much as a run.
_OLDEST_QUEUED_QUERY = (
    select(OutboundMessage)
    .where(
        OutboundMessage.recipient_hash == bindparam("recipient_hash"),
        build_queued_condition(bindparam("now")),
    )
    .order_by(OutboundMessage.sequence_number)
    .limit(1)
    .execution_options(populate_existing=True)
)


def _find_due_message(unit_of_work: UnitOfWork, recipient_hash: str) -> OutboundMessage | None:
    """Return the oldest queued message if it is due. Later ones wait behind it."""
    message = unit_of_work.session.scalar(
        _OLDEST_QUEUED_QUERY, {"recipient_hash": recipient_hash, "now": unit_of_work.now}
    )
    if message is None:
        return None
    # A first attempt does not depend on this machine's clock agreeing with the API's.
    is_due = message.attempt_count == 0 or message.next_attempt_at <= unit_of_work.now
    return message if is_due else None


def _build_lock_key(recipient_hash: str) -> ColumnElement[int]:
    return func.hashtextextended(f"outbox:{recipient_hash}", 0)


def _try_lock_recipient(unit_of_work: UnitOfWork, recipient_hash: str) -> bool:
    lock_key = _build_lock_key(recipient_hash)
    return bool(unit_of_work.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def _deliver_message(unit_of_work: UnitOfWork, message: OutboundMessage) -> None:
    if _is_superseded(unit_of_work, message):
        message.status = DeliveryStatus.DROPPED
        return
    log = logger.bind(message_id=str(message.id), channel=message.channel)
    backoff_seconds = RETRY_DELAYS_SECONDS[
        min(message.attempt_count, len(RETRY_DELAYS_SECONDS) - 1)
    ]
    try:
        message.provider_message_id = _send_message(unit_of_work, message)
        message.status = DeliveryStatus.SENT
    except PermanentChannelError as error:
        log.info("message_failed", detail=str(error))
        _record_failure(unit_of_work, message, error.failure)
    except TransientChannelError as error:
        log.warning("message_delayed", detail=str(error))
        _schedule_retry(unit_of_work, message, max(backoff_seconds, error.retry_after_seconds or 0))
    except Exception as error:
        # Without a backoff, a defect in an adapter could resend the message on every recovery
        # run. The error's text can quote the handle, so only its type is logged.
        log.error("message_send_crashed", error_type=type(error).__name__)
        _schedule_retry(unit_of_work, message, backoff_seconds)
    message.attempt_count += 1


def _is_superseded(unit_of_work: UnitOfWork, message: OutboundMessage) -> bool:
    if message.supersede_key is None:
        return False
    has_successor = exists().where(
        OutboundMessage.recipient_hash == message.recipient_hash,
        OutboundMessage.supersede_key == message.supersede_key,
        OutboundMessage.sequence_number > message.sequence_number,
    )
    return unit_of_work.session.execute(select(has_successor)).scalar_one()


def _send_message(unit_of_work: UnitOfWork, message: OutboundMessage) -> str:
    channel = unit_of_work.providers.channels.get(message.channel)
    if channel is None:
        raise PermanentChannelError(
            f"channel={message.channel} has no credentials", failure=DeliveryFailure.UNREACHABLE
        )
    if message.channel is ChannelType.SMS and not is_sms_country_supported(
        unit_of_work.settings, message.handle
    ):
        raise PermanentChannelError(
            "country is not in sms_country_codes", failure=DeliveryFailure.COUNTRY_NOT_SUPPORTED
        )
    if not message.bypasses_opt_out and is_opted_out(unit_of_work, message.channel, message.handle):
        raise PermanentChannelError("recipient opted out", failure=DeliveryFailure.OPTED_OUT)
    return channel.send(message.handle, message.text)


def _record_failure(
    unit_of_work: UnitOfWork, message: OutboundMessage, failure: DeliveryFailure
) -> None:
    message.status = DeliveryStatus.FAILED
    message.failure = failure
    if message.reference_id is not None:
        unit_of_work.enqueue(TaskName.HANDLE_DELIVERY_FAILURE, message.reference_id)


def _schedule_retry(
    unit_of_work: UnitOfWork, message: OutboundMessage, delay_seconds: float
) -> None:
    # `unit_of_work.now` precedes the send, which can have taken seconds.
    current_time = unit_of_work.providers.clock.get_current_time()
    message.status = DeliveryStatus.PENDING
    message.next_attempt_at = current_time + timedelta(seconds=delay_seconds)
    unit_of_work.enqueue(
        TaskName.DELIVER_MESSAGES, message.recipient_hash, delay_seconds=delay_seconds
    )
