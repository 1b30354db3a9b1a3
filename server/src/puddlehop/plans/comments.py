from datetime import datetime
from uuid import UUID, uuid4, uuid5

from pydantic import Field
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.accounts.users import build_public_user
from puddlehop.blocks.conditions import build_block_condition
from puddlehop.errors import ForbiddenError
from puddlehop.events import PlanChanged, publish_event
from puddlehop.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from puddlehop.plans.access import can_remove_content, lock_plan
from puddlehop.plans.announcements import announce_post
from puddlehop.plans.models import Plan, PlanComment
from puddlehop.plans.schemas import PlanCommentDetail
from puddlehop.schemas import RequestModel


class CommentPosition(RequestModel):
    sequence_number: int = Field(ge=0, lt=2**63)


def build_visible_condition(plan: Plan, viewer_id: UUID) -> ColumnElement[bool]:
    is_blocked = build_block_condition(viewer_id, PlanComment.author_id)
    return (PlanComment.plan_id == plan.id) & ~is_blocked


def build_comment_detail(
    plan: Plan, comment: PlanComment, author: User, viewer_id: UUID, public_url: str
) -> PlanCommentDetail:
    return PlanCommentDetail(
        id=comment.id,
        author=build_public_user(author, public_url),
        text=comment.text,
        created_at=comment.created_at,
        can_delete=can_remove_content(plan, viewer_id, author.id),
    )


async def add_comment(
    database: AsyncSession,
    plan: Plan,
    author: User,
    text: str,
    now: datetime,
    client_request_id: UUID | None = None,
) -> PlanComment:
    """Add a comment to the locked `plan`, or return the one that `client_request_id` added."""
    comment_id = uuid5(plan.id, f"{author.id}/{client_request_id or uuid4()}")
    if existing_comment := await database.get(PlanComment, comment_id):
        return existing_comment
    comment = PlanComment(
        id=comment_id, plan_id=plan.id, author_id=author.id, text=text, created_at=now
    )
    database.add(comment)
    await database.flush()
    await announce_post(database, plan, author, f"{author.public_name}: {text}", now)
    return comment


async def delete_comment(
    database: AsyncSession, user_id: UUID, plan_id: UUID, comment_id: UUID
) -> None:
    plan = await lock_plan(database, user_id, plan_id)
    comment = await database.scalar(select(PlanComment).filter_by(id=comment_id, plan_id=plan_id))
    if comment is None:
        return
    if not can_remove_content(plan, user_id, comment.author_id):
        raise ForbiddenError(f"only its author or the owner may delete comment_id={comment_id}")
    await database.delete(comment)
    await publish_event(database, PlanChanged(plan_id=plan_id))


async def count_comments(database: AsyncSession, plan: Plan, viewer_id: UUID) -> int:
    query = select(func.count(PlanComment.id)).where(build_visible_condition(plan, viewer_id))
    return (await database.scalars(query)).one()


async def list_comments(
    database: AsyncSession, plan: Plan, viewer_id: UUID, cursor: str | None, public_url: str
) -> Page[PlanCommentDetail]:
    query = (
        select(PlanComment, User)
        .join(User, User.id == PlanComment.author_id)
        .where(build_visible_condition(plan, viewer_id))
        .order_by(PlanComment.sequence_number.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        position = decode_cursor(cursor, CommentPosition)
        query = query.where(PlanComment.sequence_number < position.sequence_number)
    rows, next_cursor = split_page(
        (await database.execute(query)).all(),
        lambda row: CommentPosition(sequence_number=row.PlanComment.sequence_number),
    )
    comments = [
        build_comment_detail(plan, comment, author, viewer_id, public_url)
        for comment, author in rows
    ]
    return Page(items=comments, next_cursor=next_cursor)
