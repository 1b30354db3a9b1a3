"""Looking up an invite, and joining through it."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.blocks.conditions import build_block_condition
from puddlehop.events import PlanChanged, publish_event
from puddlehop.plans.access import build_plan_member_condition
from puddlehop.plans.errors import InviteNotFoundError, MemberLimitError
from puddlehop.plans.invite_codes import normalize_invite_code
from puddlehop.plans.models import Plan, PlanMember
from puddlehop.plans.schemas import InvitePreview
from puddlehop.rate_limits.service import RateLimit

MAX_MEMBER_COUNT = 50
FAILED_ATTEMPT_LIMIT = RateLimit(
    "unknown invite codes", 20, timedelta(hours=1), "too_many_invite_attempts"
)


async def get_invited_plan(
    database: AsyncSession, invite_text: str, caller: UUID | str, now: datetime
) -> Plan:
    """Return the plan of an invite. `caller` is a user's id, or a guest's IP address."""
    query = select(Plan).where(Plan.invite_code == normalize_invite_code(invite_text))
    if isinstance(caller, UUID):
        query = query.where(~build_block_condition(caller, Plan.owner_id))

    # Counted before the lookup, so that a caller at the limit is refused a correct code too.
    attempt = await database.begin_nested()
    await FAILED_ATTEMPT_LIMIT.consume(database, caller, now)
    plan = await database.scalar(query)
    if plan is None:
        await database.commit()
        raise InviteNotFoundError
    await attempt.rollback()
    return plan


async def preview_invite(
    database: AsyncSession, invite_text: str, caller: UUID | str, now: datetime
) -> InvitePreview:
    plan = await get_invited_plan(database, invite_text, caller, now)
    joined_plan_id = None
    if isinstance(caller, UUID):
        joined_plan_id = await database.scalar(
            select(Plan.id).where(Plan.id == plan.id, build_plan_member_condition(caller))
        )
    return InvitePreview(title=plan.title, plan_id=joined_plan_id)


async def join_plan(database: AsyncSession, user_id: UUID, invite_text: str, now: datetime) -> Plan:
    invited_plan = await get_invited_plan(database, invite_text, user_id, now)
    # Matches nothing if the code is reset while this waits for the lock.
    plan = await database.scalar(
        select(Plan).filter_by(invite_code=invited_plan.invite_code).with_for_update(key_share=True)
    )
    if plan is None:
        raise InviteNotFoundError
    member_ids = set(await database.scalars(select(PlanMember.user_id).filter_by(plan_id=plan.id)))
    if user_id in member_ids:
        return plan
    if len(member_ids) >= MAX_MEMBER_COUNT:
        raise MemberLimitError(f"a plan has at most {MAX_MEMBER_COUNT} members")
    database.add(PlanMember(plan_id=plan.id, user_id=user_id))
    await publish_event(database, PlanChanged(plan_id=plan.id))
    return plan
