"""The loader of the picture dictionary, which `scripts/extract_dictionary.py` writes."""

from functools import cache
from pathlib import Path
from typing import Literal

from pydantic import TypeAdapter

from pairakeet.lessons.phrasebook_data import FALLBACK_LANGUAGE_TAG

DICTIONARY_DIRECTORY = Path(__file__).parent / "dictionary"
NAME_PATHS = {path.stem: path for path in sorted(DICTIONARY_DIRECTORY.glob("names/*.json"))}

WordSetId = Literal[
    "fruit",
    "vegetables",
    "meals",
    "sweets",
    "home",
    "clothes",
    "body",
    "people",
    "farm",
    "wild-animals",
    "birds-insects",
    "sea",
    "nature",
    "town",
    "travel",
    "work",
    "tools",
    "leisure",
    "celebrations",
]

# Maps each set to its words, and each word id to its emoji.
WORD_SETS = TypeAdapter(dict[WordSetId, dict[str, str]]).validate_json(
    (DICTIONARY_DIRECTORY / "sets.json").read_bytes()
)
EMOJI_BY_WORD_ID = {
    word_id: emoji for words in WORD_SETS.values() for word_id, emoji in words.items()
}


def get_word_names(language_tag: str) -> dict[str, str]:
    """Return the names by word id, or an empty mapping for a language that CLDR lacks."""
    return load_word_names(language_tag) if language_tag in NAME_PATHS else {}


def get_dictionary_meaning_lang(base_lang: str) -> str:
    return base_lang if base_lang in NAME_PATHS else FALLBACK_LANGUAGE_TAG


@cache
def load_word_names(language_tag: str) -> dict[str, str]:
    return TypeAdapter(dict[str, str]).validate_json(NAME_PATHS[language_tag].read_bytes())
