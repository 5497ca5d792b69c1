from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from pairakeet.database import Base


class SyncedRow(Base):
    """A row that devices pull. `sync_version` is unique among all of its user's rows."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), sort_order=-1)
    sync_version: Mapped[int] = mapped_column(BigInteger)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index]:
        return (Index(None, "user_id", "sync_version"),)


class EditableRow(SyncedRow):
    __abstract__ = True

    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    updated_by_device_id: Mapped[UUID]


class Journey(EditableRow):
    __tablename__ = "journeys"

    name: Mapped[str]
    target_lang: Mapped[str]
    base_lang: Mapped[str]
    partner_name: Mapped[str | None]
    daily_goal_min: Mapped[int]
    status: Mapped[str]
    variety: Mapped[str | None]
    level: Mapped[str | None]
    speaker_gender: Mapped[str | None]
    partner_gender: Mapped[str | None]
    kept_at: Mapped[datetime | None]


class Phrase(EditableRow):
    __tablename__ = "phrases"

    journey_id: Mapped[UUID] = mapped_column(
        ForeignKey("journeys.id", ondelete="CASCADE"), index=True
    )
    target: Mapped[str]
    meaning: Mapped[str]
    reading: Mapped[str | None]
    romanization: Mapped[str | None]
    example: Mapped[str | None]
    example_meaning: Mapped[str | None]
    tip: Mapped[str | None]
    tags: Mapped[list[str]] = mapped_column(ARRAY(Text))
    source: Mapped[str]
    recording_id: Mapped[UUID | None]
    confirmed_by: Mapped[str | None]
    ease: Mapped[float]
    interval_days: Mapped[int]
    reps: Mapped[int]
    lapses: Mapped[int]
    due_at: Mapped[datetime]


class PhraseTombstone(SyncedRow):
    """What remains of a deleted phrase: its id, which can never be used again."""

    __tablename__ = "phrase_tombstones"


class Review(Base):
    __tablename__ = "reviews"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    phrase_id: Mapped[UUID] = mapped_column(
        ForeignKey("phrases.id", ondelete="CASCADE"), index=True
    )
    grade: Mapped[int | None]
    reviewed_at: Mapped[datetime]
    ease: Mapped[float]
    interval_days: Mapped[int]
    reps: Mapped[int]
    lapses: Mapped[int]
    due_at: Mapped[datetime]


class PracticeSession(SyncedRow):
    __tablename__ = "practice_sessions"

    journey_id: Mapped[UUID] = mapped_column(
        ForeignKey("journeys.id", ondelete="CASCADE"), index=True
    )
    mode: Mapped[str]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
    local_date: Mapped[date]
    active_seconds: Mapped[int]
    correct: Mapped[int]
    total: Mapped[int]
    xp: Mapped[int]
    is_finished: Mapped[bool]
    challenge_id: Mapped[UUID | None]


class LessonProgress(SyncedRow):
    __tablename__ = "lesson_progress"

    journey_id: Mapped[UUID] = mapped_column(
        ForeignKey("journeys.id", ondelete="CASCADE"), index=True
    )
    lesson_id: Mapped[str]
    completed_count: Mapped[int]
    is_completed: Mapped[bool]
    created_at: Mapped[datetime]


class OperationOutcome(Base):
    """The first result of an operation, returned again when a device replays it."""

    __tablename__ = "operation_outcomes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    operation_id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID]
    status: Mapped[str]
    code: Mapped[str | None]
    created_at: Mapped[datetime]
