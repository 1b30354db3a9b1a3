"""Bookings as their family sees them."""

from datetime import datetime
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.cards import build_cover_url
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.enums import ACTIVE_STATUSES, BookingStatus, FailureReason, PaymentStatus
from puddlehop.bookings.loading import BOOKINGS
from puddlehop.bookings.models import Booking
from puddlehop.bookings.schemas import (
    BookedActivity,
    BookingDetail,
    BookingOverview,
    BookingPeriod,
    PaymentProgress,
)
from puddlehop.pagination import PAGE_SIZE, Page, TimePosition, decode_cursor, split_page

STORED_FIELDS = (BookingDetail.model_fields.keys() & set(Booking.__table__.columns.keys())) - {
    "hold_expires_at"
}
PROGRESS_BY_STATUS = {
    PaymentStatus.AWAITING_APPROVAL: PaymentProgress.AWAITING_APPROVAL,
    PaymentStatus.DECLINED: PaymentProgress.DECLINED,
    PaymentStatus.CAPTURING: PaymentProgress.CHECKING,
    PaymentStatus.UNKNOWN: PaymentProgress.CHECKING,
    PaymentStatus.UNDER_REVIEW: PaymentProgress.UNDER_REVIEW,
    PaymentStatus.CAPTURED: PaymentProgress.PAID,
    PaymentStatus.REFUSED: PaymentProgress.NOT_CHARGED,
}
PAYABLE_PROGRESS = (PaymentProgress.AWAITING_APPROVAL, PaymentProgress.DECLINED)

IS_OWN = Booking.user_id == bindparam("user_id")
UPCOMING_IDS = (
    select(Booking.id)
    .join(Booking.session)
    .where(IS_OWN, Booking.status.in_(ACTIVE_STATUSES), ActivitySession.ends_at > bindparam("now"))
    .correlate(None)
)
UPCOMING_COUNT = select(func.count()).select_from(UPCOMING_IDS.subquery())
NEXT_BOOKING_ID = (
    UPCOMING_IDS.where(Booking.status == BookingStatus.CONFIRMED)
    .order_by(ActivitySession.starts_at, Booking.id)
    .limit(1)
    .scalar_subquery()
)
HOLDS_AND_NEXT_BOOKING = BOOKINGS.where(
    IS_OWN, (Booking.status == BookingStatus.PENDING) | (Booking.id == NEXT_BOOKING_ID)
).order_by(Booking.created_at.desc(), Booking.id)


def get_payment_progress(booking: Booking, now: datetime) -> PaymentProgress:
    if booking.payment is None:
        return PaymentProgress.NOT_REQUIRED
    progress = PROGRESS_BY_STATUS[booking.payment.status]
    if progress in PAYABLE_PROGRESS and not booking.has_valid_hold(now):
        return PaymentProgress.NOT_CHARGED
    return progress


def build_booked_activity(activity: Activity, public_url: str) -> BookedActivity:
    return BookedActivity(
        id=activity.id,
        title=activity.title,
        photo_url=build_cover_url(public_url, next(iter(activity.photo_ids), None)),
        address=activity.address,
        lat=activity.lat,
        lng=activity.lng,
        time_zone=activity.venue_zone.key,
        ticket_covers=activity.ticket_covers,
    )


def build_booking_detail(booking: Booking, now: datetime, public_url: str) -> BookingDetail:
    payment, refund, zone = booking.payment, booking.refund, booking.activity.venue_zone
    starts_at = booking.session.starts_at.astimezone(zone)
    progress = get_payment_progress(booking, now)
    is_pending = booking.status is BookingStatus.PENDING
    seconds_left = max(0, ceil((booking.hold_expires_at - now).total_seconds()))
    return BookingDetail(
        **{field: getattr(booking, field) for field in STORED_FIELDS},
        activity=build_booked_activity(booking.activity, public_url),
        provider=booking.activity.provider,
        starts_at=starts_at,
        ends_at=booking.session.ends_at.astimezone(zone),
        hold_expires_at=booking.hold_expires_at if is_pending else None,
        hold_seconds_left=seconds_left if is_pending else None,
        payment_progress=progress,
        payment_order_id=payment.order_id if payment else None,
        approval_url=payment.approval_url if payment and progress in PAYABLE_PROGRESS else None,
        refund_status=refund.status if refund else None,
        refunded_at=refund.completed_at if refund else None,
        cancellable_until=starts_at if booking.is_cancellable(now) else None,
        is_cancellable=booking.is_cancellable(now),
        is_movable=booking.is_movable(now),
        is_open_offer=booking.is_open_offer,
    )


def match_period(period: BookingPeriod, now: datetime) -> ColumnElement[bool]:
    is_upcoming = ActivitySession.ends_at > now
    is_listed = Booking.failure_reason.is_distinct_from(FailureReason.REPLACED)
    return is_listed & (is_upcoming if period is BookingPeriod.UPCOMING else ~is_upcoming)


async def list_bookings(
    database: AsyncSession,
    user_id: UUID,
    period: BookingPeriod | None,
    cursor: str | None,
    now: datetime,
    public_url: str,
) -> Page[BookingDetail]:
    is_ascending = period is BookingPeriod.UPCOMING
    sort_columns = (ActivitySession.starts_at, Booking.id)
    query = (
        BOOKINGS.where(Booking.user_id == user_id)
        .order_by(*(column if is_ascending else column.desc() for column in sort_columns))
        .limit(PAGE_SIZE + 1)
    )
    if period:
        query = query.where(match_period(period, now))
    if cursor:
        position = decode_cursor(cursor, TimePosition)
        sort_key, last_key = tuple_(*sort_columns), (position.time, position.id)
        query = query.where(sort_key > last_key if is_ascending else sort_key < last_key)
    bookings, next_cursor = split_page(
        (await database.scalars(query)).all(),
        lambda booking: TimePosition(time=booking.session.starts_at, id=booking.id),
    )
    items = [build_booking_detail(booking, now, public_url) for booking in bookings]
    return Page(items=items, next_cursor=next_cursor)


async def load_overview(
    database: AsyncSession, user_id: UUID, now: datetime, public_url: str
) -> BookingOverview:
    parameters = {"user_id": user_id, "now": now}
    bookings = await database.scalars(HOLDS_AND_NEXT_BOOKING, parameters)
    details = [build_booking_detail(booking, now, public_url) for booking in bookings]
    holds = [each for each in details if each.status == BookingStatus.PENDING]
    counts = await database.scalars(UPCOMING_COUNT, parameters)
    return BookingOverview(
        next_booking=next((each for each in details if each.status != BookingStatus.PENDING), None),
        pending_bookings=[each for each in holds if not each.is_open_offer],
        open_offers=[each for each in holds if each.is_open_offer],
        upcoming_count=counts.one(),
    )
