"""Finds the participant behind a personal link."""

import re

from whenabouts.core.errors import NotFoundError
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.loading import find_participation_by_token
from whenabouts.scheduling.participation import Participation

_TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{1,64}")


class UnknownLinkError(NotFoundError):
    code = "unknown_link"


def load_linked_participation(
    unit_of_work: UnitOfWork, token: str, *, lock: bool = False
) -> Participation:
    """The link of someone who blocked the organizer or is pending deletion is unknown too."""
    if not _TOKEN_PATTERN.fullmatch(token):
        raise UnknownLinkError("token is malformed")
    participation = find_participation_by_token(unit_of_work, token, lock=lock)
    if participation is None or participation.participant.is_muted:
        raise UnknownLinkError("token belongs to no participant with access")
    return participation
