from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Uuid
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base, PrimaryKey


class BestOfList(Base):
    __tablename__ = "best_of_lists"
    __table_args__ = (CheckConstraint("starts_on <= ends_on", name="window_is_ordered"),)

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    region_lat: Mapped[float]
    region_lng: Mapped[float]
    radius_km: Mapped[int]
    starts_on: Mapped[date | None]
    ends_on: Mapped[date | None]
    activity_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))


class Campaign(Base):
    __tablename__ = "campaigns"
    __table_args__ = (CheckConstraint("starts_on <= ends_on", name="window_is_ordered"),)

    id: Mapped[PrimaryKey]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id"))
    starts_on: Mapped[date]
    ends_on: Mapped[date]
    activity_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
