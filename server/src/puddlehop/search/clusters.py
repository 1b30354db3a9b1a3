"""Groups the matches in a map viewport by the cells of a grid."""

from functools import lru_cache
from math import ceil, inf, log2, nextafter
from typing import Any, NamedTuple

from sqlalchemy import BigInteger, Double, Integer, Row, Select, bindparam, cast, func, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.search.conditions import (
    STATEMENT_CACHE_SIZE,
    ParameterNames,
    select_matches,
    uses_word_index,
)
from puddlehop.search.criteria import SearchCriteria, build_parameters
from puddlehop.search.geometry import (
    Box,
    build_box_parameters,
    build_box_table,
    intersect_boxes,
    list_grid_indexes,
)
from puddlehop.search.schemas import (
    MAX_CLUSTER_COUNT,
    ActivityCluster,
    ActivityPin,
    MapBounds,
)

MAX_ROW_COUNT = 10
MAX_COLUMN_COUNT = 7
# About 30 m: pins this close overlap at any useful zoom level.
VENUE_SPAN_DEGREES = 0.0003
SAMPLE_ID_COUNT = 10
# Cells taller than this (about 500 m) stop counting sooner: a city has thousands of matches.
MAX_STREET_CELL_DEGREES = 0.005
MAX_OVERVIEW_CLUSTER_COUNT = 50


class Grid(NamedTuple):
    """Cell sizes in degrees. They are powers of two, so that panning does not move the cells."""

    cell_height: float
    cell_width: float


async def list_clusters(
    database: AsyncSession, criteria: SearchCriteria, viewport: MapBounds
) -> list[ActivityCluster]:
    viewport_boxes = split_at_antimeridian(viewport)
    grid = choose_grid(viewport_boxes)
    boxes = [box for part in viewport_boxes if (box := intersect_boxes(part, criteria.box))]
    if not boxes or not criteria.tiers:
        return []

    is_street_level = grid.cell_height <= MAX_STREET_CELL_DEGREES
    max_count = MAX_CLUSTER_COUNT if is_street_level else MAX_OVERVIEW_CLUSTER_COUNT
    visible_box = boxes[0] if len(boxes) == 1 else criteria.box
    parameters = build_parameters(criteria, visible_box)
    parameters |= grid._asdict() | {"max_count": max_count}
    if uses_word_index(frozenset(parameters)):
        # The word index has already read every match, so a limit would save nothing.
        parameters |= build_box_parameters(boxes) | {"box_limit": None}
    else:
        cells = [cell for box in boxes for cell in split_into_cells(box, grid)]
        parameters |= build_box_parameters(cells) | {"box_limit": max_count + 1}
    rows = await database.execute(build_cluster_query(frozenset(parameters)), parameters)
    return [build_cluster(row, grid, criteria.box, max_count) for row in rows]


def split_at_antimeridian(viewport: MapBounds) -> list[Box]:
    box = Box(**dict(viewport))
    return [box] if box.west <= box.east else [box._replace(east=180), box._replace(west=-180)]


def choose_grid(boxes: list[Box]) -> Grid:
    height = boxes[0].north - boxes[0].south
    width = sum(box.east - box.west for box in boxes)
    sizes = (height / MAX_ROW_COUNT, width / MAX_COLUMN_COUNT)
    return Grid(*(2.0 ** ceil(log2(max(size, VENUE_SPAN_DEGREES / 4))) for size in sizes))


def get_cell_box(grid: Grid, row: int, column: int) -> Box:
    # A position on the north or east edge belongs to the next cell.
    return Box(
        south=row * grid.cell_height,
        north=nextafter((row + 1) * grid.cell_height, -inf),
        west=column * grid.cell_width,
        east=nextafter((column + 1) * grid.cell_width, -inf),
    )


def split_into_cells(box: Box, grid: Grid) -> list[Box]:
    return [
        cell
        for row in list_grid_indexes(box.south, box.north, grid.cell_height)
        for column in list_grid_indexes(box.west, box.east, grid.cell_width)
        if (cell := intersect_boxes(box, get_cell_box(grid, row, column)))
    ]


@lru_cache(maxsize=STATEMENT_CACHE_SIZE)
def build_cluster_query(names: ParameterNames) -> Select[*tuple[Any, ...]]:
    boxes = build_box_table()
    matches = select_matches(names, boxes).limit(bindparam("box_limit", type_=Integer)).lateral()
    lat, lng = matches.c.lat, matches.c.lng
    cell = (
        cast(func.floor(lat / bindparam("cell_height", type_=Double)), BigInteger).label("row"),
        cast(func.floor(lng / bindparam("cell_width", type_=Double)), BigInteger).label("column"),
    )
    return (
        select(
            *cell,
            func.count().label("match_count"),
            func.avg(lat).label("lat"),
            func.avg(lng).label("lng"),
            func.min(lat).label("south"),
            func.max(lat).label("north"),
            func.min(lng).label("west"),
            func.max(lng).label("east"),
            func.min(matches.c.price_cents).label("price_cents"),
            func.min(matches.c.currency).label("currency"),
            func.array_agg(matches.c.id)[1 : bindparam("max_count", type_=Integer)].label(
                "activity_ids"
            ),
        )
        .select_from(boxes.join(matches, true()))
        .group_by(*cell)
        .order_by(*cell)
    )


def build_cluster(
    row: Row[*tuple[Any, ...]], grid: Grid, search_box: Box, max_count: int
) -> ActivityCluster:
    bounds = Box(row.south, row.north, row.west, row.east)
    is_capped = row.match_count > max_count
    if is_capped:
        # The matches that were not read may be anywhere in the cell.
        bounds = intersect_boxes(search_box, get_cell_box(grid, row.row, row.column)) or bounds
    span = max(bounds.north - bounds.south, bounds.east - bounds.west)
    is_single_venue = span <= VENUE_SPAN_DEGREES
    pin = ActivityPin(id=row.activity_ids[0], price_cents=row.price_cents, currency=row.currency)
    return ActivityCluster(
        key=f"{row.row}:{row.column}",
        count=min(row.match_count, max_count),
        is_capped=is_capped,
        lat=row.lat,
        lng=row.lng,
        bounds=MapBounds(**bounds._asdict()),
        activity=pin if row.match_count == 1 else None,
        is_single_venue=is_single_venue,
        activity_ids=row.activity_ids if is_single_venue else row.activity_ids[:SAMPLE_ID_COUNT],
    )
