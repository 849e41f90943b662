from whenabouts.core.errors import (
    ConflictError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
)


class ConnectionNotFoundError(NotFoundError):
    code = "calendar_not_found"
    user_message = "That calendar isn’t connected any more."


class ProviderNotConfiguredError(ConflictError):
    code = "calendar_provider_unavailable"
    user_message = "That kind of calendar isn’t available here."


class ProviderUnreachableError(ServiceUnavailableError):
    code = "calendar_provider_unreachable"
    user_message = "We couldn’t reach your calendar. Please try connecting again in a moment."


class AuthorizationRefusedError(InvalidInputError):
    code = "calendar_authorization_refused"
    user_message = "We didn’t get access to that calendar. Please try connecting again."


class PermissionMissingError(InvalidInputError):
    code = "calendar_permission_missing"
    user_message = (
        "We need to see your list of calendars and when you’re busy. "
        "Connect again and allow each permission."
    )


class UnknownCalendarError(InvalidInputError):
    code = "unknown_calendar"
    user_message = "One of those calendars is no longer in this account. Please pick again."
    field = "calendarIds"
