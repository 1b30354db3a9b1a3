"""Parsing of numbers and prices in the formats of any locale."""

import re
from decimal import Decimal
from enum import StrEnum
from typing import NamedTuple

from puddlehop.activities.prices import MINOR_UNIT_DIGITS


class DecimalSeparator(StrEnum):
    POINT = "point"
    COMMA = "comma"


class Price(NamedTuple):
    amount: Decimal
    # The currencies that the sign can stand for, the most common first; empty without a sign.
    currencies: tuple[str, ...] = ()


AMOUNT_PATTERNS = {
    DecimalSeparator.POINT: re.compile(r"(?:[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.\d+)?"),
    DecimalSeparator.COMMA: re.compile(r"(?:[1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,\d+)?"),
}
PRICE_PATTERN = re.compile(r"(?P<prefix>[^\d.,]*)(?P<amount>[\d.,]*\d)(?:[.,]-)?(?P<suffix>\D*)")
DIGIT_GROUP_SPACE = re.compile(r"(?<=\d)[\s'’](?=\d{3}(?!\d))")
CURRENCY_SIGNS: dict[str, tuple[str, ...]] = {
    "": (),
    "$": ("USD", "AUD", "CAD", "HKD", "MXN", "NZD", "SGD", "TWD"),
    "US$": ("USD",),
    "CA$": ("CAD",),
    "A$": ("AUD",),
    "€": ("EUR",),
    "£": ("GBP",),
    "¥": ("JPY",),
    "円": ("JPY",),
    "₪": ("ILS",),
    "₱": ("PHP",),
    "฿": ("THB",),
    "ZŁ": ("PLN",),
    "KČ": ("CZK",),
    "FT": ("HUF",),
    "KR": ("SEK", "DKK", "NOK"),
} | {code: (code,) for code in MINOR_UNIT_DIGITS}


def find_decimal_separators(amount: str) -> list[DecimalSeparator]:
    """Return the separators with which `amount` is a number: both for "12" and for "1,234"."""
    return [separator for separator, form in AMOUNT_PATTERNS.items() if form.fullmatch(amount)]


def split_price(text: str) -> tuple[str, str]:
    """Return the amount and the currency sign; the amount is empty if `text` has no single one."""
    match = PRICE_PATTERN.fullmatch(DIGIT_GROUP_SPACE.sub("", text))
    if match is None:
        return "", ""
    return match["amount"], (match["prefix"] + match["suffix"]).strip().rstrip(".").upper()


def parse_price(text: str, file_separator: DecimalSeparator | None) -> Price:
    if text.lower() == "free":
        return Price(Decimal(0))
    amount, sign = split_price(text)
    separators = find_decimal_separators(amount)
    if not amount or not separators or sign not in CURRENCY_SIGNS:
        raise ValueError("must be 'Free' or one amount of 0 or more in a supported currency")
    if len(separators) > 1 and not amount.isdigit():
        if file_separator is None:
            raise ValueError("is ambiguous; pass --decimal-separator point or comma")
        separators = [file_separator]
    group_separator = "," if separators[0] is DecimalSeparator.POINT else "."
    return Price(
        Decimal(amount.replace(group_separator, "").replace(",", ".")), CURRENCY_SIGNS[sign]
    )


def parse_whole_number(text: str) -> int:
    match = re.fullmatch(r"(\d{1,9})(?:[.,]0{1,2})?", text)
    if match is None:
        raise ValueError("must be a whole number of 0 or more")
    return int(match[1])


def parse_degrees(text: str) -> float:
    # A coordinate is below 1,000, so its separator is always the decimal one.
    try:
        return float(text.replace(",", ".").replace("−", "-").removesuffix("°"))
    except ValueError:
        raise ValueError("must be decimal degrees such as -87.6533") from None
