"""A local HTTP server that speaks the chat completions protocol, with scripted replies."""

import asyncio
import json
from collections import deque
from contextlib import asynccontextmanager

import uvicorn
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse


class ModelServer:
    def __init__(self):
        self.base_url = None
        self.request_bodies = []
        self.request_headers = []
        # Clear it to keep every request pending.
        self.can_respond = asyncio.Event()
        self.can_respond.set()
        self._responses = deque()
        self.app = FastAPI()
        self.app.post("/v1/chat/completions")(self._complete_chat)

    def add_response(self, response):
        """Queue a response. The last one in the queue is repeated."""
        self._responses.append(response)

    def add_reply(self, content, finish_reason="stop"):
        text = json.dumps(content) if isinstance(content, dict) else content
        choice = {"message": {"role": "assistant", "content": text}, "finish_reason": finish_reason}
        self.add_response(JSONResponse({"choices": [choice]}))

    def replace_reply(self, content):
        self._responses.clear()
        self.add_reply(content)

    def add_error(self, status_code):
        self.add_response(JSONResponse({"error": {"message": "Unavailable"}}, status_code))

    async def wait_for_requests(self, request_count):
        await wait_until(lambda: len(self.request_bodies) >= request_count)

    async def _complete_chat(self, request: Request):
        self.request_headers.append(request.headers)
        self.request_bodies.append(await request.json())
        await self.can_respond.wait()
        return self._responses.popleft() if len(self._responses) > 1 else self._responses[0]


async def wait_until(is_ready):
    async with asyncio.timeout(20):
        while not is_ready():  # noqa: ASYNC110
            await asyncio.sleep(0.005)


@asynccontextmanager
async def run_model_server(server_type=ModelServer):
    model_server = server_type()
    config = uvicorn.Config(model_server.app, host="127.0.0.1", port=0, log_config=None, ws="none")
    server = uvicorn.Server(config)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    port = server.servers[0].sockets[0].getsockname()[1]
    model_server.base_url = f"http://127.0.0.1:{port}/v1"
    try:
        yield model_server
    finally:
        model_server.can_respond.set()
        server.should_exit = True
        await task
