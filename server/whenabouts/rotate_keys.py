"""Production entry of key rotation: `python -m whenabouts.rotate_keys`."""

import sys

import structlog

from whenabouts.application.key_rotation import (
    RotationOutcome,
    list_encrypted_columns,
    rotate_column,
)
from whenabouts.main import runtime

logger = structlog.get_logger("whenabouts.rotate_keys")

if __name__ == "__main__":
    unreadable_count = 0
    for column in list_encrypted_columns():
        outcomes = rotate_column(runtime, column)
        logger.info("column_rotated", column=str(column), outcomes=dict(outcomes))
        unreadable_count += outcomes[RotationOutcome.UNREADABLE]
    if unreadable_count:
        sys.exit(f"unreadable_count={unreadable_count}: ENCRYPTION_KEYS lacks a key that is in use")
