import asyncio
import secrets
from datetime import datetime, timedelta

import pytest
from click.testing import CliRunner

from pairakeet.cli import main
from pairakeet.clock import get_now


@pytest.fixture
def run_command(database):
    async def run(*arguments, **variables):
        environment = {"DATABASE_URL": database.url, "SECRET_KEY": secrets.token_hex(32)}
        # A command starts its own event loop, so it needs its own thread.
        return await asyncio.to_thread(
            CliRunner().invoke, main, arguments, env=environment | variables
        )

    return run


async def get_entitlement(account):
    return (await account.client.get("/billing/entitlement")).json()


async def test_grant_premium_lasts_the_given_days(account, run_command):
    await run_command("grant-premium", account.user.email.upper(), "--days", "30")

    expires_at = datetime.fromisoformat((await get_entitlement(account))["expiresAt"])
    assert round((expires_at - get_now()) / timedelta(days=1)) == 30


async def test_revoke_premium_ends_it(create_account, run_command):
    account = await create_account(is_premium=True)

    await run_command("revoke-premium", account.user.email)

    assert (await get_entitlement(account))["tier"] == "free"


async def test_an_unknown_address_is_reported(run_command):
    result = await run_command("grant-premium", "nobody@example.com")

    assert result.exit_code == 1
    assert "No account has the address nobody@example.com" in result.output


@pytest.mark.parametrize("secret_key", [None, "short", "x" * 64, "change-me-" + "0123456789" * 3])
async def test_the_server_refuses_to_start_without_a_real_secret(run_command, secret_key):
    result = await run_command("serve", SECRET_KEY=secret_key)

    assert result.exit_code == 1
    assert "SECRET_KEY: " in result.output
