import asyncio
import re
from datetime import timedelta

import time_machine
from sqlalchemy import select

from pairakeet.clock import get_now
from pairakeet.partner.jobs import DeleteExpiredInvites
from pairakeet.partner.models import Invite, PartnerLink
from tests.couples import create_invite_code, get_json, get_link, get_refusal, request_join

UNKNOWN_CODE = "000000"


async def test_a_code_has_six_unambiguous_symbols(account):
    assert re.fullmatch("[2-9A-HJ-NP-Z]{6}", await create_invite_code(account))


async def test_a_pending_invite_is_not_a_link(account):
    code = await create_invite_code(account)

    state = get_json(await account.client.get("/link"))

    assert (state["link"], state["invite"]["code"]) == (None, code)


async def test_both_partners_see_each_other_after_a_join(couple):
    yuki, sam = couple

    assert (await get_link(yuki))["partnerName"] == "Sam"
    assert (await get_link(sam))["partnerName"] == "Yuki"


async def test_the_link_names_the_language_that_the_partner_studies(couple):
    yuki, sam = couple
    await sam.create_journey(targetLang="ja")

    assert (await get_link(yuki))["partnerTargetLang"] == "ja"


async def test_entry_ignores_case_spaces_and_hyphens(account, create_account):
    code = await create_invite_code(account)

    response = await request_join(await create_account(), f" {code[:3].lower()} - {code[3:]} ")

    assert get_json(response)["link"] is not None


async def test_exactly_one_of_ten_concurrent_joins_succeeds(account, create_account):
    code = await create_invite_code(account)
    invitees = [await create_account() for _ in range(10)]

    responses = await asyncio.gather(*(request_join(invitee, code) for invitee in invitees))

    assert sorted(response.status_code for response in responses) == [200] + [404] * 9


async def test_two_users_who_enter_each_others_codes_get_one_link(create_account, database):
    first, second = await create_account(), await create_account()
    first_code, second_code = await create_invite_code(first), await create_invite_code(second)

    responses = await asyncio.gather(
        request_join(first, second_code), request_join(second, first_code)
    )

    assert sorted(response.status_code // 100 for response in responses) == [2, 4]
    async with database.create_session() as session:
        assert len((await session.scalars(select(PartnerLink))).all()) == 1


async def test_a_code_expires_after_48_hours(account, create_account):
    code = await create_invite_code(account)

    with time_machine.travel(get_now() + timedelta(hours=48)):
        response = await request_join(await create_account(), code)

    assert get_refusal(response) == (404, "invite_invalid")


async def test_a_used_code_fails_even_after_unlinking(account, create_account):
    code = await create_invite_code(account)
    await request_join(await create_account(), code)
    await account.client.delete("/link")

    assert get_refusal(await request_join(await create_account(), code)) == (404, "invite_invalid")


async def test_a_new_invite_cancels_the_earlier_code(account, create_account):
    code = await create_invite_code(account)
    await create_invite_code(account)

    assert get_refusal(await request_join(await create_account(), code)) == (404, "invite_invalid")


async def test_joining_cancels_the_invitees_own_invite(account, create_account):
    own_code = await create_invite_code(account)
    await request_join(account, await create_invite_code(await create_account()))

    response = await request_join(await create_account(), own_code)

    assert get_refusal(response) == (404, "invite_invalid")


async def test_a_user_cannot_enter_their_own_code(account):
    response = await request_join(account, await create_invite_code(account))

    assert get_refusal(response) == (409, "own_invite")


async def test_a_linked_user_cannot_join_another(couple, account):
    response = await request_join(couple[0], await create_invite_code(account))

    assert get_refusal(response) == (409, "already_linked")


async def test_a_linked_user_cannot_invite_another(couple):
    assert get_refusal(await couple[0].client.post("/link/invite")) == (409, "already_linked")


async def test_five_wrong_codes_block_even_a_right_one(account, create_account):
    code = await create_invite_code(await create_account())
    for _ in range(5):
        assert (await request_join(account, UNKNOWN_CODE)).status_code == 404

    assert get_refusal(await request_join(account, code)) == (429, "rate_limited")


async def test_wrong_codes_from_one_address_are_limited_across_accounts(account, create_account):
    for _ in range(6):
        other_account = await create_account()
        for _ in range(5):
            await request_join(other_account, UNKNOWN_CODE)

    assert get_refusal(await request_join(account, UNKNOWN_CODE)) == (429, "rate_limited")


async def test_successful_joins_are_not_limited(account, create_account):
    inviter = await create_account()
    for _ in range(5):
        await request_join(account, await create_invite_code(inviter))
        await account.client.delete("/link")

    assert (await request_join(account, await create_invite_code(inviter))).status_code == 200


async def test_unlinking_ends_the_link_for_both(couple):
    yuki, sam = couple

    await sam.client.delete("/link")

    assert [await get_link(yuki), await get_link(sam)] == [None, None]


async def test_the_cleanup_job_deletes_only_expired_invites(create_account, services):
    await create_invite_code(await create_account())

    with time_machine.travel(get_now() + timedelta(hours=48)):
        valid_code = await create_invite_code(await create_account())
        await services.job_queue.enqueue_job(DeleteExpiredInvites())

    async with services.database.create_session() as session:
        assert list(await session.scalars(select(Invite.code))) == [valid_code]
