"""Deciding a moderation case."""

from uuid import UUID

from sqlalchemy import delete, update

from puddlehop.accounts.models import User
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.audit.models import AuditAction, AuditTargetType
from puddlehop.audit.service import EditorContext
from puddlehop.bookings.deletion import select_unused_booking_ids
from puddlehop.bookings.enums import CancellationReason
from puddlehop.bookings.models import Booking
from puddlehop.bookings.transitions import cancel_bookings
from puddlehop.errors import ConflictError
from puddlehop.events import PlanChanged, publish_event
from puddlehop.messaging.models import Message
from puddlehop.moderation import targets
from puddlehop.moderation.models import ModerationCase, ReportedVersion
from puddlehop.moderation.suspension import suspend_user
from puddlehop.plans.models import PlanComment
from puddlehop.posts.models import Post, Visibility
from puddlehop.posts.service import purge_if_deleted
from puddlehop.publishing.access import select_future_sessions

# Users read these.
REMOVED_MESSAGE_TEXT = "This message was removed by a moderator."
REMOVED_ACTIVITY_NOTICE = "This activity is no longer offered on Puddlehop."


class CaseClosedError(ConflictError):
    code = "case_closed"

    def __init__(self, case_id: UUID) -> None:
        super().__init__(f"case_id={case_id} is already decided, or its target no longer exists")


async def get_activity_title(context: EditorContext, target: targets.Target | None) -> str:
    if isinstance(target, Activity):
        return target.title
    if not isinstance(target, Post | Message) or target.activity_id is None:
        return ""
    return (await context.database.get_one(Activity, target.activity_id)).title


async def close_case(
    context: EditorContext, case_id: UUID, action: AuditAction
) -> targets.Target | None:
    """Resolve the case, record `action`, and return the locked target; None if it was deleted."""
    database = context.database
    case = await database.get(ModerationCase, case_id)
    if case is None:
        raise CaseClosedError(case_id)
    target = await targets.lock_target(database, case.target_type, case.target_id)
    target_id = await database.scalar(
        update(ModerationCase)
        .where(ModerationCase.id == case_id, ModerationCase.resolved_at.is_(None))
        .values(resolved_at=context.now)
        .returning(ModerationCase.target_id)
    )
    if target_id is None:
        raise CaseClosedError(case_id)
    await database.execute(delete(ReportedVersion).filter_by(case_id=case_id))
    context.record_action(
        action,
        AuditTargetType(case.target_type),
        target_id,
        title=await get_activity_title(context, target),
        affected_user_id=await targets.get_author_id(database, target) if target else case.user_id,
    )
    return target


async def settle_post(context: EditorContext, post: Post, visibility: Visibility) -> None:
    await targets.set_visibility(context.database, post, visibility)
    post.has_open_reports = False
    await purge_if_deleted(context.database, post)


async def remove_activity(context: EditorContext, activity: Activity) -> None:
    """Archive the activity permanently, and cancel its future sessions with refunds."""
    database, now = context.database, context.now
    # First, because the row lock keeps new bookings out.
    await database.execute(
        update(Activity)
        .where(Activity.id == activity.id)
        .values(status=ActivityStatus.ARCHIVED, was_published=True, removed_at=now)
    )
    is_unused = Booking.id.in_(select_unused_booking_ids(now, Booking.activity_id == activity.id))
    await cancel_bookings(
        database, is_unused, CancellationReason.PROVIDER, now, REMOVED_ACTIVITY_NOTICE
    )
    for session in await database.scalars(select_future_sessions(activity.id, now)):
        session.cancelled_at = now


async def keep_target(context: EditorContext, case_id: UUID) -> None:
    target = await close_case(context, case_id, AuditAction.KEEP)
    if isinstance(target, Post):
        await settle_post(context, target, Visibility.VISIBLE)


async def remove_target(context: EditorContext, case_id: UUID) -> None:
    match await close_case(context, case_id, AuditAction.REMOVE):
        case Activity() as activity:
            await remove_activity(context, activity)
        case Message() as message:
            # The row stays, because clients expect sequence numbers without a gap.
            message.text, message.activity_id = REMOVED_MESSAGE_TEXT, None
        case PlanComment() as comment:
            await context.database.delete(comment)
            await publish_event(context.database, PlanChanged(plan_id=comment.plan_id))
        case User() as user:
            await suspend_user(context, user.id)
        case Post() as post:
            await settle_post(context, post, Visibility.REMOVED)
