"""The pages behind shared links, for link previews and for people without the app."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import CardContext
from puddlehop.activities.service import get_activity_detail
from puddlehop.curation.service import get_best_of_list, get_campaign
from puddlehop.dependencies import CurrentTime, Database
from puddlehop.errors import NotFoundError
from puddlehop.links.paths import LinkKind, build_link_path
from puddlehop.links.rendering import PageRenderer, Renderer

UUID_LENGTH = 36

router = APIRouter(include_in_schema=False)


@router.api_route("/links/{link:path}", methods=["GET", "HEAD"])
async def get_link_page(
    link: str, database: Database, now: CurrentTime, renderer: Renderer
) -> HTMLResponse:
    context = CardContext(now=now, public_url=renderer.public_url)
    try:
        kind, target_id = parse_link(link)
        return await render_target(database, kind, target_id, context, renderer)
    except NotFoundError:
        return renderer.render_page("not_found.html", HTTPStatus.NOT_FOUND)


def parse_link(link: str) -> tuple[LinkKind, UUID]:
    kind, _, remainder = link.partition("/")
    try:
        # Advertisers append "&utm_source=..." without a "?", and chat apps include punctuation.
        return LinkKind(kind), UUID(remainder[:UUID_LENGTH])
    except ValueError:
        raise NotFoundError(f"link={link!r} is malformed") from None


async def render_target(
    database: AsyncSession,
    kind: LinkKind,
    target_id: UUID,
    context: CardContext,
    renderer: PageRenderer,
) -> HTMLResponse:
    path = build_link_path(kind, target_id)
    match kind:
        case LinkKind.ACTIVITY:
            activity = await get_activity_detail(database, target_id, context)
            return renderer.render_page("activity.html", path=path, activity=activity)
        case LinkKind.LIST:
            best_of_list = await get_best_of_list(database, target_id, context)
            if not best_of_list.activities:
                raise NotFoundError(f"list_id={target_id} has no published activity")
            return renderer.render_page(
                "collection.html",
                path=path,
                collection=best_of_list,
                overline="Best-of list",
                image_url=best_of_list.activities[0].photo_url,
            )
        case LinkKind.CAMPAIGN:
            campaign = await get_campaign(database, target_id, context)
            return renderer.render_page(
                "collection.html",
                path=path,
                collection=campaign,
                overline="In season",
                image_url=campaign.image_url,
            )
        case LinkKind.BOOKING | LinkKind.PLAN | LinkKind.CONVERSATION:
            # Emails link to these private targets, so the page does not look them up.
            return renderer.render_page("private_link.html", path=path)
