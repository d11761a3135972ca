"""Converts every exception to a typed error response."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from twofold.errors import (
    ApiError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    ServiceUnavailableError,
)

logger = structlog.get_logger(__name__)

# asyncpg raises a plain OSError for a refused connection or a timeout.
DATABASE_ERRORS = (OSError, sqlalchemy_errors.DBAPIError, sqlalchemy_errors.TimeoutError)
QUERY_DEFECTS = (sqlalchemy_errors.IntegrityError, sqlalchemy_errors.ProgrammingError)
REQUEST_ERRORS = (ApiError, RequestValidationError, HTTPException, ClientDisconnect)


def convert_exception(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError():
            return _convert_validation_error(error)
        case HTTPException(status_code=404):
            return NotFoundError("no route matches the path")
        case HTTPException(status_code=405):
            return MethodNotAllowedError("the route does not accept the method")
        case HTTPException() | ClientDisconnect():
            return InvalidRequestError("body: unreadable", invalid_fields=["body"])
    if isinstance(error, DATABASE_ERRORS) and not isinstance(error, QUERY_DEFECTS):
        return ServiceUnavailableError("the database is unavailable")
    return ApiError("unexpected error")


def log_failure(request: Request, error: Exception, api_error: ApiError) -> None:
    """Logs a server-side failure by route name, because a path can hold a username or an id."""
    # Running without a provider is a supported configuration, and must raise no alert.
    if api_error.status_code < 500 or api_error.code == "provider_not_configured":
        return
    logger.error(
        "request_failed",
        route=request.scope["route"].name,
        code=api_error.code,
        cause=type(api_error.__cause__ or error).__name__,
        exc_info=error if api_error.code == "internal_error" else None,
    )


async def handle_exception(request: Request, error: Exception) -> JSONResponse:
    api_error = convert_exception(error)
    log_failure(request, error, api_error)
    body = api_error.body
    response = JSONResponse(body.model_dump(mode="json", exclude_none=True), api_error.status_code)
    if body.retry_after_sec is not None:
        response.headers["Retry-After"] = str(body.retry_after_sec)
    if body.code == "internal_error":
        # Starlette re-raises an unexpected exception, and uvicorn then drops the connection.
        response.headers["Connection"] = "close"
    return response


def register_error_handlers(app: FastAPI) -> None:
    # Starlette treats an exception as unexpected unless a class narrower than `Exception` matches.
    for error_class in (*REQUEST_ERRORS, *DATABASE_ERRORS, Exception):
        app.add_exception_handler(error_class, handle_exception)


def _convert_validation_error(error: RequestValidationError) -> InvalidRequestError:
    # A location is ("body", "username"), or ("body", offset) for malformed JSON.
    messages_by_field = {
        next(part for part in reversed(detail["loc"]) if isinstance(part, str)): detail["msg"]
        for detail in error.errors()
    }
    return InvalidRequestError(
        "; ".join(f"{field}: {message}" for field, message in messages_by_field.items()),
        invalid_fields=list(messages_by_field),
    )
