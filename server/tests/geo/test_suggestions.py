import pytest


async def get_suggestions(client, text, country="US"):
    response = await client.get("/geo/suggestions", params={"q": text, "country": country})
    assert response.status_code == 200, response.text
    return response.json()["items"]


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("c", "Chicago, IL"),
        ("chi", "Chicago, IL"),
        ("st lo", "St. Louis, MO"),
        ("stockh", "Stockholm, Sweden"),
        ("Münche", "Munich, Germany"),
        ("nyc", "New York City, NY"),
        ("springfield, il", "Springfield, IL"),
        ("portland ma", "Portland, ME"),
        ("Chicago IL 606", "Chicago, IL"),
    ],
)
async def test_partial_text_suggests_the_likeliest_city_first(client, text, expected_label):
    suggestions = await get_suggestions(client, text)

    assert suggestions[0]["label"] == expected_label


async def test_partial_postal_code_suggests_codes_in_order(client):
    suggestions = await get_suggestions(client, "6061")

    assert [item["postalCode"] for item in suggestions] == [f"6061{digit}" for digit in range(8)]


async def test_shared_postal_code_lists_the_hinted_country_first(client):
    suggestions = await get_suggestions(client, "75001", country="FR")

    assert [item["label"] for item in suggestions[:2]] == ["Paris, France", "Addison, TX"]


async def test_city_with_several_matching_names_is_suggested_once(client):
    suggestions = await get_suggestions(client, "new york")

    assert [item["label"] for item in suggestions].count("New York City, NY") == 1


@pytest.mark.parametrize("text", ["%", "_", "xyzzyplugh"])
async def test_text_without_a_match_has_no_suggestions(client, text):
    assert await get_suggestions(client, text) == []
