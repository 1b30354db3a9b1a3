from datetime import timedelta

from dev.factories import CHICAGO


def get_ids(cards):
    return [card["id"] for card in cards]


async def test_nearer_activities_come_first(factory, search):
    for lat_offset in (0.1, 0.002, 0.02):
        await factory.create_activity(lat=CHICAGO.lat + lat_offset)

    cards = (await search())["items"]

    assert [round(card["distanceKm"], 1) for card in cards] == [0.2, 2.2, 11.1]


async def test_order_within_100_m_rotates_daily(factory, clock, search):
    for number in range(12):
        await factory.create_activity(lat=CHICAGO.lat + number * 0.00005)
    first_order = get_ids((await search())["items"])

    clock.advance(timedelta(hours=1))
    same_day_order = get_ids((await search())["items"])
    clock.advance(timedelta(days=1))
    next_day_order = get_ids((await search())["items"])

    assert same_day_order == first_order
    assert next_day_order != first_order


async def test_paging_across_midnight_and_a_new_activity_lists_each_once(
    create_activities, clock, search, search_all_pages
):
    activities = await create_activities(45)
    clock.advance(timedelta(hours=8, minutes=59))
    first_page = await search()

    [new_activity] = await create_activities(1)
    clock.advance(timedelta(minutes=2))
    remaining_cards = await search_all_pages(cursor=first_page["nextCursor"])

    listed_ids = get_ids(first_page["items"] + remaining_cards)
    original_ids = [each for each in listed_ids if each != str(new_activity.id)]
    assert sorted(original_ids) == sorted(str(activity.id) for activity in activities)


async def test_full_last_page_has_no_cursor(create_activities, search):
    await create_activities(20)

    page = await search()

    assert (len(page["items"]), page["nextCursor"]) == (20, None)


async def test_feed_page_runs_one_statement(create_activities, search, executed_statements):
    await create_activities(21)
    executed_statements.clear()

    await search()

    assert len(executed_statements) == 1
