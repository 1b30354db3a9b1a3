"""Parser for GeoNames postal code files (https://download.geonames.org/export/zip/)."""

import re
import zipfile
from codecs import BOM_UTF8
from collections import defaultdict
from collections.abc import Iterable, Iterator
from pathlib import Path
from statistics import median
from typing import NamedTuple

from puddlehop.geo.normalization import build_search_key

MIN_COLUMN_COUNT = 11
MAX_CODE_LENGTH = 20


class PostalRecord(NamedTuple):
    """One row of `geo_postal_codes`, in column order."""

    search_key: str
    country_code: str
    code: str
    name: str
    region_code: str
    region_name: str
    lat: float
    lng: float


class RejectedLine(NamedTuple):
    line_number: int
    reason: str


class PostalFile(NamedTuple):
    records: list[PostalRecord]
    rejected_lines: list[RejectedLine]


def read_postal_file(path: Path) -> PostalFile:
    """Parse the text or zip file at `path` into one record for each country and code."""
    records = []
    rejected_lines = []
    for line_number, line in enumerate(read_lines(path), start=1):
        if not line.strip():
            continue
        try:
            records.append(parse_postal_line(line.removeprefix(BOM_UTF8).decode()))
        except ValueError as error:
            rejected_lines.append(RejectedLine(line_number, str(error)))
    return PostalFile(merge_postal_records(records), rejected_lines)


def read_lines(path: Path) -> Iterator[bytes]:
    if not zipfile.is_zipfile(path):
        with path.open("rb") as file:
            yield from file
        return
    with zipfile.ZipFile(path) as archive:
        for member_name in archive.namelist():
            if member_name.endswith(".txt") and member_name != "readme.txt":
                with archive.open(member_name) as member:
                    yield from member


def parse_postal_line(line: str) -> PostalRecord:
    """Return the record in `line`, or raise ValueError naming the invalid column."""
    if "\0" in line:
        raise ValueError("line contains a NUL byte")
    columns = [column.strip() for column in line.split("\t")]
    if len(columns) < MIN_COLUMN_COUNT:
        raise ValueError(f"expected {MIN_COLUMN_COUNT} tab-separated columns, got {len(columns)}")
    country_code, code, name, region_name, region_code = columns[:5]
    if not re.fullmatch(r"[A-Z]{2}", country_code):
        raise ValueError(f"country code must be two upper-case letters, got {country_code!r}")
    # Some countries are listed with a prefix that residents omit, as in "LV-1050".
    search_key = build_search_key(re.sub(r"^[A-Z]{1,2}-", "", code))
    if not 0 < len(search_key) <= MAX_CODE_LENGTH:
        raise ValueError(f"postal code must have 1 to {MAX_CODE_LENGTH} characters, got {code!r}")
    if not name:
        raise ValueError("place name is empty")
    lat = parse_degrees(columns[9], "latitude", limit=90)
    lng = parse_degrees(columns[10], "longitude", limit=180)
    return PostalRecord(search_key, country_code, code, name, region_code, region_name, lat, lng)


def parse_degrees(text: str, column_name: str, limit: int) -> float:
    if not re.fullmatch(r"-?\d+(\.\d+)?([eE]-?\d+)?", text) or abs(float(text)) > limit:
        raise ValueError(f"{column_name} must be a number from -{limit} to {limit}, got {text!r}")
    return float(text)


def merge_postal_records(records: Iterable[PostalRecord]) -> list[PostalRecord]:
    """Keep the most central record of each code; GeoNames has one for each locality in it."""
    records_by_code = defaultdict(list)
    for record in records:
        records_by_code[record.search_key, record.country_code].append(record)
    return [select_central_record(group) for group in records_by_code.values()]


def select_central_record(records: list[PostalRecord]) -> PostalRecord:
    median_lat = median(record.lat for record in records)
    median_lng = median(record.lng for record in records)
    return min(
        records,
        key=lambda record: round(abs(record.lat - median_lat) + abs(record.lng - median_lng), 6),
    )
