"""Who may read and change a plan. To anyone but a member, a plan does not exist."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.errors import ForbiddenError
from puddlehop.plans.errors import PlanItemNotFoundError, PlanNotFoundError
from puddlehop.plans.models import Plan, PlanItem, PlanMember


def build_plan_member_condition(user_id: UUID) -> ColumnElement[bool]:
    return exists().where(PlanMember.plan_id == Plan.id, PlanMember.user_id == user_id)


async def get_plan(database: AsyncSession, user_id: UUID, plan_id: UUID) -> Plan:
    plan = await database.scalar(
        select(Plan).where(Plan.id == plan_id, build_plan_member_condition(user_id))
    )
    if plan is None:
        raise PlanNotFoundError(plan_id)
    return plan


async def lock_plan(database: AsyncSession, user_id: UUID, plan_id: UUID) -> Plan:
    """Return the plan for a change. Changes to one plan run one at a time, so its limits hold."""
    await database.execute(
        select(Plan.id).where(Plan.id == plan_id).with_for_update(key_share=True)
    )
    # A second statement, because only that sees a removal that committed during the wait.
    return await get_plan(database, user_id, plan_id)


async def lock_owned_plan(database: AsyncSession, user_id: UUID, plan_id: UUID) -> Plan:
    plan = await lock_plan(database, user_id, plan_id)
    if plan.owner_id != user_id:
        raise ForbiddenError(f"only the owner of plan_id={plan_id} may do this")
    return plan


async def get_plan_item(database: AsyncSession, plan: Plan, item_id: UUID) -> PlanItem:
    item = await database.scalar(select(PlanItem).filter_by(id=item_id, plan_id=plan.id))
    if item is None:
        raise PlanItemNotFoundError(item_id)
    return item


def can_remove_content(plan: Plan, user_id: UUID, author_id: UUID | None) -> bool:
    """Tell whether `user_id` may remove a proposal or comment by `author_id`."""
    return user_id in (author_id, plan.owner_id)
