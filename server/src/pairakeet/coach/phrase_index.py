"""An index of one language's phrasebook and dictionary wordings."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from typing import Literal

from pairakeet.coach.grammar import get_grammar
from pairakeet.coach.normalization import is_typo, normalize_text
from pairakeet.lessons.dictionary_data import get_word_names
from pairakeet.lessons.phrasebook_data import (
    FALLBACK_LANGUAGE_TAG,
    MEANING_OVERRIDES,
    get_phrasebook,
)

# Learners spell a macron as a second vowel: gochisōsama, gochisousama, gochisoosama.
LONG_VOWEL_SPELLINGS = [str.maketrans({"ō": "ou", "ū": "uu"}), str.maketrans({"ō": "oo"})]
MIN_SINGLE_WORD_TYPO_LENGTH = 7
INDEX_CACHE_SIZE = 128


@dataclass(frozen=True)
class EntryKey:
    origin: Literal["phrasebook", "dictionary"]
    entry_id: str


@dataclass(frozen=True)
class IndexedWording:
    key: EntryKey
    original: str
    normalized: str
    canonical: str


class PhraseIndex:
    """Finds entries whose wording accounts for every word of a fragment.

    Requiring every word is what keeps "I don't love you" from matching "I love you".
    """

    def __init__(self, language_tag: str) -> None:
        self._grammar = get_grammar(language_tag)
        self.wordings = [
            self._index_wording(key, text) for key, text in list_wordings(language_tag)
        ]
        self.situation_titles = [
            self._index_wording(key, title) for key, title in list_situation_titles(language_tag)
        ]
        self._by_normalized: dict[str, list[IndexedWording]] = defaultdict(list)
        self._by_canonical: dict[str, list[IndexedWording]] = defaultdict(list)
        # A word that is known to exist is never taken for a typo of another.
        self._known_words = set(list_example_words(language_tag))
        for wording in self.wordings:
            self._by_normalized[remove_spaces(wording.normalized)].append(wording)
            self._by_canonical[remove_spaces(wording.canonical)].append(wording)
            self._known_words.update(wording.normalized.split())

    def find_exact(self, fragment: str) -> list[IndexedWording]:
        return self._by_normalized.get(remove_spaces(fragment), [])

    def find_paraphrased(self, fragment: str) -> list[IndexedWording]:
        canonical = remove_spaces(self._grammar.canonicalize_text(fragment))
        return self._by_canonical.get(canonical, []) if canonical else []

    def find_misspelled(self, fragment: str) -> list[IndexedWording]:
        canonical = self._grammar.canonicalize_text(fragment)
        # Most dictionary words are one edit from some other noun, so they need exact spelling.
        return [
            wording
            for wording in self.wordings
            if wording.key.origin == "phrasebook"
            and (
                self._is_misspelling(fragment, wording.normalized)
                or self._is_misspelling(canonical, wording.canonical)
            )
        ]

    def _is_misspelling(self, typed: str, expected: str) -> bool:
        typed_words, expected_words = typed.split(), expected.split()
        if not typed_words or len(typed_words) != len(expected_words):
            return False
        if len(expected_words) == 1 and len(expected) < MIN_SINGLE_WORD_TYPO_LENGTH:
            return False
        return all(
            typed_word == expected_word
            or (typed_word not in self._known_words and is_typo(typed_word, expected_word))
            for typed_word, expected_word in zip(typed_words, expected_words, strict=True)
        ) and self._grammar.count_negations(typed) == self._grammar.count_negations(expected)

    def _index_wording(self, key: EntryKey, text: str) -> IndexedWording:
        normalized = normalize_text(text)
        return IndexedWording(key, text, normalized, self._grammar.canonicalize_text(normalized))


def list_wordings(language_tag: str) -> Iterator[tuple[EntryKey, str]]:
    """Yield every wording of a language. Of two equal wordings, the earlier one is preferred."""
    phrasebook = get_phrasebook(language_tag)
    entries = phrasebook.phrases if phrasebook else {}
    for phrase_id, entry in entries.items():
        for form in (entry, *entry.variants):
            for text in filter(None, [form.target, form.reading, form.romanization]):
                spellings = [text, *(text.translate(table) for table in LONG_VOWEL_SPELLINGS)]
                for spelling in dict.fromkeys(spellings):
                    yield EntryKey("phrasebook", phrase_id), spelling
    for word_id, name in get_word_names(language_tag).items():
        yield EntryKey("dictionary", word_id), name
        if language_tag == FALLBACK_LANGUAGE_TAG and normalize_text(word_id) != name:
            # An id is the everyday English noun where CLDR's label is not: car, "automobile".
            yield EntryKey("dictionary", word_id), word_id
    for phrase_id, override in MEANING_OVERRIDES.get(language_tag, {}).items():
        yield EntryKey("phrasebook", phrase_id), override.meaning
    grammar_paraphrases = get_grammar(language_tag).paraphrases
    for phrase_id, entry in entries.items():
        for text in (*entry.paraphrases, *grammar_paraphrases.get(phrase_id, ())):
            yield EntryKey("phrasebook", phrase_id), text


def list_example_words(language_tag: str) -> Iterator[str]:
    phrasebook = get_phrasebook(language_tag)
    for entry in phrasebook.phrases.values() if phrasebook else ():
        yield from normalize_text(entry.example).split()


def list_situation_titles(language_tag: str) -> Iterator[tuple[EntryKey, str]]:
    phrasebook = get_phrasebook(language_tag)
    for situation in phrasebook.situations.values() if phrasebook else ():
        for phrase_id in situation.phrase_ids:
            yield EntryKey("phrasebook", phrase_id), situation.title


def remove_spaces(text: str) -> str:
    return text.replace(" ", "")


@lru_cache(maxsize=INDEX_CACHE_SIZE)
def get_phrase_index(language_tag: str) -> PhraseIndex:
    return PhraseIndex(language_tag)
