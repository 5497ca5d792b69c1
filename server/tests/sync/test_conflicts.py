from sqlalchemy import select

from dev.operations import build_phrase, build_review
from pairakeet.models import metadata
from tests.sync.helpers import build_deletion, build_edit, list_outcomes


async def test_an_edit_based_on_the_current_row_applies_from_any_device(account, phrase):
    response = await account.add_device().sync(build_edit("phrase", phrase, tip="Casual"))

    assert list_outcomes(response) == ["applied"]


async def test_an_edit_based_on_an_older_row_loses(account, phrase):
    await account.sync(build_edit("phrase", phrase, tip="First"))

    response = await account.add_device().sync(build_edit("phrase", phrase, tip="Second"))

    assert response["results"][0]["status"] == "conflict"
    assert response["changes"]["phrases"][0]["tip"] == "First"


async def test_the_loser_of_a_conflict_gets_the_row_again(account, phrase):
    cursor = (await account.sync(build_edit("phrase", phrase, tip="First")))["cursor"]

    edit = build_edit("phrase", phrase, tip="Second")
    response = await account.add_device().sync(edit, cursor=cursor)

    assert [row["tip"] for row in response["changes"]["phrases"]] == ["First"]


async def test_consecutive_offline_edits_of_one_device_all_apply(account, phrase):
    edits = [build_edit("phrase", phrase, tip=tip) for tip in ("First", "Second")]

    assert list_outcomes(await account.add_device().sync(*edits)) == ["applied", "applied"]


async def test_a_conflict_is_detected_when_the_server_clock_went_back(
    account, phrase, time_machine
):
    time_machine.move_to(phrase["updatedAt"], tick=False)
    await account.sync(build_edit("phrase", phrase, tip="First"))

    response = await account.add_device().sync(build_edit("phrase", phrase, tip="Second"))

    assert list_outcomes(response) == ["edit_conflict"]


async def test_a_review_and_an_edit_from_two_devices_both_survive(account, phrase):
    await account.sync(build_review(phrase["id"], intervalDays=6))

    response = await account.add_device().sync(build_edit("phrase", phrase, tip="Casual"))

    stored = response["changes"]["phrases"][0]
    assert (stored["intervalDays"], stored["tip"]) == (6, "Casual")


async def test_the_review_that_arrives_last_wins_whatever_its_clock_says(account, phrase):
    await account.sync(build_review(phrase["id"], reviewedAt="2099-01-01T00:00:00Z"))

    response = await account.sync(build_review(phrase["id"], intervalDays=15))

    assert response["changes"]["phrases"][0]["intervalDays"] == 15


async def test_a_deleted_phrase_never_returns(account, journey_id, phrase):
    await account.sync(build_deletion(phrase["id"]))

    response = await account.add_device().sync(
        build_edit("phrase", phrase, tip="Casual"),
        {**build_phrase(journey_id), "entityId": phrase["id"]},
        build_review(phrase["id"]),
        build_deletion(phrase["id"]),
    )

    assert list_outcomes(response) == ["phrase_deleted", "phrase_deleted", "applied", "applied"]
    assert response["changes"]["phrases"] == []
    assert response["changes"]["deletedPhraseIds"] == [phrase["id"]]


async def test_a_deleted_phrase_leaves_no_text_in_any_table(account, phrase, database):
    await account.sync(build_deletion(phrase["id"]))

    async with database.create_session() as session:
        rows = [(await session.execute(select(table))).all() for table in metadata.sorted_tables]
    assert phrase["target"] not in str([tuple(row) for table in rows for row in table])
