"""What an invited person can send: option numbers, DECLINE and JOIN."""

from whenabouts.conversations.context import MessageContext, Plan, Reply
from whenabouts.conversations.models import MessageError
from whenabouts.conversations.plan_selection import lock_plan, select_plan
from whenabouts.conversations.sent_options import has_current_options
from whenabouts.conversations.wording import invitees as wording
from whenabouts.conversations.wording.general import HOW_TO_PLAN
from whenabouts.conversations.wording.plans import build_changed_options_text, describe_status
from whenabouts.core.text import join_lines
from whenabouts.message_parser import ParsedCommand, ReplyType, parse_reply_text, split_plan_letter
from whenabouts.scheduling.errors import OptionsChangedError, SlotStartedError
from whenabouts.scheduling.models import RequestStatus
from whenabouts.scheduling.responses import decline_request, join_request, record_response
from whenabouts.slot_search import MAX_OPTION_COUNT


def is_selection(text: str) -> bool:
    reply = parse_reply_text(text, option_count=MAX_OPTION_COUNT)
    return reply.reply_type is ReplyType.SELECTION


def handle_selection(context: MessageContext) -> Reply:
    """Apply option numbers, which may follow a plan's letter, to an invitation."""
    plan = select_plan(
        context,
        lambda plan: plan.is_open_invitation and not plan.participant.has_declined,
        lambda plan: plan.is_open_invitation,
        lambda plan: plan.has_options,
    )
    if isinstance(plan, Reply):
        return plan
    request, participant = lock_plan(context, plan)
    _, text = split_plan_letter(context.text)
    parsed = parse_reply_text(text, option_count=len(request.slots) or MAX_OPTION_COUNT)
    if not plan.has_options or not request.list_offered_slots(context.now):
        return Reply(describe_status(context, plan), error=MessageError.NO_MATCHING_PLAN)
    if plan.is_organized:
        hint = wording.build_pick_hint(context, plan, parsed.option_numbers)
        return Reply(hint, error=MessageError.INVALID_REPLY)
    if not has_current_options(context, plan):
        notice = build_changed_options_text(context, plan)
        return Reply(notice, error=OptionsChangedError.code, delivered_options=plan)
    if parsed.reply_type is not ReplyType.SELECTION:
        return correct_reply(context, [plan])

    slots = [slot for slot in request.slots if slot.option_number in parsed.option_numbers]
    started_slots = [slot for slot in slots if slot.start < context.now]
    if slots and started_slots == slots:
        notice = wording.build_started_options_text(context, plan, started_slots)
        return Reply(notice, error=SlotStartedError.code)
    slot_ids = [slot.id for slot in slots]
    picked_slots = record_response(context.unit_of_work, request, participant, slot_ids)
    return Reply(wording.build_acknowledgement(context, plan, picked_slots, started_slots))


def correct_reply(
    context: MessageContext, plans: list[Plan], *, adds_planning_hint: bool = False
) -> Reply:
    text = wording.build_correction(context, plans)
    hint = HOW_TO_PLAN if adds_planning_hint else None
    return Reply(join_lines(text, hint), error=MessageError.INVALID_REPLY)


def handle_decline(context: MessageContext, _: ParsedCommand) -> Reply:
    plan = select_plan(
        context,
        lambda plan: not plan.is_organized and not plan.participant.has_declined,
        lambda plan: not plan.is_organized,
    )
    if isinstance(plan, Reply):
        return plan
    if plan.is_organized:
        return Reply(describe_status(context, plan), error=MessageError.NO_MATCHING_PLAN)
    decline_request(context.unit_of_work, *lock_plan(context, plan))
    return Reply(wording.build_decline_text(context, plan))


def handle_join(context: MessageContext, _: ParsedCommand) -> Reply:
    plan = select_plan(context, _is_absent, lambda plan: not plan.is_organized)
    if isinstance(plan, Reply):
        return plan
    if plan.is_organized:
        return Reply(describe_status(context, plan), error=MessageError.NO_MATCHING_PLAN)
    request, participant = lock_plan(context, plan)
    options_message_id = participant.options_message_id
    join_request(context.unit_of_work, request, participant)
    if request.status is RequestStatus.SCHEDULED:
        return Reply(wording.build_attendance_text(context, plan))
    has_new_invitation = participant.options_message_id != options_message_id
    return Reply(None if has_new_invitation else wording.build_rejoin_text(context, plan))


def _is_absent(plan: Plan) -> bool:
    return plan.participant.has_declined or (plan.is_scheduled and not plan.participant.attends)
