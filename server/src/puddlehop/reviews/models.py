from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.database import Base
from puddlehop.posts.models import Post


class ReviewKind(StrEnum):
    REVIEW = "review"
    TIP = "tip"


class Review(Post):
    """A review or a tip. Change one only inside `track_tallies`."""

    __tablename__ = "reviews"
    __table_args__ = (
        Index(
            "uq_reviews_one_for_each_user",
            "user_id",
            "activity_id",
            unique=True,
            postgresql_where=text("kind = 'review'"),
        ),
        UniqueConstraint("user_id", "client_request_id"),
        # Without it, a generic plan finds an author's posts by reading all of the activity's.
        Index(None, "user_id", "activity_id", "kind"),
        Index(None, "activity_id", "created_at", "id"),
        Index(None, "activity_id", "kind", "created_at", "id"),
        CheckConstraint("(kind = 'review') = (rating IS NOT NULL)", name="only_reviews_are_rated"),
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating_is_in_range"),
    )

    activity_id: Mapped[UUID] = mapped_column(ForeignKey("activities.id", ondelete="CASCADE"))
    kind: Mapped[ReviewKind]
    rating: Mapped[int | None]
    # Whether the family found it, by `Amenity` value.
    amenity_answers: Mapped[dict[str, bool]] = mapped_column(JSONB)
    answered_at: Mapped[datetime]


class ReviewTally(Base):
    """A running total of an activity's public reviews, so that the summary reads none of them."""

    __tablename__ = "review_tallies"

    activity_id: Mapped[UUID] = mapped_column(
        ForeignKey("activities.id", ondelete="CASCADE"), primary_key=True
    )
    # The first UTC date on which the row no longer counts.
    expires_on: Mapped[date] = mapped_column(primary_key=True)
    # `reviews.tallies` defines the names.
    metric: Mapped[str] = mapped_column(primary_key=True)
    total: Mapped[int]
