"""Bounding boxes, and their form as the parameters and the FROM item of a statement."""

from collections.abc import Sequence
from math import asin, cos, degrees, floor, radians, sin
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Double,
    FromClause,
    Integer,
    TableValuedAlias,
    and_,
    any_,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY

from puddlehop.geo.coordinates import EARTH_RADIUS_KM, Coordinates
from puddlehop.search.models import CELLS_PER_DEGREE, CELLS_PER_ROW

# Keeps a position on the edge of a circle inside its box despite rounding errors.
BOX_MARGIN_KM = 0.001
# PostgreSQL reports an underflow for the square of a value such as 1e-200.
COORDINATE_DECIMALS = 9


class Box(NamedTuple):
    """Inclusive bounds in degrees. A box never spans the antimeridian."""

    south: float
    north: float
    west: float
    east: float


def compute_bounding_box(center: Coordinates, radius_km: float) -> Box:
    """Return a box around the circle; it has every longitude at a pole or the antimeridian."""
    angle = (radius_km + BOX_MARGIN_KM) / EARTH_RADIUS_KM
    south, north = center.lat - degrees(angle), center.lat + degrees(angle)
    if south > -90 and north < 90:
        half_width = degrees(asin(min(sin(angle) / cos(radians(center.lat)), 1)))
        if abs(center.lng) + half_width < 180:
            return Box(south, north, center.lng - half_width, center.lng + half_width)
    return Box(max(south, -90), min(north, 90), -180, 180)


def intersect_boxes(first: Box, second: Box) -> Box | None:
    box = Box(
        max(first.south, second.south),
        min(first.north, second.north),
        max(first.west, second.west),
        min(first.east, second.east),
    )
    return box if box.south <= box.north and box.west <= box.east else None


def list_grid_indexes(start: float, end: float, cell_size: float) -> range:
    return range(floor(start / cell_size), floor(end / cell_size) + 1)


def list_index_cells(box: Box) -> list[int]:
    """Return the values of `search_entries.cells` that a position in `box` can have."""
    return [
        row * CELLS_PER_ROW + column
        for row in list_grid_indexes(box.south, box.north, 1 / CELLS_PER_DEGREE)
        for column in list_grid_indexes(box.west, box.east, 1 / CELLS_PER_DEGREE)
    ]


def build_box_table(*extra_columns: str) -> TableValuedAlias:
    """Build a table with one row for each box of `build_box_parameters`, in their order."""
    columns = (*Box._fields, *extra_columns)
    arrays = [bindparam(f"box_{column}", type_=ARRAY(Double)) for column in columns]
    table = func.unnest(*arrays).table_valued(*columns, with_ordinality="ordinal")
    return table.render_derived("boxes")


def build_box_parameters(boxes: Sequence[Box]) -> dict[str, Any]:
    return {f"box_{field}": [getattr(box, field) for box in boxes] for field in Box._fields}


def build_box_condition(entries: FromClause, boxes: FromClause) -> ColumnElement[bool]:
    return and_(
        entries.c.lng.between(boxes.c.west, boxes.c.east),
        entries.c.lat.between(boxes.c.south, boxes.c.north),
    )


def build_band_condition(
    band: ColumnElement[Any], bands_per_degree: int, boxes: FromClause
) -> ColumnElement[bool]:
    """Build "`band` overlaps the box", with which an index reads one range for each band."""
    first_band = cast(func.floor(boxes.c.south * bands_per_degree), Integer)
    last_band = cast(func.floor(boxes.c.north * bands_per_degree), Integer)
    bands = select(func.generate_series(first_band, last_band)).correlate(boxes)
    return band == any_(func.array(bands.scalar_subquery()))


def build_center_parameters(center: Coordinates) -> dict[str, Any]:
    return {
        "center_lat": round(center.lat, COORDINATE_DECIMALS),
        "center_lng": round(center.lng, COORDINATE_DECIMALS),
    }


def build_center_distance_km(
    lat: ColumnElement[float], lng: ColumnElement[float]
) -> ColumnElement[float]:
    """Build the distance from the position in `build_center_parameters`."""
    center = bindparam("center_lat", type_=Double), bindparam("center_lng", type_=Double)
    return func.compute_distance_km(*center, lat, lng, type_=Double)
