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
QUESTION_MARK_PATTERN = re.compile("[?？؟]")
# Inflection changes the end of a language's name: angielski, po angielsku.
MAX_INFLECTION_LENGTH = 3
MIN_STEM_LENGTH = 5
# Bounds the search for a correction, whose cost is quadratic in the word count.
MAX_CORRECTED_WORD_COUNT = 20

Intent = Literal["politeness", "meaning", "translation", "unknown"]


@dataclass
class ParsedQuestion:
    intent: Intent
    fragments: list[str]
    """Candidates for the phrase, from the whole question to the most reduced one."""
    has_register_words: bool = False

    @property
    def phrase(self) -> str:
        return self.fragments[-1]


def parse_question(
    question: str, question_lang: str, journey_langs: Sequence[str]
) -> list[ParsedQuestion]:
    """Parse `question` as `question_lang`, and again without any context that follows it."""
    parses = parse_sentence(question, question_lang, journey_langs)
    first_question, *context = QUESTION_MARK_PATTERN.split(question, maxsplit=1)
    if normalize_text("".join(context)):
        first_parses = parse_sentence(first_question, question_lang, journey_langs)
        parses += [
            parsed for parsed in first_parses if parsed.intent != "unknown" and parsed.phrase
        ]
    return parses


def parse_sentence(
    question: str, question_lang: str, journey_langs: Sequence[str]
) -> list[ParsedQuestion]:
    """Parse `question` with language names marked, as typed, and with a frame typo corrected."""
    grammar = get_grammar(question_lang)
    text = normalize_text(question)
    marked_text = mark_language_names(text, question_lang, journey_langs)
    quotations = [normalize_text(match) for match in QUOTATION_PATTERN.findall(question)]

    variants = dict.fromkeys([marked_text, text, correct_frame_typos(marked_text, grammar)])
    parses = [parsed for variant in variants for parsed in remove_frames(variant, grammar)]
    for parsed in parses:
        # Words after a quotation are context. Words before it can change the request, as in
        # 'how do I say the opposite of "sorry"'.
        if (
            parsed.intent != "unknown"
            and len(quotations) == 1
            and parsed.phrase.startswith(quotations[0])
        ):
            parsed.fragments.append(quotations[0])
    return parses


def remove_frames(text: str, grammar: Grammar) -> list[ParsedQuestion]:
    """Return a parse for each kind of frame in `text`: a phrase can itself look like a frame."""
    parses = find_framed_phrases(text, grammar) or [ParsedQuestion("unknown", [text])]
    for parsed in parses:
        parsed.has_register_words = bool(list_remainders(text, grammar.register_words, grammar))
        parsed.fragments.extend(list_remainders(parsed.phrase, grammar.register_words, grammar))
        reported_fragments = list_remainders(parsed.phrase, grammar.reported_speech_frames, grammar)
        parsed.fragments.extend(reported_fragments)
        parsed.fragments.extend(list_remainders(parsed.phrase, grammar.remainder_frames, grammar))
        if reported_fragments:
            parsed.fragments.append(grammar.apply_rewrites(grammar.person_rewrites, parsed.phrase))
    return parses


def find_framed_phrases(text: str, grammar: Grammar) -> list[ParsedQuestion]:
    frames_by_intent: dict[Intent, Sequence[str]] = {
        "politeness": grammar.politeness_frames,
        "meaning": grammar.meaning_frames,
        "translation": grammar.request_frames,
    }
    return [
        ParsedQuestion(intent, [text, *remainders])
        for intent, frames in frames_by_intent.items()
        if (remainders := list_remainders(text, frames, grammar))
    ]


def list_remainders(text: str, frames: Sequence[str], grammar: Grammar) -> list[str]:
    """Remove `frames` in order, and return what remains after each one that matched."""
    remainders = []
    for frame in frames:
        remainder = grammar.replace_rule(frame, " ", text)
        if remainder != text:
            remainders.append(remainder)
            text = remainder
    return remainders


def mark_language_names(text: str, question_lang: str, journey_langs: Sequence[str]) -> str:
    """Replace the names of `journey_langs` with `LANGUAGE_MARKER`.

    Other languages' names stay, so a request for a third language matches no phrase.
    """
    grammar = get_grammar(question_lang)
    cldr_names = Locale.parse(question_lang, sep="-").languages
    for subtag in (language_tag.split("-")[0] for language_tag in journey_langs):
        names = [cldr_names.get(subtag, ""), *grammar.language_aliases.get(subtag, ())]
        for name in filter(None, map(normalize_text, names)):
            stem = name[: max(MIN_STEM_LENGTH, len(name) - MAX_INFLECTION_LENGTH)]
            pattern = f"{re.escape(stem)}[^ ]*" if grammar.has_word_spaces else re.escape(name)
            text = re.sub(pattern, LANGUAGE_MARKER, text)
    return collapse_spaces(text)


def correct_frame_typos(text: str, grammar: Grammar) -> str:
    """Correct one word of an unrecognized question, if that makes a frame match."""
    words = text.split()
    if len(words) > MAX_CORRECTED_WORD_COUNT or find_framed_phrases(text, grammar):
        return text
    for index, word in enumerate(words):
        for frame_word in grammar.frame_words:
            if OSA.distance(word, frame_word) == 1:
                corrected_text = " ".join([*words[:index], frame_word, *words[index + 1 :]])
                if find_framed_phrases(corrected_text, grammar):
                    return corrected_text
    return text
