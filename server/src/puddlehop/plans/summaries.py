"""Plans as the list shows them."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Integer, case, cast, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.accounts.users import build_public_user
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_photo_url
from puddlehop.pagination import PAGE_SIZE, Page, decode_cursor, split_page
from puddlehop.plans.access import build_plan_member_condition
from puddlehop.plans.models import Plan, PlanItem, PlanMember
from puddlehop.plans.schemas import PlanMemberProfile, PlanRole, PlanSummary
from puddlehop.schemas import CalendarDate, RequestModel

# More days than lie between any two valid dates.
UNDATED_RANK = 1_000_000

COVER_PHOTO_ID = (
    select(Activity.photo_ids[1])
    .join(PlanItem, PlanItem.activity_id == Activity.id)
    .where(PlanItem.plan_id == Plan.id, Activity.status == ActivityStatus.PUBLISHED)
    .order_by(PlanItem.sequence_number)
    .limit(1)
    .label("cover_photo_id")
)
ITEM_COUNT = select(func.count()).where(PlanItem.plan_id == Plan.id).label("item_count")


class PlanPosition(RequestModel):
    today: CalendarDate
    rank: int = Field(ge=0, le=2 * UNDATED_RANK)
    id: UUID


def build_date_rank(today: date) -> ColumnElement[int]:
    """Rank upcoming plans from the soonest, then undated ones, then past ones from the latest."""
    day_count = cast(Plan.date - today, Integer)
    return case(
        (Plan.date >= today, day_count),
        (Plan.date < today, UNDATED_RANK - day_count),
        else_=UNDATED_RANK,
    )


async def load_members(
    database: AsyncSession, plan_ids: Sequence[UUID], public_url: str
) -> dict[UUID, list[PlanMemberProfile]]:
    rows = await database.execute(
        select(Plan.id, Plan.owner_id, User)
        .join(PlanMember, PlanMember.plan_id == Plan.id)
        .join(User, User.id == PlanMember.user_id)
        .where(Plan.id.in_(plan_ids))
        .order_by(PlanMember.sequence_number)
    )
    members = defaultdict(list)
    for plan_id, owner_id, user in rows:
        role = PlanRole.OWNER if user.id == owner_id else PlanRole.MEMBER
        profile = PlanMemberProfile(**dict(build_public_user(user, public_url)), role=role)
        members[plan_id].append(profile)
    return members


async def load_plan_summaries(
    database: AsyncSession, plan_ids: Sequence[UUID], public_url: str, cover_size: PhotoSize
) -> list[PlanSummary]:
    members = await load_members(database, plan_ids, public_url)
    query = select(Plan, COVER_PHOTO_ID, ITEM_COUNT).where(Plan.id.in_(plan_ids))
    summaries = {
        plan.id: PlanSummary(
            id=plan.id,
            owner_id=plan.owner_id,
            title=plan.title,
            date=plan.date,
            cover_photo_url=photo_id and build_photo_url(public_url, photo_id, cover_size),
            members=members[plan.id],
            item_count=item_count,
        )
        for plan, photo_id, item_count in await database.execute(query)
    }
    return [summaries[plan_id] for plan_id in plan_ids if plan_id in summaries]


async def list_plans(
    database: AsyncSession, user_id: UUID, today: date, cursor: str | None, public_url: str
) -> Page[PlanSummary]:
    position = decode_cursor(cursor, PlanPosition) if cursor else None
    today = position.today if position else today
    rank = build_date_rank(today).label("rank")
    query = (
        select(Plan.id, rank)
        .where(build_plan_member_condition(user_id))
        .order_by(rank, Plan.id)
        .limit(PAGE_SIZE + 1)
    )
    if position:
        query = query.where(tuple_(rank, Plan.id) > (position.rank, position.id))
    rows, next_cursor = split_page(
        (await database.execute(query)).all(),
        lambda row: PlanPosition(today=today, rank=row.rank, id=row.id),
    )
    plan_ids = [row.id for row in rows]
    summaries = await load_plan_summaries(database, plan_ids, public_url, PhotoSize.CARD)
    return Page(items=summaries, next_cursor=next_cursor)
