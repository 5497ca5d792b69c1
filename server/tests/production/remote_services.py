"""Loopback servers that play the operator's mail server, push relay and language model."""

import asyncio
import email
import email.policy
from contextlib import asynccontextmanager
from dataclasses import dataclass, field

import uvicorn
from aiosmtpd.smtp import SMTP
from fastapi import FastAPI

from tests.production.processes import find_free_port, wait_until

MODEL_REPLY = {"choices": [{"message": {"content": "A plain reply"}, "finish_reason": "stop"}]}


@dataclass
class RemoteServices:
    smtp_port: int = field(default_factory=find_free_port)
    http_port: int = field(default_factory=find_free_port)
    emails: list = field(default_factory=list)
    pushes: list = field(default_factory=list)
    pending_model_calls: int = 0
    model_release: asyncio.Event = field(default_factory=asyncio.Event)
    """The model answers only while this is set."""

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook)
        self.emails.append(email.message_from_bytes(envelope.content, policy=email.policy.default))
        return "250 OK"

    async def receive_push(self, message: dict):
        self.pushes.append(message)

    async def complete_chat(self):
        self.pending_model_calls += 1
        await self.model_release.wait()
        self.pending_model_calls -= 1
        return MODEL_REPLY

    @asynccontextmanager
    async def run(self):
        app = FastAPI()
        app.post("/push")(self.receive_push)
        app.post("/v1/chat/completions")(self.complete_chat)
        http_server = uvicorn.Server(uvicorn.Config(app, port=self.http_port, log_config=None))
        serving = asyncio.create_task(http_server.serve())
        smtp_server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost"), "127.0.0.1", self.smtp_port
        )
        await wait_until(lambda: http_server.started)
        try:
            yield self
        finally:
            self.model_release.set()
            smtp_server.close()
            http_server.should_exit = True
            await serving
