from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from longbed.api import routers
from longbed.api.console_files import mount_console
from longbed.api.errors import ErrorResponse, add_error_handlers
from longbed.api.middleware.request_limits import RequestLimitsMiddleware
from longbed.api.middleware.request_log import REQUEST_ID_HEADER, RequestLogMiddleware
from longbed.api.middleware.response_headers import SERVER_TIME_HEADER, ResponseHeadersMiddleware
from longbed.api.socket_hub import open_socket_hub
from longbed.core.context import Gateways, open_context
from longbed.core.modules import import_submodules
from longbed.core.settings import Settings


def create_routed_app() -> FastAPI:
    """Return the routes and error handlers alone, which need no settings."""
    app = FastAPI(
        title="Longbed",
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse, "description": "The request was refused"}},
    )
    add_error_handlers(app)
    for module in import_submodules(routers):
        app.include_router(module.router)
    return app


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        async with open_context(settings, gateways) as context, open_socket_hub(context) as socket_hub:
            app.state.context = context
            app.state.socket_hub = socket_hub
            yield

    app = create_routed_app()
    app.router.lifespan_context = run_lifespan
    if settings.console_directory is not None:
        mount_console(app, directory=settings.console_directory)
    # The last one added is the outermost.
    app.add_middleware(RequestLimitsMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=[SERVER_TIME_HEADER, REQUEST_ID_HEADER, "Retry-After"],
    )
    return app
