"""Serves the app on a real socket. Workers share only PostgreSQL."""

import asyncio
from contextlib import asynccontextmanager
from dataclasses import replace

import uvicorn

from pairakeet.app import create_app
from pairakeet.database import Database

TIMEOUT_SECONDS = 20


@asynccontextmanager
async def run_worker(settings, services):
    app = create_app(settings, replace(services, database=Database(settings.database_url, 2)))
    server = uvicorn.Server(uvicorn.Config(app, port=0, log_config=None))
    with app.state.event_hub.subscribe(user_id=None, auth_session_id=None) as events:
        server_task = asyncio.create_task(server.serve())
        # The hub broadcasts its first event once it listens.
        await asyncio.wait_for(events.get(), TIMEOUT_SECONDS)
    try:
        yield f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.should_exit = True
        await server_task
