from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path

from pairakeet.auth.dependencies import CurrentUser
from pairakeet.dependencies import DbSession
from pairakeet.sync.journeys import get_owned_journey
from pairakeet.sync.models import Journey


async def get_path_journey(
    journey_id: Annotated[UUID, Path(alias="journeyId")], user: CurrentUser, session: DbSession
) -> Journey:
    """Return the journey in the path for reading, even if it is archived or read-only."""
    return await get_owned_journey(session, user.id, journey_id)


OwnedJourney = Annotated[Journey, Depends(get_path_journey)]
