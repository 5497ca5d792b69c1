"""Converts between the app's audio and the model servers'. Nothing is written to disk."""

import asyncio
from array import array
from base64 import b64encode

import structlog

from pairakeet.integrations.speech import SpeechError, SpeechSynthesizer
from pairakeet.recordings.audio import (
    MAX_AUDIO_BYTES,
    AudioTooLongError,
    DecodedAudio,
    InvalidAudioError,
    decode_audio,
    encode_mp3,
)

# The only rate that whisper.cpp accepts by default.
TRANSCRIPTION_SAMPLE_RATE = 16_000
SPEECH_SAMPLE_RATE = 24_000
# About -44 dBFS, which is below a whisper at arm's length.
MIN_SPEECH_AMPLITUDE = 200

logger = structlog.get_logger()


class NoSpeechError(Exception):
    """The recording is silent, or no words were recognized in it."""


def decode_utterance(data: bytes) -> DecodedAudio:
    """Blocks. Silence is refused here because Whisper invents words for it."""
    if len(data) > MAX_AUDIO_BYTES:
        raise AudioTooLongError(f"data exceeds {MAX_AUDIO_BYTES} bytes")
    audio = decode_audio(data, TRANSCRIPTION_SAMPLE_RATE)
    if max(array("h", audio.pcm)) < MIN_SPEECH_AMPLITUDE:
        raise NoSpeechError(f"no sample reaches the amplitude {MIN_SPEECH_AMPLITUDE}")
    return audio


async def synthesize_line(
    synthesizer: SpeechSynthesizer, text: str, language_tag: str
) -> str | None:
    """Return `text` as base64 MP3, or None when the device's voice has to read it."""
    try:
        wav = await synthesizer.synthesize_speech(text, language_tag)
        return None if wav is None else await asyncio.to_thread(_compress_speech, wav)
    except (SpeechError, InvalidAudioError, AudioTooLongError) as error:
        logger.warning("speech_synthesis_failed", reason=str(error))
        return None


def _compress_speech(wav: bytes) -> str:
    return b64encode(encode_mp3(decode_audio(wav, SPEECH_SAMPLE_RATE))).decode()
