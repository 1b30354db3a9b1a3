"""Defining and enqueueing jobs.

    @define_job("send_reminder", ReminderPayload)
    async def reminder_job(context: JobContext, payload: ReminderPayload) -> None: ...

    reminder_job.enqueue(database, ReminderPayload(booking_id=booking.id), run_at=reminder_time)

A job can run more than once, so its handler must be idempotent.
"""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any, Generic, TypeVar

from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.adapters import Adapters
from puddlehop.adapters.push import PushSender
from puddlehop.jobs.models import Job

PayloadT = TypeVar("PayloadT", bound=BaseModel)

IMMEDIATELY = datetime(1970, 1, 1, tzinfo=UTC)
# With the runner's backoff, this retries for about half a day.
DEFAULT_MAX_ATTEMPTS = 20
# The key in `AsyncSession.info` that marks a session as having enqueued a job that is due.
HAS_DUE_JOB = "has_due_job"


class EmptyPayload(BaseModel):
    pass


class RetryLaterError(Exception):
    """Raised by a handler that waits for something; it is retried like a failure, without a log."""

    def __init__(self, message: str, min_delay: timedelta = timedelta()) -> None:
        super().__init__(message)
        self.min_delay = min_delay


@dataclass(frozen=True)
class JobContext:
    """`database` is committed after the handler; the handler commits it before a network call."""

    database: AsyncSession
    adapters: Adapters
    push_sender: PushSender
    public_url: str


JobHandler = Callable[[JobContext, PayloadT], Awaitable[None]]


def enqueue_job(
    database: AsyncSession, name: str, payload: BaseModel, run_at: datetime = IMMEDIATELY
) -> None:
    """Add the job to the caller's transaction, so that it exists only if that commits."""
    database.add(Job(name=name, payload=payload.model_dump(mode="json"), run_at=run_at))
    if run_at == IMMEDIATELY:
        database.info[HAS_DUE_JOB] = True


@dataclass(frozen=True)
class JobDefinition(Generic[PayloadT]):
    name: str
    payload_class: type[PayloadT]
    handler: JobHandler[PayloadT]
    max_attempts: int | None

    def enqueue(
        self, database: AsyncSession, payload: PayloadT, run_at: datetime = IMMEDIATELY
    ) -> None:
        enqueue_job(database, self.name, payload, run_at)


JOB_DEFINITIONS: dict[str, JobDefinition[Any]] = {}


def define_job(
    name: str, payload_class: type[PayloadT], max_attempts: int | None = DEFAULT_MAX_ATTEMPTS
) -> Callable[[JobHandler[PayloadT]], JobDefinition[PayloadT]]:
    """Register a handler. `name` is stored in rows; `max_attempts=None` retries without end."""

    def register_handler(handler: JobHandler[PayloadT]) -> JobDefinition[PayloadT]:
        JOB_DEFINITIONS[name] = JobDefinition(name, payload_class, handler, max_attempts)
        return JOB_DEFINITIONS[name]

    return register_handler
