from aiosmtplib import SMTPException
from fastapi_mail import (
    ConnectionConfig,
    FastMail,
    MessageSchema,
    MessageType,
    MultipartSubtypeEnum,
)
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail

from pairakeet.integrations.mail import Email, MailError
from pairakeet.production_settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 10


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self._client = FastMail(
            ConnectionConfig(
                MAIL_SERVER=settings.smtp_host,
                MAIL_PORT=settings.smtp_port,
                MAIL_STARTTLS=settings.smtp_security == "starttls",
                MAIL_SSL_TLS=settings.smtp_security == "tls",
                USE_CREDENTIALS=bool(settings.smtp_username),
                MAIL_USERNAME=settings.smtp_username,
                MAIL_PASSWORD=settings.smtp_password,
                MAIL_FROM=settings.mail_from,
                MAIL_FROM_NAME="Pairakeet",
                TIMEOUT=SMTP_TIMEOUT_SECONDS,
            )
        )

    async def send_email(self, email: Email) -> None:
        # Mail clients prefer the last alternative, so the HTML comes second.
        message = MessageSchema(
            recipients=[NameEmail("", email.recipient)],
            subject=email.subject,
            subtype=MessageType.plain,
            body=email.text,
            multipart_subtype=MultipartSubtypeEnum.alternative,
            alternative_body=email.html,
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            raise MailError("The SMTP server did not accept the message") from error
