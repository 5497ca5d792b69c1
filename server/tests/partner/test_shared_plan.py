from datetime import timedelta

from pairakeet.billing.service import grant_premium
from pairakeet.clock import get_now
from tests.couples import get_json, link_accounts


async def get_tier_and_source(account):
    entitlement = get_json(await account.client.get("/billing/entitlement"))
    return entitlement["tier"], entitlement["source"]


async def test_the_inviters_premium_reaches_the_invitee(couple):
    assert await get_tier_and_source(couple[1]) == ("premium", "partner")


async def test_the_invitees_premium_reaches_the_inviter(account, create_account):
    await link_accounts(account, await create_account(is_premium=True))

    assert await get_tier_and_source(account) == ("premium", "partner")


async def test_unlinking_removes_only_the_shared_premium(couple):
    yuki, sam = couple

    await yuki.client.delete("/link")

    assert await get_tier_and_source(sam) == ("free", "own")
    assert await get_tier_and_source(yuki) == ("premium", "own")


async def test_own_premium_comes_before_the_partners(couple, database):
    _, sam = couple
    async with database.create_session.begin() as session:
        await grant_premium(session, sam.user.id, get_now() + timedelta(days=1))

    assert await get_tier_and_source(sam) == ("premium", "own")


async def test_shared_premium_ends_when_the_subscription_expires(couple, database):
    yuki, sam = couple
    async with database.create_session.begin() as session:
        await grant_premium(session, yuki.user.id, get_now())

    assert await get_tier_and_source(sam) == ("free", "own")
