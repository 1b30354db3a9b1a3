"""Routes of the development server alone, with which end-to-end tests arrange and inspect state."""

from fastapi import APIRouter

from dev.routes import accounts, listings, notifications, providers, state

router = APIRouter(prefix="/dev", tags=["dev"])
router.include_router(state.router)
router.include_router(accounts.router)
router.include_router(listings.router)
router.include_router(notifications.router)
router.include_router(providers.router)
