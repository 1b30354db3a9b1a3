"""Suspending an account, which also takes its provider's activities off sale."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.accounts.models import User
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.audit.models import AuditAction, AuditTargetType
from puddlehop.audit.service import EditorContext
from puddlehop.blocks.service import UserNotFoundError
from puddlehop.bookings.deletion import select_customer_booking_ids, select_owned_activity_ids
from puddlehop.bookings.enums import CancellationReason
from puddlehop.bookings.models import Booking, WaitlistEntry
from puddlehop.bookings.transitions import cancel_bookings
from puddlehop.errors import ConflictError
from puddlehop.moderation.models import SuspendedActivity

# Families read this.
SUSPENDED_ACTIVITY_NOTICE = "This activity isn’t available on Puddlehop right now."


class SelfSuspensionError(ConflictError):
    code = "cannot_suspend_self"


async def lock_owned_activity_ids(database: AsyncSession, user_id: UUID) -> list[UUID]:
    """The locks keep new bookings out until the commit."""
    query = select_owned_activity_ids(user_id).order_by(Activity.id)
    return list(await database.scalars(query.with_for_update(key_share=True, of=Activity)))


async def unpublish_activities(database: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Unpublish what `user_id` provides, and refund the bookings that it can no longer serve."""
    owned_ids = await lock_owned_activity_ids(database, user_id)
    unpublished_ids = await database.scalars(
        update(Activity)
        .where(Activity.id.in_(owned_ids), Activity.status == ActivityStatus.PUBLISHED)
        .values(status=ActivityStatus.DRAFT, was_published=True)
        .returning(Activity.id)
    )
    database.add_all(SuspendedActivity(activity_id=activity_id) for activity_id in unpublished_ids)
    is_unused = Booking.id.in_(select_customer_booking_ids(user_id, now))
    await cancel_bookings(
        database, is_unused, CancellationReason.PROVIDER, now, SUSPENDED_ACTIVITY_NOTICE
    )


async def republish_activities(database: AsyncSession, user_id: UUID) -> None:
    owned_ids = await lock_owned_activity_ids(database, user_id)
    suspended_ids = await database.scalars(
        delete(SuspendedActivity)
        .where(SuspendedActivity.activity_id.in_(owned_ids))
        .returning(SuspendedActivity.activity_id)
    )
    # An activity that an editor removed meanwhile is archived, and stays so.
    await database.execute(
        update(Activity)
        .where(Activity.id.in_(suspended_ids.all()), Activity.status == ActivityStatus.DRAFT)
        .values(status=ActivityStatus.PUBLISHED)
    )


async def lock_target_user(database: AsyncSession, user_id: UUID) -> User:
    user = await database.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise UserNotFoundError(f"user_id={user_id} does not exist")
    return user


async def suspend_user(context: EditorContext, user_id: UUID) -> None:
    """Repeating the call changes and records nothing."""
    if user_id == context.editor.id:
        raise SelfSuspensionError(f"user_id={user_id} is the caller")
    user = await lock_target_user(context.database, user_id)
    if user.suspended_at is not None:
        return
    user.suspended_at = context.now
    # An offer that the user cannot accept would keep its seats from the next family.
    await context.database.execute(delete(WaitlistEntry).filter_by(user_id=user_id))
    await unpublish_activities(context.database, user_id, context.now)
    context.record_action(
        AuditAction.SUSPEND, AuditTargetType.USER, user_id, affected_user_id=user_id
    )


async def restore_user(context: EditorContext, user_id: UUID) -> None:
    """Repeating the call changes and records nothing."""
    user = await lock_target_user(context.database, user_id)
    if user.suspended_at is None:
        return
    user.suspended_at = None
    await republish_activities(context.database, user_id)
    context.record_action(
        AuditAction.RESTORE, AuditTargetType.USER, user_id, affected_user_id=user_id
    )
