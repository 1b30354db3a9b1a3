"""Parsing of weekdays, times of day and weekly hours as people write them."""

import re
from datetime import time
from functools import lru_cache

from puddlehop.activities.opening_hours import OpeningPeriod

WEEKDAY_NAMES = [
    "mondays",
    "tuesdays",
    "wednesdays",
    "thursdays",
    "fridays",
    "saturdays",
    "sundays",
]
WEEKDAY_ALIASES = {
    "every day": "mon-sun",
    "everyday": "mon-sun",
    "daily": "mon-sun",
    "weekdays": "mon-fri",
    "weekends": "sat-sun",
    "weds": "wed",
}
RANGE_SEPARATOR = re.compile(r"\s*(?:[-–—]|\bto\b)\s*")
TIME_PATTERN = re.compile(
    r"(?P<hour>\d{1,2})(?:[:.h](?P<minute>\d\d)(?::\d\d)?)?\s*(?:(?P<meridiem>[ap])\.?(?:m\.?)?)?"
)
PERIODS_PATTERN = re.compile(r"(?P<weekdays>[^\d:]+):?\s*(?P<time_ranges>\d.*)")
END_OF_DAY = time(23, 59)


def parse_weekday(name: str) -> int:
    numbers = [number for number, full in enumerate(WEEKDAY_NAMES, 1) if full.startswith(name)]
    if len(numbers) != 1:
        raise ValueError(f"{name!r} does not name one weekday; write it as in 'Tu Th' or 'Mon-Fri'")
    return numbers[0]


def parse_weekdays(text: str) -> set[int]:
    """Return the ISO weekdays of a text such as "M W F", "Sat & Sun", "Mon-Fri" or "Daily"."""
    text = text.lower()
    for alias, replacement in WEEKDAY_ALIASES.items():
        text = text.replace(alias, replacement)
    weekdays: set[int] = set()
    for term in re.findall(r"[^\s,;/&.]+", RANGE_SEPARATOR.sub("-", text).replace(" and ", " ")):
        first_name, _, last_name = term.partition("-")
        first, last = parse_weekday(first_name), parse_weekday(last_name or first_name)
        weekdays.update((first - 1 + offset) % 7 + 1 for offset in range((last - first) % 7 + 1))
    return weekdays


def parse_time(text: str) -> time:
    match = TIME_PATTERN.fullmatch(text.lower().replace("noon", "12pm").replace("midnight", "12am"))
    # A bare hour such as "4" could be in the morning or in the afternoon.
    if match and (match["minute"] or match["meridiem"]):
        hour, minute = int(match["hour"]), int(match["minute"] or 0)
        if match["meridiem"] and 1 <= hour <= 12 and minute < 60:
            return time(hour % 12 + (12 if match["meridiem"] == "p" else 0), minute)
        if not match["meridiem"] and minute < 60 and (hour, minute) <= (24, 0):
            return time(hour % 24, minute)
    raise ValueError(f"{text!r} is not a time; write it as in '16:30' or '4:30 PM'")


def parse_time_range(text: str) -> tuple[time, time]:
    bounds = RANGE_SEPARATOR.split(text.strip())
    if len(bounds) != 2:
        raise ValueError(f"{text!r} is not a time range; write it as in '9:00-17:00'")
    if bounds[1].lower().rstrip(".").endswith(("p", "pm", "p.m")) and bounds[0][-1].isdigit():
        raise ValueError(f"{text!r} is ambiguous; write AM or PM after both times")
    opens_at, closes_at = map(parse_time, bounds)
    closes_at = END_OF_DAY if closes_at == time(0) else closes_at
    if closes_at <= opens_at:
        raise ValueError(f"{text!r} must end after it starts; use 24-hour times, or AM and PM")
    return opens_at, closes_at


@lru_cache(maxsize=1024)
def parse_weekly_hours(text: str) -> tuple[OpeningPeriod, ...]:
    """Parse a text such as "Mon-Fri 9:00-12:00, 13:00-17:00; Sat 10am-2pm; Sun closed"."""
    periods = []
    for rule in filter(None, map(str.strip, re.split(r"[;\n]", text))):
        if rule.lower().endswith(("closed", "off")):
            continue
        match = PERIODS_PATTERN.fullmatch(rule)
        if match is None:
            raise ValueError(f"{rule!r} needs weekdays and times, as in 'Mon-Fri 9:00-17:00'")
        for opens_at, closes_at in map(parse_time_range, match["time_ranges"].split(",")):
            periods += [
                OpeningPeriod(weekday=weekday, opens_at=opens_at, closes_at=closes_at)
                for weekday in sorted(parse_weekdays(match["weekdays"]))
            ]
    return tuple(periods)
