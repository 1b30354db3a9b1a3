import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from puddlehop.bookings.models import WaitlistEntry
from puddlehop.waitlists.entries import MAX_ENTRY_COUNT
from tests.bookings.steps import (
    cancel_booking,
    get_error,
    join_waitlist,
    list_offers,
    list_waitlist_entries,
    request_waitlist_entry,
)

pytestmark = pytest.mark.usefixtures("blocking_booking")


async def test_entry_has_what_the_bookings_tab_shows(family, session):
    entry = await join_waitlist(family, session, qty=2)

    assert await list_waitlist_entries(family) == [entry]
    assert (entry["position"], entry["qty"], entry["totalCents"]) == (1, 2, 2400)
    assert entry["activity"]["id"] == str(session.activity_id)


async def test_position_advances_when_an_earlier_family_leaves(family, other_family, session):
    path = f"/sessions/{session.id}/waitlist"
    await join_waitlist(other_family, session)
    entry = await join_waitlist(family, session)

    await other_family.delete(path)

    assert (entry["position"], (await family.get(path)).json()["position"]) == (2, 1)


async def test_entry_of_another_family_is_not_visible(family, other_family, session):
    await join_waitlist(other_family, session)

    response = await family.get(f"/sessions/{session.id}/waitlist")

    assert get_error(response) == (404, "waitlist_entry_not_found")


async def test_request_that_fits_cannot_join(family, create_session):
    response = await request_waitlist_entry(family, await create_session(capacity=2), qty=2)

    assert get_error(response) == (409, "seats_available")


async def test_request_for_more_than_the_free_seats_can_join(family, create_session):
    session = await create_session(capacity=3, booked=2)

    response = await request_waitlist_entry(family, session, qty=2)

    assert response.status_code == 201


async def test_concurrent_repeats_share_one_entry(family, session):
    entries = await asyncio.gather(*(join_waitlist(family, session) for _ in range(4)))

    assert len({entry["id"] for entry in entries}) == 1


async def test_second_request_with_another_qty_is_refused(family, session):
    await join_waitlist(family, session, qty=1)

    response = await request_waitlist_entry(family, session, qty=2)

    assert get_error(response) == (409, "already_waitlisted")


async def test_family_with_an_offer_cannot_join_again(
    family, other_family, session, blocking_booking
):
    await join_waitlist(family, session, qty=2)
    await cancel_booking(other_family, blocking_booking)

    response = await request_waitlist_entry(family, session, qty=2)

    assert get_error(response) == (409, "already_waitlisted")


@pytest.mark.parametrize("qty", [0, 11, "2"])
async def test_invalid_qty_is_refused(family, session, qty):
    response = await request_waitlist_entry(family, session, qty)

    assert get_error(response) == (422, "invalid_request")


async def test_unknown_session_is_404(family):
    response = await family.post(f"/sessions/{uuid4()}/waitlist", json={"qty": 1})

    assert response.status_code == 404


async def test_entries_per_account_are_limited(family, session, create_session):
    for _ in range(MAX_ENTRY_COUNT):
        await join_waitlist(family, await create_session(capacity=1, booked=1))

    response = await request_waitlist_entry(family, session)

    assert get_error(response) == (409, "too_many_waitlists")


async def test_started_session_cannot_be_joined(family, session, clock):
    clock.advance(session.starts_at - clock.now())

    response = await request_waitlist_entry(family, session)

    assert get_error(response) == (409, "session_not_bookable")


async def test_entries_are_deleted_when_the_session_starts(
    family, session, database, clock, advance_time, sent_pushes
):
    await join_waitlist(family, session)

    await advance_time(session.starts_at - clock.now())

    assert await database.scalar(select(WaitlistEntry)) is None
    assert sent_pushes == []


async def test_waitlist_follows_a_postponed_session(family, provider, session, clock, advance_time):
    await join_waitlist(family, session)
    new_date = (session.starts_at + timedelta(days=7)).date().isoformat()
    await provider.patch(f"/sessions/{session.id}", json={"date": new_date})

    await advance_time(session.starts_at - clock.now())

    assert len(await list_waitlist_entries(family)) == 1


async def test_cancelled_session_ends_its_waitlist_with_one_notice(
    family, provider, session, sent_pushes
):
    await join_waitlist(family, session)

    await provider.post(f"/sessions/{session.id}/cancel", json={"reason": "Rain"})

    assert (await list_waitlist_entries(family), await list_offers(family)) == ([], [])
    assert [push.title for push in sent_pushes] == ["Waitlist closed: Stay and Play"]


async def test_deleted_account_leaves_the_waitlist(family, create_user_client, session):
    deleted_family = await create_user_client()
    await join_waitlist(deleted_family, session)
    await join_waitlist(family, session)

    (await deleted_family.delete("/me")).raise_for_status()

    assert [entry["position"] for entry in await list_waitlist_entries(family)] == [1]


async def test_provider_sees_the_length(family, other_family, provider, session):
    await join_waitlist(family, session, qty=2)
    await join_waitlist(other_family, session)

    sessions = (await provider.get("/me/sessions")).json()["items"]
    roster = (await provider.get(f"/sessions/{session.id}/roster")).json()

    assert (sessions[0]["waitlistLength"], roster["session"]["waitlistLength"]) == (2, 2)
