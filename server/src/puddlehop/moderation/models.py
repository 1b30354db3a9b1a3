from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base, PrimaryKey

TargetKey = Annotated[UUID, mapped_column(index=True)]

IS_OPEN = text("resolved_at IS NULL")


class ReportTargetType(StrEnum):
    REVIEW = "review"
    TIP = "tip"
    IDEA = "idea"
    ACTIVITY = "activity"
    MESSAGE = "message"
    PLAN_COMMENT = "planComment"
    USER = "user"


class ModerationCase(Base):
    """The reports about one target that one decision resolves. Later reports open a new case."""

    __tablename__ = "moderation_cases"
    __table_args__ = (
        Index(
            "uq_moderation_cases_open_target", "target_id", unique=True, postgresql_where=IS_OPEN
        ),
        Index(None, "last_reported_at", "id", postgresql_where=IS_OPEN),
    )

    id: Mapped[PrimaryKey]
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(
        Computed(
            "COALESCE(review_id, idea_id, activity_id, message_id, plan_comment_id, user_id)",
            persisted=True,
        )
    )
    # Exactly one foreign key is set, so that deleting the target deletes its cases.
    review_id: Mapped[TargetKey | None] = mapped_column(
        ForeignKey("reviews.id", ondelete="CASCADE")
    )
    idea_id: Mapped[TargetKey | None] = mapped_column(ForeignKey("ideas.id", ondelete="CASCADE"))
    activity_id: Mapped[TargetKey | None] = mapped_column(
        ForeignKey("activities.id", ondelete="CASCADE")
    )
    message_id: Mapped[TargetKey | None] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE")
    )
    user_id: Mapped[TargetKey | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Set with its author's `user_id`. It has no foreign key, so the case outlives the comment.
    plan_comment_id: Mapped[UUID | None]
    last_reported_at: Mapped[datetime]
    resolved_at: Mapped[datetime | None]


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("case_id", "reporter_id"),)

    id: Mapped[PrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("moderation_cases.id", ondelete="CASCADE"))
    # Null after the reporter's account is deleted. Such a report no longer counts towards hiding.
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    reason: Mapped[str]
    created_at: Mapped[datetime]


class ReportedVersion(Base):
    """A copy of a post or plan comment as a reporter saw it, kept while its case is open."""

    __tablename__ = "reported_versions"

    id: Mapped[PrimaryKey]
    case_id: Mapped[TargetKey] = mapped_column(
        ForeignKey("moderation_cases.id", ondelete="CASCADE")
    )
    author_id: Mapped[TargetKey | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    text: Mapped[str]
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    created_at: Mapped[datetime]


class SuspendedActivity(Base):
    """An activity that its owner's suspension unpublished, and that restoring them republishes."""

    __tablename__ = "suspended_activities"

    activity_id: Mapped[UUID] = mapped_column(
        ForeignKey("activities.id", ondelete="CASCADE"), primary_key=True
    )
