from tests.bookings.conftest import (
    create_session,
    free_session,
    get_booked_count,
    paypal,
    run_during,
    sent_pushes,
    session,
)

__all__ = [
    "create_session",
    "free_session",
    "get_booked_count",
    "paypal",
    "run_during",
    "sent_pushes",
    "session",
]
