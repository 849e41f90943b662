"""FastAPI dependencies that identify the caller."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from whenabouts.accounts.models import AuthSession, User
from whenabouts.accounts.tokens import authenticate_token
from whenabouts.core.errors import ForbiddenError, UnauthenticatedError
from whenabouts.runtime.dependencies import UnitOfWorkDependency


class DeletionPendingError(ForbiddenError):
    code = "deletion_pending"
    user_message = "Your account is set to be deleted. Keep your account to use it again."


def authenticate_caller(
    unit_of_work: UnitOfWorkDependency,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> tuple[User, AuthSession]:
    if credentials is None:
        raise UnauthenticatedError("the Authorization header has no bearer token")
    return authenticate_token(unit_of_work, credentials.credentials)


_Caller = Annotated[tuple[User, AuthSession], Depends(authenticate_caller)]


async def get_auth_session(caller: _Caller) -> AuthSession:
    return caller[1]


async def get_authenticated_user(caller: _Caller) -> User:
    return caller[0]


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]
AuthenticatedUser = Annotated[User, Depends(get_authenticated_user)]
"""The caller, even while their deletion is pending."""


async def get_active_user(user: AuthenticatedUser) -> User:
    if user.deletion_requested_at is not None:
        raise DeletionPendingError(f"user_id={user.id}")
    return user


CurrentUser = Annotated[User, Depends(get_active_user)]
