"""Shows what the stand-in mailer and push sender were given."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from dev.fakes import OutboxMailer, OutboxPushSender
from pairakeet.dependencies import AppServices
from pairakeet.integrations.mail import Email
from pairakeet.integrations.push import PushMessage


def create_outbox_router(mailer: OutboxMailer, push_sender: OutboxPushSender) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.get("/outbox", response_class=HTMLResponse)
    async def show_outbox(services: AppServices) -> str:
        return services.renderer.render_template("outbox.html", "en", emails=mailer.emails[::-1])

    @router.get("/emails")
    async def list_emails(recipient: str) -> list[Email]:
        return [email for email in mailer.emails if email.recipient == recipient]

    @router.post("/pushes/take")
    async def take_pushes(token: str) -> list[PushMessage]:
        """Return and forget the pushes for `token`. The app's fake `Push` polls this route."""
        messages = [message for message in push_sender.messages if message.token == token]
        push_sender.messages = [
            message for message in push_sender.messages if message.token != token
        ]
        return messages

    return router
