from uuid import UUID

from fastapi import APIRouter, status

from whenabouts.accounts.dependencies import CurrentUser
from whenabouts.contacts.schemas import Contact, ContactUpdate
from whenabouts.contacts.service import get_contact, load_contacts, remove_contact
from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter(prefix="/contacts", tags=["contacts"])


@router.get("")
def list_contacts(user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> list[Contact]:
    """List the caller's saved contacts, the most recently used first."""
    return [Contact.model_validate(contact) for contact in load_contacts(unit_of_work, user.id)]


@router.patch("/{contact_id}")
def rename_contact(
    contact_id: UUID, body: ContactUpdate, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> Contact:
    contact = get_contact(unit_of_work, user.id, contact_id)
    contact.name = body.name
    return Contact.model_validate(contact)


@router.delete("/{contact_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_contact(contact_id: UUID, user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> None:
    remove_contact(unit_of_work, user.id, contact_id)
