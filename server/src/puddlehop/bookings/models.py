from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKey,
    Identity,
    Index,
    UniqueConstraint,
    false,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.enums import (
    ACTIVE_STATUSES,
    UNRESOLVED_STATUSES,
    BookingStatus,
    CancellationReason,
    FailureReason,
    PaymentStatus,
    RefundStatus,
)
from puddlehop.database import Base, PrimaryKey, get_table

MAX_QTY = 10


class Payment(Base):
    """The PayPal order of a paid booking. Change it only while its booking is locked."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(
            "ix_payments_partially_refunded",
            "booking_id",
            postgresql_where=text("partial_refund_cents > 0"),
        ),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.AWAITING_APPROVAL)
    order_request_id: Mapped[UUID] = mapped_column(default=uuid4)
    # Null until PayPal has created the order.
    order_id: Mapped[str | None] = mapped_column(unique=True)
    approval_url: Mapped[str | None]
    capture_request_id: Mapped[UUID] = mapped_column(default=uuid4)
    capture_attempt_count: Mapped[int] = mapped_column(default=0)
    capture_sent_at: Mapped[datetime | None]
    capture_id: Mapped[str | None] = mapped_column(unique=True)
    # What PayPal charged, in major units. It equals the total of a confirmed booking.
    captured_value: Mapped[Decimal | None]
    captured_currency: Mapped[str | None]
    captured_at: Mapped[datetime | None]
    # What PayPal's website has refunded of a booking that stays confirmed.
    partial_refund_cents: Mapped[int] = mapped_column(default=0, server_default="0")


class Refund(Base):
    """The full refund of a booking's capture. Change it only while its booking is locked."""

    __tablename__ = "refunds"
    __table_args__ = (
        Index(None, "created_at", "booking_id", postgresql_where=text("status = 'failed'")),
    )

    booking_id: Mapped[UUID] = mapped_column(ForeignKey("bookings.id"), primary_key=True)
    status: Mapped[RefundStatus] = mapped_column(default=RefundStatus.PENDING)
    request_id: Mapped[UUID] = mapped_column(default=uuid4)
    paypal_refund_id: Mapped[str | None]
    # PayPal's code, such as REFUND_TIME_LIMIT_EXCEEDED.
    failure_issue: Mapped[str | None]
    created_at: Mapped[datetime]
    completed_at: Mapped[datetime | None]


class Booking(Base):
    """Seats on a session. Only `statuses.change_status` changes `status`."""

    __tablename__ = "bookings"
    __table_args__ = (
        UniqueConstraint("user_id", "client_request_id"),
        # Earnings are summed from this index and the one on partial refunds alone.
        Index(
            "ix_bookings_paid",
            "session_id",
            "currency",
            postgresql_include=["id", "status", "total_cents"],
            postgresql_where=text("confirmed_at IS NOT NULL AND total_cents > 0"),
        ),
        Index(None, "confirmed_at", postgresql_where=text("confirmed_at IS NOT NULL")),
        CheckConstraint(f"qty BETWEEN 1 AND {MAX_QTY}", name="qty_within_limit"),
        CheckConstraint("total_cents >= 0", name="total_is_not_negative"),
    )

    id: Mapped[PrimaryKey]
    # Null after the account is deleted; the booking stays as a payment record.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    session_id: Mapped[UUID] = mapped_column(ForeignKey("activity_sessions.id"), index=True)
    activity_id: Mapped[UUID] = mapped_column(ForeignKey("activities.id"), index=True)
    client_request_id: Mapped[UUID | None]
    is_waitlist_offer: Mapped[bool] = mapped_column(default=False, server_default=false())
    status: Mapped[BookingStatus]
    qty: Mapped[int]
    total_cents: Mapped[int]
    currency: Mapped[str]
    # `BookedChild` objects as JSON: a copy, so that the provider never reads the family's profile.
    children: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    phone: Mapped[str | None]
    note: Mapped[str] = mapped_column(default="")
    failure_reason: Mapped[FailureReason | None]
    cancellation_reason: Mapped[CancellationReason | None]
    # What the provider told the families of a cancelled session.
    cancellation_message: Mapped[str] = mapped_column(default="")
    # The session's start time as the latest reminder stated it.
    reminded_starts_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    hold_expires_at: Mapped[datetime]
    confirmed_at: Mapped[datetime | None]
    checked_in_at: Mapped[datetime | None]
    # When it failed or was cancelled.
    ended_at: Mapped[datetime | None]

    session: Mapped[ActivitySession] = relationship(lazy="raise")
    activity: Mapped[Activity] = relationship(lazy="raise")
    payment: Mapped[Payment | None] = relationship(lazy="raise")
    refund: Mapped[Refund | None] = relationship(lazy="raise")

    @property
    def has_unresolved_capture(self) -> bool:
        return self.payment is not None and self.payment.status in UNRESOLVED_STATUSES

    @property
    def is_charged(self) -> bool:
        return self.payment is not None and self.payment.status is PaymentStatus.CAPTURED

    @property
    def kept_cents(self) -> int:
        """The total less partial refunds: what cancelling a confirmed booking returns."""
        return self.total_cents - (self.payment.partial_refund_cents if self.payment else 0)

    @property
    def is_open_offer(self) -> bool:
        """Accepting an offer confirms it if it is free, and otherwise creates its order."""
        has_order = self.payment is not None and self.payment.order_id is not None
        return self.is_waitlist_offer and self.status is BookingStatus.PENDING and not has_order

    def has_valid_hold(self, now: datetime) -> bool:
        # The session's start counts as well, because it can move while the seats are held.
        deadline = min(self.hold_expires_at, self.session.starts_at)
        return self.status is BookingStatus.PENDING and now < deadline

    def is_cancellable(self, now: datetime) -> bool:
        return self.status in ACTIVE_STATUSES and now < self.session.starts_at

    def is_movable(self, now: datetime) -> bool:
        return self.status is BookingStatus.CONFIRMED and now < self.session.starts_at


class WaitlistEntry(Base):
    """A request that waits for seats. The row is deleted when it becomes an offer."""

    __tablename__ = "waitlist_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "session_id"),
        Index(None, "session_id", "sequence_number"),
        CheckConstraint(f"qty BETWEEN 1 AND {MAX_QTY}", name="qty_within_limit"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    session_id: Mapped[UUID] = mapped_column(ForeignKey("activity_sessions.id", ondelete="CASCADE"))
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    qty: Mapped[int]
    created_at: Mapped[datetime]


BOOKING_TABLE = get_table(Booking)
PAYMENT_TABLE = get_table(Payment)
