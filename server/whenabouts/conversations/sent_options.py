"""Ensures that numbers in a message refer to a list that its sender has received."""

from whenabouts.conversations.context import MessageContext
from whenabouts.outbox.models import DeliveryStatus, OutboundMessage
from whenabouts.scheduling.participation import Participation


def has_current_options(context: MessageContext, participation: Participation) -> bool:
    """Return whether the current list had been sent to the sender when their message arrived."""
    request, participant = participation
    message_id = participant.options_message_id
    message = context.unit_of_work.session.get(OutboundMessage, message_id) if message_id else None
    is_delivered = message is None or (
        message.status is DeliveryStatus.SENT and message.created_at <= context.received_at
    )
    return is_delivered and participant.options_version == request.options_version


def record_delivered_options(participation: Participation, message: OutboundMessage) -> None:
    """Make later numbers refer to the options in `message`, once it has been sent."""
    participation.participant.options_version = participation.request.options_version
    participation.participant.options_message_id = message.id
