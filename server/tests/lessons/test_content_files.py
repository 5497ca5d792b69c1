"""The rules that every phrasebook and dictionary file follows, beyond its Pydantic schema."""

import re
import unicodedata

import pytest

from pairakeet.coach.grammar import GRAMMAR_PATHS
from pairakeet.languages import LANGUAGES
from pairakeet.lessons.built_in_content import build_phrasebook_lesson
from pairakeet.lessons.dictionary_data import EMOJI_BY_WORD_ID, NAME_PATHS, load_word_names
from pairakeet.lessons.learner import Learner
from pairakeet.lessons.phrasebook_data import PHRASEBOOK_PATHS, SITUATION_IDS, load_phrasebook

ENGLISH = load_phrasebook("en")


@pytest.fixture(params=PHRASEBOOK_PATHS)
def language_tag(request):
    return request.param


@pytest.fixture
def phrasebook(language_tag):
    return load_phrasebook(language_tag)


def list_forms(phrasebook):
    return [form for entry in phrasebook.phrases.values() for form in (entry, *entry.variants)]


def get_structure(phrasebook):
    return {
        situation_id: (situation.phrase_ids, [line.reply_phrase_id for line in situation.dialogue])
        for situation_id, situation in phrasebook.situations.items()
    }


def test_24_languages_have_a_phrasebook_and_a_question_grammar():
    assert len(PHRASEBOOK_PATHS) == 24
    assert set(PHRASEBOOK_PATHS) == set(GRAMMAR_PATHS)


def test_the_catalog_has_12_situations_of_8_phrases_and_24_words():
    assert tuple(ENGLISH.situations) == SITUATION_IDS
    assert [len(situation.phrase_ids) for situation in ENGLISH.situations.values()] == [8] * 12
    assert len(ENGLISH.phrases) == 12 * 8 + 24


def test_a_dialogue_is_answered_with_phrases_of_its_own_situation():
    for phrase_ids, reply_ids in get_structure(ENGLISH).values():
        assert set(reply_ids) <= set(phrase_ids)


def test_a_file_is_named_after_its_language(phrasebook, language_tag):
    assert phrasebook.language_tag == language_tag


def test_a_file_has_the_ids_of_the_english_file(phrasebook):
    assert set(phrasebook.phrases) == set(ENGLISH.phrases)
    assert get_structure(phrasebook) == get_structure(ENGLISH)


def test_a_file_is_in_normalization_form_c(language_tag):
    assert unicodedata.is_normalized("NFC", PHRASEBOOK_PATHS[language_tag].read_text("utf-8"))


def test_no_two_entries_share_a_target(phrasebook):
    targets = {entry.target.casefold() for entry in phrasebook.phrases.values()}

    assert len(targets) == len(phrasebook.phrases)


def test_a_target_is_one_speakable_form(phrasebook):
    targets = [form.target for form in list_forms(phrasebook)]

    assert [target for target in targets if re.search(r"[/()\[\]…]|\.$", target)] == []


def test_only_non_latin_scripts_have_romanization(phrasebook, language_tag):
    lines = [line for situation in phrasebook.situations.values() for line in situation.dialogue]

    is_romanized = {text.romanization is not None for text in [*list_forms(phrasebook), *lines]}

    assert is_romanized == {LANGUAGES[language_tag].script != "Latn"}


def test_a_variant_names_a_gender(phrasebook):
    variants = [variant for entry in phrasebook.phrases.values() for variant in entry.variants]

    assert all(variant.speaker_gender or variant.listener_gender for variant in variants)


def test_every_lesson_fits_the_limits_of_a_saved_phrase(phrasebook, language_tag):
    learner = Learner(target_lang=language_tag, base_lang=language_tag)

    lessons = [build_phrasebook_lesson(phrasebook, id_, learner) for id_ in SITUATION_IDS]

    assert [len(lesson.phrases) for lesson in lessons] == [8] * 12


def test_the_dictionary_covers_the_100_languages_with_cldr_names():
    expected = {tag for tag, language in LANGUAGES.items() if language.has_cldr_annotations}

    assert set(NAME_PATHS) == expected
    assert len(expected) == 100


def test_every_dictionary_language_names_at_least_240_known_words():
    for tag in NAME_PATHS:
        assert set(load_word_names(tag)) <= set(EMOJI_BY_WORD_ID)
        assert len(load_word_names(tag)) >= 240
