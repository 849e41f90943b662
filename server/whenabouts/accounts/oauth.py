"""OAuth attempts for any provider.

The provider's callback only passes `code` and `state` on to the app, which completes the attempt
with its bearer token. A forwarded link therefore cannot attach an account to another user.
"""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from whenabouts.accounts.models import OAuthAttempt
from whenabouts.core.errors import InvalidInputError
from whenabouts.runtime.unit_of_work import UnitOfWork

ATTEMPT_LIFETIME = timedelta(minutes=10)
CALLBACK_PATH = "/oauth/callback"


class ReturnUrlNotAllowedError(InvalidInputError):
    code = "return_url_not_allowed"
    user_message = "This version of the app can’t connect accounts. Please update it."
    field = "returnUrl"


class OAuthAttemptInvalidError(InvalidInputError):
    code = "oauth_attempt_invalid"
    user_message = "That took too long or was already used. Please connect again."
    field = "state"


@dataclass(frozen=True)
class OAuthParameters:
    state: str
    redirect_uri: str
    code_verifier: str


def _build_parameters(unit_of_work: UnitOfWork, state: str, code_verifier: str) -> OAuthParameters:
    return OAuthParameters(state, unit_of_work.settings.public_url + CALLBACK_PATH, code_verifier)


def start_oauth_attempt(
    unit_of_work: UnitOfWork, user_id: UUID, *, purpose: str, return_url: str
) -> OAuthParameters:
    """`purpose` names the provider, such as "slack", and must be the same on completion."""
    if return_url not in unit_of_work.settings.app_return_urls:
        raise ReturnUrlNotAllowedError("return_url is not in APP_RETURN_URLS")
    cipher = unit_of_work.runtime.cipher
    state, code_verifier = secrets.token_urlsafe(32), secrets.token_urlsafe(48)
    unit_of_work.session.add(
        OAuthAttempt(
            user_id=user_id,
            purpose=purpose,
            state_hash=cipher.compute_hash(state),
            encrypted_code_verifier=cipher.encrypt(code_verifier),
            return_url=return_url,
            expires_at=unit_of_work.now + ATTEMPT_LIFETIME,
        )
    )
    return _build_parameters(unit_of_work, state, code_verifier)


def find_return_url(unit_of_work: UnitOfWork, state: str) -> str | None:
    """Find an expired attempt too, so that the app can say what went wrong."""
    state_hash = unit_of_work.runtime.cipher.compute_hash(state)
    return unit_of_work.session.scalar(
        select(OAuthAttempt.return_url).where(OAuthAttempt.state_hash == state_hash)
    )


def consume_oauth_attempt(
    unit_of_work: UnitOfWork, user_id: UUID, *, purpose: str, state: str
) -> OAuthParameters:
    """Delete the attempt. A rollback restores it, so a failed exchange can be repeated."""
    cipher = unit_of_work.runtime.cipher
    encrypted_code_verifier = unit_of_work.session.scalar(
        delete(OAuthAttempt)
        .where(
            OAuthAttempt.state_hash == cipher.compute_hash(state),
            OAuthAttempt.user_id == user_id,
            OAuthAttempt.purpose == purpose,
            OAuthAttempt.expires_at > unit_of_work.now,
        )
        .returning(OAuthAttempt.encrypted_code_verifier)
    )
    if encrypted_code_verifier is None:
        raise OAuthAttemptInvalidError(f"user_id={user_id} purpose={purpose}")
    return _build_parameters(unit_of_work, state, cipher.decrypt(encrypted_code_verifier))
