import pytest

from dev.factories import CHICAGO
from puddlehop.search.vocabulary import MAX_LISTED_WORD_COUNT


async def test_title_matches_come_before_nearer_description_matches(factory, search_titles):
    await factory.create_activity(title="Splash time", description="Baby swimming")
    await factory.create_activity(title="Baby swimming", lat=CHICAGO.lat + 0.1)

    assert await search_titles(q="baby swimming") == ["Baby swimming", "Splash time"]


async def test_all_words_are_required(factory, search_titles):
    await factory.create_activity(title="Baby yoga")
    await factory.create_activity(title="Baby music")

    assert await search_titles(q="yoga baby") == ["Baby yoga"]


async def test_words_may_be_spread_over_title_category_and_provider(factory, search_titles):
    provider = await factory.create_provider(name="Shedd Aquarium")
    await factory.create_activity(title="Otters", category="animals", provider_id=provider.id)

    assert await search_titles(q="shedd otters animals") == ["Otters"]


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Café Crèche", "CAFE creche"),
        ("Cafe Creche", "Café Crèche"),
        ("Cafe", "Cafe\u0301"),
        ("Große Wiese", "grosse"),
        ("Детский театр", "ТЕАТР"),
        ("Children’s Museum", "childrens museum"),
        ("Childrens Museum", "children's museum"),
        ("Drop-in play", "drop in play"),
        ("Baby Music", "music for babies"),
        ("Swimming lessons", "swim lesson"),
        ("Swimming", "swimmi"),
        ("Baby Theatre", "the"),
    ],
)
async def test_text_matches_as_people_type_it(factory, search, title, query):
    await factory.create_activity(title=title)

    page = await search(q=query)

    assert [card["title"] for card in page["items"]] == [title]
    assert page["correctedQuery"] is None


async def test_only_the_last_word_is_completed(factory, search_titles):
    await factory.create_activity(title="Gymnastics club")

    assert await search_titles(q="gym club") == []


async def test_prefix_with_many_completions_finds_them_all(factory, search_all_pages):
    activity_count = MAX_LISTED_WORD_COUNT + 3
    for number in range(activity_count):
        await factory.create_activity(title=f"Tennis zone{number}")

    assert len(await search_all_pages(q="tennis zo")) == activity_count


@pytest.mark.parametrize("typo", ["musuem", "umseum", "msueum", "nuseum", "musem", "museeum"])
async def test_typo_is_corrected(factory, search, typo):
    await factory.create_activity(title="Science museum")
    await factory.create_activity(title="Science of music")

    page = await search(q=f"science {typo}")

    assert [card["title"] for card in page["items"]] == ["Science museum"]
    assert page["correctedQuery"] == "science museum"


async def test_long_word_may_have_two_typos(factory, search):
    await factory.create_activity(title="Dinosaur dig")

    assert (await search(q="dinasour"))["correctedQuery"] == "dinosaur"


async def test_correction_prefers_the_more_common_word(factory, create_activities, search):
    await factory.create_activity(title="Pain")
    await create_activities(2, title="Paint")

    assert (await search(q="painy"))["correctedQuery"] == "paint"


async def test_unknown_word_matches_nothing(factory, search):
    await factory.create_activity()

    assert await search(q="xylophone") == {"items": [], "nextCursor": None, "correctedQuery": None}


@pytest.mark.parametrize("query", ["!yoga", "yoga:*", "(yoga", "yoga & ", "'yoga'", "\\yoga%"])
async def test_operators_are_plain_text(factory, search_titles, query):
    await factory.create_activity(title="Yoga")
    await factory.create_activity(title="Chess")

    assert await search_titles(q=query) == ["Yoga"]


@pytest.mark.parametrize("query", ["%", "&|!", "🎉", "x" * 200, "\U0010ffff"])
async def test_text_without_known_words_matches_nothing(factory, search_titles, query):
    await factory.create_activity()

    assert await search_titles(q=query) == []


async def test_blank_text_is_no_filter(factory, search_titles):
    await factory.create_activity(title="Yoga")

    assert await search_titles(q="  ") == ["Yoga"]
