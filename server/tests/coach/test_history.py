import pytest
from sqlalchemy import func, select

from pairakeet.coach.models import CoachMessage
from tests.coach.api import ask_coach, get_history, get_reply


async def test_history_is_paged_from_the_newest_exchange(account, journey_id):
    texts = [f"unknown {index}" for index in range(25)]
    for text in texts:
        await ask_coach(account, journey_id, text)

    first_page = await get_history(account, journey_id)
    before = first_page["exchanges"][-1]["sequenceNumber"]
    last_page = await get_history(account, journey_id, before=before)

    exchanges = first_page["exchanges"] + last_page["exchanges"]
    assert [exchange["text"] for exchange in exchanges] == texts[::-1]
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


async def test_each_journey_has_its_own_history(create_account):
    account = await create_account(is_premium=True)
    await ask_coach(account, await account.create_journey())

    assert (await get_history(account, await account.create_journey()))["exchanges"] == []


async def test_another_user_cannot_read_the_history(create_account, journey_id):
    assert (await get_history(await create_account(), journey_id))["code"] == "not_found"


async def test_another_user_cannot_ask_in_the_journey(create_account, journey_id):
    assert (await ask_coach(await create_account(), journey_id)).status_code == 404


async def test_an_archived_journey_takes_no_questions(account):
    response = await ask_coach(account, await account.create_journey(status="archived"))

    assert response.json()["code"] == "journey_read_only"


@pytest.mark.parametrize("text", ["", " \n", "a" * 1001, "a\x00"])
async def test_an_invalid_question_is_refused(account, journey_id, text):
    assert (await ask_coach(account, journey_id, text)).json()["code"] == "invalid_request"


async def test_a_question_of_1000_code_points_is_accepted(account, journey_id):
    assert (await ask_coach(account, journey_id, "😀" * 1000)).status_code == 200


async def test_is_this_polite_refers_to_the_previous_card(account, journey_id):
    card = (await get_reply(account, journey_id))["card"]

    reply = await get_reply(account, journey_id, "Is this polite?")

    assert reply == {"kind": "politeness", "card": card}


async def test_the_account_export_holds_the_history(account, journey_id):
    exchange = (await ask_coach(account, journey_id)).json()["exchange"]

    assert (await account.client.get("/me/export")).json()["coachHistory"] == [exchange]


async def test_deleting_the_account_deletes_the_history(account, journey_id, database):
    await get_reply(account, journey_id)

    await account.client.delete("/me")

    async with database.create_session() as session:
        assert await session.scalar(select(func.count()).select_from(CoachMessage)) == 0
