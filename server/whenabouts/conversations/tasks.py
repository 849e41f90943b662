from datetime import timedelta

from sqlalchemy import select

from whenabouts.conversations.erasure import erase_expired_messages
from whenabouts.conversations.models import InboundMessage
from whenabouts.conversations.processing import handle_inbound_messages
from whenabouts.runtime.runtime import Runtime, TaskDefinition
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork

RECOVERY_INTERVAL = timedelta(seconds=10)
RECOVERY_BATCH_SIZE = 1000


def recover_inbound_messages(runtime: Runtime) -> None:
    """Enqueue the overdue messages whose task a crash or an emptied Redis has lost."""
    with UnitOfWork(runtime) as unit_of_work:
        message_ids = unit_of_work.session.scalars(
            select(InboundMessage.id)
            .where(
                InboundMessage.handled_at.is_(None),
                InboundMessage.received_at <= unit_of_work.now - RECOVERY_INTERVAL,
            )
            .order_by(InboundMessage.sequence_number)
            .limit(RECOVERY_BATCH_SIZE)
        )
        for message_id in message_ids:
            unit_of_work.enqueue(TaskName.HANDLE_INBOUND_MESSAGES, message_id)


def erase_inbound_messages(runtime: Runtime) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        erase_expired_messages(unit_of_work)


TASKS = [
    TaskDefinition(TaskName.HANDLE_INBOUND_MESSAGES, handle_inbound_messages),
    TaskDefinition(TaskName.RECOVER_INBOUND_MESSAGES, recover_inbound_messages, RECOVERY_INTERVAL),
    TaskDefinition(TaskName.ERASE_INBOUND_MESSAGES, erase_inbound_messages, timedelta(hours=1)),
]
