"""Text normalization and typo detection for matching questions against the phrasebook."""

import re
import unicodedata

from rapidfuzz import fuzz
from rapidfuzz.distance import OSA

# Latin and Greek accents, Hebrew points, Arabic vowel marks, tatweel and the Devanagari nukta.
OPTIONAL_MARK_PATTERN = re.compile("[\u0300-\u036f\u0591-\u05c7\u064b-\u0655\u0670\u0640\u093c]")
# Apostrophes and zero-width characters are deleted, so "I'm" and "Im" are the same word.
LETTER_FOLDING = str.maketrans("ıłøđيىكةँ", "ilodییکهं", "'’ʼ`\u200b\u200c\u200d\u200e\u200f")
KATAKANA_FOLDING = {code_point: code_point - 0x60 for code_point in range(0x30A1, 0x30F7)}
REPEATED_LETTER_PATTERN = re.compile(r"(.)\1+")
# From Thai on, scripts have no word spaces or are typed through an IME.
FIRST_CODE_POINT_WITHOUT_TYPOS = 0x0E00
VOWEL_PATTERN = re.compile("[aeiouwyаеиоуыэюяіαεηιουω]")
MIN_LENGTH_FOR_OMISSION = 4
MIN_LENGTH_FOR_VOWEL_SUBSTITUTION = 5
MIN_LENGTH_FOR_SUBSTITUTION = 7
MIN_SIMILARITY = 62
# Short alphabetic words resemble each other by chance: hello, bell.
MIN_SINGLE_WORD_SIMILARITY = 80


def fold_letters(text: str) -> str:
    """Remove differences of case, width, optional marks and interchangeable letters."""
    unmarked = OPTIONAL_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text.casefold()))
    composed = unicodedata.normalize("NFKC", unmarked)
    return composed.translate(LETTER_FOLDING).translate(KATAKANA_FOLDING)


def normalize_text(text: str) -> str:
    """Return the folded words of `text`, separated by single spaces."""
    characters = (
        character if unicodedata.category(character)[0] in "LMN" else " "
        for character in fold_letters(text).replace("\ufe0f", "")
    )
    return collapse_spaces("".join(characters))


def collapse_spaces(text: str) -> str:
    return " ".join(text.split())


def is_typo(typed: str, expected: str) -> bool:
    """Report whether `typed` is a likely misspelling of the word `expected`.

    One edit often turns a short word into another word (love, lose) and the last letter often
    carries the grammatical person (quiero, quiere), so those edits do not count as typos.
    """
    if typed[0] != expected[0] or ord(typed[0]) >= FIRST_CODE_POINT_WITHOUT_TYPOS:
        return False
    if REPEATED_LETTER_PATTERN.sub(r"\1", typed) == REPEATED_LETTER_PATTERN.sub(r"\1", expected):
        return True
    if OSA.distance(typed, expected) != 1:
        return False
    if sorted(typed) == sorted(expected):
        return True
    if len(typed) < len(expected):
        return len(expected) >= MIN_LENGTH_FOR_OMISSION
    if typed[-1] != expected[-1]:
        return False
    if VOWEL_PATTERN.sub("", typed) == VOWEL_PATTERN.sub("", expected):
        return len(expected) >= MIN_LENGTH_FOR_VOWEL_SUBSTITUTION
    return len(expected) >= MIN_LENGTH_FOR_SUBSTITUTION


def score_similarity(typed: str, wording: str) -> float:
    """Score two normalized texts up to 100, or 0 if they are not similar.

    A wording that is a whole part of `typed` scores high.
    """
    score = (fuzz.ratio(typed, wording) + fuzz.token_set_ratio(typed, wording)) / 2
    is_single_word = typed.isascii() and " " not in typed
    return (
        score if score >= (MIN_SINGLE_WORD_SIMILARITY if is_single_word else MIN_SIMILARITY) else 0
    )
