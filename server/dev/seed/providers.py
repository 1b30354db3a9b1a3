"""Owners for the seeded providers, and what the provider test login manages."""

from uuid import uuid5

from sqlalchemy import select

from dev.factories import Factory
from dev.seed.accounts import get_seed_user
from puddlehop.accounts.models import Role
from puddlehop.activities.enums import ActivityStatus, Category, Participant, TicketUnit
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.providers.models import Provider

ELENA_EMAIL = "elena@example.com"
ELENA_PROVIDER_NAME = "Fossil Friends Museum"
OPERATOR_NAME_PREFIX = "Puddlehop "
TICKET_COVERS_BY_TITLE = {
    "Little Dino Diggers": "One child and one grown-up",
    "Flashlight Night at the Museum": "One child and one grown-up",
    "Duckling Swim Club": "One child and one grown-up in the water",
}


async def seed_providers(factory: Factory) -> None:
    providers = await factory.database.scalars(select(Provider).order_by(Provider.name))
    for number, provider in enumerate(providers.all(), start=1):
        if provider.name.startswith(OPERATOR_NAME_PREFIX):
            provider.is_operator = True
        elif provider.name == ELENA_PROVIDER_NAME:
            elena = await get_seed_user(factory, ELENA_EMAIL)
            elena.role, provider.owner_id = Role.PROVIDER, elena.id
            await add_unpublished_activities(factory, provider)
        else:
            owner = await factory.create_user(
                email=f"provider{number}@example.com",
                display_name=provider.name,
                role=Role.PROVIDER,
            )
            provider.owner_id = owner.id
    await add_ticket_covers_and_series(factory)


async def add_unpublished_activities(factory: Factory, provider: Provider) -> None:
    await factory.create_activity(
        provider_id=provider.id,
        status=ActivityStatus.DRAFT,
        title="Junior Rock Detectives",
        description="Scratch, weigh and shine a light on real rocks to find out what they are.",
        category=Category.SCIENCE,
        participants=[Participant.CHILD],
        age_min_months=60,
        age_max_months=119,
        price_cents=1400,
        address="2200 N Halsted St, Chicago, IL",
        photo_ids=[],
    )
    await factory.create_activity(
        provider_id=provider.id,
        status=ActivityStatus.ARCHIVED,
        was_published=True,
        title="Summer Fossil Camp",
        description="A week of digging, casting and labelling, ending in a show for the family.",
        category=Category.MUSEUMS,
        participants=[Participant.CHILD],
        age_min_months=72,
        age_max_months=143,
        price_cents=4500,
        address="2200 N Halsted St, Chicago, IL",
        photo_ids=[await factory.store_picture("covers/dinosaur-museum")],
    )


async def add_ticket_covers_and_series(factory: Factory) -> None:
    rows = await factory.database.execute(select(ActivitySession, Activity).join(Activity))
    for session, activity in rows:
        activity.ticket_covers = TICKET_COVERS_BY_TITLE.get(activity.title, "")
        if activity.category is Category.SHOWS:
            activity.ticket_unit = TicketUnit.PERSON
        venue_time = session.starts_at.astimezone(activity.venue_zone).time()
        session.series_id = uuid5(activity.id, venue_time.isoformat())
