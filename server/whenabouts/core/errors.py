"""Domain errors. A feature subclasses one of these for each condition that it refuses."""

from collections.abc import Sequence


class DomainError(Exception):
    """A refusal with a stable `code` and a message in the user's words.

    `detail` is for programmers and names the parameters and values. It must not contain a
    handle, a code, a token or message text, because it can reach the logs.
    """

    status_code: int
    code: str
    user_message: str
    field: str | None = None
    """The JSON path of the input that `user_message` belongs beside."""
    people: Sequence[str] = ()
    """The names of the people whom the refusal concerns."""

    def __init__(
        self, detail: str = "", *, user_message: str | None = None, field: str | None = None
    ) -> None:
        super().__init__(detail or self.code)
        self.user_message = user_message or self.user_message
        self.field = field or self.field


class UnauthenticatedError(DomainError):
    status_code = 401
    code = "unauthenticated"
    user_message = "Please sign in again."


class ForbiddenError(DomainError):
    status_code = 403
    code = "forbidden"
    user_message = "You can’t do that here."


class NotFoundError(DomainError):
    status_code = 404
    code = "not_found"
    user_message = "We couldn’t find that."


class ConflictError(DomainError):
    status_code = 409
    code = "conflict"
    user_message = "That changed in the meantime. Have another look."


class PayloadTooLargeError(DomainError):
    status_code = 413
    code = "payload_too_large"
    user_message = "That’s too large to send."


class InvalidInputError(DomainError):
    status_code = 422
    code = "invalid_input"
    user_message = "Please check what you entered."


class RateLimitExceededError(DomainError):
    status_code = 429
    code = "rate_limit_exceeded"
    user_message = "That’s a lot at once. Please try again later."


class InternalError(DomainError):
    status_code = 500
    code = "internal_error"
    user_message = "Something went wrong on our side. Please try again."


class ServiceUnavailableError(DomainError):
    status_code = 503
    code = "service_unavailable"
    user_message = "We’re having trouble right now. Please try again in a moment."
