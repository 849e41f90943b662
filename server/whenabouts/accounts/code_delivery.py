"""Sends a code straight to its provider. The outbox would store it as readable text."""

import asyncio
from datetime import timedelta

import structlog

from whenabouts.accounts.destinations import (
    DESTINATION_FIELD,
    Destination,
    SignInMethod,
    list_available_methods,
)
from whenabouts.core.errors import InvalidInputError, ServiceUnavailableError
from whenabouts.outbox.recipients import is_sms_country_supported
from whenabouts.providers.channels.protocol import (
    ChannelType,
    DeliveryFailure,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.providers.mail import MailDeliveryError
from whenabouts.providers.registry import Providers
from whenabouts.runtime.unit_of_work import UnitOfWork

logger = structlog.get_logger()

_USER_MESSAGES_BY_FAILURE = {
    DeliveryFailure.OPTED_OUT: "This number has stopped our texts. Text us START, then try again.",
    DeliveryFailure.UNREACHABLE: "We couldn’t text that number. Check that it’s a mobile number.",
    DeliveryFailure.COUNTRY_NOT_SUPPORTED: "We can’t text numbers in that country.",
}
_USER_MESSAGES_BY_UNAVAILABLE_METHOD = {
    SignInMethod.PHONE: "We can’t send codes by text here. Use email instead.",
    SignInMethod.EMAIL: "We can’t send codes by email here. Use your phone number instead.",
}


class MethodUnavailableError(InvalidInputError):
    code = "method_unavailable"
    field = DESTINATION_FIELD


class UndeliverableCodeError(InvalidInputError):
    code = "code_undeliverable"
    field = DESTINATION_FIELD

    def __init__(self, failure: DeliveryFailure) -> None:
        super().__init__(f"failure={failure}", user_message=_USER_MESSAGES_BY_FAILURE[failure])


class CodeNotSentError(ServiceUnavailableError):
    code = "code_not_sent"
    user_message = "We couldn’t send your code. Please try again in a moment."


def require_deliverable(unit_of_work: UnitOfWork, destination: Destination) -> None:
    method = destination.method
    if method not in list_available_methods(unit_of_work.providers):
        raise MethodUnavailableError(
            f"method={method}", user_message=_USER_MESSAGES_BY_UNAVAILABLE_METHOD[method]
        )
    if method is SignInMethod.PHONE and not is_sms_country_supported(
        unit_of_work.settings, destination.address
    ):
        raise UndeliverableCodeError(DeliveryFailure.COUNTRY_NOT_SUPPORTED)


def deliver_code(
    providers: Providers, destination: Destination, code: str, lifetime: timedelta
) -> None:
    """`destination` must have passed `require_deliverable`."""
    subject = f"{code} is your Whenabouts code"
    text = f"{subject}. It works for {lifetime // timedelta(minutes=1)} minutes. Don't share it."
    try:
        if destination.method is SignInMethod.PHONE:
            providers.channels[ChannelType.SMS].send(destination.address, text)
        else:
            assert providers.mailer is not None
            asyncio.run(providers.mailer.send(destination.address, subject, text))
    except PermanentChannelError as error:
        raise UndeliverableCodeError(error.failure) from error
    except (TransientChannelError, MailDeliveryError) as error:
        logger.warning("code_not_sent", method=destination.method, detail=str(error))
        raise CodeNotSentError(f"method={destination.method}") from error
