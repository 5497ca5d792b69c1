"""Session tokens. A token names a session row, and only the row expires."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.auth.models import AuthSession
from pairakeet.clock import get_now
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.realtime.events import Event, EventType, publish_event
from pairakeet.settings import Settings
from pairakeet.users.models import User
from pairakeet.users.service import is_account_deleted

TOKEN_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)

# Every request runs this statement, so it is built once.
SELECT_SESSION_USER = (
    select(User, AuthSession.expires_at)
    .join(AuthSession)
    .where(AuthSession.id == bindparam("auth_session_id"))
)


@dataclass(frozen=True)
class Caller:
    user: User
    auth_session_id: UUID


async def issue_token(session: AsyncSession, settings: Settings, user_id: UUID) -> str:
    auth_session = AuthSession(id=uuid4(), user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    claims = {"sub": str(user_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, _get_signing_key(settings), TOKEN_ALGORITHM)


async def authenticate_token(session: AsyncSession, settings: Settings, token: str) -> Caller:
    """Return who holds `token` and extend their session, or raise a 401."""
    try:
        claims = jwt.decode(token, _get_signing_key(settings), [TOKEN_ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The bearer token is invalid") from error

    now = get_now()
    auth_session_id = UUID(claims["sid"])
    result = await session.execute(SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    row = result.one_or_none()
    if row is None or row.expires_at <= now:
        if await is_account_deleted(session, UUID(claims["sub"])):
            raise ApiError(401, ErrorCode.ACCOUNT_DELETED, "The account was deleted")
        raise ApiError(401, ErrorCode.SESSION_EXPIRED, "The session expired or was revoked")

    if row.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        await session.execute(
            update(AuthSession)
            .where(AuthSession.id == auth_session_id)
            .values(expires_at=now + SESSION_LIFETIME)
        )
        await session.commit()
    return Caller(row.User, auth_session_id)


async def revoke_session(session: AsyncSession, caller: Caller) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == caller.auth_session_id))
    event = Event(type=EventType.SESSION_REVOKED)
    await publish_event(session, caller.user.id, event, caller.auth_session_id)


async def set_push_token(
    session: AsyncSession, auth_session_id: UUID, push_token: str | None
) -> None:
    if push_token is not None:
        # A phone that signed out offline must stop receiving its previous account's pushes.
        await session.execute(
            update(AuthSession).where(AuthSession.push_token == push_token).values(push_token=None)
        )
    await session.execute(
        update(AuthSession).where(AuthSession.id == auth_session_id).values(push_token=push_token)
    )


def _get_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)
