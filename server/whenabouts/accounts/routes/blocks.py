from uuid import UUID

from fastapi import APIRouter, status

from whenabouts.accounts.blocks import add_block, load_blocked_users, remove_block
from whenabouts.accounts.dependencies import CurrentUser
from whenabouts.accounts.schemas import BlockedUser
from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
def list_blocked_users(user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> list[BlockedUser]:
    blocked_users = load_blocked_users(unit_of_work, user.id)
    return [BlockedUser.model_validate(blocked_user) for blocked_user in blocked_users]


@router.put("/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
def block_user(user_id: UUID, user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> None:
    add_block(unit_of_work, user.id, user_id)


@router.delete("/{user_id}", status_code=status.HTTP_204_NO_CONTENT)
def unblock_user(user_id: UUID, user: CurrentUser, unit_of_work: UnitOfWorkDependency) -> None:
    remove_block(unit_of_work, user.id, user_id)
