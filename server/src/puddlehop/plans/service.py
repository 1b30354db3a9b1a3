"""Creating, changing and deleting a plan, and ending a membership."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Select, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.errors import InvalidFieldError
from puddlehop.events import PlanChanged, publish_event
from puddlehop.plans.access import build_plan_member_condition, lock_owned_plan, lock_plan
from puddlehop.plans.invite_codes import generate_invite_code
from puddlehop.plans.models import Plan, PlanItem, PlanMember
from puddlehop.plans.schemas import NewPlan, PlanChanges
from puddlehop.rate_limits.service import RateLimit

NEW_PLAN_LIMIT = RateLimit("creating plans", 100, timedelta(days=1), "too_many_plans")


async def create_plan(
    database: AsyncSession, owner_id: UUID, new_plan: NewPlan, now: datetime
) -> Plan:
    await NEW_PLAN_LIMIT.consume(database, owner_id, now)
    plan = Plan(
        **dict(new_plan), owner_id=owner_id, invite_code=generate_invite_code(), created_at=now
    )
    database.add(plan)
    await database.flush()
    database.add(PlanMember(plan_id=plan.id, user_id=owner_id))
    return plan


async def update_plan(
    database: AsyncSession, user_id: UUID, plan_id: UUID, changes: PlanChanges
) -> Plan:
    plan = await lock_owned_plan(database, user_id, plan_id)
    for column, value in changes.model_dump(exclude_unset=True).items():
        setattr(plan, column, value)
    await publish_event(database, PlanChanged(plan_id=plan.id))
    return plan


async def delete_plan(database: AsyncSession, user_id: UUID, plan_id: UUID) -> None:
    await database.delete(await lock_owned_plan(database, user_id, plan_id))
    await publish_event(database, PlanChanged(plan_id=plan_id))


async def reset_invite_code(database: AsyncSession, user_id: UUID, plan_id: UUID) -> Plan:
    plan = await lock_owned_plan(database, user_id, plan_id)
    plan.invite_code = generate_invite_code()
    await publish_event(database, PlanChanged(plan_id=plan.id))
    return plan


async def remove_member(
    database: AsyncSession, user_id: UUID, plan_id: UUID, member_id: UUID
) -> Plan:
    """Remove `member_id`, and reset the invite code so that they cannot return through it."""
    plan = await reset_invite_code(database, user_id, plan_id)
    if member_id == user_id:
        raise InvalidFieldError("memberId", "must not be the owner, who leaves the plan instead")
    await database.execute(delete(PlanMember).filter_by(plan_id=plan_id, user_id=member_id))
    return plan


async def end_membership(database: AsyncSession, plan: Plan, user_id: UUID) -> None:
    """Remove `user_id` from the locked `plan`. An owner passes it on; a last member deletes it."""
    await database.execute(delete(PlanMember).filter_by(plan_id=plan.id, user_id=user_id))
    if plan.owner_id == user_id:
        successor_id = await database.scalar(
            select(PlanMember.user_id)
            .filter_by(plan_id=plan.id)
            .order_by(PlanMember.sequence_number)
            .limit(1)
        )
        if successor_id is None:
            await database.delete(plan)
        else:
            plan.owner_id = successor_id
    await publish_event(database, PlanChanged(plan_id=plan.id))


async def leave_plan(database: AsyncSession, user_id: UUID, plan_id: UUID) -> None:
    await end_membership(database, await lock_plan(database, user_id, plan_id), user_id)


def select_owned_plan_ids(user_id: UUID, is_shared: bool) -> Select[UUID]:
    has_other_member = exists().where(PlanMember.plan_id == Plan.id, PlanMember.user_id != user_id)
    return select(Plan.id).where(Plan.owner_id == user_id, has_other_member == is_shared)


async def withdraw_from_all_plans(database: AsyncSession, user_id: UUID) -> None:
    """Prepare the deletion of `user_id`, whose proposals stay without their comments."""
    plans = await database.scalars(
        select(Plan)
        .where(build_plan_member_condition(user_id))
        .order_by(Plan.id)
        .with_for_update(key_share=True)
    )
    for plan in plans.all():
        await end_membership(database, plan, user_id)
    await database.execute(update(PlanItem).filter_by(author_id=user_id).values(comment=None))
