"""Conversion of exceptions to `{code, message}` responses."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dayfold.errors import DayfoldError, InvalidRequestError, RateLimitedError, UnavailableError
from dayfold.text import remove_unstorable_characters

MAX_REPORTED_FIELD_COUNT = 10

logger = structlog.get_logger()


def _build_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = {"code": code, "message": remove_unstorable_characters(message)}
    return JSONResponse(body, status_code, headers)


async def _handle_dayfold_error(request: Request, error: DayfoldError) -> JSONResponse:
    headers = {}
    if isinstance(error, RateLimitedError):
        headers["Retry-After"] = str(error.retry_after_seconds)
    return _build_error_response(error.status_code, error.code, str(error), headers)


async def _handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    message = "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    )
    return await _handle_dayfold_error(request, InvalidRequestError(message))


async def _handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
    code = HTTPStatus(error.status_code).name.lower()
    return _build_error_response(error.status_code, code, error.detail, error.headers)


async def _handle_storage_error(request: Request, error: Exception) -> JSONResponse:
    logger.error("storage_unavailable", exc_info=error)
    return await _handle_dayfold_error(request, UnavailableError("A data store is unavailable"))


async def _handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
    return await _handle_dayfold_error(request, DayfoldError("Internal server error"))


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DayfoldError)(_handle_dayfold_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(HTTPException)(_handle_http_exception)
    app.exception_handler(OperationalError)(_handle_storage_error)
    app.exception_handler(PoolTimeoutError)(_handle_storage_error)
    app.exception_handler(RedisError)(_handle_storage_error)
    app.exception_handler(Exception)(_handle_unexpected_error)
