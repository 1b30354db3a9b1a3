"""A plan as its screen shows it to one member."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext, load_activity_cards
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.sessions import build_session_summary
from puddlehop.blocks.conditions import build_block_condition
from puddlehop.media.images import PhotoSize
from puddlehop.plans.access import can_remove_content
from puddlehop.plans.booking_shares import load_booking_states
from puddlehop.plans.comments import count_comments, list_comments
from puddlehop.plans.errors import PlanNotFoundError
from puddlehop.plans.invite_codes import build_invite_path
from puddlehop.plans.models import Plan, PlanItem
from puddlehop.plans.schemas import PlanDetail, PlanItemDetail
from puddlehop.plans.summaries import load_plan_summaries
from puddlehop.plans.votes import find_top_item_id, load_votes

LATEST_COMMENT_COUNT = 3


async def load_item_details(
    database: AsyncSession, plan: Plan, viewer_id: UUID, context: CardContext
) -> list[PlanItemDetail]:
    is_author_blocked = build_block_condition(viewer_id, PlanItem.author_id)
    result = await database.execute(
        select(PlanItem, ActivitySession, Activity.time_zone, is_author_blocked)
        .join(Activity, Activity.id == PlanItem.activity_id)
        .outerjoin(ActivitySession, ActivitySession.id == PlanItem.session_id)
        .where(PlanItem.plan_id == plan.id)
        .order_by(PlanItem.sequence_number)
    )
    rows = result.all()
    activity_ids = [row.PlanItem.activity_id for row in rows]
    cards = {card.id: card for card in await load_activity_cards(database, activity_ids, context)}
    votes = await load_votes(database, plan.id)
    bookings = await load_booking_states(database, plan.id, viewer_id)
    return [
        PlanItemDetail(
            id=item.id,
            plan_id=plan.id,
            activity_id=item.activity_id,
            activity=cards.get(item.activity_id),
            session=build_session_summary(session, ZoneInfo(time_zone))
            if session and time_zone and item.activity_id in cards
            else None,
            is_session_cancelled=bool(session and session.cancelled_at),
            author_id=item.author_id,
            comment=None if is_blocked else item.comment,
            votes=votes.get(item.id, []),
            booked_member_ids=bookings.booked_member_ids.get(item.id, []),
            has_booked=item.id in bookings.own_booked_item_ids,
            is_booking_shared=item.id in bookings.own_shared_item_ids,
            can_remove=can_remove_content(plan, viewer_id, item.author_id),
        )
        for item, session, time_zone, is_blocked in rows
    ]


async def load_plan_detail(
    database: AsyncSession, plan: Plan, viewer_id: UUID, context: CardContext
) -> PlanDetail:
    public_url = context.public_url
    summaries = await load_plan_summaries(database, [plan.id], public_url, PhotoSize.FULL)
    if not summaries:
        raise PlanNotFoundError(plan.id)
    items = await load_item_details(database, plan, viewer_id, context)
    comments = await list_comments(database, plan, viewer_id, None, public_url)
    is_owner = plan.owner_id == viewer_id
    return PlanDetail(
        **dict(summaries[0]),
        invite_code=plan.invite_code if is_owner else None,
        invite_url=public_url + build_invite_path(plan.invite_code) if is_owner else None,
        items=items,
        top_item_id=find_top_item_id({item.id: item.votes for item in items}),
        latest_comments=comments.items[:LATEST_COMMENT_COUNT],
        comment_count=await count_comments(database, plan, viewer_id),
    )
