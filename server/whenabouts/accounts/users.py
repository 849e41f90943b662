"""Creating and locking user rows."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from whenabouts.accounts.destinations import Destination, SignInMethod
from whenabouts.accounts.models import User
from whenabouts.runtime.unit_of_work import UnitOfWork


def find_or_create_user(unit_of_work: UnitOfWork, destination: Destination) -> User:
    column = User.phone if destination.method is SignInMethod.PHONE else User.email
    unit_of_work.session.execute(
        insert(User)
        .values({column: destination.address, User.created_at: unit_of_work.now})
        .on_conflict_do_nothing()
    )
    return unit_of_work.session.scalars(select(User).where(column == destination.address)).one()


def lock_user(unit_of_work: UnitOfWork, user: User) -> None:
    """Wait for other changes to `user`, and reload it. Rows that reference it stay writable."""
    unit_of_work.session.flush()
    unit_of_work.session.refresh(user, with_for_update={"key_share": True})
