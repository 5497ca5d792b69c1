import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from bench.coach_accuracy import QUESTION_DIRECTORY, grade_question, load_questions
from pairakeet.coach.grammar import GRAMMAR_PATHS, load_grammar
from pairakeet.coach.phrasebook_coach import answer_from_phrasebook
from pairakeet.languages import LANGUAGES
from pairakeet.lessons.learner import Learner
from pairakeet.lessons.phrasebook_data import PHRASEBOOK_PATHS, get_base_phrasebook, load_phrasebook

QUESTION_TEMPLATES = {
    "ar": "كيف أقول {}؟",
    "de": "Wie sagt man {}?",
    "el": "Πώς λέμε {};",
    "en": "How do I say {}?",
    "es": "¿Cómo se dice {}?",
    "fa": "چطور بگم {}؟",
    "fil": "Paano sabihin ang {}?",
    "fr": "Comment dit-on {} ?",
    "he": "איך אומרים {}?",
    "hi": "{} कैसे कहते हैं?",
    "id": "Bagaimana cara bilang {}?",
    "it": "Come si dice {}?",
    "ja": "{}は何と言いますか？",
    "ko": "{} 어떻게 말해요?",
    "nl": "Hoe zeg je {}?",
    "pl": "Jak powiedzieć {}?",
    "pt-BR": "Como se diz {}?",
    "ru": "Как сказать {}?",
    "sv": "Hur säger man {}?",
    "th": "{} พูดยังไง",
    "tr": "{} nasıl denir?",
    "uk": "Як сказати {}?",
    "vi": "{} nói thế nào?",
    "zh-Hans": "{}怎么说？",
}


def answer_question(question, target_lang="ja", base_lang="en", ui_locale="en", **profile):
    learner = Learner(target_lang=target_lang, base_lang=base_lang, **profile)
    return answer_from_phrasebook(question, learner, ui_locale)


def find_meaning(question, **journey):
    reply = answer_question(question, **journey)
    return reply.card.meaning if reply.kind == "card" else None


@pytest.mark.parametrize("base_lang", PHRASEBOOK_PATHS)
def test_every_phrase_is_found_from_a_question_in_the_base_language(base_lang):
    target_lang = "ja" if base_lang == "en" else "en"
    expected = [entry.target for entry in get_base_phrasebook(base_lang).phrases.values()]
    questions = [QUESTION_TEMPLATES[base_lang].format(meaning) for meaning in expected]

    found = [find_meaning(text, base_lang=base_lang, target_lang=target_lang) for text in questions]

    assert found == expected


@pytest.mark.parametrize("target_lang", PHRASEBOOK_PATHS)
def test_every_phrase_is_found_from_its_target_text(target_lang):
    expected = [entry.target for entry in load_phrasebook(target_lang).phrases.values()]

    replies = [answer_question(f"What does {text} mean?", target_lang) for text in expected]

    assert [reply.card.target for reply in replies] == expected


@pytest.mark.parametrize("language_tag", GRAMMAR_PATHS)
def test_a_grammar_paraphrases_only_existing_phrases(language_tag):
    assert set(load_grammar(language_tag).paraphrases) <= set(load_phrasebook("en").phrases)


@pytest.mark.parametrize(
    "question",
    [
        "i miss you",
        "how do i say i mis you",
        "hwo do i say I miss you",
        "How do I tell my wife that I really miss her?",
        'How do I say "I miss you" when she is abroad?',
        "How do I say I miss you? He is away this week.",
        "What does aitai mean?",
    ],
)
def test_a_phrase_is_found_however_the_question_is_worded(question):
    assert find_meaning(question) == "I miss you"


@pytest.mark.parametrize(
    "question",
    [
        "How do I say I don't love you?",
        "How do I say I love her?",
        "How do I say I lose you?",
        "How do I say I love you in German?",
        'How do I say the opposite of "I love you"?',
    ],
)
def test_a_different_meaning_gets_no_card(question):
    assert answer_question(question).kind == "no_match"


