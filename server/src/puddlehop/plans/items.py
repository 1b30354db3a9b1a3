"""Adding and removing proposals."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.models import ActivitySession
from puddlehop.activities.service import get_published_activity
from puddlehop.errors import ForbiddenError, InvalidFieldError
from puddlehop.events import PlanChanged, publish_event
from puddlehop.plans.access import can_remove_content, get_plan_item, lock_plan
from puddlehop.plans.announcements import announce_post
from puddlehop.plans.errors import PlanItemLimitError
from puddlehop.plans.models import Plan, PlanItem
from puddlehop.plans.schemas import NewPlanItem

MAX_ITEM_COUNT = 100


async def check_session(database: AsyncSession, new_item: NewPlanItem, now: datetime) -> None:
    session_id = await database.scalar(
        select(ActivitySession.id)
        .filter_by(id=new_item.session_id, activity_id=new_item.activity_id, cancelled_at=None)
        .where(ActivitySession.starts_at > now)
        .with_for_update(read=True, key_share=True)
    )
    if session_id is None:
        raise InvalidFieldError("sessionId", "must be an upcoming session of activityId")


async def add_item(
    database: AsyncSession, plan: Plan, author: User, new_item: NewPlanItem, now: datetime
) -> PlanItem:
    """Add a proposal to the locked `plan`, or return the one for the same activity and session."""
    activity = await get_published_activity(database, new_item.activity_id)
    if new_item.session_id is not None:
        await check_session(database, new_item, now)
    items = (await database.scalars(select(PlanItem).filter_by(plan_id=plan.id))).all()
    for item in items:
        if (item.activity_id, item.session_id) == (activity.id, new_item.session_id):
            return item
    if len(items) >= MAX_ITEM_COUNT:
        raise PlanItemLimitError(f"a plan has at most {MAX_ITEM_COUNT} proposals")

    item = PlanItem(
        plan_id=plan.id,
        activity_id=activity.id,
        session_id=new_item.session_id,
        author_id=author.id,
        comment=new_item.comment or None,
        created_at=now,
    )
    database.add(item)
    await database.flush()
    push_body = f"{author.public_name} suggested {activity.title}"
    await announce_post(database, plan, author, push_body, now)
    return item


async def remove_item(database: AsyncSession, user_id: UUID, plan_id: UUID, item_id: UUID) -> None:
    plan = await lock_plan(database, user_id, plan_id)
    item = await get_plan_item(database, plan, item_id)
    if not can_remove_content(plan, user_id, item.author_id):
        raise ForbiddenError(f"only its author or the plan's owner may remove item_id={item_id}")
    await database.delete(item)
    await publish_event(database, PlanChanged(plan_id=plan_id))
