"""Reads the rows that changed after a cursor, one page at a time."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import Executable, bindparam, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.database import list_row_dicts
from pairakeet.schemas import MAX_SAFE_INTEGER
from pairakeet.sync.models import (
    Journey,
    LessonProgress,
    Phrase,
    PhraseTombstone,
    PracticeSession,
    SyncedRow,
)
from pairakeet.sync.schemas import SyncChanges
from pairakeet.users.models import User

PAGE_SIZE = 2000
PAGED_MODELS = (Phrase, PhraseTombstone, PracticeSession, LessonProgress)
SELECT_CHANGED_ROWS: dict[type[SyncedRow], Executable] = {
    model: select(model.__table__)
    .where(
        model.user_id == bindparam("user_id"),
        model.sync_version > bindparam("cursor"),
        model.sync_version <= bindparam("last_version"),
    )
    .order_by(model.sync_version)
    for model in (Journey, *PAGED_MODELS)
}
NO_CHANGES = SyncChanges(
    journeys=[], phrases=[], deleted_phrase_ids=[], sessions=[], lesson_progress=[]
)


@dataclass(frozen=True)
class ChangePage:
    changes: SyncChanges
    cursor: int
    has_more: bool


async def pull_changes(session: AsyncSession, user: User, cursor: int) -> ChangePage:
    if cursor == user.sync_version:
        return ChangePage(NO_CHANGES, cursor, has_more=False)
    page_end = await _find_page_end(session, user, cursor)

    async def read_rows(model: type[SyncedRow], last_version: int) -> list[dict[str, Any]]:
        parameters = {"user_id": user.id, "cursor": cursor, "last_version": last_version}
        return list_row_dicts(await session.execute(SELECT_CHANGED_ROWS[model], parameters))

    changes = SyncChanges.model_validate(
        {
            # Journeys are few and not paged, so a row never arrives before its journey.
            "journeys": await read_rows(Journey, MAX_SAFE_INTEGER),
            "phrases": await read_rows(Phrase, page_end),
            "deleted_phrase_ids": [row["id"] for row in await read_rows(PhraseTombstone, page_end)],
            "sessions": await read_rows(PracticeSession, page_end),
            "lesson_progress": await read_rows(LessonProgress, page_end),
        }
    )
    return ChangePage(changes, page_end, has_more=page_end < user.sync_version)


async def _find_page_end(session: AsyncSession, user: User, cursor: int) -> int:
    """Return the highest version in the page that starts after `cursor`."""
    if user.sync_version - cursor <= PAGE_SIZE:
        return user.sync_version
    versions = union_all(
        *(
            select(model.sync_version)
            .where(model.user_id == user.id, model.sync_version > cursor)
            .order_by(model.sync_version)
            .limit(PAGE_SIZE)
            for model in PAGED_MODELS
        )
    )
    page_end = await session.scalar(
        versions.order_by("sync_version").offset(PAGE_SIZE - 1).limit(1)
    )
    return min(page_end or user.sync_version, user.sync_version)
