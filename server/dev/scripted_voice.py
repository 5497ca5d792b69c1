"""Stand-ins that play a lesson's dialogue, so that a conversation needs no model server."""

from collections.abc import Sequence

from pairakeet.integrations.speech import create_speech_synthesizer
from pairakeet.integrations.transcription import create_transcriber
from pairakeet.languages import LANGUAGES
from pairakeet.lessons.built_in_content import build_phrasebook_card, build_phrasebook_lesson
from pairakeet.lessons.learner import Learner
from pairakeet.lessons.phrasebook_data import PHRASEBOOK_PATHS, SituationId, load_phrasebook
from pairakeet.settings import Settings
from pairakeet.voice.coach import count_replies, is_same_speech
from pairakeet.voice.scenarios import SCENARIOS
from pairakeet.voice.schemas import CoachTurn, TranscriptEntry, VoiceCorrection, VoiceLine
from pairakeet.voice.services import VoiceServices, create_voice_services

CLOSING_PHRASE_ID = "thank-you-so-much"
MISTAKEN_REPLY_INDEX = 1


class ScriptedTranscriber:
    """Ignores the audio and returns the lesson's reply. One is cut short, to cause a correction."""

    async def transcribe_audio(self, wav: bytes, language_code: str, previous_text: str) -> str:
        phrasebooks = [
            load_phrasebook(tag)
            for tag in PHRASEBOOK_PATHS
            if LANGUAGES[tag].transcription_code == language_code
        ]
        for phrasebook in phrasebooks:
            for situation in phrasebook.situations.values():
                for index, line in enumerate(situation.dialogue):
                    if line.target == previous_text:
                        reply = phrasebook.phrases[line.reply_phrase_id].target
                        return reply[:-2] if index == MISTAKEN_REPLY_INDEX else reply
        return ""


class ScriptedVoiceCoach:
    """Says the lesson's lines in order, and corrects each reply that is not the lesson's."""

    def supports_language(self, language_tag: str) -> bool:
        return language_tag in PHRASEBOOK_PATHS

    async def write_turn(
        self, learner: Learner, situation_id: SituationId, transcript: Sequence[TranscriptEntry]
    ) -> CoachTurn:
        phrasebook = load_phrasebook(learner.target_lang)
        dialogue = build_phrasebook_lesson(phrasebook, situation_id, learner).dialogue
        replies = [
            build_phrasebook_card(phrasebook, line.reply_phrase_id, learner) for line in dialogue
        ]
        index = min(count_replies(transcript), len(dialogue))
        is_final = index == len(dialogue)
        is_mistaken = index > 0 and not is_same_speech(
            transcript[-1].text, replies[index - 1].target
        )
        closing = build_phrasebook_card(phrasebook, CLOSING_PHRASE_ID, learner)
        characters = SCENARIOS[situation_id].characters
        return CoachTurn(
            # No lesson has lines for the waiter.
            character="partner" if "partner" in characters else characters[0],
            line=VoiceLine.model_validate(closing if is_final else dialogue[index]),
            correction=VoiceCorrection.model_validate(replies[index - 1]) if is_mistaken else None,
            hint=None if is_final else VoiceLine.model_validate(replies[index]),
            is_final=is_final,
        )


def create_dev_voice_services(settings: Settings) -> VoiceServices:
    return create_voice_services(settings) or VoiceServices(
        transcriber=create_transcriber(settings) or ScriptedTranscriber(),
        coach=ScriptedVoiceCoach(),
        synthesizer=create_speech_synthesizer(settings),
    )
