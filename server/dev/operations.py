"""Builds sync operations as a device sends them, for demo data, tests and benchmarks."""

from typing import Any
from uuid import uuid4

from pairakeet.clock import get_now
from pairakeet.schemas import format_timestamp

JsonObject = dict[str, Any]


def build_operation(entity: str, action: str, entity_id: str, **fields: Any) -> JsonObject:
    return {
        "operationId": str(uuid4()),
        "entity": entity,
        "entityId": entity_id,
        "action": action,
        "fields": fields,
    }


def _build_creation(entity: str, fields: JsonObject) -> JsonObject:
    return build_operation(entity, "create", str(uuid4()), **fields)


def build_journey(**fields: Any) -> JsonObject:
    defaults = {
        "name": "For Yuki",
        "targetLang": "ja",
        "baseLang": "en",
        "dailyGoalMin": 10,
        "status": "active",
        "createdAt": format_timestamp(get_now()),
    }
    return _build_creation("journey", defaults | fields)


def build_phrase(journey_id: str, **fields: Any) -> JsonObject:
    defaults = {
        "journeyId": journey_id,
        "target": "会いたい",
        "meaning": "I miss you",
        "tags": [],
        "source": "manual",
        "createdAt": format_timestamp(get_now()),
    }
    return _build_creation("phrase", defaults | fields)


def build_review(phrase_id: str, **fields: Any) -> JsonObject:
    now = format_timestamp(get_now())
    defaults = {
        "phraseId": phrase_id,
        "grade": 4,
        "reviewedAt": now,
        "ease": 2.5,
        "intervalDays": 1,
        "reps": 1,
        "lapses": 0,
        "dueAt": now,
    }
    return _build_creation("review", defaults | fields)


def build_session(journey_id: str, **fields: Any) -> JsonObject:
    now = get_now()
    defaults = {
        "journeyId": journey_id,
        "mode": "flashcards",
        "startedAt": format_timestamp(now),
        "endedAt": format_timestamp(now),
        "localDate": now.date().isoformat(),
        "activeSeconds": 120,
        "correct": 8,
        "total": 10,
        "xp": 80,
        "isFinished": True,
    }
    return _build_creation("session", defaults | fields)


def build_lesson_progress(journey_id: str, **fields: Any) -> JsonObject:
    defaults = {
        "journeyId": journey_id,
        "lessonId": "missing-you",
        "completedCount": 3,
        "isCompleted": False,
        "createdAt": format_timestamp(get_now()),
    }
    return _build_creation("lessonProgress", defaults | fields)
