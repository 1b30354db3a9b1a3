from fastapi import APIRouter
from fastapi.staticfiles import StaticFiles

from puddlehop.links import associations, legal, shared_pages

STATIC_FILES = StaticFiles(packages=[("puddlehop.links", "static")])

router = APIRouter()
router.include_router(associations.router)
router.include_router(legal.router)
router.include_router(shared_pages.router)
router.mount("/static", STATIC_FILES)
