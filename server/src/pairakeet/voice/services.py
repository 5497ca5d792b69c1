from dataclasses import dataclass

from pairakeet.integrations.language_model import create_language_model
from pairakeet.integrations.speech import SpeechSynthesizer, create_speech_synthesizer
from pairakeet.integrations.transcription import Transcriber, create_transcriber
from pairakeet.languages import LANGUAGES
from pairakeet.settings import Settings
from pairakeet.voice.coach import ModelVoiceCoach, VoiceCoach


@dataclass
class VoiceServices:
    transcriber: Transcriber
    coach: VoiceCoach
    synthesizer: SpeechSynthesizer | None

    def get_transcription_code(self, language_tag: str) -> str | None:
        """Return None when no conversation can be held in `language_tag`."""
        is_supported = self.coach.supports_language(language_tag)
        return LANGUAGES[language_tag].transcription_code if is_supported else None


def create_voice_services(settings: Settings) -> VoiceServices | None:
    """Return None unless both a transcription server and a language model are configured."""
    transcriber, model = create_transcriber(settings), create_language_model(settings)
    if transcriber is None or model is None:
        return None
    return VoiceServices(transcriber, ModelVoiceCoach(model), create_speech_synthesizer(settings))
