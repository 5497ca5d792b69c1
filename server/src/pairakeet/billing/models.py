import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pairakeet.database import Base


class OwnEntitlement(Base):
    """Premium that the user bought or was granted. A partner's premium is derived, not stored."""

    __tablename__ = "entitlements"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # None means that it never expires.
    expires_at: Mapped[dt.datetime | None]


class RedeemedPurchase(Base):
    """Binds a store purchase to the one account that it serves."""

    __tablename__ = "redeemed_purchases"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)


class UsageCounter(Base):
    __tablename__ = "usage_counters"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # In the user's time zone.
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    coach_questions: Mapped[int] = mapped_column(default=0)
    voice_seconds: Mapped[int] = mapped_column(default=0)
