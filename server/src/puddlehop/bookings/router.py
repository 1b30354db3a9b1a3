from fastapi import APIRouter

from puddlehop.bookings import family_router, return_page, webhooks

router = APIRouter()
router.include_router(family_router.router)
router.include_router(return_page.router)
router.include_router(webhooks.router)
