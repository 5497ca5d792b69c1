"""Reads items, and applies what a recipient does to them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from pairakeet.clock import get_now
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.partner.models import PartnerItem
from pairakeet.partner.schemas import Item, ItemDetail, ItemPage, ItemType, Mailbox
from pairakeet.realtime.events import Event, EventType, publish_event

PAGE_SIZE = 30


def is_in_mailbox(user_id: UUID, mailbox: Mailbox) -> ColumnElement[bool]:
    if mailbox == "sent":
        return PartnerItem.sender_id == user_id
    return and_(PartnerItem.recipient_id == user_id, PartnerItem.is_removed.is_(False))


async def get_item_page(
    session: AsyncSession, user_id: UUID, mailbox: Mailbox, before_id: UUID | None
) -> ItemPage:
    statement = (
        select(PartnerItem)
        .where(is_in_mailbox(user_id, mailbox))
        .order_by(PartnerItem.created_at.desc(), PartnerItem.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if before_id is not None:
        anchor = aliased(PartnerItem)
        anchor_key = select(anchor.created_at, anchor.id).where(anchor.id == before_id)
        statement = statement.where(
            tuple_(PartnerItem.created_at, PartnerItem.id) < anchor_key.scalar_subquery()
        )
    items = (await session.scalars(statement)).all()
    unread_counts = await session.scalars(
        select(func.count()).where(is_in_mailbox(user_id, mailbox), PartnerItem.read_at.is_(None))
    )
    return ItemPage(
        items=[Item.model_validate(item) for item in items[:PAGE_SIZE]],
        has_more=len(items) > PAGE_SIZE,
        unread_count=unread_counts.one(),
    )


async def get_item_detail(session: AsyncSession, user_id: UUID, item_id: UUID) -> ItemDetail:
    item = await session.scalar(
        select(PartnerItem).where(
            PartnerItem.id == item_id,
            or_(is_in_mailbox(user_id, "inbox"), is_in_mailbox(user_id, "sent")),
        )
    )
    if item is None:
        raise ApiError(404, ErrorCode.NOT_FOUND, f"No item has id {item_id}")
    mailbox: Mailbox = "sent" if item.sender_id == user_id else "inbox"
    return ItemDetail(mailbox=mailbox, item=Item.model_validate(item))


async def get_received_item(
    session: AsyncSession, user_id: UUID, item_id: UUID, item_type: ItemType | None = None
) -> PartnerItem:
    """Return the item, locked for an update."""
    item = await session.get(PartnerItem, item_id, with_for_update={"of": PartnerItem})
    if item is None or item.recipient_id != user_id or item_type not in (None, item.type):
        raise ApiError(404, ErrorCode.NOT_FOUND, f"No received item has id {item_id}")
    return item


async def record_read(session: AsyncSession, user_id: UUID, item_id: UUID) -> None:
    item = await get_received_item(session, user_id, item_id)
    if item.read_at is None:
        item.read_at = get_now()
        await publish_item_change(session, item)


async def remove_from_inbox(session: AsyncSession, user_id: UUID, item_id: UUID) -> None:
    item = await get_received_item(session, user_id, item_id)
    item.is_removed = True
    await publish_event(session, user_id, Event(type=EventType.ITEM_CHANGED, item_id=item.id))


async def record_challenge_result(
    session: AsyncSession, user_id: UUID, item_id: UUID, correct_count: int
) -> None:
    """Keep the best result, so that a retry or a replay never lowers it."""
    item = await get_received_item(session, user_id, item_id, item_type="challenge")
    if correct_count > len(item.phrases):
        message = f"correctCount exceeds the challenge's {len(item.phrases)} phrases"
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message)
    item.correct_count = max(correct_count, item.correct_count or 0)
    item.completed_at = item.completed_at or get_now()
    item.read_at = item.read_at or item.completed_at
    await publish_item_change(session, item)


async def publish_item_change(session: AsyncSession, item: PartnerItem) -> None:
    event = Event(type=EventType.ITEM_CHANGED, item_id=item.id)
    await publish_event(session, item.recipient_id, event)
    if item.sender_id is not None:
        await publish_event(session, item.sender_id, event)
