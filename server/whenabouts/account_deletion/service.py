"""Starts and cancels the deletion of an account. `erasure` completes it."""

from whenabouts.accounts.handles import load_user_handles
from whenabouts.accounts.models import User
from whenabouts.accounts.tokens import revoke_all_sessions
from whenabouts.accounts.users import lock_user
from whenabouts.calendars.removal import remove_user_calendars
from whenabouts.outbox.erasure import erase_messages_to
from whenabouts.runtime.unit_of_work import UnitOfWork
from whenabouts.scheduling.erasure import withdraw_user


def request_deletion(unit_of_work: UnitOfWork, user: User) -> None:
    """Deactivate the account. A repeated call keeps the first erasure date."""
    lock_user(unit_of_work, user)
    withdraw_user(unit_of_work, user)
    user.deletion_requested_at = user.deletion_requested_at or unit_of_work.now
    revoke_all_sessions(unit_of_work, user.id)
    erase_messages_to(unit_of_work, load_user_handles(unit_of_work, user))
    remove_user_calendars(unit_of_work, user.id)


def cancel_deletion(unit_of_work: UnitOfWork, user: User) -> None:
    """Reactivate the account. Its calendars stay removed and its requests stay cancelled."""
    lock_user(unit_of_work, user)
    user.deletion_requested_at = None
