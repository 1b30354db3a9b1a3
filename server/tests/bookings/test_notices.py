from datetime import timedelta

import pytest

from tests.bookings.steps import (
    cancel_booking,
    create_booking,
    create_paid_booking,
)


def list_reminders(sent_pushes):
    return [push.body for push in sent_pushes if push.title.startswith("Coming up")]


async def move_session(provider, session, date):
    (await provider.patch(f"/sessions/{session.id}", json={"date": date})).raise_for_status()


async def test_each_step_sends_a_push_and_an_email(family, session, sent_pushes, sent_emails):
    await cancel_booking(family, await create_paid_booking(family, session))

    headings = ["Booking confirmed", "Booking cancelled", "Refund sent"]
    expected_titles = [f"{heading}: Stay and Play" for heading in headings]
    assert [push.title for push in sent_pushes] == expected_titles
    assert [email.subject for email in sent_emails] == expected_titles


async def test_confirmation_states_venue_time_and_links_to_the_booking(
    family, session, sent_pushes
):
    booking = await create_paid_booking(family, session, qty=2)

    assert sent_pushes[0].body == (
        "2 tickets for Wed, Jan 13 at 9:00 AM, 1150 W Fullerton Ave, Chicago."
        " You paid $24.00 with PayPal."
    )
    assert sent_pushes[0].data == {"path": f"/links/bookings/{booking['id']}"}


async def test_abandoned_hold_sends_nothing(family, session, sent_emails):
    await cancel_booking(family, await create_booking(family, session))

    assert sent_emails == []


async def test_reminder_goes_out_once_the_day_before(family, session, sent_pushes, advance_time):
    await create_paid_booking(family, session)
    await advance_time(timedelta(hours=23))
    early_reminders = list_reminders(sent_pushes)

    for _ in range(2):
        await advance_time(timedelta(hours=1))

    assert (len(early_reminders), len(list_reminders(sent_pushes))) == (0, 1)


async def test_cancelled_booking_has_no_reminder(family, session, sent_pushes, advance_time):
    await cancel_booking(family, await create_paid_booking(family, session))

    await advance_time(timedelta(days=1))

    assert list_reminders(sent_pushes) == []


@pytest.mark.parametrize(("date", "expected_day_count"), [("2027-01-14", 2), ("2027-01-18", 6)])
async def test_reminder_follows_a_moved_session(
    family, provider, create_session, clock, sent_pushes, advance_time, date, expected_day_count
):
    session = await create_session(starts_at=clock.now() + timedelta(days=5))
    await create_paid_booking(family, session)
    await move_session(provider, session, date)

    reminder_counts = []
    for _ in range(8):
        await advance_time(timedelta(days=1))
        reminder_counts.append(len(list_reminders(sent_pushes)))

    assert (reminder_counts.index(1) + 1, reminder_counts[-1]) == (expected_day_count, 1)


async def test_refund_notices_leave_out_a_partial_refund(
    family, session, refund_on_website, sent_emails
):
    booking = await create_paid_booking(family, session, qty=2)
    await refund_on_website(booking, "5.00")
    sent_emails.clear()

    await cancel_booking(family, booking)

    assert ["$19.00" in email.body for email in sent_emails] == [True, True]
