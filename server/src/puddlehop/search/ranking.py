"""The order of results, read in rings of growing distance until a page is full."""

from collections.abc import Awaitable, Callable
from datetime import datetime
from functools import lru_cache
from math import floor
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import (
    BigInteger,
    Integer,
    Select,
    Uuid,
    bindparam,
    cast,
    func,
    select,
    true,
    tuple_,
)

from puddlehop.pagination import decode_cursor
from puddlehop.schemas import RequestModel
from puddlehop.search.conditions import (
    STATEMENT_CACHE_SIZE,
    ParameterNames,
    build_lookup_conditions,
    select_candidates,
)
from puddlehop.search.criteria import SearchCriteria, Tier, build_parameters
from puddlehop.search.geometry import build_box_parameters, build_box_table, compute_bounding_box
from puddlehop.search.schemas import MAX_RADIUS_KM, SearchFilters

STEPS_PER_KM = 10
RING_GROWTH_FACTOR = 4

Int64 = Annotated[int, Field(ge=-(2**63), lt=2**63)]
# Runs a statement around `build_ranking_query` with the parameters of one tier.
TierReader = Callable[[dict[str, Any]], Awaitable[list[dict[str, Any]]]]


class SearchPosition(RequestModel):
    """The cursor: the sort key of the last result, and the seed that ordered it."""

    seed: Int64
    tier: Tier
    step: int = Field(ge=-1, le=MAX_RADIUS_KM * STEPS_PER_KM)
    tie_break: Int64
    id: UUID

    def build_parameters(self) -> dict[str, Any]:
        return {
            "seed": self.seed,
            "after_step": self.step,
            "after_tie_break": self.tie_break,
            "after_id": self.id,
        }


def build_start_position(seed: int, tier: Tier = Tier.TITLE) -> SearchPosition:
    """Return a position before every result of `tier`."""
    return SearchPosition(seed=seed, tier=tier, step=-1, tie_break=0, id=UUID(int=0))


def resolve_position(cursor: str | None, now: datetime) -> SearchPosition:
    """Return the position in `cursor`, or the start of the order that the UTC date seeds."""
    if cursor:
        return decode_cursor(cursor, SearchPosition)
    return build_start_position(seed=now.toordinal())


async def read_ranked_rows(
    criteria: SearchCriteria, after: SearchPosition, limit: int, read_tier: TierReader
) -> list[dict[str, Any]]:
    """Return the first `limit` matches that follow `after`, each with its `tier` added."""
    rows: list[dict[str, Any]] = []
    for tier in criteria.tiers:
        if tier < after.tier or len(rows) == limit:
            continue
        position = after if tier == after.tier else build_start_position(after.seed, tier)
        parameters = {
            **build_parameters(criteria, criteria.box, tier),
            **build_ring_parameters(criteria.filters, position.step),
            **position.build_parameters(),
            "limit": limit - len(rows),
        }
        rows += [row | {"tier": tier} for row in await read_tier(parameters)]
    return rows


def build_ring_parameters(filters: SearchFilters, start_step: int) -> dict[str, Any]:
    """Divide the steps from `start_step` to the radius into rings, each with its bounding box."""
    radius_step = floor(filters.radius_km * STEPS_PER_KM)
    last_steps = []
    width = RING_GROWTH_FACTOR
    # A ring's box covers the inner rings again, so one that nearly reaches the radius is wasteful.
    while start_step + 2 * width < radius_step:
        last_steps.append(start_step + width)
        width *= RING_GROWTH_FACTOR
    last_steps.append(radius_step)
    boxes = [compute_bounding_box(filters.center, (step + 1) / STEPS_PER_KM) for step in last_steps]
    return {
        **build_box_parameters(boxes),
        "box_first_step": [start_step, *(step + 1 for step in last_steps[:-1])],
        "box_last_step": last_steps,
    }


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_ranking_query(names: ParameterNames) -> Select[*tuple[Any, ...]]:
    rings = build_box_table("first_step", "last_step")
    limit = bindparam("limit", type_=Integer)
    candidates = select_candidates(names, rings, materialize=True)
    candidate = candidates.selected_columns
    step = cast(func.floor(candidate.distance_km * STEPS_PER_KM), Integer)
    tie_break = func.uuid_hash_extended(candidate.id, bindparam("seed", type_=BigInteger))
    sort_key = (step.label("step"), tie_break.label("tie_break"), candidate.id)
    after_key = (
        bindparam("after_step", type_=Integer),
        bindparam("after_tie_break", type_=BigInteger),
        bindparam("after_id", type_=Uuid),
    )
    # OFFSET 0 sorts before the lookups, which then stop as soon as the page is full.
    ordered = (
        candidates.with_only_columns(*sort_key, candidate.time_zone, candidate.closing_times)
        .where(step.between(rings.c.first_step, rings.c.last_step))
        .where(tuple_(step, tie_break, candidate.id) > tuple_(*after_key))
        .order_by(*sort_key)
        .correlate(rings)
        .offset(0)
        .lateral()
    )
    ordered_key = (ordered.c.step, ordered.c.tie_break, ordered.c.id)
    matches = (
        select(*ordered_key)
        .where(*build_lookup_conditions(names, ordered.c))
        .order_by(*ordered_key)
        .limit(limit)
        .lateral()
    )
    # A lateral join is a nested loop: it keeps each ring's order and reads no ring past the limit.
    # Repeating the sort key here would make PostgreSQL read the next ring too.
    return (
        select(matches)
        .select_from(rings.join(matches, true()))
        .order_by(rings.c.ordinal)
        .limit(limit)
    )
