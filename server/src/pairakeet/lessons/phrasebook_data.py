"""The schema and loader of the phrasebook files in `phrasebook/`."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal, get_args

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, TypeAdapter
from pydantic.alias_generators import to_camel

from pairakeet.schemas import Gender

PHRASEBOOK_PATHS = {
    path.stem: path for path in sorted((Path(__file__).parent / "phrasebook").glob("*.json"))
}
FALLBACK_LANGUAGE_TAG = "en"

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
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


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


class MeaningOverride(PhrasebookModel):
    """The wording of an entry as a meaning, where its target names its own language.

    "Ich lerne noch Deutsch" is right for a learner of German, but it is not the meaning of
    "日本語はまだ勉強中です".
    """

    meaning: Text
    example_meaning: Text
    dialogue_meaning: Text


# By language tag, then by phrase id.
MEANING_OVERRIDES = TypeAdapter(dict[str, dict[str, MeaningOverride]]).validate_json(
    (Path(__file__).parent / "meaning_overrides.json").read_bytes()
)


def are_compatible(first: Gender | None, second: Gender | None) -> bool:
    return first is None or second is None or first == second


def get_phrasebook(language_tag: str) -> Phrasebook | None:
    return load_phrasebook(language_tag) if language_tag in PHRASEBOOK_PATHS else None


@cache
def get_base_phrasebook(base_lang: str) -> Phrasebook:
    """Return the phrasebook that supplies meanings: `base_lang`'s, or else the English one."""
    phrasebook = get_phrasebook(base_lang) or load_phrasebook(FALLBACK_LANGUAGE_TAG)
    phrasebook = phrasebook.model_copy(deep=True)
    for phrase_id, override in MEANING_OVERRIDES.get(base_lang, {}).items():
        entry = phrasebook.phrases[phrase_id]
        entry.target, entry.example, entry.variants = override.meaning, override.example_meaning, ()
        for situation in phrasebook.situations.values():
            for line in situation.dialogue:
                if line.reply_phrase_id == phrase_id:
                    line.target = override.dialogue_meaning
    return phrasebook


@cache
def load_phrasebook(language_tag: str) -> Phrasebook:
    return Phrasebook.model_validate_json(PHRASEBOOK_PATHS[language_tag].read_bytes())
