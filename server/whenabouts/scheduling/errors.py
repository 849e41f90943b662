from collections.abc import Sequence

from whenabouts.core.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError
from whenabouts.core.text import join_words
from whenabouts.scheduling.enums import RequestStatus


class RequestNotFoundError(NotFoundError):
    code = "request_not_found"
    user_message = "We couldn’t find that plan."


class NotOrganizerError(ForbiddenError):
    code = "not_organizer"
    user_message = "Only the organizer can do that."


class NotInviteeError(ForbiddenError):
    code = "not_invitee"
    user_message = "You’re the organizer of this plan. Choose a time or cancel it instead."


class RequestIdTakenError(ConflictError):
    code = "request_id_taken"
    user_message = "We couldn’t save that plan. Please create it again."


_USER_MESSAGES_BY_STATUS = {
    RequestStatus.SEARCHING: "We’re still finding times for this plan. Try again in a moment.",
    RequestStatus.OPEN: "This plan doesn’t have a time yet.",
    RequestStatus.SCHEDULED: "This plan already has a time.",
    RequestStatus.EXPIRED: "The dates for this plan have passed.",
    RequestStatus.CANCELLED: "This plan was cancelled.",
    RequestStatus.FAILED: "This plan has no times on offer right now.",
}


class InvalidStatusError(ConflictError):
    code = "invalid_status"

    def __init__(self, status: RequestStatus) -> None:
        super().__init__(
            f"the operation is not allowed with status={status}",
            user_message=_USER_MESSAGES_BY_STATUS[status],
        )


class MeetingEndedError(ConflictError):
    code = "meeting_ended"
    user_message = "This plan has already taken place."


class OptionsChangedError(ConflictError):
    code = "options_changed"
    user_message = "The times for this plan have changed. Have a look at the new ones."


class SlotStartedError(ConflictError):
    code = "slot_started"
    user_message = "That time has already passed. Pick another one."


class SlotConflictError(ConflictError):
    code = "slot_conflict"

    def __init__(self, people: Sequence[str]) -> None:
        super().__init__(
            f"conflict_count={len(people)}",
            user_message=f"Something has come up at that time for {join_words(people)}.",
        )
        self.people = people


class InvalidRequestFieldError(InvalidInputError):
    code = "invalid_request_field"


class NewDatesRequiredError(InvalidInputError):
    code = "new_dates_required"
    user_message = "The dates for this plan have passed. Pick new ones."
    field = "rangeStart"


class ProfileRequiredError(InvalidInputError):
    code = "profile_required"
    user_message = "Set up a profile in the app first, so that we know when you like to meet."
    field = "profileId"


class InvalidParticipantError(InvalidInputError):
    code = "invalid_participant"
    field = "participants"
