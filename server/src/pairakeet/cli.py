"""The operator's command line: `pairakeet --help`."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

import click
import structlog
import uvicorn
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pairakeet.auth.email_codes import normalize_email
from pairakeet.billing.service import grant_premium, revoke_premium
from pairakeet.clock import get_now
from pairakeet.database import Database
from pairakeet.logs import configure_logging
from pairakeet.middleware import MAX_BODY_BYTES
from pairakeet.migrate import migrate_database
from pairakeet.production_settings import ProductionSettings
from pairakeet.settings import Settings
from pairakeet.users.models import User

# Lets a coach question finish. The app retries a model-written lesson, which can take longer.
SHUTDOWN_TIMEOUT_SECONDS = 35

SettingsT = TypeVar("SettingsT", bound=Settings)


@click.group()
def main() -> None:
    """Run and administer the Pairakeet server. Settings come from environment variables."""


@main.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--workers", default=2, show_default=True, type=click.IntRange(min=1))
def serve_api(host: str, port: int, workers: int) -> None:
    """Serve the API until SIGTERM, then finish the requests in progress."""
    settings = _load_settings(ProductionSettings)
    configure_logging()
    structlog.get_logger().info("server_starting", host=host, port=port, workers=workers)
    uvicorn.run(
        "pairakeet.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        server_header=False,
        forwarded_allow_ips=settings.trusted_proxies,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_BODY_BYTES,
        # Events are tiny, and compression doubles the memory of each socket.
        ws_per_message_deflate=False,
    )


@main.command("migrate")
def migrate_schema() -> None:
    """Upgrade the database to this version's schema."""
    migrate_database(_load_settings(Settings).database_url)
    click.echo("The database is up to date.")


@main.command("grant-premium")
@click.argument("email")
@click.option("--days", type=click.IntRange(1, 36_500), help="Omit it for premium without end.")
def grant_premium_to_account(email: str, days: int | None) -> None:
    """Give the account with EMAIL premium, which also covers a linked partner."""
    expires_at = get_now() + timedelta(days=days) if days else None
    _update_account(email, lambda session, user_id: grant_premium(session, user_id, expires_at))
    click.echo(f"Premium granted, until {expires_at.date() if expires_at else 'revoked'}.")


@main.command("revoke-premium")
@click.argument("email")
def revoke_premium_from_account(email: str) -> None:
    """End the own premium of the account with EMAIL. No data is deleted."""
    _update_account(email, revoke_premium)
    click.echo("Premium revoked.")


def _update_account(email: str, update: Callable[[AsyncSession, UUID], Awaitable[None]]) -> None:
    database = Database(_load_settings(Settings).database_url, pool_size=1)

    async def run_update() -> None:
        try:
            async with database.create_session.begin() as session:
                statement = select(User.id).where(User.email == normalize_email(email))
                user_id = await session.scalar(statement)
                if user_id is None:
                    raise click.ClickException(f"No account has the address {email}.")
                await update(session, user_id)
        finally:
            await database.engine.dispose()

    asyncio.run(run_update())


def _load_settings(settings_type: type[SettingsT]) -> SettingsT:
    try:
        return settings_type()
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        ]
        raise click.ClickException("\n  ".join(["Invalid settings.", *problems])) from error
