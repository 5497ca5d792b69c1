"""The coach with a language model."""

from collections.abc import Sequence

from pairakeet.coach.schemas import (
    CardReply,
    CoachExchange,
    CoachReply,
    NoMatchReply,
    PolitenessReply,
    TextReply,
)
from pairakeet.integrations.language_model import (
    ChatMessage,
    LanguageModel,
    LanguageModelError,
    parse_json_reply,
)
from pairakeet.lessons.learner import Learner
from pairakeet.lessons.model_cards import (
    ModelPhrase,
    ModelText,
    clean_model_text,
    describe_phrase_fields,
    describe_role,
    format_user_data,
    get_language_names,
)

REPLY_TIMEOUT_SECONDS = 30
MAX_REPLY_LENGTH = 4000


class ModelReply(ModelPhrase):
    answer: ModelText = ""


async def answer_with_model(
    model: LanguageModel, question: str, learner: Learner, recent_exchanges: Sequence[CoachExchange]
) -> CoachReply:
    """Answer `question`. `recent_exchanges`, oldest first, give a follow-up its context."""
    messages = [ChatMessage(role="system", content=build_instructions(learner))]
    for exchange in recent_exchanges:
        if not isinstance(exchange.reply, NoMatchReply):
            messages.append(build_question_message(exchange.text, learner))
            messages.append(ChatMessage(role="assistant", content=format_reply(exchange.reply)))
    messages.append(build_question_message(question, learner))
    text = await model.complete_chat(messages, ModelReply, REPLY_TIMEOUT_SECONDS)
    return parse_reply(text, learner)


def build_instructions(learner: Learner) -> str:
    _, base_name = get_language_names(learner)
    return (
        f"{describe_role(learner)}"
        "Answer the `question` with one JSON object that has these string fields:\n"
        f"{describe_phrase_fields(learner)}"
        f'"answer": a brief direct answer in {base_name} if the question needs more than the '
        'phrase (is it polite, why, what is the difference), else ""\n'
        'If no phrase fits the question, fill only "answer". Politely decline questions that are '
        "not about the language or its culture."
    )


def build_question_message(question: str, learner: Learner) -> ChatMessage:
    return ChatMessage(role="user", content=format_user_data(learner, question=question))


def format_reply(reply: CardReply | PolitenessReply | TextReply) -> str:
    """Write an earlier reply in the requested format, because models imitate earlier turns."""
    if isinstance(reply, TextReply):
        return ModelReply(answer=reply.text).model_dump_json()
    return ModelReply.model_validate(dict(reply.card)).model_dump_json()


def parse_reply(text: str, learner: Learner) -> CardReply | TextReply:
    output = parse_json_reply(text, ModelReply)
    if output is None:
        if text.startswith(("{", "```json")):
            raise LanguageModelError("The reply is malformed JSON")
        return build_text_reply(clean_model_text(text))
    if card := output.to_card(learner):
        return CardReply(kind="card", card=card, remark=output.answer[:MAX_REPLY_LENGTH] or None)
    parts = [output.answer, output.target, output.romanization, output.meaning, output.note]
    return build_text_reply("\n".join(filter(None, parts)))


def build_text_reply(text: str) -> TextReply:
    if not text:
        raise LanguageModelError("The reply has no text")
    return TextReply(kind="text", text=text[:MAX_REPLY_LENGTH])
