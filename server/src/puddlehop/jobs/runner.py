"""Claims due jobs and runs them. Any number of processes can do so at once."""

import asyncio
import logging
from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import timedelta

from puddlehop.adapters import Adapters
from puddlehop.adapters.push import PushSender
from puddlehop.database import SessionFactory
from puddlehop.jobs.definitions import JOB_DEFINITIONS, JobContext, RetryLaterError
from puddlehop.jobs.queue import DELETE_JOBS, LEASE_DURATION, ClaimedJob, JobQueue

# Jobs have a connection pool of their own, so that a backlog cannot starve requests.
JOB_POOL_SIZE = 4
POLL_INTERVAL_SECONDS = 1
# How long the jobs of concurrent requests gather, so that they share a claim and a deletion.
BATCH_DELAY_SECONDS = 0.2
HANDLER_TIMEOUT_SECONDS = 60
# No job is claimed while this many of its name run, so a service that hangs delays only its own.
MAX_RUNNING_COUNT_PER_NAME = 20
FIRST_RETRY_DELAY_SECONDS = 10
MAX_RETRY_DELAY_SECONDS = 3600

logger = logging.getLogger(__name__)


def choose_retry_delay(job: ClaimedJob, min_delay: timedelta) -> timedelta | None:
    """Return None after the job's last attempt."""
    max_attempts = JOB_DEFINITIONS[job.name].max_attempts
    if max_attempts is not None and job.attempt_count >= max_attempts:
        logger.error("Job %s id=%d reached max_attempts=%d", job.name, job.id, max_attempts)
        return None
    seconds = FIRST_RETRY_DELAY_SECONDS << (job.attempt_count - 1)
    return max(min_delay, timedelta(seconds=min(seconds, MAX_RETRY_DELAY_SECONDS)))


@dataclass
class JobRunner:
    queue: JobQueue
    session_factory: SessionFactory
    adapters: Adapters
    push_sender: PushSender
    public_url: str
    is_run_requested: bool = field(default=False, init=False)
    is_serving_requests: bool = field(default=False, init=False)
    is_stopping: bool = field(default=False, init=False)
    running_counts: Counter[str] = field(default_factory=Counter, init=False)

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
                if self.is_run_requested:
                    await asyncio.sleep(BATCH_DELAY_SECONDS)
        finally:
            self.is_serving_requests = False

    async def run_due_jobs(self) -> None:
        """Run jobs until none is due. After a database failure the next poll takes over."""
        try:
            while not self.is_stopping and (jobs := await self.claim_due_jobs()):
                await self.run_batch(jobs)
        except Exception:
            logger.exception("Could not process the job table")

    async def claim_due_jobs(self) -> list[ClaimedJob]:
        # During a deployment, a newer process may enqueue a job that this one does not know.
        names = [
            name
            for name in JOB_DEFINITIONS
            if self.running_counts[name] < MAX_RUNNING_COUNT_PER_NAME
        ]
        return await self.queue.claim_jobs(names, self.adapters.clock.now())

    async def run_batch(self, jobs: Sequence[ClaimedJob]) -> None:
        """Record the results at each interval, so that a job that hangs holds back no other."""
        async with asyncio.TaskGroup() as tasks:
            job_ids = {tasks.create_task(self.run_job(job)): job.id for job in jobs}
            running = set(job_ids)
            while running:
                done, running = await asyncio.wait(running, timeout=POLL_INTERVAL_SECONDS)
                await self.record_progress(
                    {job_ids[task]: task.result() for task in done},
                    running_ids=[job_ids[task] for task in running],
                )

    async def record_progress(
        self, retry_delays: Mapping[int, timedelta | None], running_ids: Sequence[int]
    ) -> None:
        """Delete or postpone each job that has returned, and renew the leases of the others."""
        now = self.adapters.clock.now()
        try:
            await self.queue.delete_jobs(
                [job_id for job_id, delay in retry_delays.items() if delay is None]
            )
            for job_id, delay in retry_delays.items():
                if delay is not None:
                    await self.queue.postpone_jobs([job_id], now + delay)
            await self.queue.postpone_jobs(running_ids, now + LEASE_DURATION)
        except Exception:
            logger.exception("Could not update the claimed jobs, which run again after their lease")

    async def run_job(self, job: ClaimedJob) -> timedelta | None:
        """Return the delay until the next attempt, or None if there is none."""
        self.running_counts[job.name] += 1
        try:
            await self.run_handler(job)
        except RetryLaterError as error:
            return choose_retry_delay(job, error.min_delay)
        except Exception:
            logger.exception("Job %s id=%d failed attempt %d", job.name, job.id, job.attempt_count)
            return choose_retry_delay(job, min_delay=timedelta())
        finally:
            self.running_counts[job.name] -= 1
        return None

    async def run_handler(self, job: ClaimedJob) -> None:
        definition = JOB_DEFINITIONS[job.name]
        async with self.session_factory() as database:
            context = JobContext(database, self.adapters, self.push_sender, self.public_url)
            payload = definition.payload_class.model_validate(job.payload)
            async with asyncio.timeout(HANDLER_TIMEOUT_SECONDS):
                await definition.handler(context, payload)
            # Deleted together with the handler's changes, so that these are not made twice.
            if database.in_transaction():
                await database.execute(DELETE_JOBS, {"ids": [job.id]})
                await database.commit()
