from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from pairakeet.auth.dependencies import CurrentUser
from pairakeet.dependencies import DbSession
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.sync.models import Journey


async def get_owned_journey(
    journey_id: Annotated[UUID, Path(alias="journeyId")], user: CurrentUser, session: DbSession
) -> Journey:
    """Return the journey in the path for reading, even if it is archived or read-only."""
    journey = await session.get(Journey, journey_id)
    if journey is None or journey.user_id != user.id:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"Journey {journey_id} does not exist")
    return journey


OwnedJourney = Annotated[Journey, Depends(get_owned_journey)]
