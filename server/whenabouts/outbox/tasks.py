from datetime import timedelta

from sqlalchemy import func, select

from whenabouts.outbox.delivery import build_queued_condition, deliver_messages
from whenabouts.outbox.erasure import erase_expired_messages
from whenabouts.outbox.models import OutboundMessage
from whenabouts.runtime.runtime import Runtime, TaskDefinition
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork

RECOVERY_INTERVAL = timedelta(seconds=10)


def recover_deliveries(runtime: Runtime) -> None:
    """Enqueue the overdue deliveries whose task a crash or an emptied Redis has lost."""
    with UnitOfWork(runtime) as unit_of_work:
        recipient_hashes = unit_of_work.session.scalars(
            select(OutboundMessage.recipient_hash)
            .where(build_queued_condition(unit_of_work.now))
            .group_by(OutboundMessage.recipient_hash)
            # A recipient whose oldest message is in backoff has no overdue delivery.
            .having(
                func.bool_and(
                    (OutboundMessage.attempt_count == 0)
                    | (OutboundMessage.next_attempt_at <= unit_of_work.now)
                ),
                func.min(OutboundMessage.next_attempt_at) <= unit_of_work.now - RECOVERY_INTERVAL,
            )
        )
        for recipient_hash in recipient_hashes:
            unit_of_work.enqueue(TaskName.DELIVER_MESSAGES, recipient_hash)


def erase_outbound_messages(runtime: Runtime) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        erase_expired_messages(unit_of_work)


TASKS = [
    TaskDefinition(TaskName.DELIVER_MESSAGES, deliver_messages),
    TaskDefinition(TaskName.RECOVER_DELIVERIES, recover_deliveries, RECOVERY_INTERVAL),
    TaskDefinition(TaskName.ERASE_OUTBOUND_MESSAGES, erase_outbound_messages, timedelta(hours=1)),
]
