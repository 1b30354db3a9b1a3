from uuid import UUID

from fastapi import APIRouter, Depends

from puddlehop.activities.dependencies import RequestCardContext
from puddlehop.curation import service
from puddlehop.curation.schemas import BestOfListDetail, CampaignDetail, Highlights
from puddlehop.dependencies import Database, enable_autocommit
from puddlehop.geo.coordinates import Coordinates, Latitude, Longitude

router = APIRouter(tags=["curation"], dependencies=[Depends(enable_autocommit)])


@router.get("/highlights")
async def get_highlights(
    lat: Latitude, lng: Longitude, database: Database, context: RequestCardContext
) -> Highlights:
    center = Coordinates(lat, lng)
    dates = await service.resolve_visit_dates(database, context)
    return Highlights(
        campaigns=await service.list_active_campaigns(database, dates, context.public_url),
        lists=await service.list_regional_lists(database, center, dates, context),
    )


@router.get("/lists/{list_id}")
async def get_best_of_list(
    list_id: UUID, database: Database, context: RequestCardContext
) -> BestOfListDetail:
    return await service.get_best_of_list(database, list_id, context)


@router.get("/campaigns/{campaign_id}")
async def get_campaign(
    campaign_id: UUID, database: Database, context: RequestCardContext
) -> CampaignDetail:
    return await service.get_campaign(database, campaign_id, context)
