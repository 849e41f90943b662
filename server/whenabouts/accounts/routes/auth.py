from fastapi import APIRouter, status

from whenabouts.accounts.codes import send_code
from whenabouts.accounts.dependencies import CurrentAuthSession
from whenabouts.accounts.routes.parameters import IpAddress, read_destination
from whenabouts.accounts.schemas import (
    Account,
    AuthToken,
    CodeRequest,
    SentCode,
    SignInResult,
    SignInVerification,
)
from whenabouts.accounts.tokens import renew_token, revoke_session, start_session
from whenabouts.accounts.verification import verify_sign_in
from whenabouts.runtime.dependencies import RuntimeDependency, UnitOfWorkDependency
from whenabouts.runtime.unit_of_work import UnitOfWork

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code")
def send_sign_in_code(
    body: CodeRequest, ip_address: IpAddress, runtime: RuntimeDependency
) -> SentCode:
    # `UnitOfWorkDependency` would let a slow provider hold the transaction semaphore.
    with UnitOfWork(runtime) as unit_of_work:
        destination = read_destination(unit_of_work, body)
        expires_at = send_code(unit_of_work, destination, user_id=None, ip_address=ip_address)
    return SentCode(destination=destination.address, expires_at=expires_at)


@router.post("/verify")
def verify_sign_in_code(
    body: SignInVerification, unit_of_work: UnitOfWorkDependency
) -> SignInResult:
    destination = read_destination(unit_of_work, body)
    user = verify_sign_in(unit_of_work, destination, body.code, body.idempotency_key)
    return SignInResult(
        token=start_session(unit_of_work, user), account=Account.model_validate(user)
    )


@router.post("/renew")
def renew_auth_token(
    auth_session: CurrentAuthSession, unit_of_work: UnitOfWorkDependency
) -> AuthToken:
    return AuthToken(token=renew_token(unit_of_work, auth_session))


@router.post("/signout", status_code=status.HTTP_204_NO_CONTENT)
def sign_out(auth_session: CurrentAuthSession, unit_of_work: UnitOfWorkDependency) -> None:
    revoke_session(unit_of_work, auth_session)
