from whenabouts.core.errors import ForbiddenError


class InvalidSignatureError(ForbiddenError):
    code = "invalid_signature"
    user_message = "The request’s signature is missing, wrong or stale."
