from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from pairakeet.clock import get_now
from pairakeet.database import Base
from pairakeet.i18n import DEFAULT_LOCALE


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    ui_locale: Mapped[str] = mapped_column(default=DEFAULT_LOCALE)
    time_zone: Mapped[str] = mapped_column(default="UTC")
    reminder_time: Mapped[str | None]
    # The version of the user's most recently written synced row.
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)
    # The most recently started voice conversation, which is the only one that may continue.
    voice_conversation_id: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class DeletedAccount(Base):
    """Evidence of a deletion, so that a merely missing user never makes a device erase its data."""

    __tablename__ = "deleted_accounts"

    user_id_digest: Mapped[str] = mapped_column(primary_key=True)
