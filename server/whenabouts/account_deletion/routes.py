from fastapi import APIRouter

from whenabouts.account_deletion.schemas import DeletionRequest
from whenabouts.account_deletion.service import cancel_deletion, request_deletion
from whenabouts.accounts.dependencies import AuthenticatedUser
from whenabouts.accounts.schemas import Account
from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter(prefix="/account", tags=["account"])


@router.delete("")
def delete_account(
    body: DeletionRequest, user: AuthenticatedUser, unit_of_work: UnitOfWorkDependency
) -> Account:
    """Sign the user out everywhere, and erase the account on `erasureDate`."""
    request_deletion(unit_of_work, user)
    return Account.model_validate(user)


@router.post("/keep")
def keep_account(user: AuthenticatedUser, unit_of_work: UnitOfWorkDependency) -> Account:
    """Cancel a pending deletion."""
    cancel_deletion(unit_of_work, user)
    return Account.model_validate(user)
