import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles
from pydantic.alias_generators import to_camel

from pairakeet.auth.router import router as auth_router
from pairakeet.auth.sign_in_router import router as sign_in_router
from pairakeet.billing.router import router as billing_router
from pairakeet.coach.router import router as coach_router
from pairakeet.error_handlers import add_error_handlers
from pairakeet.errors import ErrorResponse
from pairakeet.health.router import router as health_router
from pairakeet.lessons.router import router as lessons_router
from pairakeet.middleware import BodyLimitMiddleware, RequestLogMiddleware
from pairakeet.partner.item_router import router as item_router
from pairakeet.partner.link_router import router as link_router
from pairakeet.realtime.hub import EventHub
from pairakeet.realtime.router import router as realtime_router
from pairakeet.recordings.router import router as recordings_router
from pairakeet.services import Services
from pairakeet.settings import Settings
from pairakeet.sync.router import router as sync_router
from pairakeet.users.router import router as users_router
from pairakeet.voice.router import router as voice_router

logger = structlog.get_logger()

ROUTERS = [
    sync_router,
    auth_router,
    sign_in_router,
    billing_router,
    coach_router,
    lessons_router,
    health_router,
    item_router,
    link_router,
    realtime_router,
    recordings_router,
    users_router,
    voice_router,
]


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    services: Services = app.state.services
    async with app.state.event_hub.run():
        logger.info("worker_started", pid=os.getpid())
        yield
    await services.database.engine.dispose()
    logger.info("worker_stopped", pid=os.getpid())


def create_api() -> FastAPI:
    """Return the routes without services, which is enough to describe them in OpenAPI."""
    app = FastAPI(
        title="Pairakeet",
        version="1.0.0",
        lifespan=manage_lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/auth/static", StaticFiles(packages=[("pairakeet.auth", "static")]))
    add_error_handlers(app)
    # The fastest level already shrinks a page of sync changes several times.
    app.add_middleware(GZipMiddleware, compresslevel=1)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app


def attach_services(app: FastAPI, settings: Settings, services: Services) -> None:
    app.state.settings = settings
    app.state.services = services
    app.state.event_hub = EventHub(services.database.url)


def create_app(settings: Settings, services: Services) -> FastAPI:
    app = create_api()
    attach_services(app, settings, services)
    return app
