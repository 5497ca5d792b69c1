from sqlalchemy import delete

from pairakeet.auth.models import AuthorizationCode, AuthSession, EmailCode
from pairakeet.clock import get_now
from pairakeet.jobs.base import Job, JobContext
from pairakeet.rate_limits import RateLimitCounter


class DeleteExpiredRows(Job):
    """Removes expired sign-in codes, sessions and rate-limit counters."""

    async def run(self, context: JobContext) -> None:
        for model in (EmailCode, AuthorizationCode, AuthSession, RateLimitCounter):
            async with context.database.create_session.begin() as session:
                await session.execute(delete(model).where(model.expires_at <= get_now()))
