"""The open cases, each with what an editor needs to decide it."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.accounts.users import build_public_user
from puddlehop.activities.models import Activity
from puddlehop.ideas.models import Idea
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url
from puddlehop.messaging.models import Message
from puddlehop.moderation.models import ModerationCase, Report, ReportedVersion
from puddlehop.moderation.schemas import (
    EarlierVersion,
    ModeratedUser,
    QueueItem,
    QueuePage,
    ReportedContent,
    ReportReason,
)
from puddlehop.posts.models import Visibility
from puddlehop.providers.models import Provider
from puddlehop.reviews.models import Review
from puddlehop.time_paging import fetch_newest_page

MAX_REASON_COUNT = 10
OPEN_CASES = select(ModerationCase).where(ModerationCase.resolved_at.is_(None))

RowT = TypeVar("RowT", Review, Idea, Message, Activity, Provider, User)


@dataclass(frozen=True)
class CaseRows:
    """The targets of a page of cases, and the rows that those refer to, by id."""

    posts: dict[UUID | None, Review | Idea]
    messages: dict[UUID | None, Message]
    activities: dict[UUID | None, Activity]
    providers: dict[UUID | None, Provider]
    users: dict[UUID | None, User]
    versions_by_case_id: dict[UUID, list[ReportedVersion]]


async def load_by_id(
    database: AsyncSession, model: type[RowT], row_ids: Iterable[UUID | None]
) -> dict[UUID | None, RowT]:
    rows = await database.scalars(select(model).where(model.id.in_(set(row_ids))))
    return {row.id: row for row in rows}


async def load_versions(
    database: AsyncSession, cases: Sequence[ModerationCase]
) -> dict[UUID, list[ReportedVersion]]:
    versions_by_case_id = defaultdict(list)
    for version in await database.scalars(
        select(ReportedVersion)
        .where(ReportedVersion.case_id.in_([case.id for case in cases]))
        .order_by(ReportedVersion.created_at)
    ):
        versions_by_case_id[version.case_id].append(version)
    return versions_by_case_id


async def load_case_rows(database: AsyncSession, cases: Sequence[ModerationCase]) -> CaseRows:
    posts: dict[UUID | None, Review | Idea] = {
        **await load_by_id(database, Review, [case.review_id for case in cases]),
        **await load_by_id(database, Idea, [case.idea_id for case in cases]),
    }
    messages = await load_by_id(database, Message, [case.message_id for case in cases])
    activity_ids = [case.activity_id for case in cases]
    activity_ids += [post.activity_id for post in posts.values()]
    activity_ids += [message.activity_id for message in messages.values()]
    activities = await load_by_id(database, Activity, activity_ids)
    provider_ids = [activity.provider_id for activity in activities.values()]
    providers = await load_by_id(database, Provider, provider_ids)
    user_ids = [case.user_id for case in cases]
    user_ids += [post.user_id for post in posts.values()]
    user_ids += [message.sender_id for message in messages.values()]
    user_ids += [provider.owner_id for provider in providers.values()]
    users = await load_by_id(database, User, user_ids)
    versions_by_case_id = await load_versions(database, cases)
    return CaseRows(posts, messages, activities, providers, users, versions_by_case_id)


def build_moderated_user(user: User, public_url: str) -> ModeratedUser:
    return ModeratedUser(
        **dict(build_public_user(user, public_url)), is_suspended=user.suspended_at is not None
    )


def build_photo_urls(photo_ids: list[UUID], public_url: str) -> list[str]:
    return [build_photo_url(public_url, photo_id, PhotoSize.FULL) for photo_id in photo_ids]


def build_content(case: ModerationCase, rows: CaseRows, public_url: str) -> ReportedContent:
    content = ReportedContent(author=None)
    author_id, activity = case.user_id, rows.activities.get(case.activity_id)
    photo_ids: list[UUID] = []
    versions = rows.versions_by_case_id[case.id]
    if case.plan_comment_id:
        # There is none if the case was decided or deleted after the page was read.
        content.text = versions[0].text if versions else ""
    elif activity:
        author_id, photo_ids = rows.providers[activity.provider_id].owner_id, activity.photo_ids
        content.text = activity.description
    elif message := rows.messages.get(case.message_id):
        author_id, activity = message.sender_id, rows.activities.get(message.activity_id)
        content.text = message.text
    elif post := rows.posts.get(case.target_id):
        author_id, photo_ids = post.user_id, post.photo_ids
        activity = rows.activities.get(post.activity_id)
        content.text, content.edited_at = post.text, post.edited_at
        content.rating = post.rating if isinstance(post, Review) else None
        content.is_hidden = post.visibility is Visibility.HIDDEN
        content.is_deleted = post.deleted_at is not None
        content.earlier_versions = [
            EarlierVersion(
                text=version.text, photo_urls=build_photo_urls(version.photo_ids, public_url)
            )
            for version in versions
            if (version.text, version.photo_ids) != (post.text, post.photo_ids)
        ]

    if author := rows.users.get(author_id):
        content.author = build_moderated_user(author, public_url)
    if activity:
        content.activity_id, content.activity_title = activity.id, activity.title
    content.photo_urls = build_photo_urls(photo_ids, public_url)
    return content


async def load_reasons(
    database: AsyncSession, cases: Sequence[ModerationCase]
) -> dict[UUID, list[ReportReason]]:
    rows = await database.execute(
        select(Report.case_id, Report.reason, func.count())
        .where(Report.case_id.in_([case.id for case in cases]))
        .group_by(Report.case_id, Report.reason)
        .order_by(func.count().desc(), Report.reason)
    )
    reasons = defaultdict(list)
    for case_id, reason, count in rows:
        reasons[case_id].append(ReportReason(reason=reason, count=count))
    return reasons


async def list_open_cases(database: AsyncSession, cursor: str | None, public_url: str) -> QueuePage:
    sort_columns = (ModerationCase.last_reported_at, ModerationCase.id)
    cases, next_cursor = await fetch_newest_page(database, OPEN_CASES, sort_columns, cursor)
    rows = await load_case_rows(database, cases)
    reasons = await load_reasons(database, cases)
    return QueuePage(
        items=[
            QueueItem(
                id=case.id,
                target_type=case.target_type,
                target_id=case.target_id,
                content=build_content(case, rows, public_url),
                report_count=sum(reason.count for reason in reasons[case.id]),
                reasons=reasons[case.id][:MAX_REASON_COUNT],
                last_reported_at=case.last_reported_at,
            )
            for case in cases
        ],
        next_cursor=next_cursor,
        open_count=await database.scalar(select(func.count()).select_from(OPEN_CASES.subquery())),
    )
