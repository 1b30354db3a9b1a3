import asyncio
from contextlib import AsyncExitStack
from datetime import timedelta

import pytest
from sqlalchemy import select

from puddlehop.jobs.definitions import JOB_DEFINITIONS, EmptyPayload, define_job
from puddlehop.jobs.models import Job
from puddlehop.jobs.queue import LEASE_DURATION
from puddlehop.jobs.runner import JOB_POOL_SIZE, MAX_RUNNING_COUNT_PER_NAME


@pytest.fixture
def returning_job(database):
    yield define_job("return", EmptyPayload)(lambda _context, _payload: asyncio.sleep(0))
    del JOB_DEFINITIONS["return"]


@pytest.fixture
async def start_hanging_jobs(database, job_runner, monkeypatch):
    """Enqueue `job_count` jobs that hang until the test ends, and run the first batch."""
    monkeypatch.setattr("puddlehop.jobs.runner.POLL_INTERVAL_SECONDS", 0.01)
    has_started, may_finish, runs = asyncio.Event(), asyncio.Event(), []

    @define_job("hang", EmptyPayload)
    async def hanging_job(_context, _payload):
        has_started.set()
        await may_finish.wait()

    async def start_hanging_jobs(job_count):
        for _ in range(job_count):
            hanging_job.enqueue(database, EmptyPayload())
        await database.commit()
        runs.append(asyncio.create_task(job_runner.run_due_jobs()))
        await has_started.wait()

    yield start_hanging_jobs
    may_finish.set()
    await asyncio.gather(*runs)
    del JOB_DEFINITIONS["hang"]


async def wait_for_values(database, column, expected_values):
    """Raise TimeoutError unless the job table comes to hold `expected_values`."""
    async with asyncio.timeout(10):
        while (await database.scalars(select(column))).all() != expected_values:  # noqa: ASYNC110
            await asyncio.sleep(0.01)


async def test_backlog_of_hanging_jobs_does_not_delay_another_name(
    start_hanging_jobs, returning_job, database, job_runner
):
    await start_hanging_jobs(3 * MAX_RUNNING_COUNT_PER_NAME)
    returning_job.enqueue(database, EmptyPayload())
    await database.commit()

    claimed_jobs = await job_runner.claim_due_jobs()

    assert [job.name for job in claimed_jobs] == ["return"]


async def test_finished_job_is_deleted_while_its_batch_hangs(
    start_hanging_jobs, returning_job, database
):
    returning_job.enqueue(database, EmptyPayload())

    await start_hanging_jobs(1)

    await wait_for_values(database, Job.name, ["hang"])


async def test_running_job_has_its_lease_renewed(start_hanging_jobs, database, clock):
    await start_hanging_jobs(1)

    clock.advance(timedelta(seconds=20))

    await wait_for_values(database, Job.run_at, [clock.now() + LEASE_DURATION])


async def test_lease_is_renewed_while_handlers_hold_all_their_connections(
    start_hanging_jobs, database, job_runner, clock
):
    await start_hanging_jobs(1)

    async with AsyncExitStack() as stack:
        for _ in range(JOB_POOL_SIZE):
            handler_database = await stack.enter_async_context(job_runner.session_factory())
            await handler_database.connection()
        clock.advance(timedelta(seconds=20))

        await wait_for_values(database, Job.run_at, [clock.now() + LEASE_DURATION])
