"""Decides which of the sender's plans a reply or command is about."""

from collections.abc import Callable, Sequence
from datetime import timedelta

from sqlalchemy import select

from whenabouts.conversations.context import MessageContext, Plan, Reply
from whenabouts.conversations.models import MessageError
from whenabouts.conversations.questions import ask_question
from whenabouts.conversations.wording import plans as wording
from whenabouts.scheduling.errors import RequestNotFoundError
from whenabouts.scheduling.loading import (
    HAS_ACCESS,
    build_active_condition,
    build_sender_condition,
    load_request,
)
from whenabouts.scheduling.models import Participant, SchedulingRequest

ENDED_PLAN_RELEVANCE = timedelta(days=7)

PlanFilter = Callable[[Plan], bool]


def select_plan(context: MessageContext, *filters: PlanFilter) -> Plan | Reply:
    """Return the plan that the message is about, or the reply that asks or explains.

    A letter or confirmation decides by itself. Otherwise the first of `filters` that matches any
    plan does, so they go from the most to the least likely.
    """
    if context.confirmed_request_id:
        plans = [plan for plan in context.plans if plan.request.id == context.confirmed_request_id]
    elif context.plan_letter:
        plans = [plan for plan in context.plans if plan.participant.letter == context.plan_letter]
    else:
        matches = (list(filter(is_match, context.plans)) for is_match in filters)
        plans = next(filter(None, matches), [])
    if not plans:
        return Reply(_explain_missing_plan(context), error=MessageError.NO_MATCHING_PLAN)
    if len(plans) == 1 or context.plan_letter:
        # Letters repeat beyond 26 plans, and the newest is then the likeliest.
        return plans[-1]
    return ask_question(context, wording.build_plan_question(context.text, _sort_by_letter(plans)))


def lock_plan(context: MessageContext, plan: Plan) -> Plan:
    """Reload `plan` under its request's lock. Its status can differ from the one seen before."""
    request = load_request(context.unit_of_work, plan.request.id, lock=True)
    if plan.participant not in request.participants:
        raise RequestNotFoundError(f"participant_id={plan.participant.id} was removed")
    return plan


def describe_plans(context: MessageContext) -> str:
    """Describe the sender's active plans, or else the one that ended last."""
    if len(context.plans) > 1:
        return wording.build_overview(_sort_by_letter(context.plans))
    if plan := next(iter(context.plans), None) or find_ended_plan(context):
        return wording.describe_status(context, plan)
    return wording.build_no_plans_text(context)


def find_ended_plan(context: MessageContext) -> Plan | None:
    """Return the sender's plan that was cancelled, expired or took place most recently."""
    user_id = context.user.id if context.user else None
    query = (
        select(Participant)
        .join(SchedulingRequest)
        .where(
            build_sender_condition(user_id, context.channel, context.handle),
            HAS_ACCESS,
            ~build_active_condition(context.now),
            SchedulingRequest.ends_at > context.now - ENDED_PLAN_RELEVANCE,
        )
        .order_by(SchedulingRequest.ends_at.desc())
        .limit(1)
    )
    if context.plan_letter:
        query = query.where(Participant.letter == context.plan_letter)
    participant = context.unit_of_work.session.scalar(query)
    if participant is None:
        return None
    return Plan(load_request(context.unit_of_work, participant.request_id), participant)


def _explain_missing_plan(context: MessageContext) -> str:
    if not (context.plan_letter or context.confirmed_request_id):
        return describe_plans(context)
    if ended_plan := find_ended_plan(context):
        return wording.describe_status(context, ended_plan)
    return wording.build_unknown_letter_text(context.plan_letter, describe_plans(context))


def _sort_by_letter(plans: Sequence[Plan]) -> list[Plan]:
    return sorted(plans, key=lambda plan: plan.participant.letter)
