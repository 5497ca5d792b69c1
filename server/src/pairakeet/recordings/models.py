from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pairakeet.clock import get_now
from pairakeet.database import Base


class Recording(Base):
    """The row outlives both users, so that the clean-up job can still find the file."""

    __tablename__ = "recordings"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # None until an item carries the recording, and after the recipient deletes their account.
    recipient_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    duration_ms: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def storage_key(self) -> str:
        return f"recordings/{self.id}.mp3"
