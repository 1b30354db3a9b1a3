"""Returns a payer to the browser preview, which cannot receive a link with the app's scheme."""

from http import HTTPStatus
from urllib.parse import urlencode

from fastapi import APIRouter, Request
from fastapi.responses import RedirectResponse

from puddlehop.bookings.return_page import ReturnLinkPath, get_return_page_url
from puddlehop.dependencies import PublicUrl

router = APIRouter()


async def get_dev_return_page_url(request: Request, public_url: PublicUrl) -> str:
    """A browser sends `Origin` and a phone does not, so a phone gets the production page."""
    if origin := request.headers.get("origin"):
        return f"{public_url}/dev/preview-return?{urlencode({'origin': origin})}"
    return await get_return_page_url(public_url)


@router.get("/preview-return")
async def return_to_preview(origin: str, path: ReturnLinkPath) -> RedirectResponse:
    return RedirectResponse(origin + path, HTTPStatus.SEE_OTHER)
