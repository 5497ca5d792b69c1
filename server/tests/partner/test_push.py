from typing import get_args

import pytest
from structlog.testing import capture_logs

from pairakeet.auth.sessions import issue_token
from pairakeet.i18n import UI_LOCALES, load_messages
from pairakeet.integrations.push import PushError
from pairakeet.partner.schemas import ItemType
from tests.couples import list_items, send_item


async def register_push_token(client, push_token):
    response = await client.put("/me/push-token", json={"pushToken": push_token})
    assert response.status_code == 204


@pytest.fixture(autouse=True)
async def register_recipient(couple):
    await register_push_token(couple[1].client, "phone")


async def test_a_push_names_the_sender_and_the_type_but_not_the_content(couple, push_sender):
    item = await send_item(couple[0], "note", text="Private words")

    assert [message.model_dump() for message in push_sender.messages] == [
        {
            "token": "phone",
            "title": "Yuki",
            "body": "A love note for you",
            "data": {"itemId": item["id"]},
        }
    ]


async def test_a_push_is_in_the_recipients_interface_language(couple, push_sender):
    yuki, sam = couple
    await sam.client.patch("/me", json={"uiLocale": "de"})

    await send_item(yuki, "word")

    assert push_sender.messages[0].body == "Ein neues Wort für dich"


@pytest.mark.parametrize("locale", UI_LOCALES)
def test_every_item_type_has_push_text(locale):
    assert {f"push.{item_type}" for item_type in get_args(ItemType)} <= load_messages(locale).keys()


async def test_each_device_gets_a_push(couple, push_sender, database, settings, create_client):
    yuki, sam = couple
    async with database.create_session.begin() as session:
        tablet_client = create_client(await issue_token(session, settings, sam.user.id))
    await register_push_token(tablet_client, "tablet")

    await send_item(yuki)

    assert sorted(message.token for message in push_sender.messages) == ["phone", "tablet"]


async def test_a_signed_out_device_gets_no_push(couple, push_sender):
    yuki, sam = couple
    await sam.client.delete("/auth/session")

    await send_item(yuki)

    assert push_sender.messages == []


async def test_a_retried_item_is_pushed_once(couple, push_sender):
    item = await send_item(couple[0])

    await send_item(couple[0], id=item["id"])

    assert len(push_sender.messages) == 1


async def test_a_failed_push_is_logged_and_the_item_is_delivered(couple, push_sender):
    async def refuse_push(_):
        raise PushError("The webhook answered 503")

    push_sender.send_push = refuse_push

    with capture_logs() as logs:
        item = await send_item(couple[0])

    assert await list_items(couple[1]) == [item]
    assert "push_failed" in [entry["event"] for entry in logs]
