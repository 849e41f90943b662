"""Erases the accounts whose deletion has been pending for `ERASURE_DELAY`."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, delete, select, tuple_
from sqlalchemy.orm import aliased

from whenabouts.account_deletion.mentions import erase_mentions
from whenabouts.accounts.handles import ChannelHandle, load_user_handles
from whenabouts.accounts.models import ERASURE_DELAY, User
from whenabouts.accounts.photos import remove_photo
from whenabouts.contacts.models import SavedContact
from whenabouts.conversations.erasure import erase_messages_from
from whenabouts.outbox.erasure import erase_messages_to
from whenabouts.runtime.runtime import Runtime
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.erasure import anonymize_user
from whenabouts.scheduling.models import Participant


def enqueue_due_erasures(runtime: Runtime) -> None:
    """Enqueue one task for each account, so that one failure holds up no other."""
    with UnitOfWork(runtime) as unit_of_work:
        for user in unit_of_work.session.scalars(_select_due_users(unit_of_work.now)):
            unit_of_work.enqueue(TaskName.ERASE_ACCOUNT, user.id)


def erase_account_if_due(runtime: Runtime, user_id: str) -> None:
    with UnitOfWork(runtime) as unit_of_work:
        query = _select_due_users(unit_of_work.now).where(User.id == UUID(user_id))
        if user := unit_of_work.session.scalar(query.with_for_update(key_share=True)):
            _erase_account(unit_of_work, user)


def _select_due_users(now: datetime) -> Select[User]:
    return select(User).where(User.deletion_requested_at <= now - ERASURE_DELAY)


def _erase_account(unit_of_work: UnitOfWork, user: User) -> None:
    handles = load_user_handles(unit_of_work, user)
    erase_mentions(unit_of_work, user, handles)
    _delete_contacts_of_others(unit_of_work, user, handles)
    anonymize_user(unit_of_work, user)
    erase_messages_to(unit_of_work, handles)
    erase_messages_from(unit_of_work, handles)
    remove_photo(unit_of_work, user)
    # The foreign keys cascade to every row that the user owns.
    unit_of_work.session.execute(delete(User).where(User.id == user.id))


def _delete_contacts_of_others(
    unit_of_work: UnitOfWork, user: User, handles: Collection[ChannelHandle]
) -> None:
    """Call it while the participations still name the handles that the user has since replaced."""
    peer = aliased(Participant)
    invitations = (
        select(peer.user_id, Participant.channel, Participant.handle)
        .join_from(Participant, peer, peer.request_id == Participant.request_id)
        .where(Participant.user_id == user.id)
    )
    unit_of_work.session.execute(
        delete(SavedContact).where(
            tuple_(SavedContact.channel, SavedContact.handle).in_(handles)
            | tuple_(SavedContact.user_id, SavedContact.channel, SavedContact.handle).in_(
                invitations
            )
        )
    )
