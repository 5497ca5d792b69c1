from fastapi import APIRouter
from sqlalchemy import select

from pairakeet.dependencies import DbSession

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live", status_code=204)
async def check_liveness() -> None:
    """The process answers requests."""


@router.get("/ready", status_code=204)
async def check_readiness(session: DbSession) -> None:
    """PostgreSQL answers. The API keeps serving without Redis, mail and the file store."""
    await session.execute(select(1))
