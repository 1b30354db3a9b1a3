"""The filters as SQL, shared by pages, counts and clusters.

A condition applies when its parameter is present. Statements therefore depend only on the names
of the parameters, and each is built once, which saves more time than running it takes.
"""

from typing import Any

from sqlalchemy import (
    ColumnCollection,
    ColumnElement,
    Double,
    FromClause,
    Integer,
    Select,
    Text,
    any_,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from puddlehop.search.dates import (
    build_date_condition,
    build_summary_condition,
    build_window_condition,
    build_window_summary_condition,
)
from puddlehop.search.geometry import (
    build_band_condition,
    build_box_condition,
    build_center_distance_km,
)
from puddlehop.search.models import (
    BANDS_PER_DEGREE,
    CATEGORY_BANDS_PER_DEGREE,
    build_category_band,
    search_entries,
)

ParameterNames = frozenset[str]
Conditions = dict[str, ColumnElement[bool]]

STATEMENT_CACHE_SIZE = 512


def build_text_condition(words: ColumnElement[Any], parameter_name: str) -> ColumnElement[bool]:
    # The function behind @@. Unlike the operator, it never makes the planner use the word index.
    return func.ts_match_vq(words, cast(bindparam(parameter_name), TSQUERY))


entry = search_entries.c
# These read only columns of the position or category index.
COVERED_CONDITIONS: Conditions = {
    "max_price_cents": entry.price_cents <= bindparam("max_price_cents"),
    "youngest_months": entry.age_min_months <= bindparam("youngest_months"),
    "oldest_months": entry.age_max_months >= bindparam("oldest_months"),
    "categories": entry.category == any_(bindparam("categories", type_=ARRAY(Text))),
    "settings": entry.setting == any_(bindparam("settings", type_=ARRAY(Text))),
    "participants": entry.participants.overlap(bindparam("participants")),
    "amenities": entry.amenities.contains(bindparam("amenities")),
    "first_date": build_summary_condition(),
    "child_count": build_window_summary_condition(),
    "title_query": build_text_condition(entry.title_words, "title_query"),
    "excluded_title_query": ~build_text_condition(entry.title_words, "excluded_title_query"),
}
# With any of these, the statement starts from the word index instead.
WORD_INDEX_CONDITIONS: Conditions = {
    "index_title_query": entry.title_words.bool_op("@@")(
        cast(bindparam("index_title_query"), TSQUERY)
    ),
    "index_words_query": entry.words.bool_op("@@")(cast(bindparam("index_words_query"), TSQUERY)),
    "index_cells": entry.cells.overlap(bindparam("index_cells", type_=ARRAY(Integer))),
}


def uses_word_index(names: ParameterNames) -> bool:
    return not names.isdisjoint(WORD_INDEX_CONDITIONS)


def select_entries(names: ParameterNames) -> Select[*tuple[Any, ...]]:
    conditions = COVERED_CONDITIONS | WORD_INDEX_CONDITIONS
    return select(
        entry.id,
        entry.lat,
        entry.lng,
        entry.price_cents,
        entry.currency,
        entry.time_zone,
        entry.closing_times,
    ).where(*(condition for name, condition in conditions.items() if name in names))


def build_entry_source(names: ParameterNames, boxes: FromClause, materialize: bool) -> FromClause:
    """Build the entries that pass the filters, read from the word, category or position index."""
    query = select_entries(names)
    if uses_word_index(names):
        return query.cte().prefix_with("MATERIALIZED") if materialize else query.subquery()
    if "categories" in names:
        band = build_category_band(entry.lat)
        is_in_bands = build_band_condition(band, CATEGORY_BANDS_PER_DEGREE, boxes)
    else:
        is_in_bands = build_band_condition(entry.lat_band, BANDS_PER_DEGREE, boxes)
    return query.where(is_in_bands).correlate(boxes).lateral()


def select_candidates(
    names: ParameterNames, boxes: FromClause, *, materialize: bool = False
) -> Select[*tuple[Any, ...]]:
    """Select the entries in one row of `boxes` that pass all but the lookup conditions.

    With `materialize`, the word index is read once instead of once for each box.
    """
    source = build_entry_source(names, boxes, materialize)
    # OFFSET 0 stops the planner from copying the distance expression into each of its uses.
    candidates = (
        select(source, build_center_distance_km(source.c.lat, source.c.lng).label("distance_km"))
        .where(build_box_condition(source, boxes))
        .correlate(boxes)
        .offset(0)
        .lateral()
    )
    return select(candidates).where(
        candidates.c.distance_km <= bindparam("radius_km", type_=Double)
    )


def build_lookup_conditions(
    names: ParameterNames, candidate: ColumnCollection[str, Any]
) -> list[ColumnElement[bool]]:
    """Build the conditions that cost an index lookup for each candidate, and so run last."""
    conditions: list[ColumnElement[bool]] = []
    if "words_query" in names:
        full_entry = search_entries.alias()
        has_words = select(build_text_condition(full_entry.c.words, "words_query")).where(
            full_entry.c.id == candidate.id
        )
        # A scalar subquery stays a lookup by id; EXISTS might become a join over all entries.
        conditions.append(has_words.correlate_except(full_entry).scalar_subquery().is_(True))
    if "child_count" in names:
        conditions.append(build_window_condition(candidate))
    elif "first_date" in names:
        conditions.append(build_date_condition(candidate))
    return conditions


def select_matches(names: ParameterNames, boxes: FromClause) -> Select[*tuple[Any, ...]]:
    """Select the entries in one row of `boxes` that pass every condition, in no order."""
    candidates = select_candidates(names, boxes)
    return candidates.where(*build_lookup_conditions(names, candidates.selected_columns))
