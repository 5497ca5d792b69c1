from hashlib import sha256
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.auth.models import EmailCode
from pairakeet.errors import ApiError, ErrorCode
from pairakeet.users.models import DeletedAccount, User


async def get_or_create_user(session: AsyncSession, email: str, ui_locale: str) -> User:
    await session.execute(
        insert(User).values(email=email, ui_locale=ui_locale).on_conflict_do_nothing()
    )
    return (await session.scalars(select(User).where(User.email == email))).one()


async def lock_user(session: AsyncSession, user_id: UUID) -> User:
    """Reload the user, and make their other writers wait until the transaction ends."""
    user = await session.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise ApiError(401, ErrorCode.ACCOUNT_DELETED, "The account was deleted")
    return user


async def lock_users(session: AsyncSession, *user_ids: UUID) -> None:
    """Take the lock of `lock_user` on each user, in an order that prevents a deadlock."""
    await session.execute(
        select(User.id)
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )


async def delete_user(session: AsyncSession, user: User) -> None:
    """Delete the user's row. Foreign keys cascade to everything that they own."""
    await session.execute(delete(EmailCode).where(EmailCode.email == user.email))
    await session.execute(delete(User).where(User.id == user.id))
    session.add(DeletedAccount(user_id_digest=_get_digest(user.id)))


async def is_account_deleted(session: AsyncSession, user_id: UUID) -> bool:
    return await session.get(DeletedAccount, _get_digest(user_id)) is not None


def _get_digest(user_id: UUID) -> str:
    return sha256(user_id.bytes).hexdigest()
