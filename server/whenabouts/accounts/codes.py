"""Codes that prove who owns a phone number or email address.

Sending a code leaves earlier ones valid, because the app repeats a slow request and the first
message may arrive after all. Every guess counts against each valid code of its destination.
"""

import hmac
import secrets
from collections.abc import Collection, Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from whenabouts.accounts.code_delivery import deliver_code, require_deliverable
from whenabouts.accounts.destinations import Destination
from whenabouts.accounts.models import VerificationCode
from whenabouts.core.errors import InvalidInputError
from whenabouts.runtime.unit_of_work import UnitOfWork

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
RATE_LIMIT_MESSAGE = "That’s a lot of codes. Use the last one we sent, or try again in an hour."


class WrongCodeError(InvalidInputError):
    code = "wrong_code"
    user_message = "That code isn’t right. Check it and try again."
    field = "code"


class CodeExpiredError(InvalidInputError):
    code = "code_expired"
    user_message = "That code no longer works. Ask for a new one."
    field = "code"


def _compute_destination_hash(
    unit_of_work: UnitOfWork, destination: Destination, user_id: UUID | None
) -> str:
    return unit_of_work.runtime.cipher.compute_hash(f"{user_id}:{destination.address}")


def _compute_code_hash(unit_of_work: UnitOfWork, destination_hash: str, code: str) -> str:
    return unit_of_work.runtime.cipher.compute_hash(f"{destination_hash}:{code}")


def _consume_rate_limits(
    unit_of_work: UnitOfWork, destination: Destination, ip_address: str
) -> None:
    settings = unit_of_work.settings
    for limit, scope, key in (
        (settings.codes_per_ip_address_limit, "codes_per_ip_address", ip_address),
        (settings.codes_per_destination_limit, "codes_per_destination", destination.address),
    ):
        unit_of_work.runtime.rate_limiter.consume(
            limit, scope=scope, key=key, user_message=RATE_LIMIT_MESSAGE
        )


def send_code(
    unit_of_work: UnitOfWork, destination: Destination, *, user_id: UUID | None, ip_address: str
) -> datetime:
    """Send a code that only `user_id` can use, or with None a sign-in code. Return its expiry."""
    require_deliverable(unit_of_work, destination)
    _consume_rate_limits(unit_of_work, destination, ip_address)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    destination_hash = _compute_destination_hash(unit_of_work, destination, user_id)
    expires_at = unit_of_work.now + CODE_LIFETIME
    # Committed first: a provider can deliver the message and still answer late or with an error.
    with UnitOfWork(unit_of_work.runtime) as separate_unit:
        separate_unit.session.add(
            VerificationCode(
                destination_hash=destination_hash,
                code_hash=_compute_code_hash(unit_of_work, destination_hash, code),
                expires_at=expires_at,
            )
        )
    deliver_code(unit_of_work.providers, destination, code, CODE_LIFETIME)
    return expires_at


def _find_code(
    rows: Iterable[VerificationCode], code_hashes: Collection[str]
) -> VerificationCode | None:
    for row in rows:
        if any(hmac.compare_digest(row.code_hash, code_hash) for code_hash in code_hashes):
            return row
    return None


def consume_code(
    unit_of_work: UnitOfWork,
    destination: Destination,
    code: str,
    *,
    user_id: UUID | None,
    idempotency_key: UUID | None = None,
) -> None:
    """Use up the codes of `destination` if `code` is one of them, and raise otherwise.

    Until it expires, a used code is accepted again together with its first `idempotency_key`.
    """
    destination_hash = _compute_destination_hash(unit_of_work, destination, user_id)
    unused_hash = _compute_code_hash(unit_of_work, destination_hash, code)
    used_hash = _compute_code_hash(unit_of_work, destination_hash, f"{code}:{idempotency_key}")

    # A failed attempt must survive the refusal, and the row locks serialize parallel guesses.
    with UnitOfWork(unit_of_work.runtime) as separate_unit:
        valid_codes = separate_unit.session.scalars(
            select(VerificationCode)
            .where(
                VerificationCode.destination_hash == destination_hash,
                VerificationCode.expires_at > unit_of_work.now,
                VerificationCode.attempt_count < MAX_ATTEMPT_COUNT,
            )
            .order_by(VerificationCode.id)
            .with_for_update()
        ).all()
        if matching_code := _find_code(valid_codes, (unused_hash, used_hash)):
            matching_code.code_hash = used_hash
            for row in valid_codes:
                if row is not matching_code or idempotency_key is None:
                    separate_unit.session.delete(row)
            return
        for row in valid_codes:
            row.attempt_count += 1
    if any(row.attempt_count < MAX_ATTEMPT_COUNT for row in valid_codes):
        raise WrongCodeError
    raise CodeExpiredError
