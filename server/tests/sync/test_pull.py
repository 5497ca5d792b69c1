import asyncio

import pytest

from dev.operations import build_phrase, build_review, build_session
from pairakeet.sync import pull
from tests.sync.helpers import build_edit


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 4)


def list_row_ids(response):
    return [row["id"] for name in ("phrases", "sessions") for row in response["changes"][name]]


async def test_a_current_cursor_gets_no_changes(account, phrase):
    cursor = (await account.sync())["cursor"]

    response = await account.sync(cursor=cursor)

    assert not any(response["changes"].values())
    assert (response["cursor"], response["hasMore"]) == (cursor, False)


async def test_a_review_makes_other_devices_pull_the_phrase(account, phrase):
    cursor = (await account.sync())["cursor"]
    await account.sync(build_review(phrase["id"]))

    assert list_row_ids(await account.add_device().sync(cursor=cursor)) == [phrase["id"]]


async def test_pages_hold_every_row_once(account, journey_id, small_pages):
    operations = [build(journey_id) for _ in range(5) for build in (build_phrase, build_session)]
    pages = [await account.sync(*operations)]

    while pages[-1]["hasMore"]:
        pages.append(await account.sync(cursor=pages[-1]["cursor"]))

    assert [len(list_row_ids(page)) for page in pages] == [4, 4, 2]
    pulled_ids = {row_id for page in pages for row_id in list_row_ids(page)}
    assert pulled_ids == {operation["entityId"] for operation in operations}


async def test_a_phrase_never_arrives_before_its_journey(account, journey_id, small_pages):
    first_page = await account.sync(
        *(build_phrase(journey_id) for _ in range(9)),
        build_edit("journey", {"id": journey_id}, name="Renamed last"),
    )

    assert first_page["hasMore"]
    assert [journey["id"] for journey in first_page["changes"]["journeys"]] == [journey_id]


async def test_a_cursor_skips_nothing_while_other_devices_write(account, journey_id):
    operations = [build_session(journey_id) for _ in range(30)]

    async def write_in_turn(device, device_operations):
        for operation in device_operations:
            await device.sync(operation)

    writers = asyncio.gather(
        *(write_in_turn(account.add_device(), operations[index::3]) for index in range(3))
    )
    cursor, pulled_ids, is_last_pull = 0, [], False
    while not is_last_pull:
        is_last_pull = writers.done()
        response = await account.sync(cursor=cursor)
        cursor = response["cursor"]
        pulled_ids += list_row_ids(response)

    assert sorted(pulled_ids) == sorted(operation["entityId"] for operation in operations)


async def test_a_cursor_ahead_of_a_restored_server_starts_over(account, phrase):
    assert list_row_ids(await account.sync(cursor=1000)) == [phrase["id"]]
