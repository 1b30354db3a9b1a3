from enum import StrEnum


class BookingStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    FAILED = "failed"
    CANCELLED = "cancelled"
    REFUNDED = "refunded"


# A session's `booked` is the sum of `qty` over its bookings with these statuses.
ACTIVE_STATUSES = (BookingStatus.PENDING, BookingStatus.CONFIRMED)


class FailureReason(StrEnum):
    HOLD_EXPIRED = "holdExpired"
    REPLACED = "replaced"
    PAYMENT_REFUSED = "paymentRefused"
    PAYMENT_MISMATCH = "paymentMismatch"
    PAYMENT_TOO_LATE = "paymentTooLate"


class CancellationReason(StrEnum):
    FAMILY = "family"
    PROVIDER = "provider"
    ACCOUNT_DELETION = "accountDeletion"
    # The payment was refunded on PayPal's website.
    PAYMENT_REVERSED = "paymentReversed"


class PaymentStatus(StrEnum):
    AWAITING_APPROVAL = "awaitingApproval"
    # The funding source was refused, and the payer can choose another.
    DECLINED = "declined"
    # One capture request is in flight, or its process died.
    CAPTURING = "capturing"
    # A capture request ended without an answer.
    UNKNOWN = "unknown"
    # PayPal reports the capture as PENDING, which can last for days.
    UNDER_REVIEW = "underReview"
    CAPTURED = "captured"
    REFUSED = "refused"


UNRESOLVED_STATUSES = (PaymentStatus.CAPTURING, PaymentStatus.UNKNOWN, PaymentStatus.UNDER_REVIEW)


class RefundStatus(StrEnum):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"
