"""The schema and loader of the phrasebook files in `phrasebook/`."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal, get_args

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

PHRASEBOOK_PATHS = {
    path.stem: path for path in sorted((Path(__file__).parent / "phrasebook").glob("*.json"))
}
FALLBACK_LANGUAGE_TAG = "en"

Gender = Literal["female", "male"]
SpeechRegister = Literal["intimate", "casual", "neutral", "polite", "formal"]
SituationId = Literal[
    "morning-night",
    "love",
    "missing",
    "date",
    "compliments",
    "home",
    "meeting-parents",
    "dinner-parents",
    "making-up",
    "comforting",
    "celebrations",
    "future",
]
SITUATION_IDS: tuple[SituationId, ...] = get_args(SituationId)

Text = Annotated[str, StringConstraints(min_length=1)]


class PhrasebookModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid", frozen=True)


class Wording(PhrasebookModel):
    target: Text
    reading: Text | None = None
    romanization: Text | None = None


class GenderVariant(Wording):
    speaker_gender: Gender | None = None
    listener_gender: Gender | None = None


class PhrasebookEntry(Wording):
    example: Text
    example_meaning: Text
    speech_register: SpeechRegister = Field(alias="register")
    note: Text
    variants: tuple[GenderVariant, ...] = ()
    paraphrases: tuple[Text, ...] = ()

    def select_wording(
        self, speaker_gender: Gender | None, listener_gender: Gender | None
    ) -> Wording:
        """Return the form for the given genders, where `None` accepts either gender."""
        candidates = [
            variant
            for variant in self.variants
            if are_compatible(variant.speaker_gender, speaker_gender)
            and are_compatible(variant.listener_gender, listener_gender)
        ]
        if not candidates or any(variant.target == self.target for variant in candidates):
            return self
        # A gender-free default that is not listed among the variants suits an empty profile.
        return candidates[0] if speaker_gender or listener_gender else self


class DialogueLine(PhrasebookModel):
    target: Text
    romanization: Text | None = None
    reply_phrase_id: Text


class Situation(PhrasebookModel):
    title: Text
    etiquette: Text
    phrase_ids: tuple[Text, ...]
    dialogue: tuple[DialogueLine, ...]


class Phrasebook(PhrasebookModel):
    language_tag: Text
    situations: dict[SituationId, Situation]
    phrases: dict[str, PhrasebookEntry]


def are_compatible(first: Gender | None, second: Gender | None) -> bool:
    return first is None or second is None or first == second


def get_phrasebook(language_tag: str) -> Phrasebook | None:
    return load_phrasebook(language_tag) if language_tag in PHRASEBOOK_PATHS else None


def get_base_phrasebook(base_lang: str) -> Phrasebook:
    """Return the phrasebook that supplies meanings: `base_lang`'s, or else the English one."""
    return get_phrasebook(base_lang) or load_phrasebook(FALLBACK_LANGUAGE_TAG)


@cache
def load_phrasebook(language_tag: str) -> Phrasebook:
    return Phrasebook.model_validate_json(PHRASEBOOK_PATHS[language_tag].read_bytes())
