"""Client for speech synthesis behind the OpenAI-compatible speech protocol."""

from collections.abc import Mapping
from typing import Protocol

from pairakeet.integrations.openai_client import (
    create_openai_client,
    get_secret_text,
    translate_request_errors,
)
from pairakeet.settings import Settings

# Short, because the device's voice can read the line instead.
SPEECH_TIMEOUT_SECONDS = 8


class SpeechError(Exception):
    """The speech server failed, or did not finish its reply in time."""


class SpeechSynthesizer(Protocol):
    async def synthesize_speech(self, text: str, language_tag: str) -> bytes | None:
        """Return WAV audio, or None without a voice for `language_tag`, or raise `SpeechError`."""
        ...


class OpenAiCompatibleSynthesizer:
    def __init__(
        self,
        base_url: str,
        model_name: str,
        voices_by_language: Mapping[str, str],
        api_key: str | None = None,
        timeout_seconds: float = SPEECH_TIMEOUT_SECONDS,
    ) -> None:
        self._client = create_openai_client(base_url, api_key)
        self._model_name = model_name
        self._voices_by_language = voices_by_language
        self._timeout_seconds = timeout_seconds

    async def synthesize_speech(self, text: str, language_tag: str) -> bytes | None:
        voice = self._voices_by_language.get(language_tag)
        if voice is None:
            return None
        async with translate_request_errors(self._timeout_seconds, SpeechError, SpeechError):
            response = await self._client.audio.speech.create(
                model=self._model_name, voice=voice, input=text, response_format="wav"
            )
        return response.content


def create_speech_synthesizer(settings: Settings) -> SpeechSynthesizer | None:
    if settings.speech_base_url is None:
        return None
    return OpenAiCompatibleSynthesizer(
        str(settings.speech_base_url),
        settings.speech_model_name,
        settings.speech_voices,
        get_secret_text(settings.speech_api_key),
    )
