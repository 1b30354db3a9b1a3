from datetime import timedelta

import pytest

from tests.bookings.steps import cancel_booking, create_booking, create_paid_booking, get_error


async def get_roster(provider, session):
    return (await provider.get(f"/sessions/{session.id}/roster")).raise_for_status().json()


def build_check_in_path(session, booking):
    return f"/sessions/{session.id}/check-ins/{booking['id']}"


async def test_entry_has_what_the_booking_includes(provider, create_user_client, factory, session):
    family = await create_user_client(display_name="Sofia Reyes")
    child = await factory.create_child(
        family.user_id, nickname="Mateo", birth_year=2022, birth_month=8
    )
    details = {"childIds": [str(child.id)], "phone": "555-0100", "note": "Peanut allergy"}
    await create_paid_booking(family, session, qty=2, **details)

    [entry] = (await get_roster(provider, session))["entries"]

    assert entry["family"]["displayName"] == "Sofia Reyes"
    assert entry["children"] == [{"nickname": "Mateo", "ageMonths": 53}]
    assert (entry["qty"], entry["phone"], entry["note"]) == (2, "555-0100", "Peanut allergy")


async def test_roster_reveals_nothing_else_of_the_profile(provider, family, factory, session):
    await factory.create_child(family.user_id, nickname="Luz")
    await create_paid_booking(family, session)

    response = await provider.get(f"/sessions/{session.id}/roster")

    assert "Luz" not in response.text
    assert family.user.email not in response.text


async def test_hold_counts_only_as_held_seats(provider, family, session):
    await create_booking(family, session, qty=2)

    roster = await get_roster(provider, session)

    assert (roster["entries"], roster["heldSeatCount"], roster["paidTotals"]) == ([], 2, [])


async def test_cancelled_booking_leaves_the_roster(provider, family, session):
    await cancel_booking(family, await create_paid_booking(family, session))

    assert (await get_roster(provider, session))["entries"] == []


async def test_family_with_two_bookings_counts_once(provider, family, session):
    await create_paid_booking(family, session)
    await create_paid_booking(family, session)

    roster = await get_roster(provider, session)

    assert (roster["familyCount"], len(roster["entries"])) == (1, 2)


async def test_paid_totals_keep_currencies_apart(provider, family, session):
    await create_paid_booking(family, session)
    await provider.patch(f"/activities/{session.activity_id}", json={"currency": "CAD"})
    await create_paid_booking(family, session)

    totals = (await get_roster(provider, session))["paidTotals"]

    assert totals == [{"currency": "CAD", "cents": 1200}, {"currency": "USD", "cents": 1200}]


async def test_deleted_family_stays_on_a_past_roster_without_a_name(
    provider, family, session, advance_time
):
    await create_paid_booking(family, session, note="Peanut allergy")
    await advance_time(timedelta(days=3))
    (await family.delete("/me")).raise_for_status()

    [entry] = (await get_roster(provider, session))["entries"]

    assert (entry["family"], entry["note"]) == (None, "")


async def test_query_count_does_not_grow_with_the_roster(
    provider, create_user_client, free_session, executed_statements
):
    counts = []
    for _ in range(2):
        await create_booking(await create_user_client(), free_session)
        executed_statements.clear()
        await get_roster(provider, free_session)
        counts.append(len(executed_statements))

    assert counts[0] == counts[1]


async def test_repeated_check_in_keeps_the_first_time(provider, family, free_session, clock):
    path = build_check_in_path(free_session, await create_booking(family, free_session))
    await provider.put(path)
    clock.advance(timedelta(minutes=5))

    await provider.put(path)

    [entry] = (await get_roster(provider, free_session))["entries"]
    assert entry["checkedInAt"] == "2027-01-11T15:00:00Z"


async def test_check_in_can_be_undone(provider, family, free_session):
    path = build_check_in_path(free_session, await create_booking(family, free_session))
    await provider.put(path)

    await provider.delete(path)

    [entry] = (await get_roster(provider, free_session))["entries"]
    assert entry["checkedInAt"] is None


async def test_hold_cannot_be_checked_in(provider, family, session):
    hold = await create_booking(family, session)

    response = await provider.put(build_check_in_path(session, hold))

    assert get_error(response) == (404, "booking_not_found")


async def test_booking_cannot_be_checked_in_through_another_providers_session(
    create_provider_client, factory, family, free_session
):
    booking = await create_booking(family, free_session)
    other_provider = await create_provider_client()
    other_activity = await factory.create_activity(provider_id=other_provider.provider_id)
    other_session = await factory.create_session(other_activity.id)

    response = await other_provider.put(build_check_in_path(other_session, booking))

    assert get_error(response) == (404, "booking_not_found")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", "roster"),
        ("PUT", "check-ins/{id}"),
        ("DELETE", "check-ins/{id}"),
        ("POST", "cancel"),
    ],
)
async def test_only_the_sessions_provider_has_access(
    client, family, create_provider_client, free_session, method, suffix
):
    booking = await create_booking(family, free_session)
    path = f"/sessions/{free_session.id}/{suffix.format(id=booking['id'])}"
    callers = [client, family, await create_provider_client()]

    responses = [await each.request(method, path, json={"reason": "Rain"}) for each in callers]

    assert [response.status_code for response in responses] == [401, 403, 403]


async def test_dashboard_counts_confirmed_bookings(provider, family, create_session):
    session = await create_session()
    await create_paid_booking(family, session, qty=3)
    await create_booking(family, session)

    dashboard = (await provider.get("/me/provider/dashboard")).json()

    assert dashboard["bookingCount"] == 1


async def test_paid_total_leaves_out_a_partial_refund(provider, family, session, refund_on_website):
    await refund_on_website(await create_paid_booking(family, session, qty=2), "5.00")

    roster = (await provider.get(f"/sessions/{session.id}/roster")).json()

    assert roster["paidTotals"] == [{"currency": "USD", "cents": 1900}]
