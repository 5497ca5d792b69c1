from typing import Protocol

from pairakeet.schemas import CamelModel


class PushMessage(CamelModel):
    token: str
    title: str
    body: str
    data: dict[str, str]


class PushError(Exception):
    """The message was not accepted for delivery."""


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> None:
        """Raise `PushError` on failure."""
