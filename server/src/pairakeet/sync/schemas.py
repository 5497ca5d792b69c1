from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import (
    Discriminator,
    Field,
    Tag,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)

from pairakeet.billing.schemas import Entitlement
from pairakeet.errors import ErrorCode
from pairakeet.schemas import MAX_SAFE_INTEGER, CamelModel, Timestamp
from pairakeet.sync.entities import (
    JourneyEdit,
    JourneyFields,
    LessonProgressFields,
    PhraseEdit,
    PhraseFields,
    ReviewFields,
    SessionFields,
    SyncedJourney,
    SyncedLessonProgress,
    SyncedPhrase,
    SyncedSession,
)

MAX_OPERATION_COUNT = 500


class Operation(CamelModel):
    operation_id: UUID


class InvalidOperation(Operation):
    """Stands for an operation that failed validation, so that only it is rejected."""


class EntityOperation(Operation):
    entity_id: UUID


class UpdateOperation(EntityOperation):
    action: Literal["update"]
    base_updated_at: Timestamp | None = None
    """The `updatedAt` that the device last pulled; null if it never pulled the row."""


class CreateJourney(EntityOperation):
    entity: Literal["journey"]
    action: Literal["create"]
    fields: JourneyFields


class UpdateJourney(UpdateOperation):
    entity: Literal["journey"]
    fields: JourneyEdit


class CreatePhrase(EntityOperation):
    entity: Literal["phrase"]
    action: Literal["create"]
    fields: PhraseFields


class UpdatePhrase(UpdateOperation):
    entity: Literal["phrase"]
    fields: PhraseEdit


class DeletePhrase(EntityOperation):
    entity: Literal["phrase"]
    action: Literal["delete"]


class CreateReview(EntityOperation):
    entity: Literal["review"]
    action: Literal["create"]
    fields: ReviewFields


class CreatePracticeSession(EntityOperation):
    entity: Literal["session"]
    action: Literal["create"]
    fields: SessionFields


class CreateLessonProgress(EntityOperation):
    entity: Literal["lessonProgress"]
    action: Literal["create"]
    fields: LessonProgressFields


def get_operation_tag(value: Any) -> str | None:
    return f"{value.get('entity')}.{value.get('action')}" if isinstance(value, dict) else None


def isolate_invalid_operation(value: Any, validate: ValidatorFunctionWrapHandler) -> Any:
    try:
        return validate(value)
    except ValidationError:
        return InvalidOperation.model_validate(value)


SyncOperation = Annotated[
    Annotated[CreateJourney, Tag("journey.create")]
    | Annotated[UpdateJourney, Tag("journey.update")]
    | Annotated[CreatePhrase, Tag("phrase.create")]
    | Annotated[UpdatePhrase, Tag("phrase.update")]
    | Annotated[DeletePhrase, Tag("phrase.delete")]
    | Annotated[CreateReview, Tag("review.create")]
    | Annotated[CreatePracticeSession, Tag("session.create")]
    | Annotated[CreateLessonProgress, Tag("lessonProgress.create")],
    Discriminator(get_operation_tag),
    WrapValidator(isolate_invalid_operation),
]


class SyncRequest(CamelModel):
    device_id: UUID
    cursor: Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
    """0 at first, then the `cursor` of the last response."""
    operations: Annotated[list[SyncOperation], Field(max_length=MAX_OPERATION_COUNT)]


class OperationResult(CamelModel):
    operation_id: UUID
    status: Literal["applied", "conflict", "rejected"]
    code: ErrorCode | None


class SyncChanges(CamelModel):
    journeys: list[SyncedJourney]
    phrases: list[SyncedPhrase]
    deleted_phrase_ids: list[UUID]
    sessions: list[SyncedSession]
    lesson_progress: list[SyncedLessonProgress]


class SyncResponse(CamelModel):
    results: list[OperationResult]
    changes: SyncChanges
    cursor: int
    has_more: bool
    entitlement: Entitlement
