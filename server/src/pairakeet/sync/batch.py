"""The rows that one request touches, loaded and saved with a fixed number of statements."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, delete, func, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm.attributes import flag_modified

from pairakeet.billing.schemas import PlanLimits
from pairakeet.sync.entities import PhraseEdit, Schedule
from pairakeet.sync.journeys import load_journeys
from pairakeet.sync.models import (
    Journey,
    LessonProgress,
    Phrase,
    PhraseTombstone,
    PracticeSession,
    Review,
    SyncedRow,
)
from pairakeet.sync.schemas import CreateReview, EntityOperation, Operation
from pairakeet.users.models import User

# A row's parent is inserted before it.
INSERT_ORDER = (Journey, Phrase, Review, PhraseTombstone, PracticeSession, LessonProgress)
MUTABLE_PHRASE_COLUMNS = [
    *PhraseEdit.model_fields,
    *Schedule.model_fields,
    "updated_at",
    "updated_by_device_id",
]

ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
SELECT_PHRASES = select(Phrase).where(Phrase.id == ANY_ID, Phrase.user_id == bindparam("user_id"))
SELECT_DELETED_PHRASE_IDS = select(PhraseTombstone.id).where(
    PhraseTombstone.id == ANY_ID, PhraseTombstone.user_id == bindparam("user_id")
)
SELECT_OWNER_IDS = union_all(
    select(Review.id, Phrase.user_id).join(Phrase).where(Review.id == ANY_ID),
    *(
        select(model.id, model.user_id).where(model.id == ANY_ID)
        for model in (Journey, Phrase, PhraseTombstone, PracticeSession, LessonProgress)
    ),
)


@dataclass
class Batch:
    user: User
    device_id: UUID
    limits: PlanLimits
    journeys: dict[UUID, Journey]
    phrases: dict[UUID, Phrase]
    deleted_phrase_ids: set[UUID]
    phrase_counts: Counter[UUID]
    """By journey id; counted only when the plan limits phrases."""
    owner_ids: dict[UUID, UUID]
    """The user id behind each entity id that already exists, in any account."""
    new_rows: list[SyncedRow | Review] = field(default_factory=list)

    def mark_changed(self, row: SyncedRow) -> None:
        """Make every device pull `row` again."""
        self.user.sync_version += 1
        row.sync_version = self.user.sync_version

    def add_row(self, row: SyncedRow | Review) -> None:
        self.new_rows.append(row)
        self.owner_ids[row.id] = self.user.id
        if isinstance(row, SyncedRow):
            row.user_id = self.user.id
            self.mark_changed(row)


async def load_batch(
    session: AsyncSession,
    user: User,
    device_id: UUID,
    limits: PlanLimits,
    operations: Sequence[Operation],
) -> Batch:
    ids = []
    for operation in operations:
        if isinstance(operation, EntityOperation):
            ids.append(operation.entity_id)
        if isinstance(operation, CreateReview):
            ids.append(operation.fields.phrase_id)
    parameters = {"ids": ids, "user_id": user.id}
    phrases = await session.scalars(SELECT_PHRASES, parameters)
    deleted_phrase_ids = await session.scalars(SELECT_DELETED_PHRASE_IDS, parameters)
    owners = await session.execute(SELECT_OWNER_IDS, parameters)
    return Batch(
        user=user,
        device_id=device_id,
        limits=limits,
        journeys=await load_journeys(session, user.id),
        phrases={phrase.id: phrase for phrase in phrases},
        deleted_phrase_ids=set(deleted_phrase_ids),
        phrase_counts=await _count_phrases(session, user.id, limits),
        owner_ids=dict(owners.all()),
    )


async def save_batch(session: AsyncSession, batch: Batch) -> None:
    # SQLAlchemy joins updates into one statement only when they set the same columns.
    for row in session.dirty:
        if isinstance(row, Phrase):
            for column_name in MUTABLE_PHRASE_COLUMNS:
                flag_modified(row, column_name)
    for model in INSERT_ORDER:
        session.add_all(row for row in batch.new_rows if isinstance(row, model))
        await session.flush()
    if batch.deleted_phrase_ids:
        await session.execute(delete(Phrase).where(Phrase.id.in_(batch.deleted_phrase_ids)))


async def _count_phrases(session: AsyncSession, user_id: UUID, limits: PlanLimits) -> Counter[UUID]:
    if limits.phrases_per_journey is None:
        return Counter()
    counts = await session.execute(
        select(Phrase.journey_id, func.count())
        .where(Phrase.user_id == user_id)
        .group_by(Phrase.journey_id)
    )
    return Counter(dict(counts.all()))
