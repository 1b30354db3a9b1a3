"""What families, their provider, PayPal and the clock can do in the property test."""

from contextlib import suppress
from dataclasses import dataclass, field
from datetime import timedelta

from dev.fakes.paypal.api import Operation
from puddlehop.bookings.enums import RefundStatus
from puddlehop.bookings.loading import BOOKINGS
from puddlehop.bookings.models import Booking
from puddlehop.bookings.refunds import retry_refund
from tests.bookings import steps


@dataclass
class Simulation:
    app: object
    provider: object
    families: list
    # Two sessions of one activity. Families book the first, and move between the two.
    sessions: list
    send_webhook: object
    run_during: object
    # The latest booking of each family, by its index.
    bookings: dict = field(default_factory=dict)

    @property
    def session(self):
        return self.sessions[0]

    @property
    def paypal(self):
        return self.app.state.fakes.paypal

    async def run_action(self, name, *arguments):
        with suppress(steps.ServerCrashError):
            await getattr(self, name)(*arguments)

    def add_fault(self, operation, fault):
        if fault:
            self.paypal.add_fault(operation, fault)

    def find_order(self, index):
        return self.paypal.orders.get(self.bookings.get(index, {}).get("paymentOrderId"))

    async def post_to_booking(self, index, action):
        if booking := self.bookings.get(index):
            response = await self.families[index].post(f"/bookings/{booking['id']}/{action}")
            assert response.status_code in (200, 409, 503)

    async def hold_seats(self, index, qty, fault):
        self.add_fault(Operation.CREATE, fault)
        response = await steps.request_booking(self.families[index], self.session, qty)
        assert response.status_code in (201, 409, 503)
        if response.is_success:
            self.bookings[index] = response.json()

    async def pay_booking(self, index, fault):
        if order := self.find_order(index):
            order.approve()
            self.add_fault(Operation.CAPTURE, fault)
            await self.post_to_booking(index, "capture")

    async def book_and_pay(self, index, qty, fault):
        await self.hold_seats(index, qty, None)
        await self.pay_booking(index, fault)

    async def cancel_booking(self, index, fault):
        self.add_fault(Operation.REFUND, fault)
        await self.post_to_booking(index, "cancel")

    async def join_waitlist(self, index, session_index, qty):
        session = self.sessions[session_index]
        response = await steps.request_waitlist_entry(self.families[index], session, qty)
        assert response.status_code in (201, 409)

    async def book_or_wait(self, index, qty):
        await self.book_and_pay(index, qty, None)
        await self.join_waitlist(index, 0, qty)

    async def leave_waitlist(self, index):
        response = await self.families[index].delete(f"/sessions/{self.session.id}/waitlist")
        assert response.status_code == 204

    async def answer_offers(self, index, is_accepted, fault):
        for offer in await steps.list_offers(self.families[index]):
            self.bookings[index] = offer
            await self.post_to_booking(index, "accept" if is_accepted else "cancel")
            self.bookings[index] = await steps.get_booking(self.families[index], offer)
            await self.pay_booking(index, fault)

    async def move_booking(self, index, session_index):
        if booking := self.bookings.get(index):
            session = self.sessions[session_index]
            response = await steps.request_move(self.families[index], booking, session)
            assert response.status_code in (200, 409)

    async def change_capacity(self, session_index, capacity):
        path = f"/sessions/{self.sessions[session_index].id}"
        response = await self.provider.patch(path, json={"capacity": capacity})
        assert response.status_code in (200, 404, 409)

    async def cancel_session(self):
        path = f"/sessions/{self.session.id}/cancel"
        response = await self.provider.post(path, json={"reason": "Rain"})
        assert response.status_code in (204, 409)

    async def deliver_webhook(self, index, is_approval):
        if order := self.find_order(index):
            order.approve()
            event_type = "CHECKOUT.ORDER.APPROVED" if is_approval else "PAYMENT.CAPTURE.COMPLETED"
            await self.send_webhook(event_type, {"id": order.id})

    async def end_review(self, index, is_successful):
        if order := self.find_order(index):
            order.settle(is_successful)

    async def jump_clock(self, duration, fault=None):
        self.add_fault(Operation.READ, fault)
        self.app.state.fakes.clock.advance(duration)
        await self.app.state.job_runner.run_due_jobs()

    async def crash_and_restart(self, operation):
        async def restart_server():
            # The access token is all that a server process keeps in memory.
            self.app.state.adapters.paypal_client.access_token = ""
            await steps.crash_server()

        self.run_during(operation, restart_server)

    async def finish_jobs(self, database):
        """Empty the waitlists, let PayPal recover, and retry failed refunds as an editor would."""
        self.paypal.faults.clear()
        self.paypal.before_response = None
        for family in self.families:
            for session in self.sessions:
                await family.delete(f"/sessions/{session.id}/waitlist")
        await self.jump_clock(timedelta(days=1))
        for booking in await load_bookings(database, self.sessions):
            if booking.refund and booking.refund.status is RefundStatus.FAILED:
                await retry_refund(database, booking.id)
        await database.commit()
        await self.jump_clock(timedelta(days=1))


async def load_bookings(database, sessions):
    is_own = Booking.session_id.in_([session.id for session in sessions])
    return (await database.scalars(BOOKINGS.where(is_own))).all()
