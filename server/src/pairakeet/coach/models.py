from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pairakeet.clock import get_now
from pairakeet.database import Base


class CoachMessage(Base):
    """An answered question. A question that is being sent or has failed lives on the device."""

    __tablename__ = "coach_messages"
    __table_args__ = (Index(None, "journey_id", "sequence_number"),)

    journey_id: Mapped[UUID] = mapped_column(
        ForeignKey("journeys.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    text: Mapped[str]
    reply: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
