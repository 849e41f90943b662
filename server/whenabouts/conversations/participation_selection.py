"""Decides which of the sender's requests a reply or command is about."""

from collections.abc import Callable, Sequence
from datetime import timedelta

from sqlalchemy import select

from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.models import MessageError
from whenabouts.conversations.questions import ask_question
from whenabouts.conversations.wording import participations as wording
from whenabouts.scheduling.errors import RequestNotFoundError
from whenabouts.scheduling.loading import (
    HAS_ACCESS,
    build_active_condition,
    build_sender_condition,
    load_request,
)
from whenabouts.scheduling.models import Participant, SchedulingRequest
from whenabouts.scheduling.participation import Participation

ENDED_PARTICIPATION_RELEVANCE = timedelta(days=7)

ParticipationFilter = Callable[[Participation], bool]


def select_participation(
    context: MessageContext, *filters: ParticipationFilter
) -> Participation | Reply:
    """Return the request that the message is about, or the reply that asks or explains.

    A letter or confirmation decides by itself. Otherwise the first of `filters` that matches any
    request does, so they go from the most to the least likely.
    """
    if context.confirmed_request_id:
        participations = [
            participation
            for participation in context.participations
            if participation.request.id == context.confirmed_request_id
        ]
    elif context.request_letter:
        participations = [
            participation
            for participation in context.participations
            if participation.participant.letter == context.request_letter
        ]
    else:
        matches = (list(filter(is_match, context.participations)) for is_match in filters)
        participations = next(filter(None, matches), [])
    if not participations:
        return Reply(
            _explain_missing_participation(context), error=MessageError.NO_MATCHING_PARTICIPATION
        )
    if len(participations) == 1 or context.request_letter:
        # Letters repeat beyond 26 requests, and the newest is then the likeliest.
        return participations[-1]
    return ask_question(
        context, wording.build_participation_question(context.text, _sort_by_letter(participations))
    )


def lock_participation(context: MessageContext, participation: Participation) -> Participation:
    """Reload `participation` under its request's lock. The status may have changed."""
    request = load_request(context.unit_of_work, participation.request.id, lock=True)
    if participation.participant not in request.participants:
        raise RequestNotFoundError(f"participant_id={participation.participant.id} was removed")
    return participation


def describe_participations(context: MessageContext) -> str:
    """Describe the sender's active requests, or else the one that ended last."""
    if len(context.participations) > 1:
        return wording.build_overview(_sort_by_letter(context.participations))
    if participation := next(iter(context.participations), None) or find_ended_participation(
        context
    ):
        return wording.describe_status(context, participation)
    return wording.build_no_participations_text(context)


def find_ended_participation(context: MessageContext) -> Participation | None:
    """Return the sender's request that was cancelled, expired or took place most recently."""
    user_id = context.user.id if context.user else None
    query = (
        select(Participant)
        .join(SchedulingRequest)
        .where(
            build_sender_condition(user_id, context.channel, context.handle),
            HAS_ACCESS,
            ~build_active_condition(context.now),
            SchedulingRequest.ends_at > context.now - ENDED_PARTICIPATION_RELEVANCE,
        )
        .order_by(SchedulingRequest.ends_at.desc())
        .limit(1)
    )
    if context.request_letter:
        query = query.where(Participant.letter == context.request_letter)
    participant = context.unit_of_work.session.scalar(query)
    if participant is None:
        return None
    return Participation(load_request(context.unit_of_work, participant.request_id), participant)


def _explain_missing_participation(context: MessageContext) -> str:
    if not (context.request_letter or context.confirmed_request_id):
        return describe_participations(context)
    if ended_participation := find_ended_participation(context):
        return wording.describe_status(context, ended_participation)
    return wording.build_unknown_letter_text(
        context.request_letter, describe_participations(context)
    )


def _sort_by_letter(participations: Sequence[Participation]) -> list[Participation]:
    return sorted(participations, key=lambda participation: participation.participant.letter)
