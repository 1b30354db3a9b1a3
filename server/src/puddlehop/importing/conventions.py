"""What a whole file reveals about values that are ambiguous on their own."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import TypeVar

from puddlehop.importing.dates import DateOrder, find_numeric_readings
from puddlehop.importing.numbers import DecimalSeparator, find_decimal_separators, split_price

OptionT = TypeVar("OptionT")

EVIDENCE_FIELDS = {"firstDate", "lastDate", "price", "ageMin", "ageMax"}


@dataclass(frozen=True)
class Conventions:
    date_order: DateOrder | None = None
    decimal_separator: DecimalSeparator | None = None
    zero_age_max_is_unlimited: bool = False


def is_zero(text: str) -> bool:
    return bool(text) and not text.strip("0.,")


def find_proven_option(candidates_per_value: Iterable[Iterable[OptionT]]) -> OptionT | None:
    """Return the option that some value requires, unless another value requires a different one."""
    proven = {options[0] for options in map(list, candidates_per_value) if len(options) == 1}
    return proven.pop() if len(proven) == 1 else None


def infer_conventions(rows: Iterable[dict[str, str]], stated: Conventions) -> Conventions:
    """Fill in what `stated` leaves open from the values in `rows`."""
    dates: set[str] = set()
    prices: set[str] = set()
    has_zero_below_age_min = False
    for values in rows:
        dates.update((values.get("firstDate", ""), values.get("lastDate", "")))
        prices.add(values.get("price", ""))
        # "8 to 0" can only mean "8 and up", so "0 to 0" in the same file means all ages.
        if is_zero(values.get("ageMax", "")) and not is_zero(values.get("ageMin", "0")):
            has_zero_below_age_min = True
    separators_per_price = (find_decimal_separators(split_price(price)[0]) for price in prices)
    return Conventions(
        date_order=stated.date_order or find_proven_option(map(find_numeric_readings, dates)),
        decimal_separator=stated.decimal_separator or find_proven_option(separators_per_price),
        zero_age_max_is_unlimited=has_zero_below_age_min,
    )
