from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pairakeet.clock import get_now
from pairakeet.database import Base


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its token and its push token."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    push_token: Mapped[str | None] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    expires_at: Mapped[datetime]


class EmailCode(Base):
    """The six-digit code last sent to an address for one sign-in attempt."""

    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_challenge: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthorizationCode(Base):
    """The single-use result of the sign-in page, which the app exchanges for a token."""

    __tablename__ = "authorization_codes"

    code_digest: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    code_challenge: Mapped[str]
    redirect_uri: Mapped[str]
    expires_at: Mapped[datetime]
