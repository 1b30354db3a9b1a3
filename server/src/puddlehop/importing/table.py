"""Reading a CSV file: its encoding, its separator, its header row and its records."""

import csv
import io
import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice
from pathlib import Path
from typing import NamedTuple

from charset_normalizer import CharsetMatch, from_bytes

from puddlehop.importing.errors import UnusableInputError
from puddlehop.importing.mapping import FieldMapping
from puddlehop.importing.text import normalize_name

MAX_FILE_BYTES = 100 * 1024 * 1024
# In order of preference. Left to rank them, the library reads a UTF-8 "€" as cp1252.
DEFAULT_ENCODINGS = ["utf_8", "utf_16", "utf_32", "cp1252"]
# Text that looks more garbled than this is refused, unless --encoding names its encoding.
MAX_MESS_RATIO = 0.2
DELIMITERS = [",", ";", "\t", "|"]
MAX_HEADER_RECORD_INDEX = 50

# An oversized cell rejects its row by the field's own limit.
csv.field_size_limit(MAX_FILE_BYTES)


class Record(NamedTuple):
    line_number: int
    cells: list[str]
    syntax_error: str | None = None


@dataclass(frozen=True)
class Table:
    utf8_content: bytes
    encoding: str
    delimiter: str
    header: Record
    # The column index of each field that the header names.
    columns: dict[str, int]

    def read_data_records(self) -> Iterator[Record]:
        """Yield the records below the header, without blank rows and repeats of the header."""
        for record in read_records(self.utf8_content, self.delimiter):
            if record.line_number <= self.header.line_number or record.cells == self.header.cells:
                continue
            if any(map(str.strip, record.cells[len(self.header.cells) :])):
                problem = f"has more cells than the header; quote cells with {self.delimiter!r}"
                yield record._replace(syntax_error=problem)
            elif record.syntax_error or any(map(str.strip, record.cells)):
                yield record

    def list_ignored_headers(self) -> list[str]:
        return [
            cell.strip()
            for index, cell in enumerate(self.header.cells)
            if cell.strip() and index not in self.columns.values()
        ]


def read_records(utf8_content: bytes, delimiter: str) -> Iterator[Record]:
    # `StringIO` would copy the whole file at 4 bytes a character.
    lines = io.TextIOWrapper(io.BytesIO(utf8_content), encoding="utf-8")
    # Without `strict`, an unclosed quote would silently absorb the rows that follow it.
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    while True:
        line_number = reader.line_num + 1
        try:
            yield Record(line_number, next(reader))
        except csv.Error as error:
            problem = f"has an unbalanced quote ({error}); skipped through line {reader.line_num}"
            yield Record(line_number, [], problem)
        except StopIteration:
            return


def decode_file(path: Path, encoding: str | None) -> CharsetMatch:
    if (size := path.stat().st_size) > MAX_FILE_BYTES:
        raise UnusableInputError(f"{path.name} exceeds the limit of 100 MB, got {size} bytes")
    content = path.read_bytes()
    encodings = [encoding] if encoding else DEFAULT_ENCODINGS
    max_mess_ratio = math.inf if encoding else MAX_MESS_RATIO
    for candidate in encodings:
        if matches := from_bytes(content, cp_isolation=[candidate], threshold=max_mess_ratio):
            return matches[0]
    raise UnusableInputError(
        f"{path.name} is not text in {' or '.join(encodings)}; "
        "save it as 'CSV UTF-8', or name its encoding with --encoding"
    )


def read_table(path: Path, mapping: FieldMapping, encoding: str | None) -> Table:
    decoded = decode_file(path, encoding)
    utf8_content = str(decoded).encode()
    candidates = [
        Table(utf8_content, decoded.encoding, delimiter, record, mapping.find_columns(record.cells))
        for delimiter in DELIMITERS
        for record in islice(read_records(utf8_content, delimiter), MAX_HEADER_RECORD_INDEX)
    ]
    if not candidates:
        raise UnusableInputError(f"{path.name} is empty")
    # The header is the first row that names the most fields, which also settles the separator.
    table = max(candidates, key=lambda candidate: len(candidate.columns))
    check_header(table, mapping)
    return table


def check_header(table: Table, mapping: FieldMapping) -> None:
    location = f"the header on line {table.header.line_number} ({table.header.cells!r:.500})"
    available_fields = table.columns.keys() | mapping.defaults.keys()
    for field, header in mapping.headers.items():
        if field not in table.columns:
            raise UnusableInputError(f"--column {field}={header}: no such column in {location}")
    for field in ["title", "category"]:
        if field not in available_fields:
            raise UnusableInputError(
                f"no {field} column in {location}; "
                f"pass --column {field}=HEADER or --default {field}=VALUE"
            )
    if "postalCode" not in available_fields and not {"lat", "lng"} <= available_fields:
        raise UnusableInputError(
            f"no lat and lng columns or postalCode column in {location}; name them with --column"
        )
    names = [normalize_name(cell) for cell in table.header.cells]
    for index in table.columns.values():
        if names.count(names[index]) > 1:
            raise UnusableInputError(f"{table.header.cells[index]!r} appears twice in {location}")
