"""What deleting an account would affect, for the screen that asks for confirmation."""

from datetime import datetime
from typing import Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import Child
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.bookings.deletion import select_customer_booking_ids, select_own_booking_ids
from puddlehop.ideas.models import Idea
from puddlehop.messaging.inbox import select_started_conversation_ids
from puddlehop.plans.service import select_owned_plan_ids
from puddlehop.posts.views import build_own_filter
from puddlehop.providers.models import Provider
from puddlehop.reviews.models import Review
from puddlehop.saved.service import select_saved_ids
from puddlehop.schemas import ApiModel


class DeletionPreview(ApiModel):
    child_count: int
    review_count: int = Field(description="Reviews and tips")
    idea_count: int
    saved_activity_count: int
    upcoming_booking_count: int
    customer_booking_count: int
    transferred_plan_count: int
    deleted_plan_count: int
    conversation_count: int
    published_activity_count: int


def build_affected_row_queries(user_id: UUID, now: datetime) -> dict[str, Select[Any]]:
    """Return, for each field of `DeletionPreview`, the rows that it counts."""
    return {
        "child_count": select(Child.id).where(Child.user_id == user_id),
        "review_count": select(Review.id).where(build_own_filter(Review, user_id)),
        "idea_count": select(Idea.id).where(build_own_filter(Idea, user_id)),
        "saved_activity_count": select_saved_ids(user_id),
        "upcoming_booking_count": select_own_booking_ids(user_id, now),
        "customer_booking_count": select_customer_booking_ids(user_id, now),
        "transferred_plan_count": select_owned_plan_ids(user_id, is_shared=True),
        "deleted_plan_count": select_owned_plan_ids(user_id, is_shared=False),
        "conversation_count": select_started_conversation_ids(user_id),
        "published_activity_count": select(Activity.id)
        .join(Provider)
        .where(Provider.owner_id == user_id, Activity.status == ActivityStatus.PUBLISHED),
    }


async def load_deletion_preview(
    database: AsyncSession, user_id: UUID, now: datetime
) -> DeletionPreview:
    counts = [
        select(func.count()).select_from(query.subquery()).label(field)
        for field, query in build_affected_row_queries(user_id, now).items()
    ]
    return DeletionPreview.model_validate((await database.execute(select(*counts))).one())
