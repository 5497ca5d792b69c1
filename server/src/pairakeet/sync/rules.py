"""What each operation does to a batch, and when it is refused."""

from datetime import timedelta
from typing import Literal
from uuid import UUID

from pairakeet.clock import get_now
from pairakeet.errors import ErrorCode
from pairakeet.schemas import CamelModel
from pairakeet.sync.batch import Batch
from pairakeet.sync.entities import Schedule
from pairakeet.sync.journeys import is_journey_read_only
from pairakeet.sync.models import (
    EditableRow,
    Journey,
    LessonProgress,
    Phrase,
    PhraseTombstone,
    PracticeSession,
    Review,
)
from pairakeet.sync.schemas import (
    CreateJourney,
    CreateLessonProgress,
    CreatePhrase,
    CreatePracticeSession,
    CreateReview,
    DeletePhrase,
    Operation,
    UpdateJourney,
    UpdateOperation,
    UpdatePhrase,
)

INITIAL_EASE = 2.5


class RefusalError(Exception):
    """One operation is refused. It has changed no field, and the others still apply."""

    def __init__(
        self, code: ErrorCode, status: Literal["conflict", "rejected"] = "rejected"
    ) -> None:
        self.code = code
        self.status = status


def apply_operation(batch: Batch, operation: Operation) -> None:
    match operation:
        case CreateJourney():
            _create_journey(batch, operation)
        case UpdateJourney():
            _update_journey(batch, operation)
        case CreatePhrase():
            _create_phrase(batch, operation)
        case UpdatePhrase():
            _update_phrase(batch, operation)
        case DeletePhrase():
            _delete_phrase(batch, operation)
        case CreateReview():
            _create_review(batch, operation)
        case CreatePracticeSession():
            _append_row(batch, PracticeSession, operation)
        case CreateLessonProgress():
            _append_row(batch, LessonProgress, operation)
        case _:
            raise RefusalError(ErrorCode.INVALID_REQUEST)


def _create_journey(batch: Batch, operation: CreateJourney) -> None:
    if _is_already_created(batch, operation.entity_id):
        return
    if operation.fields.status == "active":
        _check_journey_limit(batch)
    journey = Journey(id=operation.entity_id, **dict(operation.fields))
    _add_editable_row(batch, journey)
    batch.journeys[journey.id] = journey


def _update_journey(batch: Batch, operation: UpdateJourney) -> None:
    journey = _get_journey(batch, operation.entity_id)
    _check_edit_conflict(batch, journey, operation)
    edit = operation.fields
    is_activation = "status" in edit.model_fields_set and edit.status == "active"
    if is_activation and journey.status == "archived":
        _check_journey_limit(batch)
    _apply_edit(batch, journey, edit)


def _create_phrase(batch: Batch, operation: CreatePhrase) -> None:
    if operation.entity_id in batch.deleted_phrase_ids:
        raise RefusalError(ErrorCode.PHRASE_DELETED, "conflict")
    if _is_already_created(batch, operation.entity_id):
        return
    journey = _get_journey(batch, operation.fields.journey_id)
    if is_journey_read_only(journey, batch.journeys.values(), batch.limits):
        raise RefusalError(ErrorCode.JOURNEY_READ_ONLY)
    phrase_limit = batch.limits.phrases_per_journey
    if phrase_limit is not None and batch.phrase_counts[journey.id] >= phrase_limit:
        raise RefusalError(ErrorCode.PHRASE_LIMIT_REACHED)

    phrase = Phrase(
        id=operation.entity_id,
        **dict(operation.fields),
        ease=INITIAL_EASE,
        interval_days=0,
        reps=0,
        lapses=0,
        due_at=operation.fields.created_at,
    )
    _add_editable_row(batch, phrase)
    batch.phrases[phrase.id] = phrase
    batch.phrase_counts[journey.id] += 1


