"""Creating, copying and editing activities."""

from datetime import datetime
from typing import Any
from uuid import UUID, uuid4, uuid5
from zoneinfo import ZoneInfo

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.fields import MAX_TITLE_LENGTH
from puddlehop.activities.models import Activity
from puddlehop.activities.opening_hours import OpeningPeriod
from puddlehop.activities.prices import check_price
from puddlehop.audit.models import AuditAction
from puddlehop.audit.places import record_activity_change
from puddlehop.media.attachments import resolve_photo_urls
from puddlehop.providers.service import get_managed_provider
from puddlehop.publishing.access import select_future_sessions
from puddlehop.publishing.activity_schemas import ActivityChanges, NewActivity
from puddlehop.publishing.audience import apply_audience_changes
from puddlehop.publishing.change_notices import notify_address_change
from puddlehop.publishing.completeness import complete_activity
from puddlehop.publishing.errors import ActivityHasSessionsError
from puddlehop.publishing.session_editing import move_sessions_to_zone
from puddlehop.publishing.venues import choose_time_zone, get_position, has_pin_moved

# The request fields that are stored as they are, in the column of the same name.
VERBATIM_FIELDS = {
    "title", "description", "price_cents", "currency", "ticket_covers", "ticket_unit", "setting",
    "amenities", "lat", "lng", "address",
}  # fmt: skip
COPIED_COLUMNS = VERBATIM_FIELDS | {
    "category", "participants", "age_min_months", "age_max_months", "time_zone", "photo_ids",
    "opening_hours",
}  # fmt: skip
COPY_SUFFIX = " (copy)"


async def insert_draft(
    database: AsyncSession, provider_id: UUID, request_id: UUID | None, columns: dict[str, Any]
) -> Activity:
    """Insert a draft, or return the activity that `request_id` created before, locked."""
    activity_id = uuid5(provider_id, f"request {request_id}") if request_id else uuid4()
    activities = await database.scalars(
        insert(Activity)
        .values(id=activity_id, provider_id=provider_id, **columns)
        # Unlike DO NOTHING, this returns the existing row.
        .on_conflict_do_update(index_elements=[Activity.id], set_={"status": Activity.status})
        .returning(Activity)
    )
    return activities.one()


async def create_activity(
    database: AsyncSession, user: User, request: NewActivity, now: datetime
) -> Activity:
    provider = await get_managed_provider(database, user, request.provider_id)
    columns = {"created_at": now}
    activity = await insert_draft(database, provider.id, request.client_request_id, columns)
    await update_activity(database, user, activity, request, now)
    record_activity_change(database, user, activity, AuditAction.CREATE, now)
    return activity


async def duplicate_activity(
    database: AsyncSession, original: Activity, request_id: UUID | None, now: datetime
) -> Activity:
    """Copy `original` into a draft, without its sessions and ratings."""
    columns = {column: getattr(original, column) for column in COPIED_COLUMNS}
    columns["created_at"] = now
    if original.title:
        columns["title"] = original.title[: MAX_TITLE_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX
    return await insert_draft(database, original.provider_id, request_id, columns)


async def update_activity(
    database: AsyncSession, user: User, activity: Activity, changes: ActivityChanges, now: datetime
) -> None:
    """Apply `changes` to the locked `activity`."""
    previous_address, previous_zone = activity.address, activity.time_zone
    previous_position = get_position(activity)
    # A flush of a half-applied edit could violate the table's constraints.
    with database.no_autoflush:
        for field in VERBATIM_FIELDS & changes.model_fields_set:
            setattr(activity, field, getattr(changes, field))
        check_price(activity.price_cents, activity.currency)
        apply_audience_changes(activity, changes)
        activity.time_zone = await choose_time_zone(database, activity, changes, previous_position)
        if "photo_urls" in changes.model_fields_set:
            activity.photo_ids = await resolve_photo_urls(
                database, user.id, changes.photo_urls, activity.photo_ids
            )
        if "opening_hours" in changes.model_fields_set:
            await set_opening_hours(database, activity, changes.opening_hours, now)
        if activity.status is ActivityStatus.PUBLISHED:
            complete_activity(activity)

    if previous_zone and previous_zone != activity.time_zone:
        await move_sessions_to_zone(database, activity, ZoneInfo(previous_zone), now)
    if activity.address != previous_address or has_pin_moved(activity, previous_position):
        await notify_address_change(database, activity.id, now)


async def set_opening_hours(
    database: AsyncSession, activity: Activity, periods: list[OpeningPeriod], now: datetime
) -> None:
    if periods and await database.scalar(select_future_sessions(activity.id, now).limit(1)):
        raise ActivityHasSessionsError(
            f"activity_id={activity.id} has future sessions, so it cannot have openingHours",
            {"openingHours": "must be empty while the activity has future sessions"},
        )
    activity.opening_hours = [period.model_dump(mode="json") for period in periods]
