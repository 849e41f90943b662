"""Connecting and disconnecting the channels on which a user is messaged."""

from sqlalchemy.exc import IntegrityError

from whenabouts.accounts.handles import load_channel_links
from whenabouts.accounts.models import ChannelLink, User
from whenabouts.accounts.oauth import consume_oauth_attempt, start_oauth_attempt
from whenabouts.accounts.users import lock_user
from whenabouts.core.errors import ConflictError, InvalidInputError, ServiceUnavailableError
from whenabouts.core.phone_numbers import format_phone_number
from whenabouts.core.text import normalize_line
from whenabouts.providers.channels.protocol import (
    ChannelAuthorizer,
    ChannelType,
    PermanentChannelError,
    TransientChannelError,
)
from whenabouts.providers.registry import Providers
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork


class ChannelUnavailableError(ConflictError):
    code = "channel_unavailable"
    user_message = "That channel isn’t available on this server."


class PhoneNotVerifiedError(ConflictError):
    code = "phone_not_verified"
    user_message = "Add your phone number first, so that we can text you."


class HandleTakenError(ConflictError):
    code = "handle_taken"

    def __init__(self, channel: ChannelType) -> None:
        super().__init__(
            f"channel={channel}",
            user_message=f"That {channel.capitalize()} account is connected to another "
            "Whenabouts account. Disconnect it there first.",
        )


class AuthorizationRefusedError(InvalidInputError):
    code = "authorization_refused"
    user_message = "We couldn’t confirm that account. Please connect again."


class LastChannelError(ConflictError):
    code = "last_channel"
    user_message = "Keep at least one channel. Connect another before you disconnect this one."


def is_channel_available(providers: Providers, channel: ChannelType) -> bool:
    return channel in providers.channels and (
        channel is ChannelType.SMS or channel in providers.channel_authorizers
    )


def _get_authorizer(providers: Providers, channel: ChannelType) -> ChannelAuthorizer:
    if channel is ChannelType.SMS or not is_channel_available(providers, channel):
        raise ChannelUnavailableError(f"channel={channel} has no authorizer")
    return providers.channel_authorizers[channel]


def _save_link(
    unit_of_work: UnitOfWork, user: User, channel: ChannelType, *, handle: str, label: str
) -> None:
    """Replace the user's link of that channel. The caller holds the lock on `user`."""
    link = load_channel_links(unit_of_work, user.id).get(channel)
    if link is None:
        link = ChannelLink(user_id=user.id, type=channel, connected_at=unit_of_work.now)
        unit_of_work.session.add(link)
    link.external_handle = handle
    link.label = label
    try:
        unit_of_work.session.flush()
    except IntegrityError:
        raise HandleTakenError(channel) from None
    unit_of_work.enqueue(TaskName.CLAIM_PARTICIPATIONS, user.id)


def link_phone(unit_of_work: UnitOfWork, user: User) -> None:
    if not is_channel_available(unit_of_work.providers, ChannelType.SMS):
        raise ChannelUnavailableError(f"channel={ChannelType.SMS}")
    lock_user(unit_of_work, user)
    if user.phone is None:
        raise PhoneNotVerifiedError(f"user_id={user.id}")
    label = format_phone_number(user.phone)
    _save_link(unit_of_work, user, ChannelType.SMS, handle=user.phone, label=label)


def start_authorization(
    unit_of_work: UnitOfWork, user: User, channel: ChannelType, *, return_url: str
) -> str:
    """Return the address of the provider's consent page."""
    authorizer = _get_authorizer(unit_of_work.providers, channel)
    attempt = start_oauth_attempt(unit_of_work, user.id, purpose=channel, return_url=return_url)
    return authorizer.build_authorization_url(
        state=attempt.state, redirect_uri=attempt.redirect_uri, code_verifier=attempt.code_verifier
    )


def complete_authorization(
    unit_of_work: UnitOfWork, user: User, channel: ChannelType, *, code: str, state: str
) -> None:
    authorizer = _get_authorizer(unit_of_work.providers, channel)
    attempt = consume_oauth_attempt(unit_of_work, user.id, purpose=channel, state=state)
    try:
        person = authorizer.exchange_code(
            code=code, redirect_uri=attempt.redirect_uri, code_verifier=attempt.code_verifier
        )
    except PermanentChannelError as error:
        raise AuthorizationRefusedError(f"channel={channel}") from error
    except TransientChannelError as error:
        raise ServiceUnavailableError(f"channel={channel}") from error
    lock_user(unit_of_work, user)
    label = normalize_line(person.display_name)
    _save_link(unit_of_work, user, channel, handle=person.handle, label=label)


def remove_link(unit_of_work: UnitOfWork, user: User, channel: ChannelType) -> None:
    lock_user(unit_of_work, user)
    links = load_channel_links(unit_of_work, user.id)
    if channel not in links:
        return
    if len(links) == 1:
        raise LastChannelError(f"user_id={user.id} channel={channel}")
    unit_of_work.session.delete(links[channel])
