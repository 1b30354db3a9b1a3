"""Reading ideas."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    and_,
    false,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from puddlehop.accounts.models import User
from puddlehop.activities.cards import CardContext, load_activity_cards
from puddlehop.activities.schemas import ActivityCard
from puddlehop.geo.models import City
from puddlehop.ideas.models import Idea, IdeaAudience
from puddlehop.ideas.schemas import IdeaDetail, OwnIdeaPage
from puddlehop.pagination import Page
from puddlehop.plans.models import PlanMember
from puddlehop.posts.views import (
    build_own_filter,
    build_post_detail,
    build_visible_filter,
    load_public_users,
)
from puddlehop.time_paging import fetch_newest_page, limit_to_page

SORT_COLUMNS = (Idea.created_at, Idea.id)


def build_co_member_filter(viewer: User | None) -> ColumnElement[bool]:
    """Match the ideas for plan members whose audience includes `viewer`."""
    if viewer is None:
        return false()
    membership = aliased(PlanMember)
    co_member_ids = (
        select(PlanMember.user_id)
        .join(membership, membership.plan_id == PlanMember.plan_id)
        .where(membership.user_id == viewer.id)
        .union(select(literal(viewer.id)))
    )
    return and_(Idea.audience == IdeaAudience.PLAN_MEMBERS, Idea.user_id.in_(co_member_ids))


async def load_idea_details(
    database: AsyncSession, ideas: Sequence[Idea], context: CardContext
) -> list[IdeaDetail]:
    authors = await load_public_users(
        database, [idea.user_id for idea in ideas], context.public_url
    )
    cities = await database.scalars(
        select(City).where(City.id.in_({idea.city_id for idea in ideas}))
    )
    city_labels: dict[int | None, str] = {city.id: city.label for city in cities}
    activity_ids = [idea.activity_id for idea in ideas if idea.activity_id]
    cards: dict[UUID | None, ActivityCard] = {
        card.id: card for card in await load_activity_cards(database, activity_ids, context)
    }
    return [
        IdeaDetail(
            **dict(build_post_detail(idea, authors, context.public_url)),
            audience=idea.audience,
            city_label=city_labels.get(idea.city_id),
            activity=cards.get(idea.activity_id),
        )
        for idea in ideas
    ]


async def load_idea_detail(database: AsyncSession, idea: Idea, context: CardContext) -> IdeaDetail:
    [detail] = await load_idea_details(database, [idea], context)
    return detail


async def list_feed(
    database: AsyncSession,
    viewer: User | None,
    city_ids: list[int],
    cursor: str | None,
    context: CardContext,
) -> Page[IdeaDetail]:
    # One page from each city and one from the co-members, so that the cost is bounded both
    # where ideas are dense and where there are none.
    page_ids = limit_to_page(
        select(Idea.id).where(build_visible_filter(Idea, viewer)), SORT_COLUMNS, cursor
    )
    cities = func.unnest(literal(city_ids, ARRAY(Integer))).table_valued("id").render_derived()
    city_page = page_ids.where(Idea.city_id == cities.c.id).correlate(cities).lateral()
    candidate_ids = union_all(
        select(city_page.c.id).select_from(cities.join(city_page, true())),
        page_ids.where(build_co_member_filter(viewer)).correlate(None),
    )
    query = select(Idea).where(Idea.id.in_(candidate_ids))
    ideas, next_cursor = await fetch_newest_page(database, query, SORT_COLUMNS, cursor)
    return Page(items=await load_idea_details(database, ideas, context), next_cursor=next_cursor)


async def list_own_ideas(
    database: AsyncSession, user: User, cursor: str | None, context: CardContext
) -> OwnIdeaPage:
    is_own = build_own_filter(Idea, user.id)
    ideas, next_cursor = await fetch_newest_page(
        database, select(Idea).where(is_own), SORT_COLUMNS, cursor
    )
    return OwnIdeaPage(
        items=await load_idea_details(database, ideas, context),
        next_cursor=next_cursor,
        idea_count=await database.scalar(select(func.count()).where(is_own)),
    )
