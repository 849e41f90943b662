"""PICK and CALL OFF."""

from whenabouts.conversations.context import MessageContext, Plan, Reply
from whenabouts.conversations.models import MessageError
from whenabouts.conversations.plan_selection import PlanFilter, lock_plan, select_plan
from whenabouts.conversations.questions import ask_question
from whenabouts.conversations.sent_options import has_current_options
from whenabouts.conversations.wording import organizers as wording
from whenabouts.conversations.wording.plans import build_changed_options_text, describe_status
from whenabouts.message_parser import ParsedCommand
from whenabouts.scheduling.errors import (
    InvalidStatusError,
    NotOrganizerError,
    OptionsChangedError,
    SlotConflictError,
    SlotStartedError,
)
from whenabouts.scheduling.models import RequestStatus
from whenabouts.scheduling.outcomes import cancel_request, choose_slot
from whenabouts.scheduling.search_input import refresh_request_calendars


def handle_pick(context: MessageContext, command: ParsedCommand) -> Reply:
    plan = select_organized_plan(context, lambda plan: plan.has_options)
    if isinstance(plan, Reply):
        return plan
    refresh_request_calendars(context.unit_of_work.runtime, plan.request.id)
    request = lock_plan(context, plan).request
    if request.status is not RequestStatus.OPEN:
        return Reply(describe_status(context, plan), error=InvalidStatusError.code)
    if not has_current_options(context, plan):
        notice = build_changed_options_text(context, plan)
        return Reply(notice, error=OptionsChangedError.code, delivered_options=plan)
    slot = next((s for s in request.slots if s.option_number == command.option_number), None)
    if slot is None:
        text = wording.build_invalid_option_text(context, plan, command.option_number)
        return Reply(text, error=MessageError.INVALID_REPLY)
    if slot.start < context.now:
        text = wording.build_started_option_text(context, plan, slot)
        return Reply(text, error=SlotStartedError.code)

    request.reply_channel = context.channel
    is_confirmed = context.confirmed_request_id is not None
    try:
        choose_slot(context.unit_of_work, request, slot.id, ignores_conflicts=is_confirmed)
    except SlotConflictError as error:
        prompt = wording.build_conflict_question(context, plan, slot, error.people)
        return ask_question(context, prompt, request_id=request.id)
    return Reply(None)


def handle_call_off(context: MessageContext, _: ParsedCommand) -> Reply:
    plan = select_organized_plan(context, lambda _: True)
    if isinstance(plan, Reply):
        return plan
    if context.confirmed_request_id is None:
        prompt = wording.build_call_off_question(plan)
        return ask_question(context, prompt, request_id=plan.request.id)
    cancel_request(context.unit_of_work, lock_plan(context, plan).request)
    return Reply(wording.build_called_off_text(plan))


def select_organized_plan(context: MessageContext, is_preferred: PlanFilter) -> Plan | Reply:
    plan = select_plan(
        context,
        lambda plan: plan.is_organized and is_preferred(plan),
        lambda plan: plan.is_organized,
    )
    is_only_invited = context.plans and not any(item.is_organized for item in context.plans)
    if isinstance(plan, Plan) and not plan.is_organized:
        return Reply(wording.build_not_organizer_text(context, plan), error=NotOrganizerError.code)
    if is_only_invited:
        text = wording.build_not_organizer_text(context, context.plans[-1])
        return Reply(text, error=NotOrganizerError.code)
    return plan
