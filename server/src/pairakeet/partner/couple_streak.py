from collections.abc import Iterable
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import CompoundSelect, intersect, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.clock import get_local_date
from pairakeet.partner.models import PartnerItem
from pairakeet.sync.models import PracticeSession
from pairakeet.users.models import User

ONE_DAY = timedelta(days=1)


async def get_couple_streak(session: AsyncSession, couple: list[User], linked_at: datetime) -> int:
    """Count the consecutive days since `linked_at` on which both practised or sent an item."""
    shared_dates = await session.scalars(
        intersect(*(_select_active_dates(user, linked_at) for user in couple))
    )
    # A day is missed only once it has ended for the partner who is further west.
    today = min(get_local_date(user.time_zone) for user in couple)
    return _count_streak_days(shared_dates, today)


def _select_active_dates(user: User, linked_at: datetime) -> CompoundSelect[date]:
    first_date = linked_at.astimezone(ZoneInfo(user.time_zone)).date()
    return union(
        select(PracticeSession.local_date).where(
            PracticeSession.user_id == user.id, PracticeSession.local_date >= first_date
        ),
        select(PartnerItem.local_date).where(
            PartnerItem.sender_id == user.id, PartnerItem.local_date >= first_date
        ),
    )


def _count_streak_days(dates: Iterable[date], today: date) -> int:
    active_dates = set(dates)
    last_date = today if today in active_dates else today - ONE_DAY
    day_count = 0
    while last_date - day_count * ONE_DAY in active_dates:
        day_count += 1
    return day_count
