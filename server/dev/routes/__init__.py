"""Routes of the development server alone, with which end-to-end tests arrange and inspect state."""

from fastapi import APIRouter

from dev.routes import accounts, listings, notifications, paypal, preview_return, providers, state

router = APIRouter(prefix="/dev", tags=["dev"])
router.include_router(state.router)
router.include_router(accounts.router)
router.include_router(listings.router)
router.include_router(notifications.router)
router.include_router(paypal.router)
router.include_router(preview_return.router)
router.include_router(providers.router)
