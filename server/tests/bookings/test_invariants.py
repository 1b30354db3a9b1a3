"""Random histories of bookings, faults, clock jumps and crashes keep money and seats in step."""

import asyncio
from collections import Counter
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import timedelta

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from dev.fakes.paypal.api import Fault, Operation
from puddlehop.activities.models import ActivitySession
from puddlehop.bookings.enums import ACTIVE_STATUSES, BookingStatus, RefundStatus
from puddlehop.bookings.loading import BOOKINGS
from puddlehop.bookings.models import Booking
from puddlehop.bookings.refunds import retry_refund
from tests.bookings import steps

FAMILY_COUNT = 3
FAMILY_INDEXES = st.integers(0, FAMILY_COUNT - 1)
FAULTS = st.none() | st.sampled_from(Fault)
DURATIONS = st.sampled_from([timedelta(seconds=each) for each in (5, 130, 901, 7200, 90_000)])
# Each is the name of a `Simulation` method, followed by its arguments.
ACTIONS = st.one_of(
    st.tuples(st.just("hold_seats"), FAMILY_INDEXES, st.integers(1, 3), FAULTS),
    st.tuples(st.just("book_and_pay"), FAMILY_INDEXES, st.integers(1, 3), FAULTS),
    st.tuples(st.just("pay_booking"), FAMILY_INDEXES, FAULTS),
    st.tuples(st.just("cancel_booking"), FAMILY_INDEXES, FAULTS),
    st.tuples(st.just("deliver_webhook"), FAMILY_INDEXES, st.booleans()),
    st.tuples(st.just("end_review"), FAMILY_INDEXES, st.booleans()),
    st.tuples(st.just("jump_clock"), DURATIONS, FAULTS),
    st.tuples(st.just("crash_and_restart"), st.sampled_from(Operation)),
)
# The actions of one step run concurrently.
HISTORIES = st.lists(st.lists(ACTIONS, min_size=1, max_size=3), min_size=8, max_size=16)
# The step in which the provider cancels the session. It is late, since no booking can follow it.
CANCELLATION_INDEXES = st.none() | st.integers(4, 7)


@dataclass
class Simulation:
    app: object
    provider: object
    families: list
    session: ActivitySession
    send_webhook: object
    run_during: object
    # The latest booking of each family, by its index.
    bookings: dict = field(default_factory=dict)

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
        """Let PayPal recover and end its reviews, and retry failed refunds as an editor would."""
        self.paypal.faults.clear()
        self.paypal.before_response = None
        await self.jump_clock(timedelta(days=1))
        for booking in await load_bookings(database, self.session):
            if booking.refund and booking.refund.status is RefundStatus.FAILED:
                await retry_refund(database, booking.id)
        await database.commit()
        await self.jump_clock(timedelta(days=1))


async def load_bookings(database, session):
    return (await database.scalars(BOOKINGS.where(Booking.session_id == session.id))).all()


async def check_seats(database, session):
    bookings = await load_bookings(database, session)
    columns = select(ActivitySession.booked, ActivitySession.cancelled_at).filter_by(id=session.id)
    booked, cancelled_at = (await database.execute(columns)).one()
    assert booked == sum(each.qty for each in bookings if each.status in ACTIVE_STATUSES)
    assert booked <= (0 if cancelled_at else session.capacity)


async def check_money(database, session, paypal):
    capture_counts, refund_counts = Counter(), Counter()
    for order in paypal.orders.values():
        capture_counts[order.custom_id] += order.capture_count
        refund_counts[order.custom_id] += order.refund_count
    for booking in await load_bookings(database, session):
        counts = (capture_counts[str(booking.id)], refund_counts[str(booking.id)])
        allowed_counts = {
            BookingStatus.CONFIRMED: [(1, 0)],
            BookingStatus.REFUNDED: [(1, 1)],
            BookingStatus.CANCELLED: [(0, 0)],
            BookingStatus.FAILED: [(0, 0), (1, 1)],
            BookingStatus.PENDING: [],
        }
        assert counts in allowed_counts[booking.status], booking.status


@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(history=HISTORIES, cancellation_index=CANCELLATION_INDEXES)
async def test_money_and_seats_agree_after_any_history(
    app,
    database,
    clock,
    provider,
    create_user_client,
    create_session,
    send_webhook,
    run_during,
    history,
    cancellation_index,
):
    families = [await create_user_client() for _ in range(FAMILY_COUNT)]
    session = await create_session(capacity=7, starts_at=clock.now() + timedelta(days=4))
    simulation = Simulation(app, provider, families, session, send_webhook, run_during)

    for step_index, actions in enumerate(history):
        step = [*actions, ("cancel_session",)] if step_index == cancellation_index else actions
        await asyncio.gather(*(simulation.run_action(*action) for action in step))
        await check_seats(database, session)
    await simulation.finish_jobs(database)

    await check_seats(database, session)
    await check_money(database, session, simulation.paypal)
