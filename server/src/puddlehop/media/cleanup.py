"""Daily deletion of the photos that no row has referred to for `UNUSED_PHOTO_RETENTION`."""

import asyncio
from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Column, Exists, delete, exists, func, select, union_all, update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.database import Base
from puddlehop.jobs.definitions import (
    IMMEDIATELY,
    EmptyPayload,
    JobContext,
    RetryLaterError,
    define_job,
)
from puddlehop.jobs.models import Job
from puddlehop.media.images import PhotoSize
from puddlehop.media.models import Photo
from puddlehop.media.service import build_file_name

UNUSED_PHOTO_RETENTION = timedelta(days=7)
PHOTOS_PER_FILE_JOB = 500


class PhotoFilesPayload(BaseModel):
    photo_ids: list[UUID]


def list_photo_columns() -> list[Column[object]]:
    """Find the references to photos by name, so that a new table needs no registration."""
    return [
        column
        for table in Base.metadata.tables.values()
        for column in table.columns
        if column.name.endswith(("photo_id", "photo_ids"))
    ]


def build_is_used_condition() -> Exists:
    used_photos = union_all(
        *(
            select((func.unnest(column) if column.name.endswith("ids") else column).label("id"))
            for column in list_photo_columns()
        )
    ).subquery()
    return exists().where(used_photos.c.id == Photo.id)


async def schedule_photo_cleanup(database: AsyncSession, now: datetime) -> None:
    """Enqueue the cleanup for the next midnight in UTC, unless it is enqueued already."""
    run_at = datetime.combine(now.astimezone(UTC).date() + timedelta(days=1), time.min, UTC)
    is_enqueued = exists().where(Job.name == photo_cleanup_job.name, Job.run_at == run_at)
    if not await database.scalar(select(is_enqueued)):
        photo_cleanup_job.enqueue(database, EmptyPayload(), run_at)


async def expire_user_photos(database: AsyncSession, user_id: UUID) -> None:
    """Have the uploads of `user_id` that are unused after this transaction deleted at once."""
    expired_ids = await database.scalars(
        update(Photo)
        .where(Photo.owner_id == user_id)
        .values(unused_since=IMMEDIATELY)
        .returning(Photo.id)
    )
    if expired_ids.all():
        photo_cleanup_job.enqueue(database, EmptyPayload())


@define_job("delete_unused_photos", EmptyPayload)
async def photo_cleanup_job(context: JobContext, _payload: EmptyPayload) -> None:
    database, now = context.database, context.adapters.clock.now()
    # One run at a time, so that only one schedules a successor. Waiting would hold a connection.
    try_lock = select(func.pg_try_advisory_xact_lock(func.hashtext(Photo.__tablename__)))
    if not await database.scalar(try_lock):
        raise RetryLaterError("another photo cleanup is running")

    is_used = build_is_used_condition()
    is_marked = Photo.unused_since.is_not(None)
    await database.execute(update(Photo).where(is_marked, is_used).values(unused_since=None))
    await database.execute(update(Photo).where(~is_marked, ~is_used).values(unused_since=now))
    result = await database.scalars(
        delete(Photo)
        .where(Photo.unused_since <= now - UNUSED_PHOTO_RETENTION, ~is_used)
        .returning(Photo.id)
    )

    deleted_ids = list(result)
    for start in range(0, len(deleted_ids), PHOTOS_PER_FILE_JOB):
        photo_ids = deleted_ids[start : start + PHOTOS_PER_FILE_JOB]
        photo_files_job.enqueue(database, PhotoFilesPayload(photo_ids=photo_ids))
    await schedule_photo_cleanup(database, now)


@define_job("delete_photo_files", PhotoFilesPayload, max_attempts=None)
async def photo_files_job(context: JobContext, payload: PhotoFilesPayload) -> None:
    for photo_id in payload.photo_ids:
        for size in PhotoSize:
            file_name = build_file_name(photo_id, size)
            await asyncio.to_thread(context.adapters.storage.delete_file, file_name)
