from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import HTMLResponse

from puddlehop.accounts.dependencies import CurrentUser, OptionalUser
from puddlehop.activities.dependencies import RequestCardContext
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.links.rendering import Renderer
from puddlehop.plans import invites, service
from puddlehop.plans.details import load_plan_detail
from puddlehop.plans.errors import InviteNotFoundError
from puddlehop.plans.invite_codes import INVITE_PATH_PREFIX, build_invite_path
from puddlehop.plans.schemas import InviteCodeInput, InvitePreview, PlanDetail
from puddlehop.rate_limits.dependencies import ClientAddress
from puddlehop.rate_limits.service import RateLimitError

router = APIRouter()


@router.get("/plans/invite-preview")
async def get_invite_preview(
    query: Annotated[InviteCodeInput, Query()],
    user: OptionalUser,
    client_address: ClientAddress,
    database: Database,
    now: CurrentTime,
) -> InvitePreview:
    caller = user.id if user else client_address
    return await invites.preview_invite(database, query.invite_code, caller, now)


@router.post("/plans/join")
async def join_plan(
    body: InviteCodeInput, user: CurrentUser, database: Database, context: RequestCardContext
) -> PlanDetail:
    plan = await invites.join_plan(database, user.id, body.invite_code, context.now)
    return await load_plan_detail(database, plan, user.id, context)


@router.post("/plans/{plan_id}/invite-code")
async def reset_invite_code(
    plan_id: UUID, user: CurrentUser, database: Database, context: RequestCardContext
) -> PlanDetail:
    plan = await service.reset_invite_code(database, user.id, plan_id)
    return await load_plan_detail(database, plan, user.id, context)


@router.api_route(
    INVITE_PATH_PREFIX + "{code:path}", methods=["GET", "HEAD"], include_in_schema=False
)
async def get_invite_page(
    code: str,
    client_address: ClientAddress,
    database: Database,
    now: CurrentTime,
    renderer: Renderer,
) -> HTMLResponse:
    try:
        plan = await invites.get_invited_plan(
            database, build_invite_path(code), client_address, now
        )
    except InviteNotFoundError:
        return renderer.render_page("not_found.html", HTTPStatus.NOT_FOUND)
    except RateLimitError:
        return renderer.render_page("invite_limit.html", HTTPStatus.TOO_MANY_REQUESTS)
    return renderer.render_page(
        "invite.html",
        title=plan.title,
        invite_code=plan.invite_code,
        path=build_invite_path(plan.invite_code),
    )
