"""Which user owns a handle, and on which handle a user is messaged."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select, tuple_

from whenabouts.accounts.models import ChannelLink, User
from whenabouts.providers.channels.protocol import ChannelType
from whenabouts.runtime.unit_of_work import UnitOfWork

ChannelHandle = tuple[ChannelType, str]


def find_users_by_handles(
    unit_of_work: UnitOfWork, handles: Iterable[ChannelHandle]
) -> dict[ChannelHandle, User]:
    """Map each of `handles` that has an owner to that user, even one pending deletion.

    A verified phone number belongs to its user whether or not they connected the SMS channel.
    """
    session = unit_of_work.session
    unique_handles = set(handles)
    sms_handles = {handle for handle in unique_handles if handle[0] is ChannelType.SMS}
    users_by_handle: dict[ChannelHandle, User] = {}
    if sms_handles:
        phone_numbers = [phone_number for _, phone_number in sms_handles]
        query = select(User.phone, User).where(User.phone.in_(phone_numbers))
        for phone_row in session.execute(query):
            users_by_handle[ChannelType.SMS, phone_row.phone] = phone_row.User
    if other_handles := unique_handles - sms_handles:
        link_rows = session.execute(
            select(ChannelLink.type, ChannelLink.external_handle, User)
            .join(User)
            .where(tuple_(ChannelLink.type, ChannelLink.external_handle).in_(other_handles))
        )
        for channel, handle, user in link_rows:
            users_by_handle[channel, handle] = user
    return users_by_handle


def find_user_by_handle(unit_of_work: UnitOfWork, channel: ChannelType, handle: str) -> User | None:
    return find_users_by_handles(unit_of_work, [(channel, handle)]).get((channel, handle))


def load_channel_links(unit_of_work: UnitOfWork, user_id: UUID) -> dict[ChannelType, ChannelLink]:
    links = unit_of_work.session.scalars(select(ChannelLink).where(ChannelLink.user_id == user_id))
    return {link.type: link for link in links}


def load_user_handles(unit_of_work: UnitOfWork, user: User) -> set[ChannelHandle]:
    """Return every handle that `user` has verified."""
    links = load_channel_links(unit_of_work, user.id).values()
    handles = {(link.type, link.external_handle) for link in links}
    if user.phone:
        handles.add((ChannelType.SMS, user.phone))
    return handles


def load_message_links(
    unit_of_work: UnitOfWork,
    user_ids: Iterable[UUID],
    *,
    preferred_channel: ChannelType | None = None,
) -> dict[UUID, ChannelLink]:
    """Return the one link on which each user is messaged.

    It is `preferred_channel` if they connected it, otherwise their first in `ChannelType` order.
    A user who is pending deletion, or who has no link on an available channel, is left out.
    """
    links = unit_of_work.session.scalars(
        select(ChannelLink)
        .join(User)
        .where(
            User.id.in_(list(user_ids)),
            User.deletion_requested_at.is_(None),
            ChannelLink.type.in_(list(unit_of_work.providers.channels)),
        )
    )
    channel_order = [preferred_channel, *ChannelType]
    links_by_user_id: dict[UUID, ChannelLink] = {}
    for link in sorted(links, key=lambda link: channel_order.index(link.type)):
        links_by_user_id.setdefault(link.user_id, link)
    return links_by_user_id
