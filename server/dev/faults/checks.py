"""Compares the clients' ledger with the database, the outside services and the log."""

from collections import Counter
from decimal import Decimal

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.factories import CHICAGO
from dev.faults.data import Family
from dev.faults.ledger import PRIVATE_TEXT, Action, Attempt, Ledger
from dev.faults.outside_services import OutsideServices
from dev.faults.server import ServerLog
from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.bookings.enums import ACTIVE_STATUSES, BookingStatus
from puddlehop.bookings.models import Booking
from puddlehop.messaging.models import Message
from puddlehop.reviews.models import Review

# The number of violations, by description.
Violations = dict[str, int]


async def check_stored_rows(database: AsyncSession, ledger: Ledger) -> Violations:
    """Each client repeats until it is answered, so a row that no answer named is a duplicate."""
    comparisons: list[tuple[str, Select[*tuple[object, ...]], dict[str, str]]] = [
        ("Bookings", select(Booking.id, Booking.status), ledger.booking_statuses),
        ("Messages", select(Message.id, Message.text), ledger.message_texts),
        ("Reviews and tips", select(Review.id, Review.text), ledger.review_texts),
    ]
    violations = {}
    for name, query, acknowledged in comparisons:
        stored = {str(row_id): value for row_id, value in await database.execute(query)}
        lost_count = len(acknowledged.items() - stored.items())
        violations[f"{name} lost or changed, of {len(acknowledged)}"] = lost_count
        violations[f"{name} repeated"] = len(stored.keys() - acknowledged.keys())
    return violations


async def check_totals(database: AsyncSession) -> Violations:
    seat_count = (
        select(func.coalesce(func.sum(Booking.qty), 0))
        .where(Booking.session_id == ActivitySession.id, Booking.status.in_(ACTIVE_STATUSES))
        .scalar_subquery()
    )
    rating_count = (
        select(func.count(Review.rating)).where(Review.activity_id == Activity.id).scalar_subquery()
    )
    conditions = {
        "Sessions with a wrong seat count": ActivitySession.booked != seat_count,
        "Activities with a wrong rating count": Activity.rating_count != rating_count,
    }
    return {
        name: await database.scalar(select(func.count()).where(condition)) or 0
        for name, condition in conditions.items()
    }


async def check_money(database: AsyncSession, services: OutsideServices) -> Violations:
    charged_cents: Counter[str] = Counter()
    for order in services.paypal.orders.values():
        cents = int(Decimal(order.value) * 100)
        charged_cents[order.custom_id] += cents * (order.capture_count - order.refund_count)
    confirmed_totals = select(Booking.id, Booking.total_cents).where(
        Booking.status == BookingStatus.CONFIRMED
    )
    for booking_id, total_cents in await database.execute(confirmed_totals):
        charged_cents[str(booking_id)] -= total_cents
    return {"Bookings whose net charge at PayPal is wrong": sum(map(bool, charged_cents.values()))}


async def check_deliveries(
    database: AsyncSession, ledger: Ledger, families: list[Family], services: OutsideServices
) -> Violations:
    missed_count = 0
    for family in families:
        query = select(Message.sequence_number).filter_by(conversation_id=family.conversation_id)
        numbers = set(await database.scalars(query))
        missed_count += len(numbers - ledger.received_numbers[family.user_id])
    violations = {"Messages that a client never received": missed_count}
    for name, notices in {"push": services.pushes, "email": services.emails}.items():
        text = "".join(notices)
        violations[f"Bookings without any {name}"] = sum(
            booking_id not in text for booking_id in ledger.booking_statuses
        )
    return violations


def check_outage_attempts(attempts: list[Attempt]) -> Violations:
    independent_actions = (Action.BROWSE, Action.MESSAGE, Action.REVIEW)
    failure_count = sum(
        attempt.action in independent_actions and not attempt.is_success for attempt in attempts
    )
    return {"Failures to browse, message or review during the hang": failure_count}


def check_log(log: ServerLog, families: list[Family]) -> Violations:
    private_values = [PRIVATE_TEXT, str(CHICAGO.lat), "@example.com", "192.0.2."]
    private_values += [family.access_token for family in families]
    return {
        "Responses with status 500": sum(each.get("status") == 500 for each in log.read_entries()),
        "Log lines with private data": sum(len(log.read_entries(each)) for each in private_values),
    }
