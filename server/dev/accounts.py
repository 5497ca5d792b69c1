"""Test logins: buttons on the sign-in page, and JSON routes for automated tests."""

import secrets
from datetime import timedelta
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Response
from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo_couple import add_demo_partner, get_partner_email
from dev.demo_history import add_demo_history
from pairakeet.auth.dependencies import CurrentUser
from pairakeet.auth.schemas import SignInResponse
from pairakeet.auth.sessions import issue_token
from pairakeet.auth.sign_in_page import CurrentPage
from pairakeet.billing.models import UsageCounter
from pairakeet.billing.service import grant_premium
from pairakeet.clock import get_local_date, get_now
from pairakeet.dependencies import AppServices, AppSettings, DbSession
from pairakeet.i18n import DEFAULT_LOCALE, UiLocale
from pairakeet.integrations.storage import FileStorage
from pairakeet.schemas import CamelModel
from pairakeet.users.models import User
from pairakeet.users.schemas import UserProfile
from pairakeet.users.service import get_or_create_user

DEMO_EMAIL = "demo@example.com"
COUPLE_EMAIL = "couple@example.com"

router = APIRouter(prefix="/dev")


class AccountOptions(CamelModel):
    email: str = Field(default_factory=lambda: f"test-{secrets.token_hex(4)}@example.com")
    """An address that already has an account signs in to it, as a second device would."""
    display_name: str | None = None
    ui_locale: UiLocale = DEFAULT_LOCALE
    time_zone: str | None = None
    has_demo_history: bool = False
    has_demo_partner: bool = False
    """Adds the demo history too. The partner's address is `yuki.<email>`."""
    is_premium: bool = False
    questions_used: int | None = None
    voice_seconds_used: int | None = None


async def prepare_account(
    session: AsyncSession, file_storage: FileStorage, options: AccountOptions
) -> User:
    user = await get_or_create_user(session, options.email, options.ui_locale)
    user.display_name = options.display_name or user.display_name
    user.time_zone = options.time_zone or user.time_zone
    if (options.has_demo_history or options.has_demo_partner) and user.sync_version == 0:
        user.display_name = user.display_name or "Sam"
        await add_demo_history(session, user)
        if options.has_demo_partner:
            await add_demo_partner(session, file_storage, user)
    if options.is_premium:
        await grant_premium(session, user.id, get_now() + timedelta(days=30))
    today = get_local_date(user.time_zone)
    if options.questions_used is not None:
        await session.merge(
            UsageCounter(user_id=user.id, date=today, coach_questions=options.questions_used)
        )
    if options.voice_seconds_used is not None:
        await session.merge(
            UsageCounter(user_id=user.id, date=today, voice_seconds=options.voice_seconds_used)
        )
    return user


@router.post("/sign-in")
async def sign_in_with_test_login(
    login: Annotated[Literal["new", "demo", "sam", "yuki", "latest"], Form()],
    page: CurrentPage,
    session: DbSession,
    services: AppServices,
) -> Response:
    options = AccountOptions(ui_locale=page.locale)
    if login == "demo":
        options.email = DEMO_EMAIL
        options.has_demo_history = True
    elif login in ("sam", "yuki"):
        options.email = COUPLE_EMAIL
        options.has_demo_partner = True
    elif login == "latest":
        latest_email = select(User.email).order_by(User.created_at.desc()).limit(1)
        options.email = await session.scalar(latest_email) or options.email
    user = await prepare_account(session, services.file_storage, options)
    if login == "yuki":
        user = await get_or_create_user(session, get_partner_email(user.email), page.locale)
    return page.redirect_to_app(session, user.id)


@router.post("/accounts")
async def create_test_account(
    options: AccountOptions, session: DbSession, settings: AppSettings, services: AppServices
) -> SignInResponse:
    user = await prepare_account(session, services.file_storage, options)
    token = await issue_token(session, settings, user.id)
    return SignInResponse(token=token, user=UserProfile.model_validate(user))


@router.post("/premium/expire", status_code=204)
async def expire_premium(user: CurrentUser, session: DbSession) -> None:
    await grant_premium(session, user.id, get_now())
