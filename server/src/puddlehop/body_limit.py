"""A limit on request bodies. Starlette's own answers in plain text and does not name the limit."""

from http import HTTPStatus
from typing import NamedTuple

from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 256 * 1024


class BodyLimit(NamedTuple):
    max_bytes: int
    error: Exception


def set_body_limit(connection: HTTPConnection, max_bytes: int, error: Exception) -> None:
    """Replace the limit of one request, whose route has not read the body yet."""
    connection.state.body_limit = BodyLimit(max_bytes, error)


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        connection = HTTPConnection(scope)
        default_error = HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            f"request body exceeds the limit of {MAX_JSON_BODY_BYTES} bytes",
        )
        set_body_limit(connection, MAX_JSON_BODY_BYTES, default_error)
        declared_bytes = int(connection.headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            limit: BodyLimit = connection.state.body_limit
            if max(declared_bytes, received_bytes) > limit.max_bytes:
                raise limit.error
            return message

        await self.app(scope, receive_within_limit, send)
