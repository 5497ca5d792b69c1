import pytest
from sqlalchemy import select

from dev.operations import build_lesson_progress, build_phrase, build_review, build_session
from pairakeet.models import metadata
from pairakeet.partner.jobs import DeleteUnreachableItems
from tests.coach.api import get_reply
from tests.couples import get_link, list_items, send_item, send_recorded_word, upload_recording


@pytest.fixture
async def delivered_word(couple):
    """Gives Yuki data of every kind, then deletes Yuki's account."""
    yuki, sam = couple
    journey_id = await yuki.create_journey()
    phrase = build_phrase(journey_id)
    await yuki.sync(
        phrase,
        build_review(phrase["entityId"]),
        build_session(journey_id),
        build_lesson_progress(journey_id),
    )
    await get_reply(yuki, journey_id)
    await yuki.client.post("/billing/receipts", json={"receipt": "fake:monthly:1"})
    await yuki.client.put("/me/push-token", json={"pushToken": "phone"})
    await upload_recording(yuki)
    await send_recorded_word(sam)
    word = await send_recorded_word(yuki)
    assert (await yuki.client.delete("/me")).status_code == 204
    return word


async def read_all_tables(database):
    async with database.engine.connect() as connection:
        return {
            table.name: (await connection.execute(select(table))).all()
            for table in metadata.sorted_tables
        }


async def test_only_the_partner_and_the_delivered_item_remain(delivered_word, database):
    rows_by_table = await read_all_tables(database)
    # Its keys are digests, and its rows expire within an hour.
    del rows_by_table["rate_limit_counters"]

    assert {name: len(rows) for name, rows in rows_by_table.items() if rows} == {
        "users": 1,
        "auth_sessions": 1,
        "deleted_accounts": 1,
        "partner_items": 1,
        "recordings": 1,
    }


async def test_no_table_holds_the_users_id_or_address(couple, delivered_word, database):
    all_rows = repr(await read_all_tables(database))

    assert str(couple[0].user.id) not in all_rows
    assert couple[0].user.email not in all_rows


async def test_only_the_delivered_recordings_file_remains(delivered_word, storage_directory):
    [path] = storage_directory.iterdir()

    assert delivered_word["recording"]["id"] in path.name


async def test_the_delivered_item_still_opens_and_plays(couple, delivered_word):
    _, sam = couple

    recording_response = await sam.client.get(f"/recordings/{delivered_word['recording']['id']}")

    assert await list_items(sam) == [delivered_word | {"linkId": None}]
    assert recording_response.status_code == 200


async def test_the_partner_is_unlinked(couple, delivered_word):
    assert await get_link(couple[1]) is None


async def test_an_item_that_the_partner_removes_afterwards_is_deleted(
    couple, delivered_word, services
):
    await couple[1].client.delete(f"/items/{delivered_word['id']}")

    await services.job_queue.enqueue_job(DeleteUnreachableItems())

    assert (await read_all_tables(services.database))["partner_items"] == []


async def test_the_cleanup_job_keeps_the_delivered_item(couple, delivered_word, services):
    await services.job_queue.enqueue_job(DeleteUnreachableItems())

    assert len(await list_items(couple[1])) == 1


async def test_the_cleanup_job_keeps_a_removed_item_while_its_sender_exists(couple, services):
    yuki, sam = couple
    await sam.client.delete(f"/items/{(await send_item(yuki))['id']}")

    await services.job_queue.enqueue_job(DeleteUnreachableItems())

    assert len(await list_items(yuki, "sent")) == 1
