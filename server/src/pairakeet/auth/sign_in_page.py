"""The state of the hosted sign-in page, which lives in its query string."""

import re
from dataclasses import dataclass
from typing import Annotated, Literal
from urllib.parse import urlencode
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.auth.authorization_codes import issue_authorization_code
from pairakeet.auth.rendering import TemplateRenderer
from pairakeet.dependencies import AppServices, AppSettings
from pairakeet.i18n import UiLocale, choose_locale
from pairakeet.schemas import Text

SECURITY_HEADERS = {
    # No form-action directive: browsers apply it to the redirect back to the app.
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
    "X-Frame-Options": "DENY",
}


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    code_challenge: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]
    code_challenge_method: Literal["S256"]
    redirect_uri: Annotated[Text, Field(max_length=512)]
    state: Annotated[Text, Field(max_length=512)] = ""


class InvalidSignInLinkError(Exception):
    """The query string is not a valid authorization request. The user is never redirected."""

    def __init__(self, html: str) -> None:
        self.response = HTMLResponse(html, 400, SECURITY_HEADERS)


@dataclass(frozen=True)
class SignInPage:
    authorization: AuthorizationRequest
    locale: UiLocale
    renderer: TemplateRenderer

    def render_step(self, template_name: str, status_code: int = 200, **values: object) -> Response:
        query = urlencode({**dict(self.authorization), "ui_locales": self.locale})
        html = self.renderer.render_template(template_name, self.locale, query=query, **values)
        return HTMLResponse(html, status_code, SECURITY_HEADERS)

    def redirect_to_app(self, session: AsyncSession, user_id: UUID) -> Response:
        request = self.authorization
        code = issue_authorization_code(
            session, user_id, request.code_challenge, request.redirect_uri
        )
        query = urlencode({"code": code, "state": request.state})
        return RedirectResponse(f"{request.redirect_uri}?{query}", 303, SECURITY_HEADERS)


async def open_sign_in_page(
    request: Request, settings: AppSettings, services: AppServices
) -> SignInPage:
    preferences = [
        request.query_params.get("ui_locales", ""),
        request.headers.get("Accept-Language", ""),
    ]
    locale = choose_locale(re.split(r"[\s,;]+", " ".join(preferences)))
    try:
        authorization = AuthorizationRequest.model_validate(dict(request.query_params))
    except ValidationError:
        authorization = None
    if authorization is None or not any(
        re.fullmatch(pattern, authorization.redirect_uri)
        for pattern in settings.redirect_uri_patterns
    ):
        raise InvalidSignInLinkError(services.renderer.render_template("invalid_link.html", locale))
    return SignInPage(authorization, locale, services.renderer)


CurrentPage = Annotated[SignInPage, Depends(open_sign_in_page)]
