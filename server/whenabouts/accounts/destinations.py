"""Phone numbers and email addresses to which a code can be sent."""

from dataclasses import dataclass
from enum import StrEnum

from email_validator import EmailNotValidError, validate_email

from whenabouts.core.errors import InvalidInputError
from whenabouts.core.phone_numbers import get_region_code, normalize_phone_number
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.providers.registry import Providers

DESTINATION_FIELD = "destination"


class SignInMethod(StrEnum):
    PHONE = "phone"
    EMAIL = "email"


@dataclass(frozen=True)
class Destination:
    method: SignInMethod
    address: str
    """A number in E.164, or an email address in lower case."""


class InvalidEmailAddressError(InvalidInputError):
    code = "invalid_email_address"
    user_message = "That doesn’t look like an email address. Check it for typos."
    field = DESTINATION_FIELD


def list_available_methods(providers: Providers) -> list[SignInMethod]:
    availability = {
        SignInMethod.PHONE: ChannelType.SMS in providers.channels,
        SignInMethod.EMAIL: providers.mailer is not None,
    }
    return [method for method, is_available in availability.items() if is_available]


def _normalize_email_address(text: str) -> str:
    try:
        email = validate_email(
            text, allow_smtputf8=False, allow_display_name=True, check_deliverability=False
        )
    except EmailNotValidError:
        raise InvalidEmailAddressError from None
    return f"{email.ascii_local_part}@{email.ascii_domain}".lower()


def parse_destination(
    providers: Providers, method: SignInMethod, text: str, region_code: str | None
) -> Destination:
    """A number without a country code is read in `region_code`, or else the service's region."""
    if method is SignInMethod.EMAIL:
        return Destination(method, _normalize_email_address(text))
    if region_code is None and providers.service_phone_number:
        region_code = get_region_code(providers.service_phone_number)
    return Destination(
        method, normalize_phone_number(text, region_code=region_code, field=DESTINATION_FIELD)
    )
