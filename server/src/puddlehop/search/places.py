"""The nearest cities that have activities, for a search centre that has none."""

from datetime import datetime
from math import degrees
from typing import Any, NamedTuple

from sqlalchemy import Double, Select, literal, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from puddlehop.geo.coordinates import EARTH_RADIUS_KM, Coordinates, compute_distance_km
from puddlehop.geo.models import City
from puddlehop.geo.nearest import (
    build_angle_to_city,
    build_bounding_box_filter,
    find_nearest_cities,
)
from puddlehop.search.geometry import (
    build_band_condition,
    build_box_condition,
    build_center_distance_km,
    build_center_parameters,
)
from puddlehop.search.models import BANDS_PER_DEGREE, CELLS_PER_DEGREE, search_cells, search_entries
from puddlehop.search.schemas import DEFAULT_RADIUS_KM, NearestPlace, SearchFilters
from puddlehop.search.service import count_activities

PLACE_COUNT = 3
# A metropolitan area covers about ten cells.
CELL_COUNT = 30
# Less than the default radius, so that a search from the city finds the activity.
CITY_RADIUS_KM = 15


class Candidate(NamedTuple):
    label: str
    position: Coordinates


def build_sample_query() -> Select[*tuple[Any, ...]]:
    """Select one activity from each of the nearest cells, and the largest city close to it."""
    lat, lng, half_size = (
        search_cells.c.center_lat,
        search_cells.c.center_lng,
        0.5 / CELLS_PER_DEGREE,
    )
    distance_km = build_center_distance_km(lat, lng).label("distance_km")
    # OFFSET 0 sorts the cells first, so that only the nearest are looked up.
    cells = (
        select(
            (lat - half_size).label("south"),
            (lat + half_size).label("north"),
            (lng - half_size).label("west"),
            (lng + half_size).label("east"),
            distance_km,
        )
        .order_by(distance_km)
        .offset(0)
        .subquery()
    )
    sample = (
        select(search_entries.c.lat, search_entries.c.lng)
        .where(build_band_condition(search_entries.c.lat_band, BANDS_PER_DEGREE, cells))
        .where(build_box_condition(search_entries, cells))
        .order_by(search_entries.c.lat_band, search_entries.c.lng)
        .limit(1)
        .lateral()
    )
    radius = literal(degrees(CITY_RADIUS_KM / EARTH_RADIUS_KM), Double)
    largest_city = (
        select(City)
        .where(build_bounding_box_filter(sample.c.lat, sample.c.lng, radius))
        .where(build_angle_to_city(sample.c.lat, sample.c.lng) <= radius, City.parent_name == "")
        .order_by(City.population.desc(), City.id)
        .limit(1)
        .lateral()
    )
    return (
        select(sample.c.lat, sample.c.lng, aliased(City, largest_city))
        .select_from(cells.join(sample, true()).outerjoin(largest_city, true()))
        .order_by(cells.c.distance_km)
        .limit(CELL_COUNT)
    )


SAMPLE_QUERY = build_sample_query()


async def find_candidates(database: AsyncSession, center: Coordinates) -> list[Candidate]:
    rows = (await database.execute(SAMPLE_QUERY, build_center_parameters(center))).all()
    candidates = [
        Candidate(city.label, Coordinates(city.lat, city.lng)) for _, _, city in rows if city
    ]
    # A remote activity takes the name of the nearest city, but keeps its own position.
    remote_positions = [Coordinates(lat, lng) for lat, lng, city in rows if city is None]
    cities = await find_nearest_cities(database, remote_positions)
    candidates += map(Candidate, (city.label for city in cities), remote_positions)
    return sorted(candidates, key=lambda candidate: compute_distance_km(center, candidate.position))


def is_same_area(first: Candidate, second: Candidate) -> bool:
    distance_km = compute_distance_km(first.position, second.position)
    return first.label == second.label or distance_km < DEFAULT_RADIUS_KM


async def list_nearest_places(
    database: AsyncSession, center: Coordinates, now: datetime
) -> list[NearestPlace]:
    distinct_candidates: list[Candidate] = []
    for candidate in await find_candidates(database, center):
        if not any(is_same_area(candidate, other) for other in distinct_candidates):
            distinct_candidates.append(candidate)

    places = []
    for label, position in distinct_candidates[:PLACE_COUNT]:
        filters = SearchFilters(lat=position.lat, lng=position.lng)
        result_count = await count_activities(database, filters, now)
        places.append(
            NearestPlace(
                **dict(result_count),
                label=label,
                lat=position.lat,
                lng=position.lng,
                distance_km=compute_distance_km(center, position),
            )
        )
    return places
