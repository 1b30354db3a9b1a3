"""The rules that span a row's fields: its ages, its price and its sessions."""

from datetime import datetime, timedelta
from functools import cache
from typing import Any, NamedTuple
from zoneinfo import ZoneInfo

from babel.numbers import get_territory_currencies

from puddlehop.activities.ages import MAX_AGE_MONTHS, MAX_AGE_YEARS, MonthRange
from puddlehop.activities.participants import derive_participants
from puddlehop.activities.prices import MINOR_UNIT_DIGITS, convert_to_minor_units
from puddlehop.activities.recurrence import Occurrence, WeeklySchedule, expand_weekly_schedule
from puddlehop.importing.conventions import Conventions
from puddlehop.importing.rows import ImportRow
from puddlehop.importing.venues import Venue

FREE_ACTIVITY_CURRENCY = "USD"


class Listing(NamedTuple):
    external_id: str
    # Values by the name of their `Activity` column.
    columns: dict[str, Any]
    upcoming_occurrences: list[Occurrence]
    capacity: int


def build_listing(
    external_id: str, row: ImportRow, venue: Venue, conventions: Conventions, now: datetime
) -> Listing:
    ages = compute_age_range(row, conventions)
    currency = choose_currency(row, venue.country_code)
    columns = {
        "title": row.title,
        "description": row.description,
        "category": row.category,
        "participants": row.participants or derive_participants(row.category, ages),
        "age_min_months": ages.first,
        "age_max_months": ages.last,
        "price_cents": convert_to_minor_units(row.price.amount, currency, "price"),
        "currency": currency,
        "setting": row.setting,
        "amenities": row.amenities,
        "lat": venue.position.lat,
        "lng": venue.position.lng,
        "address": row.address,
        "time_zone": venue.time_zone,
        "url": row.url,
        "opening_hours": row.opening_hours,
    }
    occurrences = list_upcoming_occurrences(row, ZoneInfo(venue.time_zone), now)
    return Listing(external_id, columns, occurrences, row.capacity)


def add_months(field: str, years: int | None, months: int) -> int:
    """Return an age in months. Files write 18 months as 18 alone, as 1 and 6, or as 1 and 18."""
    if months < 12:
        return (years or 0) * 12 + months
    if years and years != months // 12:
        raise ValueError(f"{field}Months {months} contradicts {field} {years}")
    return months


def compute_age_range(row: ImportRow, conventions: Conventions) -> MonthRange:
    first = add_months("ageMin", row.age_min, row.age_min_months or 0)
    if first > MAX_AGE_MONTHS:
        raise ValueError(f"ageMin must be at most {MAX_AGE_YEARS}, got {first // 12}")
    upper_limits = [MAX_AGE_MONTHS]
    if row.age_under:
        upper_limits.append(row.age_under * 12 - 1)
    if row.age_max_months:
        upper_limits.append(add_months("ageMax", row.age_max, row.age_max_months))
    elif row.age_max or (row.age_max == 0 and not conventions.zero_age_max_is_unlimited):
        upper_limits.append(row.age_max * 12 + 11)
    last = min(upper_limits)
    if last < first:
        raise ValueError(f"the maximum age ({last} months) is below ageMin ({first} months)")
    return MonthRange(first, last)


@cache
def get_local_currency(country_code: str) -> str | None:
    currencies = get_territory_currencies(country_code)
    return next((currency for currency in currencies if currency in MINOR_UNIT_DIGITS), None)


def choose_currency(row: ImportRow, country_code: str) -> str:
    """Prefer the currency field, then the price's sign, then the currency of the country."""
    sign_currencies = row.price.currencies
    if row.currency:
        if sign_currencies and row.currency not in sign_currencies:
            raise ValueError(f"price is in {sign_currencies[0]}, but currency is {row.currency}")
        return row.currency
    local_currency = get_local_currency(country_code)
    if sign_currencies and local_currency not in sign_currencies:
        return sign_currencies[0]
    if local_currency is None and row.price.amount:
        raise ValueError(f"currency is empty, and that of country {country_code} is not supported")
    return local_currency or FREE_ACTIVITY_CURRENCY


def build_schedule(row: ImportRow) -> WeeklySchedule | None:
    if not (row.weekdays or row.first_date or row.last_date or row.start_time or row.end_time):
        return None
    if row.opening_hours:
        raise ValueError("has both openingHours and a schedule; a drop-in has no sessions")
    if row.first_date is None or row.start_time is None or row.end_time is None:
        raise ValueError("a schedule needs firstDate, startTime and endTime")
    if row.weekdays and row.last_date is None:
        raise ValueError("a schedule with weekdays needs lastDate")
    last_date = row.last_date or row.first_date
    if last_date > row.first_date and not row.weekdays:
        raise ValueError("a schedule of several days needs weekdays")
    schedule = WeeklySchedule(
        weekdays=row.weekdays or {row.first_date.isoweekday()},
        first_date=row.first_date,
        last_date=last_date,
        skipped_dates=row.skipped_dates,
        start_time=row.start_time,
        end_time=row.end_time,
    )
    days_to_first_match = min((day - row.first_date.isoweekday()) % 7 for day in schedule.weekdays)
    if row.first_date + timedelta(days=days_to_first_match) > last_date:
        raise ValueError(f"no date from {row.first_date} to {last_date} falls on its weekdays")
    return schedule


def list_upcoming_occurrences(row: ImportRow, zone: ZoneInfo, now: datetime) -> list[Occurrence]:
    schedule = build_schedule(row)
    if schedule is None:
        return []
    # Past dates are not stored, so they do not count towards the limit.
    schedule.first_date = max(schedule.first_date, now.astimezone(zone).date())
    return [each for each in expand_weekly_schedule(schedule, zone) if each.starts_at > now]
