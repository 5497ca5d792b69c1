"""A user's profile and everything that they wrote or received, as one JSON document."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.billing.schemas import Entitlement
from pairakeet.billing.service import get_entitlement
from pairakeet.clock import get_now
from pairakeet.coach.models import CoachMessage
from pairakeet.coach.schemas import CoachExchange
from pairakeet.database import list_row_dicts
from pairakeet.lessons.models import OwnLesson
from pairakeet.lessons.schemas import Lesson
from pairakeet.partner.links import get_link_state
from pairakeet.partner.mailboxes import is_in_mailbox
from pairakeet.partner.models import PartnerItem
from pairakeet.partner.schemas import Item, LinkInfo, Mailbox
from pairakeet.schemas import CamelModel, Timestamp
from pairakeet.sync.entities import (
    ReviewFields,
    SyncedJourney,
    SyncedLessonProgress,
    SyncedPhrase,
    SyncedSession,
)
from pairakeet.sync.models import (
    Journey,
    LessonProgress,
    Phrase,
    PracticeSession,
    Review,
    SyncedRow,
)
from pairakeet.users.models import User
from pairakeet.users.schemas import UserProfile


class ExportedLesson(CamelModel):
    journey_id: UUID
    situation: str
    content: Lesson
    created_at: Timestamp


class AccountExport(CamelModel):
    exported_at: Timestamp
    profile: UserProfile
    entitlement: Entitlement
    link: LinkInfo | None
    journeys: list[SyncedJourney]
    phrases: list[SyncedPhrase]
    reviews: list[ReviewFields]
    sessions: list[SyncedSession]
    lesson_progress: list[SyncedLessonProgress]
    coach_history: list[CoachExchange]
    own_lessons: list[ExportedLesson]
    received_items: list[Item]
    sent_items: list[Item]


async def build_account_export(session: AsyncSession, user: User) -> AccountExport:
    reviews = await session.execute(
        select(Review.__table__)
        .join(Phrase)
        .where(Phrase.user_id == user.id)
        .order_by(Review.reviewed_at)
    )
    return AccountExport.model_validate(
        {
            "exported_at": get_now(),
            "profile": user,
            "entitlement": await get_entitlement(session, user.id),
            "link": (await get_link_state(session, user)).link,
            "journeys": await _list_rows(session, Journey, user.id),
            "phrases": await _list_rows(session, Phrase, user.id),
            "reviews": list_row_dicts(reviews),
            "sessions": await _list_rows(session, PracticeSession, user.id),
            "lesson_progress": await _list_rows(session, LessonProgress, user.id),
            "coach_history": await _list_journey_rows(session, CoachMessage, user.id),
            "own_lessons": await _list_journey_rows(session, OwnLesson, user.id),
            "received_items": await _list_items(session, user.id, "inbox"),
            "sent_items": await _list_items(session, user.id, "sent"),
        }
    )


async def _list_rows(
    session: AsyncSession, model: type[SyncedRow], user_id: UUID
) -> list[dict[str, Any]]:
    statement = select(model.__table__).where(model.user_id == user_id)
    return list_row_dicts(await session.execute(statement.order_by(model.sync_version)))


async def _list_journey_rows(
    session: AsyncSession, model: type[CoachMessage | OwnLesson], user_id: UUID
) -> list[object]:
    statement = select(model).join(Journey).where(Journey.user_id == user_id)
    return list(await session.scalars(statement.order_by(model.created_at)))


async def _list_items(session: AsyncSession, user_id: UUID, mailbox: Mailbox) -> list[PartnerItem]:
    statement = select(PartnerItem).where(is_in_mailbox(user_id, mailbox))
    return list(await session.scalars(statement.order_by(PartnerItem.created_at)))
