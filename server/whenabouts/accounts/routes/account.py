from fastapi import APIRouter

from whenabouts.accounts.codes import send_code
from whenabouts.accounts.dependencies import AuthenticatedUser, CurrentUser
from whenabouts.accounts.routes.parameters import IpAddress, read_destination
from whenabouts.accounts.schemas import (
    Account,
    AccountUpdate,
    CodeRequest,
    CodeVerification,
    SentCode,
)
from whenabouts.accounts.verification import verify_new_destination
from whenabouts.runtime.dependencies import UnitOfWorkDependency

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: AuthenticatedUser) -> Account:
    return Account.model_validate(user)


@router.patch("")
def update_account(body: AccountUpdate, user: CurrentUser) -> Account:
    if body.display_name is not None:
        user.display_name = body.display_name
    if "holiday_region" in body.model_fields_set:
        user.holiday_region = body.holiday_region
    return Account.model_validate(user)


@router.post("/code")
def send_account_code(
    body: CodeRequest, ip_address: IpAddress, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> SentCode:
    """Send a code to a phone number or email address that the caller wants to use."""
    destination = read_destination(unit_of_work, body)
    expires_at = send_code(unit_of_work, destination, user_id=user.id, ip_address=ip_address)
    return SentCode(destination=destination.address, expires_at=expires_at)


@router.post("/verify")
def verify_account_code(
    body: CodeVerification, user: CurrentUser, unit_of_work: UnitOfWorkDependency
) -> Account:
    """Add or replace the number or address. A connected SMS channel moves to the new number."""
    verify_new_destination(unit_of_work, user, read_destination(unit_of_work, body), body.code)
    return Account.model_validate(user)
