"""The device and the time of an operation's outcome, by which old outcomes are deleted"""

from typing import Any

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

# Existing outcomes belong to no known device, so they are kept.
UNKNOWN_DEVICE_ID = "00000000-0000-0000-0000-000000000000"


def upgrade() -> None:
    columns: list[sa.Column[Any]] = [
        sa.Column("device_id", sa.Uuid(), nullable=False, server_default=UNKNOWN_DEVICE_ID),
        sa.Column(
            "created_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    ]
    for column in columns:
        op.add_column("operation_outcomes", column)
        op.alter_column("operation_outcomes", column.name, server_default=None)


def downgrade() -> None:
    op.drop_column("operation_outcomes", "created_at")
    op.drop_column("operation_outcomes", "device_id")
