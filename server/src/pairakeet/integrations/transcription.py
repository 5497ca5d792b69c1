"""Client for speech recognition behind the OpenAI-compatible transcriptions protocol."""

import re
from typing import Protocol

from pydantic import BaseModel

from pairakeet.integrations.openai_client import (
    create_openai_client,
    get_secret_text,
    translate_request_errors,
)
from pairakeet.settings import Settings

TRANSCRIPTION_TIMEOUT_SECONDS = 20
# Whisper describes sounds that are not speech, as in "[BLANK_AUDIO]" or "(door closes)".
SOUND_ANNOTATION_PATTERN = re.compile(r"\[[^]]*]|[(（][^)）]*[)）]")


class TranscriptionError(Exception):
    """The transcription server returned no usable reply. A retry may succeed."""


class TranscriptionTimeoutError(TranscriptionError):
    """The transcription server did not finish its reply in time."""


class Transcriber(Protocol):
    async def transcribe_audio(self, wav: bytes, language_code: str, previous_text: str) -> str:
        """Return the words in `wav`, which may be none, or raise `TranscriptionError`.

        `previous_text` is the line that the recording answers. It sets the topic and the script.
        """
        ...


class Transcription(BaseModel):
    text: str


class OpenAiCompatibleTranscriber:
    def __init__(
        self,
        base_url: str,
        model_name: str,
        api_key: str | None = None,
        timeout_seconds: float = TRANSCRIPTION_TIMEOUT_SECONDS,
    ) -> None:
        self._client = create_openai_client(base_url, api_key)
        self._model_name = model_name
        self._timeout_seconds = timeout_seconds

    async def transcribe_audio(self, wav: bytes, language_code: str, previous_text: str) -> str:
        async with translate_request_errors(
            self._timeout_seconds, TranscriptionError, TranscriptionTimeoutError
        ):
            response = await self._client.audio.transcriptions.with_raw_response.create(
                model=self._model_name,
                file=("utterance.wav", wav, "audio/wav"),
                language=language_code,
                prompt=previous_text,
                response_format="json",
            )
            transcription = Transcription.model_validate_json(response.http_response.content)
        return " ".join(SOUND_ANNOTATION_PATTERN.sub("", transcription.text).split())


def create_transcriber(settings: Settings) -> Transcriber | None:
    if settings.transcription_base_url is None:
        return None
    return OpenAiCompatibleTranscriber(
        str(settings.transcription_base_url),
        settings.transcription_model_name,
        get_secret_text(settings.transcription_api_key),
    )
