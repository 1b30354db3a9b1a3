"""Ages are stored in months. An age in years stands for twelve of them: 0-3 is 0-47 months."""

from typing import NamedTuple

MAX_AGE_YEARS = 17
MAX_AGE_MONTHS = MAX_AGE_YEARS * 12 + 11


class MonthRange(NamedTuple):
    first: int
    last: int


def convert_years_to_months(first_year: int, last_year: int) -> MonthRange:
    return MonthRange(first_year * 12, last_year * 12 + 11)
