from dataclasses import dataclass, field
from uuid import uuid4

import httpx

from dev.operations import build_journey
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
