import pytest

from puddlehop.geo.service import resolve_postal_codes


async def resolve_label(client, **parameters):
    response = await client.get("/geo/resolve", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()["label"]


@pytest.mark.parametrize(
    ("code", "label", "lat", "lng"),
    [
        ("98107", "Seattle, WA", 47.6701, -122.3763),
        ("11222", "Brooklyn, NY", 40.7272, -73.9498),
        ("60614", "Chicago, IL", 41.9229, -87.6483),
        ("32801", "Orlando, FL", 28.5399, -81.3727),
    ],
)
async def test_zip_code_resolves_to_its_own_position_and_town(client, code, label, lat, lng):
    response = await client.get("/geo/resolve", params={"q": code})

    assert response.json() == {
        "lat": lat,
        "lng": lng,
        "label": label,
        "countryCode": "US",
        "postalCode": code,
    }


@pytest.mark.parametrize(
    "text",
    [
        " 60614 ",
        "60614-1234",
        "60614 1234",
        "60614–1234",
        "606141234",
        "６０６１４",
        "Chicago IL 60614",
        "60614, USA",
        "Lincoln Park 60614",
        "10001 N Clark St, Chicago, IL 60614",
    ],
)
async def test_zip_code_is_found_however_it_is_typed(client, text):
    response = await client.get("/geo/resolve", params={"q": text})

    assert response.json()["postalCode"] == "60614"


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("  eVaNsToN ", "Evanston, IL"),
        ("St Louis", "St. Louis, MO"),
        ("Saint Louis", "St. Louis, MO"),
        ("ft. worth", "Fort Worth, TX"),
        ("losangeles", "Los Angeles, CA"),
        ("winston salem", "Winston-Salem, NC"),
        ("sao paulo", "São Paulo, Brazil"),
        ("Montréal", "Montréal, QC"),
    ],
)
async def test_city_ignores_case_spacing_accents_and_abbreviation(client, text, expected_label):
    assert await resolve_label(client, q=text) == expected_label


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("München", "Munich, Germany"),
        ("Muenchen", "Munich, Germany"),
        ("Roma", "Rome, Italy"),
        ("Москва", "Moscow, Russia"),
        ("東京", "Tokyo, Japan"),
        ("NYC", "New York City, NY"),
        ("New York", "New York City, NY"),
    ],
)
async def test_city_is_found_by_an_alternate_name(client, text, expected_label):
    assert await resolve_label(client, q=text) == expected_label


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("Springfield, IL", "Springfield, IL"),
        ("springfield illinois", "Springfield, IL"),
        ("Helena, MT, USA", "Helena, MT"),
        ("Paris, France", "Paris, France"),
        ("Paris TX", "Paris, TX"),
        ("London, Ontario", "London, ON"),
        ("Birmingham UK", "Birmingham, United Kingdom"),
        ("München, Deutschland", "Munich, Germany"),
        ("Washington D.C.", "Washington, DC"),
        ("Lincoln Park, Chicago", "Lincoln Park, Chicago"),
    ],
)
async def test_region_or_country_selects_among_namesakes(client, text, expected_label):
    assert await resolve_label(client, q=text, country="US") == expected_label


async def test_primary_name_outranks_the_alternate_name_of_a_larger_city(client):
    # "Lancaster" is a former name of Lincoln, Nebraska, which is more populous.
    assert await resolve_label(client, q="Lancaster") == "Lancaster, CA"


@pytest.mark.parametrize(
    ("text", "country", "expected_label"),
    [
        ("Birmingham", "us", "Birmingham, AL"),
        ("Birmingham", "GB", "Birmingham, United Kingdom"),
        ("75001", "US", "Addison, TX"),
        ("75001", "FR", "Paris, France"),
    ],
)
async def test_country_hint_decides_between_comparable_matches(
    client, text, country, expected_label
):
    assert await resolve_label(client, q=text, country=country) == expected_label


@pytest.mark.parametrize(
    ("text", "expected_label"), [("Paris", "Paris, France"), ("London", "London, United Kingdom")]
)
async def test_country_hint_does_not_hide_a_far_larger_city(client, text, expected_label):
    assert await resolve_label(client, q=text, country="US") == expected_label


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [("75001 Paris", "Paris, France"), ("10115 Berlin", "Berlin, Germany")],
)
async def test_typed_town_overrides_a_zip_code_with_the_same_digits(client, text, expected_label):
    assert await resolve_label(client, q=text, country="US") == expected_label


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [("Florida", "Jacksonville, FL"), ("Hawaii", "Honolulu, HI"), ("France", "Paris, France")],
)
async def test_state_or_country_resolves_to_its_largest_city(client, text, expected_label):
    assert await resolve_label(client, q=text) == expected_label


async def test_indian_code_may_contain_a_space(client):
    assert await resolve_label(client, q="400 001") == "Mumbai, India"


@pytest.mark.parametrize("text", ["00000", "Xyzzyplugh", "Chicago, France", "%", "' OR 1=1 --"])
async def test_unknown_location_is_not_found(client, text):
    response = await client.get("/geo/resolve", params={"q": text})

    assert (response.status_code, response.json()["code"]) == (404, "location_not_found")


@pytest.mark.parametrize("path", ["/geo/resolve", "/geo/suggestions"])
@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({}, "q"),
        ({"q": "   "}, "q"),
        ({"q": "Chi\0cago"}, "q"),
        ({"q": "a" * 201}, "q"),
        ({"q": "Chicago", "country": "U\0"}, "country"),
    ],
)
async def test_invalid_parameter_is_named(client, path, parameters, field):
    response = await client.get(path, params=parameters)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_batch_omits_unknown_codes(database):
    locations = await resolve_postal_codes(database, ["98107", "60614-1234", "00000", ""])

    labels = {code: location.label for code, location in locations.items()}
    assert labels == {"98107": "Seattle, WA", "60614-1234": "Chicago, IL"}


async def test_batch_restores_a_leading_zero_that_a_spreadsheet_dropped(database):
    locations = await resolve_postal_codes(database, ["2134"], "US")

    assert locations["2134"].postal_code == "02134"


async def test_batch_beyond_the_parameter_limit_runs_one_query(database, executed_statements):
    codes = [str(number) for number in range(60_000, 95_000)]

    locations = await resolve_postal_codes(database, codes)

    assert (locations["60614"].label, len(executed_statements)) == ("Chicago, IL", 1)
