"""Fixed-window counters in PostgreSQL, shared by all workers."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from pairakeet.clock import get_now
from pairakeet.database import Base
from pairakeet.errors import ApiError, ErrorCode


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    async def count_attempt(self, session: AsyncSession, subject: str) -> None:
        """Count one attempt of `subject`, or raise a 429 when it has none left.

        The count is part of the transaction of `session`: to count an attempt that ends in an
        `ApiError`, commit before raising it.
        """
        now = get_now()
        is_expired = RateLimitCounter.expires_at <= now
        result = await session.execute(
            insert(RateLimitCounter)
            .values(key=self._get_key(subject), attempt_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "attempt_count": case(
                        (is_expired, 1), else_=RateLimitCounter.attempt_count + 1
                    ),
                    "expires_at": case(
                        (is_expired, now + self.window), else_=RateLimitCounter.expires_at
                    ),
                },
            )
            .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
        )
        attempt_count, expires_at = result.one()
        if attempt_count > self.max_attempts:
            message = f"Rate limit {self.name} allows {self.max_attempts} attempts per window"
            raise ApiError(429, ErrorCode.RATE_LIMITED, message, resets_at=expires_at)

    async def refund_attempt(self, session: AsyncSession, subject: str) -> None:
        """Undo `count_attempt`, for limits that count only failures."""
        await session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == self._get_key(subject))
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )

    def _get_key(self, subject: str) -> str:
        # A subject is an e-mail address, a client address or a user id: none is stored as text.
        return f"{self.name}:{sha256(subject.encode()).hexdigest()}"
