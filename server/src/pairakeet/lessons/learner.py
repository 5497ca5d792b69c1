from typing import Literal

from pairakeet.lessons.phrasebook_data import Gender
from pairakeet.schemas import CamelModel


class Learner(CamelModel):
    """The fields of a journey that shape a card or a lesson."""

    target_lang: str
    base_lang: str
    partner_name: str | None = None
    variety: str | None = None
    level: Literal["beginner", "intermediate", "advanced"] | None = None
    speaker_gender: Gender | None = None
    partner_gender: Gender | None = None
