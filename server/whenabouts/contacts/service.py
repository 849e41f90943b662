"""Saving, listing and removing an organizer's contacts."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from whenabouts.accounts.handles import ChannelHandle
from whenabouts.contacts.models import SavedContact
from whenabouts.contacts.names import matches_name
from whenabouts.core.errors import NotFoundError
from whenabouts.runtime.unit_of_work import UnitOfWork


def save_contacts(
    unit_of_work: UnitOfWork, user_id: UUID, names_by_handle: Mapping[ChannelHandle, str]
) -> None:
    """Save the contacts and mark them as just used.

    A saved name stays if the new one is empty or only its first words: "Sam" keeps "Sam Rivera".
    """
    if not names_by_handle:
        return
    shared_values = {"user_id": user_id, "last_used_at": unit_of_work.now}
    contacts = unit_of_work.session.scalars(
        insert(SavedContact)
        .on_conflict_do_update(
            index_elements=["user_id", "channel", "handle"],
            set_={"last_used_at": insert(SavedContact).excluded.last_used_at},
        )
        .returning(SavedContact),
        [
            shared_values | {"name": name, "channel": channel, "handle": handle}
            for (channel, handle), name in names_by_handle.items()
        ],
        execution_options={"populate_existing": True},
    )
    for contact in contacts:
        name = names_by_handle[contact.channel, contact.handle]
        if name and not matches_name(name, contact.name):
            contact.name = name


def load_contacts(unit_of_work: UnitOfWork, user_id: UUID) -> Sequence[SavedContact]:
    """Return the user's contacts, the most recently used first."""
    return unit_of_work.session.scalars(
        select(SavedContact)
        .where(SavedContact.user_id == user_id)
        .order_by(SavedContact.last_used_at.desc(), SavedContact.name, SavedContact.id)
    ).all()


def get_contact(unit_of_work: UnitOfWork, user_id: UUID, contact_id: UUID) -> SavedContact:
    contact = unit_of_work.session.get(SavedContact, contact_id)
    if contact is None or contact.user_id != user_id:
        raise NotFoundError(f"contact_id={contact_id} user_id={user_id}")
    return contact


def remove_contact(unit_of_work: UnitOfWork, user_id: UUID, contact_id: UUID) -> None:
    """Do nothing if the contact does not exist, so that the call can be repeated."""
    if unit_of_work.session.get(SavedContact, contact_id, with_for_update=True) is not None:
        unit_of_work.session.delete(get_contact(unit_of_work, user_id, contact_id))
