from uuid import uuid4

import pytest

from pairakeet.billing.service import revoke_premium
from tests.couples import (
    WORD,
    get_refusal,
    link_accounts,
    list_items,
    send_item,
    upload_recording,
)


@pytest.fixture
async def check(couple):
    """Sent by Sam to Yuki."""
    return await send_item(couple[1], "check")


async def request_answer(account, check, **fields):
    body = {"id": str(uuid4())} | fields
    return await account.client.post(f"/items/{check['id']}/answer", json=body)


async def test_a_confirmation_returns_the_phrase_unchanged(couple, check):
    yuki, sam = couple

    await request_answer(yuki, check)

    [answer] = await list_items(sam)
    assert (answer["type"], answer["phrases"]) == ("answer", check["phrases"])


async def test_a_correction_names_both_wordings(couple, check):
    yuki, sam = couple

    await request_answer(yuki, check, correction=WORD | {"target": "おかえりなさい"})

    [answer] = await list_items(sam)
    assert answer["checkedTarget"] == "おかえり"
    assert answer["phrases"][0]["target"] == "おかえりなさい"


async def test_the_asker_can_play_the_answers_recording(couple, check):
    yuki, sam = couple
    recording_id = await upload_recording(yuki)

    await request_answer(yuki, check, recordingId=recording_id)

    assert (await sam.client.get(f"/recordings/{recording_id}")).status_code == 200


async def test_a_retried_answer_arrives_once(couple, check):
    yuki, sam = couple
    answer_id = str(uuid4())
    await request_answer(yuki, check, id=answer_id)

    response = await request_answer(yuki, check, id=answer_id)

    assert response.status_code == 200
    assert len(await list_items(sam)) == 1


async def test_a_check_takes_one_answer(couple, check):
    await request_answer(couple[0], check)

    assert get_refusal(await request_answer(couple[0], check)) == (409, "already_answered")


async def test_a_check_can_be_answered_after_premium_ends(couple, check, database):
    yuki, _ = couple
    async with database.create_session.begin() as session:
        await revoke_premium(session, yuki.user.id)

    assert (await request_answer(yuki, check)).status_code == 200


async def test_an_earlier_partners_check_is_never_answered_to_a_later_one(couple, check, account):
    yuki, _ = couple
    await yuki.client.delete("/link")
    await link_accounts(yuki, account)

    assert get_refusal(await request_answer(yuki, check)) == (409, "not_linked")
