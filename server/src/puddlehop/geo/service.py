"""Resolution of typed text to a position, and suggestions for partial text."""

from collections.abc import Iterable

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.errors import NotFoundError
from puddlehop.geo.cities import find_cities_by_name, find_cities_by_prefix
from puddlehop.geo.models import City, PostalCode
from puddlehop.geo.normalization import join_tokens
from puddlehop.geo.postal_codes import find_postal_codes, find_postal_codes_by_prefix
from puddlehop.geo.query import LocationQuery, is_confirmed_by_words, parse_location_query
from puddlehop.geo.schemas import ResolvedLocation

SUGGESTION_COUNT = 8
# Several names of one city, or several cities with one label, collapse into one suggestion.
SUGGESTION_CANDIDATE_COUNT = 4 * SUGGESTION_COUNT
FIVE_DIGIT_CODE_COUNTRIES = {"DE", "ES", "FI", "FR", "IT", "MX", "US"}


class LocationNotFoundError(NotFoundError):
    code = "location_not_found"


def build_location(place: City | PostalCode) -> ResolvedLocation:
    return ResolvedLocation(
        lat=place.lat,
        lng=place.lng,
        label=place.label,
        country_code=place.country_code,
        postal_code=place.code if isinstance(place, PostalCode) else None,
    )


async def find_best_place(
    database: AsyncSession, query: LocationQuery, country: str | None
) -> City | PostalCode | None:
    (postal_code,) = await find_postal_codes(database, [query], country)
    if postal_code and (not query.words or is_confirmed_by_words(postal_code, query.words)):
        return postal_code
    cities = await find_cities_by_name(database, query, country)
    if not cities:
        return postal_code
    # "Lakeview 60657" is that ZIP code, but "10115 Berlin" is not the ZIP code 10115 in New York.
    if postal_code and postal_code.country_code == cities[0].country_code:
        return postal_code
    return cities[0]


async def resolve_location(
    database: AsyncSession, text: str, country: str | None = None
) -> ResolvedLocation:
    """Return the postal code or city that `text` names, or raise LocationNotFoundError."""
    place = await find_best_place(database, parse_location_query(text), country)
    if place is None:
        raise LocationNotFoundError(f"no postal code or city matches q={text!r}")
    return build_location(place)


async def resolve_postal_codes(
    database: AsyncSession, codes: Iterable[str], country: str | None = None
) -> dict[str, ResolvedLocation]:
    """Map each of the spreadsheet values `codes` to its location, omitting unknown codes."""
    distinct_codes = list(set(codes))
    queries = [parse_location_query(restore_leading_zero(code, country)) for code in distinct_codes]
    postal_codes = await find_postal_codes(database, queries, country)
    return {
        code: build_location(postal_code)
        for code, postal_code in zip(distinct_codes, postal_codes, strict=True)
        if postal_code
    }


def restore_leading_zero(code: str, country: str | None) -> str:
    """Undo a spreadsheet's conversion of "02134" to the number 2134."""
    has_five_digits = country is None or country in FIVE_DIGIT_CODE_COUNTRIES
    return code.zfill(5) if has_five_digits and code.isdigit() and len(code) == 4 else code


async def suggest_locations(
    database: AsyncSession, text: str, country: str | None = None
) -> list[ResolvedLocation]:
    """Return the best completions of `text`, each with a distinct label or postal code."""
    query = parse_location_query(text)
    places = await find_completions(database, query, country)
    locations: dict[tuple[str, str | None], ResolvedLocation] = {}
    for location in map(build_location, places):
        locations.setdefault((location.label, location.postal_code), location)
    return list(locations.values())[:SUGGESTION_COUNT]


async def find_completions(
    database: AsyncSession, query: LocationQuery, country: str | None
) -> list[City | PostalCode]:
    places: list[City | PostalCode] = []
    if query.code_tokens:
        if best_place := await find_best_place(database, query, country):
            places.append(best_place)
        if not query.words:
            prefix = "".join(query.code_tokens)
            places += await find_postal_codes_by_prefix(database, prefix, country, SUGGESTION_COUNT)
    elif query.words:
        prefix = join_tokens(query.words)
        places += await find_cities_by_prefix(database, prefix, country, SUGGESTION_CANDIDATE_COUNT)
        if len(query.words) > 1:
            places += await find_cities_by_name(
                database, query, country, allow_qualifier_prefix=True
            )
    return places
