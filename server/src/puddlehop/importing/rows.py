"""The fields of an imported row, and the parsing of each from its cell's text."""

import re
from datetime import date, time
from enum import StrEnum
from functools import cache, partial
from typing import Annotated

from pydantic import BeforeValidator, Field, PlainValidator, ValidationInfo

from puddlehop.activities.enums import Amenity, Category, Participant, Setting
from puddlehop.activities.fields import (
    MAX_SESSION_CAPACITY,
    Address,
    Capacity,
    Description,
    TimeZoneName,
    Title,
    WebUrl,
)
from puddlehop.activities.opening_hours import OpeningPeriod
from puddlehop.activities.prices import Currency
from puddlehop.geo.coordinates import Latitude, Longitude
from puddlehop.geo.schemas import CountryCode
from puddlehop.importing.conventions import Conventions
from puddlehop.importing.dates import parse_date
from puddlehop.importing.numbers import Price, parse_degrees, parse_price, parse_whole_number
from puddlehop.importing.text import convert_to_plain_text, convert_to_single_line, normalize_name
from puddlehop.importing.times import parse_time, parse_weekdays, parse_weekly_hours
from puddlehop.schemas import ApiModel

MAX_CODE_LENGTH = 200


@cache
def find_member(enum_class: type[StrEnum], text: str) -> StrEnum | None:
    """Match `text` in any case and spacing, singular or plural."""
    name = normalize_name(text).removesuffix("s")
    return next((each for each in enum_class if each.lower().removesuffix("s") == name), None)


def parse_member(enum_class: type[StrEnum], text: str) -> StrEnum:
    member = find_member(enum_class, text)
    if member is None:
        raise ValueError(f"is unknown; use --map to replace it with one of {', '.join(enum_class)}")
    return member


def split_list(text: str) -> list[str]:
    return list(filter(None, map(str.strip, re.split(r"[,;|\n]", text))))


def parse_members(enum_class: type[StrEnum], text: str) -> list[StrEnum]:
    return list(dict.fromkeys(parse_member(enum_class, name) for name in split_list(text)))


def parse_capacity(text: str) -> int:
    return MAX_SESSION_CAPACITY if text.lower() == "unlimited" else parse_whole_number(text)


def add_missing_scheme(url: str) -> str:
    return f"https://{url}" if url.lower().startswith("www.") else url


def remove_number_format(code: str) -> str:
    """Undo an export's conversion of the code "60614" to the number 60614.0."""
    return re.sub(r"^(\d+)[.,]0+$", r"\1", code)


def get_conventions(info: ValidationInfo) -> Conventions:
    return info.context or Conventions()


def parse_price_cell(text: str, info: ValidationInfo) -> Price:
    return parse_price(text, get_conventions(info).decimal_separator)


def parse_date_cell(text: str, info: ValidationInfo) -> date:
    return parse_date(text, get_conventions(info).date_order)


def parse_dates_cell(text: str, info: ValidationInfo) -> set[date]:
    return {parse_date_cell(each, info) for each in split_list(text)}


CodeCell = Annotated[str, Field(max_length=MAX_CODE_LENGTH), BeforeValidator(remove_number_format)]
WholeNumberCell = Annotated[int | None, BeforeValidator(parse_whole_number)]
DateCell = Annotated[date | None, BeforeValidator(parse_date_cell)]
TimeCell = Annotated[time | None, BeforeValidator(parse_time)]


class ImportRow(ApiModel):
    """Validated from the non-empty cells by field name, with `Conventions` as the context."""

    external_id: CodeCell | None = None
    title: Annotated[Title, BeforeValidator(convert_to_single_line)]
    description: Annotated[Description, BeforeValidator(convert_to_plain_text)] = ""
    category: Annotated[Category, BeforeValidator(partial(parse_member, Category))]
    participants: Annotated[
        tuple[Participant, ...], BeforeValidator(partial(parse_members, Participant))
    ] = ()
    setting: Annotated[Setting, BeforeValidator(partial(parse_member, Setting))] = Setting.BOTH
    amenities: Annotated[tuple[Amenity, ...], BeforeValidator(partial(parse_members, Amenity))] = ()
    url: Annotated[WebUrl | None, BeforeValidator(add_missing_scheme)] = None

    age_min: WholeNumberCell = None
    age_min_months: WholeNumberCell = None
    age_max: WholeNumberCell = None
    age_max_months: WholeNumberCell = None
    age_under: WholeNumberCell = None

    price: Annotated[Price, PlainValidator(parse_price_cell)]
    currency: Currency | None = None

    address: Annotated[Address, BeforeValidator(convert_to_single_line)] = ""
    lat: Annotated[Latitude | None, BeforeValidator(parse_degrees)] = None
    lng: Annotated[Longitude | None, BeforeValidator(parse_degrees)] = None
    postal_code: CodeCell | None = None
    country: CountryCode | None = None
    time_zone: TimeZoneName | None = None

    opening_hours: Annotated[tuple[OpeningPeriod, ...], BeforeValidator(parse_weekly_hours)] = ()
    weekdays: Annotated[frozenset[int], BeforeValidator(parse_weekdays)] = frozenset()
    first_date: DateCell = None
    last_date: DateCell = None
    skipped_dates: Annotated[frozenset[date], BeforeValidator(parse_dates_cell)] = frozenset()
    start_time: TimeCell = None
    end_time: TimeCell = None
    capacity: Annotated[Capacity, BeforeValidator(parse_capacity)] = MAX_SESSION_CAPACITY


FIELD_NAMES = [field.alias or name for name, field in ImportRow.model_fields.items()]
