"""The https page to which PayPal returns the payer, and which opens the app."""

from enum import StrEnum
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import HTMLResponse

from puddlehop.dependencies import PublicUrl
from puddlehop.links.paths import LinkKind, build_link_path
from puddlehop.links.rendering import Renderer

RETURN_PAGE_PATH = "/payments/return"

router = APIRouter(include_in_schema=False)


class PaymentResult(StrEnum):
    APPROVED = "approved"
    CANCELLED = "cancelled"


async def get_return_page_url(public_url: PublicUrl) -> str:
    return public_url + RETURN_PAGE_PATH


async def get_return_link_path(
    booking_id: Annotated[UUID, Query(alias="bookingId")], payment: PaymentResult
) -> str:
    return f"{build_link_path(LinkKind.BOOKING, booking_id)}?payment={payment}"


ReturnPageUrl = Annotated[str, Depends(get_return_page_url)]
ReturnLinkPath = Annotated[str, Depends(get_return_link_path)]


@router.get(RETURN_PAGE_PATH)
async def get_return_page(
    path: ReturnLinkPath, payment: PaymentResult, renderer: Renderer
) -> HTMLResponse:
    """Anyone can request this page, so it reads and changes nothing."""
    is_approved = payment is PaymentResult.APPROVED
    return renderer.render_page("payment_return.html", path=path, is_approved=is_approved)
