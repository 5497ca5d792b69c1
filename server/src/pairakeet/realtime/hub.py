"""Relays PostgreSQL notifications to the sockets that this worker holds."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field
from uuid import UUID

import psycopg
import structlog
from pydantic import ValidationError
from sqlalchemy import make_url

from pairakeet.database import CONNECT_TIMEOUT_SECONDS
from pairakeet.realtime.events import EVENT_CHANNEL, Event, EventEnvelope, EventType

RECONNECT_DELAY_SECONDS = 1.0

logger = structlog.get_logger()


@dataclass(eq=False)
class _Subscription:
    auth_session_id: UUID
    events: asyncio.Queue[Event] = field(default_factory=asyncio.Queue)


class EventHub:
    def __init__(self, database_url: str) -> None:
        self._database_url = make_url(database_url).set(drivername="postgresql")
        self._subscriptions_by_user: defaultdict[UUID, set[_Subscription]] = defaultdict(set)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        listener_task = asyncio.create_task(self._listen_forever())
        try:
            yield
        finally:
            listener_task.cancel()
            with suppress(asyncio.CancelledError):
                await listener_task

    @contextmanager
    def subscribe(self, user_id: UUID, auth_session_id: UUID) -> Iterator[asyncio.Queue[Event]]:
        """Yields the events addressed to `user_id`, except those for the user's other sessions."""
        subscription = _Subscription(auth_session_id)
        subscriptions = self._subscriptions_by_user[user_id]
        subscriptions.add(subscription)
        try:
            yield subscription.events
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user[user_id]

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.OperationalError:
                logger.warning("event_listener_disconnected")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            application_name="pairakeet_event_listener",
            # The connection only reads, so without keepalives it would never notice a lost peer.
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {EVENT_CHANNEL}")
            # PostgreSQL does not replay the notifications sent before this point.
            self._broadcast_event(Event(type=EventType.RESYNC))
            async for notification in connection.notifies():
                self._dispatch_notification(notification.payload)

    def _dispatch_notification(self, payload: str) -> None:
        try:
            envelope = EventEnvelope.model_validate_json(payload)
        except ValidationError:
            # During a deployment, a newer worker can publish a type that this one lacks.
            logger.warning("unknown_event_ignored")
            return
        for subscription in self._subscriptions_by_user.get(envelope.user_id, ()):
            if envelope.auth_session_id in (None, subscription.auth_session_id):
                subscription.events.put_nowait(envelope.event)

    def _broadcast_event(self, event: Event) -> None:
        for subscriptions in self._subscriptions_by_user.values():
            for subscription in subscriptions:
                subscription.events.put_nowait(event)
