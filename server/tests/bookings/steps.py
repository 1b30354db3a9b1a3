"""What a family does in the app, for the tests of any package that needs bookings."""


async def request_booking(client, session, qty=1, **fields):
    return await client.post("/bookings", json={"sessionId": str(session.id), "qty": qty} | fields)


async def create_booking(client, session, qty=1, **fields):
    return (await request_booking(client, session, qty, **fields)).raise_for_status().json()


async def approve_payment(client, booking):
    path = f"/dev/paypal/orders/{booking['paymentOrderId']}/approve"
    (await client.post(path)).raise_for_status()


async def capture_booking(client, booking):
    return (await client.post(f"/bookings/{booking['id']}/capture")).raise_for_status().json()


async def cancel_booking(client, booking):
    return (await client.post(f"/bookings/{booking['id']}/cancel")).raise_for_status().json()


async def get_booking(client, booking):
    return (await client.get(f"/bookings/{booking['id']}")).raise_for_status().json()


async def create_approved_booking(client, session, qty=1, **fields):
    booking = await create_booking(client, session, qty, **fields)
    await approve_payment(client, booking)
    return booking


async def create_paid_booking(client, session, qty=1, **fields):
    """Book, approve and capture; return the booking as the capture leaves it."""
    booking = await create_approved_booking(client, session, qty, **fields)
    return await capture_booking(client, booking)


async def add_fault(client, operation, fault):
    body = {"operation": operation, "fault": fault}
    (await client.post("/dev/paypal/faults", json=body)).raise_for_status()


async def settle_review(client, booking, is_successful):
    path = f"/dev/paypal/orders/{booking['paymentOrderId']}/settle"
    (await client.post(path, json={"isSuccessful": is_successful})).raise_for_status()


async def get_transaction_counts(client, booking):
    """Return how many captures and how many refunds PayPal has for the booking."""
    order = (await client.get(f"/dev/paypal/orders/{booking['paymentOrderId']}")).json()
    return order["captureCount"], order["refundCount"]


def get_error(response):
    return response.status_code, response.json()["code"]


class ServerCrashError(Exception):
    """Ends a request or a job where it stands, as the death of its process would."""


async def crash_server():
    raise ServerCrashError


async def request_waitlist_entry(client, session, qty=1):
    return await client.post(f"/sessions/{session.id}/waitlist", json={"qty": qty})


async def join_waitlist(client, session, qty=1):
    return (await request_waitlist_entry(client, session, qty)).raise_for_status().json()


async def list_waitlist_entries(client):
    return (await client.get("/me/waitlist")).raise_for_status().json()["items"]


async def list_offers(client):
    return (await client.get("/me/booking-overview")).raise_for_status().json()["openOffers"]


async def request_acceptance(client, offer, **fields):
    return await client.post(f"/bookings/{offer['id']}/accept", json=fields)


async def request_move(client, booking, session):
    return await client.post(f"/bookings/{booking['id']}/move", json={"sessionId": str(session.id)})
