"""Rows with sensible defaults, for the tests, the seed and the /dev routes."""

from datetime import datetime, timedelta
from pathlib import Path
from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import Child, User
from puddlehop.activities.enums import ActivityStatus, Category, Participant
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.adapters import Adapters
from puddlehop.curation.models import BestOfList, Campaign
from puddlehop.database import Base
from puddlehop.geo.coordinates import Coordinates
from puddlehop.media.service import store_photo
from puddlehop.providers.models import Provider

ART_DIRECTORY = Path(__file__).parent / "art"
CHICAGO = Coordinates(41.9227, -87.6533)

RowT = TypeVar("RowT", bound=Base)


class Factory:
    """Each `create_` method commits one row; its keyword arguments override the model's columns."""

    def __init__(self, database: AsyncSession, adapters: Adapters) -> None:
        self.database = database
        self.adapters = adapters
        self.photo_ids: dict[str, UUID] = {}

    async def save_row(self, row: RowT) -> RowT:
        self.database.add(row)
        await self.database.commit()
        return row

    async def store_picture(self, name: str) -> UUID:
        """Store a picture from `dev/art`, such as "covers/zoo", once, and return its photo id."""
        if name not in self.photo_ids:
            content = (ART_DIRECTORY / f"{name}.jpg").read_bytes()
            photo = await store_photo(
                self.database, self.adapters.storage, content, self.adapters.clock.now()
            )
            self.photo_ids[name] = photo.id
        return self.photo_ids[name]

    async def create_user(self, **columns: Any) -> User:
        now = self.adapters.clock.now()
        defaults = {
            "email": f"user-{uuid4().hex}@example.com",
            "display_name": "Sam Rivera",
            "terms_accepted_at": now,
            "created_at": now,
        }
        return await self.save_row(User(**defaults | columns))

    async def create_child(self, user_id: UUID, **columns: Any) -> Child:
        defaults = {"nickname": "Mia", "birth_year": self.adapters.clock.now().year - 4}
        return await self.save_row(Child(user_id=user_id, **defaults | columns))

    async def create_provider(self, **columns: Any) -> Provider:
        defaults = {"name": "Little Acorns", "created_at": self.adapters.clock.now()}
        return await self.save_row(Provider(**defaults | columns))

    async def create_activity(self, **columns: Any) -> Activity:
        if "provider_id" not in columns:
            columns["provider_id"] = (await self.create_provider()).id
        if "photo_ids" not in columns:
            columns["photo_ids"] = [await self.store_picture("covers/building-blocks")]
        defaults = {
            "status": ActivityStatus.PUBLISHED,
            "title": "Stay and Play",
            "category": Category.PLAYGROUPS,
            "participants": [Participant.TODDLER, Participant.CHILD],
            "age_min_months": 0,
            "age_max_months": 71,
            "lat": CHICAGO.lat,
            "lng": CHICAGO.lng,
            "address": "1150 W Fullerton Ave, Chicago",
            "time_zone": "America/Chicago",
            "created_at": self.adapters.clock.now(),
        }
        return await self.save_row(Activity(**defaults | columns))

    async def create_session(
        self, activity_id: UUID, starts_at: datetime | None = None, **columns: Any
    ) -> ActivitySession:
        starts_at = starts_at or self.adapters.clock.now() + timedelta(days=2)
        defaults = {"ends_at": starts_at + timedelta(hours=1), "capacity": 10}
        return await self.save_row(
            ActivitySession(activity_id=activity_id, starts_at=starts_at, **defaults | columns)
        )

    async def create_best_of_list(self, **columns: Any) -> BestOfList:
        defaults = {
            "title": "Best of Chicago",
            "region_lat": CHICAGO.lat,
            "region_lng": CHICAGO.lng,
            "radius_km": 40,
        }
        return await self.save_row(BestOfList(**defaults | columns))

    async def create_campaign(self, **columns: Any) -> Campaign:
        if "photo_id" not in columns:
            columns["photo_id"] = await self.store_picture("campaigns/winter")
        today = self.adapters.clock.now().date()
        defaults = {
            "title": "Winter wonders",
            "starts_on": today - timedelta(days=7),
            "ends_on": today + timedelta(days=7),
            "activity_ids": [],
        }
        return await self.save_row(Campaign(**defaults | columns))
