from tests.couples import get_refusal, list_items, send_item


async def submit_result(account, item, correct_count):
    body = {"correctCount": correct_count}
    return await account.client.post(f"/items/{item['id']}/result", json=body)


async def test_the_sender_sees_the_result_even_after_the_due_date(couple):
    yuki, sam = couple
    challenge = await send_item(yuki, "challenge", dueDate="2020-01-01")

    await submit_result(sam, challenge, 2)

    [sent_challenge] = await list_items(yuki, "sent")
    assert sent_challenge["correctCount"] == 2
    assert sent_challenge["completedAt"] is not None


async def test_a_replay_never_lowers_the_result(couple):
    yuki, sam = couple
    challenge = await send_item(yuki, "challenge")
    await submit_result(sam, challenge, 3)

    await submit_result(sam, challenge, 1)

    assert (await list_items(sam))[0]["correctCount"] == 3


async def test_a_result_cannot_exceed_the_phrase_count(couple):
    yuki, sam = couple

    response = await submit_result(sam, await send_item(yuki, "challenge"), 4)

    assert get_refusal(response) == (422, "invalid_request")


async def test_only_a_challenge_takes_a_result(couple):
    yuki, sam = couple

    assert (await submit_result(sam, await send_item(yuki, "word"), 1)).status_code == 404
