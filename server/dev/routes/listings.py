"""Routes that create listings. An omitted field takes the default of `Factory`."""

from datetime import date
from uuid import UUID

from fastapi import APIRouter

from dev.dependencies import RequestFactory
from puddlehop.activities.enums import Amenity, Category, Participant, Setting
from puddlehop.schemas import ApiModel, RequestModel, Timestamp

router = APIRouter()


class CreatedRow(ApiModel):
    id: UUID


class NewActivity(RequestModel):
    title: str
    provider_id: UUID | None = None
    description: str | None = None
    category: Category | None = None
    participants: list[Participant] | None = None
    age_min_months: int | None = None
    age_max_months: int | None = None
    price_cents: int | None = None
    setting: Setting | None = None
    amenities: list[Amenity] | None = None
    lat: float | None = None
    lng: float | None = None
    url: str | None = None


class NewSession(RequestModel):
    activity_id: UUID
    starts_at: Timestamp | None = None
    capacity: int | None = None
    booked: int | None = None


class NewCollection(RequestModel):
    title: str
    activity_ids: list[UUID]
    starts_on: date | None = None
    ends_on: date | None = None


@router.post("/activities")
async def create_activities(body: list[NewActivity], factory: RequestFactory) -> list[CreatedRow]:
    return [
        CreatedRow.model_validate(
            await factory.create_activity(**activity.model_dump(exclude_none=True))
        )
        for activity in body
    ]


@router.post("/sessions")
async def create_session(body: NewSession, factory: RequestFactory) -> CreatedRow:
    session = await factory.create_session(**body.model_dump(exclude_none=True))
    return CreatedRow(id=session.id)


@router.post("/lists")
async def create_best_of_list(body: NewCollection, factory: RequestFactory) -> CreatedRow:
    best_of_list = await factory.create_best_of_list(**body.model_dump(exclude_none=True))
    return CreatedRow(id=best_of_list.id)


@router.post("/campaigns")
async def create_campaign(body: NewCollection, factory: RequestFactory) -> CreatedRow:
    campaign = await factory.create_campaign(**body.model_dump(exclude_none=True))
    return CreatedRow(id=campaign.id)
