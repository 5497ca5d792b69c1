from fastapi import APIRouter

from pairakeet.auth.dependencies import CurrentUser
from pairakeet.billing.plans import PLAN_CATALOG
from pairakeet.billing.schemas import Entitlement, PlanCatalog, ReceiptSubmission
from pairakeet.billing.service import get_entitlement, redeem_purchase
from pairakeet.dependencies import AppServices, DbSession
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.users.service import lock_user

router = APIRouter(prefix="/billing", tags=["billing"])


@router.get("/plans")
async def get_plans(_: CurrentUser) -> PlanCatalog:
    return PLAN_CATALOG


@router.get("/entitlement")
async def get_current_entitlement(user: CurrentUser, session: DbSession) -> Entitlement:
    return await get_entitlement(session, user.id)


@router.post("/receipts")
async def submit_receipt(
    body: ReceiptSubmission, user: CurrentUser, session: DbSession, services: AppServices
) -> Entitlement:
    """Redeem a purchase or restore one. Submitting the same receipt again changes nothing."""
    # The verifier calls the store, so the database connection is released first.
    await session.commit()
    purchase = await services.receipt_verifier.verify_receipt(body.receipt)
    if purchase is None:
        raise ApiError(400, ErrorCode.RECEIPT_INVALID, "receipt is not genuine")
    await lock_user(session, user.id)
    await redeem_purchase(session, user.id, purchase)
    return await get_entitlement(session, user.id)
