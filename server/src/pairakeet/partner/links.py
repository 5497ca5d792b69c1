from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.clock import get_now
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.partner.couple_streak import get_couple_streak
from pairakeet.partner.invite_codes import generate_invite_code, normalize_invite_code
from pairakeet.partner.models import Invite, PartnerLink
from pairakeet.partner.queries import is_link_of
from pairakeet.partner.schemas import InviteInfo, LinkInfo, LinkState
from pairakeet.realtime.events import Event, EventType, publish_event
from pairakeet.sync.models import Journey
from pairakeet.users.models import User
from pairakeet.users.service import lock_user, lock_users

INVITE_LIFETIME = timedelta(hours=48)


async def get_link_state(session: AsyncSession, user: User) -> LinkState:
    if link := await session.scalar(select(PartnerLink).where(is_link_of(user.id))):
        return LinkState(link=await _describe_link(session, link, user))
    invite = await session.scalar(
        select(Invite).where(Invite.user_id == user.id, Invite.expires_at > get_now())
    )
    return LinkState(invite=InviteInfo.model_validate(invite) if invite else None)


async def replace_invite(session: AsyncSession, user_id: UUID) -> None:
    await lock_user(session, user_id)
    await _refuse_if_linked(session, user_id)
    await session.execute(delete(Invite).where(Invite.user_id == user_id))
    statement = (
        insert(Invite)
        .values(user_id=user_id, expires_at=get_now() + INVITE_LIFETIME)
        .on_conflict_do_nothing(index_elements=[Invite.code])
        .returning(Invite.code)
    )
    # A code that another invite holds inserts nothing, so the loop draws again.
    while await session.scalar(statement.values(code=generate_invite_code())) is None:
        pass
    await publish_event(session, user_id, Event(type=EventType.LINK_CHANGED))


async def redeem_invite(session: AsyncSession, user_id: UUID, typed_code: str) -> None:
    await _refuse_if_linked(session, user_id)
    code = normalize_invite_code(typed_code)
    inviter_id = await _get_inviter_id(session, code)
    if inviter_id == user_id:
        raise ApiError(409, ErrorCode.OWN_INVITE, "code belongs to the caller")

    await lock_users(session, user_id, inviter_id)
    # While this request waited for the locks, another may have linked either user.
    await _refuse_if_linked(session, user_id)
    await _get_inviter_id(session, code)

    await session.execute(delete(Invite).where(Invite.user_id.in_([user_id, inviter_id])))
    link = PartnerLink(inviter_id=inviter_id, invitee_id=user_id)
    session.add(link)
    await _publish_link_change(session, link)


async def end_link(session: AsyncSession, user_id: UUID) -> None:
    link = await session.scalar(
        delete(PartnerLink).where(is_link_of(user_id)).returning(PartnerLink)
    )
    if link is not None:
        await _publish_link_change(session, link)


async def _describe_link(session: AsyncSession, link: PartnerLink, user: User) -> LinkInfo:
    partner = await session.get_one(User, link.get_partner_id(user.id))
    partner_target_lang = await session.scalar(
        select(Journey.target_lang)
        .where(Journey.user_id == partner.id, Journey.status == "active")
        .order_by(Journey.created_at.desc())
        .limit(1)
    )
    return LinkInfo(
        id=link.id,
        partner_name=partner.display_name,
        partner_target_lang=partner_target_lang,
        linked_at=link.linked_at,
        couple_streak=await get_couple_streak(session, [user, partner], link.linked_at),
    )


async def _refuse_if_linked(session: AsyncSession, user_id: UUID) -> None:
    if await session.scalar(select(PartnerLink.id).where(is_link_of(user_id))):
        raise ApiError(409, ErrorCode.ALREADY_LINKED, "The caller already has a partner")


async def _get_inviter_id(session: AsyncSession, code: str) -> UUID:
    inviter_id = await session.scalar(
        select(Invite.user_id).where(Invite.code == code, Invite.expires_at > get_now())
    )
    if inviter_id is None:
        raise ApiError(404, ErrorCode.INVITE_INVALID, "code is unknown, used or expired")
    return inviter_id


async def _publish_link_change(session: AsyncSession, link: PartnerLink) -> None:
    for user_id in (link.inviter_id, link.invitee_id):
        await publish_event(session, user_id, Event(type=EventType.LINK_CHANGED))
        await publish_event(session, user_id, Event(type=EventType.ENTITLEMENT_CHANGED))
