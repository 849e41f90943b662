"""STOP, START and HELP, which SMS gateways also act on."""

from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.participation_selection import describe_participations
from whenabouts.conversations.status import report_status
from whenabouts.conversations.wording import general as wording
from whenabouts.outbox.recipients import is_opted_out, record_opt_out, remove_opt_out
from whenabouts.providers.channels.protocol import ChannelType


def handle_opt_out(context: MessageContext) -> Reply:
    if is_opted_out(context.unit_of_work, context.channel, context.handle):
        return Reply(None)
    record_opt_out(context.unit_of_work, context.channel, context.handle)
    # A gateway confirms a single keyword itself, and refuses every later message.
    is_confirmed_by_gateway = context.channel is ChannelType.SMS and context.text.isalpha()
    return Reply(None if is_confirmed_by_gateway else wording.OPTED_OUT, bypasses_opt_out=True)


def handle_opt_in(context: MessageContext) -> Reply | None:
    """Return None if the sender had not opted out, since YES is then ordinary text."""
    if not is_opted_out(context.unit_of_work, context.channel, context.handle):
        return None
    remove_opt_out(context.unit_of_work, context.channel, context.handle)
    if len(context.participations) != 1:
        return Reply(wording.build_opted_in_text(describe_participations(context)))
    status = report_status(context, context.participations[0])
    text = wording.build_opted_in_text(status.text)
    return Reply(text, delivered_options=status.delivered_options)


def handle_help(context: MessageContext) -> Reply:
    has_opted_out = is_opted_out(context.unit_of_work, context.channel, context.handle)
    text = wording.build_help_text(context, has_opted_out=has_opted_out)
    return Reply(text, bypasses_opt_out=True)
