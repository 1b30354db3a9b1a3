from uuid import UUID

from puddlehop.errors import ConflictError, NotFoundError


class BookingNotFoundError(NotFoundError):
    code = "booking_not_found"

    def __init__(self, booking_id: UUID) -> None:
        super().__init__(f"booking_id={booking_id} does not exist")


class SessionNotBookableError(ConflictError):
    code = "session_not_bookable"


class SessionFullError(ConflictError):
    code = "session_full"


class PriceChangedError(ConflictError):
    code = "price_changed"


class PaymentInProgressError(ConflictError):
    code = "payment_in_progress"


class HoldLimitError(ConflictError):
    code = "too_many_holds"


class CancellationClosedError(ConflictError):
    code = "cancellation_closed"


class BookingNotMovableError(ConflictError):
    code = "booking_not_movable"


class OfferClosedError(ConflictError):
    code = "offer_closed"
