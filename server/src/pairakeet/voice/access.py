"""Who may hold a conversation. Each refusal is an `ApiError`, which ends the conversation."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.auth.models import AuthSession
from pairakeet.auth.sessions import Caller
from pairakeet.billing.service import get_entitlement
from pairakeet.clock import get_now
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.rate_limits import RateLimit
from pairakeet.realtime.events import Event, EventType, publish_event
from pairakeet.users.models import User
from pairakeet.voice.quota import get_remaining_seconds

# Openings and failed turns cost no minutes, so this limit bounds the upstream calls they cause.
TURN_RATE_LIMIT = RateLimit("voice_turn", 400, timedelta(hours=1))


async def claim_conversation(session: AsyncSession, user_id: UUID, conversation_id: UUID) -> None:
    """End the user's other conversation, on any worker.

    The newest one wins because a phone that lost its connection leaves its old socket open.
    """
    await session.execute(
        update(User).where(User.id == user_id).values(voice_conversation_id=conversation_id)
    )
    await publish_event(session, user_id, Event(type=EventType.VOICE_STARTED))


async def check_access(session: AsyncSession, caller: Caller, conversation_id: UUID) -> None:
    result = await session.execute(
        select(User.voice_conversation_id)
        .join(AuthSession)
        .where(AuthSession.id == caller.auth_session_id, AuthSession.expires_at > get_now())
    )
    row = result.one_or_none()
    if row is None:
        raise ApiError(401, ErrorCode.SESSION_EXPIRED, "The session expired or was revoked")
    if row.voice_conversation_id != conversation_id:
        raise ApiError(409, ErrorCode.VOICE_REPLACED, "The user started another conversation")
    if "voice" not in (await get_entitlement(session, caller.user.id)).limits.practice_modes:
        raise ApiError(403, ErrorCode.PREMIUM_REQUIRED, "The plan has no voice conversations")


async def admit_turn(session: AsyncSession, caller: Caller, conversation_id: UUID) -> None:
    """Any time left admits a whole utterance, so nobody is cut off in mid-sentence."""
    await check_access(session, caller, conversation_id)
    if await get_remaining_seconds(session, caller.user) == 0:
        raise ApiError(429, ErrorCode.VOICE_QUOTA_EXCEEDED, "Today's voice seconds are used")
    await TURN_RATE_LIMIT.count_attempt(session, str(caller.user.id))
