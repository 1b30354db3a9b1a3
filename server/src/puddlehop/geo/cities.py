"""City lookup by name."""

from sqlalchemy import BigInteger, ColumnElement, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.geo.models import IS_LARGE_CITY_NAME, City, CityName, build_prefix_filter
from puddlehop.geo.query import LocationQuery, has_qualifier

# With the hint US, "Birmingham" is in Alabama but "Paris" is still in France.
COUNTRY_HINT_FACTOR = 6
EXACT_MATCH_FACTOR = 10
# Shorter prefixes match many obscure alternate names of large cities.
MIN_ALTERNATE_PREFIX_LENGTH = 5
# One or two letters match up to 30,000 names; only large cities among them are ranked.
MAX_SHORT_PREFIX_LENGTH = 2


def build_rank(country: str | None) -> ColumnElement[int]:
    country_factor = case((CityName.country_code == country, COUNTRY_HINT_FACTOR), else_=1)
    return (CityName.weight + 1).cast(BigInteger) * country_factor


async def find_cities_by_name(
    database: AsyncSession,
    query: LocationQuery,
    country: str | None,
    *,
    allow_qualifier_prefix: bool = False,
) -> list[City]:
    """Return the cities that `query.words` name, best first."""
    qualifiers = query.qualifiers_by_name_key
    rows = await database.execute(
        select(City, CityName.search_key)
        .join(CityName, CityName.city_id == City.id)
        .where(CityName.search_key.in_(qualifiers))
        .order_by(build_rank(country).desc(), City.id)
    )
    return [
        city
        for city, name_key in rows
        if has_qualifier(city, qualifiers[name_key], allow_prefix=allow_qualifier_prefix)
    ]


async def find_cities_by_prefix(
    database: AsyncSession, prefix: str, country: str | None, limit: int
) -> list[City]:
    """Return the cities of the best `limit` names whose search key starts with `prefix`."""
    is_exact = CityName.search_key == prefix
    rank = (build_rank(country) * case((is_exact, EXACT_MATCH_FACTOR), else_=1)).label("rank")
    names = select(CityName.city_id, rank).where(build_prefix_filter(CityName.search_key, prefix))
    if len(prefix) < MIN_ALTERNATE_PREFIX_LENGTH:
        names = names.where(CityName.is_primary | is_exact)
    if len(prefix) <= MAX_SHORT_PREFIX_LENGTH:
        names = names.where(IS_LARGE_CITY_NAME)
    best_names = names.order_by(rank.desc(), CityName.city_id).limit(limit).subquery()
    cities = await database.scalars(
        select(City)
        .join(best_names, best_names.c.city_id == City.id)
        .order_by(best_names.c.rank.desc(), City.id)
    )
    return list(cities)
