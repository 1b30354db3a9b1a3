"""These routes must be registered before /activities/{activity_id}, which would match them."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from puddlehop.activities.cards import load_activity_cards
from puddlehop.activities.dependencies import RequestCardContext, ViewerCardContext, ViewerFamily
from puddlehop.dependencies import CurrentTime, Database, enable_autocommit
from puddlehop.geo.coordinates import Coordinates, Latitude, Longitude
from puddlehop.search import clusters, places, service
from puddlehop.search.criteria import resolve_criteria
from puddlehop.search.schemas import (
    MAX_CLUSTER_COUNT,
    ActivityCards,
    ActivityClusters,
    ClusterParameters,
    MapBounds,
    NearestPlaces,
    ResultCount,
    SearchFilters,
    SearchPage,
    SearchParameters,
)

router = APIRouter(tags=["search"], dependencies=[Depends(enable_autocommit)])


@router.get("/activities")
async def search_activities(
    parameters: Annotated[SearchParameters, Query()],
    database: Database,
    context: ViewerCardContext,
) -> SearchPage:
    return await service.search_activities(database, parameters, parameters.cursor, context)


@router.get("/activities/count")
async def count_activities(
    filters: Annotated[SearchFilters, Query()],
    database: Database,
    now: CurrentTime,
    family: ViewerFamily,
) -> ResultCount:
    return await service.count_activities(database, filters, now, family)


@router.get("/activities/clusters")
async def list_activity_clusters(
    parameters: Annotated[ClusterParameters, Query()],
    database: Database,
    now: CurrentTime,
    family: ViewerFamily,
) -> ActivityClusters:
    """Group the matches that are both within the radius and in the viewport."""
    viewport = MapBounds.model_validate(parameters)
    criteria = await resolve_criteria(database, parameters, now, family)
    return ActivityClusters(items=await clusters.list_clusters(database, criteria, viewport))


@router.get("/activities/cards")
async def list_activity_cards(
    activity_ids: Annotated[list[UUID], Query(alias="id", max_length=MAX_CLUSTER_COUNT)],
    database: Database,
    context: RequestCardContext,
) -> ActivityCards:
    """Return the cards of the published activities among the ids, in the order given."""
    return ActivityCards(items=await load_activity_cards(database, activity_ids, context))


@router.get("/activities/nearest-places")
async def list_nearest_places(
    lat: Latitude, lng: Longitude, database: Database, now: CurrentTime
) -> NearestPlaces:
    return NearestPlaces(
        items=await places.list_nearest_places(database, Coordinates(lat, lng), now)
    )
