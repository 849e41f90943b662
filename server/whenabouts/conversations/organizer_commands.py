"""PICK and CALL OFF."""

from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.models import MessageError
from whenabouts.conversations.participation_selection import (
    ParticipationFilter,
    lock_participation,
    select_participation,
)
from whenabouts.conversations.questions import ask_question
from whenabouts.conversations.sent_options import has_current_options
from whenabouts.conversations.wording import organizers as wording
from whenabouts.conversations.wording.participations import (
    build_changed_options_text,
    describe_status,
)
from whenabouts.message_parser import ParsedCommand
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.errors import (
    InvalidStatusError,
    NotOrganizerError,
    OptionsChangedError,
    SlotConflictError,
    SlotStartedError,
)
from whenabouts.scheduling.outcomes import cancel_request, choose_slot
from whenabouts.scheduling.participation import Participation
from whenabouts.scheduling.search_input import refresh_request_calendars


def handle_pick(context: MessageContext, command: ParsedCommand) -> Reply:
    participation = select_organized_participation(
        context, lambda participation: participation.has_options
    )
    if isinstance(participation, Reply):
        return participation
    refresh_request_calendars(context.unit_of_work.runtime, participation.request.id)
    request = lock_participation(context, participation).request
    if request.status is not RequestStatus.OPEN:
        return Reply(describe_status(context, participation), error=InvalidStatusError.code)
    if not has_current_options(context, participation):
        notice = build_changed_options_text(context, participation)
        return Reply(notice, error=OptionsChangedError.code, delivered_options=participation)
    slot = next((s for s in request.slots if s.option_number == command.option_number), None)
    if slot is None:
        text = wording.build_invalid_option_text(context, participation, command.option_number)
        return Reply(text, error=MessageError.INVALID_REPLY)
    if slot.start < context.now:
        text = wording.build_started_option_text(context, participation, slot)
        return Reply(text, error=SlotStartedError.code)

    request.reply_channel = context.channel
    is_confirmed = context.confirmed_request_id is not None
    try:
        choose_slot(context.unit_of_work, request, slot.id, ignores_conflicts=is_confirmed)
    except SlotConflictError as error:
        prompt = wording.build_conflict_question(context, participation, slot, error.people)
        return ask_question(context, prompt, request_id=request.id)
    return Reply(None)


def handle_call_off(context: MessageContext, _: ParsedCommand) -> Reply:
    participation = select_organized_participation(context, lambda _: True)
    if isinstance(participation, Reply):
        return participation
    if context.confirmed_request_id is None:
        prompt = wording.build_call_off_question(participation)
        return ask_question(context, prompt, request_id=participation.request.id)
    cancel_request(context.unit_of_work, lock_participation(context, participation).request)
    return Reply(wording.build_called_off_text(participation))


def select_organized_participation(
    context: MessageContext, is_preferred: ParticipationFilter
) -> Participation | Reply:
    participation = select_participation(
        context,
        lambda participation: participation.is_organized and is_preferred(participation),
        lambda participation: participation.is_organized,
    )
    is_only_invited = context.participations and not any(
        item.is_organized for item in context.participations
    )
    if isinstance(participation, Participation) and not participation.is_organized:
        return Reply(
            wording.build_not_organizer_text(context, participation), error=NotOrganizerError.code
        )
    if is_only_invited:
        text = wording.build_not_organizer_text(context, context.participations[-1])
        return Reply(text, error=NotOrganizerError.code)
    return participation
