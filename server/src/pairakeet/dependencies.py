from collections.abc import AsyncIterator
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.services import Services
from pairakeet.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


async def open_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    """Commit when the route returns, and roll back when it raises."""
    services = await get_services(connection)
    async with services.database.create_session() as session:
        yield session
        await session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# The function scope commits before the response is sent, so a 2xx always means "stored".
DbSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
