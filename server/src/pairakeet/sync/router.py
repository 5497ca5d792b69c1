from fastapi import APIRouter

from pairakeet.auth.dependencies import CurrentUser
from pairakeet.billing.service import get_entitlement
from pairakeet.dependencies import DbSession
from pairakeet.sync.pull import pull_changes
from pairakeet.sync.push import push_operations
from pairakeet.sync.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync")
async def sync_changes(body: SyncRequest, user: CurrentUser, session: DbSession) -> SyncResponse:
    """Apply a device's queued operations in order, then return what changed after its cursor."""
    # A cursor is ahead of the server only after a restore from backup: the device starts over.
    cursor = body.cursor if body.cursor <= user.sync_version else 0
    entitlement = await get_entitlement(session, user.id)
    results = await push_operations(
        session, user.id, body.device_id, body.operations, entitlement.limits
    )
    page = await pull_changes(session, user, cursor)
    return SyncResponse(
        results=results,
        changes=page.changes,
        cursor=page.cursor,
        has_more=page.has_more,
        entitlement=entitlement,
    )
