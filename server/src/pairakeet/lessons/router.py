from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from pairakeet.auth.dependencies import CurrentUser
from pairakeet.dependencies import AppServices, DbSession
from pairakeet.languages import LanguageTag
from pairakeet.lessons import service
from pairakeet.lessons.built_in_content import build_picture_dictionary
from pairakeet.lessons.phrasebook_data import SituationId
from pairakeet.lessons.schemas import Lesson, LessonList, OwnLessonRequest, PictureDictionary
from pairakeet.sync.dependencies import OwnedJourney
from pairakeet.sync.journeys import get_usable_journey

router = APIRouter(tags=["lessons"])


@router.get("/journeys/{journeyId}/lessons")
async def list_lessons(
    journey: OwnedJourney, session: DbSession, services: AppServices
) -> LessonList:
    return await service.list_journey_lessons(session, journey, services.language_model is not None)


@router.get("/journeys/{journeyId}/lessons/{lessonId}")
async def get_lesson(
    lesson_id: Annotated[SituationId | UUID, Path(alias="lessonId")],
    journey: OwnedJourney,
    session: DbSession,
    services: AppServices,
) -> Lesson:
    """The first request for a model-written standard lesson can take up to 120 s."""
    if isinstance(lesson_id, UUID):
        return await service.get_own_lesson(session, journey, lesson_id)
    return await service.get_standard_lesson(session, services.language_model, journey, lesson_id)


@router.post("/journeys/{journeyId}/lessons")
async def create_own_lesson(
    request: OwnLessonRequest,
    journey_id: Annotated[UUID, Path(alias="journeyId")],
    user: CurrentUser,
    session: DbSession,
    services: AppServices,
) -> Lesson:
    """Have the model write a lesson, for one coach question. It can take up to 120 s."""
    journey = await get_usable_journey(session, user.id, journey_id)
    return await service.add_own_lesson(session, services.language_model, user, journey, request)


@router.delete("/journeys/{journeyId}/lessons/{lessonId}", status_code=204)
async def delete_own_lesson(
    lesson_id: Annotated[UUID, Path(alias="lessonId")], journey: OwnedJourney, session: DbSession
) -> None:
    await service.remove_own_lesson(session, journey, lesson_id)


@router.get("/dictionary")
async def get_picture_dictionary(
    target_lang: Annotated[LanguageTag, Query(alias="targetLang")],
    base_lang: Annotated[LanguageTag, Query(alias="baseLang")],
    _user: CurrentUser,
) -> PictureDictionary:
    return build_picture_dictionary(target_lang, base_lang)
