from typing import Protocol

from pairakeet.schemas import CamelModel


class PushMessage(CamelModel):
    token: str
    title: str
    body: str
    data: dict[str, str]


class PushSender(Protocol):
    async def send_push(self, message: PushMessage) -> None: ...
