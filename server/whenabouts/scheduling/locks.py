"""Transaction-level advisory locks, for rules that span several requests.

The lock order is: one request's row, then people in ascending key order.
"""

import hashlib
from collections.abc import Iterable

from sqlalchemy import ARRAY, BigInteger, func, literal, select

from whenabouts.runtime.unit_of_work import UnitOfWork


def acquire_locks(unit_of_work: UnitOfWork, names: Iterable[str]) -> None:
    """Wait for the lock of each of `names`, and hold it until the transaction ends."""
    keys = sorted({_compute_key(name) for name in names})
    key = func.unnest(literal(keys, ARRAY(BigInteger))).column_valued()
    unit_of_work.session.execute(select(func.pg_advisory_xact_lock(key)))


def try_acquire_lock(unit_of_work: UnitOfWork, name: str) -> bool:
    """Take the lock of `name` until the transaction ends, or return False if it is taken."""
    key = literal(_compute_key(name), BigInteger)
    return bool(unit_of_work.session.scalar(select(func.pg_try_advisory_xact_lock(key))))


def _compute_key(name: str) -> int:
    digest = hashlib.blake2b(name.encode(), digest_size=8, person=b"scheduling").digest()
    return int.from_bytes(digest, signed=True)
