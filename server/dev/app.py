from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.checkout_routes import router as checkout_router
from dev.deposit_routes import router as deposit_router
from dev.providers import build_dev_providers
from dev.settings import DevEnvironment
from twofold.app import create_app
from twofold.settings import Settings


def create_dev_app(environment: DevEnvironment, settings: Settings) -> FastAPI:
    app = create_app(settings, build_dev_providers(environment, settings))
    app.include_router(checkout_router)
    app.include_router(deposit_router)
    # The browser preview is served from another port. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Date"],
    )
    return app
