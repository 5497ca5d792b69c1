"""Partners and recordings"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "partner_invites",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_partner_invites_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_partner_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_partner_invites_code")),
    )
    op.create_table(
        "partner_links",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("invitee_id", sa.Uuid(), nullable=False),
        sa.Column("linked_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["invitee_id"],
            ["users.id"],
            name=op.f("fk_partner_links_invitee_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["users.id"],
            name=op.f("fk_partner_links_inviter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partner_links")),
        sa.UniqueConstraint("invitee_id", name=op.f("uq_partner_links_invitee_id")),
        sa.UniqueConstraint("inviter_id", name=op.f("uq_partner_links_inviter_id")),
    )
    op.create_table(
        "recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.Column("duration_ms", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_recordings_recipient_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_recordings_sender_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recordings")),
    )
    op.create_index(
        op.f("ix_recordings_recipient_id"), "recordings", ["recipient_id"], unique=False
    )
    op.create_index(op.f("ix_recordings_sender_id"), "recordings", ["sender_id"], unique=False)
    op.create_table(
        "partner_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("link_id", sa.Uuid(), nullable=True),
        sa.Column("sender_id", sa.Uuid(), nullable=True),
        sa.Column("sender_name", sa.Text(), nullable=True),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("phrases", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("recording_id", sa.Uuid(), nullable=True),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("checked_target", sa.Text(), nullable=True),
        sa.Column("correct_count", sa.Integer(), nullable=True),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["link_id"],
            ["partner_links.id"],
            name=op.f("fk_partner_items_link_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_id"],
            ["users.id"],
            name=op.f("fk_partner_items_recipient_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recording_id"], ["recordings.id"], name=op.f("fk_partner_items_recording_id")
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"],
            ["users.id"],
            name=op.f("fk_partner_items_sender_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partner_items")),
    )
    op.create_index(op.f("ix_partner_items_link_id"), "partner_items", ["link_id"], unique=False)
    op.create_index(
        op.f("ix_partner_items_recipient_id_created_at_id"),
        "partner_items",
        ["recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_partner_items_recording_id"), "partner_items", ["recording_id"], unique=False
    )
    op.create_index(
        op.f("ix_partner_items_sender_id_created_at_id"),
        "partner_items",
        ["sender_id", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_partner_items_sender_id_created_at_id"), table_name="partner_items")
    op.drop_index(op.f("ix_partner_items_recording_id"), table_name="partner_items")
    op.drop_index(op.f("ix_partner_items_recipient_id_created_at_id"), table_name="partner_items")
    op.drop_index(op.f("ix_partner_items_link_id"), table_name="partner_items")
    op.drop_table("partner_items")
    op.drop_index(op.f("ix_recordings_sender_id"), table_name="recordings")
    op.drop_index(op.f("ix_recordings_recipient_id"), table_name="recordings")
    op.drop_table("recordings")
    op.drop_table("partner_links")
    op.drop_table("partner_invites")
