import asyncio
import json
import sys
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from dev.databases import create_temporary_database
from pairakeet.auth.models import AuthSession
from pairakeet.clock import get_now
from pairakeet.jobs.registry import SCHEDULED_JOBS
from tests.accounts import Account
from tests.couples import (
    get_json,
    link_accounts,
    send_item,
    send_recorded_word,
    upload_recording,
)
from tests.production.processes import wait_until
from tests.production.stack import receive_event
from tests.sign_in import SignInFlow, find_code


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as database_url:
        yield database_url


async def sign_in_by_email(stack, email):
    flow = SignInFlow(stack.create_client(), email)
    await flow.request_code()
    [message] = [message for message in stack.remote.emails if email in message["To"]]
    redirect = await flow.submit_code(find_code(message.get_body(["plain"]).get_content()))
    result = get_json(await flow.exchange_redirect(redirect))
    return Account(result["user"], result["token"], stack.create_client(result["token"]))


async def test_a_couple_signs_in_links_shares_a_recording_and_one_leaves(stack):
    yuki = await sign_in_by_email(stack, "yuki@example.com")
    sam = await sign_in_by_email(stack, "sam@example.com")
    stack.run_command(*stack.cli_command, "grant-premium", "yuki@example.com")
    await link_accounts(yuki, sam)
    word = await send_recorded_word(yuki)
    await upload_recording(yuki)
    assert len(stack.list_stored_files()) == 2

    await yuki.client.delete("/me")

    # The job worker removes the unsent recording, and the delivered one stays playable.
    await wait_until(lambda: len(stack.list_stored_files()) == 1)
    assert (await sam.client.get(f"/recordings/{word['recording']['id']}")).status_code == 200
    assert (await yuki.client.get("/me")).json()["code"] == "account_deleted"


async def test_an_item_reaches_the_sockets_of_every_worker(stack, couple):
    yuki, sam = couple
    sockets = await asyncio.gather(*(stack.connect_socket(sam.token) for _ in range(10)))
    await asyncio.gather(*(receive_event(socket, "resync") for socket in sockets))

    item = await send_item(yuki)

    for socket in sockets:
        assert (await receive_event(socket, "item.new"))["itemId"] == item["id"]
        await socket.close()


async def test_the_job_worker_sends_a_push_to_the_webhook(stack, couple):
    yuki, sam = couple
    await sam.client.put("/me/push-token", json={"pushToken": "phone-of-sam"})

    await send_item(yuki)

    [push] = await wait_until(lambda: stack.remote.pushes)
    assert (push["token"], push["title"]) == ("phone-of-sam", "Yuki")


async def test_the_scheduled_jobs_run_on_the_job_worker(stack, account):
    is_own_session = AuthSession.user_id == account.user.id
    async with stack.database.create_session.begin() as session:
        expires_at = get_now() - timedelta(days=1)
        await session.execute(
            update(AuthSession).where(is_own_session).values(expires_at=expires_at)
        )

    # Sends what `celery beat` sends on the hour.
    script = (
        "from pairakeet.worker import celery\n"
        "for entry in celery.conf.beat_schedule.values():\n"
        "    celery.send_task(entry['task'], entry['args'])"
    )
    stack.run_command(sys.executable, "-c", script)

    job_names = [job_type.__name__ for job_type in SCHEDULED_JOBS]
    await wait_until(lambda: all(name in stack.job_worker.read_log() for name in job_names))
    assert "job_failed" not in stack.job_worker.read_log()
    async with stack.database.create_session() as session:
        assert await session.scalar(select(func.count()).where(is_own_session)) == 0


def test_the_wheel_holds_only_the_server_package(stack):
    names = {path.name for path in stack.site_directory.iterdir() if "dist-info" not in path.name}

    assert names == {"bin", "pairakeet"}


@pytest.mark.parametrize("path", ["/dev/accounts", "/dev/sign-in", "/dev/outbox", "/docs"])
async def test_development_routes_do_not_exist(client, path):
    assert (await client.post(path)).status_code == 404


async def test_the_sign_in_page_offers_no_test_login(client):
    assert (await SignInFlow(client).open_page()).text.count("<button") == 1


async def test_a_fake_receipt_is_refused(account):
    response = await account.client.post("/billing/receipts", json={"receipt": "fake:yearly:1"})

    assert response.json()["code"] == "receipt_invalid"


async def test_rate_limits_follow_the_address_that_the_proxy_appended(stack):
    async def request_code(index, client_address):
        client = stack.create_client()
        # The first address is the client's own claim, and is not believed.
        client.headers["X-Forwarded-For"] = f"192.0.2.{index}, {client_address}"
        return (await SignInFlow(client, f"user{index}@example.com").request_code()).status_code

    statuses = [await request_code(index, "198.51.100.1") for index in range(31)]

    assert statuses == [200] * 30 + [429]
    assert await request_code(31, "198.51.100.2") == 200


async def read_log_after(stack, response):
    """Return the API's log, once it holds the line of `response`."""
    await wait_until(lambda: response.headers["X-Request-Id"] in stack.api.read_log())
    return stack.api.read_log()


async def test_a_request_is_logged_as_json_with_its_id(stack, account):
    response = await account.client.get("/me")

    lines = map(json.loads, (await read_log_after(stack, response)).splitlines())

    request_id = response.headers["X-Request-Id"]
    assert [line["route"] for line in lines if line.get("request_id") == request_id] == ["/me"]


async def test_logs_hold_no_personal_text_or_token(stack):
    account = await sign_in_by_email(stack, "private@example.com")
    await account.create_journey(name="private journey")

    log = await read_log_after(stack, await account.client.get("/private?q=private"))

    assert "private" not in log
    assert account.token not in log


async def test_shutdown_finishes_the_requests_in_progress(stack, account):
    question = {"journeyId": await account.create_journey(), "text": "Is this polite?"}
    pending_response = asyncio.create_task(account.client.post("/coach", json=question))
    await wait_until(lambda: stack.remote.pending_model_calls)

    # The idle worker exits at once, which shows that the signal has arrived.
    stopping = asyncio.create_task(stack.api.stop())
    await wait_until(lambda: "worker_stopped" in stack.api.read_log())
    stack.remote.model_release.set()

    assert (await pending_response).status_code == 200
    assert await stopping == 0
    await stack.start_api()
