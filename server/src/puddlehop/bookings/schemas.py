from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from puddlehop.accounts.children import MAX_CHILD_COUNT
from puddlehop.bookings.enums import BookingStatus, CancellationReason, FailureReason, RefundStatus
from puddlehop.bookings.models import MAX_QTY
from puddlehop.providers.fields import Phone
from puddlehop.schemas import ApiModel, RequestModel

MAX_NOTE_LENGTH = 1000

TicketCount = Annotated[int, Field(ge=1, le=MAX_QTY, strict=True)]


class AttendeeDetails(RequestModel):
    """What the family tells the provider."""

    child_ids: list[UUID] = Field(default_factory=list, max_length=MAX_CHILD_COUNT)
    phone: Phone = None
    note: str = Field(default="", max_length=MAX_NOTE_LENGTH)


class NewBooking(AttendeeDetails):
    session_id: UUID
    qty: TicketCount
    client_request_id: UUID | None = Field(
        default=None, description="A repeat returns the booking of the first request"
    )
    expected_total_cents: int | None = Field(
        default=None, description="The total on screen; any other total gets 409 price_changed"
    )


class BookingMove(RequestModel):
    session_id: UUID = Field(description="Another session of the same activity")


class BookingPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class PaymentProgress(StrEnum):
    NOT_REQUIRED = "notRequired"
    AWAITING_APPROVAL = "awaitingApproval"
    DECLINED = "declined"
    CHECKING = "checking"
    UNDER_REVIEW = "underReview"
    PAID = "paid"
    NOT_CHARGED = "notCharged"


class BookedChild(ApiModel):
    id: UUID
    nickname: str
    birth_year: int
    birth_month: int | None


class BookedActivity(ApiModel):
    id: UUID
    title: str
    photo_url: str | None = Field(description="The first photo, in card size")
    address: str
    lat: float | None
    lng: float | None
    time_zone: str
    ticket_covers: str


class BookedProvider(ApiModel):
    id: UUID
    owner_id: UUID | None
    name: str
    phone: str | None


class BookingDetail(ApiModel):
    """All that the app shows of a booking, so that it can do so offline."""

    id: UUID
    user_id: UUID | None
    session_id: UUID
    status: BookingStatus
    qty: int
    total_cents: int
    currency: str
    created_at: datetime
    activity: BookedActivity
    provider: BookedProvider
    starts_at: datetime = Field(description="With the venue's offset")
    ends_at: datetime
    children: list[BookedChild]
    phone: str | None
    note: str
    hold_expires_at: datetime | None = Field(description="Null unless the status is pending")
    hold_seconds_left: int | None = Field(description="For a countdown on a phone's own clock")
    payment_progress: PaymentProgress
    payment_order_id: str | None
    approval_url: str | None = Field(description="Set while the payer can approve the order")
    refund_status: RefundStatus | None
    refunded_at: datetime | None
    failure_reason: FailureReason | None
    cancellation_reason: CancellationReason | None
    cancellation_message: str = Field(description="From the provider; may be empty")
    cancellable_until: datetime | None = Field(description="Null if it cannot be cancelled now")
    is_cancellable: bool
    is_movable: bool
    is_waitlist_offer: bool = Field(description="It came from a waitlist, whatever its status")
    is_open_offer: bool = Field(description="The family has yet to accept it, or cancel to decline")
    checked_in_at: datetime | None


class BookingOverview(ApiModel):
    next_booking: BookingDetail | None = Field(description="The next one that is confirmed")
    pending_bookings: list[BookingDetail] = Field(description="Payments to resume, newest first")
    open_offers: list[BookingDetail] = Field(description="Waitlist offers to answer, newest first")
    upcoming_count: int = Field(description="Pending and confirmed bookings that have not ended")


class TicketOption(ApiModel):
    qty: int
    total_cents: int


class BookingQuote(ApiModel):
    price_cents: int
    currency: str
    options: list[TicketOption] = Field(description="Each qty that the caller can book now")
    cancellable_until: datetime = Field(description="A cancellation until then is refunded in full")
    hold_minutes: int


class FailedRefund(ApiModel):
    booking_id: UUID
    activity_title: str
    capture_id: str | None = Field(description="The transaction id on PayPal's website")
    value: Decimal | None = Field(description="In major units")
    currency: str | None
    failure_issue: str | None = Field(description="PayPal's code")
    created_at: datetime
