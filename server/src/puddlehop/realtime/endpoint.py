"""The life of one socket: authentication, then frames until either side closes it."""

import asyncio
import logging
from contextlib import suppress
from datetime import UTC, datetime

import jwt
from fastapi import WebSocket, WebSocketDisconnect
from starlette.types import Message as AsgiMessage

from puddlehop.accounts.auth_sessions import authenticate_access_token
from puddlehop.accounts.tokens import TokenSigner
from puddlehop.database import SessionFactory
from puddlehop.errors import ApiError, UnauthorizedError, translate_transient_error
from puddlehop.rate_limits.service import RateLimitError
from puddlehop.realtime import limits
from puddlehop.realtime.authorization import SignInEndedError
from puddlehop.realtime.connection import CloseCode, Connection, serialize_frame
from puddlehop.realtime.frames import AuthAcceptedFrame, AuthFrame
from puddlehop.realtime.handlers import FrameHandler
from puddlehop.realtime.hub import Hub
from puddlehop.realtime.parsing import build_error_frame, parse_frame

logger = logging.getLogger(__name__)


async def receive_frame(websocket: WebSocket) -> AsgiMessage:
    received = await websocket.receive()
    if received["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(received["code"])
    return received


async def authenticate_socket(
    websocket: WebSocket, hub: Hub, signer: TokenSigner, public_url: str
) -> Connection:
    try:
        async with asyncio.timeout(limits.AUTH_TIMEOUT_SECONDS):
            frame = parse_frame(await receive_frame(websocket))
    except TimeoutError:
        raise UnauthorizedError(
            f"auth frame must arrive within {limits.AUTH_TIMEOUT_SECONDS} seconds"
        ) from None
    if not isinstance(frame, AuthFrame):
        raise UnauthorizedError(f"first frame must be auth, got {frame.type}")
    async with hub.autocommit_session_factory() as database:
        session = await authenticate_access_token(database, signer, frame.token, hub.clock.now())
    claims = jwt.decode(frame.token, options={"verify_signature": False})
    return Connection(
        user_id=session.user_id,
        auth_session_id=session.id,
        token_expires_at=datetime.fromtimestamp(claims["exp"], UTC),
        sends_receipts=frame.sends_receipts,
        public_url=public_url,
    )


async def answer_frame(
    handler: FrameHandler, rate_limiter: limits.FrameRateLimiter, received: AsgiMessage
) -> None:
    connection = handler.connection
    try:
        rate_limiter.consume(handler.hub.clock.now())
        await handler.handle_frame(parse_frame(received))
    except SignInEndedError as error:
        connection.close_unauthorized(error)
    except RateLimitError as error:
        connection.send_frame(build_error_frame(error, received))
        connection.close(CloseCode.TOO_MANY_FRAMES)
    except Exception as error:
        if transient_error := translate_transient_error(error):
            # An error frame would end the client's attempts. After reconnecting, it sends again.
            logger.warning("%s", transient_error)
            connection.close(CloseCode.TRY_AGAIN_LATER)
        elif isinstance(error, ApiError):
            connection.send_frame(build_error_frame(error, received))
        else:
            logger.exception("Could not handle a frame of user_id=%s", connection.user_id)
            connection.send_frame(build_error_frame(ApiError("unexpected server error"), received))


async def serve_connection(
    websocket: WebSocket, connection: Connection, hub: Hub, session_factory: SessionFactory
) -> None:
    handler = FrameHandler(connection, hub, session_factory)
    rate_limiter = limits.FrameRateLimiter(hub.clock.now())
    expiry_timer = asyncio.get_running_loop().call_later(
        (connection.token_expires_at - hub.clock.now()).total_seconds(),
        connection.close_unauthorized,
        SignInEndedError(),
    )
    writer = asyncio.create_task(connection.write_frames(websocket))
    hub.registry.add_connection(connection)
    try:
        # A client catches up after `auth.accepted`, so every later event must reach it.
        if hub.is_listening.is_set():
            connection.send_frame(AuthAcceptedFrame())
        else:
            connection.close(CloseCode.TRY_AGAIN_LATER)
        while True:
            received = await receive_frame(websocket)
            if not connection.is_closed:
                await answer_frame(handler, rate_limiter, received)
    finally:
        hub.registry.remove_connection(connection)
        expiry_timer.cancel()
        writer.cancel()


async def refuse_socket(websocket: WebSocket, error: Exception) -> None:
    if translate_transient_error(error):
        await websocket.close(CloseCode.TRY_AGAIN_LATER)
    elif isinstance(error, ApiError):
        await websocket.send_text(serialize_frame(build_error_frame(error)))
        await websocket.close(CloseCode.UNAUTHORIZED)
    else:
        raise error


async def serve_socket(websocket: WebSocket, signer: TokenSigner, public_url: str) -> None:
    hub: Hub = websocket.app.state.hub
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            connection = await authenticate_socket(websocket, hub, signer, public_url)
        except Exception as error:
            await refuse_socket(websocket, error)
        else:
            await serve_connection(websocket, connection, hub, websocket.app.state.session_factory)
