"""Link lookups that other packages use too. This module imports no other package's service."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, case, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.partner.models import PartnerLink
from pairakeet.realtime.events import Event, EventType, publish_event


def is_link_of(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return or_(PartnerLink.inviter_id == user_id, PartnerLink.invitee_id == user_id)


def select_partner_id(user_id: UUID | BindParameter[UUID]) -> Select[UUID]:
    partner_id = case(
        (PartnerLink.inviter_id == user_id, PartnerLink.invitee_id), else_=PartnerLink.inviter_id
    )
    return select(partner_id).where(is_link_of(user_id))


async def publish_to_couple(session: AsyncSession, user_id: UUID, event_type: EventType) -> None:
    """Publish to the user, and to their partner if they have one."""
    for recipient_id in [user_id, *await session.scalars(select_partner_id(user_id))]:
        await publish_event(session, recipient_id, Event(type=event_type))
