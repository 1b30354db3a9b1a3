"""The error hierarchy, and the handlers that turn each error into `{code, message, fields}`."""

import logging
from http import HTTPStatus
from typing import Any

from fastapi import Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from puddlehop.logs import REQUEST_ID_HEADER, current_request_id
from puddlehop.schemas import ApiModel

# Connection failures, idle timeout, deadlocks, exhausted resources, statement timeout and shutdown.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "25P03", "40", "53", "57")

logger = logging.getLogger(__name__)

# A body of invalid list elements would otherwise get an answer 100 times its size.
MAX_REPORTED_FIELD_COUNT = 50


class ErrorResponse(ApiModel):
    code: str
    message: str
    fields: dict[str, str] | None = None


class ApiError(Exception):
    """An expected failure. The app maps `code` to its own text; the message is technical."""

    status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR
    code: str = "internal_error"

    def __init__(self, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.fields = fields


class UnauthorizedError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"


class ConflictError(ApiError):
    status_code = HTTPStatus.CONFLICT
    code = "conflict"


class InvalidRequestError(ApiError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"


class InvalidFieldError(InvalidRequestError):
    def __init__(self, field: str, problem: str) -> None:
        super().__init__(f"{field} {problem}", {field: problem})


class ServiceUnavailableError(ApiError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


class DatabaseUnavailableError(ServiceUnavailableError):
    code = "database_unavailable"

    def __init__(self, cause: str) -> None:
        super().__init__(f"the database is unavailable: {cause}")


def translate_transient_error(error: Exception) -> ServiceUnavailableError | None:
    """Return the 503 for a failure of the database after which a retry can succeed."""
    match error:
        case DatabaseUnavailableError():
            return error
        case PoolTimeoutError():
            return ServiceUnavailableError("timed out waiting for a database connection")
        # asyncpg raises these two as they are. The other adapters translate their own.
        case ConnectionError() | TimeoutError():
            return DatabaseUnavailableError(type(error).__name__)
        case DBAPIError(connection_invalidated=True):
            return DatabaseUnavailableError("the connection was closed")
        case DBAPIError():
            sqlstate = getattr(error.orig, "sqlstate", None) or ""
            if sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES):
                return DatabaseUnavailableError(f"sqlstate={sqlstate}")
    return None


def build_error_response(status_code: int, error: ErrorResponse) -> JSONResponse:
    headers = {"WWW-Authenticate": "Bearer"} if status_code == HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=str(error), fields=error.fields)
    return build_error_response(error.status_code, body)


async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
    # `loc` starts with the request part (query, body), which names a whole-model error.
    fields = {
        ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"]
        for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]
    }
    message = "; ".join(f"{field}: {problem}" for field, problem in fields.items())
    return await handle_api_error(request, InvalidRequestError(message, fields))


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
    response = build_error_response(error.status_code, body)
    response.headers.update(error.headers or {})
    return response


async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
    transient_error = translate_transient_error(error)
    if transient_error is None:
        raise error
    logger.warning("%s", transient_error)
    return await handle_api_error(request, transient_error)


async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
    """This runs outside `RequestLogMiddleware`, and uvicorn logs the exception afterwards."""
    response = await handle_api_error(request, ApiError("unexpected server error"))
    response.headers[REQUEST_ID_HEADER] = current_request_id.get() or ""
    return response


ERROR_HANDLERS: dict[int | type[Exception], Any] = {
    ApiError: handle_api_error,
    RequestValidationError: handle_validation_error,
    HTTPException: handle_http_error,
    DatabaseUnavailableError: handle_database_error,
    PoolTimeoutError: handle_database_error,
    DBAPIError: handle_database_error,
    ConnectionError: handle_database_error,
    TimeoutError: handle_database_error,
    Exception: handle_unexpected_error,
}
