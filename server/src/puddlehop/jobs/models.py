from datetime import datetime
from typing import Any

from sqlalchemy import BigInteger, Identity, event, insert
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, Session, mapped_column

from puddlehop.database import Base, get_table


class Job(Base):
    """Work that is still to be done. The row is deleted when its handler succeeds."""

    __tablename__ = "jobs"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    name: Mapped[str]
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    run_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int] = mapped_column(default=0)


INSERT_JOBS = insert(get_table(Job))


@event.listens_for(Session, "before_flush")
def insert_new_jobs(session: Session, *_arguments: object) -> None:
    """Write jobs with a plain INSERT. The ORM's takes twice the CPU time to fetch unused ids."""
    jobs = [instance for instance in session.new if isinstance(instance, Job)]
    if jobs:
        rows = [{"name": job.name, "payload": job.payload, "run_at": job.run_at} for job in jobs]
        session.connection().execute(INSERT_JOBS, rows)
    for job in jobs:
        session.expunge(job)
