from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.activities.dependencies import RequestCardContext
from puddlehop.dependencies import CurrentTime, Database, PublicUrl
from puddlehop.pagination import Page
from puddlehop.plans import access, invite_router, post_router, service, summaries
from puddlehop.plans.details import load_plan_detail
from puddlehop.plans.schemas import NewPlan, PlanChanges, PlanDetail, PlanSummary
from puddlehop.schemas import CalendarDate

router = APIRouter(tags=["plans"])
# First, so that "invite-preview" is not read as a plan id.
router.include_router(invite_router.router)
router.include_router(post_router.router)


@router.get("/plans")
async def list_plans(
    user: CurrentUser,
    database: Database,
    now: CurrentTime,
    public_url: PublicUrl,
    today: CalendarDate | None = None,
    cursor: str | None = None,
) -> Page[PlanSummary]:
    """List upcoming plans, then undated ones, then past ones. `today` is the phone's date."""
    return await summaries.list_plans(database, user.id, today or now.date(), cursor, public_url)


@router.post("/plans", status_code=HTTPStatus.CREATED)
async def create_plan(
    body: NewPlan, user: CurrentUser, database: Database, context: RequestCardContext
) -> PlanDetail:
    plan = await service.create_plan(database, user.id, body, context.now)
    return await load_plan_detail(database, plan, user.id, context)


@router.get("/plans/{plan_id}")
async def get_plan(
    plan_id: UUID, user: CurrentUser, database: Database, context: RequestCardContext
) -> PlanDetail:
    plan = await access.get_plan(database, user.id, plan_id)
    return await load_plan_detail(database, plan, user.id, context)


@router.patch("/plans/{plan_id}")
async def update_plan(
    plan_id: UUID,
    body: PlanChanges,
    user: CurrentUser,
    database: Database,
    context: RequestCardContext,
) -> PlanDetail:
    plan = await service.update_plan(database, user.id, plan_id, body)
    return await load_plan_detail(database, plan, user.id, context)


@router.delete("/plans/{plan_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_plan(plan_id: UUID, user: CurrentUser, database: Database) -> None:
    await service.delete_plan(database, user.id, plan_id)


@router.post("/plans/{plan_id}/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_plan(plan_id: UUID, user: CurrentUser, database: Database) -> None:
    """Leave a plan. An owner passes it to the longest-standing member; a last member deletes it."""
    await service.leave_plan(database, user.id, plan_id)


@router.delete("/plans/{plan_id}/members/{member_id}")
async def remove_plan_member(
    plan_id: UUID,
    member_id: UUID,
    user: CurrentUser,
    database: Database,
    context: RequestCardContext,
) -> PlanDetail:
    """Remove a member, which also resets the invite code."""
    plan = await service.remove_member(database, user.id, plan_id, member_id)
    return await load_plan_detail(database, plan, user.id, context)
