"""What an invited person can send: option numbers, DECLINE and JOIN."""

from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.models import MessageError
from whenabouts.conversations.participation_selection import (
    lock_participation,
    select_participation,
)
from whenabouts.conversations.sent_options import has_current_options
from whenabouts.conversations.wording import invitees as wording
from whenabouts.conversations.wording.general import HOW_TO_PLAN
from whenabouts.conversations.wording.participations import (
    build_changed_options_text,
    describe_status,
)
from whenabouts.core.text import join_lines
from whenabouts.message_parser import (
    ParsedCommand,
    ReplyType,
    parse_reply_text,
    split_request_letter,
)
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.errors import OptionsChangedError, SlotStartedError
from whenabouts.scheduling.participation import Participation
from whenabouts.scheduling.responses import decline_request, join_request, record_response
from whenabouts.slot_search import MAX_OPTION_COUNT


def is_selection(text: str) -> bool:
    reply = parse_reply_text(text, option_count=MAX_OPTION_COUNT)
    return reply.reply_type is ReplyType.SELECTION


def handle_selection(context: MessageContext) -> Reply:
    """Apply option numbers, which may follow a request's letter, to an invitation."""
    participation = select_participation(
        context,
        lambda participation: (
            participation.is_open_invitation and not participation.participant.has_declined
        ),
        lambda participation: participation.is_open_invitation,
        lambda participation: participation.has_options,
    )
    if isinstance(participation, Reply):
        return participation
    request, participant = lock_participation(context, participation)
    _, text = split_request_letter(context.text)
    parsed = parse_reply_text(text, option_count=len(request.slots) or MAX_OPTION_COUNT)
    if not participation.has_options or not request.list_offered_slots(context.now):
        return Reply(
            describe_status(context, participation), error=MessageError.NO_MATCHING_PARTICIPATION
        )
    if participation.is_organized:
        hint = wording.build_pick_hint(context, participation, parsed.option_numbers)
        return Reply(hint, error=MessageError.INVALID_REPLY)
    if not has_current_options(context, participation):
        notice = build_changed_options_text(context, participation)
        return Reply(notice, error=OptionsChangedError.code, delivered_options=participation)
    if parsed.reply_type is not ReplyType.SELECTION:
        return correct_reply(context, [participation])

    slots = [slot for slot in request.slots if slot.option_number in parsed.option_numbers]
    started_slots = [slot for slot in slots if slot.start < context.now]
    if slots and started_slots == slots:
        notice = wording.build_started_options_text(context, participation, started_slots)
        return Reply(notice, error=SlotStartedError.code)
    slot_ids = [slot.id for slot in slots]
    picked_slots = record_response(context.unit_of_work, request, participant, slot_ids)
    return Reply(wording.build_acknowledgement(context, participation, picked_slots, started_slots))


def correct_reply(
    context: MessageContext,
    participations: list[Participation],
    *,
    adds_planning_hint: bool = False,
) -> Reply:
    text = wording.build_correction(context, participations)
    hint = HOW_TO_PLAN if adds_planning_hint else None
    return Reply(join_lines(text, hint), error=MessageError.INVALID_REPLY)


def handle_decline(context: MessageContext, _: ParsedCommand) -> Reply:
    participation = select_participation(
        context,
        lambda participation: (
            not participation.is_organized and not participation.participant.has_declined
        ),
        lambda participation: not participation.is_organized,
    )
    if isinstance(participation, Reply):
        return participation
    if participation.is_organized:
        return Reply(
            describe_status(context, participation), error=MessageError.NO_MATCHING_PARTICIPATION
        )
    decline_request(context.unit_of_work, *lock_participation(context, participation))
    return Reply(wording.build_decline_text(context, participation))


def handle_join(context: MessageContext, _: ParsedCommand) -> Reply:
    participation = select_participation(
        context, _is_absent, lambda participation: not participation.is_organized
    )
    if isinstance(participation, Reply):
        return participation
    if participation.is_organized:
        return Reply(
            describe_status(context, participation), error=MessageError.NO_MATCHING_PARTICIPATION
        )
    request, participant = lock_participation(context, participation)
    options_message_id = participant.options_message_id
    join_request(context.unit_of_work, request, participant)
    if request.status is RequestStatus.SCHEDULED:
        return Reply(wording.build_attendance_text(context, participation))
    has_new_invitation = participant.options_message_id != options_message_id
    return Reply(None if has_new_invitation else wording.build_rejoin_text(context, participation))


def _is_absent(participation: Participation) -> bool:
    return participation.participant.has_declined or (
        participation.is_scheduled and not participation.participant.attends
    )
