import pytest

from dev.operations import (
    build_journey,
    build_lesson_progress,
    build_phrase,
    build_review,
    build_session,
)
from tests.sync.helpers import build_deletion, build_edit, list_outcomes


@pytest.fixture
async def stranger(create_account):
    return await create_account(is_premium=True)


async def test_a_user_pulls_none_of_another_users_rows(stranger, phrase):
    await stranger.create_journey()

    changes = (await stranger.sync())["changes"]

    assert (len(changes["journeys"]), changes["phrases"]) == (1, [])


async def test_a_user_cannot_write_to_another_users_rows(account, stranger, journey_id, phrase):
    state_before = await account.sync()

    response = await stranger.sync(
        build_edit("journey", state_before["changes"]["journeys"][0], name="Taken"),
        build_edit("phrase", phrase, target="Taken"),
        build_deletion(phrase["id"]),
        build_review(phrase["id"]),
        build_phrase(journey_id),
        build_session(journey_id),
        build_lesson_progress(journey_id),
    )

    assert list_outcomes(response) == ["not_found"] * 7
    assert await account.sync() == state_before


async def test_a_user_cannot_create_a_row_under_another_users_id(stranger, journey_id, phrase):
    own_journey_id = await stranger.create_journey()

    response = await stranger.sync(
        {**build_journey(), "entityId": journey_id},
        {**build_phrase(own_journey_id), "entityId": phrase["id"]},
    )

    assert list_outcomes(response) == ["id_in_use", "id_in_use"]


async def test_an_operation_id_of_another_user_is_not_a_replay(account, stranger):
    operation = build_journey()
    await account.sync(operation)

    response = await stranger.sync({**build_journey(), "operationId": operation["operationId"]})

    assert len(response["changes"]["journeys"]) == 1
