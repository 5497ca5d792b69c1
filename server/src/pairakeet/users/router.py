from fastapi import APIRouter, BackgroundTasks

from pairakeet.auth.dependencies import CurrentCaller, CurrentUser
from pairakeet.auth.sessions import set_push_token
from pairakeet.dependencies import AppServices, DbSession
from pairakeet.partner.links import end_link
from pairakeet.partner.queries import publish_to_couple
from pairakeet.realtime.events import Event, EventType, publish_event
from pairakeet.recordings.jobs import DeleteRecordings
from pairakeet.recordings.service import list_recordings_to_delete
from pairakeet.users.export import AccountExport, build_account_export
from pairakeet.users.schemas import PushTokenUpdate, UserProfile, UserUpdate
from pairakeet.users.service import delete_user, lock_user

router = APIRouter(prefix="/me", tags=["users"])


@router.get("")
async def get_profile(user: CurrentUser) -> UserProfile:
    return UserProfile.model_validate(user)


@router.patch("")
async def update_profile(body: UserUpdate, user: CurrentUser, session: DbSession) -> UserProfile:
    await lock_user(session, user.id)
    for field_name in body.model_fields_set:
        setattr(user, field_name, getattr(body, field_name))
    if "display_name" in body.model_fields_set:
        await publish_to_couple(session, user.id, EventType.LINK_CHANGED)
    return UserProfile.model_validate(user)


@router.put("/push-token", status_code=204)
async def update_push_token(
    body: PushTokenUpdate, caller: CurrentCaller, session: DbSession
) -> None:
    """Set or clear the push token of the calling device."""
    await set_push_token(session, caller.auth_session_id, body.push_token)


@router.get("/export")
async def export_account(user: CurrentUser, session: DbSession) -> AccountExport:
    return await build_account_export(session, user)


@router.delete("", status_code=204)
async def delete_account(
    user: CurrentUser, session: DbSession, services: AppServices, background_tasks: BackgroundTasks
) -> None:
    """Delete everything of the user's, except the items delivered to a partner."""
    await lock_user(session, user.id)
    await end_link(session, user.id)
    job = DeleteRecordings(recording_ids=await list_recordings_to_delete(session, user.id))
    await delete_user(session, user)
    await publish_event(session, user.id, Event(type=EventType.SESSION_REVOKED))
    background_tasks.add_task(services.job_queue.enqueue_job, job)
