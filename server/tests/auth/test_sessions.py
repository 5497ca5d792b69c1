import asyncio

import jwt
import pytest
from sqlalchemy import delete, select

from pairakeet.auth.models import AuthSession
from pairakeet.auth.sessions import issue_token
from pairakeet.users.models import User
from tests.sign_in import SignInFlow, find_code


async def get_refusal_code(client):
    response = await client.get("/me")
    assert response.status_code == 401
    return response.json()["code"]


async def test_the_redirect_is_exchanged_for_a_working_token(flow, redirect, create_client):
    token = (await flow.exchange_redirect(redirect)).json()["token"]

    assert (await create_client(token).get("/me")).json()["email"] == flow.email


async def test_an_address_in_another_case_signs_in_to_the_same_account(
    client, create_account, mailer
):
    account = await create_account(email="sam@example.com")
    flow = SignInFlow(client, " Sam@Example.COM ")
    await flow.request_code()

    redirect = await flow.submit_code(find_code(mailer.emails[0].text))

    assert (await flow.exchange_redirect(redirect)).json()["user"]["id"] == str(account.user.id)


@pytest.mark.parametrize(
    "overrides", [{"codeVerifier": "x" * 43}, {"redirectUri": "other://app"}, {"code": "unknown"}]
)
async def test_an_exchange_that_does_not_match_the_request_fails(flow, redirect, overrides):
    assert (await flow.exchange_redirect(redirect, **overrides)).json()["code"] == "sign_in_failed"


async def test_a_failed_exchange_consumes_the_authorization_code(flow, redirect):
    await flow.exchange_redirect(redirect, codeVerifier="x" * 43)

    assert (await flow.exchange_redirect(redirect)).status_code == 400


async def test_concurrent_exchanges_yield_one_token(flow, redirect):
    responses = await asyncio.gather(*(flow.exchange_redirect(redirect) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_an_authorization_code_expires(flow, redirect, advance_time):
    advance_time(minutes=6)

    assert (await flow.exchange_redirect(redirect)).status_code == 400


@pytest.mark.parametrize(("key", "algorithm"), [("0123456789abcdef" * 4, "HS256"), (None, "none")])
async def test_a_token_not_signed_by_the_server_is_refused(account, create_client, key, algorithm):
    claims = jwt.decode(account.token, options={"verify_signature": False})
    token = jwt.encode(claims, key and jwt.Key.load(key, algorithm), algorithm)

    assert await get_refusal_code(create_client(token)) == "unauthorized"


async def test_signing_out_revokes_only_that_device(account, database, settings, create_client):
    async with database.create_session.begin() as session:
        other_token = await issue_token(session, settings, account.user.id)

    await account.client.delete("/auth/session")

    assert await get_refusal_code(account.client) == "session_expired"
    assert (await create_client(other_token).get("/me")).status_code == 200


async def test_a_session_expires_after_ninety_idle_days(account, advance_time):
    advance_time(days=91)

    assert await get_refusal_code(account.client) == "session_expired"


async def test_a_session_in_use_is_renewed(account, advance_time):
    advance_time(days=80)
    await account.client.get("/me")
    advance_time(days=80)

    assert (await account.client.get("/me")).status_code == 200


async def test_a_token_of_a_deleted_account_says_so(account):
    await account.client.delete("/me")

    assert await get_refusal_code(account.client) == "account_deleted"


async def test_a_user_missing_after_a_restore_is_not_reported_as_deleted(account, database):
    async with database.create_session.begin() as session:
        await session.execute(delete(User))

    assert await get_refusal_code(account.client) == "session_expired"


async def test_a_push_token_belongs_to_the_last_session_that_set_it(create_account, database):
    first, second = await create_account(), await create_account()

    for account in (first, second):
        await account.client.put("/me/push-token", json={"pushToken": "shared-phone"})

    async with database.create_session() as session:
        user_ids = await session.scalars(
            select(AuthSession.user_id).where(AuthSession.push_token == "shared-phone")
        )
    assert user_ids.all() == [second.user.id]
