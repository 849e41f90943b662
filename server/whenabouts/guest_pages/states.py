"""Decides what a participant's page shows."""

from datetime import datetime
from enum import StrEnum

from whenabouts.scheduling.enums import ParticipantStatus, RequestStatus
from whenabouts.scheduling.models import Participant, SchedulingRequest


class PageState(StrEnum):
    """Each value is the name of a template in `templates/states`."""

    CHOOSING = "choosing"
    ANSWERED = "answered"
    SEARCHING = "searching"
    NO_OPTIONS = "no_options"
    DECLINED = "declined"
    ORGANIZING = "organizing"
    ATTENDING = "attending"
    NOT_ATTENDING = "not_attending"
    TOOK_PLACE = "took_place"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


def get_page_state(
    request: SchedulingRequest, participant: Participant, now: datetime, *, is_editing: bool
) -> PageState:
    match request.get_status(now):
        case RequestStatus.CANCELLED:
            return PageState.CANCELLED
        case RequestStatus.EXPIRED:
            return PageState.EXPIRED
        case RequestStatus.SCHEDULED if request.ends_at <= now:
            return PageState.TOOK_PLACE
        case RequestStatus.SCHEDULED:
            return PageState.ATTENDING if participant.attends else PageState.NOT_ATTENDING
        case _ if participant.is_organizer:
            return PageState.ORGANIZING
        case _ if participant.has_declined:
            return PageState.DECLINED
        case RequestStatus.SEARCHING:
            return PageState.SEARCHING
        case RequestStatus.OPEN if request.list_offered_slots(now):
            has_responded = participant.status is ParticipantStatus.RESPONDED
            return PageState.ANSWERED if has_responded and not is_editing else PageState.CHOOSING
        case _:
            return PageState.NO_OPTIONS


def has_new_options(request: SchedulingRequest, participant: Participant) -> bool:
    """Whether the current options replace a list that the participant answered, or a set time."""
    has_earlier_list = bool(participant.responses) or request.scheduled_start is not None
    return participant.status is ParticipantStatus.INVITED and has_earlier_list
