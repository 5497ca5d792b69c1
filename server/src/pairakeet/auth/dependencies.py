from typing import Annotated
from zoneinfo import available_timezones

from fastapi import Depends, Request, WebSocket, WebSocketException
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.auth.sessions import Caller, authenticate_token
from pairakeet.dependencies import AppServices, DbSession, get_settings
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.users.models import User

TIME_ZONES = available_timezones()
UNAUTHORIZED_CLOSE_CODE = 4401

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_request(
    request: Request, credentials: BearerCredentials, session: DbSession
) -> Caller:
    if credentials is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The Authorization header has no bearer token")
    time_zone = request.headers.get("X-Time-Zone")
    return await _authenticate_connection(request, session, credentials.credentials, time_zone)


async def authenticate_socket(websocket: WebSocket, services: AppServices) -> Caller:
    """Authenticate a handshake without holding a database connection for the socket's life."""
    _, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    time_zone = websocket.query_params.get("timeZone")
    try:
        async with services.database.create_session() as session:
            return await _authenticate_connection(websocket, session, token, time_zone)
    except ApiError as error:
        # A client can read a close code and its reason, but not a refused handshake's status.
        await websocket.accept()
        raise WebSocketException(UNAUTHORIZED_CLOSE_CODE, error.code) from error


async def _authenticate_connection(
    connection: HTTPConnection, session: AsyncSession, token: str, time_zone: str | None
) -> Caller:
    caller = await authenticate_token(session, await get_settings(connection), token)
    if time_zone in TIME_ZONES and time_zone != caller.user.time_zone:
        await session.execute(
            update(User).where(User.id == caller.user.id).values(time_zone=time_zone)
        )
        # Committing now keeps this row lock out of the lock order of the route.
        await session.commit()
    return caller


CurrentCaller = Annotated[Caller, Depends(authenticate_request)]
SocketCaller = Annotated[Caller, Depends(authenticate_socket)]


async def get_current_user(caller: CurrentCaller) -> User:
    return caller.user


CurrentUser = Annotated[User, Depends(get_current_user)]
