"""A sliding-window rate limiter that all server processes share."""

import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, or_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.errors import ApiError
from puddlehop.rate_limits.models import RateLimitCounter


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True)
class RateLimit:
    """Allows each subject `max_count` uses in any period of length `window`."""

    name: str
    max_count: int
    window: timedelta
    error_code: str

    async def consume(self, database: AsyncSession, subject: str | UUID, now: datetime) -> None:
        """Count one use by `subject`, or raise RateLimitError.

        The use is in the caller's transaction: to count a failed attempt, commit before raising.
        """
        key = hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()
        statement = insert(RateLimitCounter).values(
            key=key, use_times=[now], expires_at=now + self.window
        )
        retained_times = RateLimitCounter.use_times[1 : self.max_count - 1]
        counted_key = await database.scalar(
            statement.on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "use_times": statement.excluded.use_times + retained_times,
                    "expires_at": statement.excluded.expires_at,
                },
                where=or_(
                    func.cardinality(RateLimitCounter.use_times) < self.max_count,
                    RateLimitCounter.use_times[self.max_count] <= now - self.window,
                ),
            ).returning(RateLimitCounter.key)
        )
        if counted_key is None:
            raise RateLimitError(
                self.error_code,
                f"{self.name} is limited to {self.max_count}"
                f" in {self.window.total_seconds():.0f} seconds",
            )
