"""Organizers whom a user has blocked."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from whenabouts.accounts.models import Block, User
from whenabouts.core.errors import InvalidInputError, NotFoundError
from whenabouts.runtime.task_queue import TaskName
from whenabouts.runtime.unit_of_work import UnitOfWork


class SelfBlockError(InvalidInputError):
    code = "self_block"
    user_message = "You can’t block yourself."


def load_blocked_users(unit_of_work: UnitOfWork, user_id: UUID) -> Sequence[User]:
    return unit_of_work.session.scalars(
        select(User)
        .join(Block, Block.blocked_user_id == User.id)
        .where(Block.user_id == user_id)
        .order_by(Block.created_at.desc(), User.id)
    ).all()


def add_block(unit_of_work: UnitOfWork, user_id: UUID, blocked_user_id: UUID) -> None:
    if blocked_user_id == user_id:
        raise SelfBlockError(f"user_id={user_id}")
    if unit_of_work.session.get(User, blocked_user_id) is None:
        raise NotFoundError(f"blocked_user_id={blocked_user_id}")
    unit_of_work.session.execute(
        insert(Block)
        .values(user_id=user_id, blocked_user_id=blocked_user_id, created_at=unit_of_work.now)
        .on_conflict_do_nothing()
    )
    unit_of_work.enqueue(TaskName.RANK_USER_REQUESTS, user_id)


def remove_block(unit_of_work: UnitOfWork, user_id: UUID, blocked_user_id: UUID) -> None:
    unit_of_work.session.execute(
        delete(Block).where(Block.user_id == user_id, Block.blocked_user_id == blocked_user_id)
    )
    unit_of_work.enqueue(TaskName.RANK_USER_REQUESTS, user_id)
