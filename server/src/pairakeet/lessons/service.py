from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.coach.quota import reserve_question
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.integrations.language_model import LanguageModel
from pairakeet.lessons.built_in_content import build_phrasebook_lesson
from pairakeet.lessons.dictionary_data import NAME_PATHS
from pairakeet.lessons.learner import Learner
from pairakeet.lessons.model_lessons import write_own_lesson, write_standard_lesson
from pairakeet.lessons.models import CachedLesson, OwnLesson
from pairakeet.lessons.phrasebook_data import (
    PHRASEBOOK_PATHS,
    SITUATION_IDS,
    SituationId,
    get_base_phrasebook,
    get_phrasebook,
)
from pairakeet.lessons.schemas import Lesson, LessonList, LessonSummary, OwnLessonRequest
from pairakeet.rate_limits import RateLimit
from pairakeet.sync.models import Journey
from pairakeet.users.models import User

# Standard lessons cost no question, so this limit bounds the model calls that they cause.
STANDARD_LESSON_RATE_LIMIT = RateLimit("standard_lesson", 30, timedelta(hours=1))


async def list_journey_lessons(
    session: AsyncSession, journey: Journey, is_model_configured: bool
) -> LessonList:
    own_contents = await session.scalars(
        select(OwnLesson.content)
        .where(OwnLesson.journey_id == journey.id)
        .order_by(OwnLesson.created_at.desc())
    )
    own_summaries = [summarize_lesson(Lesson.model_validate(content)) for content in own_contents]
    return LessonList(
        lessons=own_summaries + await list_standard_lessons(session, journey, is_model_configured),
        is_model_configured=is_model_configured,
        has_phrasebook=journey.target_lang in PHRASEBOOK_PATHS,
        has_dictionary=journey.target_lang in NAME_PATHS,
    )


async def list_standard_lessons(
    session: AsyncSession, journey: Journey, is_model_configured: bool
) -> list[LessonSummary]:
    has_phrasebook = journey.target_lang in PHRASEBOOK_PATHS
    cached_contents = await session.scalars(
        select(CachedLesson.content).filter_by(
            target_lang=journey.target_lang, base_lang=journey.base_lang
        )
    )
    cached_lessons = {content["id"]: Lesson.model_validate(content) for content in cached_contents}
    situations = get_base_phrasebook(journey.base_lang).situations

    summaries = []
    for situation_id in SITUATION_IDS:
        if situation_id in cached_lessons and not has_phrasebook:
            summaries.append(summarize_lesson(cached_lessons[situation_id]))
        elif has_phrasebook or is_model_configured:
            summaries.append(
                LessonSummary(
                    id=situation_id,
                    situation_id=situation_id,
                    origin="phrasebook" if has_phrasebook else "model",
                    title=situations[situation_id].title,
                    phrase_count=len(situations[situation_id].phrase_ids),
                )
            )
    return summaries


def summarize_lesson(lesson: Lesson) -> LessonSummary:
    return LessonSummary(
        id=lesson.id,
        situation_id=lesson.situation_id,
        origin=lesson.origin,
        title=lesson.title,
        phrase_count=len(lesson.phrases),
    )


async def get_standard_lesson(
    session: AsyncSession, model: LanguageModel | None, journey: Journey, situation_id: SituationId
) -> Lesson:
    if phrasebook := get_phrasebook(journey.target_lang):
        return build_phrasebook_lesson(phrasebook, situation_id, Learner.model_validate(journey))

    key = {
        "target_lang": journey.target_lang,
        "base_lang": journey.base_lang,
        "situation_id": situation_id,
    }
    if await session.get(CachedLesson, key) is None:
        model = require_model(model)
        await STANDARD_LESSON_RATE_LIMIT.count_attempt(session, str(journey.user_id))
        # Committing returns the connection to the pool while the model is pending.
        await session.commit()
        lesson = await write_standard_lesson(
            model, journey.target_lang, journey.base_lang, situation_id
        )
        await session.execute(
            insert(CachedLesson).values(**key, content=lesson.model_dump()).on_conflict_do_nothing()
        )
    return Lesson.model_validate((await session.get_one(CachedLesson, key)).content)


async def get_own_lesson(session: AsyncSession, journey: Journey, lesson_id: UUID) -> Lesson:
    stored = await session.get(OwnLesson, (journey.id, lesson_id))
    if stored is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"Lesson {lesson_id} does not exist")
    return Lesson.model_validate(stored.content)


async def add_own_lesson(
    session: AsyncSession,
    model: LanguageModel | None,
    user: User,
    journey: Journey,
    request: OwnLessonRequest,
) -> Lesson:
    if await session.get(OwnLesson, (journey.id, request.lesson_id)) is None:
        model = require_model(model)
        async with reserve_question(session, user) as reservation:
            lesson = await write_own_lesson(
                model, Learner.model_validate(journey), str(request.lesson_id), request.situation
            )
            inserted_id = await session.scalar(
                insert(OwnLesson)
                .values(
                    journey_id=journey.id,
                    id=request.lesson_id,
                    situation=request.situation,
                    content=lesson.model_dump(),
                )
                .on_conflict_do_nothing()
                .returning(OwnLesson.id)
            )
            reservation.is_charged = inserted_id is not None
    return await get_own_lesson(session, journey, request.lesson_id)


async def remove_own_lesson(session: AsyncSession, journey: Journey, lesson_id: UUID) -> None:
    await session.execute(delete(OwnLesson).filter_by(journey_id=journey.id, id=lesson_id))


def require_model(model: LanguageModel | None) -> LanguageModel:
    if model is None:
        raise ApiError(409, ErrorCode.MODEL_NOT_CONFIGURED, "MODEL_BASE_URL is not set")
    return model
