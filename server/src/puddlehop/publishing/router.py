from fastapi import APIRouter

from puddlehop.providers.dependencies import CurrentProvider
from puddlehop.publishing import activity_router, session_router
from puddlehop.publishing.context import RequestViewContext
from puddlehop.publishing.dashboard import ProviderDashboard, load_dashboard

router = APIRouter(tags=["publishing"])
router.include_router(activity_router.router)
router.include_router(session_router.router)


@router.get("/me/provider/dashboard")
async def get_provider_dashboard(
    provider: CurrentProvider, context: RequestViewContext
) -> ProviderDashboard:
    return await load_dashboard(context, provider)
