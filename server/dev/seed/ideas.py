from datetime import timedelta

from sqlalchemy import select

from dev.factories import CHICAGO, Factory
from dev.seed.files import SeedModel, load_seed_file
from puddlehop.accounts.models import User
from puddlehop.activities.models import Activity
from puddlehop.ideas.models import IdeaAudience
from puddlehop.ideas.schemas import NewIdea
from puddlehop.ideas.service import create_idea

IDEA_INTERVAL = timedelta(hours=11)


class SeedIdea(SeedModel):
    author: str
    text: str
    audience: IdeaAudience = IdeaAudience.NEARBY
    activity: str | None = None
    covers: tuple[str, ...] = ()


class SeedIdeas(SeedModel):
    ideas: list[SeedIdea]


async def seed_ideas(factory: Factory) -> None:
    database, now = factory.database, factory.adapters.clock.now()
    for number, entry in enumerate(load_seed_file("ideas", SeedIdeas).ideas, start=1):
        authors = await database.scalars(select(User).where(User.display_name == entry.author))
        request = NewIdea(text=entry.text, audience=entry.audience, **CHICAGO._asdict())
        if entry.activity:
            activity = await get_seed_activity(factory, entry.activity)
            request.activity_id, request.lat, request.lng = activity.id, activity.lat, activity.lng
        idea = await create_idea(database, authors.one(), request, now - number * IDEA_INTERVAL)
        idea.photo_ids = [await factory.store_picture(f"covers/{name}") for name in entry.covers]


async def get_seed_activity(factory: Factory, title: str) -> Activity:
    return (await factory.database.scalars(select(Activity).where(Activity.title == title))).one()
