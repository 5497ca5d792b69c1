import asyncio
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.coach.model_coach import answer_with_model
from pairakeet.coach.models import CoachMessage
from pairakeet.coach.phrasebook_coach import answer_from_phrasebook
from pairakeet.coach.quota import reserve_question
from pairakeet.coach.schemas import (
    CoachExchange,
    CoachHistoryPage,
    CoachQuestion,
    CoachReply,
    NoMatchReply,
)
from pairakeet.integrations.language_model import LanguageModel
from pairakeet.lessons.learner import Learner
from pairakeet.sync.models import Journey
from pairakeet.users.models import User

CONTEXT_EXCHANGE_COUNT = 6


async def answer_question(
    session: AsyncSession,
    model: LanguageModel | None,
    user: User,
    journey: Journey,
    question: CoachQuestion,
) -> CoachExchange:
    message_key = (journey.id, question.message_id)
    if await session.get(CoachMessage, message_key) is None:
        history = await load_history_page(session, journey.id, CONTEXT_EXCHANGE_COUNT, before=None)
        async with reserve_question(session, user) as reservation:
            reply = await create_reply(model, user, journey, question.text, history.exchanges)
            is_inserted = await insert_message(session, question, reply)
            reservation.is_charged = is_inserted and not isinstance(reply, NoMatchReply)
    return CoachExchange.model_validate(await session.get_one(CoachMessage, message_key))


async def create_reply(
    model: LanguageModel | None,
    user: User,
    journey: Journey,
    text: str,
    newest_exchanges: list[CoachExchange],
) -> CoachReply:
    learner = Learner.model_validate(journey)
    if model is not None:
        return await answer_with_model(model, text, learner, newest_exchanges[::-1])
    previous_reply = newest_exchanges[0].reply if newest_exchanges else None
    # The first question in a language builds its index, which would stall the event loop.
    return await asyncio.to_thread(
        answer_from_phrasebook, text, learner, user.ui_locale, previous_reply
    )


async def insert_message(session: AsyncSession, question: CoachQuestion, reply: CoachReply) -> bool:
    """Return False when a concurrent retry of `question` has already stored its reply."""
    inserted_id = await session.scalar(
        insert(CoachMessage)
        .values(
            journey_id=question.journey_id,
            id=question.message_id,
            text=question.text,
            reply=reply.model_dump(),
        )
        .on_conflict_do_nothing()
        .returning(CoachMessage.id)
    )
    return inserted_id is not None


async def load_history_page(
    session: AsyncSession, journey_id: UUID, page_size: int, before: int | None
) -> CoachHistoryPage:
    statement = (
        select(CoachMessage)
        .filter_by(journey_id=journey_id)
        .order_by(CoachMessage.sequence_number.desc())
        .limit(page_size + 1)
    )
    if before is not None:
        statement = statement.where(CoachMessage.sequence_number < before)
    messages = (await session.scalars(statement)).all()
    return CoachHistoryPage(
        exchanges=[CoachExchange.model_validate(message) for message in messages[:page_size]],
        has_more=len(messages) > page_size,
    )
