"""Lessons written by the language model."""

from pydantic import ValidationError

from pairakeet.integrations.language_model import (
    ChatMessage,
    LanguageModel,
    LanguageModelError,
    parse_json_reply,
)
from pairakeet.lessons.learner import Learner
from pairakeet.lessons.model_cards import (
    ModelOutput,
    ModelPhrase,
    ModelText,
    describe_phrase_fields,
    describe_role,
    format_user_data,
    get_language_names,
)
from pairakeet.lessons.phrasebook_data import (
    FALLBACK_LANGUAGE_TAG,
    SituationId,
    load_phrasebook,
)
from pairakeet.lessons.schemas import DialogueTurn, Lesson, LessonPhrase

# A lesson is about ten times as long as a coach reply.
LESSON_TIMEOUT_SECONDS = 120
LESSON_PHRASE_COUNT = 8
MIN_PHRASE_COUNT = 4
DIALOGUE_TURN_COUNT = 3


class ModelDialogueTurn(ModelOutput):
    target: ModelText = ""
    romanization: ModelText = ""
    meaning: ModelText = ""
    reply: ModelText = ""


class ModelLesson(ModelOutput):
    title: ModelText = ""
    etiquette: ModelText = ""
    phrases: list[ModelPhrase]
    dialogue: list[ModelDialogueTurn]


async def write_own_lesson(
    model: LanguageModel, learner: Learner, lesson_id: str, situation: str
) -> Lesson:
    output = await request_lesson(model, learner, format_user_data(learner, situation=situation))
    return build_lesson(output, learner, lesson_id, situation_id=None)


async def write_standard_lesson(
    model: LanguageModel, target_lang: str, base_lang: str, situation_id: SituationId
) -> Lesson:
    """Write a lesson that users share, so the prompt holds nothing about any of them."""
    learner = Learner(target_lang=target_lang, base_lang=base_lang)
    english = load_phrasebook(FALLBACK_LANGUAGE_TAG)
    situation = english.situations[situation_id]
    meanings = [english.phrases[phrase_id].target for phrase_id in situation.phrase_ids]
    user_data = format_user_data(learner, situation=situation.title, meaningsToTeach=meanings)
    output = await request_lesson(model, learner, user_data)
    return build_lesson(output, learner, situation_id, situation_id)


async def request_lesson(model: LanguageModel, learner: Learner, user_data: str) -> ModelLesson:
    target_name, base_name = get_language_names(learner)
    instructions = (
        f"{describe_role(learner)}"
        "Write a short lesson for the `situation`. Reply with one JSON object:\n"
        f'"title": at most six words in {base_name}\n'
        f'"etiquette": two or three sentences in {base_name} on how this situation goes among '
        f"speakers of {target_name}\n"
        f'"phrases": {LESSON_PHRASE_COUNT} different things that the learner would say\n'
        f'"dialogue": {DIALOGUE_TURN_COUNT} lines that the other person would say, each with '
        '"target", "romanization", "meaning", and "reply": an exact copy of the "target" of the '
        "one phrase that answers it\n"
        f"Each phrase is an object with:\n{describe_phrase_fields(learner)}"
    )
    messages = [
        ChatMessage(role="system", content=instructions),
        ChatMessage(role="user", content=user_data),
    ]
    text = await model.complete_chat(messages, ModelLesson, LESSON_TIMEOUT_SECONDS)
    output = parse_json_reply(text, ModelLesson)
    if output is None:
        raise LanguageModelError("The reply is not a lesson")
    return output


def build_lesson(
    output: ModelLesson, learner: Learner, lesson_id: str, situation_id: SituationId | None
) -> Lesson:
    """Drop unusable phrases and turns, and raise `LanguageModelError` if too few remain."""
    cards = {card.target: card for phrase in output.phrases if (card := phrase.to_card(learner))}
    phrases = [
        LessonPhrase(id=f"phrase-{index}", **dict(card))
        for index, card in enumerate(list(cards.values())[:LESSON_PHRASE_COUNT])
    ]
    phrase_ids = {phrase.target: phrase.id for phrase in phrases}
    turns = [turn for turn in output.dialogue if turn.reply in phrase_ids]
    if len(phrases) < MIN_PHRASE_COUNT or not turns:
        raise LanguageModelError(f"The lesson has {len(phrases)} phrases and {len(turns)} turns")
    try:
        return Lesson(
            id=lesson_id,
            situation_id=situation_id,
            origin="model",
            title=output.title,
            target_lang=learner.target_lang,
            meaning_lang=learner.base_lang,
            etiquette=output.etiquette,
            etiquette_lang=learner.base_lang,
            phrases=phrases,
            dialogue=[
                DialogueTurn(
                    target=turn.target,
                    romanization=turn.romanization or None,
                    meaning=turn.meaning,
                    reply_phrase_id=phrase_ids[turn.reply],
                )
                for turn in turns[:DIALOGUE_TURN_COUNT]
            ],
        )
    except ValidationError as error:
        raise LanguageModelError("A field of the lesson is empty or too long") from error
