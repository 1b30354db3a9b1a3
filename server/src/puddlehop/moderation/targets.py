"""Loading and locking what a report is about."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from puddlehop.accounts.models import User
from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.models import Activity
from puddlehop.ideas.models import Idea, IdeaAudience
from puddlehop.ideas.views import build_co_member_filter
from puddlehop.messaging.models import Message
from puddlehop.moderation.models import ModerationCase, ReportTargetType
from puddlehop.plans.models import PlanComment, PlanMember
from puddlehop.posts.models import Post, Visibility
from puddlehop.posts.service import lock_post
from puddlehop.providers.models import Provider
from puddlehop.reviews.models import Review
from puddlehop.reviews.service import lock_review
from puddlehop.reviews.tallies import track_tallies

Target = Review | Idea | Activity | Message | PlanComment | User

TARGET_MODELS: dict[ReportTargetType, type[Target]] = {
    ReportTargetType.REVIEW: Review,
    ReportTargetType.TIP: Review,
    ReportTargetType.IDEA: Idea,
    ReportTargetType.ACTIVITY: Activity,
    ReportTargetType.MESSAGE: Message,
    ReportTargetType.PLAN_COMMENT: PlanComment,
    ReportTargetType.USER: User,
}
CASE_COLUMNS = {
    Review: ModerationCase.review_id,
    Idea: ModerationCase.idea_id,
    Activity: ModerationCase.activity_id,
    Message: ModerationCase.message_id,
    PlanComment: ModerationCase.plan_comment_id,
    User: ModerationCase.user_id,
}
AUTHOR_COLUMNS: dict[type[Target], InstrumentedAttribute[UUID | None]] = {
    Review: Review.user_id,
    Idea: Idea.user_id,
    PlanComment: PlanComment.author_id,
}


async def lock_author(database: AsyncSession, model: type[Target], target_id: UUID) -> None:
    """Keep the author's account from deletion, which locks the user before their content."""
    await database.execute(
        select(User.id)
        .where(User.id == AUTHOR_COLUMNS[model], model.id == target_id)
        .with_for_update(read=True, key_share=True, of=User)
    )


async def lock_target(
    database: AsyncSession, target_type: ReportTargetType, target_id: UUID
) -> Target | None:
    """Lock a post against any change, and another target against deletion."""
    model = TARGET_MODELS[target_type]
    if model in AUTHOR_COLUMNS:
        await lock_author(database, model, target_id)
    if model is Review:
        return await lock_review(database, target_id)
    if model is Idea:
        return await lock_post(database, Idea, Idea.id == target_id)
    return await database.get(model, target_id, with_for_update={"read": True, "key_share": True})


async def get_author_id(database: AsyncSession, target: Target) -> UUID | None:
    match target:
        case Activity():
            provider = await database.get_one(Provider, target.provider_id)
            return provider.owner_id
        case Message():
            return target.sender_id
        case PlanComment():
            return target.author_id
        case User():
            return target.id
        case _:
            return target.user_id


async def can_see_target(database: AsyncSession, viewer: User, target: Target) -> bool:
    """Blocks are ignored, so that blocking someone cannot prevent a report or be detected by one.

    A hidden post counts too: it may have been hidden while it was on the viewer's screen.
    """
    if isinstance(target, Post) and (target.deleted_at or target.visibility is Visibility.REMOVED):
        return False
    match target:
        case Review():
            activity = await database.get_one(Activity, target.activity_id)
            return activity.status is ActivityStatus.PUBLISHED
        case Idea() if target.audience is IdeaAudience.PLAN_MEMBERS:
            query = select(Idea.id).where(Idea.id == target.id, build_co_member_filter(viewer))
            return await database.scalar(query) is not None
        case Activity():
            return target.status is ActivityStatus.PUBLISHED
        case Message():
            return viewer.id in (target.sender_id, target.recipient_id)
        case PlanComment():
            return await database.get(PlanMember, (viewer.id, target.plan_id)) is not None
        case _:
            return True


async def set_visibility(database: AsyncSession, post: Post, visibility: Visibility) -> None:
    if isinstance(post, Review):
        async with track_tallies(database, post):
            post.visibility = visibility
    else:
        post.visibility = visibility
