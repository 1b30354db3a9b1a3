"""The statements of the job table, built once because that costs as much as running them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from sqlalchemy import ARRAY, BigInteger, Text, any_, bindparam, delete, select, update

from puddlehop.autocommit import execute_autocommit
from puddlehop.database import SessionFactory
from puddlehop.jobs.models import Job

BATCH_SIZE = 20
# A claim postpones the job by this long, so that another process retries it if this one dies.
LEASE_DURATION = timedelta(seconds=30)

DUE_JOBS = (
    select(Job.id)
    .where(Job.run_at <= bindparam("now"), Job.name == any_(bindparam("names", type_=ARRAY(Text))))
    .order_by(Job.run_at, Job.id)
    .limit(BATCH_SIZE)
    .with_for_update(skip_locked=True)
    .cte()
)
CLAIM_DUE_JOBS = (
    update(Job)
    .where(Job.id == DUE_JOBS.c.id)
    .values(run_at=bindparam("lease_end"), attempt_count=Job.attempt_count + 1)
    .returning(Job.id, Job.name, Job.payload, Job.attempt_count)
)
HAS_LISTED_ID = Job.id == any_(bindparam("ids", type_=ARRAY(BigInteger)))
DELETE_JOBS = delete(Job).where(HAS_LISTED_ID).execution_options(dml_strategy="core_only")
POSTPONE_JOBS = update(Job).where(HAS_LISTED_ID).values(run_at=bindparam("next_run_at"))


class ClaimedJob(NamedTuple):
    id: int
    name: str
    payload: dict[str, Any]
    attempt_count: int


@dataclass(frozen=True)
class JobQueue:
    """Needs a connection that no handler can hold, or a lease ends while its renewal waits."""

    session_factory: SessionFactory

    async def claim_jobs(self, names: Sequence[str], now: datetime) -> list[ClaimedJob]:
        parameters = {"now": now, "names": names, "lease_end": now + LEASE_DURATION}
        rows = await execute_autocommit(self.session_factory(), CLAIM_DUE_JOBS, parameters)
        return [ClaimedJob(*row) for row in rows]

    async def postpone_jobs(self, job_ids: Sequence[int], run_at: datetime) -> None:
        if job_ids:
            parameters = {"ids": job_ids, "next_run_at": run_at}
            await execute_autocommit(self.session_factory(), POSTPONE_JOBS, parameters)

    async def delete_jobs(self, job_ids: Sequence[int]) -> None:
        if job_ids:
            await execute_autocommit(self.session_factory(), DELETE_JOBS, {"ids": job_ids})
