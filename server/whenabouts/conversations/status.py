"""STATUS, which organizers and invited people can send."""

from whenabouts.conversations.context import MessageContext, Reply
from whenabouts.conversations.participation_selection import (
    lock_participation,
    select_participation,
)
from whenabouts.conversations.sent_options import has_current_options
from whenabouts.conversations.wording.participations import describe_status
from whenabouts.message_parser import ParsedCommand
from whenabouts.scheduling.enums import RequestStatus
from whenabouts.scheduling.participation import Participation


def handle_status(context: MessageContext, _: ParsedCommand) -> Reply:
    participation = select_participation(context, lambda _: True)
    return (
        participation if isinstance(participation, Reply) else report_status(context, participation)
    )


def report_status(context: MessageContext, participation: Participation) -> Reply:
    request, participant = lock_participation(context, participation)
    lists_options = request.status is RequestStatus.OPEN and not participant.has_declined
    delivers_options = lists_options and not has_current_options(context, participation)
    return Reply(
        describe_status(context, participation),
        delivered_options=participation if delivers_options else None,
    )
