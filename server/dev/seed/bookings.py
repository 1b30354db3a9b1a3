"""Bookings for each seat that the listings mark as booked, and Nora's own history."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import cycle
from random import Random
from typing import Any
from uuid import uuid4

from sqlalchemy import select

from dev.factories import Factory
from dev.fakes.paypal.orders import generate_resource_id
from dev.seed.accounts import NORA_EMAIL, get_seed_user
from puddlehop.accounts.models import Child, User
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.prices import convert_to_major_units
from puddlehop.bookings.enums import BookingStatus, CancellationReason, PaymentStatus, RefundStatus
from puddlehop.bookings.follow_ups import schedule_follow_ups
from puddlehop.bookings.holds import build_hold, copy_children
from puddlehop.bookings.models import Booking, Refund
from puddlehop.bookings.terms import HOLD_DURATION
from puddlehop.waitlists.entries import join_waitlist

# The nicknames of each family's children, by its display name.
CUSTOMERS = {
    "Grace Okafor": ["Ada", "Obi"], "Tom Novak": ["Ellie"], "Sofia Reyes": ["Mateo", "Luz"],
    "Hana Kim": ["Jun", "Mina"], "Will Carter": ["Ava", "Max"], "Amara Diallo": ["Sira"],
    "Josh Feldman": ["Noa", "Eli", "Tali"], "Mei Tanaka": ["Ren"], "Omar Haddad": ["Lina", "Sami"],
    "Beth Kowalski": ["Owen", "Iris"], "Carlos Vega": ["Nico"], "Dee Thompson": ["Zoe", "Miles"],
}  # fmt: skip
NOTES = {
    "Sofia Reyes": "Peanut allergy. Mateo’s auto-injector is in his backpack.",
    "Mei Tanaka": "Ren finds loud noises hard, so we may step out for a minute.",
}
# Its provider is the provider test login, whose dashboard shows these past sessions.
HISTORY_TITLE = "Little Dino Diggers"
HISTORY_DAY_COUNT = 28
NORA_UPCOMING_TITLES = ["Teddy Bear Story Time", HISTORY_TITLE]
NORA_PAST_TITLES = ["Duckling Swim Club", "Teddy Bear Story Time"]
NORA_REFUNDED_TITLE = "Duckling Swim Club"
WAITLISTED_TITLE = HISTORY_TITLE


@dataclass(frozen=True)
class Family:
    user: User
    children: list[dict[str, Any]]


@dataclass(frozen=True)
class BookingSeeder:
    factory: Factory
    now: datetime
    random: Random = field(default_factory=lambda: Random("bookings"))

    async def load_family(self, user: User) -> Family:
        database = self.factory.database
        child_ids = await database.scalars(select(Child.id).where(Child.user_id == user.id))
        return Family(user, await copy_children(database, user.id, list(child_ids)))

    async def create_customer(self, name: str) -> Family:
        email = f"{name.lower().replace(' ', '.')}@example.com"
        user = await self.factory.create_user(email=email, display_name=name)
        for index, nickname in enumerate(CUSTOMERS[name]):
            birth_year = self.now.year - 6 + index + len(name) % 2
            await self.factory.create_child(user.id, nickname=nickname, birth_year=birth_year)
        return await self.load_family(user)

    async def get_next_empty_session(self, title: str) -> tuple[ActivitySession, Activity]:
        rows = await self.factory.database.execute(
            select(ActivitySession, Activity)
            .join(Activity)
            .where(Activity.title == title, ActivitySession.booked == 0)
            .where(ActivitySession.starts_at > self.now)
            .order_by(ActivitySession.starts_at)
        )
        session, activity = rows.all()[0]
        return session, activity

    def add_past_session(self, model: ActivitySession, day_count: int) -> ActivitySession:
        """Add a session at the time of day of `model`, `day_count` days ago or a little more."""
        shift = timedelta(days=(model.starts_at - self.now).days + 1 + day_count)
        session = ActivitySession(
            id=uuid4(),
            activity_id=model.activity_id,
            starts_at=model.starts_at - shift,
            ends_at=model.ends_at - shift,
            capacity=model.capacity,
            booked=0,
        )
        self.factory.database.add(session)
        return session

    def add_booking(
        self, family: Family, session: ActivitySession, activity: Activity, qty: int
    ) -> Booking:
        """Add a confirmed booking. The caller accounts for its seats."""
        age = timedelta(hours=self.random.randint(2, 120))
        paid_at = min(self.now, session.starts_at) - age
        booking = build_hold(session, activity, qty, paid_at, HOLD_DURATION)
        booking.user_id, booking.children = family.user.id, family.children[:qty]
        booking.status, booking.confirmed_at = BookingStatus.CONFIRMED, paid_at
        booking.note = NOTES.get(family.user.display_name, "")
        booking.checked_in_at = session.starts_at if session.starts_at < self.now else None
        if payment := booking.payment:
            payment.status, payment.captured_at = PaymentStatus.CAPTURED, paid_at
            payment.order_id, payment.capture_id = generate_resource_id(), generate_resource_id()
            payment.captured_value = convert_to_major_units(booking.total_cents, booking.currency)
            payment.captured_currency = booking.currency
        self.factory.database.add(booking)
        return booking

    def fill_session(
        self, families: list[Family], session: ActivitySession, activity: Activity
    ) -> None:
        remaining_count = session.booked
        for family in cycle(self.random.sample(families, len(families))):
            if remaining_count == 0:
                return
            qty = min(remaining_count, len(family.children))
            self.add_booking(family, session, activity, qty)
            remaining_count -= qty

    async def add_provider_history(self, families: list[Family]) -> None:
        model, activity = await self.get_next_empty_session(HISTORY_TITLE)
        for day_count in range(HISTORY_DAY_COUNT):
            session = self.add_past_session(model, day_count)
            session.booked = self.random.randint(session.capacity // 3, session.capacity)
            self.fill_session(families, session, activity)

    async def add_nora_bookings(self) -> None:
        nora = await self.load_family(await get_seed_user(self.factory, NORA_EMAIL))
        for title in NORA_UPCOMING_TITLES:
            session, activity = await self.get_next_empty_session(title)
            session.booked = 2
            booking = self.add_booking(nora, session, activity, session.booked)
            schedule_follow_ups(self.factory.database, booking, self.now)
        for week_count, title in enumerate(NORA_PAST_TITLES, start=1):
            model, activity = await self.get_next_empty_session(title)
            session = self.add_past_session(model, 7 * week_count)
            session.booked = 2
            self.add_booking(nora, session, activity, session.booked)
        session, activity = await self.get_next_empty_session(NORA_REFUNDED_TITLE)
        mark_refunded(self.add_booking(nora, session, activity, qty=1), self.now)

    async def add_waitlist(self, families: list[Family]) -> None:
        """Fill a session, and put Nora second on its waitlist."""
        session, activity = await self.get_next_empty_session(WAITLISTED_TITLE)
        session.booked = session.capacity
        self.fill_session(families[1:], session, activity)
        for user in (families[0].user, await get_seed_user(self.factory, NORA_EMAIL)):
            await join_waitlist(self.factory.database, user.id, session.id, 2, self.now)


def mark_refunded(booking: Booking, now: datetime) -> None:
    booking.status, booking.ended_at, booking.children = BookingStatus.REFUNDED, now, []
    booking.cancellation_reason = CancellationReason.FAMILY
    booking.refund = Refund(
        status=RefundStatus.COMPLETED,
        paypal_refund_id=generate_resource_id(),
        created_at=now,
        completed_at=now,
    )


async def seed_bookings(factory: Factory) -> None:
    seeder = BookingSeeder(factory, factory.adapters.clock.now())
    families = [await seeder.create_customer(name) for name in CUSTOMERS]
    booked_sessions = await factory.database.execute(
        select(ActivitySession, Activity)
        .join(Activity)
        .where(ActivitySession.booked > 0)
        .order_by(Activity.title, ActivitySession.starts_at)
    )
    for session, activity in booked_sessions.all():
        seeder.fill_session(families, session, activity)
    await seeder.add_provider_history(families)
    await seeder.add_nora_bookings()
    await seeder.add_waitlist(families)
