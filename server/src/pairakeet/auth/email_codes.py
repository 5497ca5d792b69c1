"""Six-digit codes that prove ownership of an e-mail address.

A code belongs to one PKCE challenge, so someone else's sign-in attempt for the same address can
neither replace it nor use up its attempts.
"""

import hmac
import secrets
import unicodedata
from dataclasses import dataclass
from datetime import timedelta
from typing import Literal

from email_validator import EmailNotValidError, validate_email
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.auth.models import EmailCode
from pairakeet.clock import get_now
from pairakeet.rate_limits import RateLimit
from pairakeet.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILURE_COUNT = 5

SEND_COOLDOWN = RateLimit("email_code_cooldown", 1, timedelta(seconds=60))
SENDS_PER_EMAIL = RateLimit("email_code_per_email", 6, timedelta(hours=1))
SENDS_PER_CLIENT = RateLimit("email_code_per_client", 30, timedelta(hours=1))


def normalize_email(text: str) -> str | None:
    """Return the address under which an account is stored, or None if `text` is not one."""
    try:
        # NFKC turns the full-width characters of East Asian keyboards into ASCII.
        address = unicodedata.normalize("NFKC", text).strip()
        return validate_email(address, check_deliverability=False).normalized.lower()
    except EmailNotValidError:
        return None


@dataclass(frozen=True)
class SignInAttempt:
    session: AsyncSession
    settings: Settings
    email: str
    code_challenge: str

    async def has_usable_code(self) -> bool:
        return _is_usable(await self._lock_code())

    async def issue_code(self) -> str:
        code = f"{secrets.randbelow(1_000_000):06}"
        await self.session.merge(
            EmailCode(
                email=self.email,
                code_challenge=self.code_challenge,
                code_digest=self._get_digest(code),
                failure_count=0,
                expires_at=get_now() + CODE_LIFETIME,
            )
        )
        return code

    async def discard_code(self) -> None:
        if stored_code := await self._lock_code():
            await self.session.delete(stored_code)

    async def check_code(self, typed_code: str) -> Literal["correct", "wrong", "expired"]:
        stored_code = await self._lock_code()
        if stored_code is None or not _is_usable(stored_code):
            return "expired"
        # Spaces are dropped, and the digits of any script count as their values.
        code = "".join(str(int(character)) for character in typed_code if character.isdecimal())
        if hmac.compare_digest(stored_code.code_digest, self._get_digest(code)):
            await self.session.delete(stored_code)
            return "correct"
        stored_code.failure_count += 1
        return "wrong" if _is_usable(stored_code) else "expired"

    async def _lock_code(self) -> EmailCode | None:
        key = (self.email, self.code_challenge)
        return await self.session.get(EmailCode, key, with_for_update=True)

    def _get_digest(self, code: str) -> str:
        key = self.settings.secret_key.get_secret_value().encode()
        return hmac.new(key, f"{self.email}:{code}".encode(), "sha256").hexdigest()


def _is_usable(code: EmailCode | None) -> bool:
    return (
        code is not None and code.expires_at > get_now() and code.failure_count < MAX_FAILURE_COUNT
    )
