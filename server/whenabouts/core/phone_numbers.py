"""Phone numbers, which are stored and sent in E.164."""

import phonenumbers

from whenabouts.core.errors import InvalidInputError


class InvalidPhoneNumberError(InvalidInputError):
    code = "invalid_phone_number"
    user_message = "That doesn’t look like a phone number. Check the digits and the country code."


def normalize_phone_number(text: str, *, region_code: str | None, field: str | None = None) -> str:
    """Return `text` in E.164. `region_code` applies when `text` has no country code."""
    try:
        number = phonenumbers.parse(text, region_code)
    except phonenumbers.NumberParseException as error:
        raise InvalidPhoneNumberError(f"error_type={error.error_type}", field=field) from None
    if not phonenumbers.is_valid_number(number):
        raise InvalidPhoneNumberError(field=field)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def get_region_code(phone_number: str) -> str | None:
    return phonenumbers.region_code_for_number(phonenumbers.parse(phone_number))


def format_phone_number(phone_number: str) -> str:
    """Write an E.164 number as people do in its own country: "(212) 555-0142"."""
    return phonenumbers.format_number(
        phonenumbers.parse(phone_number), phonenumbers.PhoneNumberFormat.NATIONAL
    )
