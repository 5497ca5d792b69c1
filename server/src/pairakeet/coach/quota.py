"""The daily quota of coach questions. A day follows the user's time zone."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.billing.models import UsageCounter
from pairakeet.billing.service import get_entitlement
from pairakeet.billing.usage import get_remaining_usage
from pairakeet.clock import get_local_date, get_next_midnight
from pairakeet.coach.schemas import CoachStatus
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.rate_limits import RateLimit
from pairakeet.users.models import User

# Failures and unmatched questions are refunded, so this limit bounds the work that they cause.
QUESTION_RATE_LIMIT = RateLimit("coach_question", 400, timedelta(hours=1))


@dataclass
class Reservation:
    is_charged: bool = False


async def load_coach_status(
    session: AsyncSession, user: User, is_model_configured: bool
) -> CoachStatus:
    question_limit = await get_question_limit(session, user.id)
    remaining_questions = await get_remaining_usage(
        session, user, UsageCounter.coach_questions, question_limit
    )
    return CoachStatus(
        is_model_configured=is_model_configured,
        question_limit=question_limit,
        remaining_questions=remaining_questions,
        resets_at=get_next_midnight(user.time_zone),
    )


@asynccontextmanager
async def reserve_question(session: AsyncSession, user: User) -> AsyncIterator[Reservation]:
    """Take one of today's questions or raise a 429, and refund it unless `is_charged` is set.

    The reservation is committed on entry, so `session` holds no connection until the block's
    next statement: call the model first.
    """
    user_id, quota_date = user.id, get_local_date(user.time_zone)
    await QUESTION_RATE_LIMIT.count_attempt(session, str(user_id))
    question_limit = await get_question_limit(session, user_id)
    used_count = await session.scalar(
        insert(UsageCounter)
        .values(user_id=user_id, date=quota_date, coach_questions=1)
        .on_conflict_do_update(
            index_elements=[UsageCounter.user_id, UsageCounter.date],
            set_={"coach_questions": UsageCounter.coach_questions + 1},
            where=UsageCounter.coach_questions < question_limit,
        )
        .returning(UsageCounter.coach_questions)
    )
    if used_count is None:
        message = f"All {question_limit} coach questions of {quota_date} are used"
        reset_time = get_next_midnight(user.time_zone)
        raise ApiError(429, ErrorCode.COACH_QUOTA_EXCEEDED, message, resets_at=reset_time)
    await session.commit()

    reservation = Reservation()
    try:
        yield reservation
    except (Exception, asyncio.CancelledError):
        # A shutdown cancels the requests that outlast its timeout.
        await session.rollback()
        await refund_question(session, user_id, quota_date)
        raise
    if not reservation.is_charged:
        await refund_question(session, user_id, quota_date)


async def refund_question(session: AsyncSession, user_id: UUID, quota_date: date) -> None:
    await session.execute(
        update(UsageCounter)
        .filter_by(user_id=user_id, date=quota_date)
        .values(coach_questions=UsageCounter.coach_questions - 1)
    )
    await session.commit()


async def get_question_limit(session: AsyncSession, user_id: UUID) -> int:
    return (await get_entitlement(session, user_id)).limits.coach_questions_per_day
