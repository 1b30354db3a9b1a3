from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.blocks.conditions import build_block_condition
from puddlehop.events import PlanChanged, publish_event
from puddlehop.links.paths import LinkKind, build_link_path
from puddlehop.notifications.models import NotificationKind
from puddlehop.notifications.service import notify_user
from puddlehop.plans.models import Plan, PlanMember
from puddlehop.rate_limits.service import RateLimit

# Each post is a push to every other member.
POST_LIMIT = RateLimit(
    "plan proposals and comments", 200, timedelta(hours=1), "too_many_plan_posts"
)


async def announce_post(
    database: AsyncSession, plan: Plan, author: User, push_body: str, now: datetime
) -> None:
    """Tell the plan's open screens and its other members about a new proposal or comment."""
    await POST_LIMIT.consume(database, author.id, now)
    await publish_event(database, PlanChanged(plan_id=plan.id))
    member_ids = await database.scalars(
        select(PlanMember.user_id).where(
            PlanMember.plan_id == plan.id,
            PlanMember.user_id != author.id,
            ~build_block_condition(author.id, PlanMember.user_id),
        )
    )
    path = build_link_path(LinkKind.PLAN, plan.id)
    for member_id in member_ids:
        notify_user(database, member_id, NotificationKind.PLANS, plan.title, push_body, path)
