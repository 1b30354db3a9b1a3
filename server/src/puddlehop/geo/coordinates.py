"""Positions, and the haversine distance between them in Python and in SQL."""

from math import asin, cos, radians, sin, sqrt
from typing import Annotated, NamedTuple

from pydantic import Field
from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

EARTH_RADIUS_KM = 6371.0088

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]


class Coordinates(NamedTuple):
    lat: float
    lng: float


def compute_distance_km(start: Coordinates, end: Coordinates) -> float:
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    # Rounding can push the value past 1 for antipodal points.
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(haversine, 1)))


def build_distance_km(
    start: Coordinates,
    lat: SQLColumnExpression[float | None],
    lng: SQLColumnExpression[float | None],
) -> ColumnElement[float]:
    """Build the SQL form of `compute_distance_km` from `start` to the columns `lat` and `lng`."""
    lat_sine = func.sin((func.radians(lat, type_=Double) - radians(start.lat)) * 0.5, type_=Double)
    lng_sine = func.sin((func.radians(lng, type_=Double) - radians(start.lng)) * 0.5, type_=Double)
    lat_cosine = func.cos(func.radians(lat), type_=Double)
    haversine = lat_sine * lat_sine + cos(radians(start.lat)) * lat_cosine * lng_sine * lng_sine
    return func.asin(func.sqrt(func.least(haversine, 1.0)), type_=Double) * (2 * EARTH_RADIUS_KM)
