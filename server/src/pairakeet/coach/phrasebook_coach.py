"""The coach without a model. It only ever shows entries of the phrasebook or the dictionary."""

from itertools import islice
from typing import Literal

from pairakeet.coach.phrase_index import EntryKey
from pairakeet.coach.phrase_search import PhraseSearch
from pairakeet.coach.schemas import CardReply, CoachReply, NoMatchReply, PolitenessReply
from pairakeet.lessons.built_in_content import build_phrasebook_card, find_dictionary_card
from pairakeet.lessons.dictionary_data import NAME_PATHS
from pairakeet.lessons.learner import Learner
from pairakeet.lessons.phrasebook_data import PHRASEBOOK_PATHS, get_phrasebook
from pairakeet.lessons.schemas import PhraseCard

MAX_NEAR_CARD_COUNT = 3


def answer_from_phrasebook(
    question: str, learner: Learner, ui_locale: str, previous_reply: CoachReply | None = None
) -> CoachReply:
    search = PhraseSearch(question, learner.base_lang, learner.target_lang, ui_locale)
    for match in search.find_matches():
        if card := find_card(match.key, learner):
            return build_card_reply(card, match.is_politeness_question)

    parsed = search.shortest_parse
    if not parsed.phrase:
        # "Is this polite?" on its own refers to the card above it.
        if parsed.intent == "politeness" and isinstance(
            previous_reply, CardReply | PolitenessReply
        ):
            return build_card_reply(previous_reply.card, is_politeness_question=True)
        return NoMatchReply(kind="no_match", reason="missing_phrase", near_cards=[])

    near_cards = filter(None, (find_card(key, learner) for key in search.find_near_keys()))
    return NoMatchReply(
        kind="no_match",
        reason=get_no_match_reason(learner.target_lang),
        near_cards=list(islice(near_cards, MAX_NEAR_CARD_COUNT)),
    )


def find_card(key: EntryKey, learner: Learner) -> PhraseCard | None:
    if key.origin == "dictionary":
        return find_dictionary_card(key.entry_id, learner)
    phrasebook = get_phrasebook(learner.target_lang)
    return build_phrasebook_card(phrasebook, key.entry_id, learner) if phrasebook else None


def build_card_reply(card: PhraseCard, is_politeness_question: bool) -> CoachReply:
    if is_politeness_question and card.speech_register:
        return PolitenessReply(kind="politeness", card=card)
    return CardReply(kind="card", card=card)


def get_no_match_reason(
    target_lang: str,
) -> Literal["unknown_phrase", "dictionary_only", "unsupported_language"]:
    if target_lang in PHRASEBOOK_PATHS:
        return "unknown_phrase"
    return "dictionary_only" if target_lang in NAME_PATHS else "unsupported_language"
