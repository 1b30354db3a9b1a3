from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, Uuid, false
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from puddlehop.activities.enums import (
    ActivityStatus,
    Amenity,
    Category,
    Participant,
    Setting,
    TicketUnit,
)
from puddlehop.database import Base, PrimaryKey, build_enum_type
from puddlehop.providers.models import Provider


class Activity(Base):
    """A listing. The nullable columns that `published_is_complete` names are empty in drafts."""

    __tablename__ = "activities"
    __table_args__ = (
        UniqueConstraint("provider_id", "external_id"),
        Index(None, "provider_id", "title", "id"),
        CheckConstraint("age_min_months <= age_max_months", name="age_range_is_ordered"),
        CheckConstraint("price_cents >= 0", name="price_is_not_negative"),
        CheckConstraint(
            "status <> 'published' OR (title <> '' AND cardinality(photo_ids) > 0"
            " AND num_nulls(category, age_min_months, age_max_months, lat, lng, time_zone) = 0)",
            name="published_is_complete",
        ),
    )

    id: Mapped[PrimaryKey]
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id"))
    # The row's id in the file that it was imported from.
    external_id: Mapped[str | None]
    status: Mapped[ActivityStatus] = mapped_column(default=ActivityStatus.DRAFT)
    # Set on leaving the published status. Bookings and reviews may then refer to the activity.
    was_published: Mapped[bool] = mapped_column(default=False, server_default=false())
    # Set when an editor removes the activity, which then stays archived.
    removed_at: Mapped[datetime | None]
    title: Mapped[str] = mapped_column(default="")
    description: Mapped[str] = mapped_column(default="")
    category: Mapped[Category | None]
    participants: Mapped[list[Participant]] = mapped_column(
        ARRAY(build_enum_type(Participant)), default=list
    )
    age_min_months: Mapped[int | None]
    age_max_months: Mapped[int | None]
    # In the minor unit of `currency`.
    price_cents: Mapped[int] = mapped_column(default=0)
    currency: Mapped[str] = mapped_column(default="USD")
    ticket_covers: Mapped[str] = mapped_column(default="", server_default="")
    ticket_unit: Mapped[TicketUnit] = mapped_column(
        default=TicketUnit.CHILD, server_default=TicketUnit.CHILD.value
    )
    setting: Mapped[Setting] = mapped_column(default=Setting.INDOOR)
    amenities: Mapped[list[Amenity]] = mapped_column(ARRAY(build_enum_type(Amenity)), default=list)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    address: Mapped[str] = mapped_column(default="")
    time_zone: Mapped[str | None]
    # The listing's own page, for an activity that takes no bookings here.
    url: Mapped[str | None]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    # `OpeningPeriod` objects as JSON. Only a drop-in activity has any.
    opening_hours: Mapped[list[dict[str, int | str]]] = mapped_column(JSONB, default=list)
    rating_avg: Mapped[float] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    provider: Mapped[Provider] = relationship(lazy="raise")

    @property
    def venue_zone(self) -> ZoneInfo:
        """The time zone of the venue; UTC for a draft that has no position yet."""
        return ZoneInfo(self.time_zone or "UTC")

    @property
    def is_bookable(self) -> bool:
        """Whether its sessions take bookings. `provider` must be loaded."""
        is_published = self.status is ActivityStatus.PUBLISHED
        return is_published and self.provider.owner_id is not None and not self.opening_hours


class ActivitySession(Base):
    __tablename__ = "activity_sessions"
    __table_args__ = (
        Index(None, "activity_id", "starts_at"),
        CheckConstraint("starts_at < ends_at", name="starts_before_end"),
        CheckConstraint("booked BETWEEN 0 AND capacity", name="booked_within_capacity"),
    )

    id: Mapped[PrimaryKey]
    activity_id: Mapped[UUID] = mapped_column(ForeignKey("activities.id", ondelete="CASCADE"))
    # Shared by the sessions that one weekly schedule created.
    series_id: Mapped[UUID | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    capacity: Mapped[int]
    booked: Mapped[int] = mapped_column(default=0)
    # Also set when the provider removes the session, because bookings may refer to the row.
    cancelled_at: Mapped[datetime | None]
