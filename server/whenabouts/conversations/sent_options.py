"""Ensures that numbers in a message refer to a list that its sender has received."""

from whenabouts.conversations.context import MessageContext, Plan
from whenabouts.outbox.models import OutboundMessage
from whenabouts.scheduling.errors import OptionsChangedError
from whenabouts.scheduling.responses import get_sent_slots


def has_current_options(context: MessageContext, plan: Plan) -> bool:
    try:
        get_sent_slots(context.unit_of_work, *plan, received_at=context.received_at)
    except OptionsChangedError:
        return False
    return True


def record_delivered_options(plan: Plan, message: OutboundMessage) -> None:
    """Make later numbers refer to the options in `message`, once it has been sent."""
    plan.participant.options_version = plan.request.options_version
    plan.participant.options_message_id = message.id
