from tests.bookings.conftest import (
    create_session,
    free_session,
    get_booked_count,
    paypal,
    refund_on_website,
    run_during,
    send_webhook,
    sent_pushes,
    session,
)

__all__ = [
    "create_session",
    "free_session",
    "get_booked_count",
    "paypal",
    "refund_on_website",
    "run_during",
    "send_webhook",
    "sent_pushes",
    "session",
]
