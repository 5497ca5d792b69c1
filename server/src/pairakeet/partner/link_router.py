from datetime import timedelta

from fastapi import APIRouter

from pairakeet.auth.dependencies import CurrentUser
from pairakeet.dependencies import ClientAddress, DbSession
from pairakeet.partner.links import end_link, get_link_state, redeem_invite, replace_invite
from pairakeet.partner.schemas import JoinRequest, LinkState
from pairakeet.rate_limits import RateLimit

ACCOUNT_JOIN_LIMIT = RateLimit("join_by_account", max_attempts=5, window=timedelta(hours=1))
ADDRESS_JOIN_LIMIT = RateLimit("join_by_address", max_attempts=30, window=timedelta(hours=1))

router = APIRouter(prefix="/link", tags=["partner"])


@router.get("")
async def get_link(user: CurrentUser, session: DbSession) -> LinkState:
    return await get_link_state(session, user)


@router.post("/invite")
async def create_invite(user: CurrentUser, session: DbSession) -> LinkState:
    """Create a code that is valid once, for 48 hours. The caller's earlier code stops working."""
    await replace_invite(session, user.id)
    return await get_link_state(session, user)


@router.post("/join")
async def join_link(
    body: JoinRequest, user: CurrentUser, client_address: ClientAddress, session: DbSession
) -> LinkState:
    """Link the caller with the code's owner. Only failures count against the rate limits."""
    limits = [(ACCOUNT_JOIN_LIMIT, str(user.id)), (ADDRESS_JOIN_LIMIT, client_address)]
    for limit, subject in limits:
        await limit.count_attempt(session, subject)
    await session.commit()

    await redeem_invite(session, user.id, body.code)
    for limit, subject in limits:
        await limit.refund_attempt(session, subject)
    return await get_link_state(session, user)


@router.delete("", status_code=204)
async def delete_link(user: CurrentUser, session: DbSession) -> None:
    """Unlink. Both keep the items that they received, and shared premium ends."""
    await end_link(session, user.id)
