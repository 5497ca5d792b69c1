"""One conversation. It lives in memory: neither its audio nor its text is stored."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from uuid import UUID, uuid4

import structlog

from pairakeet.auth.sessions import Caller
from pairakeet.database import Database
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.integrations.language_model import LanguageModelError, LanguageModelTimeoutError
from pairakeet.integrations.transcription import TranscriptionError, TranscriptionTimeoutError
from pairakeet.lessons.learner import Learner
from pairakeet.lessons.phrasebook_data import SituationId
from pairakeet.recordings.audio import (
    AudioTooLongError,
    DecodedAudio,
    InvalidAudioError,
    encode_wav,
)
from pairakeet.services import Services
from pairakeet.sync.journeys import get_usable_journey
from pairakeet.voice.access import admit_turn, claim_conversation
from pairakeet.voice.audio import NoSpeechError, decode_utterance, synthesize_line
from pairakeet.voice.coach import count_replies, get_spoken_characters
from pairakeet.voice.quota import charge_utterance, get_remaining_seconds
from pairakeet.voice.schemas import (
    MAX_REPLY_COUNT,
    MAX_UTTERANCE_LENGTH,
    TranscriptEntry,
    VoiceHeardMessage,
    VoiceReadyMessage,
    VoiceServerMessage,
    VoiceStartMessage,
    VoiceTurnFailedMessage,
    VoiceTurnMessage,
)
from pairakeet.voice.services import VoiceServices

TURN_ERROR_CODES: dict[type[Exception], ErrorCode] = {
    InvalidAudioError: ErrorCode.AUDIO_INVALID,
    AudioTooLongError: ErrorCode.AUDIO_TOO_LONG,
    NoSpeechError: ErrorCode.VOICE_NO_SPEECH,
    TranscriptionTimeoutError: ErrorCode.VOICE_TIMEOUT,
    LanguageModelTimeoutError: ErrorCode.VOICE_TIMEOUT,
    TranscriptionError: ErrorCode.VOICE_UNAVAILABLE,
    LanguageModelError: ErrorCode.VOICE_UNAVAILABLE,
}

SendMessage = Callable[[VoiceServerMessage], Awaitable[None]]

logger = structlog.get_logger()


@dataclass
class Conversation:
    id: UUID
    caller: Caller
    database: Database
    voice: VoiceServices
    send_message: SendMessage
    learner: Learner
    transcription_code: str
    situation_id: SituationId
    transcript: list[TranscriptEntry]
    is_finished: bool = False

    async def open_scene(self) -> None:
        """Report readiness and, unless the conversation resumes, say the opening line."""
        async with self.database.create_session() as session:
            remaining_seconds = await get_remaining_seconds(session, self.caller.user)
        await self.send_message(
            VoiceReadyMessage(type="ready", remaining_seconds=remaining_seconds)
        )
        if self.transcript:
            return
        try:
            await self._send_turn([], charged_audio=None)
        except LanguageModelError as error:
            raise ApiError(502, report_turn_error(error), "The opening failed") from error

    async def answer_utterance(self, recording: bytes) -> None:
        async with self.database.create_session.begin() as session:
            await admit_turn(session, self.caller, self.id)
        try:
            audio = await asyncio.to_thread(decode_utterance, recording)
            text = await self._transcribe_audio(audio)
            await self.send_message(VoiceHeardMessage(type="heard", text=text))
            entry = TranscriptEntry(speaker="learner", text=text)
            await self._send_turn([*self.transcript, entry], charged_audio=audio)
        except tuple(TURN_ERROR_CODES) as error:
            code = report_turn_error(error)
            await self.send_message(VoiceTurnFailedMessage(type="turn_failed", code=code))

    async def _transcribe_audio(self, audio: DecodedAudio) -> str:
        text = await self.voice.transcriber.transcribe_audio(
            encode_wav(audio), self.transcription_code, self.transcript[-1].text
        )
        text = text.replace("\x00", "")[:MAX_UTTERANCE_LENGTH]
        if not get_spoken_characters(text):
            raise NoSpeechError("the transcription has no words")
        return text

    async def _send_turn(
        self, transcript: list[TranscriptEntry], charged_audio: DecodedAudio | None
    ) -> None:
        turn = await self.voice.coach.write_turn(self.learner, self.situation_id, transcript)
        turn.is_final = turn.is_final or count_replies(transcript) >= MAX_REPLY_COUNT
        speech = None
        if self.voice.synthesizer:
            speech = await synthesize_line(
                self.voice.synthesizer, turn.line.target, self.learner.target_lang
            )

        # The charge comes last, so a turn that fails or is abandoned needs no refund.
        async with self.database.create_session.begin() as session:
            if charged_audio:
                await charge_utterance(session, self.caller.user, charged_audio.duration_seconds)
            remaining_seconds = await get_remaining_seconds(session, self.caller.user)

        entry = TranscriptEntry(speaker=turn.character, text=turn.line.target)
        self.transcript = [*transcript, entry]
        self.is_finished = turn.is_final
        await self.send_message(
            VoiceTurnMessage(
                type="turn", turn=turn, speech=speech, remaining_seconds=remaining_seconds
            )
        )


async def create_conversation(
    services: Services, caller: Caller, start: VoiceStartMessage, send_message: SendMessage
) -> Conversation:
    """Raise an `ApiError` if it cannot start, which leaves the user's other conversation alone."""
    if services.voice is None:
        message = "TRANSCRIPTION_BASE_URL and MODEL_BASE_URL are not both set"
        raise ApiError(409, ErrorCode.VOICE_NOT_CONFIGURED, message)

    conversation_id = uuid4()
    async with services.database.create_session.begin() as session:
        await claim_conversation(session, caller.user.id, conversation_id)
        await admit_turn(session, caller, conversation_id)
        journey = await get_usable_journey(session, caller.user.id, start.journey_id)
        transcription_code = services.voice.get_transcription_code(journey.target_lang)
        if transcription_code is None:
            message = f"No conversation is possible in {journey.target_lang}"
            raise ApiError(422, ErrorCode.VOICE_LANGUAGE_UNSUPPORTED, message)

    return Conversation(
        id=conversation_id,
        caller=caller,
        database=services.database,
        voice=services.voice,
        send_message=send_message,
        learner=Learner.model_validate(journey),
        transcription_code=transcription_code,
        situation_id=start.situation_id,
        transcript=start.transcript,
    )


def report_turn_error(error: Exception) -> ErrorCode:
    """Log `error`, and return the code that the app shows for it."""
    code = TURN_ERROR_CODES[type(error)]
    logger.warning("voice_turn_failed", code=code, source=type(error).__name__, reason=str(error))
    return code
