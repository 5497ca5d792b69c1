"""The production app with stand-in services, test logins and support for the browser preview."""

from dataclasses import dataclass
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from jinja2 import ChoiceLoader, FileSystemLoader, PrefixLoader
from pydantic import SecretStr
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.accounts import router as accounts_router
from dev.fakes import OutboxMailer, OutboxPushSender
from dev.outbox import create_outbox_router
from dev.services import create_dev_services
from pairakeet.app import create_app
from pairakeet.auth.rendering import TEMPLATE_LOADER, TemplateRenderer
from pairakeet.database import Database
from pairakeet.settings import Settings

DEV_DIRECTORY = Path(__file__).parent
STORAGE_DIRECTORY = DEV_DIRECTORY.parent / ".dev-data"
# Fixed, so that tokens survive a restart.
SIGNING_KEY = "pairakeet-development-signing-key"

PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"
REDIRECT_URI_PATTERNS = [
    r"pairakeet://auth/callback",
    rf"{PREVIEW_ORIGIN_PATTERN}/auth/callback",
    r"exp://[\w.-]+(:\d+)?/--/auth/callback",
]


@dataclass
class SubprotocolTokenMiddleware:
    """A browser cannot set a WebSocket's headers, so it offers the protocols `bearer, <token>`."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_subprotocol(message: Message) -> None:
            is_accept = message["type"] == "websocket.accept"
            await send({**message, "subprotocol": "bearer"} if is_accept else message)

        match scope.get("subprotocols"):
            case ["bearer", token]:
                MutableHeaders(scope=scope)["Authorization"] = f"Bearer {token}"
                await self.app(scope, receive, send_with_subprotocol)
            case _:
                await self.app(scope, receive, send)


def create_dev_app(database_url: str, storage_directory: Path = STORAGE_DIRECTORY) -> FastAPI:
    settings = Settings(
        database_url=database_url,
        database_pool_size=5,
        secret_key=SecretStr(SIGNING_KEY),
        redirect_uri_patterns=REDIRECT_URI_PATTERNS,
    )
    database = Database(settings.database_url, settings.database_pool_size)
    mailer = OutboxMailer()
    push_sender = OutboxPushSender()
    services = create_dev_services(settings, database, mailer, push_sender, storage_directory)
    # A template in dev/templates replaces its namesake, which it can extend as production/<name>.
    services.renderer = TemplateRenderer(
        ChoiceLoader(
            [
                FileSystemLoader(DEV_DIRECTORY / "templates"),
                PrefixLoader({"production": TEMPLATE_LOADER}),
                TEMPLATE_LOADER,
            ]
        )
    )

    app = create_app(settings, services)
    app.include_router(accounts_router)
    app.include_router(create_outbox_router(mailer, push_sender))
    app.add_middleware(SubprotocolTokenMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
