from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pairakeet.errors import ErrorCode
from pairakeet.lessons.phrasebook_data import SituationId
from pairakeet.schemas import CamelModel, NonBlankText, PhraseDetailText, PhraseText, Timestamp

MAX_REPLY_COUNT = 30
MAX_UTTERANCE_LENGTH = 1000

Character = Literal["partner", "mother", "father", "waiter"]
UtteranceText = Annotated[NonBlankText, Field(max_length=MAX_UTTERANCE_LENGTH)]


class VoiceScenario(CamelModel):
    situation_id: SituationId
    characters: list[Character]
    """Whom the coach plays. The first one opens the conversation."""


class VoiceStatus(CamelModel):
    is_configured: bool
    is_language_supported: bool
    remaining_seconds: int
    resets_at: Timestamp
    scenarios: list[VoiceScenario]


class VoiceLine(CamelModel):
    """Words in the target language. Every field fits the limits of a saved phrase."""

    target: PhraseText
    romanization: PhraseDetailText | None
    meaning: PhraseText


class VoiceCorrection(VoiceLine):
    note: PhraseDetailText | None


class CoachTurn(CamelModel):
    character: Character
    line: VoiceLine
    correction: VoiceCorrection | None
    """A better wording of the utterance that this turn answers."""
    hint: VoiceLine | None
    """What the learner could say next."""
    is_final: bool


class TranscriptEntry(CamelModel):
    speaker: Character | Literal["learner"]
    text: UtteranceText


class VoiceStartMessage(CamelModel):
    """The app's first message. Each later one is binary: the recording of one utterance."""

    type: Literal["start"]
    journey_id: UUID
    situation_id: SituationId
    transcript: list[TranscriptEntry] = Field(max_length=2 * MAX_REPLY_COUNT)
    """Empty for a new conversation. Otherwise the conversation resumes, without an opening."""


class VoiceReadyMessage(CamelModel):
    type: Literal["ready"]
    remaining_seconds: int


class VoiceHeardMessage(CamelModel):
    """The text of the latest utterance. A `turn` or a `turn_failed` follows."""

    type: Literal["heard"]
    text: UtteranceText


class VoiceTurnMessage(CamelModel):
    type: Literal["turn"]
    turn: CoachTurn
    speech: str | None
    """The line as base64 MP3. Without it, the device's voice reads the line."""
    remaining_seconds: int


class VoiceTurnFailedMessage(CamelModel):
    """The utterance is not part of the conversation and cost nothing. The socket stays open."""

    type: Literal["turn_failed"]
    code: ErrorCode


VoiceServerMessage = (
    VoiceReadyMessage | VoiceHeardMessage | VoiceTurnMessage | VoiceTurnFailedMessage
)


class VoiceProtocol(CamelModel):
    """Puts the socket's text messages into the OpenAPI document. It is never sent."""

    client_message: VoiceStartMessage
    server_message: VoiceServerMessage
