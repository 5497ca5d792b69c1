from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pairakeet.clock import get_now
from pairakeet.database import Base


class OwnLesson(Base):
    """A lesson that the model wrote for a situation that the user described."""

    __tablename__ = "own_lessons"

    journey_id: Mapped[UUID] = mapped_column(
        ForeignKey("journeys.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    situation: Mapped[str]
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class CachedLesson(Base):
    """A model-written standard lesson. All users of a language pair share it."""

    __tablename__ = "cached_lessons"

    target_lang: Mapped[str] = mapped_column(primary_key=True)
    base_lang: Mapped[str] = mapped_column(primary_key=True)
    situation_id: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[dict[str, Any]] = mapped_column(JSONB)
