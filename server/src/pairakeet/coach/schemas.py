from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from pairakeet.lessons.schemas import PhraseCard, QuestionText
from pairakeet.schemas import CamelModel, Timestamp


class CoachQuestion(CamelModel):
    message_id: UUID = Field(default_factory=uuid4)
    """Chosen by the app. A retry with the same id returns the first reply and costs nothing."""
    journey_id: UUID
    text: QuestionText


class CardReply(CamelModel):
    kind: Literal["card"]
    card: PhraseCard
    remark: str | None = None
    """The model's direct answer, in the base language, to a question such as "Is it rude?"."""


class PolitenessReply(CamelModel):
    """The app words the answer from the card's `speechRegister`."""

    kind: Literal["politeness"]
    card: PhraseCard


class TextReply(CamelModel):
    """A reply of the model that is not a card."""

    kind: Literal["text"]
    text: str


class NoMatchReply(CamelModel):
    """The built-in content has no answer. This reply costs no question."""

    kind: Literal["no_match"]
    reason: Literal["unknown_phrase", "missing_phrase", "dictionary_only", "unsupported_language"]
    near_cards: list[PhraseCard]


CoachReply = Annotated[
    CardReply | PolitenessReply | TextReply | NoMatchReply, Field(discriminator="kind")
]


class CoachExchange(CamelModel):
    id: UUID
    journey_id: UUID
    sequence_number: int
    """Greater for a later exchange."""
    text: str
    reply: CoachReply
    created_at: Timestamp


class CoachStatus(CamelModel):
    is_model_configured: bool
    question_limit: int
    remaining_questions: int
    resets_at: Timestamp


class CoachAnswer(CamelModel):
    exchange: CoachExchange
    status: CoachStatus


class CoachHistoryPage(CamelModel):
    exchanges: list[CoachExchange]
    """Newest first."""
    has_more: bool
    """For the next older page, pass the last exchange's `sequenceNumber` as `before`."""
