from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class Purchase:
    id: str
    """The store's identifier of the subscription; renewals keep it."""
    expires_at: datetime


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> Purchase | None:
        """Return the purchase that `receipt` proves, or None when it is not genuine."""


class RefusingReceiptVerifier:
    """The production verifier until a store vendor is integrated."""

    async def verify_receipt(self, receipt: str) -> None:
        return None
