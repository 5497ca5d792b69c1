import asyncio

import pytest

from pairakeet.partner.mailboxes import PAGE_SIZE
from tests.couples import (
    WORD,
    build_item,
    get_item_page,
    get_refusal,
    link_accounts,
    list_items,
    send_item,
)


@pytest.fixture
async def free_sender(account, create_account):
    await link_accounts(account, await create_account())
    return account


@pytest.mark.parametrize("item_type", ["encouragement", "note", "word", "challenge", "check"])
async def test_an_item_arrives_unread_in_the_partners_inbox(couple, item_type):
    yuki, sam = couple

    item = await send_item(yuki, item_type)

    assert await get_item_page(sam) == {"items": [item], "hasMore": False, "unreadCount": 1}


async def test_concurrent_retries_deliver_one_item(couple):
    yuki, sam = couple
    body = build_item()

    responses = await asyncio.gather(*(yuki.client.post("/items", json=body) for _ in range(4)))

    assert [response.status_code for response in responses] == [200] * 4
    assert len(await list_items(sam)) == 1


async def test_the_id_of_another_users_item_is_refused(couple):
    yuki, sam = couple
    item = await send_item(yuki)

    response = await sam.client.post("/items", json=build_item(id=item["id"]))

    assert get_refusal(response) == (409, "id_in_use")


async def test_an_unlinked_user_cannot_send(account):
    response = await account.client.post("/items", json=build_item())

    assert get_refusal(response) == (409, "not_linked")


@pytest.mark.parametrize("item_type", ["word", "challenge", "check"])
async def test_a_free_user_cannot_send_a_premium_item(free_sender, item_type):
    response = await free_sender.client.post("/items", json=build_item(item_type))

    assert get_refusal(response) == (403, "premium_required")


@pytest.mark.parametrize("item_type", ["encouragement", "note"])
async def test_a_free_user_can_send_a_message(free_sender, item_type):
    assert (await send_item(free_sender, item_type))["type"] == item_type


@pytest.mark.parametrize(
    ("item_type", "fields"),
    [
        ("note", {"text": "  "}),
        ("note", {"text": "あ" * 501}),
        ("note", {"dueDate": "2030-01-01"}),
        ("word", {"phrases": []}),
        ("word", {"language": None}),
        ("word", {"language": "xx"}),
        ("challenge", {"phrases": [WORD] * 2}),
        ("challenge", {"phrases": [WORD] * 11}),
        ("challenge", {"dueDate": None}),
    ],
)
async def test_an_item_that_does_not_fit_its_type_is_refused(couple, item_type, fields):
    response = await couple[0].client.post("/items", json=build_item(item_type, **fields))

    assert get_refusal(response) == (422, "invalid_request")


async def test_the_sender_sees_that_an_item_was_read(couple):
    yuki, sam = couple
    item = await send_item(yuki)

    await sam.client.post(f"/items/{item['id']}/read")

    assert (await list_items(yuki, "sent"))[0]["readAt"] is not None


async def test_reading_lowers_the_unread_count(couple):
    yuki, sam = couple
    item = await send_item(yuki)
    await send_item(yuki)

    await sam.client.post(f"/items/{item['id']}/read")

    assert (await get_item_page(sam))["unreadCount"] == 1


async def test_the_sender_cannot_mark_their_item_read(couple):
    yuki, _ = couple
    item = await send_item(yuki)

    assert (await yuki.client.post(f"/items/{item['id']}/read")).status_code == 404


async def test_a_removed_item_leaves_the_inbox_but_not_the_sent_list(couple):
    yuki, sam = couple
    item = await send_item(yuki)

    await sam.client.delete(f"/items/{item['id']}")

    assert await list_items(sam) == []
    assert await list_items(yuki, "sent") == [item]


async def test_pages_list_every_item_once_newest_first(couple):
    yuki, sam = couple
    sent_ids = [(await send_item(yuki))["id"] for _ in range(PAGE_SIZE + 2)]

    first_page = await get_item_page(sam)
    second_page = await get_item_page(sam, beforeId=first_page["items"][-1]["id"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == sent_ids[::-1]
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


async def test_the_inbox_stays_readable_after_unlinking(couple):
    yuki, sam = couple
    item = await send_item(yuki)

    await yuki.client.delete("/link")

    assert await list_items(sam) == [item | {"linkId": None}]


async def test_a_third_user_cannot_read_an_item(couple, account):
    item = await send_item(couple[0])

    assert get_refusal(await account.client.get(f"/items/{item['id']}")) == (404, "not_found")


async def test_a_later_partner_sees_no_earlier_item(couple, account):
    yuki, sam = couple
    item = await send_item(yuki)
    await sam.client.delete("/link")

    await link_accounts(sam, account)

    assert await list_items(account) + await list_items(account, "sent") == []
    assert (await account.client.get(f"/items/{item['id']}")).status_code == 404
