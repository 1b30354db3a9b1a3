import pytest

from dev.factories import CHICAGO


async def test_age_lists_only_the_matching_range(factory, search_titles):
    await factory.create_activity(title="0-3", age_min_months=0, age_max_months=47)
    await factory.create_activity(title="6-10", age_min_months=72, age_max_months=131)

    assert await search_titles(age=2) == ["0-3"]


@pytest.mark.parametrize(
    ("parameters", "is_match"),
    [
        ({"age": 0}, True),
        ({"age": 1}, True),
        ({"age": 2}, False),
        ({"ageMonths": 5}, False),
        ({"ageMonths": 6}, True),
        ({"ageMonths": 18}, True),
        ({"ageMonths": 19}, False),
        ({"age": [0, 1]}, True),
        ({"age": [1, 4]}, False),
        ({"age": 1, "ageMonths": 3}, False),
    ],
)
async def test_every_age_must_overlap_the_month_range(factory, search_titles, parameters, is_match):
    await factory.create_activity(age_min_months=6, age_max_months=18)

    assert bool(await search_titles(**parameters)) is is_match


async def test_pregnancy_only_activity_matches_no_age(factory, search_titles):
    await factory.create_activity(title="Bumps", participants=["pregnancy"])
    await factory.create_activity(title="Bumps and babies", participants=["pregnancy", "infant"])

    assert await search_titles(age=0) == ["Bumps and babies"]


async def test_any_chosen_participant_may_match(factory, search_titles):
    for participant in ("pregnancy", "infant", "child"):
        await factory.create_activity(title=participant, participants=[participant])

    titles = await search_titles(participants=["pregnancy", "infant"])

    assert set(titles) == {"pregnancy", "infant"}


async def test_any_chosen_category_may_match(factory, search_titles):
    for category in ("music", "arts", "food"):
        await factory.create_activity(title=category, category=category)

    assert set(await search_titles(category=["music", "arts"])) == {"music", "arts"}


async def test_all_chosen_amenities_must_be_present(factory, search_titles):
    await factory.create_activity(title="All", amenities=["cafe", "parking", "babyChange"])
    await factory.create_activity(title="One", amenities=["cafe"])

    assert await search_titles(amenities=["cafe", "babyChange"]) == ["All"]


@pytest.mark.parametrize("chosen_setting", ["indoor", "outdoor"])
async def test_setting_also_matches_both(factory, search_titles, chosen_setting):
    for setting in ("indoor", "outdoor", "both"):
        await factory.create_activity(title=setting, setting=setting)

    assert set(await search_titles(setting=chosen_setting)) == {chosen_setting, "both"}


@pytest.mark.parametrize(("max_price", "expected_titles"), [(0, {"0"}), (500, {"0", "500"})])
async def test_maximum_price_is_inclusive(factory, search_titles, max_price, expected_titles):
    for price_cents in (0, 500, 501):
        await factory.create_activity(title=str(price_cents), price_cents=price_cents)

    assert set(await search_titles(maxPriceCents=max_price)) == expected_titles


async def test_default_radius_is_25_km(factory, search_titles):
    await factory.create_activity(title="24.9 km", lat=CHICAGO.lat + 0.224)
    await factory.create_activity(title="25.1 km", lat=CHICAGO.lat + 0.226)

    assert await search_titles() == ["24.9 km"]


async def test_radius_can_be_widened(factory, search_titles):
    await factory.create_activity(title="99 km", lat=CHICAGO.lat + 0.89)

    assert await search_titles(radiusKm=100) == ["99 km"]


@pytest.mark.parametrize("status", ["draft", "archived"])
async def test_unpublished_activity_is_not_listed(factory, search_titles, status):
    await factory.create_activity(status=status)

    assert await search_titles() == []
