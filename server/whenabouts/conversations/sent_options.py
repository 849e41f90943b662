"""Ensures that numbers in a message refer to a list that its sender has received."""

from whenabouts.conversations.context import MessageContext, Plan
from whenabouts.outbox.models import DeliveryStatus, OutboundMessage


def has_current_options(context: MessageContext, plan: Plan) -> bool:
    """Return whether the current list had been sent to the sender when their message arrived."""
    request, participant = plan
    message_id = participant.options_message_id
    message = context.unit_of_work.session.get(OutboundMessage, message_id) if message_id else None
    is_delivered = message is None or (
        message.status is DeliveryStatus.SENT and message.created_at <= context.received_at
    )
    return is_delivered and participant.options_version == request.options_version


def record_delivered_options(plan: Plan, message: OutboundMessage) -> None:
    """Make later numbers refer to the options in `message`, once it has been sent."""
    plan.participant.options_version = plan.request.options_version
    plan.participant.options_message_id = message.id
