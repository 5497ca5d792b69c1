"""Which of a user's journeys their plan lets them add to."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.billing.schemas import PlanLimits
from pairakeet.billing.service import get_entitlement
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.schemas import EARLIEST_TIME
from pairakeet.sync.models import Journey


def is_journey_read_only(journey: Journey, journeys: Iterable[Journey], limits: PlanLimits) -> bool:
    """After a downgrade, the journeys that stay usable are those last kept, then the oldest."""
    if journey.status == "archived":
        return True
    ranked = sorted(
        (other for other in journeys if other.status == "active"),
        key=lambda other: (
            -(other.kept_at or EARLIEST_TIME).timestamp(),
            other.created_at,
            other.id,
        ),
    )
    return journey not in ranked[: limits.journeys]


async def load_journeys(session: AsyncSession, user_id: UUID) -> dict[UUID, Journey]:
    journeys = await session.scalars(select(Journey).where(Journey.user_id == user_id))
    return {journey.id: journey for journey in journeys}


async def get_owned_journey(session: AsyncSession, user_id: UUID, journey_id: UUID) -> Journey:
    journey = await session.get(Journey, journey_id)
    if journey is None or journey.user_id != user_id:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"Journey {journey_id} does not exist")
    return journey


async def get_usable_journey(session: AsyncSession, user_id: UUID, journey_id: UUID) -> Journey:
    journeys = await load_journeys(session, user_id)
    journey = await get_owned_journey(session, user_id, journey_id)
    limits = (await get_entitlement(session, user_id)).limits
    if is_journey_read_only(journey, journeys.values(), limits):
        message = f"Journey {journey_id} is archived or beyond the plan's limit"
        raise ApiError(403, ErrorCode.JOURNEY_READ_ONLY, message)
    return journey
