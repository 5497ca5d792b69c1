from pairakeet.schemas import CamelModel, Gender, Level


class Learner(CamelModel):
    """The fields of a journey that shape a card or a lesson."""

    target_lang: str
    base_lang: str
    partner_name: str | None = None
    variety: str | None = None
    level: Level | None = None
    speaker_gender: Gender | None = None
    partner_gender: Gender | None = None