def test_a_negating_infix_is_not_corrected_as_a_typo():
    assert answer_question("Seni sevmiyorum", target_lang="tr").kind == "no_match"


def test_an_english_word_is_not_taken_for_its_french_homograph():
    assert answer_question("How do I say pain?", target_lang="fr").kind == "no_match"


def test_accents_decide_between_words_that_differ_only_in_them():
    assert find_meaning("bơ", target_lang="vi") == "butter"


def test_a_question_without_a_match_offers_the_nearest_phrase_first():
    assert answer_question("How do I say I don't love you?").near_cards[0].meaning == "I love you"


def test_a_question_about_a_situation_offers_its_phrases():
    reply = answer_question("What should I say at dinner with her parents?")

    assert reply.near_cards[0].meaning == "Can I help with anything?"


def test_an_unrelated_question_offers_no_near_phrases():
    assert answer_question("Explain quantum chromodynamics").near_cards == []


def test_a_politeness_question_is_answered_from_the_register():
    reply = answer_question("Is ごちそうさまでした polite?")

    assert (reply.kind, reply.card.speech_register) == ("politeness", "polite")


def test_a_request_for_a_polite_wording_is_told_the_register_of_the_card():
    reply = answer_question("How do I say goodnight politely?")

    assert (reply.kind, reply.card.meaning) == ("politeness", "Goodnight")


def test_a_language_is_recognized_by_an_alias():
    assert find_meaning("How do I say I miss you in Mandarin?", target_lang="zh-Hans")


@pytest.mark.parametrize("question", ["Is this polite?", "How do I say…"])
def test_a_question_without_a_phrase_asks_for_one(question):
    assert answer_question(question).reason == "missing_phrase"


def test_a_question_may_be_in_the_interface_language():
    assert find_meaning("Comment dit-on I miss you ?", ui_locale="fr") == "I miss you"


@pytest.mark.parametrize(("speaker_gender", "expected_ending"), [("male", "ครับ"), ("female", "ค่ะ")])
def test_the_card_uses_the_speakers_gender(speaker_gender, expected_ending):
    reply = answer_question("Nice to meet you", "th", speaker_gender=speaker_gender)

    assert reply.card.target.endswith(expected_ending)


@pytest.mark.parametrize(("partner_gender", "expected_ending"), [("male", "ka"), ("female", "ki")])
def test_the_card_uses_the_partners_gender(partner_gender, expected_ending):
    reply = answer_question("I love you", "ar", partner_gender=partner_gender)

    assert reply.card.romanization.endswith(expected_ending)


def test_a_language_without_a_phrasebook_is_answered_from_the_dictionary():
    card = answer_question("How do I say dog?", target_lang="fi").card

    assert (card.origin, card.target, card.emoji) == ("dictionary", "koira", "🐕")


@pytest.mark.parametrize(
    ("target_lang", "expected_reason"), [("fi", "dictionary_only"), ("haw", "unsupported_language")]
)
def test_a_language_without_a_phrasebook_says_why_it_has_no_answer(target_lang, expected_reason):
    assert answer_question("I miss you", target_lang).reason == expected_reason


@settings(deadline=None)
@given(st.text(max_size=200), st.sampled_from(list(LANGUAGES)), st.sampled_from(list(LANGUAGES)))
def test_any_text_in_any_language_pair_gets_a_reply(question, target_lang, base_lang):
    assert answer_question(question, target_lang, base_lang).kind in {
        "card",
        "politeness",
        "no_match",
    }


def test_the_tuning_questions_meet_the_accuracy_targets():
    questions = load_questions(QUESTION_DIRECTORY / "tuning.tsv")

    outcomes = [grade_question(question) for question in questions]

    assert outcomes.count("right_card") >= 0.9 * sum(bool(q.expected_id) for q in questions)
    assert outcomes.count("wrong_card") <= 0.02 * len(questions)
