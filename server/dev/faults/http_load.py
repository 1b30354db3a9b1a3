"""Families that browse, book and review, and repeat a failed request with its original id."""

import asyncio
from dataclasses import dataclass
from itertools import count, product
from time import monotonic
from typing import Any
from uuid import UUID, uuid4

from httpx import AsyncClient, TransportError

from dev.factories import CHICAGO
from dev.fakes.paypal.api import FakePayPal
from dev.faults.ledger import PRIVATE_TEXT, Action, Ledger

# As in the app.
REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 1
BROWSE_INTERVAL_SECONDS = 0.5
WRITE_INTERVAL_SECONDS = 1
# The payer's time on PayPal's page, so that a fault also falls between an order and its capture.
APPROVAL_SECONDS = 1
# A family cancels each fourth booking.
CANCELLATION_INTERVAL = 4


@dataclass(frozen=True)
class HttpUser:
    client: AsyncClient
    ledger: Ledger

    async def try_request(self, action: Action, method: str, path: str, **options: Any) -> Any:  # noqa: ANN401
        """Return the response's body, or None after a failure that a retry can overcome."""
        started_at = monotonic()
        try:
            response = await self.client.request(method, path, **options)
        except TransportError:
            response = None
        if response is None or response.is_server_error:
            self.ledger.record_attempt(action, started_at, is_success=False)
            return None
        if response.is_client_error:
            raise RuntimeError(f"{method} {path} was refused: {response.text}")
        body = response.json() if response.content else {}
        # A capture whose outcome is unknown is answered with 200.
        is_success = body.get("paymentProgress") != "checking"
        self.ledger.record_attempt(action, started_at, is_success)
        return body

    async def post_until_answered(self, action: Action, path: str, **fields: object) -> Any:  # noqa: ANN401
        while (body := await self.try_request(action, "POST", path, json=fields or None)) is None:  # noqa: ASYNC110
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        return body

    async def browse_activities(self) -> None:
        while not self.ledger.is_ending:
            position = {"lat": CHICAGO.lat, "lng": CHICAGO.lng}
            await self.try_request(Action.BROWSE, "GET", "/activities", params=position)
            await asyncio.sleep(BROWSE_INTERVAL_SECONDS)

    async def request_codes(self) -> None:
        """Act as a new visitor each time, behind a proxy on loopback."""
        for index in count():
            if self.ledger.is_ending:
                return
            await self.try_request(
                Action.REQUEST_CODE,
                "POST",
                "/auth/email/request",
                json={"email": f"visitor-{index}@example.com"},
                headers={"X-Forwarded-For": f"192.0.2.{index % 256}"},
            )
            await asyncio.sleep(WRITE_INTERVAL_SECONDS)

    async def write_reviews(self, activity_ids: list[UUID]) -> None:
        for activity_id, kind in product(activity_ids, ["review", "tip"]):
            if self.ledger.is_ending:
                return
            text = f"{PRIVATE_TEXT} after the class, visit {len(self.ledger.attempts)}"
            review = await self.post_until_answered(
                Action.REVIEW,
                f"/activities/{activity_id}/reviews",
                kind=kind,
                rating=4,
                text=text,
                clientRequestId=str(uuid4()),
            )
            self.ledger.review_texts[review["id"]] = text
            await asyncio.sleep(WRITE_INTERVAL_SECONDS)

    async def make_bookings(self, session_id: UUID, paypal: FakePayPal) -> None:
        for index in count(1):
            if self.ledger.is_ending:
                return
            booking_id = await self.book_and_pay(session_id, paypal)
            self.ledger.booking_statuses[booking_id] = "confirmed"
            if index % CANCELLATION_INTERVAL == 0:
                await self.post_until_answered(Action.BOOK, f"/bookings/{booking_id}/cancel")
                self.ledger.booking_statuses[booking_id] = "refunded"
            await asyncio.sleep(WRITE_INTERVAL_SECONDS)

    async def book_and_pay(self, session_id: UUID, paypal: FakePayPal) -> str:
        booking = await self.post_until_answered(
            Action.BOOK, "/bookings", sessionId=str(session_id), qty=2, clientRequestId=str(uuid4())
        )
        await asyncio.sleep(APPROVAL_SECONDS)
        paypal.orders[booking["paymentOrderId"]].approve()
        path = f"/bookings/{booking['id']}/capture"
        while (await self.post_until_answered(Action.BOOK, path))["status"] == "pending":  # noqa: ASYNC110
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        return str(booking["id"])
