"""The position, time zone and country of each row, looked up a batch at a time."""

from collections import defaultdict
from collections.abc import Mapping
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.geo.coordinates import Coordinates, compute_distance_km
from puddlehop.geo.models import City
from puddlehop.geo.nearest import find_nearest_cities
from puddlehop.geo.service import resolve_postal_codes
from puddlehop.importing.rows import ImportRow

MAX_CITY_DISTANCE_KM = 300


class Venue(NamedTuple):
    position: Coordinates
    time_zone: str
    country_code: str


async def find_positions(
    database: AsyncSession, rows_by_line: Mapping[int, ImportRow]
) -> dict[int, Coordinates]:
    positions = {}
    codes_by_country: dict[str | None, dict[int, str]] = defaultdict(dict)
    for line_number, row in rows_by_line.items():
        # Exports write 0, 0 for a missing position.
        if row.lat is not None and row.lng is not None and (row.lat, row.lng) != (0, 0):
            positions[line_number] = Coordinates(row.lat, row.lng)
        elif row.postal_code:
            codes_by_country[row.country][line_number] = row.postal_code
    for country, codes_by_line in codes_by_country.items():
        locations = await resolve_postal_codes(database, codes_by_line.values(), country)
        for line_number, code in codes_by_line.items():
            if location := locations.get(code):
                positions[line_number] = Coordinates(location.lat, location.lng)
    return positions


async def find_venues(
    database: AsyncSession,
    rows_by_line: Mapping[int, ImportRow],
    city_cache: dict[Coordinates, City],
) -> tuple[dict[int, Venue], dict[int, str]]:
    """Return the venues by line number, and the cause for each line that has none."""
    positions = await find_positions(database, rows_by_line)
    new_positions = [position for position in positions.values() if position not in city_cache]
    new_cities = await find_nearest_cities(database, new_positions)
    city_cache.update(zip(new_positions, new_cities, strict=True))
    venues = {}
    problems = {
        line_number: f"postalCode {row.postal_code!r} is unknown; give lat and lng"
        if row.postal_code
        else "has no position; give lat and lng, or postalCode"
        for line_number, row in rows_by_line.items()
        if line_number not in positions
    }
    for line_number, position in positions.items():
        city, time_zone = city_cache[position], rows_by_line[line_number].time_zone
        distance_km = compute_distance_km(position, Coordinates(city.lat, city.lng))
        if time_zone or distance_km <= MAX_CITY_DISTANCE_KM:
            venues[line_number] = Venue(position, time_zone or city.time_zone, city.country_code)
        else:
            problems[line_number] = (
                f"lat {position.lat}, lng {position.lng} is {distance_km:.0f} km from any city; "
                "check their order and signs, or give timeZone"
            )
    return venues, problems
