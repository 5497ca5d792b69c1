import asyncio

from pairakeet.integrations.receipts import RefusingReceiptVerifier

RECEIPT = "fake:monthly:purchase-1"


async def submit_receipt(account, receipt=RECEIPT):
    return (await account.client.post("/billing/receipts", json={"receipt": receipt})).json()


async def get_tier(account):
    return (await account.client.get("/billing/entitlement")).json()["tier"]


async def test_the_catalog_compares_the_limits_of_both_tiers(account):
    catalog = (await account.client.get("/billing/plans")).json()

    names = ["journeys", "coachQuestionsPerDay", "phrasesPerJourney", "voiceSecondsPerDay"]
    assert [catalog["freeLimits"][name] for name in names] == [1, 10, 100, 0]
    assert [catalog["premiumLimits"][name] for name in names] == [5, 200, None, 1800]


async def test_a_genuine_receipt_grants_premium(account):
    await submit_receipt(account)

    assert (await account.sync())["entitlement"]["tier"] == "premium"


async def test_a_forged_receipt_grants_nothing(account):
    assert (await submit_receipt(account, "forged"))["code"] == "receipt_invalid"
    assert await get_tier(account) == "free"


async def test_the_production_verifier_refuses_a_fake_receipt(account, services):
    services.receipt_verifier = RefusingReceiptVerifier()

    assert (await submit_receipt(account))["code"] == "receipt_invalid"


async def test_a_receipt_reused_by_another_account_grants_nothing(account, create_account):
    other = await create_account()
    await submit_receipt(account)

    assert (await submit_receipt(other))["code"] == "receipt_in_use"
    assert await get_tier(other) == "free"


async def test_one_receipt_submitted_concurrently_serves_one_account(create_account):
    accounts = [await create_account() for _ in range(4)]

    await asyncio.gather(*map(submit_receipt, accounts))

    assert [await get_tier(account) for account in accounts].count("premium") == 1


async def test_the_buyer_can_restore_their_receipt(account):
    await submit_receipt(account)

    assert (await submit_receipt(account))["tier"] == "premium"


async def test_a_shorter_purchase_does_not_shorten_premium(account):
    yearly = await submit_receipt(account, "fake:yearly:purchase-2")

    assert (await submit_receipt(account))["expiresAt"] == yearly["expiresAt"]


async def test_premium_ends_when_the_purchase_expires(account, advance_time):
    await submit_receipt(account)

    advance_time(days=31)

    assert await get_tier(account) == "free"
