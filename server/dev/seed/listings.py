"""Providers, their activities, and sessions from today on."""

from datetime import datetime, timedelta
from decimal import Decimal

from dev.factories import Factory
from dev.seed.files import SeedModel, load_seed_file
from puddlehop.activities.ages import MonthRange, convert_years_to_months
from puddlehop.activities.enums import ActivityStatus, Amenity, Category, Setting
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.participants import derive_participants
from puddlehop.activities.prices import convert_to_minor_units
from puddlehop.activities.recurrence import WeeklySchedule, expand_weekly_schedule
from puddlehop.importing.times import parse_weekly_hours
from puddlehop.providers.models import Provider

CITY_FILE_NAMES = ["chicago", "orlando"]
SCHEDULE_DURATION = timedelta(weeks=10)


class Venue(SeedModel):
    street: str
    lat: float
    lng: float
    amenities: list[Amenity]


class SeedActivity(SeedModel):
    title: str
    description: str
    category: Category
    covers: list[str]
    years: tuple[int, int] = (0, 17)
    months: MonthRange | None = None
    price: Decimal = Decimal(0)
    setting: Setting = Setting.INDOOR
    # Replaces the provider's venue.
    venue: Venue | None = None
    opening_hours: str = ""
    sessions: str = ""
    capacity: int = 12
    # The free seats of the first upcoming sessions; the later ones have no bookings.
    seats_left: tuple[int, ...] = ()


class SeedProvider(SeedModel):
    name: str
    description: str
    phone: str | None = None
    website: str | None = None
    verified: bool = False
    venue: Venue
    activities: list[SeedActivity]


class SeedCity(SeedModel):
    label: str
    time_zone: str
    providers: list[SeedProvider]


async def seed_listings(factory: Factory) -> None:
    for name in CITY_FILE_NAMES:
        city = load_seed_file(name, SeedCity)
        for provider in city.providers:
            await add_provider(factory, city, provider)


async def add_provider(factory: Factory, city: SeedCity, entry: SeedProvider) -> None:
    now = factory.adapters.clock.now()
    provider = Provider(**entry.model_dump(exclude={"venue", "activities"}), created_at=now)
    for listing in entry.activities:
        activity = build_activity(city, listing.venue or entry.venue, listing, now)
        activity.photo_ids = [
            await factory.store_picture(f"covers/{cover}") for cover in listing.covers
        ]
        activity.provider = provider
        factory.database.add(activity)
        await factory.database.flush()
        factory.database.add_all(build_sessions(activity, listing, now))


def build_activity(city: SeedCity, venue: Venue, listing: SeedActivity, now: datetime) -> Activity:
    ages = listing.months or convert_years_to_months(*listing.years)
    return Activity(
        status=ActivityStatus.PUBLISHED,
        title=listing.title,
        description=listing.description,
        category=listing.category,
        participants=derive_participants(listing.category, ages),
        age_min_months=ages.first,
        age_max_months=ages.last,
        price_cents=convert_to_minor_units(listing.price, "USD", "price"),
        setting=listing.setting,
        amenities=venue.amenities,
        lat=venue.lat,
        lng=venue.lng,
        address=f"{venue.street}, {city.label}",
        time_zone=city.time_zone,
        opening_hours=[
            period.model_dump(mode="json") for period in parse_weekly_hours(listing.opening_hours)
        ],
        created_at=now,
    )


def build_sessions(
    activity: Activity, listing: SeedActivity, now: datetime
) -> list[ActivitySession]:
    today = now.astimezone(activity.venue_zone).date()
    schedules = [
        WeeklySchedule(
            weekdays={period.weekday},
            first_date=today,
            last_date=today + SCHEDULE_DURATION,
            start_time=period.opens_at,
            end_time=period.closes_at,
        )
        for period in parse_weekly_hours(listing.sessions)
    ]
    occurrences = sorted(
        occurrence
        for schedule in schedules
        for occurrence in expand_weekly_schedule(schedule, activity.venue_zone)
        if occurrence.starts_at > now
    )
    sessions = [
        ActivitySession(
            activity_id=activity.id, capacity=listing.capacity, booked=0, **occurrence._asdict()
        )
        for occurrence in occurrences
    ]
    for session, seats_left in zip(sessions, listing.seats_left, strict=False):
        session.booked = listing.capacity - seats_left
    return sessions
