"""The HTTP interface: every router, and the conventions that they share."""

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from puddlehop import health
from puddlehop.accounts.router import router as accounts_router
from puddlehop.activities.router import router as activities_router
from puddlehop.blocks.router import router as blocks_router
from puddlehop.body_limit import BodyLimitMiddleware
from puddlehop.bookings.router import router as bookings_router
from puddlehop.curation.router import router as curation_router
from puddlehop.earnings.router import router as earnings_router
from puddlehop.editor.router import router as editor_router
from puddlehop.errors import ERROR_HANDLERS, ErrorResponse
from puddlehop.geo.router import router as geo_router
from puddlehop.ideas.router import router as ideas_router
from puddlehop.links.router import router as links_router
from puddlehop.logs import RequestLogMiddleware
from puddlehop.matching.router import router as matching_router
from puddlehop.media.router import router as media_router
from puddlehop.messaging.router import router as messaging_router
from puddlehop.moderation.router import router as reports_router
from puddlehop.notifications.router import router as notifications_router
from puddlehop.plans.router import router as plans_router
from puddlehop.providers.router import router as providers_router
from puddlehop.publishing.router import router as publishing_router
from puddlehop.realtime.router import frame_documentation
from puddlehop.realtime.router import router as realtime_router
from puddlehop.reviews.router import router as reviews_router
from puddlehop.roster.router import router as roster_router
from puddlehop.saved.router import router as saved_router
from puddlehop.search.router import router as search_router
from puddlehop.waitlists.router import router as waitlists_router
from puddlehop.workflows.account_router import router as account_deletion_router
from puddlehop.workflows.deletion_pages import router as deletion_pages_router
from puddlehop.workflows.upload_photo import router as upload_router

ROUTERS = [
    # First, because routes are tried in order and the feed is the most frequent request.
    search_router,
    health.router,
    accounts_router,
    account_deletion_router,
    saved_router,
    geo_router,
    media_router,
    upload_router,
    notifications_router,
    providers_router,
    matching_router,
    activities_router,
    publishing_router,
    bookings_router,
    waitlists_router,
    roster_router,
    earnings_router,
    curation_router,
    blocks_router,
    messaging_router,
    plans_router,
    realtime_router,
    reviews_router,
    ideas_router,
    reports_router,
    editor_router,
    deletion_pages_router,
    # Last, because it answers every remaining path under /links/.
    links_router,
]


def create_api() -> FastAPI:
    """Build the routes without connecting them to anything; `create_app` does that."""
    api = FastAPI(
        title="Puddlehop API",
        version="1.1.0",
        responses={"4XX": {"model": ErrorResponse}},
        exception_handlers=ERROR_HANDLERS,
        webhooks=frame_documentation,
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    api.add_middleware(BodyLimitMiddleware)
    api.add_middleware(RequestLogMiddleware, router=api.router)
    for router in ROUTERS:
        api.include_router(router)
    return api
