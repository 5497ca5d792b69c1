"""Steps that the partner tests share. Each one asserts that the server accepted it."""

from uuid import uuid4

from tests.audio_clips import encode_tone

WORD = {"target": "おかえり", "meaning": "Welcome home", "romanization": "okaeri"}

FIELDS_BY_ITEM_TYPE = {
    "encouragement": {"text": "So proud of you!"},
    "note": {"text": "See you tonight"},
    "word": {"language": "ja", "phrases": [WORD]},
    "check": {"language": "ja", "phrases": [WORD]},
    "challenge": {"language": "ja", "phrases": [WORD] * 3, "dueDate": "2020-01-01"},
}


def get_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def get_refusal(response):
    return response.status_code, response.json()["code"]


def build_item(item_type="note", **fields):
    return {"id": str(uuid4()), "type": item_type} | FIELDS_BY_ITEM_TYPE[item_type] | fields


async def create_invite_code(account):
    return get_json(await account.client.post("/link/invite"))["invite"]["code"]


async def request_join(account, code):
    return await account.client.post("/link/join", json={"code": code})


async def link_accounts(inviter, invitee):
    get_json(await request_join(invitee, await create_invite_code(inviter)))


async def get_link(account):
    return get_json(await account.client.get("/link"))["link"]


async def send_item(account, item_type="note", **fields):
    return get_json(await account.client.post("/items", json=build_item(item_type, **fields)))


async def get_item_page(account, mailbox="inbox", **query):
    return get_json(await account.client.get("/items", params={"mailbox": mailbox, **query}))


async def list_items(account, mailbox="inbox"):
    return (await get_item_page(account, mailbox))["items"]


async def request_upload(account, content):
    return await account.client.post("/recordings", files={"file": ("clip.m4a", content)})


async def upload_recording(account):
    return get_json(await request_upload(account, encode_tone()))["id"]


async def send_recorded_word(account):
    return await send_item(account, "word", recordingId=await upload_recording(account))
