import asyncio
from contextlib import suppress
from typing import Annotated, cast

from fastapi import APIRouter, Query, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from pairakeet.auth.dependencies import UNAUTHORIZED_CLOSE_CODE, CurrentUser, SocketCaller
from pairakeet.clock import get_next_midnight
from pairakeet.dependencies import AppServices, DbSession
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.languages import LanguageTag
from pairakeet.realtime.dependencies import AppEventHub
from pairakeet.realtime.events import Event
from pairakeet.voice.access import check_access
from pairakeet.voice.conversation import Conversation, create_conversation
from pairakeet.voice.quota import get_remaining_seconds
from pairakeet.voice.scenarios import SCENARIOS
from pairakeet.voice.schemas import (
    VoiceProtocol,
    VoiceScenario,
    VoiceServerMessage,
    VoiceStartMessage,
    VoiceStatus,
)

REFUSED_CLOSE_CODE = 4400
START_TIMEOUT_SECONDS = 10
# Premium can also expire, for which no event is sent.
ACCESS_CHECK_INTERVAL_SECONDS = 30

router = APIRouter(prefix="/voice", tags=["voice"])


@router.get("/status")
async def get_voice_status(
    target_lang: Annotated[LanguageTag, Query(alias="targetLang")],
    user: CurrentUser,
    session: DbSession,
    services: AppServices,
) -> VoiceStatus:
    voice = services.voice
    return VoiceStatus(
        is_configured=voice is not None,
        is_language_supported=bool(voice and voice.get_transcription_code(target_lang)),
        remaining_seconds=await get_remaining_seconds(session, user),
        resets_at=get_next_midnight(user.time_zone),
        scenarios=[
            VoiceScenario(situation_id=situation_id, characters=list(scenario.characters))
            for situation_id, scenario in SCENARIOS.items()
        ],
    )


@router.get("")
async def describe_voice_socket(_: CurrentUser) -> VoiceProtocol:
    """A WebSocket for one conversation. A refusal closes it with an `ErrorCode` as the reason."""
    raise ApiError(426, ErrorCode.INVALID_REQUEST, "This path only accepts a WebSocket handshake")


@router.websocket("")
async def hold_conversation(
    websocket: WebSocket, caller: SocketCaller, hub: AppEventHub, services: AppServices
) -> None:
    async def send_message(message: VoiceServerMessage) -> None:
        await websocket.send_text(message.model_dump_json())

    await websocket.accept()
    with (
        suppress(WebSocketDisconnect),
        hub.subscribe(caller.user.id, caller.auth_session_id) as events,
    ):
        try:
            start = await _receive_start(websocket)
            conversation = await create_conversation(services, caller, start, send_message)
            await _run_conversation(websocket, conversation, events)
            await websocket.close()
        except ApiError as error:
            code = UNAUTHORIZED_CLOSE_CODE if error.status_code == 401 else REFUSED_CLOSE_CODE
            await websocket.close(code, error.code)


async def _run_conversation(
    websocket: WebSocket, conversation: Conversation, events: asyncio.Queue[Event]
) -> None:
    """Run until the scene ends. A disconnect or a loss of access cancels the turn in progress."""
    recordings = asyncio.Queue[bytes](maxsize=1)
    tasks = [
        asyncio.create_task(_receive_recordings(websocket, recordings)),
        asyncio.create_task(_take_turns(conversation, recordings)),
        asyncio.create_task(_watch_access(conversation, events)),
    ]
    try:
        await next(asyncio.as_completed(tasks))
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def _take_turns(conversation: Conversation, recordings: asyncio.Queue[bytes]) -> None:
    await conversation.open_scene()
    while not conversation.is_finished:
        await conversation.answer_utterance(await recordings.get())


async def _watch_access(conversation: Conversation, events: asyncio.Queue[Event]) -> None:
    while True:
        with suppress(TimeoutError):
            async with asyncio.timeout(ACCESS_CHECK_INTERVAL_SECONDS):
                await events.get()
        async with conversation.database.create_session() as session:
            await check_access(session, conversation.caller, conversation.id)


async def _receive_start(websocket: WebSocket) -> VoiceStartMessage:
    try:
        async with asyncio.timeout(START_TIMEOUT_SECONDS):
            return VoiceStartMessage.model_validate_json(await _receive_frame(websocket))
    except (TimeoutError, ValidationError) as error:
        raise ApiError(422, ErrorCode.INVALID_REQUEST, "Expected a start message") from error


async def _receive_recordings(websocket: WebSocket, recordings: asyncio.Queue[bytes]) -> None:
    while True:
        frame = await _receive_frame(websocket)
        if isinstance(frame, str) or recordings.full():
            raise ApiError(422, ErrorCode.INVALID_REQUEST, "Expected one recording at a time")
        recordings.put_nowait(frame)


async def _receive_frame(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return cast(str | bytes, message.get("text") or message.get("bytes") or b"")
