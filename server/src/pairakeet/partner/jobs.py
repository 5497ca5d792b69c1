from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.auth.models import AuthSession
from pairakeet.clock import get_now
from pairakeet.i18n import get_message
from pairakeet.integrations.push import PushError, PushMessage
from pairakeet.jobs.base import Job, JobContext
from pairakeet.partner.models import Invite, PartnerItem
from pairakeet.users.models import User

logger = structlog.get_logger()


class SendItemPush(Job):
    """Notifies each of the recipient's devices of the sender and the type, never the content."""

    item_id: UUID

    async def run(self, context: JobContext) -> None:
        async with context.database.create_session() as session:
            messages = await self._build_messages(session)
        for message in messages:
            try:
                await context.push_sender.send_push(message)
            except PushError as error:
                logger.warning("push_failed", item_id=str(self.item_id), reason=str(error))

    async def _build_messages(self, session: AsyncSession) -> list[PushMessage]:
        rows = await session.execute(
            select(
                AuthSession.push_token, User.ui_locale, PartnerItem.sender_name, PartnerItem.type
            )
            .select_from(PartnerItem)
            .join(User, User.id == PartnerItem.recipient_id)
            .join(AuthSession, AuthSession.user_id == User.id)
            .where(
                PartnerItem.id == self.item_id,
                AuthSession.push_token.is_not(None),
                AuthSession.expires_at > get_now(),
            )
        )
        return [
            PushMessage(
                token=row.push_token,
                title=row.sender_name or get_message(row.ui_locale, "push.unnamedSender"),
                body=get_message(row.ui_locale, f"push.{row.type}"),
                data={"itemId": str(self.item_id)},
            )
            for row in rows
        ]


class DeleteUnreachableItems(Job):
    """Deletes the items that their recipient removed and whose sender's account is deleted."""

    async def run(self, context: JobContext) -> None:
        async with context.database.create_session.begin() as session:
            await session.execute(
                delete(PartnerItem).where(PartnerItem.sender_id.is_(None), PartnerItem.is_removed)
            )


class DeleteExpiredInvites(Job):
    async def run(self, context: JobContext) -> None:
        async with context.database.create_session.begin() as session:
            await session.execute(delete(Invite).where(Invite.expires_at <= get_now()))
