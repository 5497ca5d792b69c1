import pytest
from sqlalchemy import event

from dev.operations import (
    build_journey,
    build_lesson_progress,
    build_phrase,
    build_review,
    build_session,
)
from tests.sync.helpers import build_deletion, build_edit, list_outcomes


async def test_one_request_can_create_a_journey_and_everything_in_it(account):
    journey = build_journey()
    phrase = build_phrase(journey["entityId"])

    response = await account.sync(
        journey,
        phrase,
        build_review(phrase["entityId"]),
        build_session(journey["entityId"]),
        build_lesson_progress(journey["entityId"]),
    )

    assert list_outcomes(response) == ["applied"] * 5


async def test_one_request_can_hold_the_whole_life_of_a_phrase(account, journey_id):
    creation = build_phrase(journey_id)
    phrase_id = creation["entityId"]

    response = await account.sync(
        creation,
        build_edit("phrase", {"id": phrase_id}, tip="Casual"),
        build_review(phrase_id),
        build_deletion(phrase_id),
    )

    assert list_outcomes(response) == ["applied"] * 4
    assert response["changes"]["phrases"] == []


async def test_a_new_phrase_is_due_at_once(phrase):
    assert phrase["dueAt"] == phrase["createdAt"]
    assert (phrase["ease"], phrase["intervalDays"], phrase["reps"]) == (2.5, 0, 0)


@pytest.mark.parametrize("target", ["👩‍❤️‍👨" * 50, "𠮷" * 300, " a\n'); -- <b>", "\u202eمرحبا"])
async def test_text_is_stored_exactly_as_sent(account, journey_id, target):
    response = await account.sync(build_phrase(journey_id, target=target, tags=['a,"b"', "NULL"]))

    stored = response["changes"]["phrases"][0]
    assert (stored["target"], stored["tags"]) == (target, ['a,"b"', "NULL"])


async def test_an_edit_changes_only_the_fields_that_it_names(account, phrase):
    await account.sync(build_edit("phrase", phrase, tip="Casual", reading="あいたい"))

    response = await account.sync(build_edit("phrase", phrase, tip=None))

    stored = response["changes"]["phrases"][0]
    assert (stored["target"], stored["reading"], stored["tip"]) == ("会いたい", "あいたい", None)


@pytest.mark.parametrize(
    "fields",
    [
        {"target": " "},
        {"target": "a" * 301},
        {"meaning": "a\x00b"},
        {"tip": "a" * 1001},
        {"tags": ["tag"] * 21},
        {"source": "unknown"},
        {"createdAt": "0001-01-01T00:00:00+14:00"},
        {"createdAt": "2027-01-01T00:00:00"},
    ],
)
async def test_an_invalid_operation_does_not_block_the_next(account, journey_id, fields):
    response = await account.sync(build_phrase(journey_id, **fields), build_phrase(journey_id))

    assert list_outcomes(response) == ["invalid_request", "applied"]


async def test_an_operation_of_a_newer_app_does_not_block_the_next(account):
    response = await account.sync({**build_journey(), "entity": "sticker"}, build_journey())

    assert list_outcomes(response) == ["invalid_request", "applied"]


async def test_more_than_500_operations_are_refused(account, journey_id):
    operations = [build_session(journey_id) for _ in range(501)]

    response = await account.client.post(
        "/sync", json={"deviceId": account.device_id, "cursor": 0, "operations": operations}
    )

    assert response.json()["code"] == "invalid_request"


async def test_the_statement_count_does_not_grow_with_the_batch(create_account, database):
    account = await create_account(is_premium=True)
    journey_id = await account.create_journey()

    async def count_statements(group_count):
        creations = [build_phrase(journey_id) for _ in range(3 * group_count)]
        await account.sync(*creations)
        phrase_ids = [creation["entityId"] for creation in creations]
        operations = []
        for index in range(group_count):
            edit = [{"tip": "a"}, {"meaning": "b"}, {"tags": ["c"]}][index % 3]
            operations += [
                build_phrase(journey_id, **edit),
                build_edit("phrase", {"id": phrase_ids.pop()}, **edit),
                build_review(phrase_ids.pop(), grade=[None, 4][index % 2], lapses=index % 2),
                build_deletion(phrase_ids.pop()),
                build_session(journey_id),
            ]
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        engine = database.engine.sync_engine
        event.listen(engine, "before_cursor_execute", record_statement, named=True)
        await account.sync(*operations)
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    assert await count_statements(2) == await count_statements(100)
