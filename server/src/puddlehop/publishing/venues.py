"""Applying a request's position and time zone."""

from sqlalchemy import func, select
from sqlalchemy.exc import DataError
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity
from puddlehop.errors import InvalidFieldError
from puddlehop.geo.coordinates import Coordinates, compute_distance_km
from puddlehop.geo.nearest import get_time_zone
from puddlehop.publishing.activity_schemas import ActivityChanges

# A shorter move refines the pin within one venue.
MIN_MOVE_KM = 0.2


def get_position(activity: Activity) -> Coordinates | None:
    if activity.lat is None or activity.lng is None:
        return None
    return Coordinates(activity.lat, activity.lng)


def has_pin_moved(activity: Activity, previous_position: Coordinates | None) -> bool:
    position = get_position(activity)
    if position is None or previous_position is None:
        return False
    return compute_distance_km(previous_position, position) >= MIN_MOVE_KM


async def check_database_time_zone(database: AsyncSession, name: str) -> None:
    # Python knows aliases that PostgreSQL may lack, and one such row would fail every search.
    try:
        await database.execute(select(func.timezone(name, func.now())))
    except DataError as error:
        raise InvalidFieldError(
            "timeZone", f"must be a canonical IANA time zone, got {name}"
        ) from error


async def choose_time_zone(
    database: AsyncSession,
    activity: Activity,
    changes: ActivityChanges,
    previous_position: Coordinates | None,
) -> str | None:
    """Return the time zone for the activity's new position. Moving the pin keeps a chosen zone."""
    if changes.time_zone:
        if changes.time_zone != activity.time_zone:
            await check_database_time_zone(database, changes.time_zone)
        return changes.time_zone

    position = get_position(activity)
    is_reset = activity.time_zone is None or "time_zone" in changes.model_fields_set
    if position is None or (position == previous_position and not is_reset):
        return activity.time_zone
    nearest_zone = await get_time_zone(database, position)
    if is_reset or previous_position is None:
        return nearest_zone
    has_left_zone = nearest_zone != await get_time_zone(database, previous_position)
    return nearest_zone if has_left_zone else activity.time_zone
