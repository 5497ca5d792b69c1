"""Real recordings pass through the production clients to local transcription and speech servers."""

import io
import wave
from base64 import b64decode

import pytest
from fastapi import Response
from fastapi.responses import JSONResponse

from pairakeet.integrations.transcription import OpenAiCompatibleTranscriber
from pairakeet.recordings.audio import MAX_AUDIO_BYTES, decode_audio
from tests.audio_clips import encode_tone
from tests.voice.client import MODEL_TURN, get_used_seconds


@pytest.mark.parametrize(("container_format", "codec"), [("ipod", "aac"), ("webm", "libopus")])
async def test_a_recording_reaches_the_transcriber_as_16_khz_mono_wav(
    conversation, audio_server, container_format, codec
):
    await conversation.send_utterance(encode_tone(2, container_format, codec))

    with wave.open(io.BytesIO(audio_server.transcription_forms[0]["file"])) as wav:
        assert (wav.getframerate(), wav.getnchannels()) == (16_000, 1)
        assert wav.getnframes() == pytest.approx(32_000, rel=0.02)


async def test_a_transcription_request_names_the_model_language_and_previous_line(
    conversation, audio_server
):
    await conversation.send_utterance()

    form = audio_server.transcription_forms[0]
    assert (form["model"], form["language"]) == ("test-transcriber", "ja")
    assert form["prompt"] == MODEL_TURN["line"]
    assert audio_server.request_headers[0]["Authorization"] == "Bearer transcription-key"


async def test_the_learners_words_arrive_while_the_reply_is_pending(conversation, model_server):
    model_server.can_respond.clear()

    await conversation.socket.send(encode_tone())

    assert await conversation.receive_message() == {"type": "heard", "text": "おいしいです"}


@pytest.mark.parametrize(
    ("recording", "expected_code"),
    [
        pytest.param(b"not audio" * 100, "audio_invalid", id="undecodable"),
        pytest.param(encode_tone(32, "wav", "pcm_u8"), "audio_too_long", id="32 seconds"),
        pytest.param(bytes(MAX_AUDIO_BYTES + 1), "audio_too_long", id="too many bytes"),
        pytest.param(encode_tone(amplitude=20), "voice_no_speech", id="silent"),
    ],
)
async def test_an_unusable_recording_is_refused_without_a_request_or_a_charge(
    conversation, account, audio_server, recording, expected_code
):
    assert await conversation.send_utterance(recording) == {
        "type": "turn_failed",
        "code": expected_code,
    }
    assert audio_server.transcription_forms == []
    assert await get_used_seconds(account) == 0


@pytest.mark.parametrize(
    ("response", "expected_code"),
    [
        pytest.param(JSONResponse({"text": " [BLANK_AUDIO] …"}), "voice_no_speech", id="no words"),
        pytest.param(Response("Loading", 503), "voice_unavailable", id="status 503"),
        pytest.param(Response("<html>"), "voice_unavailable", id="not JSON"),
    ],
)
async def test_a_failed_transcription_costs_nothing(
    conversation, account, audio_server, response, expected_code
):
    audio_server.transcription_response = response

    assert await conversation.send_utterance() == {"type": "turn_failed", "code": expected_code}
    assert await get_used_seconds(account) == 0


async def test_a_transcription_timeout_costs_nothing(
    connect_voice, services, account, audio_server
):
    services.voice.transcriber = OpenAiCompatibleTranscriber(
        audio_server.base_url, "test-transcriber", timeout_seconds=0.05
    )
    audio_server.can_respond.clear()
    conversation = await connect_voice()
    await conversation.receive_opening()

    assert await conversation.send_utterance() == {"type": "turn_failed", "code": "voice_timeout"}
    assert await get_used_seconds(account) == 0


async def test_the_conversation_continues_after_a_failed_turn(conversation):
    await conversation.send_utterance(b"not audio")

    assert (await conversation.send_utterance())["type"] == "turn"


async def test_a_line_is_spoken_with_the_voice_of_its_language(connect_voice, audio_server):
    opening = await (await connect_voice()).receive_opening()

    assert audio_server.speech_bodies == [
        {
            "model": "test-speaker",
            "voice": "test-voice",
            "input": MODEL_TURN["line"],
            "response_format": "wav",
        }
    ]
    speech = decode_audio(b64decode(opening["speech"]), 16_000)
    assert speech.duration_seconds == pytest.approx(1.5, abs=0.1)


@pytest.mark.parametrize("overrides", [{"speech_base_url": None}, {"speech_voices": {"fr": "a"}}])
async def test_a_line_has_no_speech_without_a_voice_for_its_language(
    connect_voice, configure_voice, audio_server, overrides
):
    configure_voice(**overrides)

    assert (await (await connect_voice()).receive_opening())["speech"] is None
    assert audio_server.speech_bodies == []


@pytest.mark.parametrize("response", [Response("Error", 500), Response("not audio")])
async def test_a_line_arrives_without_speech_when_synthesis_fails(
    conversation, audio_server, response
):
    audio_server.speech_response = response

    message = await conversation.send_utterance()

    assert (message["turn"]["line"]["target"], message["speech"]) == (MODEL_TURN["line"], None)


async def test_no_audio_reaches_the_file_store(conversation, storage_directory):
    await conversation.send_utterance()

    assert list(storage_directory.rglob("*")) == []
