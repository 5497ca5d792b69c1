import re
from uuid import uuid4

import httpx
import pytest
from fastapi.routing import APIRoute, APIWebSocketRoute
from httpx_ws import WebSocketDisconnect, aconnect_ws
from httpx_ws.transport import ASGIWebSocketTransport

from pairakeet.app import ROUTERS

ROUTES = [route for router in ROUTERS for route in router.routes]
PUBLIC_ROUTES = {
    "GET /auth/authorize",
    "POST /auth/authorize",
    "POST /auth/authorize/verify",
    "POST /auth/session",
    "GET /health/live",
    "GET /health/ready",
}


@pytest.mark.parametrize("token", [None, "not-a-token"])
async def test_every_route_but_the_public_ones_needs_a_token(create_client, token):
    open_routes = set()
    for route in filter(lambda route: isinstance(route, APIRoute), ROUTES):
        [method] = route.methods
        url = re.sub(r"{\w+}", str(uuid4()), route.path)
        if (await create_client(token).request(method, url)).status_code != 401:
            open_routes.add(f"{method} {route.path}")

    assert open_routes == PUBLIC_ROUTES


@pytest.mark.parametrize(
    "path", [route.path for route in ROUTES if isinstance(route, APIWebSocketRoute)]
)
async def test_every_socket_needs_a_token(app, path):
    async with (
        httpx.AsyncClient(transport=ASGIWebSocketTransport(app)) as client,
        aconnect_ws(f"http://server{path}", client) as socket,
    ):
        with pytest.raises(WebSocketDisconnect) as disconnect:
            await socket.receive_text()

    assert (disconnect.value.code, disconnect.value.reason) == (4401, "unauthorized")
