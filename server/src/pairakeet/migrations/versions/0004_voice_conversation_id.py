"""The id of a user's current voice conversation"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("users", sa.Column("voice_conversation_id", sa.Uuid(), nullable=True))


def downgrade() -> None:
    op.drop_column("users", "voice_conversation_id")
