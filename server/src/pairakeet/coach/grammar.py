"""Per-language rules, from `question_grammars/`, that separate a phrase from its question.

Rules are regular expressions over normalized text (see `normalize_text`), so they hold no
apostrophes or punctuation. Their letters are folded on load and may be written with accents.
"""

import re
import tomllib
from functools import cache, cached_property
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from pairakeet.coach.normalization import collapse_spaces, fold_letters

GRAMMAR_PATHS = {
    path.stem: path for path in (Path(__file__).parent / "question_grammars").glob("*.toml")
}
# Stands for the name of either of the journey's languages, in a rule and in a marked question.
LANGUAGE_MARKER = "@"


class Grammar(BaseModel):
    model_config = ConfigDict(extra="forbid", frozen=True)

    has_word_spaces: bool = True
    has_free_word_order: bool = False
    politeness_frames: tuple[str, ...] = ()
    """Words around a phrase whose register is asked for: "is … polite"."""
    meaning_frames: tuple[str, ...] = ()
    """Words around a phrase whose meaning is asked for: "what does … mean"."""
    request_frames: tuple[str, ...] = ()
    """Words around a phrase whose translation is asked for: "how do I say …"."""
    reported_speech_frames: tuple[str, ...] = ()
    """Words that introduce reported speech, after which `person_rewrites` apply: "tell her"."""
    remainder_frames: tuple[str, ...] = ()
    """Words that can remain around the phrase in any kind of question: "in Japanese"."""
    register_words: tuple[str, ...] = ()
    """Words that ask for a register, so that the reply must state the card's: "politely"."""
    language_aliases: dict[str, tuple[str, ...]] = {}
    """Names of languages besides CLDR's, by primary language subtag: "Mandarin"."""
    person_rewrites: dict[str, str] = {}
    """Replacements that turn reported speech into direct speech: "miss her" to "miss you"."""
    synonyms: dict[str, str] = {}
    """Replacements applied to both the phrase and the phrasebook. An empty one drops a filler."""
    negation: str | None = None
    """Negation markers, which a typo correction must neither add nor remove."""
    paraphrases: dict[str, tuple[str, ...]] = {}
    """Further wordings by phrase id, in addition to those of the phrasebook file."""

    @cached_property
    def frame_words(self) -> list[str]:
        frames = " ".join([*self.politeness_frames, *self.meaning_frames, *self.request_frames])
        return sorted(set(re.findall(r"\w{2,}", fold_letters(frames))))

    def replace_rule(self, rule: str, replacement: str, text: str) -> str:
        pattern = compile_rule(rule, self.has_word_spaces)
        return collapse_spaces(pattern.sub(fold_letters(replacement), text))

    def apply_rewrites(self, rewrites: dict[str, str], text: str) -> str:
        for rule, replacement in rewrites.items():
            text = self.replace_rule(rule, replacement, text)
        return text

    def canonicalize_text(self, text: str) -> str:
        """Reduce normalized `text` to the form that its paraphrases share."""
        words = self.apply_rewrites(self.synonyms, text).split()
        return " ".join(sorted(words) if self.has_free_word_order else words)

    def count_negations(self, text: str) -> int:
        if self.negation is None:
            return 0
        return len(compile_rule(self.negation, self.has_word_spaces).findall(text))


@cache
def compile_rule(rule: str, has_word_spaces: bool) -> re.Pattern[str]:
    # `\b` is not used because it also matches next to the vowel signs of Indic scripts.
    template = "(?<![^ ])(?:{})(?![^ ])" if has_word_spaces else "{}"
    return re.compile(template.format(fold_letters(rule)))


def get_grammar(language_tag: str) -> Grammar:
    """Return the language's rules, or an empty rule set for a language without a file."""
    return load_grammar(language_tag) if language_tag in GRAMMAR_PATHS else Grammar()


@cache
def load_grammar(language_tag: str) -> Grammar:
    return Grammar.model_validate(tomllib.loads(GRAMMAR_PATHS[language_tag].read_text("utf-8")))
