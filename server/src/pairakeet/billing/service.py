from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.billing.models import OwnEntitlement, RedeemedPurchase
from pairakeet.billing.plans import FREE_LIMITS, PREMIUM_LIMITS
from pairakeet.billing.schemas import Entitlement
from pairakeet.clock import get_now
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.integrations.receipts import Purchase
from pairakeet.partner.queries import publish_to_couple, select_partner_id
from pairakeet.realtime.events import EventType

FREE_ENTITLEMENT = Entitlement(tier="free", source="own", expires_at=None, limits=FREE_LIMITS)

# Every sync runs this statement, so it is built once.
SELECT_ACTIVE_PREMIUM = (
    select(OwnEntitlement.user_id, OwnEntitlement.expires_at)
    .where(
        OwnEntitlement.user_id.in_(
            [bindparam("user_id"), select_partner_id(bindparam("user_id")).scalar_subquery()]
        ),
        or_(OwnEntitlement.expires_at.is_(None), OwnEntitlement.expires_at > bindparam("now")),
    )
    # The user's own premium comes before their partner's.
    .order_by(OwnEntitlement.user_id != bindparam("user_id"))
)


async def get_entitlement(session: AsyncSession, user_id: UUID) -> Entitlement:
    result = await session.execute(SELECT_ACTIVE_PREMIUM, {"user_id": user_id, "now": get_now()})
    premium = result.first()
    if premium is None:
        return FREE_ENTITLEMENT
    return Entitlement(
        tier="premium",
        source="own" if premium.user_id == user_id else "partner",
        expires_at=premium.expires_at,
        limits=PREMIUM_LIMITS,
    )


async def grant_premium(session: AsyncSession, user_id: UUID, expires_at: datetime | None) -> None:
    """Make the user premium until `expires_at`, or without end when it is None."""
    await session.execute(
        insert(OwnEntitlement)
        .values(user_id=user_id, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[OwnEntitlement.user_id], set_={"expires_at": expires_at}
        )
    )
    await publish_to_couple(session, user_id, EventType.ENTITLEMENT_CHANGED)


async def revoke_premium(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(OwnEntitlement).where(OwnEntitlement.user_id == user_id))
    await publish_to_couple(session, user_id, EventType.ENTITLEMENT_CHANGED)


async def redeem_purchase(session: AsyncSession, user_id: UUID, purchase: Purchase) -> None:
    """Grant what `purchase` paid for. Premium that already lasts longer is kept."""
    await session.execute(
        insert(RedeemedPurchase).values(id=purchase.id, user_id=user_id).on_conflict_do_nothing()
    )
    if (await session.get_one(RedeemedPurchase, purchase.id)).user_id != user_id:
        raise ApiError(409, ErrorCode.RECEIPT_IN_USE, "receipt belongs to another account")

    current = await session.get(OwnEntitlement, user_id)
    if current is None or (current.expires_at and current.expires_at < purchase.expires_at):
        await grant_premium(session, user_id, purchase.expires_at)
