from typing import NamedTuple

from whenabouts.scheduling.enums import ParticipantStatus, RequestStatus
from whenabouts.scheduling.models import Participant, SchedulingRequest


class Participation(NamedTuple):
    """A request, with the participant on whose behalf it is read or changed."""

    request: SchedulingRequest
    participant: Participant

    @property
    def is_organized(self) -> bool:
        return self.participant.is_organizer

    @property
    def is_scheduled(self) -> bool:
        return self.request.status is RequestStatus.SCHEDULED

    @property
    def has_options(self) -> bool:
        """An open request always has options, and they stay valid during a rerun."""
        if self.request.status is RequestStatus.SEARCHING:
            return bool(self.request.slots)
        return self.request.status is RequestStatus.OPEN

    @property
    def is_open_invitation(self) -> bool:
        return self.has_options and not self.is_organized

    @property
    def awaits_reply(self) -> bool:
        return self.is_open_invitation and self.participant.status is ParticipantStatus.INVITED
