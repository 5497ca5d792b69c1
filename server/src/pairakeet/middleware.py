import time
from dataclasses import dataclass
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger()

MAX_BODY_BYTES = 2 * 1024 * 1024
# Lets an upload of exactly the limit through with its part headers.
MULTIPART_OVERHEAD_BYTES = 16 * 1024


@dataclass
class BodyLimitMiddleware:
    """Refuses a large body while it arrives. Starlette's own limit answers in plain text."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        is_upload = Headers(scope=scope).get("Content-Type", "").startswith("multipart/")
        max_bytes = MAX_BODY_BYTES + (MULTIPART_OVERHEAD_BYTES if is_upload else 0)
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes")
            return message

        return await self.app(scope, receive_within_limit, send)


@dataclass
class RequestLogMiddleware:
    """Logs one line per request, with the route's template instead of the URL."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        started_at = time.perf_counter()
        status = 500

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            return await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )
