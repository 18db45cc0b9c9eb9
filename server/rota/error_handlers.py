"""Converts every exception to the `{code, message}` response."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from rota.errors import ApiError

logger = logging.getLogger(__name__)

# Integrations convert their own network errors, so an OSError here comes from the database driver.
CONNECTION_ERRORS = (
    OSError,
    exc.TimeoutError,
    asyncpg.OperatorInterventionError,
    asyncpg.PostgresConnectionError,
    asyncpg.TooManyConnectionsError,
)


def is_database_outage(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError):
        driver_error = error.orig and error.orig.__cause__
        return error.connection_invalidated or isinstance(driver_error, CONNECTION_ERRORS)
    return isinstance(error, CONNECTION_ERRORS)


def build_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_response(error.status_code, error.code, error.message)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        code = HTTPStatus(error.status_code).name.lower()
        return build_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(part) for part in first_error["loc"])
        return build_response(422, "invalid_input", f"{location}: {first_error['msg']}")

    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        if not is_database_outage(error):
            raise error
        logger.error("The database is unreachable: %r", error)
        return build_response(503, "database_unavailable", "The database is unreachable.")

    for error_class in (*CONNECTION_ERRORS, exc.DBAPIError):
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return build_response(500, "internal_error", "The server failed to handle the request.")
