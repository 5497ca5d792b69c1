import httpx
import structlog

from pairakeet.integrations.push import PushError, PushMessage

WEBHOOK_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class WebhookPushSender:
    """Posts each message to the operator's relay, which holds the APNs and FCM credentials."""

    def __init__(self, webhook_url: str) -> None:
        self._webhook_url = webhook_url

    async def send_push(self, message: PushMessage) -> None:
        # The errors omit httpx's message: it holds the URL, which may hold a secret.
        try:
            async with httpx.AsyncClient(timeout=WEBHOOK_TIMEOUT_SECONDS) as client:
                response = await client.post(self._webhook_url, json=message.model_dump())
        except httpx.HTTPError as error:
            raise PushError(f"The webhook request failed: {type(error).__name__}") from None
        if not response.is_success:
            raise PushError(f"The webhook answered {response.status_code}")


class LogPushSender:
    """Used when the operator has configured no webhook."""

    async def send_push(self, message: PushMessage) -> None:
        logger.info("push_not_configured", data=message.data)
