"""The daily quota of speaking time. A day follows the user's time zone."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.billing.models import UsageCounter
from pairakeet.billing.service import get_entitlement
from pairakeet.billing.usage import get_remaining_usage
from pairakeet.clock import get_local_date
from pairakeet.users.models import User


async def get_remaining_seconds(session: AsyncSession, user: User) -> int:
    limits = (await get_entitlement(session, user.id)).limits
    return await get_remaining_usage(
        session, user, UsageCounter.voice_seconds, limits.voice_seconds_per_day
    )


async def charge_utterance(session: AsyncSession, user: User, duration_seconds: float) -> None:
    """Count `duration_seconds`, rounded to a whole second and at least 1."""
    seconds = max(1, round(duration_seconds))
    await session.execute(
        insert(UsageCounter)
        .values(user_id=user.id, date=get_local_date(user.time_zone), voice_seconds=seconds)
        .on_conflict_do_update(
            index_elements=[UsageCounter.user_id, UsageCounter.date],
            set_={"voice_seconds": UsageCounter.voice_seconds + seconds},
        )
    )
