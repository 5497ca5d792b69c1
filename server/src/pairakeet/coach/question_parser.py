"""Extraction of the phrase that a natural question asks about."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from babel import Locale
from rapidfuzz.distance import OSA

from pairakeet.coach.grammar import LANGUAGE_MARKER, Grammar, get_grammar
from pairakeet.coach.normalization import collapse_spaces, normalize_text

QUOTATION_PATTERN = re.compile(r'["“„«「『]([^"“”«»「」『』]+)["”“»」』]')
# Inflection changes the end of a language's name: angielski, po angielsku.
MAX_INFLECTION_LENGTH = 3
MIN_STEM_LENGTH = 5
# Bounds the search for a correction, whose cost is quadratic in the word count.
MAX_CORRECTED_WORD_COUNT = 20

Intent = Literal["politeness", "meaning", "translation", "unknown"]


@dataclass(frozen=True)
class ParsedQuestion:
    intent: Intent
    fragments: list[str]
    """Candidates for the phrase, from the whole question to the most reduced one."""

    @property
    def phrase(self) -> str:
        return self.fragments[-1]


def parse_question(
    question: str, question_lang: str, journey_langs: Sequence[str]
) -> list[ParsedQuestion]:
    """Parse `question` as `question_lang`: as typed, then with its frame's typos corrected."""
    grammar = get_grammar(question_lang)
    text = normalize_text(question)
    marked_text = mark_language_names(text, question_lang, journey_langs)
    quotations = [normalize_text(match) for match in QUOTATION_PATTERN.findall(question)]

    parses = []
    for variant in dict.fromkeys([marked_text, correct_frame_typos(marked_text, grammar)]):
        parsed = remove_frames(variant, grammar)
        fragments = [text, *parsed.fragments]
        # Only a recognized question vouches for its quotation: 'don't say "sorry"' does not.
        if len(quotations) == 1 and parsed.intent != "unknown":
            fragments.append(quotations[0])
        parses.append(ParsedQuestion(parsed.intent, fragments))
    return parses


def remove_frames(text: str, grammar: Grammar) -> ParsedQuestion:
    fragments = [text]

    def remove_matches(frames: Sequence[str]) -> bool:
        fragment_count = len(fragments)
        for frame in frames:
            remainder = grammar.replace_rule(frame, " ", fragments[-1])
            if remainder != fragments[-1]:
                fragments.append(remainder)
        return len(fragments) > fragment_count

    intent: Intent = "unknown"
    if remove_matches(grammar.politeness_frames):
        intent = "politeness"
    elif remove_matches(grammar.meaning_frames):
        intent = "meaning"
    elif remove_matches(grammar.request_frames):
        intent = "translation"
    is_reported_speech = remove_matches(grammar.reported_speech_frames)
    remove_matches(grammar.remainder_frames)
    if is_reported_speech:
        fragments.append(grammar.apply_rewrites(grammar.person_rewrites.items(), fragments[-1]))
    return ParsedQuestion(intent, fragments)


def mark_language_names(text: str, question_lang: str, journey_langs: Sequence[str]) -> str:
    """Replace the names of `journey_langs` with `LANGUAGE_MARKER`.

    Other languages' names stay, so a request for a third language matches no phrase.
    """
    names = Locale.parse(question_lang, sep="-").languages
    has_word_spaces = get_grammar(question_lang).has_word_spaces
    for language_tag in journey_langs:
        name = normalize_text(names.get(language_tag.split("-")[0], ""))
        if not name:
            continue
        stem = name[: max(MIN_STEM_LENGTH, len(name) - MAX_INFLECTION_LENGTH)]
        pattern = f"{re.escape(stem)}[^ ]*" if has_word_spaces else re.escape(name)
        text = re.sub(pattern, LANGUAGE_MARKER, text)
    return collapse_spaces(text)


def correct_frame_typos(text: str, grammar: Grammar) -> str:
    """Correct one word of an unrecognized question, if that makes a frame match."""
    words = text.split()
    if len(words) > MAX_CORRECTED_WORD_COUNT or remove_frames(text, grammar).intent != "unknown":
        return text
    for index, word in enumerate(words):
        for frame_word in grammar.frame_words:
            if OSA.distance(word, frame_word) == 1:
                corrected_text = " ".join([*words[:index], frame_word, *words[index + 1 :]])
                if remove_frames(corrected_text, grammar).intent != "unknown":
                    return corrected_text
    return text
