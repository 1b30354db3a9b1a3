"""What a family is told about its booking. A notice never names a child or another family."""

from collections.abc import Sequence

from babel.dates import format_datetime
from babel.lists import format_list
from babel.numbers import format_currency
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.activities.models import Activity, ActivitySession
from puddlehop.activities.prices import convert_to_major_units
from puddlehop.bookings.enums import CancellationReason
from puddlehop.bookings.models import Booking
from puddlehop.links.paths import LinkKind, build_link_path
from puddlehop.notifications.models import NotificationKind
from puddlehop.notifications.service import notify_user

LOCALE = "en_US"


def format_session_start(session: ActivitySession, activity: Activity) -> str:
    return format_datetime(session.starts_at, "EEE, MMM d 'at' h:mm a", activity.venue_zone, LOCALE)


def format_start(booking: Booking) -> str:
    return format_session_start(booking.session, booking.activity)


def describe_tickets(booking: Booking) -> str:
    noun = "ticket" if booking.qty == 1 else "tickets"
    return f"{booking.qty} {noun} for {format_start(booking)}"


def describe_visit(booking: Booking) -> str:
    return ", ".join(filter(None, [describe_tickets(booking), booking.activity.address])) + "."


def format_cents(cents: int, currency: str) -> str:
    return format_currency(convert_to_major_units(cents, currency), currency, locale=LOCALE)


def format_charge(booking: Booking) -> str:
    payment = booking.payment
    if payment and payment.captured_value and payment.captured_currency:
        return format_currency(payment.captured_value, payment.captured_currency, locale=LOCALE)
    return format_cents(booking.total_cents, booking.currency)


def format_refund(booking: Booking) -> str:
    """Leave out what PayPal's website has refunded already."""
    if booking.payment is None or not booking.payment.partial_refund_cents:
        return format_charge(booking)
    return format_cents(booking.kept_cents, booking.currency)


def describe_money_back(booking: Booking) -> str:
    if booking.is_charged:
        return f"We’re refunding {format_refund(booking)} to your PayPal account."
    if booking.has_unresolved_capture:
        return "If your payment goes through, we’ll refund it in full."
    return "You haven’t been charged." if booking.payment else ""


def notify_family(
    database: AsyncSession,
    booking: Booking,
    heading: str,
    *sentences: str,
    kind: NotificationKind = NotificationKind.BOOKINGS,
) -> None:
    """Send a push, and an email too unless it is a reminder. Empty `sentences` are left out."""
    if booking.user_id is not None:
        notify_user(
            database,
            booking.user_id,
            kind,
            title=f"{heading}: {booking.activity.title}",
            body=" ".join(filter(None, sentences)),
            path=build_link_path(LinkKind.BOOKING, booking.id),
            email=kind is NotificationKind.BOOKINGS,
        )


def notify_confirmation(database: AsyncSession, booking: Booking) -> None:
    receipt = f"You paid {format_charge(booking)} with PayPal." if booking.is_charged else ""
    notify_family(database, booking, "Booking confirmed", describe_visit(booking), receipt)


def notify_offer(database: AsyncSession, booking: Booking) -> None:
    zone = booking.activity.venue_zone
    deadline = format_datetime(booking.hold_expires_at, "h:mm a", zone, LOCALE)
    action = f"Pay {format_charge(booking)}" if booking.payment else "Accept"
    summary = f"We’re holding {describe_tickets(booking)}."
    notify_family(database, booking, "A spot opened up", summary, f"{action} by {deadline} to go.")


def notify_move(database: AsyncSession, booking: Booking, previous_start: str) -> None:
    summary = f"You now have {describe_visit(booking)}"
    notify_family(database, booking, "Booking moved", summary, f"It was on {previous_start}.")


def notify_failure(database: AsyncSession, booking: Booking) -> None:
    summary = f"We couldn’t complete your booking of {describe_tickets(booking)}."
    notify_family(database, booking, "Booking failed", summary, describe_money_back(booking))


def describe_alternatives(titles: Sequence[str]) -> str:
    if not titles:
        return ""
    return f"Nearby at about the same time: {format_list(titles, 'or', LOCALE)}."


def notify_cancellation(
    database: AsyncSession, booking: Booking, alternative_titles: Sequence[str] = ()
) -> None:
    if booking.cancellation_reason is CancellationReason.PROVIDER:
        provider_name = booking.activity.provider.name
        summary = f"{provider_name} cancelled the session on {format_start(booking)}."
    else:
        summary = f"Your booking of {describe_tickets(booking)} is cancelled."
    message = booking.cancellation_message and f"They said: “{booking.cancellation_message}”"
    money_back = describe_money_back(booking)
    alternatives = describe_alternatives(alternative_titles)
    notify_family(
        database, booking, "Booking cancelled", summary, money_back, message, alternatives
    )


def notify_refund(database: AsyncSession, booking: Booking) -> None:
    summary = f"We refunded {format_refund(booking)} for {format_start(booking)}."
    notify_family(database, booking, "Refund sent", summary, "It can take a few days to show.")


def notify_reminder(database: AsyncSession, booking: Booking) -> None:
    kind = NotificationKind.REMINDERS
    notify_family(database, booking, "Coming up", describe_visit(booking), kind=kind)
