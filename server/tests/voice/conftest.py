import json
from contextlib import AsyncExitStack, suppress

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from pairakeet.settings import Settings
from pairakeet.voice.services import create_voice_services
from tests.model_server import run_model_server
from tests.voice.audio_server import AudioServer
from tests.voice.client import MODEL_TURN, VoiceClient
from tests.workers import run_worker


@pytest.fixture
async def account(create_account):
    return await create_account(is_premium=True)


@pytest.fixture
async def audio_server():
    async with run_model_server(AudioServer) as server:
        yield server


@pytest.fixture
def configure_voice(settings, services, model_server, audio_server):
    """Builds the production voice services from settings that name the local servers."""

    def configure(**overrides):
        voice_settings = {
            "model_base_url": model_server.base_url,
            "transcription_base_url": audio_server.base_url,
            "transcription_model_name": "test-transcriber",
            "transcription_api_key": "transcription-key",
            "speech_base_url": audio_server.base_url,
            "speech_model_name": "test-speaker",
            "speech_voices": {"ja": "test-voice"},
        }
        services.voice = create_voice_services(
            Settings(**dict(settings) | voice_settings | overrides)
        )

    model_server.add_reply(MODEL_TURN)
    configure()
    return configure


@pytest.fixture
async def connect_voice(settings, services, configure_voice, account, journey_id):
    """Sends the start message. Each socket gets a worker of its own, with the current services."""
    async with AsyncExitStack() as stack:

        async def start_conversation(token=account.token, **start_fields):
            address = await stack.enter_async_context(run_worker(settings, services))
            headers = {"Authorization": f"Bearer {token}"}
            socket = await stack.enter_async_context(
                connect(f"ws://{address}/voice", additional_headers=headers, proxy=None)
            )
            start = {
                "type": "start",
                "journeyId": journey_id,
                "situationId": "dinner-parents",
                "transcript": [],
            }
            with suppress(ConnectionClosed):
                await socket.send(json.dumps(start | start_fields))
            return VoiceClient(socket)

        yield start_conversation


@pytest.fixture
async def conversation(connect_voice):
    """A conversation in which the coach has said the opening line."""
    client = await connect_voice()
    await client.receive_opening()
    return client
