"""Breaks one part of the stack while devices keep writing. Nobody restarts the API."""

import asyncio
import os
import signal
from contextlib import asynccontextmanager
from tempfile import TemporaryDirectory

import httpx
import pytest

from dev.operations import build_session
from tests.audio_clips import encode_tone
from tests.couples import request_upload, send_item, upload_recording
from tests.production.postgres import PrivatePostgres, find_postgres_program
from tests.production.processes import wait_until
from tests.production.stack import receive_event

DEVICE_COUNT = 4


@pytest.fixture(scope="module")
def postgres():
    with TemporaryDirectory() as directory:
        server = PrivatePostgres(directory)
        server.start()
        yield server
        server.crash()


@pytest.fixture(scope="module")
def database_url(postgres):
    return postgres.url


class Traffic:
    """Devices that each send a write until it is acknowledged, then the next."""

    def __init__(self, account, journey_id):
        self.account = account
        self.journey_id = journey_id
        self.acknowledged_ids = []
        self.failures = []
        self.is_stopping = False

    async def run_device(self):
        device_id = self.account.add_device().device_id
        while not self.is_stopping:
            operation = build_session(self.journey_id)
            body = {"deviceId": device_id, "cursor": 0, "operations": [operation]}
            await wait_until(lambda body=body: self._try_request(body))
            self.acknowledged_ids.append(operation["entityId"])
            await asyncio.sleep(0.05)

    async def wait_for_more_writes(self):
        expected_count = len(self.acknowledged_ids) + 5 * DEVICE_COUNT
        await wait_until(lambda: len(self.acknowledged_ids) >= expected_count)

    async def _try_request(self, body):
        try:
            response = await self.account.client.post("/sync", json=body)
        except httpx.TransportError:
            self.failures.append("connection")
            return False
        if not response.is_success:
            self.failures.append(response.status_code)
        return response.is_success


@asynccontextmanager
async def run_traffic(account):
    """Write before, during and after the block; then check that each write is stored once."""
    traffic = Traffic(account, await account.create_journey())
    async with asyncio.TaskGroup() as devices:
        for _ in range(DEVICE_COUNT):
            devices.create_task(traffic.run_device())
        await traffic.wait_for_more_writes()
        yield traffic
        await traffic.wait_for_more_writes()
        traffic.is_stopping = True
    stored_ids = [session["id"] for session in (await account.sync())["changes"]["sessions"]]
    assert sorted(stored_ids) == sorted(traffic.acknowledged_ids)


async def test_a_killed_worker_is_replaced_and_loses_no_write(stack, account):
    worker_pids = stack.list_worker_pids()

    async with run_traffic(account) as traffic:
        os.kill(worker_pids[-1], signal.SIGKILL)
        await wait_until(lambda: len(stack.list_worker_pids()) > len(worker_pids))

    assert set(traffic.failures) <= {"connection"}


async def test_a_database_crash_loses_no_write(stack, postgres, account):
    async with run_traffic(account) as traffic:
        await asyncio.to_thread(postgres.crash)
        await wait_until(lambda: traffic.failures)
        await asyncio.to_thread(postgres.start)

    assert set(traffic.failures) == {503}


async def test_an_open_socket_gets_items_again_after_a_database_crash(stack, postgres, couple):
    yuki, sam = couple
    async with stack.connect_socket(sam.token) as socket:
        await receive_event(socket, "resync")

        postgres.crash()
        postgres.start()

        await receive_event(socket, "resync")
        item = await send_item(yuki)
        assert (await receive_event(socket, "item.new"))["itemId"] == item["id"]


async def test_items_are_delivered_without_redis(stack, couple):
    yuki, sam = couple
    async with run_traffic(sam) as traffic, stack.connect_socket(sam.token) as socket:
        await receive_event(socket, "resync")
        await stack.redis.stop()

        item = await send_item(yuki)

        assert (await receive_event(socket, "item.new"))["itemId"] == item["id"]
        await wait_until(lambda: "job_not_enqueued" in stack.api.read_log())
        await stack.redis.start()
    assert traffic.failures == []


async def test_pushes_resume_after_redis_restarts(stack, couple):
    yuki, sam = couple
    await sam.client.put("/me/push-token", json={"pushToken": "phone-of-sam"})
    await send_item(yuki)
    await wait_until(lambda: len(stack.remote.pushes) == 1)
    await stack.redis.stop()
    await stack.redis.start()

    await send_item(yuki)

    await wait_until(lambda: len(stack.remote.pushes) == 2)


async def test_without_the_file_store_only_recordings_fail(stack, couple):
    yuki, _ = couple
    async with run_traffic(yuki) as traffic:
        await stack.s3.stop()
        refused_upload = await request_upload(yuki, encode_tone())
        await send_item(yuki)
        await stack.start_s3()
        await upload_recording(yuki)

    assert refused_upload.json()["code"] == "service_unavailable"
    assert traffic.failures == []


async def test_after_a_restore_from_backup_no_device_skips_a_new_write(stack, postgres, account):
    """Follows the steps of docs/deployment.md."""

    def run_program(name, *arguments):
        stack.run_command(find_postgres_program(name), "--dbname", postgres.url, *arguments)

    journey_id = await account.create_journey()
    run_program("pg_dump", "--format", "custom", "--file", "backup.dump")
    cursor = (await account.sync(build_session(journey_id)))["cursor"]
    await stack.api.stop()

    run_program("pg_restore", "--clean", "--if-exists", "--single-transaction", "backup.dump")
    run_program("psql", "--command", "UPDATE users SET sync_version = sync_version + 1000000000")
    await stack.start_api()
    new_session = build_session(journey_id)
    await account.add_device().sync(new_session)

    pulled_sessions = (await account.sync(cursor=cursor))["changes"]["sessions"]
    assert [session["id"] for session in pulled_sessions] == [new_session["entityId"]]
