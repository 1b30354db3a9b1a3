from typing import Annotated

from fastapi import APIRouter, Depends, Query

from puddlehop.dependencies import Database, enable_autocommit
from puddlehop.geo import service
from puddlehop.geo.coordinates import Coordinates, Latitude, Longitude, compute_distance_km
from puddlehop.geo.nearest import find_nearest_city
from puddlehop.geo.schemas import (
    LocationParameters,
    LocationSuggestions,
    NearestCity,
    ResolvedLocation,
)

router = APIRouter(prefix="/geo", tags=["geo"], dependencies=[Depends(enable_autocommit)])


@router.get("/resolve")
async def resolve_location(
    parameters: Annotated[LocationParameters, Query()], database: Database
) -> ResolvedLocation:
    return await service.resolve_location(database, parameters.q, parameters.country)


@router.get("/suggestions")
async def suggest_locations(
    parameters: Annotated[LocationParameters, Query()], database: Database
) -> LocationSuggestions:
    locations = await service.suggest_locations(database, parameters.q, parameters.country)
    return LocationSuggestions(items=locations)


@router.get("/nearest")
async def get_nearest_city(lat: Latitude, lng: Longitude, database: Database) -> NearestCity:
    origin = Coordinates(lat, lng)
    city = await find_nearest_city(database, origin)
    return NearestCity(
        label=city.label,
        country_code=city.country_code,
        time_zone=city.time_zone,
        distance_km=compute_distance_km(origin, Coordinates(city.lat, city.lng)),
    )
