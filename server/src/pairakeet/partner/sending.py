"""Creates items. A route calls `find_sent_item` first, so that a retry creates nothing."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.billing.schemas import PlanLimits
from pairakeet.billing.service import get_entitlement
from pairakeet.clock import get_local_date, get_now
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.partner.mailboxes import get_received_item, publish_item_change
from pairakeet.partner.models import PartnerItem, PartnerLink
from pairakeet.partner.queries import is_link_of
from pairakeet.partner.schemas import NewAnswer, NewItem
from pairakeet.realtime.events import Event, EventType, publish_event
from pairakeet.recordings.service import assign_recipient
from pairakeet.users.models import User
from pairakeet.users.service import lock_user


async def find_sent_item(session: AsyncSession, sender: User, item_id: UUID) -> PartnerItem | None:
    """Return the result of an earlier attempt, after waiting for one that is still running."""
    await lock_user(session, sender.id)
    item = await session.get(PartnerItem, item_id)
    if item is not None and item.sender_id != sender.id:
        raise ApiError(409, ErrorCode.ID_IN_USE, f"id {item_id} belongs to another item")
    return item


async def create_item(session: AsyncSession, sender: User, body: NewItem) -> PartnerItem:
    link = await _lock_link(session, sender.id)
    if not _is_in_plan(body, (await get_entitlement(session, sender.id)).limits):
        raise ApiError(403, ErrorCode.PREMIUM_REQUIRED, "This item needs the premium plan")
    item = PartnerItem(
        id=body.id,
        type=body.type,
        text=body.text,
        language=body.language,
        phrases=[phrase.model_dump(exclude_none=True) for phrase in body.phrases],
        due_date=body.due_date,
    )
    return await _deliver_item(session, item, sender, link, body.recording_id)


async def create_answer(
    session: AsyncSession, sender: User, check_id: UUID, body: NewAnswer
) -> PartnerItem:
    """Answer a received phrase check. Any plan can, since received items stay usable."""
    link = await _lock_link(session, sender.id)
    check = await get_received_item(session, sender.id, check_id, item_type="check")
    if check.link_id != link.id:
        raise ApiError(409, ErrorCode.NOT_LINKED, "The link that carried the check has ended")
    if check.completed_at is not None:
        raise ApiError(409, ErrorCode.ALREADY_ANSWERED, "The check already has an answer")
    check.completed_at = get_now()
    check.read_at = check.read_at or check.completed_at
    await publish_item_change(session, check)

    checked_phrase = check.phrases[0]
    phrase = body.correction.model_dump(exclude_none=True) if body.correction else checked_phrase
    answer = PartnerItem(
        id=body.id,
        type="answer",
        text=body.text,
        language=check.language,
        phrases=[phrase],
        checked_target=checked_phrase["target"],
    )
    return await _deliver_item(session, answer, sender, link, body.recording_id)


def _is_in_plan(body: NewItem, limits: PlanLimits) -> bool:
    if body.recording_id is not None and not limits.has_recordings:
        return False
    if body.type == "check":
        return limits.has_phrase_checks
    return body.type in limits.partner_item_types


async def _lock_link(session: AsyncSession, user_id: UUID) -> PartnerLink:
    # The shared lock makes an unlink wait, so no item is delivered after one.
    link = await session.scalar(
        select(PartnerLink).where(is_link_of(user_id)).with_for_update(read=True)
    )
    if link is None:
        raise ApiError(409, ErrorCode.NOT_LINKED, "The caller has no partner")
    return link


async def _deliver_item(
    session: AsyncSession,
    item: PartnerItem,
    sender: User,
    link: PartnerLink,
    recording_id: UUID | None,
) -> PartnerItem:
    item.link_id = link.id
    item.sender_id = sender.id
    item.sender_name = sender.display_name
    item.recipient_id = link.get_partner_id(sender.id)
    item.local_date = get_local_date(sender.time_zone)
    item.recording = (
        await assign_recipient(session, recording_id, sender.id, item.recipient_id)
        if recording_id
        else None
    )
    session.add(item)
    await publish_event(session, item.recipient_id, Event(type=EventType.ITEM_NEW, item_id=item.id))
    # For the sender's other devices.
    await publish_event(session, sender.id, Event(type=EventType.ITEM_CHANGED, item_id=item.id))
    return item
