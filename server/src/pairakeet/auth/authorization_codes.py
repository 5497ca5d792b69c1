"""The PKCE authorization code that carries a sign-in from the hosted page to the app."""

import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from authlib.oauth2.rfc7636.challenge import compare_s256_code_challenge
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.auth.models import AuthorizationCode
from pairakeet.auth.schemas import SignInRequest
from pairakeet.clock import get_now
from pairakeet.errors import ApiError, ErrorCode

CODE_LIFETIME = timedelta(minutes=5)


def issue_authorization_code(
    session: AsyncSession, user_id: UUID, code_challenge: str, redirect_uri: str
) -> str:
    code = secrets.token_urlsafe(32)
    session.add(
        AuthorizationCode(
            code_digest=_get_digest(code),
            user_id=user_id,
            code_challenge=code_challenge,
            redirect_uri=redirect_uri,
            expires_at=get_now() + CODE_LIFETIME,
        )
    )
    return code


async def redeem_authorization_code(session: AsyncSession, request: SignInRequest) -> UUID:
    """Consume the code and return its user's id. A failed attempt consumes it too."""
    stored_code = await session.scalar(
        delete(AuthorizationCode)
        .where(AuthorizationCode.code_digest == _get_digest(request.code))
        .returning(AuthorizationCode)
    )
    if (
        stored_code is None
        or stored_code.expires_at <= get_now()
        or stored_code.redirect_uri != request.redirect_uri
        or not compare_s256_code_challenge(request.code_verifier, stored_code.code_challenge)
    ):
        await session.commit()
        message = "code is unknown, used or expired, or codeVerifier or redirectUri does not match"
        raise ApiError(400, ErrorCode.SIGN_IN_FAILED, message)
    return stored_code.user_id


def _get_digest(code: str) -> str:
    return sha256(code.encode()).hexdigest()
