"""Turns a message into a request, or into a draft and the question that completes it."""

from dataclasses import replace

from whenabouts.accounts.handles import load_channel_links
from whenabouts.accounts.models import User
from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.drafts import delete_draft, save_draft
from whenabouts.conversations.models import MessageError
from whenabouts.conversations.name_resolution import NameResolver
from whenabouts.conversations.request_parts import RequestParts
from whenabouts.conversations.request_problems import list_problems
from whenabouts.conversations.request_reader import RequestReader
from whenabouts.conversations.wording import drafts as wording
from whenabouts.conversations.wording.summaries import build_search_summary
from whenabouts.core.text import join_lines
from whenabouts.message_parser import ParsedRequest, RequestErrorCode, RequestPart
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.scheduling.creation import create_request
from whenabouts.scheduling.enums import SourceChannel
from whenabouts.scheduling.errors import InvalidParticipantError, ProfileRequiredError
from whenabouts.scheduling.inputs import RequestFields

MAX_CANDIDATE_COUNT = 9


def start_request(context: MessageContext, reader: RequestReader, parsed: ParsedRequest) -> Reply:
    parts = RequestParts(title=parsed.title, profile_id=reader.find_named_profile_id(parsed.title))
    parts.merge(parsed)
    if context.user is None:
        text = wording.build_sign_up_text(context, parsed.missing_parts)
        return Reply(text, error=MessageError.NO_ACCOUNT)
    if context.user.default_profile_id is None:
        text = wording.build_onboarding_text(context, parsed.missing_parts)
        return Reply(text, error=ProfileRequiredError.code)
    reply = advance_draft(context, context.user, reader, parts, parsed.error_code)
    if reply.error == MessageError.MISSING_PARTS:
        return replace(reply, text=join_lines(reply.text, wording.build_invitation_hint(context)))
    return reply


def advance_draft(
    context: MessageContext,
    user: User,
    reader: RequestReader,
    parts: RequestParts,
    error_code: RequestErrorCode | None = None,
) -> Reply:
    """Ask the next question about `parts`, or create the request if there is none."""
    problems = list_problems(parts, error_code, today=reader.get_today(parts.profile_id))
    if title_problem := next((problem for problem in problems if problem.part is None), None):
        delete_draft(context)
        return Reply(wording.build_title_refusal(title_problem.message), error=title_problem.code)
    if parts.range_start and any(problem.part is RequestPart.WHEN for problem in problems):
        parts.clear_dates()
    fields = parts.build_fields()
    if problems or fields is None or not parts.people:
        error = problems[0].code if problems else MessageError.MISSING_PARTS
        reply = Reply(wording.build_parts_question(parts, problems), error=error)
    else:
        _look_up_people(context, user, parts)
        reply = _ask_about_people(context, parts) or _submit(context, user, reader, parts, fields)
    if reply.created_request_id:
        delete_draft(context)
    else:
        save_draft(context, user, parts)
    return reply


def _look_up_people(context: MessageContext, user: User, parts: RequestParts) -> None:
    unit_of_work = context.unit_of_work
    workspace_handles = [
        (channel, link.external_handle)
        for channel, link in load_channel_links(unit_of_work, user.id).items()
        if channel is not ChannelType.SMS and channel in unit_of_work.providers.channels
    ]
    workspace_handles.sort(key=lambda item: (item[0] is not context.channel, item[0]))
    resolver = NameResolver(
        unit_of_work, user, workspace_handles=workspace_handles, message_channel=context.channel
    )
    for person in parts.people:
        if person.candidates is None:
            person.candidates = resolver.find_candidates(person)[:MAX_CANDIDATE_COUNT]


def _ask_about_people(context: MessageContext, parts: RequestParts) -> Reply | None:
    people = parts.list_questioned_people()
    if not people:
        return None
    if people[0].is_ambiguous:
        text = wording.build_candidate_question(people[0])
    else:
        text = wording.build_handle_question(context.channel, parts, people)
    return Reply(text, error=MessageError.UNRESOLVED_NAME)


def _submit(
    context: MessageContext,
    user: User,
    reader: RequestReader,
    parts: RequestParts,
    fields: RequestFields,
) -> Reply:
    invitees = [invitee for person in parts.people for invitee in person.candidates or []]
    try:
        request = create_request(
            context.unit_of_work,
            user,
            fields,
            invitees,
            source_channel=SourceChannel(context.channel),
        )
    except InvalidParticipantError as error:
        # The service checks the invitees before it writes anything.
        return Reply(_reject_people(parts, error), error=error.code)
    profile = reader.get_profile(request.profile_id)
    text = build_search_summary(request, profile, is_recurring=parts.is_recurring)
    return Reply(text, created_request_id=request.id)


def _reject_people(parts: RequestParts, error: InvalidParticipantError) -> str:
    """Reopen the question about the person whom `error` names, or else about everyone."""
    for index, person in enumerate(parts.people):
        if error.field == f"participants.{index}.handle":
            person.candidates = []
            return wording.build_unreachable_person_text(person, error.user_message)
    parts.people = []
    return f"{error.user_message} {wording.build_parts_question(parts, [])}"
