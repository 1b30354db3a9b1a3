"""Writing imported listings, with a constant number of statements for each batch."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID, uuid4, uuid5

from pydantic_core import to_json
from sqlalchemy import ARRAY, JSON, Uuid, any_, cast, delete, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.database import Base
from puddlehop.importing.listings import Listing
from puddlehop.providers.models import Provider

PROVIDER_NAMESPACE = UUID("6f1d3c0a-52b7-4e0c-9a47-0d5c8e2b7f31")


class ImportTarget(NamedTuple):
    provider_id: UUID
    photo_id: UUID


def derive_provider_id(provider_name: str) -> UUID:
    """Return a version 5 UUID, which no provider that a user creates (version 4) can have."""
    return uuid5(PROVIDER_NAMESPACE, provider_name.casefold())


async def upsert_provider(database: AsyncSession, provider_name: str, now: datetime) -> UUID:
    provider_id = derive_provider_id(provider_name)
    # The update locks the row, so two imports into one provider run one after the other.
    await database.execute(
        insert(Provider)
        .values(id=provider_id, name=provider_name, created_at=now)
        .on_conflict_do_update(index_elements=[Provider.id], set_={"name": provider_name})
    )
    return provider_id


async def list_external_ids(database: AsyncSession, provider_id: UUID) -> set[str | None]:
    query = select(Activity.external_id).where(Activity.provider_id == provider_id)
    return set(await database.scalars(query))


def build_upsert(
    model: type[Base], rows: Sequence[dict[str, Any]], updated_columns: Sequence[str]
) -> Insert:
    """Upsert by id in one statement, so that the search index's triggers run once a batch."""
    source = func.json_populate_recordset(
        literal_column(f"NULL::{model.__tablename__}"),
        cast(literal(to_json(rows, by_alias=False).decode()), JSON),
    ).table_valued(*rows[0])
    # SQLAlchemy sends nulls for Python-side defaults when an INSERT has another as its CTE.
    statement = insert(model).from_select(list(rows[0]), select(source), include_defaults=False)
    return statement.on_conflict_do_update(
        index_elements=["id"],
        set_={column: statement.excluded[column] for column in updated_columns},
    )


async def store_listings(
    database: AsyncSession, target: ImportTarget, listings: Sequence[Listing], now: datetime
) -> None:
    """Create or update the activities. An update keeps status, ratings and creation time."""
    listings_by_id = {uuid5(target.provider_id, each.external_id): each for each in listings}
    rows = [
        {
            **listing.columns,
            "id": activity_id,
            "provider_id": target.provider_id,
            "external_id": listing.external_id,
            "photo_ids": [target.photo_id],
            "status": ActivityStatus.PUBLISHED,
            "rating_avg": 0,
            "rating_count": 0,
            "created_at": now,
        }
        for activity_id, listing in listings_by_id.items()
    ]
    statement = build_upsert(Activity, rows, [*listings[0].columns, "photo_ids"])
    if session_rows := await reconcile_upcoming_sessions(database, listings_by_id, now):
        # Triggers run after the whole statement, so an activity is indexed once, with sessions.
        session_upsert = build_upsert(ActivitySession, session_rows, ["ends_at", "capacity"])
        statement = statement.add_cte(session_upsert.cte())
    await database.execute(statement)


async def reconcile_upcoming_sessions(
    database: AsyncSession, listings_by_id: dict[UUID, Listing], now: datetime
) -> list[dict[str, Any]]:
    """Delete the sessions that the file no longer has, and return the rows to upsert.

    Past, booked and cancelled sessions stay as they are.
    """
    pending_rows = {
        (activity_id, starts_at): {
            "id": uuid4(),
            "activity_id": activity_id,
            "starts_at": starts_at,
            "ends_at": ends_at,
            "capacity": listing.capacity,
            "booked": 0,
        }
        for activity_id, listing in listings_by_id.items()
        for starts_at, ends_at in listing.upcoming_occurrences
    }
    stored_sessions = await database.execute(
        select(ActivitySession.__table__).where(
            ActivitySession.activity_id == any_(literal(list(listings_by_id), ARRAY(Uuid))),
            ActivitySession.starts_at > now,
        )
    )
    obsolete_ids = []
    for session in stored_sessions:
        key = (session.activity_id, session.starts_at)
        row = pending_rows.pop(key, None)
        if session.booked or session.cancelled_at:
            continue
        if row is None:
            obsolete_ids.append(session.id)
        elif (row["ends_at"], row["capacity"]) != (session.ends_at, session.capacity):
            pending_rows[key] = row | {"id": session.id}
    await database.execute(
        delete(ActivitySession)
        .where(ActivitySession.id == any_(literal(obsolete_ids, ARRAY(Uuid))))
        .execution_options(synchronize_session=False)
    )
    return list(pending_rows.values())
