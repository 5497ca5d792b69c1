"""Coach history and lessons"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "cached_lessons",
        sa.Column("target_lang", sa.Text(), nullable=False),
        sa.Column("base_lang", sa.Text(), nullable=False),
        sa.Column("situation_id", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint(
            "target_lang", "base_lang", "situation_id", name=op.f("pk_cached_lessons")
        ),
    )
    op.create_table(
        "coach_messages",
        sa.Column("journey_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("reply", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["journey_id"],
            ["journeys.id"],
            name=op.f("fk_coach_messages_journey_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("journey_id", "id", name=op.f("pk_coach_messages")),
    )
    op.create_index(
        op.f("ix_coach_messages_journey_id_sequence_number"),
        "coach_messages",
        ["journey_id", "sequence_number"],
        unique=False,
    )
    op.create_table(
        "own_lessons",
        sa.Column("journey_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("situation", sa.Text(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["journey_id"],
            ["journeys.id"],
            name=op.f("fk_own_lessons_journey_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("journey_id", "id", name=op.f("pk_own_lessons")),
    )


def downgrade() -> None:
    op.drop_table("own_lessons")
    op.drop_index(op.f("ix_coach_messages_journey_id_sequence_number"), table_name="coach_messages")
    op.drop_table("coach_messages")
    op.drop_table("cached_lessons")
