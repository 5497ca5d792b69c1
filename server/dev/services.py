from pathlib import Path

from dev.fakes import DirectoryStorage, FakeReceiptVerifier, InProcessJobQueue
from dev.scripted_voice import create_dev_voice_services
from pairakeet.auth.rendering import TemplateRenderer
from pairakeet.database import Database
from pairakeet.integrations.language_model import create_language_model
from pairakeet.integrations.mail import Mailer
from pairakeet.integrations.push import PushSender
from pairakeet.jobs.base import JobContext
from pairakeet.services import Services
from pairakeet.settings import Settings


def create_dev_services(
    settings: Settings,
    database: Database,
    mailer: Mailer,
    push_sender: PushSender,
    storage_directory: Path,
) -> Services:
    file_storage = DirectoryStorage(storage_directory)
    return Services(
        database=database,
        mailer=mailer,
        renderer=TemplateRenderer(),
        file_storage=file_storage,
        job_queue=InProcessJobQueue(JobContext(database, file_storage, push_sender)),
        receipt_verifier=FakeReceiptVerifier(),
        language_model=create_language_model(settings),
        voice=create_dev_voice_services(settings),
    )
