"""Stand-ins for the services that production reaches over the network."""

from dataclasses import dataclass, field
from datetime import timedelta
from pathlib import Path
from urllib.parse import quote

import structlog

from pairakeet.clock import get_now
from pairakeet.integrations.mail import Email
from pairakeet.integrations.push import PushMessage
from pairakeet.integrations.receipts import Purchase
from pairakeet.integrations.storage import StorageError
from pairakeet.jobs.base import Job, JobContext

logger = structlog.get_logger()

PLAN_DURATIONS = {"monthly": timedelta(days=30), "yearly": timedelta(days=365)}


@dataclass
class OutboxMailer:
    emails: list[Email] = field(default_factory=list)

    async def send_email(self, email: Email) -> None:
        self.emails.append(email)
        print(f"E-mail to {email.recipient}: {email.subject}", flush=True)


@dataclass
class OutboxPushSender:
    messages: list[PushMessage] = field(default_factory=list)

    async def send_push(self, message: PushMessage) -> None:
        self.messages.append(message)


@dataclass
class DirectoryStorage:
    directory: Path

    async def write_file(self, key: str, content: bytes, content_type: str) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        self._get_path(key).write_bytes(content)

    async def read_file(self, key: str) -> bytes:
        try:
            return self._get_path(key).read_bytes()
        except OSError as error:
            raise StorageError(f"Cannot read key {key}") from error

    async def delete_file(self, key: str) -> None:
        self._get_path(key).unlink(missing_ok=True)

    def _get_path(self, key: str) -> Path:
        return self.directory / quote(key, safe="")


@dataclass
class InProcessJobQueue:
    context: JobContext

    async def enqueue_job(self, job: Job) -> None:
        try:
            await job.run(self.context)
        except Exception:
            logger.exception("job_failed", job=type(job).__name__)


class FakeReceiptVerifier:
    """Accepts the receipts of the app's fake `Billing`: `fake:<plan id>:<purchase id>`."""

    async def verify_receipt(self, receipt: str) -> Purchase | None:
        match receipt.split(":"):
            case ["fake", plan_id, purchase_id] if plan_id in PLAN_DURATIONS:
                return Purchase(purchase_id[:100], get_now() + PLAN_DURATIONS[plan_id])
        return None
