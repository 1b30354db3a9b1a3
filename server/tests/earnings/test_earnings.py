from datetime import timedelta

import pytest

from puddlehop.accounts.models import Role
from tests.bookings.steps import add_fault, cancel_booking, create_booking, create_paid_booking


async def get_currencies(provider, **params):
    response = await provider.get("/me/earnings", params=params)
    return response.raise_for_status().json()["currencies"]


async def list_session_earnings(provider, **params):
    return (await provider.get("/me/earnings/sessions", params=params)).raise_for_status().json()


async def test_holds_and_free_bookings_earn_nothing(provider, family, session, create_session):
    await create_booking(family, session)
    await create_booking(family, await create_session(price_cents=0))

    assert await get_currencies(provider) == []


async def test_only_finished_sessions_are_owed(provider, sell_tickets, clock):
    await sell_tickets(qty=2)
    await sell_tickets(delay=timedelta(minutes=90))
    clock.advance(timedelta(hours=2))

    [earnings] = await get_currencies(provider)

    assert (earnings["owedCents"], earnings["upcomingCents"]) == (2400, 1200)


async def test_cancelled_booking_stops_counting_before_its_refund(provider, family, sell_tickets):
    booking = await sell_tickets()
    await add_fault(family, "refund", "serverError")

    await cancel_booking(family, booking)

    [earnings] = await get_currencies(provider)
    assert (earnings["netCents"], earnings["upcomingCents"]) == (0, 0)


async def test_currencies_are_never_summed(provider, sell_tickets):
    await sell_tickets()
    await sell_tickets(price_cents=900, currency="JPY")

    currencies = await get_currencies(provider)

    totals = {each["currency"]: each["netCents"] for each in currencies}
    assert totals == {"JPY": 900, "USD": 1200}


async def test_days_follow_the_venues_date(provider, sell_tickets, clock):
    # 21:00 in Chicago is the next day in UTC.
    await sell_tickets(delay=timedelta(hours=12))
    clock.advance(timedelta(hours=36))

    [earnings] = await get_currencies(provider, dayCount=2)

    assert earnings["days"] == [
        {"date": "2027-01-11", "netCents": 1200},
        {"date": "2027-01-12", "netCents": 0},
    ]


async def test_change_compares_with_the_period_before(provider, sell_tickets, clock):
    await sell_tickets(qty=4)
    await sell_tickets(qty=5, delay=timedelta(days=7))
    clock.advance(timedelta(days=7))

    [earnings] = await get_currencies(provider)

    assert (earnings["netCents"], earnings["changePercent"]) == (6000, 25)


async def test_session_is_net_of_refunds(provider, family, create_session):
    session = await create_session()
    await create_paid_booking(family, session, qty=2)
    await cancel_booking(family, await create_paid_booking(family, session))

    [item] = (await list_session_earnings(provider, period="upcoming"))["items"]

    assert item["amounts"] == [{"currency": "USD", "netCents": 2400, "refundedCents": 1200}]


async def test_cancelled_session_stays_listed(provider, family, session):
    await create_paid_booking(family, session)
    await provider.post(f"/sessions/{session.id}/cancel", json={"reason": "Rain"})

    [item] = (await list_session_earnings(provider, period="upcoming"))["items"]

    assert (item["isCancelled"], item["amounts"][0]["netCents"]) == (True, 0)


async def test_pages_list_each_session_once(provider, sell_tickets, clock):
    expected_ids = [(await sell_tickets())["sessionId"] for _ in range(21)]
    clock.advance(timedelta(days=1))

    first_page = await list_session_earnings(provider)
    last_page = await list_session_earnings(provider, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(expected_ids)


async def test_another_provider_sees_none_of_it(create_provider_client, sell_tickets):
    await sell_tickets()

    other_provider = await create_provider_client()

    assert await get_currencies(other_provider) == []
    assert (await list_session_earnings(other_provider, period="upcoming"))["items"] == []


@pytest.mark.parametrize("path", ["/me/earnings", "/me/earnings/sessions"])
async def test_earnings_need_a_provider(client, family, path):
    responses = [await caller.get(path) for caller in (client, family)]

    assert [response.status_code for response in responses] == [401, 403]


async def test_editor_sees_an_unverified_providers_balance(
    create_provider_client, create_user_client, family, factory, clock
):
    provider = await create_provider_client()
    activity = await factory.create_activity(provider_id=provider.provider_id, price_cents=1200)
    await create_paid_booking(family, await factory.create_session(activity.id))
    clock.advance(timedelta(days=3))
    editor = await create_user_client(role=Role.EDITOR)

    [item] = (await editor.get("/editor/unverified-providers")).json()["items"]

    assert [balance["owedCents"] for balance in item["balances"]] == [1200]


async def test_partial_refunds_reduce_the_balance(provider, sell_tickets, refund_on_website, clock):
    booking = await sell_tickets(qty=2)

    await refund_on_website(booking, "5.00")
    await refund_on_website(booking, "1.50")
    clock.advance(timedelta(hours=2))

    [earnings] = await get_currencies(provider)
    assert (earnings["owedCents"], earnings["netCents"]) == (1750, 1750)


async def test_partial_refund_shows_on_its_session(provider, sell_tickets, refund_on_website):
    booking = await sell_tickets(qty=2)

    await refund_on_website(booking, "5.00")

    [session] = (await list_session_earnings(provider, period="upcoming"))["items"]
    assert session["amounts"] == [{"currency": "USD", "netCents": 1900, "refundedCents": 500}]
