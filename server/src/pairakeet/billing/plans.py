"""The only definition of what each plan allows. The app receives it with the entitlement."""

from typing import get_args

from pairakeet.billing.schemas import Plan, PlanCatalog, PlanLimits, PracticeMode

FREE_LIMITS = PlanLimits(
    journeys=1,
    coach_questions_per_day=10,
    phrases_per_journey=100,
    # A challenge received from a partner is playable on any plan.
    practice_modes=["flashcards", "match", "typing", "daily", "challenge"],
    voice_seconds_per_day=0,
    partner_item_types=["encouragement", "note"],
    has_recordings=False,
    has_phrase_checks=False,
)

PREMIUM_LIMITS = PlanLimits(
    journeys=5,
    coach_questions_per_day=200,
    phrases_per_journey=None,
    practice_modes=list(get_args(PracticeMode)),
    voice_seconds_per_day=30 * 60,
    partner_item_types=["encouragement", "note", "word", "challenge"],
    has_recordings=True,
    has_phrase_checks=True,
)

PLAN_CATALOG = PlanCatalog(
    plans=[Plan(id="monthly", period_months=1), Plan(id="yearly", period_months=12)],
    free_limits=FREE_LIMITS,
    premium_limits=PREMIUM_LIMITS,
)
