"""Mark the participants of requests that can never be active again."""

import sqlalchemy as sa
from alembic import op

revision: str = "0002"
down_revision: str | None = "0001"


def upgrade() -> None:
    op.add_column(
        "participants",
        sa.Column("is_archived", sa.Boolean(), nullable=False, server_default=sa.false()),
    )
    op.execute(
        "UPDATE participants SET is_archived = true"
        " WHERE request_id IN (SELECT id FROM scheduling_requests WHERE are_handles_erased)"
    )
    op.create_index(
        "ix_participants_unarchived_user_id",
        "participants",
        ["user_id"],
        postgresql_include=["request_id", "position", "invited_at"],
        postgresql_where="NOT is_archived",
    )
