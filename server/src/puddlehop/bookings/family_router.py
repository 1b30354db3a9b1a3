from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.activities.dependencies import ViewerCardContext
from puddlehop.bookings import alternatives, holds, loading, moves, terms, transitions, views
from puddlehop.bookings.orders import create_order_if_missing
from puddlehop.bookings.reconciliation import capture_payment
from puddlehop.bookings.return_page import ReturnPageUrl
from puddlehop.bookings.schemas import (
    AttendeeDetails,
    BookingDetail,
    BookingMove,
    BookingOverview,
    BookingPeriod,
    BookingQuote,
    NewBooking,
)
from puddlehop.dependencies import AppAdapters, CurrentTime, Database, PublicUrl
from puddlehop.matching.schemas import Alternatives
from puddlehop.pagination import Page

router = APIRouter(tags=["bookings"])


@router.post("/bookings", status_code=HTTPStatus.CREATED)
async def create_booking(
    body: NewBooking,
    user: CurrentUser,
    database: Database,
    adapters: AppAdapters,
    public_url: PublicUrl,
    return_page_url: ReturnPageUrl,
) -> BookingDetail:
    """Hold seats. After 503 the hold stays: repeat the request with its clientRequestId."""
    now = adapters.clock.now()
    booking = await holds.create_booking(database, user.id, body, now)
    await create_order_if_missing(database, adapters.paypal_client, booking, return_page_url, now)
    return views.build_booking_detail(booking, now, public_url)


@router.post("/bookings/{booking_id}/capture")
async def capture_booking(
    booking_id: UUID,
    user: CurrentUser,
    database: Database,
    adapters: AppAdapters,
    public_url: PublicUrl,
    return_page_url: ReturnPageUrl,
) -> BookingDetail:
    """Take the payment if it is approved, and return where it stands. Safe to repeat."""
    booking = await loading.lock_booking(database, booking_id, user.id)
    await capture_payment(database, adapters, booking)
    now = adapters.clock.now()
    await create_order_if_missing(database, adapters.paypal_client, booking, return_page_url, now)
    return views.build_booking_detail(booking, now, public_url)


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(
    booking_id: UUID, user: CurrentUser, database: Database, now: CurrentTime, public_url: PublicUrl
) -> BookingDetail:
    booking = await transitions.cancel_own_booking(database, user.id, booking_id, now)
    return views.build_booking_detail(booking, now, public_url)


@router.post("/bookings/{booking_id}/accept")
async def accept_waitlist_offer(
    booking_id: UUID,
    user: CurrentUser,
    database: Database,
    adapters: AppAdapters,
    public_url: PublicUrl,
    return_page_url: ReturnPageUrl,
    body: AttendeeDetails | None = None,
) -> BookingDetail:
    """Confirm a free offer, or create a paid offer's order for checkout. Safe to repeat."""
    booking = await loading.lock_booking(database, booking_id, user.id)
    now = adapters.clock.now()
    await holds.accept_offer(database, booking, body, now)
    await create_order_if_missing(database, adapters.paypal_client, booking, return_page_url, now)
    return views.build_booking_detail(booking, now, public_url)


@router.post("/bookings/{booking_id}/move")
async def move_booking(
    booking_id: UUID,
    body: BookingMove,
    user: CurrentUser,
    database: Database,
    now: CurrentTime,
    public_url: PublicUrl,
) -> BookingDetail:
    """Move a confirmed booking without a new payment. After an error it keeps its seats."""
    booking = await moves.move_booking(database, user.id, booking_id, body.session_id, now)
    return views.build_booking_detail(booking, now, public_url)


@router.get("/bookings")
async def list_bookings(
    user: CurrentUser,
    database: Database,
    now: CurrentTime,
    public_url: PublicUrl,
    period: BookingPeriod | None = None,
    cursor: str | None = None,
) -> Page[BookingDetail]:
    """Upcoming bookings are listed soonest first; past ones, or all of them, latest first."""
    return await views.list_bookings(database, user.id, period, cursor, now, public_url)


@router.get("/bookings/{booking_id}")
async def get_booking(
    booking_id: UUID, user: CurrentUser, database: Database, now: CurrentTime, public_url: PublicUrl
) -> BookingDetail:
    booking = await loading.get_booking(database, booking_id, user.id)
    return views.build_booking_detail(booking, now, public_url)


@router.get("/me/booking-overview")
async def get_booking_overview(
    user: CurrentUser, database: Database, now: CurrentTime, public_url: PublicUrl
) -> BookingOverview:
    return await views.load_overview(database, user.id, now, public_url)


@router.get("/sessions/{session_id}/quote")
async def get_booking_quote(
    session_id: UUID, user: CurrentUser, database: Database, now: CurrentTime
) -> BookingQuote:
    return await terms.build_quote(database, user.id, session_id, now)


@router.get("/bookings/{booking_id}/alternatives")
async def list_booking_alternatives(
    booking_id: UUID, user: CurrentUser, database: Database, context: ViewerCardContext
) -> Alternatives:
    """List up to three other activities for a cancelled booking. Distances are from its venue."""
    booking = await loading.get_booking(database, booking_id, user.id)
    items = await alternatives.list_booking_alternatives(database, booking, context)
    return Alternatives(items=items)
