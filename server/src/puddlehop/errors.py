"""The error hierarchy, and the handlers that turn each error into `{code, message, fields}`."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from puddlehop.schemas import ApiModel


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


def build_error_response(status_code: int, error: ErrorResponse) -> JSONResponse:
    headers = {"WWW-Authenticate": "Bearer"} if status_code == HTTPStatus.UNAUTHORIZED else None
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=str(error), fields=error.fields)
        return build_error_response(error.status_code, body)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # `loc` starts with the request part (query, body), which names a whole-model error.
        fields = {
            ".".join(map(str, detail["loc"][1:] or detail["loc"])): detail["msg"]
            for detail in error.errors()
        }
        message = "; ".join(f"{field}: {problem}" for field, problem in fields.items())
        return await handle_api_error(request, InvalidRequestError(message, fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        response = build_error_response(error.status_code, body)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(request: Request, _error: PoolTimeoutError) -> JSONResponse:
        error = ServiceUnavailableError("timed out waiting for a database connection")
        return await handle_api_error(request, error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, _error: Exception) -> JSONResponse:
        return await handle_api_error(request, ApiError("unexpected server error"))
