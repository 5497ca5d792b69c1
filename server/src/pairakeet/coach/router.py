from typing import Annotated

from fastapi import APIRouter, Query

from pairakeet.auth.dependencies import CurrentUser
from pairakeet.coach.quota import load_coach_status
from pairakeet.coach.schemas import CoachAnswer, CoachHistoryPage, CoachQuestion, CoachStatus
from pairakeet.coach.service import answer_question, load_history_page
from pairakeet.dependencies import AppServices, DbSession
from pairakeet.schemas import MAX_SAFE_INTEGER
from pairakeet.sync.dependencies import OwnedJourney
from pairakeet.sync.journeys import get_usable_journey

HISTORY_PAGE_SIZE = 20

router = APIRouter(tags=["coach"])


@router.post("/coach")
async def ask_coach(
    question: CoachQuestion, user: CurrentUser, session: DbSession, services: AppServices
) -> CoachAnswer:
    """Answer for one of the day's questions. A failure or a `no_match` reply costs nothing."""
    model = services.language_model
    journey = await get_usable_journey(session, user.id, question.journey_id)
    exchange = await answer_question(session, model, user, journey, question)
    status = await load_coach_status(session, user, is_model_configured=model is not None)
    return CoachAnswer(exchange=exchange, status=status)


@router.get("/coach/status")
async def get_coach_status(
    user: CurrentUser, session: DbSession, services: AppServices
) -> CoachStatus:
    return await load_coach_status(session, user, services.language_model is not None)


@router.get("/journeys/{journeyId}/coach-history")
async def get_coach_history(
    journey: OwnedJourney,
    session: DbSession,
    before: Annotated[int | None, Query(ge=0, le=MAX_SAFE_INTEGER)] = None,
) -> CoachHistoryPage:
    return await load_history_page(session, journey.id, HISTORY_PAGE_SIZE, before)
