import asyncio
from collections import Counter
from dataclasses import replace
from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from pairakeet.coach.quota import QUESTION_RATE_LIMIT
from tests.coach.api import MODEL_CARD, ask_coach, get_history, get_remaining_questions


async def use_all_questions(account, journey_id):
    for _ in range(10):
        assert (await ask_coach(account, journey_id)).status_code == 200


async def test_an_answer_reports_the_remaining_questions(account, journey_id):
    response = await ask_coach(account, journey_id)

    assert response.json()["status"]["remainingQuestions"] == 9


async def test_premium_has_200_questions(create_account):
    assert await get_remaining_questions(await create_account(is_premium=True)) == 200


async def test_the_status_says_that_no_model_is_configured(account):
    assert (await account.client.get("/coach/status")).json()["isModelConfigured"] is False


async def test_the_status_says_that_a_model_is_configured(account, model_server):
    assert (await account.client.get("/coach/status")).json()["isModelConfigured"] is True


@time_machine.travel(datetime(2027, 3, 1, 20, tzinfo=UTC))
async def test_the_eleventh_question_is_refused_until_local_midnight(create_account):
    account = await create_account(time_zone="Asia/Tokyo")
    journey_id = await account.create_journey()
    await use_all_questions(account, journey_id)

    response = await ask_coach(account, journey_id)

    assert response.status_code == 429
    assert response.json()["code"] == "coach_quota_exceeded"
    assert response.json()["resetsAt"] == "2027-03-02T15:00:00.000Z"


async def test_the_quota_resets_at_local_midnight(create_account):
    with time_machine.travel(datetime(2027, 3, 1, 14, 50, tzinfo=UTC)) as traveller:
        account = await create_account(time_zone="Asia/Tokyo")
        await use_all_questions(account, await account.create_journey())

        traveller.move_to(datetime(2027, 3, 1, 15, tzinfo=UTC))

        assert await get_remaining_questions(account) == 10


async def test_twenty_concurrent_questions_get_exactly_ten_answers(
    account, journey_id, model_server
):
    model_server.add_reply(MODEL_CARD)

    responses = await asyncio.gather(*(ask_coach(account, journey_id) for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 10}
    assert len(model_server.request_bodies) == 10


async def test_a_question_without_a_match_costs_nothing(account, journey_id):
    await ask_coach(account, journey_id, "Where is the nearest pharmacy?")

    assert await get_remaining_questions(account) == 10


async def test_a_retry_returns_the_first_reply_and_costs_nothing(account, journey_id, model_server):
    model_server.add_reply(MODEL_CARD)
    model_server.add_reply("A different reply")
    message_id = str(uuid4())
    first = await ask_coach(account, journey_id, message_id=message_id)

    second = await ask_coach(account, journey_id, message_id=message_id)

    assert second.json() == first.json()


async def test_a_retry_of_the_last_question_succeeds_after_the_quota_is_used(account, journey_id):
    await use_all_questions(account, journey_id)
    last_exchange = (await get_history(account, journey_id))["exchanges"][0]

    response = await ask_coach(account, journey_id, message_id=last_exchange["id"])

    assert response.json()["exchange"] == last_exchange


async def test_concurrent_retries_are_stored_and_charged_once(account, journey_id, model_server):
    model_server.add_reply(MODEL_CARD)
    model_server.can_respond.clear()
    message_id = str(uuid4())
    retries = asyncio.gather(
        *(ask_coach(account, journey_id, message_id=message_id) for _ in range(3))
    )
    await model_server.wait_for_requests(3)
    model_server.can_respond.set()

    assert [response.status_code for response in await retries] == [200] * 3
    assert len((await get_history(account, journey_id))["exchanges"]) == 1
    assert await get_remaining_questions(account) == 9


async def test_pending_model_calls_hold_no_database_connection(
    account, journey_id, model_server, database
):
    model_server.add_reply(MODEL_CARD)
    model_server.can_respond.clear()
    questions = asyncio.gather(*(ask_coach(account, journey_id) for _ in range(8)))
    await model_server.wait_for_requests(8)

    connection_count = database.engine.pool.checkedout()

    model_server.can_respond.set()
    await questions
    assert connection_count == 0


async def test_a_cancelled_request_is_refunded(account, journey_id, model_server):
    model_server.add_reply(MODEL_CARD)
    model_server.can_respond.clear()
    request = asyncio.create_task(ask_coach(account, journey_id))
    await model_server.wait_for_requests(1)

    request.cancel()
    with pytest.raises(asyncio.CancelledError):
        await request

    assert await get_remaining_questions(account) == 10


async def test_refunded_questions_count_towards_the_rate_limit(
    account, journey_id, model_server, monkeypatch
):
    rate_limit = replace(QUESTION_RATE_LIMIT, max_attempts=1)
    monkeypatch.setattr("pairakeet.coach.quota.QUESTION_RATE_LIMIT", rate_limit)
    model_server.add_error(503)
    await ask_coach(account, journey_id)

    response = await ask_coach(account, journey_id)

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")
