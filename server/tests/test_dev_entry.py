import os
import subprocess
import sys

import pytest

from dev.app import create_dev_app
from pairakeet.clock import get_now
from pairakeet.schemas import format_timestamp
from tests.accounts import Account
from tests.sign_in import SignInFlow


@pytest.fixture
async def app(services, storage_directory):
    app = create_dev_app(services.database.url, storage_directory)
    yield app
    await app.state.services.database.engine.dispose()


@pytest.fixture
def use_test_login(client, create_client):
    async def sign_in(login):
        flow = SignInFlow(client)
        redirect = await client.post(
            "/dev/sign-in", params=flow.build_query(), data={"login": login}
        )
        result = (await flow.exchange_redirect(redirect)).json()
        return Account(result["user"], result["token"], create_client(result["token"]))

    return sign_in


@pytest.mark.parametrize(
    "redirect_uri", ["http://localhost:8081/auth/callback", "exp://10.0.0.5:8081/--/auth/callback"]
)
async def test_the_preview_and_expo_go_are_offered_test_logins(client, redirect_uri):
    assert "Demo history" in (await SignInFlow(client).open_page(redirect_uri=redirect_uri)).text


@pytest.mark.parametrize(
    ("first_login", "second_login", "is_same_account"),
    [("new", "new", False), ("new", "latest", True), ("demo", "demo", True)],
)
async def test_which_logins_share_an_account(
    use_test_login, first_login, second_login, is_same_account
):
    first, second = await use_test_login(first_login), await use_test_login(second_login)

    assert (first.user["id"] == second.user["id"]) is is_same_account


async def test_the_demo_history_has_phrases_to_review(use_test_login):
    phrases = (await (await use_test_login("demo")).sync())["changes"]["phrases"]

    now = format_timestamp(get_now())
    assert (len(phrases), sum(phrase["dueAt"] <= now for phrase in phrases)) == (32, 8)


async def test_the_outbox_shows_the_code(client):
    await SignInFlow(client).request_code()

    assert "is your Pairakeet code" in (await client.get("/dev/outbox")).text


def test_an_unreachable_database_gets_one_sentence(pytestconfig, unused_tcp_port):
    database_url = f"postgresql://sam:hunter2@127.0.0.1:{unused_tcp_port}/pairakeet"

    result = subprocess.run(
        [sys.executable, "-m", "dev"],
        cwd=pytestconfig.rootpath,
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot connect to PostgreSQL at postgresql://sam:***@")
