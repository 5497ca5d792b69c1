"""Builds the real services. A store or push vendor plugs in here."""

from pairakeet.auth.rendering import TemplateRenderer
from pairakeet.database import Database
from pairakeet.integrations.language_model import create_language_model
from pairakeet.integrations.push import PushSender
from pairakeet.integrations.push_webhook import LogPushSender, WebhookPushSender
from pairakeet.integrations.receipts import RefusingReceiptVerifier
from pairakeet.integrations.s3_storage import S3Storage
from pairakeet.integrations.smtp_mailer import SmtpMailer
from pairakeet.jobs.celery_queue import CeleryJobQueue
from pairakeet.production_settings import ProductionSettings
from pairakeet.services import Services
from pairakeet.voice.services import create_voice_services


def create_file_storage(settings: ProductionSettings) -> S3Storage:
    return S3Storage(
        endpoint_url=settings.s3_endpoint_url,
        region=settings.s3_region,
        bucket=settings.s3_bucket,
        access_key=settings.s3_access_key,
        secret_key=settings.s3_secret_key.get_secret_value(),
    )


def create_push_sender(settings: ProductionSettings) -> PushSender:
    if settings.push_webhook_url is None:
        return LogPushSender()
    return WebhookPushSender(settings.push_webhook_url.get_secret_value())


def create_production_services(settings: ProductionSettings) -> Services:
    return Services(
        database=Database(settings.database_url, settings.database_pool_size),
        mailer=SmtpMailer(settings),
        renderer=TemplateRenderer(),
        file_storage=create_file_storage(settings),
        job_queue=CeleryJobQueue(settings.redis_url),
        receipt_verifier=RefusingReceiptVerifier(),
        language_model=create_language_model(settings),
        voice=create_voice_services(settings),
    )
