from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from puddlehop.posts.models import Post


class IdeaAudience(StrEnum):
    # Whoever shares a plan with the author.
    PLAN_MEMBERS = "planMembers"
    NEARBY = "nearby"


class Idea(Post):
    __tablename__ = "ideas"
    __table_args__ = (
        UniqueConstraint("user_id", "client_request_id"),
        # Without the included columns the planner sorts all of a large city's ideas for each page.
        Index(
            None,
            "city_id",
            "created_at",
            "id",
            postgresql_include=["user_id", "visibility", "deleted_at"],
        ),
        CheckConstraint("(audience = 'nearby') = (city_id IS NOT NULL)", name="nearby_has_city"),
    )

    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), nullable=False
    )
    audience: Mapped[IdeaAudience]
    # The only location that is stored, so that no series of feed queries can reveal a finer one.
    city_id: Mapped[int | None] = mapped_column(ForeignKey("geo_cities.id"))
    activity_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("activities.id", ondelete="SET NULL"), index=True
    )
