from fastapi import APIRouter

from pairakeet.auth.dependencies import CurrentCaller, CurrentUser
from pairakeet.auth.sessions import set_push_token
from pairakeet.dependencies import DbSession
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
    return UserProfile.model_validate(user)


@router.put("/push-token", status_code=204)
async def update_push_token(
    body: PushTokenUpdate, caller: CurrentCaller, session: DbSession
) -> None:
    """Set or clear the push token of the calling device."""
    await set_push_token(session, caller.auth_session_id, body.push_token)


@router.delete("", status_code=204)
async def delete_account(user: CurrentUser, session: DbSession) -> None:
    await lock_user(session, user.id)
    await delete_user(session, user.id)
