from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from pairakeet.lessons.dictionary_data import WordSetId
from pairakeet.lessons.phrasebook_data import SituationId, SpeechRegister
from pairakeet.schemas import CamelModel, Gender, NonBlankText, PhraseDetailText, PhraseText

QuestionText = Annotated[NonBlankText, Field(max_length=1000)]
LessonOrigin = Literal["phrasebook", "model"]


class PhraseCard(CamelModel):
    """A phrase with its explanation. Every field fits the limits of a saved phrase."""

    origin: Literal["phrasebook", "dictionary", "model"]
    target: PhraseText
    target_lang: str
    reading: PhraseDetailText | None = None
    romanization: PhraseDetailText | None = None
    meaning: PhraseText
    meaning_lang: str
    """The language of `meaning` and `exampleMeaning`."""
    example: PhraseDetailText | None = None
    example_meaning: PhraseDetailText | None = None
    note: PhraseDetailText | None = None
    note_lang: str | None = None
    speech_register: SpeechRegister | None = None
    emoji: str | None = None


class PhraseVariant(CamelModel):
    """A phrase's wording for these genders. A gender that is `None` does not affect it."""

    speaker_gender: Gender | None
    listener_gender: Gender | None
    target: PhraseText
    romanization: PhraseDetailText | None


class LessonPhrase(PhraseCard):
    id: str
    variants: list[PhraseVariant] = Field(default_factory=list)
    """Every gendered wording, which can include the one in `target`."""


class DialogueTurn(CamelModel):
    """The other person's line, and the lesson phrase that answers it."""

    target: PhraseText
    romanization: PhraseDetailText | None = None
    meaning: PhraseText
    reply_phrase_id: str


class Lesson(CamelModel):
    id: str
    """The situation's id for a standard lesson, and a UUID for the user's own."""
    situation_id: SituationId | None
    origin: LessonOrigin
    title: PhraseText
    target_lang: str
    meaning_lang: str
    etiquette: PhraseDetailText
    etiquette_lang: str
    phrases: list[LessonPhrase]
    dialogue: list[DialogueTurn]


class LessonSummary(CamelModel):
    id: str
    situation_id: SituationId | None
    origin: LessonOrigin
    title: str
    phrase_count: int


class LessonList(CamelModel):
    lessons: list[LessonSummary]
    """The user's own lessons, newest first, then the standard ones that can be opened."""
    is_model_configured: bool
    has_phrasebook: bool
    has_dictionary: bool


class OwnLessonRequest(CamelModel):
    lesson_id: UUID
    """Chosen by the app. A retry with the same id returns the first lesson and costs nothing."""
    situation: QuestionText


class DictionaryWord(CamelModel):
    id: str
    emoji: str
    target: str
    meaning: str


class WordSet(CamelModel):
    id: WordSetId
    words: list[DictionaryWord]


class PictureDictionary(CamelModel):
    target_lang: str
    meaning_lang: str
    sets: list[WordSet]
    """Empty for a language that CLDR has no names for."""
