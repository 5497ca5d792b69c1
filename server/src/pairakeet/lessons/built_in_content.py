"""Cards, lessons and word sets assembled from the phrasebook and the picture dictionary."""

from pairakeet.lessons.dictionary_data import (
    EMOJI_BY_WORD_ID,
    WORD_SETS,
    get_dictionary_meaning_lang,
    get_word_names,
)
from pairakeet.lessons.learner import Learner
from pairakeet.lessons.phrasebook_data import (
    FALLBACK_LANGUAGE_TAG,
    Phrasebook,
    SituationId,
    get_base_phrasebook,
)
from pairakeet.lessons.schemas import (
    DialogueTurn,
    DictionaryWord,
    Lesson,
    LessonPhrase,
    PhraseCard,
    PhraseVariant,
    PictureDictionary,
    WordSet,
)


def build_phrasebook_card(phrasebook: Phrasebook, phrase_id: str, learner: Learner) -> PhraseCard:
    base_phrasebook = get_base_phrasebook(learner.base_lang)
    entry, base_entry = phrasebook.phrases[phrase_id], base_phrasebook.phrases[phrase_id]
    wording = entry.select_wording(learner.speaker_gender, learner.partner_gender)
    is_base_english = base_phrasebook.language_tag == FALLBACK_LANGUAGE_TAG
    return PhraseCard(
        origin="phrasebook",
        target=wording.target,
        target_lang=phrasebook.language_tag,
        reading=wording.reading,
        romanization=wording.romanization,
        meaning=base_entry.select_wording(learner.speaker_gender, learner.partner_gender).target,
        meaning_lang=base_phrasebook.language_tag,
        example=entry.example,
        example_meaning=entry.example_meaning if is_base_english else base_entry.example,
        note=entry.note,
        note_lang=FALLBACK_LANGUAGE_TAG,
        speech_register=entry.speech_register,
    )


def list_variants(phrasebook: Phrasebook, phrase_id: str) -> list[PhraseVariant]:
    return [
        PhraseVariant.model_validate(variant.model_dump(exclude={"reading"}))
        for variant in phrasebook.phrases[phrase_id].variants
    ]


def build_phrasebook_lesson(
    phrasebook: Phrasebook, situation_id: SituationId, learner: Learner
) -> Lesson:
    base_phrasebook = get_base_phrasebook(learner.base_lang)
    situation = phrasebook.situations[situation_id]
    base_situation = base_phrasebook.situations[situation_id]
    return Lesson(
        id=situation_id,
        situation_id=situation_id,
        origin="phrasebook",
        title=base_situation.title,
        target_lang=phrasebook.language_tag,
        meaning_lang=base_phrasebook.language_tag,
        etiquette=situation.etiquette,
        etiquette_lang=FALLBACK_LANGUAGE_TAG,
        phrases=[
            LessonPhrase(
                id=phrase_id,
                variants=list_variants(phrasebook, phrase_id),
                **dict(build_phrasebook_card(phrasebook, phrase_id, learner)),
            )
            for phrase_id in situation.phrase_ids
        ],
        dialogue=[
            DialogueTurn(
                target=line.target,
                romanization=line.romanization,
                meaning=base_line.target,
                reply_phrase_id=line.reply_phrase_id,
            )
            for line, base_line in zip(situation.dialogue, base_situation.dialogue, strict=True)
        ],
    )


def find_dictionary_word(word_id: str, target_lang: str, base_lang: str) -> DictionaryWord | None:
    target = get_word_names(target_lang).get(word_id)
    meaning = get_word_names(get_dictionary_meaning_lang(base_lang)).get(word_id)
    if target is None or meaning is None:
        return None
    return DictionaryWord(
        id=word_id, emoji=EMOJI_BY_WORD_ID[word_id], target=target, meaning=meaning
    )


def find_dictionary_card(word_id: str, learner: Learner) -> PhraseCard | None:
    word = find_dictionary_word(word_id, learner.target_lang, learner.base_lang)
    if word is None:
        return None
    return PhraseCard(
        origin="dictionary",
        target=word.target,
        target_lang=learner.target_lang,
        meaning=word.meaning,
        meaning_lang=get_dictionary_meaning_lang(learner.base_lang),
        emoji=word.emoji,
    )


def build_picture_dictionary(target_lang: str, base_lang: str) -> PictureDictionary:
    word_sets = []
    for set_id, word_ids in WORD_SETS.items():
        found_words = (find_dictionary_word(id_, target_lang, base_lang) for id_ in word_ids)
        if words := [word for word in found_words if word]:
            word_sets.append(WordSet(id=set_id, words=words))
    return PictureDictionary(
        target_lang=target_lang, meaning_lang=get_dictionary_meaning_lang(base_lang), sets=word_sets
    )
