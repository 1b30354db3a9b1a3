"""What members post to a plan: proposals, their bookings and comments."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.activities.dependencies import RequestCardContext
from puddlehop.dependencies import CurrentTime, Database, PublicUrl
from puddlehop.pagination import Page
from puddlehop.plans import booking_shares, comments, items
from puddlehop.plans.access import get_plan, lock_plan
from puddlehop.plans.details import load_item_details
from puddlehop.plans.schemas import NewPlanComment, NewPlanItem, PlanCommentDetail, PlanItemDetail

router = APIRouter()


@router.post("/plans/{plan_id}/items", status_code=HTTPStatus.CREATED)
async def add_plan_item(
    plan_id: UUID,
    body: NewPlanItem,
    user: CurrentUser,
    database: Database,
    context: RequestCardContext,
) -> PlanItemDetail:
    """Propose an activity. A repeat of the same activity and session returns the first item."""
    plan = await lock_plan(database, user.id, plan_id)
    item = await items.add_item(database, plan, user, body, context.now)
    details = await load_item_details(database, plan, user.id, context)
    return next(detail for detail in details if detail.id == item.id)


@router.delete("/plans/{plan_id}/items/{item_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_plan_item(
    plan_id: UUID, item_id: UUID, user: CurrentUser, database: Database
) -> None:
    await items.remove_item(database, user.id, plan_id, item_id)


@router.put("/plans/{plan_id}/items/{item_id}/booking-share", status_code=HTTPStatus.NO_CONTENT)
async def share_plan_booking(
    plan_id: UUID, item_id: UUID, user: CurrentUser, database: Database
) -> None:
    """Show the members that the caller has booked this proposal, while a booking is confirmed."""
    await booking_shares.set_booking_share(database, user.id, plan_id, item_id, is_shared=True)


@router.delete("/plans/{plan_id}/items/{item_id}/booking-share", status_code=HTTPStatus.NO_CONTENT)
async def unshare_plan_booking(
    plan_id: UUID, item_id: UUID, user: CurrentUser, database: Database
) -> None:
    await booking_shares.set_booking_share(database, user.id, plan_id, item_id, is_shared=False)


@router.get("/plans/{plan_id}/comments")
async def list_plan_comments(
    plan_id: UUID,
    user: CurrentUser,
    database: Database,
    public_url: PublicUrl,
    cursor: str | None = None,
) -> Page[PlanCommentDetail]:
    """List the comments, newest first."""
    plan = await get_plan(database, user.id, plan_id)
    return await comments.list_comments(database, plan, user.id, cursor, public_url)


@router.post("/plans/{plan_id}/comments", status_code=HTTPStatus.CREATED)
async def add_plan_comment(
    plan_id: UUID,
    body: NewPlanComment,
    user: CurrentUser,
    database: Database,
    now: CurrentTime,
    public_url: PublicUrl,
) -> PlanCommentDetail:
    plan = await lock_plan(database, user.id, plan_id)
    comment = await comments.add_comment(
        database, plan, user, body.text, now, body.client_request_id
    )
    return comments.build_comment_detail(plan, comment, user, user.id, public_url)


@router.delete("/plans/{plan_id}/comments/{comment_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_plan_comment(
    plan_id: UUID, comment_id: UUID, user: CurrentUser, database: Database
) -> None:
    await comments.delete_comment(database, user.id, plan_id, comment_id)
