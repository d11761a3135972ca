"""The HTTP API."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
import uvicorn
from fastapi import FastAPI
from pydantic.alias_generators import to_camel
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from twofold.addresses.lnurl_routes import router as lnurl_router
from twofold.addresses.routes import router as addresses_router
from twofold.api.error_handlers import register_error_handlers
from twofold.api.health import router as health_router
from twofold.cards.routes import router as cards_router
from twofold.context import AppContext
from twofold.database import Database
from twofold.deposits.routes import router as deposits_router
from twofold.prices.routes import router as prices_router
from twofold.providers import Providers
from twofold.settings import Settings
from twofold.top_ups.routes import router as top_ups_router

logger = structlog.get_logger(__name__)

# Longer than the usual 60 s of a proxy, which would otherwise reuse a connection as it closes.
KEEP_ALIVE_TIMEOUT_SEC = 75

ROUTERS = [
    addresses_router,
    lnurl_router,
    cards_router,
    deposits_router,
    top_ups_router,
    prices_router,
    health_router,
]


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    context = AppContext(settings, providers, Database(settings))

    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        yield
        await context.database.close_pools()

    app = FastAPI(
        title="Twofold API",
        description="Requests are signed with the wallet's Ed25519 key; see docs/api.md.",
        version="1",
        openapi_url=None,
        redirect_slashes=False,
        generate_unique_id_function=lambda route: to_camel(route.name),
        lifespan=manage_lifespan,
        # Spans and exception records would hold usernames and client addresses.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.state.context = context
    app.add_middleware(
        ProxyHeadersMiddleware, trusted_hosts=[str(proxy) for proxy in settings.trusted_proxies]
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def serve_app(app: FastAPI, settings: Settings) -> None:
    logger.info("api_starting", port=settings.api_port)
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        access_log=False,
        # Phones cache replies on disk, and a cached invoice could not be paid a second time.
        headers=[("Cache-Control", "no-store")],
        log_config=None,
        # `create_app` applies TRUSTED_PROXIES; uvicorn's default would also trust loopback.
        proxy_headers=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SEC,
    )
