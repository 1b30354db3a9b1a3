"""Claims due jobs and runs them. Any number of processes can do so at once."""

import asyncio
import logging
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import timedelta

from sqlalchemy import ARRAY, Text, any_, bindparam, delete, select, update

from puddlehop.adapters import Adapters
from puddlehop.adapters.push import PushSender
from puddlehop.database import SessionFactory
from puddlehop.jobs.definitions import JOB_DEFINITIONS, JobContext, RetryLaterError
from puddlehop.jobs.models import Job

BATCH_SIZE = 20
# Jobs have a connection pool of their own, so that a backlog cannot starve requests.
JOB_POOL_SIZE = 4
POLL_INTERVAL_SECONDS = 1
HANDLER_TIMEOUT_SECONDS = 60
# A claim postpones the job by this long, so that another process retries it if this one dies.
LEASE_DURATION = timedelta(seconds=2 * HANDLER_TIMEOUT_SECONDS)
FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 3600

DUE_JOBS = (
    select(Job.id)
    # During a deployment, a newer process may enqueue a job that this one does not know.
    .where(Job.run_at <= bindparam("now"), Job.name == any_(bindparam("names", type_=ARRAY(Text))))
    .order_by(Job.run_at, Job.id)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
# Built once: constructing these statements costs about as much as running them.
CLAIM_DUE_JOBS = (
    update(Job)
    .where(Job.id == DUE_JOBS.c.id)
    .values(run_at=bindparam("lease_end"), attempt_count=Job.attempt_count + 1)
    .returning(Job)
    .execution_options(synchronize_session=False)
)
DELETE_JOBS = (
    delete(Job).where(Job.id.in_(bindparam("ids"))).execution_options(dml_strategy="core_only")
)

logger = logging.getLogger(__name__)


def compute_retry_delay(attempt_count: int) -> timedelta:
    seconds = FIRST_RETRY_DELAY_SECONDS << (attempt_count - 1)
    return timedelta(seconds=min(seconds, MAX_RETRY_DELAY_SECONDS))


@dataclass
class JobRunner:
    session_factory: SessionFactory
    adapters: Adapters
    push_sender: PushSender
    public_url: str
    is_run_requested: bool = field(default=False, init=False)
    is_serving_requests: bool = field(default=False, init=False)
    is_stopping: bool = field(default=False, init=False)

    async def poll_until_stopped(self) -> None:
        """Return once `is_stopping` is set and the jobs that are running have finished."""
        async with asyncio.TaskGroup() as tasks:
            while not self.is_stopping:
                # Not awaited, so that a job that hangs does not delay those that fall due later.
                tasks.create_task(self.run_due_jobs())
                await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def request_run(self) -> None:
        """Run the jobs that a request has enqueued. Concurrent calls share one loop's batches."""
        self.is_run_requested = True
        if self.is_serving_requests:
            return
        self.is_serving_requests = True
        try:
            while self.is_run_requested:
                self.is_run_requested = False
                await self.run_due_jobs()
        finally:
            self.is_serving_requests = False

    async def run_due_jobs(self) -> None:
        """Run jobs until none is due. After a database failure the next poll takes over."""
        try:
            while not self.is_stopping and (jobs := await self.claim_due_jobs()):
                await self.run_batch(jobs)
        except Exception:
            logger.exception("Could not process the job table")

    async def claim_due_jobs(self) -> Sequence[Job]:
        now = self.adapters.clock.now()
        parameters = {"now": now, "names": list(JOB_DEFINITIONS), "lease_end": now + LEASE_DURATION}
        async with self.session_factory.begin() as database:
            return (await database.scalars(CLAIM_DUE_JOBS, parameters)).all()

    async def run_batch(self, jobs: Sequence[Job]) -> None:
        results = await asyncio.gather(*map(self.run_job, jobs))
        if finished_ids := [job_id for job_id in results if job_id is not None]:
            async with self.session_factory.begin() as database:
                await database.execute(DELETE_JOBS, {"ids": finished_ids})

    async def run_job(self, job: Job) -> int | None:
        """Delete the job in its handler's last transaction, or return its id if none is open."""
        definition = JOB_DEFINITIONS[job.name]
        try:
            async with self.session_factory() as database:
                context = JobContext(database, self.adapters, self.push_sender, self.public_url)
                payload = definition.payload_class.model_validate(job.payload)
                async with asyncio.timeout(HANDLER_TIMEOUT_SECONDS):
                    await definition.handler(context, payload)
                if not database.in_transaction():
                    return job.id
                await database.execute(DELETE_JOBS, {"ids": [job.id]})
                await database.commit()
        except RetryLaterError:
            await self.record_failure(job, definition.max_attempts)
        except Exception:
            logger.exception("Job %s id=%d failed attempt %d", job.name, job.id, job.attempt_count)
            await self.record_failure(job, definition.max_attempts)
        return None

    async def record_failure(self, job: Job, max_attempts: int | None) -> None:
        async with self.session_factory.begin() as database:
            if max_attempts is not None and job.attempt_count >= max_attempts:
                logger.error("Job %s id=%d reached max_attempts=%d", job.name, job.id, max_attempts)
                await database.execute(DELETE_JOBS, {"ids": [job.id]})
            else:
                run_at = self.adapters.clock.now() + compute_retry_delay(job.attempt_count)
                await database.execute(update(Job).where(Job.id == job.id).values(run_at=run_at))
