"""Serves the build of apps/console, which holds the ops console and the public tracking page."""

from pathlib import Path

from fastapi import FastAPI
from starlette.middleware.gzip import GZipMiddleware
from starlette.responses import Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

# MapLibre starts its worker from a blob URL.
CONTENT_SECURITY_POLICY = (
    "default-src 'self'; img-src 'self' data: blob:; font-src 'self' data:; style-src 'self' 'unsafe-inline'; "
    "worker-src blob:; base-uri 'none'; frame-ancestors 'none'"
)


class ConsoleFiles(StaticFiles):
    async def get_response(self, path: str, scope: Scope) -> Response:
        """Return a fingerprinted asset, the tracking page, or the console's page for any of its routes."""
        is_asset = Path(path).parts[:1] == ("assets",)
        page_path = "track/index.html" if path == "track" else "index.html"
        response = await super().get_response(path if is_asset else page_path, scope)
        response.headers["Cache-Control"] = "public, max-age=31536000, immutable" if is_asset else "no-cache"
        response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
        return response


def mount_console(app: FastAPI, *, directory: Path) -> None:
    app.mount("/console", GZipMiddleware(ConsoleFiles(directory=directory), compresslevel=6))
