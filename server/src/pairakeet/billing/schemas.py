from typing import Annotated, Literal

from pydantic import Field

from pairakeet.schemas import CamelModel, NonBlankText, Timestamp

PracticeMode = Literal[
    "flashcards", "match", "speed", "typing", "puzzle", "daily", "voice", "challenge"
]


class PlanLimits(CamelModel):
    journeys: int
    """Unarchived journeys."""
    coach_questions_per_day: int
    phrases_per_journey: int | None
    """Null means unlimited."""
    practice_modes: list[PracticeMode]
    voice_seconds_per_day: int
    partner_item_types: list[Literal["encouragement", "note", "word", "challenge"]]
    has_recordings: bool
    has_phrase_checks: bool


class Entitlement(CamelModel):
    tier: Literal["free", "premium"]
    source: Literal["own", "partner"]
    expires_at: Timestamp | None
    limits: PlanLimits


class Plan(CamelModel):
    """A subscription on offer. Its price comes from the device's store."""

    id: Literal["monthly", "yearly"]
    period_months: int


class PlanCatalog(CamelModel):
    plans: list[Plan]
    free_limits: PlanLimits
    premium_limits: PlanLimits


class ReceiptSubmission(CamelModel):
    receipt: Annotated[NonBlankText, Field(max_length=100_000)]
