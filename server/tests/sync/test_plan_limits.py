import asyncio

import pytest

from dev.operations import build_journey, build_phrase, build_review, build_session
from pairakeet.billing.service import revoke_premium
from tests.sync.helpers import build_deletion, build_edit, list_outcomes


@pytest.fixture
async def downgraded(create_account, database):
    """A former subscriber with two journeys, the older of which holds 101 phrases."""
    account = await create_account(is_premium=True)
    older_id = await account.create_journey(createdAt="2026-01-01T00:00:00Z")
    newer_id = await account.create_journey(createdAt="2026-06-01T00:00:00Z")
    await account.sync(*(build_phrase(older_id) for _ in range(101)))
    async with database.create_session.begin() as session:
        await revoke_premium(session, account.user.id)
    return account, older_id, newer_id


@pytest.mark.parametrize(("is_premium", "limit"), [(False, 1), (True, 5)])
async def test_the_plan_limits_journeys(create_account, is_premium, limit):
    account = await create_account(is_premium=is_premium)

    response = await account.sync(*(build_journey() for _ in range(limit + 1)))

    assert list_outcomes(response) == ["applied"] * limit + ["journey_limit_reached"]


async def test_archiving_frees_a_slot_that_restoring_needs(account, journey_id):
    response = await account.sync(
        build_edit("journey", {"id": journey_id}, status="archived"),
        build_journey(),
        build_edit("journey", {"id": journey_id}, status="active"),
    )

    assert list_outcomes(response) == ["applied", "applied", "journey_limit_reached"]


async def test_renaming_an_archived_journey_does_not_restore_it(account):
    journey_id = await account.create_journey(status="archived")

    response = await account.sync(build_edit("journey", {"id": journey_id}, name="Later"))

    assert response["changes"]["journeys"][0]["status"] == "archived"


async def test_concurrent_devices_cannot_exceed_100_phrases_together(account, journey_id):
    await asyncio.gather(
        *(
            account.add_device().sync(*(build_phrase(journey_id) for _ in range(40)))
            for _ in range(3)
        )
    )

    assert len((await account.sync())["changes"]["phrases"]) == 100


async def test_deleting_a_phrase_makes_room_for_one(account, journey_id, phrase):
    await account.sync(*(build_phrase(journey_id) for _ in range(99)))

    response = await account.sync(
        build_deletion(phrase["id"]), build_phrase(journey_id), build_phrase(journey_id)
    )

    assert list_outcomes(response) == ["applied", "applied", "phrase_limit_reached"]


async def test_a_downgrade_deletes_nothing(downgraded):
    account, _, _ = downgraded

    changes = (await account.sync())["changes"]

    assert (len(changes["journeys"]), len(changes["phrases"])) == (2, 101)


async def test_over_the_limit_only_adding_is_blocked(downgraded):
    account, older_id, _ = downgraded
    phrase = (await account.sync())["changes"]["phrases"][-1]

    response = await account.sync(
        build_edit("phrase", phrase, tip="Casual"),
        build_review(phrase["id"]),
        build_phrase(older_id),
    )

    assert list_outcomes(response) == ["applied", "applied", "phrase_limit_reached"]


async def test_after_a_downgrade_the_newer_journey_is_read_only(downgraded):
    account, _, newer_id = downgraded

    assert list_outcomes(await account.sync(build_phrase(newer_id))) == ["journey_read_only"]


async def test_after_a_downgrade_the_user_chooses_the_usable_journey(downgraded):
    account, older_id, newer_id = downgraded

    response = await account.sync(
        build_edit("journey", {"id": newer_id}, keptAt="2027-01-01T00:00:00Z"),
        build_phrase(newer_id),
        build_phrase(older_id),
    )

    assert list_outcomes(response) == ["applied", "applied", "journey_read_only"]


async def test_premium_practice_done_offline_is_kept_after_a_downgrade(downgraded):
    account, _, newer_id = downgraded

    assert list_outcomes(await account.sync(build_session(newer_id, mode="speed"))) == ["applied"]
