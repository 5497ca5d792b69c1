import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.operations import build_journey, build_phrase, build_session
from pairakeet.sync.models import OperationOutcome
from tests.sync.helpers import build_edit, list_outcomes


@pytest.fixture
async def refused_phrase(account):
    """Refused because it preceded its journey. Without its stored outcome, a replay would apply."""
    journey = build_journey()
    phrase = build_phrase(journey["entityId"])
    await account.sync(phrase, journey)
    return phrase


async def test_a_replayed_request_changes_nothing(account, journey_id, phrase):
    operations = [build_session(journey_id), build_edit("phrase", phrase, tip="Casual")]
    first_response = await account.sync(*operations)

    assert await account.sync(*operations) == first_response


async def test_a_replayed_refusal_returns_its_first_outcome(account, refused_phrase):
    assert list_outcomes(await account.sync(refused_phrase)) == ["not_found"]


async def test_concurrent_copies_of_a_request_create_one_row(account, journey_id):
    session = build_session(journey_id)

    await asyncio.gather(*(account.sync(session) for _ in range(5)))

    assert len((await account.sync())["changes"]["sessions"]) == 1


async def test_a_creation_retried_under_a_new_operation_id_creates_one_row(account, journey_id):
    session = build_session(journey_id)

    response = await account.sync(session, {**session, "operationId": str(uuid4())})

    assert list_outcomes(response) == ["applied", "applied"]
    assert len(response["changes"]["sessions"]) == 1


async def test_a_later_request_deletes_the_devices_old_outcomes(
    account, journey_id, advance_time, database
):
    advance_time(days=2)
    operation = build_session(journey_id)

    await account.sync(operation)

    async with database.create_session() as session:
        stored_ids = await session.scalars(select(OperationOutcome.operation_id))
    assert list(map(str, stored_ids)) == [operation["operationId"]]


async def test_an_outcome_is_kept_while_its_device_resends_the_operation(
    account, refused_phrase, advance_time
):
    advance_time(days=30)
    await account.sync(refused_phrase, build_journey(status="archived"))

    assert list_outcomes(await account.sync(refused_phrase)) == ["not_found"]


async def test_an_outcome_is_kept_when_another_device_syncs(account, refused_phrase, advance_time):
    advance_time(days=30)
    await account.add_device().sync(build_journey(status="archived"))

    assert list_outcomes(await account.sync(refused_phrase)) == ["not_found"]


async def test_a_request_that_arrives_after_a_later_one_is_still_a_replay(account, refused_phrase):
    await account.sync(build_journey(status="archived"))

    assert list_outcomes(await account.sync(refused_phrase)) == ["not_found"]
