from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.events import VotesChanged, publish_event
from puddlehop.plans.access import build_plan_member_condition, get_plan_item, lock_plan
from puddlehop.plans.errors import PlanItemNotFoundError
from puddlehop.plans.models import Plan, PlanItem, PlanVote


async def cast_vote(database: AsyncSession, user_id: UUID, item_id: UUID, voted: bool) -> UUID:
    """Set or clear the user's vote for a proposal, and return the id of its plan."""
    plan_id = await database.scalar(
        select(Plan.id)
        .join(PlanItem)
        .where(PlanItem.id == item_id, build_plan_member_condition(user_id))
    )
    if plan_id is None:
        raise PlanItemNotFoundError(item_id)
    item = await get_plan_item(database, await lock_plan(database, user_id, plan_id), item_id)
    vote = {"item_id": item.id, "user_id": user_id, "plan_id": plan_id}
    await database.execute(
        insert(PlanVote).values(vote).on_conflict_do_nothing()
        if voted
        else delete(PlanVote).filter_by(**vote)
    )
    await publish_event(database, VotesChanged(plan_id=plan_id, plan_item_id=item.id))
    return plan_id


async def load_votes(database: AsyncSession, plan_id: UUID) -> dict[UUID, list[UUID]]:
    """Return the voters' ids by proposal, for every proposal of the plan."""
    rows = await database.execute(
        select(PlanItem.id, PlanVote.user_id)
        .outerjoin(PlanVote)
        .where(PlanItem.plan_id == plan_id)
        .order_by(PlanVote.sequence_number)
    )
    votes: dict[UUID, list[UUID]] = {}
    for item_id, voter_id in rows:
        voter_ids = votes.setdefault(item_id, [])
        if voter_id is not None:
            voter_ids.append(voter_id)
    return votes


def find_top_item_id(votes: Mapping[UUID, Sequence[UUID]]) -> UUID | None:
    """Return the proposal that has more votes than any other; None for a tie or a single one."""
    ranked_ids = sorted(votes, key=lambda item_id: len(votes[item_id]), reverse=True)
    if len(ranked_ids) < 2 or len(votes[ranked_ids[0]]) == len(votes[ranked_ids[1]]):
        return None
    return ranked_ids[0]
