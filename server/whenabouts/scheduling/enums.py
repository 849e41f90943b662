from enum import StrEnum


class RequestStatus(StrEnum):
    SEARCHING = "searching"
    OPEN = "open"
    SCHEDULED = "scheduled"
    EXPIRED = "expired"
    CANCELLED = "cancelled"
    FAILED = "failed"


UNDECIDED_STATUSES = (RequestStatus.SEARCHING, RequestStatus.OPEN, RequestStatus.FAILED)


class SourceChannel(StrEnum):
    APP = "app"
    SMS = "sms"
    SLACK = "slack"
    DISCORD = "discord"


class FailureReason(StrEnum):
    NO_FREE_TIME = "no_free_time"
    TIMED_OUT = "timed_out"


class ParticipantStatus(StrEnum):
    INVITED = "invited"
    RESPONDED = "responded"
    DECLINED = "declined"
