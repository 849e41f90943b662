"""Stores messages that can arrive long after they were sent, and skips those that are stale.

A stale message is not acted on: its sender may have done the same in the app or changed their mind
since, and "tomorrow" may mean another day. They are asked to send it again instead.
"""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import ColumnElement, select

from whenabouts.accounts.handles import ChannelHandle, find_user_by_handle
from whenabouts.conversations.inbound import receive_message
from whenabouts.conversations.models import InboundMessage, MessageError
from whenabouts.conversations.wording.late_messages import MESSAGES_MISSED
from whenabouts.message_parser import CommandType, parse_command_type
from whenabouts.outbox.recipients import is_opted_out
from whenabouts.outbox.service import queue_message
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.locks import acquire_locks

MAX_MESSAGE_AGE = timedelta(minutes=10)
OPT_COMMAND_TYPES = (CommandType.OPT_OUT, CommandType.OPT_IN)


class DatedMessage(NamedTuple):
    provider_message_id: str
    sent_at: datetime
    text: str


def receive_dated_messages(
    unit_of_work: UnitOfWork, sender: ChannelHandle, messages: Sequence[DatedMessage]
) -> None:
    """Store those of `messages` that are new. They must be in the order in which they were sent."""
    channel, handle = sender
    # Two listeners can read the same history at once.
    acquire_locks(unit_of_work, [f"dated-messages:{channel}:{handle}"])
    new_messages = _list_new_messages(unit_of_work, sender, messages)
    has_stale_message = has_opt_out = False
    for index, message in enumerate(new_messages):
        skip_reason = _find_skip_reason(unit_of_work, sender, message, new_messages[index + 1 :])
        receive_message(
            unit_of_work,
            channel=channel,
            handle=handle,
            text=message.text,
            provider_message_id=message.provider_message_id,
            received_at=message.sent_at,
            skip_reason=skip_reason,
        )
        has_stale_message |= skip_reason is MessageError.STALE
        has_opt_out |= not skip_reason and parse_command_type(message.text) is CommandType.OPT_OUT
    if has_stale_message and not has_opt_out:
        _ask_to_resend(unit_of_work, sender)


def _list_new_messages(
    unit_of_work: UnitOfWork, sender: ChannelHandle, messages: Sequence[DatedMessage]
) -> list[DatedMessage]:
    query = select(InboundMessage.provider_message_id).where(
        InboundMessage.channel == sender[0],
        InboundMessage.provider_message_id.in_([item.provider_message_id for item in messages]),
    )
    stored_ids = set(unit_of_work.session.scalars(query))
    return [message for message in messages if message.provider_message_id not in stored_ids]


def _find_skip_reason(
    unit_of_work: UnitOfWork,
    sender: ChannelHandle,
    message: DatedMessage,
    later_messages: Sequence[DatedMessage],
) -> MessageError | None:
    """Return the error code with which `message` is skipped, or None if it is to be handled."""
    # A sender who gets no answer tries again, and one request must not become two.
    if later_messages and later_messages[0].text == message.text:
        return MessageError.REPEATED
    later_stored_texts = _load_texts(
        unit_of_work, sender, InboundMessage.received_at > message.sent_at
    )
    if unit_of_work.now - message.sent_at <= MAX_MESSAGE_AGE and not later_stored_texts:
        return None
    later_texts = [*later_stored_texts, *(item.text for item in later_messages)]
    is_honored = _changes_opt_out(unit_of_work, sender, message.text) and not _has_opt_command(
        later_texts
    )
    return None if is_honored else MessageError.STALE


def _load_texts(
    unit_of_work: UnitOfWork, sender: ChannelHandle, condition: ColumnElement[bool]
) -> Sequence[str]:
    channel, handle = sender
    return unit_of_work.session.scalars(
        select(InboundMessage.text)
        .where(
            InboundMessage.channel == channel,
            InboundMessage.from_handle == handle,
            condition,
        )
        .order_by(InboundMessage.sequence_number)
    ).all()


def _changes_opt_out(unit_of_work: UnitOfWork, sender: ChannelHandle, text: str) -> bool:
    """YES is an opt-in only after an opt-out. Otherwise it could confirm a command."""
    command_type = parse_command_type(text)
    return command_type is CommandType.OPT_OUT or (
        command_type is CommandType.OPT_IN and _has_opted_out(unit_of_work, sender)
    )


def _has_opted_out(unit_of_work: UnitOfWork, sender: ChannelHandle) -> bool:
    """Count the commands that a worker has yet to handle. They are read first, as one may do so."""
    unhandled_texts = _load_texts(unit_of_work, sender, InboundMessage.handled_at.is_(None))
    for command_type in map(parse_command_type, reversed(unhandled_texts)):
        if command_type in OPT_COMMAND_TYPES:
            return command_type is CommandType.OPT_OUT
    return is_opted_out(unit_of_work, *sender)


def _has_opt_command(texts: Iterable[str]) -> bool:
    return any(parse_command_type(text) in OPT_COMMAND_TYPES for text in texts)


def _ask_to_resend(unit_of_work: UnitOfWork, sender: ChannelHandle) -> None:
    user = find_user_by_handle(unit_of_work, *sender)
    if user is None or user.deletion_requested_at is None:
        queue_message(unit_of_work, *sender, MESSAGES_MISSED)
