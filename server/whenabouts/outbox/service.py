"""Queues outbound messages and reports their delivery status."""

from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import select

from whenabouts.outbox.models import DeliveryStatus, OutboundMessage
from whenabouts.outbox.recipients import compute_recipient_hash
from whenabouts.providers.channels.protocol import ChannelType, DeliveryFailure
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork


def queue_message(
    unit_of_work: UnitOfWork,
    channel: ChannelType,
    handle: str,
    text: str,
    *,
    supersede_key: str | None = None,
    reference_id: UUID | None = None,
    bypasses_opt_out: bool = False,
) -> OutboundMessage:
    """Store a message, which a worker sends once `unit_of_work` has committed.

    An unsent message is dropped when a later one to the same handle has the same `supersede_key`.
    If delivery fails permanently, `HANDLE_DELIVERY_FAILURE` runs with `reference_id`.
    `bypasses_opt_out` is only for the direct answer to an opt-out or help keyword.
    """
    message = OutboundMessage(
        id=uuid4(),
        channel=channel,
        handle=handle,
        recipient_hash=compute_recipient_hash(unit_of_work, channel, handle),
        text=text,
        supersede_key=supersede_key,
        reference_id=reference_id,
        bypasses_opt_out=bypasses_opt_out,
        created_at=unit_of_work.now,
        status=DeliveryStatus.PENDING,
        next_attempt_at=unit_of_work.now,
    )
    unit_of_work.session.add(message)
    unit_of_work.enqueue(TaskName.DELIVER_MESSAGES, message.recipient_hash)
    return message


def load_delivery_failures(
    unit_of_work: UnitOfWork, reference_ids: Collection[UUID]
) -> dict[UUID, DeliveryFailure]:
    """Return the failure of each reference whose latest completed delivery failed."""
    rows = unit_of_work.session.execute(
        select(OutboundMessage.reference_id, OutboundMessage.failure)
        .where(
            OutboundMessage.reference_id.in_(reference_ids),
            OutboundMessage.status.in_([DeliveryStatus.SENT, DeliveryStatus.FAILED]),
        )
        .order_by(OutboundMessage.sequence_number)
    )
    latest_failures = {row.reference_id: row.failure for row in rows}
    return {key: failure for key, failure in latest_failures.items() if failure is not None}
