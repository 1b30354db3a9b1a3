"""Nearest city by great-circle distance, on a planar GiST index of (lng, lat)."""

from collections.abc import Sequence

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Double,
    Select,
    SQLColumnExpression,
    bindparam,
    case,
    func,
    select,
    true,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from puddlehop.geo.coordinates import Coordinates
from puddlehop.geo.models import CITY_POSITION, City

# About a metre. Rounding also removes subnormal values, on which PostgreSQL reports underflow.
COORDINATE_DECIMALS = 5
# Keeps a city that lies on the edge of the bounding box inside it despite rounding errors.
BOX_MARGIN_DEGREES = 0.001

Degrees = SQLColumnExpression[float]


def build_angle_to_city(lat: Degrees, lng: Degrees) -> ColumnElement[float]:
    """Build the central angle in degrees from (`lat`, `lng`) to a city."""
    axial_term = func.sind(lat) * func.sind(City.lat)
    equatorial_term = func.cosd(lat) * func.cosd(City.lat) * func.cosd(City.lng - lng)
    return func.acosd(func.least(axial_term + equatorial_term, 1.0), type_=Double)


def build_bounding_box_filter(lat: Degrees, lng: Degrees, radius: Degrees) -> ColumnElement[bool]:
    """Build a filter that includes every city within `radius` degrees of (`lat`, `lng`)."""
    includes_pole = func.abs(lat) + radius >= 90
    half_width = case((includes_pole, 180.0), else_=func.asind(func.sind(radius) / func.cosd(lat)))

    def is_in_box(center_lng: Degrees) -> ColumnElement[bool]:
        south_west = func.point(center_lng - half_width, lat - radius)
        north_east = func.point(center_lng + half_width, lat + radius)
        return CITY_POSITION.bool_op("<@")(func.box(south_west, north_east))

    # The second box covers the part of the first that crosses the antimeridian.
    return is_in_box(lng) | is_in_box(lng - func.sign(lng) * 360)


def build_nearest_cities_query() -> Select[City]:
    origins = (
        func.unnest(bindparam("lats", type_=ARRAY(Double)), bindparam("lngs", type_=ARRAY(Double)))
        .table_valued("lat", "lng", with_ordinality="ordinal")
        .render_derived("origins")
    )
    lat, lng = origins.c.lat, origins.c.lng
    angle = build_angle_to_city(lat, lng)
    # The nearest city on the plane is not always the nearest on the sphere, but bounds the search.
    bound = (
        select((angle + BOX_MARGIN_DEGREES).label("radius"))
        .correlate(origins)
        .order_by(CITY_POSITION.op("<->")(func.point(lng, lat)))
        .limit(1)
        .lateral("bound")
    )
    nearest = (
        select(City)
        .correlate(origins, bound)
        .where(build_bounding_box_filter(lat, lng, bound.c.radius))
        .order_by(angle, City.population.desc(), City.id)
        .limit(1)
        .lateral("nearest")
    )
    return (
        select(aliased(City, nearest))
        .select_from(origins.join(bound, true()).join(nearest, true()))
        .order_by(origins.c.ordinal)
    )


NEAREST_CITIES_QUERY = build_nearest_cities_query()


async def find_nearest_cities(database: AsyncSession, points: Sequence[Coordinates]) -> list[City]:
    """Return the nearest city to each of `points`, in their order, with one query."""
    distinct_points = list(dict.fromkeys(points))
    cities = await database.scalars(
        NEAREST_CITIES_QUERY,
        {
            "lats": [round(point.lat, COORDINATE_DECIMALS) for point in distinct_points],
            "lngs": [round(point.lng, COORDINATE_DECIMALS) for point in distinct_points],
        },
    )
    cities_by_point = dict(zip(distinct_points, cities, strict=True))
    return [cities_by_point[point] for point in points]


async def find_nearest_city(database: AsyncSession, coordinates: Coordinates) -> City:
    (city,) = await find_nearest_cities(database, [coordinates])
    return city


async def get_time_zone(database: AsyncSession, coordinates: Coordinates) -> str:
    """Return the IANA time zone name of the city nearest to `coordinates`."""
    return (await find_nearest_city(database, coordinates)).time_zone
