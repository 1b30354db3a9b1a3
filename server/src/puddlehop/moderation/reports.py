"""Filing reports, and hiding a post that enough accounts have reported."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.locking import lock_user
from puddlehop.accounts.models import User
from puddlehop.errors import ForbiddenError, NotFoundError
from puddlehop.ideas.models import Idea
from puddlehop.moderation import targets
from puddlehop.moderation.models import (
    IS_OPEN,
    ModerationCase,
    Report,
    ReportedVersion,
    ReportTargetType,
)
from puddlehop.moderation.schemas import NewReport
from puddlehop.plans.models import PlanComment
from puddlehop.posts.models import Post, Visibility
from puddlehop.rate_limits.service import RateLimit
from puddlehop.reviews.models import Review

REPORTER_COUNT_TO_HIDE = 3
REPORT_LIMIT = RateLimit("reports", 50, timedelta(days=1), "too_many_reports")


class ReportTargetNotFoundError(NotFoundError):
    code = "report_target_not_found"


class OwnContentError(ForbiddenError):
    code = "own_content"


async def has_reported(database: AsyncSession, reporter: User, target: targets.Target) -> bool:
    """Whether `reporter` has an open report, or one about a post that was kept as it is now."""
    is_relevant = and_(ModerationCase.target_id == target.id, ModerationCase.resolved_at.is_(None))
    if isinstance(target, Post):
        is_kept = and_(
            targets.CASE_COLUMNS[type(target)] == target.id,
            ModerationCase.resolved_at >= (target.edited_at or target.created_at),
        )
        is_relevant = or_(is_relevant, is_kept)
    has_report = exists().where(
        Report.case_id == ModerationCase.id, Report.reporter_id == reporter.id, is_relevant
    )
    return bool(await database.scalar(select(has_report)))


async def open_case(
    database: AsyncSession, target_type: ReportTargetType, target: targets.Target, now: datetime
) -> UUID:
    """Return the id of the open case about `target`, locked, and create it if there is none."""
    if isinstance(target, Review):
        target_type = ReportTargetType(target.kind)
    target_keys = {targets.CASE_COLUMNS[type(target)]: target.id}
    if isinstance(target, PlanComment):
        target_keys[ModerationCase.user_id] = target.author_id
    case_ids = await database.scalars(
        insert(ModerationCase)
        .values(target_keys)
        .values(target_type=target_type, last_reported_at=now)
        .on_conflict_do_update(
            index_elements=[ModerationCase.target_id],
            index_where=IS_OPEN,
            set_={"last_reported_at": now},
        )
        .returning(ModerationCase.id)
    )
    return case_ids.one()


async def save_version(
    database: AsyncSession, case_id: UUID, target: Review | Idea | PlanComment, now: datetime
) -> None:
    """Copy the content of `target`, so that an edit or deletion cannot hide it from editors."""
    columns = {
        "case_id": case_id,
        "author_id": await targets.get_author_id(database, target),
        "text": target.text,
        "photo_ids": target.photo_ids if isinstance(target, Post) else [],
    }
    if await database.scalar(select(ReportedVersion.id).filter_by(**columns)) is None:
        database.add(ReportedVersion(**columns, created_at=now))


async def file_report(
    database: AsyncSession, reporter: User, request: NewReport, now: datetime
) -> None:
    await lock_user(database, reporter.id)
    target = await targets.lock_target(database, request.target_type, request.target_id)
    target_name = f"{request.target_type}_id={request.target_id}"
    if target is None or not await targets.can_see_target(database, reporter, target):
        raise ReportTargetNotFoundError(f"{target_name} does not exist or is not visible")
    if await targets.get_author_id(database, target) == reporter.id:
        raise OwnContentError(f"{target_name} belongs to the reporter")
    if await has_reported(database, reporter, target):
        return

    await REPORT_LIMIT.consume(database, reporter.id, now)
    case_id = await open_case(database, request.target_type, target, now)
    database.add(
        Report(case_id=case_id, reporter_id=reporter.id, reason=request.reason, created_at=now)
    )
    if isinstance(target, Post | PlanComment):
        await save_version(database, case_id, target, now)
    if isinstance(target, Post):
        target.has_open_reports = True
        reporter_counts = await database.scalars(
            select(func.count(Report.reporter_id)).where(Report.case_id == case_id)
        )
        if reporter_counts.one() >= REPORTER_COUNT_TO_HIDE:
            await targets.set_visibility(database, target, Visibility.HIDDEN)
