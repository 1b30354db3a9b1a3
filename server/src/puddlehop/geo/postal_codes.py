"""Postal code lookup and import."""

from collections import defaultdict
from collections.abc import Iterable, Sequence

from sqlalchemy import ARRAY, Text, any_, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.geo.models import PostalCode, build_prefix_filter
from puddlehop.geo.postal_file import PostalRecord
from puddlehop.geo.query import LocationQuery, is_confirmed_by_words

# Decides between countries that share a code when neither the text nor the hint does.
DEFAULT_COUNTRY_CODE = "US"


async def find_postal_codes(
    database: AsyncSession, queries: Sequence[LocationQuery], country: str | None
) -> list[PostalCode | None]:
    """Return the best postal code for each of `queries`, in one database query."""
    keys = list({key for query in queries for key in query.postal_keys})
    codes_by_key = defaultdict(list)
    # One array parameter, because a statement is limited to 32,767 parameters.
    for postal_code in await database.scalars(
        select(PostalCode).where(PostalCode.search_key == any_(literal(keys, ARRAY(Text))))
    ):
        codes_by_key[postal_code.search_key].append(postal_code)
    return [
        select_postal_code(
            (code for key in query.postal_keys for code in codes_by_key[key]), query, country
        )
        for query in queries
    ]


def select_postal_code(
    candidates: Iterable[PostalCode], query: LocationQuery, country: str | None
) -> PostalCode | None:
    return min(
        candidates,
        key=lambda code: (
            not is_confirmed_by_words(code, query.words),
            -len(code.search_key),
            code.country_code != country,
            code.country_code != DEFAULT_COUNTRY_CODE,
            code.country_code,
        ),
        default=None,
    )


async def find_postal_codes_by_prefix(
    database: AsyncSession, prefix: str, country: str | None, limit: int
) -> list[PostalCode]:
    postal_codes = await database.scalars(
        select(PostalCode)
        .where(build_prefix_filter(PostalCode.search_key, prefix))
        .order_by(
            PostalCode.country_code != (country or DEFAULT_COUNTRY_CODE),
            PostalCode.search_key,
            PostalCode.country_code,
        )
        .limit(limit)
    )
    return list(postal_codes)


async def upsert_postal_codes(database: AsyncSession, records: Sequence[PostalRecord]) -> None:
    """Insert `records`, replacing stored rows with the same country and code."""
    statement = insert(PostalCode)
    await database.execute(
        statement.on_conflict_do_update(
            index_elements=[PostalCode.search_key, PostalCode.country_code],
            set_={column: statement.excluded[column] for column in PostalRecord._fields},
        ),
        [record._asdict() for record in records],
    )
