"""The order in which an inbound text is read."""

from collections.abc import Callable
from dataclasses import replace

from whenabouts.contacts.names import matches_name
from whenabouts.conversations import keywords
from whenabouts.conversations.answer_words import (
    has_digits,
    is_confirmation,
    is_dismissal,
    is_refusal,
)
from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.drafts import find_draft
from whenabouts.conversations.follow_ups import continue_draft, discard_draft
from whenabouts.conversations.free_text import explain_next_steps, is_new_request
from whenabouts.conversations.invitee_actions import (
    handle_decline,
    handle_join,
    handle_selection,
    is_selection,
)
from whenabouts.conversations.models import MessageError, PendingQuestion
from whenabouts.conversations.new_requests import start_request
from whenabouts.conversations.organizer_commands import handle_call_off, handle_pick
from whenabouts.conversations.questions import find_question
from whenabouts.conversations.request_reader import load_request_reader
from whenabouts.conversations.search_command import handle_search
from whenabouts.conversations.status import handle_status
from whenabouts.conversations.wording import general as wording
from whenabouts.message_parser import (
    CommandType,
    ParsedCommand,
    parse_command_text,
    split_request_letter,
)

_COMMAND_HANDLERS: dict[CommandType, Callable[[MessageContext, ParsedCommand], Reply]] = {
    CommandType.PICK: handle_pick,
    CommandType.STATUS: handle_status,
    CommandType.SEARCH: handle_search,
    CommandType.CALL_OFF: handle_call_off,
    CommandType.DECLINE: handle_decline,
    CommandType.JOIN: handle_join,
}


def build_reply(context: MessageContext) -> Reply:
    """Act on the message as the first of these that fits, and return the reply.

    1. A keyword or a reaction. 2. A command. 3. The answer to the latest question.
    4. A new request. 5. A reply to an invitation.
    """
    command = parse_command_text(context.text)
    keyword_reply = _handle_keyword(context, command.command_type) if command else None
    if context.user and context.user.deletion_requested_at:
        return Reply(None, error=MessageError.DELETION_PENDING)
    if keyword_reply:
        return keyword_reply

    question = find_question(context)
    reply = (
        _handle_command(context, command)
        or (_answer_question(context, question) if question else None)
        or _handle_free_text(context, question)
    )
    # A message that was not understood leaves the question open.
    if question and not reply.is_question and reply.error != MessageError.NOT_UNDERSTOOD:
        context.unit_of_work.session.delete(question)
    return reply


def _handle_keyword(context: MessageContext, command_type: CommandType) -> Reply | None:
    match command_type:
        case CommandType.REACTION:
            return Reply(None)
        case CommandType.OPT_OUT:
            return keywords.handle_opt_out(context)
        case CommandType.OPT_IN:
            return keywords.handle_opt_in(context)
        case CommandType.HELP:
            return keywords.handle_help(context)
    return None


def _handle_command(context: MessageContext, command: ParsedCommand | None) -> Reply | None:
    if command is None or command.command_type not in _COMMAND_HANDLERS:
        return None
    context = replace(context, request_letter=context.request_letter or command.request_letter)
    has_target = context.request_letter or context.confirmed_request_id
    is_bare_call_off = command.command_type is CommandType.CALL_OFF and not has_target
    if is_bare_call_off and (draft := find_draft(context)):
        return discard_draft(context, draft)
    return _COMMAND_HANDLERS[command.command_type](context, command)


def _answer_question(context: MessageContext, question: PendingQuestion) -> Reply | None:
    deferred = replace(context, text=question.deferred_text, received_at=question.deferred_at)
    if question.request_id and is_confirmation(context.text):
        deferred = replace(deferred, confirmed_request_id=question.request_id)
    elif question.request_id is None and (request_letter := _read_request_letter(context)):
        if all(
            participation.participant.letter != request_letter
            for participation in context.participations
        ):
            return _repeat_question(question)
        deferred = replace(deferred, request_letter=request_letter)
    elif is_dismissal(context.text) or (question.request_id and is_refusal(context.text)):
        return Reply(wording.NOTHING_CHANGED)
    elif is_selection(context.text) and not has_digits(context.text):
        # "the second one" and "both" could mean requests as well as options.
        return _repeat_question(question)
    else:
        return None
    command = parse_command_text(deferred.text)
    return _handle_command(deferred, command) or handle_selection(deferred)


def _read_request_letter(context: MessageContext) -> str | None:
    """Return the letter of the request that the whole message names, by its letter or its title."""
    request_letter, remaining_text = split_request_letter(context.text)
    if request_letter:
        return None if remaining_text else request_letter
    participations = [
        participation
        for participation in context.participations
        if matches_name(context.text, participation.request.title)
    ]
    return participations[0].participant.letter if len(participations) == 1 else None


def _handle_free_text(context: MessageContext, question: PendingQuestion | None) -> Reply:
    request_letter, remaining_text = split_request_letter(context.text)
    if request_letter and remaining_text:
        return handle_selection(replace(context, request_letter=request_letter))
    reader = load_request_reader(context.unit_of_work, context.user)
    if (draft := find_draft(context)) and (reply := continue_draft(context, reader, draft)):
        return reply
    if is_selection(context.text):
        return handle_selection(context)
    if is_confirmation(context.text):
        return Reply(wording.NOTHING_TO_CONFIRM, error=MessageError.NOT_UNDERSTOOD)
    parsed = reader.parse_text(context.text)
    if is_new_request(context, parsed):
        return start_request(context, reader, parsed)
    if question:
        return _repeat_question(question)
    return explain_next_steps(context, parsed)


def _repeat_question(question: PendingQuestion) -> Reply:
    return Reply(wording.build_repeated_prompt(question.prompt), error=MessageError.NOT_UNDERSTOOD)
