"""Replies to PICK, SEARCH and CALL OFF."""

from collections.abc import Sequence

from whenabouts.conversations.context import MessageContext, Plan
from whenabouts.conversations.wording.general import HOW_TO_PLAN
from whenabouts.conversations.wording.plans import (
    describe_participants,
    describe_starts,
    describe_status,
    quote_title,
)
from whenabouts.core.text import join_lines, join_words
from whenabouts.scheduling.models import CandidateSlot
from whenabouts.scheduling.names import get_name
from whenabouts.scheduling.wording.messages import describe_meeting_time

SEARCH_WITH_PEOPLE_REASON = "SEARCH can’t change who is invited. You can do that in the app."
UNCLEAR_SEARCH_REASON = "We couldn’t tell which days or times you mean."


def build_not_organizer_text(context: MessageContext, plan: Plan) -> str:
    intro = f"Only {get_name(plan.request.organizer)}, who is organizing, can do that."
    return join_lines(intro, describe_status(context, plan))


def build_invalid_option_text(context: MessageContext, plan: Plan, number: int | None) -> str:
    intro = "PICK needs one option number." if number is None else f"There is no option {number}."
    return join_lines(intro, describe_status(context, plan))


def build_started_option_text(context: MessageContext, plan: Plan, slot: CandidateSlot) -> str:
    return join_lines(f"Option {slot.option_number} has passed.", describe_status(context, plan))


def build_conflict_question(
    context: MessageContext, plan: Plan, slot: CandidateSlot, names: Sequence[str]
) -> str:
    start = describe_starts(plan, [slot], context.now)
    return (
        f"Something has come up on {start} for {join_words(names)}. "
        f"Reply CONFIRM to book {quote_title(plan)} anyway, "
        f"or {context.get_command_prefix(plan)}PICK another number."
    )


def build_call_off_question(plan: Plan) -> str:
    meeting_time = f" on {describe_meeting_time(*plan)}" if plan.is_scheduled else ""
    return (
        f"Call off {quote_title(plan)} {describe_participants(plan)}{meeting_time}? "
        "Reply CONFIRM to call it off, or KEEP to keep it."
    )


def build_called_off_text(plan: Plan) -> str:
    was_anyone_invited = any(invitee.invited_at for invitee in plan.request.invitees)
    notice = ", and we’re telling everyone" if was_anyone_invited else ""
    return join_lines(f"{quote_title(plan)} is called off{notice}.", HOW_TO_PLAN)


def build_reopen_question(plan: Plan) -> str:
    return (
        f"{quote_title(plan)} is on for {describe_meeting_time(*plan)}. Reply CONFIRM to give up "
        "that time and ask everyone again, or KEEP to keep it."
    )


def build_change_hint(context: MessageContext, plan: Plan) -> str:
    prefix = context.get_command_prefix(plan)
    return (
        f"{quote_title(plan)} hasn’t changed. To move it, reply {prefix}SEARCH and the dates, like "
        f"{prefix}SEARCH next weekend. To cancel it, reply {prefix}CALL OFF."
    )


def build_search_refusal(context: MessageContext, plan: Plan, reason: str) -> str:
    search = f"{context.get_command_prefix(plan)}SEARCH"
    return (
        f"{reason} Try {search} by itself, {search} next week, "
        f"{search} next Friday after 6pm or {search} anytime."
    )
