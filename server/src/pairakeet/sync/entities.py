"""The fields of each synced entity: as a device writes them, and as it pulls them."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pairakeet.billing.schemas import PracticeMode
from pairakeet.languages import LanguageTag
from pairakeet.schemas import (
    CalendarDate,
    CamelModel,
    Count,
    Gender,
    Level,
    NonBlankText,
    PersonName,
    PhraseDetailText,
    PhraseText,
    Text,
    Timestamp,
)

JourneyName = Annotated[NonBlankText, Field(max_length=40)]
DailyGoal = Literal[5, 10, 20]
JourneyStatus = Literal["active", "archived"]
PhraseSource = Literal["coach", "partner", "manual", "dictionary"]
Tags = Annotated[list[Annotated[NonBlankText, Field(max_length=40)]], Field(max_length=20)]


class OptionalJourneyFields(CamelModel):
    partner_name: PersonName | None = None
    variety: Annotated[Text, Field(max_length=100)] | None = None
    level: Level | None = None
    speaker_gender: Gender | None = None
    partner_gender: Gender | None = None
    kept_at: Timestamp | None = None
    """When the user last chose this journey as the one to keep usable after a downgrade."""


class JourneyFields(OptionalJourneyFields):
    name: JourneyName
    target_lang: LanguageTag
    base_lang: LanguageTag
    daily_goal_min: DailyGoal
    status: JourneyStatus
    created_at: Timestamp


class JourneyEdit(OptionalJourneyFields):
    """Only the fields that are present change. A journey's languages are fixed."""

    name: JourneyName = ""
    daily_goal_min: DailyGoal = 10
    status: JourneyStatus = "active"


class SyncedJourney(JourneyFields):
    id: UUID
    updated_at: Timestamp


class OptionalPhraseFields(CamelModel):
    reading: PhraseDetailText | None = None
    romanization: PhraseDetailText | None = None
    example: PhraseDetailText | None = None
    example_meaning: PhraseDetailText | None = None
    tip: PhraseDetailText | None = None
    recording_id: UUID | None = None
    confirmed_by: PersonName | None = None


class PhraseFields(OptionalPhraseFields):
    journey_id: UUID
    target: PhraseText
    meaning: PhraseText
    tags: Tags
    source: PhraseSource
    created_at: Timestamp


class PhraseEdit(OptionalPhraseFields):
    """Only the fields that are present change."""

    target: PhraseText = ""
    meaning: PhraseText = ""
    tags: Tags = Field(default_factory=list)


class Schedule(CamelModel):
    ease: Annotated[float, Field(ge=1.3, le=1_000_000)]
    interval_days: Annotated[int, Field(ge=0, le=36_500)]
    reps: Count
    lapses: Count
    due_at: Timestamp


class SyncedPhrase(PhraseFields, Schedule):
    id: UUID
    updated_at: Timestamp


class ReviewFields(Schedule):
    phrase_id: UUID
    grade: Literal[0, 3, 4, 5] | None
    """Null is an undo: the schedule is the one from before the undone review."""
    reviewed_at: Timestamp


class SessionFields(CamelModel):
    journey_id: UUID
    mode: PracticeMode
    started_at: Timestamp
    ended_at: Timestamp
    local_date: CalendarDate
    active_seconds: Count
    correct: Count
    total: Count
    xp: Count
    is_finished: bool
    challenge_id: UUID | None = None


class SyncedSession(SessionFields):
    id: UUID


class LessonProgressFields(CamelModel):
    journey_id: UUID
    lesson_id: Annotated[NonBlankText, Field(max_length=100)]
    completed_count: Count
    is_completed: bool
    created_at: Timestamp


class SyncedLessonProgress(LessonProgressFields):
    id: UUID
