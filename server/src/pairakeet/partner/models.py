from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pairakeet.clock import get_now
from pairakeet.database import Base
from pairakeet.recordings.models import Recording


class Invite(Base):
    """A pending link. Joining deletes it, which makes its code single-use."""

    __tablename__ = "partner_invites"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    code: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]


class PartnerLink(Base):
    """An active link. Unlinking deletes it."""

    __tablename__ = "partner_links"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    inviter_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    invitee_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), unique=True
    )
    linked_at: Mapped[datetime] = mapped_column(default=get_now)

    def get_partner_id(self, user_id: UUID) -> UUID:
        return self.invitee_id if user_id == self.inviter_id else self.inviter_id


class PartnerItem(Base):
    """Belongs to its recipient, and holds copies so that it outlives the link and the sender."""

    __tablename__ = "partner_items"
    __table_args__ = (
        Index(None, "recipient_id", "created_at", "id"),
        Index(None, "sender_id", "created_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    link_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("partner_links.id", ondelete="SET NULL"), index=True
    )
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    sender_name: Mapped[str | None]
    recipient_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[str]
    text: Mapped[str]
    language: Mapped[str | None]
    phrases: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    recording_id: Mapped[UUID | None] = mapped_column(ForeignKey("recordings.id"), index=True)
    due_date: Mapped[date | None]
    checked_target: Mapped[str | None]
    correct_count: Mapped[int | None]
    # In the sender's time zone; it feeds the couple streak.
    local_date: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    read_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    # Removal hides the item from the inbox only: the sender still lists it as sent.
    is_removed: Mapped[bool] = mapped_column(default=False)

    recording: Mapped[Recording | None] = relationship(lazy="joined")
