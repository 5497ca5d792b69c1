"""Each worker is a uvicorn server with its own app, pool and hub: they share only PostgreSQL."""

import asyncio
import json
from contextlib import AsyncExitStack

import httpx
import pytest
from sqlalchemy import func, select, text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from pairakeet.auth.sessions import issue_token
from pairakeet.billing.service import grant_premium
from pairakeet.realtime.events import EVENT_CHANNEL
from tests.couples import build_item, link_accounts, list_items, send_item
from tests.workers import TIMEOUT_SECONDS, run_worker


@pytest.fixture
async def open_socket(settings, services):
    """Opens a socket on a worker that serves no other request, and consumes its first event."""
    async with run_worker(settings, services) as address, AsyncExitStack() as sockets:

        async def open_with_token(token):
            headers = {"Authorization": f"Bearer {token}"}
            socket = await sockets.enter_async_context(
                connect(f"ws://{address}/events", additional_headers=headers, proxy=None)
            )
            assert await receive_event(socket) == {"type": "resync"}
            return socket

        yield open_with_token


async def receive_event(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS))


async def receive_event_types(socket, event_count):
    return [(await receive_event(socket))["type"] for _ in range(event_count)]


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code


async def test_an_item_reaches_a_socket_on_another_worker(couple, open_socket, settings, services):
    yuki, sam = couple
    socket = await open_socket(sam.token)
    item = build_item()

    async with run_worker(settings, services) as address, httpx.AsyncClient() as client:
        await client.post(f"http://{address}/items", json=item, headers=yuki.client.headers)

    assert await receive_event(socket) == {"type": "item.new", "itemId": item["id"]}


async def test_an_item_sent_while_the_socket_was_down_appears_on_reconnect(couple, open_socket):
    yuki, sam = couple
    await (await open_socket(sam.token)).close()
    item = await send_item(yuki)

    await open_socket(sam.token)

    assert await list_items(sam) == [item]


async def test_the_sender_hears_that_an_item_was_read(couple, open_socket):
    yuki, sam = couple
    item = await send_item(yuki)
    socket = await open_socket(yuki.token)

    await sam.client.post(f"/items/{item['id']}/read")

    assert await receive_event(socket) == {"type": "item.changed", "itemId": item["id"]}


async def test_a_third_user_hears_nothing_of_a_couple(couple, account, open_socket):
    socket = await open_socket(account.token)

    await send_item(couple[0])
    await account.client.post("/link/invite")

    assert await receive_event(socket) == {"type": "link.changed"}


async def test_the_inviter_hears_of_a_join(account, create_account, open_socket):
    socket = await open_socket(account.token)

    await link_accounts(account, await create_account())

    assert (await receive_event_types(socket, 3))[1:] == ["link.changed", "entitlement.changed"]


@pytest.mark.parametrize("path", ["/link", "/me"])
async def test_the_partner_hears_that_the_link_ended(couple, open_socket, path):
    yuki, sam = couple
    socket = await open_socket(sam.token)

    await yuki.client.delete(path)

    assert await receive_event_types(socket, 2) == ["link.changed", "entitlement.changed"]


async def test_the_partner_hears_of_a_purchase(couple, open_socket):
    yuki, sam = couple
    socket = await open_socket(yuki.token)

    await sam.client.post("/billing/receipts", json={"receipt": "fake:monthly:1"})

    assert await receive_event(socket) == {"type": "entitlement.changed"}


async def test_a_user_hears_of_an_operators_grant(account, open_socket, database):
    socket = await open_socket(account.token)

    async with database.create_session.begin() as session:
        await grant_premium(session, account.user.id, expires_at=None)

    assert await receive_event(socket) == {"type": "entitlement.changed"}


@pytest.mark.parametrize("path", ["/auth/session", "/me"])
async def test_revoking_a_session_closes_its_socket(account, open_socket, path):
    socket = await open_socket(account.token)

    await account.client.delete(path)

    assert await wait_for_close_code(socket) == 4401


async def test_signing_out_keeps_another_devices_socket(couple, open_socket, database, settings):
    yuki, sam = couple
    async with database.create_session.begin() as session:
        tablet_token = await issue_token(session, settings, sam.user.id)
    socket = await open_socket(tablet_token)

    await sam.client.delete("/auth/session")
    await send_item(yuki)

    assert await receive_event_types(socket, 1) == ["item.new"]


async def test_an_invalid_token_is_refused(open_socket):
    with pytest.raises(ConnectionClosed, match="4401"):
        await open_socket("not-a-token")


async def test_a_worker_sends_resync_after_its_listener_reconnects(account, open_socket, database):
    socket = await open_socket(account.token)

    async with database.engine.connect() as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE"
                " datname = current_database() AND application_name = 'pairakeet_event_listener'"
            )
        )

    assert await receive_event(socket) == {"type": "resync"}


async def test_an_event_of_a_newer_worker_does_not_stop_the_listener(couple, open_socket, database):
    yuki, sam = couple
    socket = await open_socket(sam.token)
    envelope = {"user_id": str(sam.user.id), "auth_session_id": None, "event": {"type": "unknown"}}
    async with database.engine.begin() as connection:
        await connection.execute(select(func.pg_notify(EVENT_CHANNEL, json.dumps(envelope))))

    await send_item(yuki)

    assert await receive_event_types(socket, 1) == ["item.new"]
