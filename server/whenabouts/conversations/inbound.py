"""Stores inbound messages. A channel acknowledges one only after this has committed."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert

from whenabouts.conversations.models import InboundMessage, MessageError
from whenabouts.core.text import normalize_line
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork


def receive_message(
    unit_of_work: UnitOfWork,
    *,
    channel: ChannelType,
    handle: str,
    text: str,
    provider_message_id: str,
    received_at: datetime | None = None,
    skip_reason: MessageError | None = None,
) -> None:
    """Store the message and enqueue its handling, unless `provider_message_id` is known.

    This refuses nothing and needs no Redis, since some providers never retry. The worker applies
    the limits and tells the sender. `received_at` defaults to now, and decides which list of
    options the message's numbers refer to. With `skip_reason`, only its id is stored.
    """
    is_too_long = len(text) > unit_of_work.settings.max_inbound_message_length
    error = skip_reason or (MessageError.TOO_LONG if is_too_long else None)
    message_id = unit_of_work.session.scalar(
        insert(InboundMessage)
        .values(
            channel=channel,
            from_handle=normalize_line(handle),
            provider_message_id=normalize_line(provider_message_id),
            text="" if error else _normalize_lines(text),
            error=error,
            received_at=received_at or unit_of_work.now,
        )
        .on_conflict_do_nothing(index_elements=["channel", "provider_message_id"])
        .returning(InboundMessage.id)
    )
    if message_id is not None:
        unit_of_work.enqueue(TaskName.HANDLE_INBOUND_MESSAGES, message_id)


def _normalize_lines(text: str) -> str:
    # Line breaks stay, because they can separate names.
    return "\n".join(filter(None, map(normalize_line, text.splitlines())))
