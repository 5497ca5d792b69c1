from fastapi import APIRouter

from pairakeet.auth.authorization_codes import redeem_authorization_code
from pairakeet.auth.dependencies import CurrentCaller
from pairakeet.auth.schemas import SignInRequest, SignInResponse
from pairakeet.auth.sessions import issue_token, revoke_session
from pairakeet.dependencies import AppSettings, DbSession
from pairakeet.users.models import User
from pairakeet.users.schemas import UserProfile

router = APIRouter(prefix="/auth/session", tags=["auth"])


@router.post("")
async def create_session(
    body: SignInRequest, session: DbSession, settings: AppSettings
) -> SignInResponse:
    """Exchange the sign-in page's authorization code for a session token."""
    user = await session.get_one(User, await redeem_authorization_code(session, body))
    token = await issue_token(session, settings, user.id)
    return SignInResponse(token=token, user=UserProfile.model_validate(user))


@router.delete("", status_code=204)
async def delete_session(caller: CurrentCaller, session: DbSession) -> None:
    """Revoke the calling device's token and push token."""
    await revoke_session(session, caller)
