"""What a correct code achieves: a sign-in, or a new phone number or email address."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError

from whenabouts.accounts.codes import consume_code
from whenabouts.accounts.destinations import DESTINATION_FIELD, Destination, SignInMethod
from whenabouts.accounts.handles import load_channel_links
from whenabouts.accounts.models import User
from whenabouts.accounts.users import find_or_create_user, lock_user
from whenabouts.core.errors import ConflictError
from whenabouts.core.phone_numbers import format_phone_number
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork


class DestinationTakenError(ConflictError):
    code = "destination_taken"
    field = DESTINATION_FIELD

    def __init__(self, method: SignInMethod) -> None:
        noun = "number" if method is SignInMethod.PHONE else "email address"
        super().__init__(
            f"method={method}",
            user_message=f"That {noun} belongs to another Whenabouts account. "
            "Sign in with it instead, or use a different one.",
        )


def verify_sign_in(
    unit_of_work: UnitOfWork, destination: Destination, code: str, idempotency_key: UUID | None
) -> User:
    """Return the owner of `destination`, who is created on their first sign-in."""
    consume_code(unit_of_work, destination, code, user_id=None, idempotency_key=idempotency_key)
    user = find_or_create_user(unit_of_work, destination)
    if destination.method is SignInMethod.PHONE:
        unit_of_work.enqueue(TaskName.CLAIM_PARTICIPATIONS, user.id)
    return user


def _set_phone(unit_of_work: UnitOfWork, user: User, phone_number: str) -> None:
    sms_link = load_channel_links(unit_of_work, user.id).get(ChannelType.SMS)
    user.phone = phone_number
    if sms_link is not None:
        sms_link.external_handle = phone_number
        sms_link.label = format_phone_number(phone_number)
    unit_of_work.enqueue(TaskName.CLAIM_PARTICIPATIONS, user.id)


def verify_new_destination(
    unit_of_work: UnitOfWork, user: User, destination: Destination, code: str
) -> None:
    """Replace the user's number or address. Only its owner learns that another account has it."""
    lock_user(unit_of_work, user)
    if destination.address in (user.phone, user.email):
        return
    consume_code(unit_of_work, destination, code, user_id=user.id)
    if destination.method is SignInMethod.PHONE:
        _set_phone(unit_of_work, user, destination.address)
    else:
        user.email = destination.address
    try:
        unit_of_work.session.flush()
    except IntegrityError:
        raise DestinationTakenError(destination.method) from None
