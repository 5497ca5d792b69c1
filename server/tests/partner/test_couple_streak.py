from datetime import datetime

import pytest
import time_machine

from dev.operations import build_session
from tests.couples import get_link, link_accounts, send_item


@pytest.fixture
def set_time():
    with time_machine.travel(datetime.fromisoformat("2026-03-01T12:00Z")) as traveller:
        yield lambda timestamp: traveller.move_to(datetime.fromisoformat(timestamp))


@pytest.fixture
async def couple(set_time, create_account):
    """Linked on 1 March. Yuki is in Tokyo (UTC+9) and Sam in Los Angeles (UTC-8)."""
    yuki = await create_account(time_zone="Asia/Tokyo")
    sam = await create_account(time_zone="America/Los_Angeles")
    await link_accounts(yuki, sam)
    return yuki, sam


async def add_sessions(account, *local_dates):
    journey_id = await account.create_journey()
    await account.sync(*(build_session(journey_id, localDate=date) for date in local_dates))


async def get_streak(account):
    return (await get_link(account))["coupleStreak"]


async def test_only_days_on_which_both_were_active_count(couple, set_time):
    yuki, sam = couple
    await add_sessions(yuki, "2026-03-01", "2026-03-02", "2026-03-03", "2026-03-04")
    await add_sessions(sam, "2026-03-01", "2026-03-03", "2026-03-04")
    set_time("2026-03-04T12:00Z")

    assert await get_streak(yuki) == 2


async def test_a_sent_item_counts_on_the_senders_local_date(couple, set_time):
    yuki, sam = couple
    set_time("2026-03-01T20:00Z")
    await send_item(yuki)
    set_time("2026-03-02T20:00Z")
    await add_sessions(sam, "2026-03-02")

    assert await get_streak(sam) == 1


async def test_the_streak_lasts_until_the_western_partner_has_missed_a_day(couple, set_time):
    for account in couple:
        await add_sessions(account, "2026-03-01")

    set_time("2026-03-03T07:59Z")
    assert await get_streak(couple[0]) == 1
    set_time("2026-03-03T08:00Z")
    assert await get_streak(couple[0]) == 0


async def test_days_before_the_link_do_not_count(couple):
    for account in couple:
        await add_sessions(account, "2026-02-28", "2026-03-01")

    assert await get_streak(couple[0]) == 1
