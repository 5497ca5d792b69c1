import pytest

from pairakeet.users.models import User


async def test_an_update_changes_only_the_fields_that_it_names(account):
    await account.client.patch("/me", json={"uiLocale": "ja"})
    await account.client.patch("/me", json={"reminderTime": "20:30"})

    profile = (await account.client.get("/me")).json()

    assert profile["displayName"] == "Sam"
    assert profile["uiLocale"] == "ja"
    assert profile["reminderTime"] == "20:30"


@pytest.mark.parametrize(
    "body",
    [
        {"displayName": " "},
        {"displayName": "n" * 41},
        {"uiLocale": None},
        {"reminderTime": "24:00"},
    ],
)
async def test_an_invalid_update_is_refused(account, body):
    assert (await account.client.patch("/me", json=body)).json()["code"] == "invalid_request"


@pytest.mark.parametrize(
    ("header", "expected_zone"), [("Asia/Tokyo", "Asia/Tokyo"), ("Mars/Olympus", "UTC")]
)
async def test_the_latest_valid_time_zone_is_kept(account, database, header, expected_zone):
    await account.client.get("/me", headers={"X-Time-Zone": header})

    async with database.create_session() as session:
        assert (await session.get(User, account.user.id)).time_zone == expected_zone
