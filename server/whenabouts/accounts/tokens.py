"""Bearer tokens: signed JWTs that each name a revocable session."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select

from whenabouts.accounts.models import AuthSession, User
from whenabouts.core.errors import UnauthenticatedError
from whenabouts.runtime.unit_of_work import UnitOfWork

TOKEN_LIFETIME = timedelta(days=60)
SIGNING_ALGORITHM = "HS256"

# Every call and every event runs one of these, and building one takes longer than running it.
_CALLER_QUERY = (
    select(User, AuthSession).join(AuthSession).where(AuthSession.id == bindparam("session_id"))
)
_ACTIVE_SESSION_QUERY = select(AuthSession.id).where(
    AuthSession.id.in_(bindparam("session_ids")), AuthSession.expires_at > bindparam("now")
)


def _load_signing_key(unit_of_work: UnitOfWork) -> jwt.Key:
    return jwt.Key.load(unit_of_work.settings.secret_key.get_secret_value(), SIGNING_ALGORITHM)


def start_session(unit_of_work: UnitOfWork, user: User) -> str:
    auth_session = AuthSession(user_id=user.id, expires_at=unit_of_work.now)
    unit_of_work.session.add(auth_session)
    unit_of_work.session.flush()
    return renew_token(unit_of_work, auth_session)


def renew_token(unit_of_work: UnitOfWork, auth_session: AuthSession) -> str:
    auth_session.expires_at = unit_of_work.now + TOKEN_LIFETIME
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "iat": unit_of_work.now,
        "exp": auth_session.expires_at,
    }
    return jwt.encode(claims, _load_signing_key(unit_of_work), SIGNING_ALGORITHM)


def authenticate_token(unit_of_work: UnitOfWork, token: str) -> tuple[User, AuthSession]:
    try:
        # PyJWT would compare the times with the system clock instead of the injected one.
        claims = jwt.decode(
            token,
            _load_signing_key(unit_of_work),
            algorithms=[SIGNING_ALGORITHM],
            options={"verify_exp": False, "verify_iat": False, "require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"error_type={type(error).__name__}") from None
    if claims["exp"] <= unit_of_work.now.timestamp():
        raise UnauthenticatedError(f"exp={claims['exp']} has passed")
    parameters = {"session_id": UUID(claims["sid"])}
    row = unit_of_work.session.execute(_CALLER_QUERY, parameters).one_or_none()
    if row is None:
        raise UnauthenticatedError(f"sid={claims['sid']} is revoked")
    return row.User, row.AuthSession


def revoke_session(unit_of_work: UnitOfWork, auth_session: AuthSession) -> None:
    unit_of_work.session.execute(delete(AuthSession).where(AuthSession.id == auth_session.id))


def revoke_all_sessions(unit_of_work: UnitOfWork, user_id: UUID) -> None:
    """Sign the user out on every device. Their sockets receive no further event."""
    unit_of_work.session.execute(delete(AuthSession).where(AuthSession.user_id == user_id))


def load_active_session_ids(unit_of_work: UnitOfWork, session_ids: Iterable[UUID]) -> set[UUID]:
    """Return those of `session_ids` that are neither revoked nor expired."""
    parameters = {"session_ids": list(session_ids), "now": unit_of_work.now}
    return set(unit_of_work.session.scalars(_ACTIVE_SESSION_QUERY, parameters))
