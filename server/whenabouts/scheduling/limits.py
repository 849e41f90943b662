"""The rate limits that protect people from unwanted invitations and availability probing."""

from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.models import SchedulingRequest
from whenabouts.scheduling.names import get_person_key


def consume_invitations(
    unit_of_work: UnitOfWork, request: SchedulingRequest, invitation_count: int
) -> None:
    if invitation_count:
        unit_of_work.runtime.rate_limiter.consume(
            unit_of_work.settings.invitations_per_organizer_limit,
            scope="invitations",
            key=str(request.organizer_id),
            user_message="You’ve invited a lot of people today. Please try again tomorrow.",
            cost=invitation_count,
        )


def consume_search(unit_of_work: UnitOfWork, request: SchedulingRequest) -> None:
    for invitee in request.invitees:
        unit_of_work.runtime.rate_limiter.consume(
            unit_of_work.settings.searches_per_pair_limit,
            scope="searches",
            key=f"{request.organizer_id}:{get_person_key(invitee)}",
            user_message="You’ve looked for times with the same people a lot today. "
            "Please try again tomorrow.",
        )
