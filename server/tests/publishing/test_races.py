"""A provider's request against a booking that is in progress on another connection."""

import asyncio

import pytest

from puddlehop.activities.enums import ActivityStatus
from puddlehop.activities.service import ActivityNotBookableError
from puddlehop.bookings.terms import lock_bookable_session
from tests.locks import wait_until_blocked


async def commit_once_blocking(database, request):
    """Start `request`, commit when it waits for this transaction's locks, and return its result."""
    task = asyncio.create_task(request)
    await wait_until_blocked(database, task)
    await database.commit()
    return await task


@pytest.mark.parametrize(
    ("method", "path_template", "expected_code"),
    [
        ("PATCH", "/sessions/{session.id}", "capacity_below_booked"),
        ("DELETE", "/sessions/{session.id}", "session_has_bookings"),
        ("POST", "/activities/{session.activity_id}/unpublish", "activity_has_bookings"),
        ("POST", "/activities/{session.activity_id}/archive", "activity_has_bookings"),
    ],
)
async def test_request_sees_a_concurrent_booking(
    provider, activity, factory, database, clock, method, path_template, expected_code
):
    session = await factory.create_session(activity.id)
    await lock_bookable_session(database, session.id, clock.now())
    session.booked = 5
    await database.flush()

    request = provider.request(method, path_template.format(session=session), json={"capacity": 4})
    response = await commit_once_blocking(database, request)

    assert response.json()["code"] == expected_code


async def test_booking_sees_a_concurrent_withdrawal(app, activity, factory, database, clock):
    session = await factory.create_session(activity.id)
    activity.status = ActivityStatus.DRAFT
    await database.flush()

    async with app.state.session_factory() as booking_database:
        booking = lock_bookable_session(booking_database, session.id, clock.now())

        with pytest.raises(ActivityNotBookableError):
            await commit_once_blocking(database, booking)
