"""The role-play for each lesson situation."""

from dataclasses import dataclass

from pairakeet.lessons.phrasebook_data import SituationId
from pairakeet.voice.schemas import Character


@dataclass(frozen=True)
class Scenario:
    setting: str
    """For the model's prompt."""
    characters: tuple[Character, ...] = ("partner",)


SCENARIOS: dict[SituationId, Scenario] = {
    "morning-night": Scenario("The couple wake up, part for the day, and later say goodnight."),
    "love": Scenario("On a quiet evening, the couple tell each other how they feel."),
    "missing": Scenario("The couple are apart, and talk on the phone."),
    "date": Scenario(
        "The couple are at a restaurant. The waiter takes their order and brings the bill, and "
        "the couple talk in between.",
        ("waiter", "partner"),
    ),
    "compliments": Scenario("The partner shows a new outfit and shares some good news."),
    "home": Scenario("The partner comes home, and the couple plan dinner and the evening."),
    "meeting-parents": Scenario(
        "The learner visits the partner's parents for the first time.", ("father", "mother")
    ),
    "dinner-parents": Scenario(
        "The learner has dinner at the home of the partner's parents.", ("mother", "father")
    ),
    "making-up": Scenario("The couple make up after a small argument about forgotten plans."),
    "comforting": Scenario("The partner has had a hard day and needs comfort."),
    "celebrations": Scenario("It is the couple's anniversary, and the partner has a present."),
    "future": Scenario("The couple make plans for a holiday and for their life together."),
}
