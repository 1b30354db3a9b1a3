import datetime as dt
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, ForeignKeyConstraint, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base, PrimaryKey

# Orders rows by creation, also when their timestamps are equal.
SequenceNumber = Annotated[int, mapped_column(BigInteger, Identity())]


def build_member_foreign_key() -> ForeignKeyConstraint:
    """Tie a row to a membership, so that leaving the plan deletes it."""
    return ForeignKeyConstraint(
        ["user_id", "plan_id"], ["plan_members.user_id", "plan_members.plan_id"], ondelete="CASCADE"
    )


class Plan(Base):
    __tablename__ = "plans"

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    date: Mapped[dt.date | None]
    invite_code: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[dt.datetime]


class PlanMember(Base):
    """A membership. The owner has one too."""

    __tablename__ = "plan_members"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    plan_id: Mapped[UUID] = mapped_column(
        ForeignKey("plans.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    sequence_number: Mapped[SequenceNumber]


class PlanItem(Base):
    """A proposed activity."""

    __tablename__ = "plan_items"

    id: Mapped[PrimaryKey]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"), index=True)
    activity_id: Mapped[UUID] = mapped_column(
        ForeignKey("activities.id", ondelete="CASCADE"), index=True
    )
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("activity_sessions.id", ondelete="SET NULL"), index=True
    )
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    comment: Mapped[str | None]
    created_at: Mapped[dt.datetime]
    sequence_number: Mapped[SequenceNumber]


class PlanVote(Base):
    __tablename__ = "plan_votes"
    __table_args__ = (build_member_foreign_key(), Index(None, "plan_id", "user_id"))

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("plan_items.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    plan_id: Mapped[UUID]
    sequence_number: Mapped[SequenceNumber]


class PlanBookingShare(Base):
    """A member's consent to show the plan that they have booked a proposal."""

    __tablename__ = "plan_booking_shares"
    __table_args__ = (build_member_foreign_key(), Index(None, "plan_id", "user_id"))

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("plan_items.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    plan_id: Mapped[UUID]


class PlanComment(Base):
    __tablename__ = "plan_comments"
    __table_args__ = (Index(None, "plan_id", "sequence_number"),)

    id: Mapped[PrimaryKey]
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
    created_at: Mapped[dt.datetime]
    sequence_number: Mapped[SequenceNumber]
