from dataclasses import dataclass
from datetime import datetime
from typing import TypedDict

from puddlehop.rate_limits.service import RateLimitError

AUTH_TIMEOUT_SECONDS = 10
MAX_FRAME_BYTES = 32 * 1024
MAX_QUEUED_FRAME_COUNT = 256
FRAME_BURST_COUNT = 200
FRAMES_PER_SECOND = 20


class UvicornSocketOptions(TypedDict):
    ws_max_size: int
    ws_per_message_deflate: bool


# Compression would keep two zlib buffers for each socket, several times the rest of its memory.
UVICORN_SOCKET_OPTIONS = UvicornSocketOptions(
    ws_max_size=MAX_FRAME_BYTES, ws_per_message_deflate=False
)


@dataclass(slots=True)
class FrameRateLimiter:
    """A token bucket for the frames of one socket."""

    updated_at: datetime
    token_count: float = FRAME_BURST_COUNT

    def consume(self, now: datetime) -> None:
        elapsed_seconds = max((now - self.updated_at).total_seconds(), 0)
        refilled_count = self.token_count + elapsed_seconds * FRAMES_PER_SECOND
        self.token_count = min(refilled_count, FRAME_BURST_COUNT) - 1
        self.updated_at = now
        if self.token_count < 0:
            raise RateLimitError(
                "too_many_frames",
                f"frames are limited to {FRAMES_PER_SECOND} a second, {FRAME_BURST_COUNT} at once",
            )
