"""Four weeks of a learner's Japanese history, written as the operations of a device."""

import csv
import random
from collections.abc import Iterator
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter
from sqlalchemy.ext.asyncio import AsyncSession

from dev.operations import (
    JsonObject,
    build_journey,
    build_lesson_progress,
    build_phrase,
    build_review,
    build_session,
)
from pairakeet.billing.plans import FREE_LIMITS
from pairakeet.clock import get_now
from pairakeet.sync.push import push_operations
from pairakeet.sync.schemas import SyncOperation
from pairakeet.users.models import User

PHRASES_PATH = Path(__file__).with_name("demo_phrases.tsv")
HISTORY_DAYS = 28
# Counted back from today. Today is not practised yet, and the streak is 12.
MISSED_DAYS = {13, 19, 20}
GOOD_INTERVALS = [1, 6, 15, 38]


async def add_demo_history(session: AsyncSession, user: User) -> None:
    now = get_now().astimezone(ZoneInfo(user.time_zone))
    journey = build_journey(partnerName="Yuki", createdAt=now - timedelta(days=HISTORY_DAYS))
    history = [
        journey,
        *_build_phrases(journey["entityId"], now),
        *_build_sessions(journey["entityId"], now),
        build_lesson_progress(
            journey["entityId"], lessonId="love", completedCount=10, isCompleted=True
        ),
        build_lesson_progress(journey["entityId"], lessonId="dinner-parents", completedCount=3),
    ]
    operations = TypeAdapter(list[SyncOperation]).validate_python(history)
    await push_operations(session, user.id, uuid4(), operations, FREE_LIMITS)


def _build_phrases(journey_id: str, now: datetime) -> Iterator[JsonObject]:
    rows = list(csv.DictReader(PHRASES_PATH.read_text("utf-8").splitlines(), delimiter="\t"))
    for index, row in enumerate(rows):
        created_at = now - timedelta(days=HISTORY_DAYS * (1 - index / len(rows)))
        tags = [row.pop("tag")]
        fields = {name: value for name, value in row.items() if value}
        phrase = build_phrase(journey_id, **fields, tags=tags, createdAt=created_at)
        yield phrase
        # Every fourth phrase missed its latest review, which leaves eight due.
        yield from _build_reviews(phrase["entityId"], created_at, now, is_due=index % 4 == 0)


def _build_reviews(
    phrase_id: str, reviewed_at: datetime, now: datetime, *, is_due: bool
) -> list[JsonObject]:
    reviews = []
    for reps, interval_days in enumerate(GOOD_INTERVALS, start=1):
        due_at = reviewed_at + timedelta(days=interval_days)
        if reviewed_at > now or (is_due and due_at > now):
            break
        reviews.append(
            build_review(
                phrase_id,
                reviewedAt=reviewed_at,
                reps=reps,
                intervalDays=interval_days,
                dueAt=due_at,
            )
        )
        reviewed_at = due_at
    return reviews


def _build_sessions(journey_id: str, now: datetime) -> Iterator[JsonObject]:
    generator = random.Random(0)
    for days_ago in sorted(set(range(1, HISTORY_DAYS)) - MISSED_DAYS, reverse=True):
        ended_at = (now - timedelta(days=days_ago)).replace(hour=20, minute=30)
        games = generator.sample(["flashcards", "match", "typing"], generator.randint(0, 2))
        for index, mode in enumerate(["daily", *games]):
            correct = generator.randint(6, 10)
            active_seconds = generator.randint(150, 330)
            session_end = ended_at + timedelta(minutes=6 * index)
            yield build_session(
                journey_id,
                mode=mode,
                startedAt=session_end - timedelta(seconds=active_seconds),
                endedAt=session_end,
                localDate=ended_at.date(),
                activeSeconds=active_seconds,
                correct=correct,
                xp=10 * correct,
            )
