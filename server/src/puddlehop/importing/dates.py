"""Parsing of dates, which never guesses between day and month."""

import re
from contextlib import suppress
from datetime import date, datetime
from enum import StrEnum
from functools import lru_cache


class DateOrder(StrEnum):
    DAY_FIRST = "dmy"
    MONTH_FIRST = "mdy"


NUMERIC_FORMATS = {
    DateOrder.DAY_FIRST: ["%d %m %Y", "%d %m %y"],
    DateOrder.MONTH_FIRST: ["%m %d %Y", "%m %d %y"],
}
UNAMBIGUOUS_FORMATS = ["%Y %m %d", "%d %b %Y", "%d %B %Y", "%b %d %Y", "%B %d %Y", "%d %b %y"]
# Spreadsheets append midnight to a date whose cell has a date and time format.
MIDNIGHT_SUFFIX = re.compile(r"[ T](?:0?0:00(?::00)?(?:\.0+)?Z?|12:00(?::00)? AM)$")


def match_formats(text: str, formats: list[str]) -> date | None:
    parts = " ".join(re.findall(r"\w+", MIDNIGHT_SUFFIX.sub("", text)))
    for date_format in formats:
        with suppress(ValueError):
            return datetime.strptime(parts, date_format).date()  # noqa: DTZ007 (no time of day)
    return None


@lru_cache(maxsize=4096)
def find_numeric_readings(text: str) -> dict[DateOrder, date]:
    """Return the date that `text` stands for in each order in which it is valid."""
    readings = {order: match_formats(text, formats) for order, formats in NUMERIC_FORMATS.items()}
    return {order: reading for order, reading in readings.items() if reading}


@lru_cache(maxsize=4096)
def parse_date(text: str, file_order: DateOrder | None) -> date:
    if unambiguous_date := match_formats(text, UNAMBIGUOUS_FORMATS):
        return unambiguous_date
    readings = find_numeric_readings(text)
    if not readings:
        raise ValueError("is not a date; write it as in 2027-03-31")
    if file_order is None:
        if len(set(readings.values())) > 1:
            raise ValueError("is ambiguous; pass --date-order dmy or mdy")
        return next(iter(readings.values()))
    if file_order not in readings:
        raise ValueError(f"is not a date in the file's order, {file_order}")
    return readings[file_order]
