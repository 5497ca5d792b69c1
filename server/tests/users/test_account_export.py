from dev.operations import build_phrase, build_review, build_session
from tests.couples import get_json, send_item


async def export_account(account):
    return get_json(await account.client.get("/me/export"))


async def test_the_export_holds_the_users_study_data(account):
    journey_id = await account.create_journey(name="For Yuki")
    phrase = build_phrase(journey_id, target="会いたい")
    await account.sync(
        phrase, build_review(phrase["entityId"], grade=5), build_session(journey_id, xp=80)
    )

    export = await export_account(account)

    assert export["profile"]["email"] == account.user.email
    assert [journey["name"] for journey in export["journeys"]] == ["For Yuki"]
    assert [phrase["target"] for phrase in export["phrases"]] == ["会いたい"]
    assert [review["grade"] for review in export["reviews"]] == [5]
    assert [session["xp"] for session in export["sessions"]] == [80]


async def test_the_export_holds_received_and_sent_items(couple):
    yuki, sam = couple
    received_item, sent_item = await send_item(yuki), await send_item(sam)

    export = await export_account(sam)

    assert (export["receivedItems"], export["sentItems"]) == ([received_item], [sent_item])


async def test_the_export_holds_none_of_the_partners_study_data(couple):
    yuki, sam = couple
    phrase = build_phrase(await yuki.create_journey())
    await yuki.sync(phrase, build_review(phrase["entityId"]))

    export = await export_account(sam)

    assert export["journeys"] + export["phrases"] + export["reviews"] == []
