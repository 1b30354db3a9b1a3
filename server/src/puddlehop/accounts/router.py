from fastapi import APIRouter

from puddlehop.accounts import auth_router, profile_router

router = APIRouter()
router.include_router(auth_router.router)
router.include_router(profile_router.router)
