import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from pairakeet.auth.dependencies import UNAUTHORIZED_CLOSE_CODE, CurrentCaller, SocketCaller
from pairakeet.auth.models import AuthSession
from pairakeet.auth.sessions import Caller
from pairakeet.database import Database
from pairakeet.dependencies import AppServices
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.realtime.dependencies import AppEventHub
from pairakeet.realtime.events import Event, EventType

router = APIRouter(prefix="/events", tags=["realtime"])


@router.get("")
async def describe_event_socket(_: CurrentCaller) -> Event:
    """A WebSocket on which the server sends an `Event` per message, starting with `resync`."""
    raise ApiError(426, ErrorCode.INVALID_REQUEST, "This path only accepts a WebSocket handshake")


@router.websocket("")
async def stream_events(
    websocket: WebSocket, caller: SocketCaller, hub: AppEventHub, services: AppServices
) -> None:
    await websocket.accept()
    with hub.subscribe(caller.user.id, caller.auth_session_id) as events:
        events.put_nowait(Event(type=EventType.RESYNC))
        async with asyncio.TaskGroup() as tasks:
            forwarder = tasks.create_task(
                _forward_events(websocket, events, caller, services.database)
            )
            await _wait_until_disconnected(websocket)
            forwarder.cancel()


async def _forward_events(
    websocket: WebSocket, events: asyncio.Queue[Event], caller: Caller, database: Database
) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            event = await events.get()
            if await _is_session_revoked(event, caller, database):
                await websocket.close(UNAUTHORIZED_CLOSE_CODE)
                return
            if event.type is not EventType.VOICE_STARTED:
                await websocket.send_text(event.model_dump_json(exclude_none=True))


async def _is_session_revoked(event: Event, caller: Caller, database: Database) -> bool:
    if event.type is not EventType.RESYNC:
        return event.type is EventType.SESSION_REVOKED
    # The revocation may be among the missed events.
    async with database.create_session() as session:
        return await session.get(AuthSession, caller.auth_session_id) is None


async def _wait_until_disconnected(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
