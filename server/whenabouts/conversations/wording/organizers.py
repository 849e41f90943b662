"""Replies to PICK, SEARCH and CALL OFF."""

from collections.abc import Sequence

from whenabouts.conversations.context import MessageContext
from whenabouts.conversations.wording.general import HOW_TO_PLAN
from whenabouts.conversations.wording.participations import (
    describe_participants,
    describe_starts,
    describe_status,
    quote_title,
)
from whenabouts.core.text import join_lines, join_words
from whenabouts.scheduling.models import CandidateSlot
from whenabouts.scheduling.names import get_name
from whenabouts.scheduling.participation import Participation
from whenabouts.scheduling.wording.messages import describe_meeting_time

SEARCH_WITH_PEOPLE_REASON = "SEARCH can’t change who is invited. You can do that in the app."
UNCLEAR_SEARCH_REASON = "We couldn’t tell which days or times you mean."


def build_not_organizer_text(context: MessageContext, participation: Participation) -> str:
    intro = f"Only {get_name(participation.request.organizer)}, who is organizing, can do that."
    return join_lines(intro, describe_status(context, participation))


def build_invalid_option_text(
    context: MessageContext, participation: Participation, number: int | None
) -> str:
    intro = "PICK needs one option number." if number is None else f"There is no option {number}."
    return join_lines(intro, describe_status(context, participation))


def build_started_option_text(
    context: MessageContext, participation: Participation, slot: CandidateSlot
) -> str:
    return join_lines(
        f"Option {slot.option_number} has passed.", describe_status(context, participation)
    )


def build_conflict_question(
    context: MessageContext, participation: Participation, slot: CandidateSlot, names: Sequence[str]
) -> str:
    start = describe_starts(participation, [slot], context.now)
    return (
        f"Something has come up on {start} for {join_words(names)}. "
        f"Reply CONFIRM to book {quote_title(participation)} anyway, "
        f"or {context.get_command_prefix(participation)}PICK another number."
    )


def build_call_off_question(participation: Participation) -> str:
    meeting_time = (
        f" on {describe_meeting_time(*participation)}" if participation.is_scheduled else ""
    )
    return (
        f"Call off {quote_title(participation)} {describe_participants(participation)}"
        f"{meeting_time}? Reply CONFIRM to call it off, or KEEP to keep it."
    )


def build_called_off_text(participation: Participation) -> str:
    was_anyone_invited = any(invitee.invited_at for invitee in participation.request.invitees)
    notice = ", and we’re telling everyone" if was_anyone_invited else ""
    return join_lines(f"{quote_title(participation)} is called off{notice}.", HOW_TO_PLAN)


def build_reopen_question(participation: Participation) -> str:
    return (
        f"{quote_title(participation)} is on for {describe_meeting_time(*participation)}. "
        "Reply CONFIRM to give up that time and ask everyone again, or KEEP to keep it."
    )


def build_change_hint(context: MessageContext, participation: Participation) -> str:
    prefix = context.get_command_prefix(participation)
    return (
        f"{quote_title(participation)} hasn’t changed. "
        f"To move it, reply {prefix}SEARCH and the dates, like {prefix}SEARCH next weekend. "
        f"To cancel it, reply {prefix}CALL OFF."
    )


def build_search_refusal(context: MessageContext, participation: Participation, reason: str) -> str:
    search = f"{context.get_command_prefix(participation)}SEARCH"
    return (
        f"{reason} Try {search} by itself, {search} next week, "
        f"{search} next Friday after 6pm or {search} anytime."
    )
