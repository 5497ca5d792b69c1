"""Search for the phrasebook or dictionary entry that a question asks about."""

from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass

from pairakeet.coach.grammar import GRAMMAR_PATHS
from pairakeet.coach.normalization import score_similarity
from pairakeet.coach.phrase_index import (
    EntryKey,
    IndexedWording,
    PhraseIndex,
    get_phrase_index,
)
from pairakeet.coach.question_parser import ParsedQuestion, parse_question
from pairakeet.lessons.phrasebook_data import FALLBACK_LANGUAGE_TAG

LOOKUPS = (PhraseIndex.find_exact, PhraseIndex.find_paraphrased, PhraseIndex.find_misspelled)

Lookup = Callable[[PhraseIndex, str], list[IndexedWording]]


@dataclass(frozen=True)
class Match:
    key: EntryKey
    is_politeness_question: bool


class PhraseSearch:
    def __init__(self, question: str, base_lang: str, target_lang: str, ui_locale: str) -> None:
        self._question = question
        self._target_lang = target_lang
        # Suggestion chips are in the interface language, which can differ from the base language.
        own_langs = [base_lang, ui_locale]
        if base_lang not in GRAMMAR_PATHS:
            own_langs.append(FALLBACK_LANGUAGE_TAG)
        self._phrase_langs = list(dict.fromkeys([base_lang, target_lang, *own_langs]))
        question_langs = dict.fromkeys([*own_langs, target_lang, FALLBACK_LANGUAGE_TAG])
        self._parses = [
            parsed
            for question_lang in question_langs
            if question_lang in GRAMMAR_PATHS
            for parsed in parse_question(question, question_lang, [target_lang, base_lang])
        ]

    @property
    def shortest_parse(self) -> ParsedQuestion:
        return min(self._parses, key=lambda parsed: len(parsed.phrase))

    def find_matches(self) -> Iterator[Match]:
        """Yield matches from the most to the least literal."""
        for lookup in LOOKUPS:
            for parsed in self._parses:
                for fragment in filter(None, dict.fromkeys(parsed.fragments)):
                    for wording in self._look_up(lookup, parsed, fragment):
                        yield Match(
                            wording.key, parsed.intent == "politeness" or parsed.has_register_words
                        )

    def find_near_keys(self) -> list[EntryKey]:
        """Return entries whose wording or situation resembles the phrase, the closest first."""
        fragments = self.shortest_parse.fragments
        scored_keys = [
            (score, wording.key)
            # The first fragment still holds the question's frame, unless it is the only one.
            for fragment in dict.fromkeys(fragments[1:] or fragments)
            for index in map(get_phrase_index, self._phrase_langs)
            for wording in (*index.wordings, *index.situation_titles)
            if (score := score_similarity(fragment, wording.normalized))
        ]
        scored_keys.sort(key=lambda scored_key: -scored_key[0])
        return list(dict.fromkeys(key for _, key in scored_keys))

    def _look_up(
        self, lookup: Lookup, parsed: ParsedQuestion, fragment: str
    ) -> Iterator[IndexedWording]:
        for language_tag in self._list_phrase_langs(parsed, fragment):
            wordings = lookup(get_phrase_index(language_tag), fragment)
            # Words that differ only in their accents (Vietnamese bố, bò) share one index key.
            yield from sorted(wordings, key=self._lacks_literal_spelling)

    def _list_phrase_langs(self, parsed: ParsedQuestion, fragment: str) -> Sequence[str]:
        if parsed.intent == "translation" and fragment.isascii() and " " not in fragment:
            # "How do I say pain?" does not ask about the French word for bread.
            return [tag for tag in self._phrase_langs if tag != self._target_lang]
        return self._phrase_langs

    def _lacks_literal_spelling(self, wording: IndexedWording) -> bool:
        return wording.original.casefold() not in self._question.casefold()
