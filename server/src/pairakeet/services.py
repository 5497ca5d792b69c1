from dataclasses import dataclass

from pairakeet.auth.rendering import TemplateRenderer
from pairakeet.database import Database
from pairakeet.integrations.language_model import LanguageModel
from pairakeet.integrations.mail import Mailer
from pairakeet.integrations.receipts import ReceiptVerifier
from pairakeet.integrations.storage import FileStorage
from pairakeet.jobs.base import JobQueue
from pairakeet.voice.services import VoiceServices


@dataclass
class Services:
    """Everything that differs between production, development and tests."""

    database: Database
    mailer: Mailer
    renderer: TemplateRenderer
    file_storage: FileStorage
    job_queue: JobQueue
    receipt_verifier: ReceiptVerifier
    language_model: LanguageModel | None
    voice: VoiceServices | None
