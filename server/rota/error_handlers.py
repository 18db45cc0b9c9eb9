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
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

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

# A concurrent transaction, such as an account deletion, removed or locked a row of this one.
CONFLICT_ERRORS = (asyncpg.ForeignKeyViolationError, asyncpg.DeadlockDetectedError)


def get_driver_error(error: Exception) -> BaseException | None:
    return error.orig.__cause__ if isinstance(error, exc.DBAPIError) and error.orig else error


def is_database_outage(error: Exception) -> bool:
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    return isinstance(get_driver_error(error), CONNECTION_ERRORS)


def build_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse({"code": code, "message": message}, status_code, headers)


class JsonBodyLimitMiddleware:
    """Starlette's body limit, with its plain-text 413 response replaced by `{code, message}`."""

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self._app = RequestBodyLimitMiddleware(app, max_body_size)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_rejected = False

        async def send_unless_rejected(message: Message) -> None:
            nonlocal is_rejected
            if message["type"] == "http.response.start":
                is_rejected = message["status"] == 413
            if not is_rejected:
                await send(message)

        await self._app(scope, receive, send_unless_rejected)
        if is_rejected:
            response = build_response(413, "body_too_large", "The body exceeds the route's limit.")
            await response(scope, receive, send)


def add_error_handlers(app: FastAPI) -> None:
    if app.max_body_size is not None:
        # FastAPI would enforce this limit outside all middleware, where no handler sees the 413.
        app.add_middleware(JsonBodyLimitMiddleware, max_body_size=app.max_body_size)
        app.max_body_size = None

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
        if isinstance(driver_error := get_driver_error(error), CONFLICT_ERRORS):
            logger.warning("A write lost a race: %r", driver_error)
            return build_response(409, "write_conflict", "A concurrent write prevented this one.")
        if not is_database_outage(error):
            raise error
        logger.error("The database is unreachable: %r", error)
        return build_response(503, "database_unavailable", "The database is unreachable.")

    for error_class in (*CONNECTION_ERRORS, exc.DBAPIError):
        app.add_exception_handler(error_class, handle_database_error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return build_response(500, "internal_error", "The server failed to handle the request.")
