"""Turns every expected failure into an ErrorResponse."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from longbed.core.errors import AppError, InvalidRequestError, RateLimitedError, UnavailableError
from longbed.core.schemas import ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    message: str
    # For a validation error: a message for each invalid field, by its dotted path.
    fields: dict[str, str] = {}  # noqa: RUF012


def build_error_response(error: AppError, *, fields: dict[str, str] | None = None) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), fields=fields or {})
    headers = {"Retry-After": str(error.retry_after_s)} if isinstance(error, RateLimitedError) else None
    return JSONResponse(body.model_dump(), error.status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(AppError)
    async def handle_app_error(request: Request, error: AppError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        # The first part of "loc" is the source: body, query or path.
        fields = {".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"] for detail in error.errors()}
        message = "; ".join(f"{path}: {reason}" for path, reason in fields.items())
        return build_error_response(InvalidRequestError(message), fields=fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(RedisError)
    async def handle_backend_error(request: Request, error: Exception) -> JSONResponse:
        backend = "Redis" if isinstance(error, RedisError) else "PostgreSQL"
        logger.error("%s is unavailable", backend, exc_info=error)
        return build_error_response(UnavailableError(f"{backend} is unavailable; retry the request"))
