"""Random histories keep money and seats in step, and respect the waitlist's priority."""

import asyncio
from collections import Counter
from dataclasses import dataclass
from datetime import timedelta
from itertools import product

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from dev.fakes.paypal.api import Fault, Operation
from puddlehop.activities.models import ActivitySession
from puddlehop.bookings.enums import ACTIVE_STATUSES, BookingStatus
from puddlehop.bookings.models import Booking, WaitlistEntry
from tests.bookings.simulation import Simulation, load_bookings

FAMILY_COUNT = 4
SESSION_INDEXES = st.integers(0, 1)
FAMILY_INDEXES = st.integers(0, FAMILY_COUNT - 1)
FAULTS = st.none() | st.sampled_from(Fault)
DURATIONS = st.sampled_from([timedelta(seconds=each) for each in (5, 130, 901, 7200, 90_000)])
# Each is the name of a `Simulation` method, followed by its arguments.
ACTIONS = st.one_of(
    st.tuples(st.just("hold_seats"), FAMILY_INDEXES, st.integers(1, 3), FAULTS),
    st.tuples(st.just("book_and_pay"), FAMILY_INDEXES, st.integers(1, 3), FAULTS),
    st.tuples(st.just("pay_booking"), FAMILY_INDEXES, FAULTS),
    st.tuples(st.just("cancel_booking"), FAMILY_INDEXES, FAULTS),
    st.tuples(st.just("book_or_wait"), FAMILY_INDEXES, st.integers(1, 3)),
    st.tuples(st.just("join_waitlist"), FAMILY_INDEXES, SESSION_INDEXES, st.integers(1, 4)),
    st.tuples(st.just("leave_waitlist"), FAMILY_INDEXES),
    st.tuples(st.just("answer_offers"), FAMILY_INDEXES, st.booleans(), FAULTS),
    st.tuples(st.just("move_booking"), FAMILY_INDEXES, SESSION_INDEXES),
    st.tuples(st.just("change_capacity"), SESSION_INDEXES, st.integers(2, 8)),
    st.tuples(st.just("deliver_webhook"), FAMILY_INDEXES, st.booleans()),
    st.tuples(st.just("end_review"), FAMILY_INDEXES, st.booleans()),
    st.tuples(st.just("jump_clock"), DURATIONS, FAULTS),
    st.tuples(st.just("crash_and_restart"), st.sampled_from(Operation)),
)
# The actions of one step run concurrently.
HISTORIES = st.lists(st.lists(ACTIONS, min_size=1, max_size=4), min_size=10, max_size=16)
# Fills most of the session, so that waitlists and moves matter from the first step.
FIRST_STEP = [("book_or_wait", index, 2) for index in range(FAMILY_COUNT - 1)]
# The step in which the provider cancels the session. It is late, since no booking can follow it.
CANCELLATION_INDEXES = st.none() | st.integers(6, 9)


@dataclass
class Snapshot:
    sessions: list
    bookings: list
    entries: set


async def take_snapshot(database, sessions):
    async def load_rows(model, session_id_column):
        is_own = session_id_column.in_([session.id for session in sessions])
        return (await database.execute(select(model.__table__).where(is_own))).all()

    return Snapshot(
        sessions=await load_rows(ActivitySession, ActivitySession.id),
        bookings=await load_rows(Booking, Booking.session_id),
        entries=set(await load_rows(WaitlistEntry, WaitlistEntry.session_id)),
    )


def check_seats(snapshot):
    active_bookings = [each for each in snapshot.bookings if each.status in ACTIVE_STATUSES]
    for session in snapshot.sessions:
        seat_count = sum(each.qty for each in active_bookings if each.session_id == session.id)
        assert session.booked == seat_count
        assert session.booked <= (0 if session.cancelled_at else session.capacity)


def check_no_waiting_request_fits(snapshot, now):
    sessions = {session.id: session for session in snapshot.sessions}
    for entry in snapshot.entries:
        session = sessions[entry.session_id]
        if session.starts_at > now and not session.cancelled_at:
            assert entry.qty > session.capacity - session.booked


def check_priority(before, after):
    """Seats that a request would have fitted, while it kept waiting, went to an earlier request."""
    known_seats = {(each.id, each.session_id) for each in before.bookings}
    known_ids = {each.id for each in before.bookings}
    sequence_numbers = {
        (each.user_id, each.session_id): each.sequence_number for each in before.entries
    }
    arrivals = [each for each in after.bookings if (each.id, each.session_id) not in known_seats]
    for booking, entry in product(arrivals, before.entries & after.entries):
        if booking.session_id == entry.session_id and booking.qty >= entry.qty:
            assert booking.is_waitlist_offer
            assert booking.id not in known_ids
            assert sequence_numbers[booking.user_id, booking.session_id] < entry.sequence_number


async def check_money(database, sessions, paypal):
    capture_counts, refund_counts = Counter(), Counter()
    for order in paypal.orders.values():
        capture_counts[order.custom_id] += order.capture_count
        refund_counts[order.custom_id] += order.refund_count
    for booking in await load_bookings(database, sessions):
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
    factory,
    provider,
    create_user_client,
    create_session,
    send_webhook,
    run_during,
    history,
    cancellation_index,
):
    families = [await create_user_client() for _ in range(FAMILY_COUNT)]
    session = await create_session(capacity=5, starts_at=clock.now() + timedelta(days=4))
    later_start = session.starts_at + timedelta(days=1)
    sessions = [
        session,
        await factory.create_session(session.activity_id, capacity=3, starts_at=later_start),
    ]
    simulation = Simulation(app, provider, families, sessions, send_webhook, run_during)

    snapshot = await take_snapshot(database, sessions)
    for step_index, actions in enumerate([FIRST_STEP, *history]):
        step = [*actions, ("cancel_session",)] if step_index == cancellation_index else actions
        await asyncio.gather(*(simulation.run_action(*action) for action in step))
        await app.state.job_runner.run_due_jobs()
        previous_snapshot, snapshot = snapshot, await take_snapshot(database, sessions)
        check_seats(snapshot)
        check_priority(previous_snapshot, snapshot)
        check_no_waiting_request_fits(snapshot, clock.now())
    await simulation.finish_jobs(database)

    check_seats(await take_snapshot(database, sessions))
    await check_money(database, sessions, simulation.paypal)
