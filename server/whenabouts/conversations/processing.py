"""Handles each sender's stored messages once and in order, whichever worker gets the task."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select

from whenabouts.accounts.handles import ChannelHandle, find_user_by_handle
from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.dispatch import build_reply
from whenabouts.conversations.erasure import delete_open_questions
from whenabouts.conversations.limits import check_limits
from whenabouts.conversations.models import InboundMessage, MessageError
from whenabouts.conversations.sent_options import record_delivered_options
from whenabouts.conversations.wording import general as wording
from whenabouts.core.errors import DomainError
from whenabouts.outbox.recipients import compute_recipient_hash
from whenabouts.outbox.service import queue_message
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.loading import list_active_participations
from whenabouts.scheduling.locks import acquire_locks

MAX_ATTEMPT_COUNT = 3
RETRY_DELAY_SECONDS = 2
ATTEMPT_COUNT_LIFETIME = timedelta(hours=1)
INTERNAL_ERROR_REPLY = Reply(wording.INTERNAL_ERROR, error=MessageError.INTERNAL_ERROR)

logger = structlog.get_logger()


def handle_inbound_messages(runtime: Runtime, message_id: str) -> None:
    """Handle the sender's messages up to `message_id`, each in its own transaction."""
    with UnitOfWork(runtime) as unit_of_work:
        last_message = unit_of_work.session.get(InboundMessage, UUID(message_id))
    if last_message is None or last_message.handled_at is not None:
        return
    sender = (last_message.channel, last_message.from_handle)
    has_more = True
    while has_more:
        has_more = _process_next_message(runtime, sender, last_message.id)


def _process_next_message(runtime: Runtime, sender: ChannelHandle, last_id: UUID) -> bool:
    """Handle the sender's oldest unhandled message, and return whether to go on to the next."""
    message_id = None
    try:
        with UnitOfWork(runtime) as unit_of_work:
            message = _lock_next_message(unit_of_work, sender)
            if message is None:
                return False
            message_id = message.id
            _complete_message(unit_of_work, message, _handle_message(unit_of_work, message))
    except Exception as error:
        if message_id is None:
            raise
        if not _record_failure(runtime, sender, message_id, last_id, error):
            return False
    return message_id != last_id


def _lock_next_message(unit_of_work: UnitOfWork, sender: ChannelHandle) -> InboundMessage | None:
    channel, handle = sender
    acquire_locks(unit_of_work, [f"inbound:{channel}:{handle}"])
    return unit_of_work.session.scalar(
        select(InboundMessage)
        .where(
            InboundMessage.channel == channel,
            InboundMessage.from_handle == handle,
            InboundMessage.handled_at.is_(None),
        )
        .order_by(InboundMessage.sequence_number)
        .limit(1)
    )


def _handle_message(unit_of_work: UnitOfWork, message: InboundMessage) -> Reply:
    channel, handle = message.channel, message.from_handle
    # Enqueued first, so that the reply does not wait behind messages to the whole group.
    recipient_hash = compute_recipient_hash(unit_of_work, channel, handle)
    unit_of_work.enqueue(TaskName.DELIVER_MESSAGES, recipient_hash)
    if not _record_attempt_start(unit_of_work, message):
        logger.error("inbound_message_abandoned", message_id=str(message.id))
        return INTERNAL_ERROR_REPLY

    if message.error == MessageError.STALE:
        # It may have answered or replaced the open question, so no later message may answer that.
        delete_open_questions(unit_of_work, (channel, handle))
    if message.error in (MessageError.STALE, MessageError.REPEATED):
        return Reply(None, error=message.error)

    user = find_user_by_handle(unit_of_work, channel, handle)
    gets_no_messages = user is not None and user.deletion_requested_at is not None
    if not gets_no_messages and (refusal := check_limits(unit_of_work, message)):
        return refusal
    participations = list_active_participations(
        unit_of_work, user_id=user.id if user else None, channel=channel, handle=handle
    )
    context = MessageContext(
        unit_of_work=unit_of_work,
        channel=channel,
        handle=handle,
        user=user,
        participations=participations,
        text=message.text,
        received_at=message.received_at,
    )
    return build_reply(context)


def _record_attempt_start(unit_of_work: UnitOfWork, message: InboundMessage) -> bool:
    """Return False if the message has used up its attempts.

    The count is in Redis, since a message that kills the worker process also rolls back every
    write to PostgreSQL, `failed_attempt_count` included.
    """
    key = f"{unit_of_work.settings.redis_key_prefix}:inbound-attempts:{message.id}"
    pipeline = unit_of_work.runtime.redis.pipeline()
    pipeline.incr(key)
    pipeline.expire(key, ATTEMPT_COUNT_LIFETIME)
    start_count: int = pipeline.execute()[0]
    return start_count <= MAX_ATTEMPT_COUNT


def _complete_message(unit_of_work: UnitOfWork, message: InboundMessage, reply: Reply) -> None:
    message.handled_at = unit_of_work.now
    message.error = reply.error
    message.parsed_request_id = reply.created_request_id
    if reply.text is None:
        return
    outbound_message = queue_message(
        unit_of_work,
        message.channel,
        message.from_handle,
        reply.text,
        bypasses_opt_out=reply.bypasses_opt_out,
    )
    if reply.delivered_options:
        record_delivered_options(reply.delivered_options, outbound_message)


def _record_failure(
    runtime: Runtime, sender: ChannelHandle, message_id: UUID, last_id: UUID, error: Exception
) -> bool:
    """Answer a message whose handling was rolled back. Return False if it will be retried."""
    with UnitOfWork(runtime) as unit_of_work:
        message = _lock_next_message(unit_of_work, sender)
        if message is None or message.id != message_id:
            return True
        if isinstance(error, DomainError):
            reply = Reply(wording.build_refusal(error.user_message), error=error.code)
            _complete_message(unit_of_work, message, reply)
            return True
        logger.error("inbound_message_failed", message_id=str(message_id), exc_info=error)
        message.failed_attempt_count += 1
        if message.failed_attempt_count < MAX_ATTEMPT_COUNT:
            unit_of_work.enqueue(
                TaskName.HANDLE_INBOUND_MESSAGES, last_id, delay_seconds=RETRY_DELAY_SECONDS
            )
            return False
        _complete_message(unit_of_work, message, INTERNAL_ERROR_REPLY)
        return True
