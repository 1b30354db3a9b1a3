"""Writing ideas."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.locking import lock_user
from puddlehop.accounts.models import User
from puddlehop.activities.service import get_published_activity
from puddlehop.errors import InvalidFieldError
from puddlehop.geo.coordinates import Coordinates
from puddlehop.ideas.cities import find_town
from puddlehop.ideas.models import Idea, IdeaAudience
from puddlehop.ideas.schemas import IdeaChanges, NewIdea
from puddlehop.posts import service as posts


async def lock_own_idea(database: AsyncSession, user: User, idea_id: UUID) -> Idea:
    await lock_user(database, user.id)
    idea = await posts.lock_post(database, Idea, Idea.id == idea_id)
    return posts.check_author(idea, idea_id, user.id)


async def set_audience(database: AsyncSession, idea: Idea, request: NewIdea | IdeaChanges) -> None:
    audience = request.audience or idea.audience
    if audience is IdeaAudience.PLAN_MEMBERS:
        idea.city_id = None
    elif request.lat is not None and request.lng is not None:
        idea.city_id = (await find_town(database, Coordinates(request.lat, request.lng))).id
    elif idea.city_id is None:
        raise InvalidFieldError("lat", "and lng are required when audience is nearby")
    idea.audience = audience


async def set_activity(database: AsyncSession, idea: Idea, activity_id: UUID | None) -> None:
    if activity_id is not None and activity_id != idea.activity_id:
        await get_published_activity(database, activity_id)
    idea.activity_id = activity_id


async def create_idea(database: AsyncSession, user: User, request: NewIdea, now: datetime) -> Idea:
    await lock_user(database, user.id)
    if retried_idea := await posts.find_retried_post(database, Idea, user.id, request):
        return retried_idea
    deleted_predecessor = await posts.lock_post(
        database,
        Idea,
        Idea.user_id == user.id,
        Idea.text_hash == posts.compute_text_hash(request.text),
        Idea.deleted_at.is_not(None),
    )
    idea = deleted_predecessor or Idea(id=uuid4(), user_id=user.id)
    await posts.publish_post(database, idea, user.id, request, now)
    await set_activity(database, idea, request.activity_id)
    await set_audience(database, idea, request)
    database.add(idea)
    await database.flush()
    return idea


async def update_idea(
    database: AsyncSession, user: User, idea_id: UUID, changes: IdeaChanges, now: datetime
) -> Idea:
    idea = await lock_own_idea(database, user, idea_id)
    await posts.set_content(database, idea, user.id, changes)
    if "activity_id" in changes.model_fields_set:
        await set_activity(database, idea, changes.activity_id)
    await set_audience(database, idea, changes)
    idea.edited_at = now
    return idea


async def delete_idea(database: AsyncSession, user: User, idea_id: UUID, now: datetime) -> None:
    await posts.delete_post(database, await lock_own_idea(database, user, idea_id), now)
