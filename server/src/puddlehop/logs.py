"""JSON logs, with one line for each request. No line holds a value that a user sent."""

import json
import logging
import secrets
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from functools import cached_property
from http import HTTPStatus
from time import perf_counter
from typing import Any

from fastapi import APIRouter
from fastapi.routing import iter_route_contexts
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-Id"

# Never reset: each request has its own task, and uvicorn logs its exception after the app returns.
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)
logger = logging.getLogger(__name__)


def describe_exception(error: BaseException) -> dict[str, Any]:
    """Leave out the text of `error`, in which PostgreSQL and pydantic quote the refused values."""
    description: dict[str, Any] = {
        "type": type(error).__qualname__,
        "stack": [
            f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
            for frame, line_number in traceback.walk_tb(error.__traceback__)
        ],
    }
    for name in ("errno", "sqlstate", "constraint_name"):
        if value := getattr(error, name, None):
            description[name] = value
    if isinstance(error, BaseExceptionGroup):
        description["members"] = [describe_exception(member) for member in error.exceptions]
    if cause := error.__cause__:
        description["cause"] = describe_exception(cause)
    return description


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "pid": record.process,
            "request_id": current_request_id.get(),
            "message": record.getMessage().strip(),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = describe_exception(record.exc_info[1])
        return json.dumps(entry)


def should_log_uvicorn_record(record: logging.LogRecord) -> bool:
    """Drop the lines for each socket, which hold its client's address and query string."""
    return record.levelno >= logging.WARNING or "websockets" not in record.pathname


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    # Other libraries stay at WARNING: httpx logs each URL at INFO.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {
        "puddlehop": {"level": "INFO"},
        "uvicorn.error": {"level": "INFO", "filters": [should_log_uvicorn_record]},
    },
}


class RequestLogMiddleware:
    """Gives each request an id, and logs its route's template: a path can hold an invite code."""

    def __init__(self, app: ASGIApp, router: APIRouter) -> None:
        self.app = app
        self.router = router

    @cached_property
    def templates_by_route_id(self) -> dict[int, str | None]:
        # An API route's own `path` lacks the prefixes of the routers that include it.
        contexts = iter_route_contexts(self.router.routes)
        return {id(context.original_route): context.path for context in contexts}

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        started_at = perf_counter()
        has_responded = False

        async def send_and_log(message: Message) -> None:
            nonlocal has_responded
            if message["type"] in ("http.response.start", "websocket.accept"):
                has_responded = True
                header = (REQUEST_ID_HEADER.encode(), request_id.encode())
                message["headers"] = [*message.get("headers", ()), header]
                status = message.get("status", HTTPStatus.SWITCHING_PROTOCOLS)
                self.log_request(scope, status, started_at)
            await send(message)

        try:
            await self.app(scope, receive, send_and_log)
        except Exception:
            # The outermost middleware sends this response.
            if not has_responded:
                self.log_request(scope, HTTPStatus.INTERNAL_SERVER_ERROR, started_at)
            raise

    def log_request(self, scope: Scope, status: int, started_at: float) -> None:
        route = scope.get("route")
        fields = {
            "method": scope.get("method", "GET"),
            "route": self.templates_by_route_id.get(id(route), getattr(route, "path", None)),
            "status": status,
            "duration_ms": round((perf_counter() - started_at) * 1000, 1),
        }
        logger.info("request", extra={"fields": fields})
