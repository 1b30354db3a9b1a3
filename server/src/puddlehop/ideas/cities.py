"""The city of an idea, and the cities that a feed covers."""

from math import degrees

from sqlalchemy import Double, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.geo.coordinates import EARTH_RADIUS_KM, Coordinates
from puddlehop.geo.models import CITY_POSITION, City
from puddlehop.geo.nearest import (
    COORDINATE_DECIMALS,
    build_angle_to_city,
    build_bounding_box_filter,
    find_nearest_city,
)

# Enough to reach the town's own row from any of its districts.
TOWN_CANDIDATE_COUNT = 500


async def find_town(database: AsyncSession, position: Coordinates) -> City:
    """Return the city nearest to `position`, replacing a district with the town that it is in."""
    city = await find_nearest_city(database, position)
    if not city.parent_name:
        return city
    distance = CITY_POSITION.op("<->")(func.point(city.lng, city.lat))
    candidate_ids = select(City.id).order_by(distance).limit(TOWN_CANDIDATE_COUNT)
    towns = await database.scalars(
        select(City)
        .where(City.id.in_(candidate_ids))
        .order_by(City.parent_name != "", City.name != city.parent_name, distance)
        .limit(1)
    )
    return towns.one()


async def list_nearby_city_ids(
    database: AsyncSession, center: Coordinates, radius_km: float
) -> list[int]:
    """List the cities within `radius_km` of `center`, and its own town however large that is."""
    lat, lng = (literal(round(value, COORDINATE_DECIMALS), Double) for value in center)
    radius = literal(degrees(radius_km / EARTH_RADIUS_KM), Double)
    city_ids = await database.scalars(
        select(City.id).where(
            build_bounding_box_filter(lat, lng, radius), build_angle_to_city(lat, lng) <= radius
        )
    )
    return [*city_ids, (await find_town(database, center)).id]
