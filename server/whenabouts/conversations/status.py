"""STATUS, which organizers and invited people can send."""

from whenabouts.conversations.context import MessageContext, Plan, Reply
from whenabouts.conversations.plan_selection import lock_plan, select_plan
from whenabouts.conversations.sent_options import has_current_options
from whenabouts.conversations.wording.plans import describe_status
from whenabouts.message_parser import ParsedCommand
from whenabouts.scheduling.models import RequestStatus


def handle_status(context: MessageContext, _: ParsedCommand) -> Reply:
    plan = select_plan(context, lambda _: True)
    return plan if isinstance(plan, Reply) else report_status(context, plan)


def report_status(context: MessageContext, plan: Plan) -> Reply:
    request, participant = lock_plan(context, plan)
    lists_options = request.status is RequestStatus.OPEN and not participant.has_declined
    delivers_options = lists_options and not has_current_options(context, plan)
    return Reply(
        describe_status(context, plan), delivered_options=plan if delivers_options else None
    )
