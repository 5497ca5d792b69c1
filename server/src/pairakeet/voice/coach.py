"""Writes the coach's side of a conversation."""

import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol, TypeVar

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
    ModelText,
    describe_role,
    format_user_data,
    get_language_names,
)
from pairakeet.lessons.phrasebook_data import SituationId
from pairakeet.voice.scenarios import SCENARIOS, Scenario
from pairakeet.voice.schemas import (
    Character,
    CoachTurn,
    TranscriptEntry,
    VoiceCorrection,
    VoiceLine,
)

TURN_TIMEOUT_SECONDS = 30
MIN_REPLY_COUNT = 6

LineT = TypeVar("LineT", bound=VoiceLine)


class VoiceCoach(Protocol):
    def supports_language(self, language_tag: str) -> bool: ...

    async def write_turn(
        self, learner: Learner, situation_id: SituationId, transcript: Sequence[TranscriptEntry]
    ) -> CoachTurn:
        """Answer `transcript`, or open the scene if it is empty. Raises `LanguageModelError`."""
        ...


class ModelTurn(ModelOutput):
    """Flat, because some servers cannot constrain their output to a nested schema."""

    correction: ModelText = ""
    correction_romanization: ModelText = ""
    correction_meaning: ModelText = ""
    correction_note: ModelText = ""
    character: ModelText = ""
    line: ModelText = ""
    line_romanization: ModelText = ""
    line_meaning: ModelText = ""
    hint: ModelText = ""
    hint_romanization: ModelText = ""
    hint_meaning: ModelText = ""
    is_final: bool = False


@dataclass(frozen=True)
class ModelVoiceCoach:
    model: LanguageModel

    def supports_language(self, language_tag: str) -> bool:
        return True

    async def write_turn(
        self, learner: Learner, situation_id: SituationId, transcript: Sequence[TranscriptEntry]
    ) -> CoachTurn:
        scenario = SCENARIOS[situation_id]
        entries = [entry.model_dump() for entry in transcript]
        messages = [
            ChatMessage(role="system", content=build_instructions(learner, scenario)),
            ChatMessage(role="user", content=format_user_data(learner, transcript=entries)),
        ]
        text = await self.model.complete_chat(messages, ModelTurn, TURN_TIMEOUT_SECONDS)
        output = parse_json_reply(text, ModelTurn)
        if output is None:
            raise LanguageModelError("The reply is malformed JSON")
        return build_turn(output, scenario, transcript)


def count_replies(transcript: Sequence[TranscriptEntry]) -> int:
    return sum(entry.speaker == "learner" for entry in transcript)


def build_instructions(learner: Learner, scenario: Scenario) -> str:
    target_name, base_name = get_language_names(learner)
    return (
        f"{describe_role(learner)}"
        f"The learner is rehearsing a scene aloud. {scenario.setting} You play: "
        f"{', '.join(scenario.characters)}. Stay in character, match the learner's level (beginner "
        "if none is given), and make each line easy to answer. `transcript` is the scene so far: "
        f"if it is empty, open the scene as the {scenario.characters[0]}.\n"
        "Reply with one JSON object:\n"
        f'"correction": the learner\'s last line in natural {target_name}, if it has a mistake or '
        'is too casual or too formal, else "". That line was transcribed from speech, so ignore '
        "its spelling and punctuation\n"
        f'"correctionNote": one kind sentence in {base_name} on what changed, else ""\n'
        '"character": who speaks now\n'
        f'"line": what they say, in one or two short sentences of {target_name}\n'
        f'"hint": one short thing that the learner could answer, in {target_name}\n'
        '"correctionRomanization", "lineRomanization", "hintRomanization": the standard '
        'romanization of each, or "" if it is in Latin script\n'
        f'"correctionMeaning", "lineMeaning", "hintMeaning": the meaning of each in {base_name}\n'
        '"isFinal": true if the line ends the scene, which it may once the learner has spoken '
        f"{MIN_REPLY_COUNT} times"
    )


def build_turn(
    output: ModelTurn, scenario: Scenario, transcript: Sequence[TranscriptEntry]
) -> CoachTurn:
    line = build_line(VoiceLine, output.line, output.line_romanization, output.line_meaning)
    if line is None:
        raise LanguageModelError("The reply has no line with a meaning")
    characters: dict[str, Character] = {name: name for name in scenario.characters}
    return CoachTurn(
        character=characters.get(output.character.lower(), scenario.characters[0]),
        line=line,
        correction=build_correction(output, transcript[-1].text) if transcript else None,
        hint=build_line(VoiceLine, output.hint, output.hint_romanization, output.hint_meaning),
        is_final=output.is_final and count_replies(transcript) >= MIN_REPLY_COUNT,
    )


def build_correction(output: ModelTurn, utterance: str) -> VoiceCorrection | None:
    if is_same_speech(output.correction, utterance):
        return None
    return build_line(
        VoiceCorrection,
        output.correction,
        output.correction_romanization,
        output.correction_meaning,
        note=output.correction_note or None,
    )


def is_same_speech(first: str, second: str) -> bool:
    """Case, spaces and punctuation are the transcriber's choice, not the learner's."""
    return get_spoken_characters(first) == get_spoken_characters(second)


def get_spoken_characters(text: str) -> str:
    """Return the letters, marks and digits of `text`."""
    normalized = unicodedata.normalize("NFKC", text).casefold()
    return "".join(char for char in normalized if unicodedata.category(char)[0] in "LMN")


def build_line(
    line_type: type[LineT], target: str, romanization: str, meaning: str, **fields: str | None
) -> LineT | None:
    """Return None when `target` or `meaning` is missing, or a field exceeds its limit."""
    try:
        return line_type.model_validate(
            {"target": target, "romanization": romanization or None, "meaning": meaning, **fields}
        )
    except ValidationError:
        return None
