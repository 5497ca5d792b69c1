import secrets
from dataclasses import dataclass, field
from uuid import uuid4

import httpx

from dev.operations import build_journey
from pairakeet.auth.sessions import issue_token
from pairakeet.billing.service import grant_premium
from pairakeet.users.models import User


@dataclass
class Account:
    """One signed-in device of a user."""

    user: User
    token: str
    client: httpx.AsyncClient
    device_id: str = field(default_factory=lambda: str(uuid4()))

    def add_device(self):
        return Account(self.user, self.token, self.client)

    async def sync(self, *operations, cursor=0):
        response = await self.client.post(
            "/sync", json={"deviceId": self.device_id, "cursor": cursor, "operations": operations}
        )
        assert response.status_code == 200, response.text
        return response.json()

    async def create_journey(self, **fields):
        """Create a journey (Japanese from English unless `fields` differ) and return its id."""
        operation = build_journey(**fields)
        assert (await self.sync(operation))["results"][0]["status"] == "applied"
        return operation["entityId"]


async def insert_user(database, settings, *, is_premium=False, **user_fields):
    """Store a user with one session, and return the user and the session's token."""
    defaults = {"email": f"{secrets.token_hex(6)}@example.com", "display_name": "Sam"}
    user = User(**defaults | user_fields)
    async with database.create_session.begin() as session:
        session.add(user)
        await session.flush()
        token = await issue_token(session, settings, user.id)
        if is_premium:
            await grant_premium(session, user.id, expires_at=None)
    return user, token
