"""The limits on inbound messages. They are counted in PostgreSQL, by time of arrival."""

from datetime import timedelta

import limits
from sqlalchemy import func, select

from whenabouts.conversations.context import Reply
from whenabouts.conversations.models import InboundMessage, MessageError
from whenabouts.conversations.wording import general as wording
from whenabouts.message_parser import CommandType, parse_command_type
from whenabouts.runtime.unit_of_work import UnitOfWork


def check_limits(unit_of_work: UnitOfWork, message: InboundMessage) -> Reply | None:
    """Return the refusal of a message that exceeds a limit. An opt-out is never refused."""
    settings = unit_of_work.settings
    rate_limit = limits.parse(settings.inbound_messages_per_sender_limit)
    window = timedelta(seconds=rate_limit.get_expiry())
    is_refused = InboundMessage.error == MessageError.RATE_LIMIT_EXCEEDED
    message_count, refused_count = unit_of_work.session.execute(
        select(func.count(), func.count().filter(is_refused)).where(
            InboundMessage.channel == message.channel,
            InboundMessage.from_handle == message.from_handle,
            InboundMessage.received_at > message.received_at - window,
            InboundMessage.sequence_number < message.sequence_number,
        )
    ).one()
    is_over_limit = message_count - refused_count >= rate_limit.amount
    if is_over_limit and parse_command_type(message.text) is not CommandType.OPT_OUT:
        text = None if refused_count else wording.TOO_MANY_MESSAGES
        return Reply(text, error=MessageError.RATE_LIMIT_EXCEEDED)
    if message.error == MessageError.TOO_LONG:
        text = wording.build_too_long_text(settings.max_inbound_message_length)
        return Reply(text, error=MessageError.TOO_LONG)
    return None
