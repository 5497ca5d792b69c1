from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Query

from pairakeet.auth.dependencies import CurrentUser
from pairakeet.dependencies import AppServices, DbSession
from pairakeet.partner.jobs import SendItemPush
from pairakeet.partner.mailboxes import (
    get_item_detail,
    get_item_page,
    record_challenge_result,
    record_read,
    remove_from_inbox,
)
from pairakeet.partner.schemas import (
    ChallengeResult,
    Item,
    ItemDetail,
    ItemPage,
    Mailbox,
    NewAnswer,
    NewItem,
)
from pairakeet.partner.sending import create_answer, create_item, find_sent_item

router = APIRouter(prefix="/items", tags=["partner"])


@router.get("")
async def list_items(
    mailbox: Mailbox,
    user: CurrentUser,
    session: DbSession,
    before_id: Annotated[UUID | None, Query(alias="beforeId")] = None,
) -> ItemPage:
    """For the next page, pass the id of this page's last item as `beforeId`."""
    return await get_item_page(session, user.id, mailbox, before_id)


@router.post("")
async def send_item(
    body: NewItem,
    user: CurrentUser,
    session: DbSession,
    services: AppServices,
    background_tasks: BackgroundTasks,
) -> Item:
    item = await find_sent_item(session, user, body.id)
    if item is None:
        item = await create_item(session, user, body)
        # Background tasks run after the response, so a slow broker never delays the item.
        background_tasks.add_task(services.job_queue.enqueue_job, SendItemPush(item_id=item.id))
    return Item.model_validate(item)


@router.get("/{item_id}")
async def get_item(item_id: UUID, user: CurrentUser, session: DbSession) -> ItemDetail:
    return await get_item_detail(session, user.id, item_id)


@router.delete("/{item_id}", status_code=204)
async def remove_item(item_id: UUID, user: CurrentUser, session: DbSession) -> None:
    """Remove a received item from the inbox. A phrase saved from it keeps its recording."""
    await remove_from_inbox(session, user.id, item_id)


@router.post("/{item_id}/read", status_code=204)
async def mark_item_read(item_id: UUID, user: CurrentUser, session: DbSession) -> None:
    await record_read(session, user.id, item_id)


@router.post("/{item_id}/result", status_code=204)
async def submit_challenge_result(
    item_id: UUID, body: ChallengeResult, user: CurrentUser, session: DbSession
) -> None:
    """Late play is allowed, and the best result is kept."""
    await record_challenge_result(session, user.id, item_id, body.correct_count)


@router.post("/{item_id}/answer")
async def answer_phrase_check(
    item_id: UUID,
    body: NewAnswer,
    user: CurrentUser,
    session: DbSession,
    services: AppServices,
    background_tasks: BackgroundTasks,
) -> Item:
    """Confirm or correct a received `check`. The asker receives an `answer` item."""
    answer = await find_sent_item(session, user, body.id)
    if answer is None:
        answer = await create_answer(session, user, item_id, body)
        background_tasks.add_task(services.job_queue.enqueue_job, SendItemPush(item_id=answer.id))
    return Item.model_validate(answer)
