"""Events carry ids only: they tell the app what to fetch."""

from enum import StrEnum
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.schemas import CamelModel

EVENT_CHANNEL = "pairakeet_events"


class EventType(StrEnum):
    ITEM_NEW = "item.new"
    ITEM_CHANGED = "item.changed"
    LINK_CHANGED = "link.changed"
    ENTITLEMENT_CHANGED = "entitlement.changed"
    # Events may have been missed, so everything must be fetched.
    RESYNC = "resync"
    # Never sent to the app: it closes the socket instead.
    SESSION_REVOKED = "session.revoked"
    # Never sent to the app: it ends the user's previous voice conversation.
    VOICE_STARTED = "voice.started"


class Event(CamelModel):
    type: EventType
    item_id: UUID | None = None


class EventEnvelope(BaseModel):
    user_id: UUID
    auth_session_id: UUID | None
    event: Event


async def publish_event(
    session: AsyncSession, user_id: UUID, event: Event, auth_session_id: UUID | None = None
) -> None:
    """Send `event` to the user's sockets on every worker, if and when `session` commits.

    With `auth_session_id`, only that device's sockets receive it.
    """
    envelope = EventEnvelope(user_id=user_id, auth_session_id=auth_session_id, event=event)
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, envelope.model_dump_json())))
