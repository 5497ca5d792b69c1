"""Reads the daily usage counters. A day follows the user's time zone."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from pairakeet.billing.models import UsageCounter
from pairakeet.clock import get_local_date
from pairakeet.users.models import User


async def get_remaining_usage(
    session: AsyncSession, user: User, counter: InstrumentedAttribute[int], daily_limit: int
) -> int:
    """Return how much of `daily_limit` is left today, for a `counter` column of `UsageCounter`."""
    used_amount = await session.scalar(
        select(counter).where(
            UsageCounter.user_id == user.id, UsageCounter.date == get_local_date(user.time_zone)
        )
    )
    return max(0, daily_limit - (used_amount or 0))