def _update_phrase(batch: Batch, operation: UpdatePhrase) -> None:
    if operation.entity_id in batch.deleted_phrase_ids:
        raise RefusalError(ErrorCode.PHRASE_DELETED, "conflict")
    phrase = _get_phrase(batch, operation.entity_id)
    _check_edit_conflict(batch, phrase, operation)
    _apply_edit(batch, phrase, operation.fields)


def _delete_phrase(batch: Batch, operation: DeletePhrase) -> None:
    """A delete wins over any edit. The phrase's row is removed after the batch is written."""
    if operation.entity_id in batch.deleted_phrase_ids:
        return
    phrase = _get_phrase(batch, operation.entity_id)
    batch.add_row(PhraseTombstone(id=phrase.id))
    batch.deleted_phrase_ids.add(phrase.id)
    batch.phrase_counts[phrase.journey_id] -= 1


def _create_review(batch: Batch, operation: CreateReview) -> None:
    """The review that arrives last sets the schedule, and `updated_at` stays as it is."""
    fields = operation.fields
    # A review of a deleted phrase leaves the user nothing to resolve, so it is not refused.
    if fields.phrase_id in batch.deleted_phrase_ids:
        return
    if _is_already_created(batch, operation.entity_id):
        return
    phrase = _get_phrase(batch, fields.phrase_id)
    batch.add_row(Review(id=operation.entity_id, **dict(fields)))
    for field_name in Schedule.model_fields:
        setattr(phrase, field_name, getattr(fields, field_name))
    batch.mark_changed(phrase)


def _append_row(
    batch: Batch,
    model: type[PracticeSession | LessonProgress],
    operation: CreatePracticeSession | CreateLessonProgress,
) -> None:
    """No plan refuses practice: it may have happened offline, before a downgrade."""
    if _is_already_created(batch, operation.entity_id):
        return
    _get_journey(batch, operation.fields.journey_id)
    batch.add_row(model(id=operation.entity_id, **dict(operation.fields)))


def _is_already_created(batch: Batch, entity_id: UUID) -> bool:
    owner_id = batch.owner_ids.get(entity_id)
    if owner_id not in (None, batch.user.id):
        raise RefusalError(ErrorCode.ID_IN_USE)
    return owner_id is not None


def _get_journey(batch: Batch, journey_id: UUID) -> Journey:
    if journey_id not in batch.journeys:
        raise RefusalError(ErrorCode.NOT_FOUND)
    return batch.journeys[journey_id]


def _get_phrase(batch: Batch, phrase_id: UUID) -> Phrase:
    if phrase_id not in batch.phrases:
        raise RefusalError(ErrorCode.NOT_FOUND)
    return batch.phrases[phrase_id]


def _check_journey_limit(batch: Batch) -> None:
    active_count = sum(journey.status == "active" for journey in batch.journeys.values())
    if active_count >= batch.limits.journeys:
        raise RefusalError(ErrorCode.JOURNEY_LIMIT_REACHED)


def _add_editable_row(batch: Batch, row: EditableRow) -> None:
    row.updated_at = get_now()
    row.updated_by_device_id = batch.device_id
    batch.add_row(row)


def _check_edit_conflict(batch: Batch, row: EditableRow, operation: UpdateOperation) -> None:
    # Marked even if the edit is refused, so that the device gets the server's copy back.
    batch.mark_changed(row)
    is_current = operation.base_updated_at == row.updated_at
    if not is_current and row.updated_by_device_id != batch.device_id:
        raise RefusalError(ErrorCode.EDIT_CONFLICT, "conflict")


def _apply_edit(batch: Batch, row: EditableRow, edit: CamelModel) -> None:
    for field_name in edit.model_fields_set:
        setattr(row, field_name, getattr(edit, field_name))
    # Two edits never share an `updated_at`, whatever the server's clock does.
    row.updated_at = max(get_now(), row.updated_at + timedelta(milliseconds=1))
    row.updated_by_device_id = batch.device_id
