"""One authenticated socket and its outgoing queue."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime
from enum import IntEnum
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect

from puddlehop.errors import ApiError
from puddlehop.realtime.frames import AnyServerFrame
from puddlehop.realtime.limits import MAX_QUEUED_FRAME_COUNT
from puddlehop.realtime.parsing import build_error_frame


class CloseCode(IntEnum):
    TOO_MANY_FRAMES = 1008
    # The socket may have missed an event or a frame, so the client must reconnect and catch up.
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401


def serialize_frame(frame: AnyServerFrame) -> str:
    return frame.model_dump_json(by_alias=True)


@dataclass(eq=False, slots=True)
class Connection:
    user_id: UUID
    auth_session_id: UUID
    token_expires_at: datetime
    sends_receipts: bool
    public_url: str
    plan_ids: set[UUID] = field(default_factory=set)
    is_closed: bool = False
    outgoing: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)

    def send_frame(self, frame: AnyServerFrame) -> None:
        """Queue `frame` without waiting. A client that falls too far behind is disconnected."""
        if self.outgoing.qsize() >= MAX_QUEUED_FRAME_COUNT:
            self.close(CloseCode.TRY_AGAIN_LATER)
        if not self.is_closed:
            self.outgoing.put_nowait(serialize_frame(frame))

    def close(self, code: CloseCode) -> None:
        """Accept no further frame, and close the socket after the queued ones."""
        if not self.is_closed:
            self.is_closed = True
            self.outgoing.put_nowait(code)

    def close_unauthorized(self, error: ApiError) -> None:
        self.send_frame(build_error_frame(error))
        self.close(CloseCode.UNAUTHORIZED)

    async def write_frames(self, websocket: WebSocket) -> None:
        with suppress(WebSocketDisconnect):
            while isinstance(entry := await self.outgoing.get(), str):
                await websocket.send_text(entry)
            await websocket.close(entry)
