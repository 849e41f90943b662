"""Re-encrypts every `encrypted_*` column with the first of `ENCRYPTION_KEYS`."""

from collections import Counter
from enum import StrEnum

from cryptography.fernet import InvalidToken
from sqlalchemy import Column, select, update

from whenabouts.core.database import Base
from whenabouts.runtime.runtime import Runtime

ENCRYPTED_COLUMN_PREFIX = "encrypted_"
READ_BATCH_SIZE = 1000


class RotationOutcome(StrEnum):
    ROTATED = "rotated"
    UNREADABLE = "unreadable"


def list_encrypted_columns() -> list[Column[bytes]]:
    return [
        column
        for table in Base.metadata.sorted_tables
        for column in table.columns
        if column.name.startswith(ENCRYPTED_COLUMN_PREFIX)
    ]


def rotate_column(runtime: Runtime, column: Column[bytes]) -> Counter[RotationOutcome]:
    """Safe while the service runs, and after an interruption: each row commits on its own."""
    outcomes: Counter[RotationOutcome] = Counter()
    key_columns = list(column.table.primary_key)
    query = select(column, *key_columns).where(column.is_not(None))
    with runtime.session_factory() as reader:
        rows = reader.execute(query, execution_options={"yield_per": READ_BATCH_SIZE})
        for ciphertext, *key_values in rows:
            try:
                new_ciphertext = runtime.cipher.rotate(ciphertext)
            except InvalidToken:
                outcomes[RotationOutcome.UNREADABLE] += 1
                continue
            is_same_row = [key == value for key, value in zip(key_columns, key_values, strict=True)]
            with runtime.session_factory.begin() as writer:
                # A value that changed since the read is newer, and already has the first key.
                writer.execute(
                    update(column.table)
                    .where(*is_same_row, column == ciphertext)
                    .values({column: new_ciphertext})
                )
            outcomes[RotationOutcome.ROTATED] += 1
    return outcomes
