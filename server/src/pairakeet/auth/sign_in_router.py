"""The hosted sign-in page. No response depends on whether an account exists."""

from typing import Annotated

import structlog
from fastapi import APIRouter, Form, Response

from pairakeet.auth.email_codes import (
    SEND_COOLDOWN,
    SENDS_PER_CLIENT,
    SENDS_PER_EMAIL,
    SignInAttempt,
    normalize_email,
)
from pairakeet.auth.sign_in_page import CurrentPage, SignInPage
from pairakeet.dependencies import AppServices, AppSettings, ClientAddress, DbSession
from pairakeet.errors import ApiError
from pairakeet.i18n import get_message
from pairakeet.integrations.mail import Email, MailError
from pairakeet.users.service import get_or_create_user

logger = structlog.get_logger()
router = APIRouter(prefix="/auth/authorize", include_in_schema=False)

TypedEmail = Annotated[str, Form(alias="email", max_length=1000)]
TypedCode = Annotated[str, Form(alias="code", max_length=1000)]


@router.get("")
async def show_email_step(page: CurrentPage) -> Response:
    return page.render_step("email_step.html")


@router.post("")
async def send_email_code(
    page: CurrentPage,
    session: DbSession,
    settings: AppSettings,
    services: AppServices,
    client_address: ClientAddress,
    typed_email: TypedEmail = "",
) -> Response:
    email = normalize_email(typed_email)
    if email is None:
        return _render_invalid_email(page, typed_email)
    attempt = SignInAttempt(session, settings, email, page.authorization.code_challenge)
    is_resend = await attempt.has_usable_code()
    # A refusal keeps the user on the step where their earlier code still works.
    current_step = "code_step.html" if is_resend else "email_step.html"

    limits = [
        (SENDS_PER_CLIENT, client_address, "signIn.tooManyCodes"),
        (SEND_COOLDOWN, email, "signIn.sentRecently"),
        (SENDS_PER_EMAIL, email, "signIn.tooManyCodes"),
    ]
    for limit, subject, error in limits:
        try:
            await limit.count_attempt(session, subject)
        except ApiError:
            await session.rollback()
            return page.render_step(current_step, 429, email=email, error=error)

    code = await attempt.issue_code()
    # The mail server can be slow, so the database connection is released first.
    await session.commit()
    try:
        await services.mailer.send_email(_build_email(page, email, code))
    except MailError:
        logger.exception("sign_in_email_failed")
        await attempt.discard_code()
        for limit, subject, _ in limits[1:]:
            await limit.refund_attempt(session, subject)
        return page.render_step("email_step.html", 503, email=email, error="signIn.sendFailed")
    notice = "signIn.codeResent" if is_resend else None
    return page.render_step("code_step.html", email=email, notice=notice)


@router.post("/verify")
async def verify_email_code(
    page: CurrentPage,
    session: DbSession,
    settings: AppSettings,
    typed_email: TypedEmail = "",
    typed_code: TypedCode = "",
) -> Response:
    email = normalize_email(typed_email)
    if email is None:
        return _render_invalid_email(page, typed_email)
    attempt = SignInAttempt(session, settings, email, page.authorization.code_challenge)
    outcome = await attempt.check_code(typed_code)
    if outcome != "correct":
        error = "signIn.wrongCode" if outcome == "wrong" else "signIn.expiredCode"
        return page.render_step("code_step.html", 400, email=email, error=error)
    user = await get_or_create_user(session, email, page.locale)
    return page.redirect_to_app(session, user.id)


def _render_invalid_email(page: SignInPage, typed_email: str) -> Response:
    return page.render_step("email_step.html", 400, email=typed_email, error="signIn.invalidEmail")


def _build_email(page: SignInPage, recipient: str, code: str) -> Email:
    paragraphs = [
        get_message(page.locale, "email.body"),
        code,
        get_message(page.locale, "email.footnote"),
    ]
    return Email(
        recipient=recipient,
        subject=get_message(page.locale, "email.subject", code=code),
        text="\n\n".join(paragraphs),
        html=page.renderer.render_template("code_email.html", page.locale, code=code),
    )
