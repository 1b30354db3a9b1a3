import pytest

LONDON = {"lat": "51.5", "lng": "-0.12"}
TORONTO = {"lat": "43.65", "lng": "-79.38"}
TOKYO = {"lat": "35.68", "lng": "139.69"}


@pytest.mark.parametrize(
    ("cells", "expected_months"),
    [
        ({}, (0, 215)),
        ({"ageMin": "0", "ageMax": "3"}, (0, 47)),
        ({"ageMin": "0", "ageMax": "0"}, (0, 11)),
        ({"ageMin": "8", "ageMax": "0"}, (96, 215)),
        ({"ageMin": "15", "ageMax": "99"}, (180, 215)),
        ({"ageMin": "2", "ageUnder": "4"}, (24, 47)),
        ({"ageMinMonths": "6", "ageMaxMonths": "18"}, (6, 18)),
        ({"ageMin": "1", "ageMinMonths": "6", "ageMax": "3", "ageMaxMonths": "0"}, (18, 47)),
    ],
)
async def test_ages_are_stored_in_months(import_rows, list_activities, cells, expected_months):
    await import_rows(cells)

    [activity] = await list_activities()
    assert (activity["ageMinMonths"], activity["ageMaxMonths"]) == expected_months


async def test_zero_maximum_is_unlimited_once_another_row_proves_it(import_rows, list_activities):
    await import_rows({"ageMin": "0", "ageMax": "0"}, {"ageMin": "8", "ageMax": "0"})

    assert [activity["ageMax"] for activity in await list_activities()] == [17, 17]


async def test_participants_are_derived_from_ages(import_rows, list_activities):
    await import_rows({"ageMin": "0", "ageMax": "2"})

    assert (await list_activities())[0]["participants"] == ["infant", "toddler"]


@pytest.mark.parametrize(
    ("cells", "expected_price"),
    [
        ({"price": "Free"}, (0, "USD")),
        ({"price": "$1,200.50"}, (120050, "USD")),
        ({"price": "1 200,50 €"}, (120050, "EUR")),
        ({"price": "7.5", "currency": "chf"}, (750, "CHF")),
        ({"price": "8"} | LONDON, (800, "GBP")),
        ({"price": "$8"} | TORONTO, (800, "CAD")),
        ({"price": "¥800"} | TOKYO, (800, "JPY")),
    ],
)
async def test_price_is_stored_in_minor_units(import_rows, list_activities, cells, expected_price):
    await import_rows(cells)

    [activity] = await list_activities()
    assert (activity["priceCents"], activity["currency"]) == expected_price


async def test_other_prices_settle_the_decimal_separator(import_rows, list_activities):
    await import_rows({"price": "1.200"}, {"price": "12,50"})

    assert {activity["priceCents"] for activity in await list_activities()} == {120000, 1250}


async def test_option_settles_the_decimal_separator(import_rows, list_activities):
    await import_rows({"price": "1.200"}, options=["--decimal-separator", "point"])

    assert (await list_activities())[0]["priceCents"] == 120


@pytest.mark.parametrize(
    ("description", "expected_text"),
    [
        (
            "<p>Sing &amp; <b>play</b></p><ul><li>Hats<li>Boots</ul>",
            "Sing & play\n\n• Hats\n• Boots",
        ),
        ("Swim<script>alert(1)</script><br/>Dive", "Swim\nDive"),
        ("Ages <5 and >2, <ask at the desk>", "Ages <5 and >2, <ask at the desk>"),
        ("Jazz &amp; R&B", "Jazz & R&B"),
    ],
)
async def test_description_is_plain_text(import_rows, list_activities, description, expected_text):
    await import_rows({"description": description})

    assert (await list_activities())[0]["description"] == expected_text


async def test_map_option_replaces_a_category(import_rows, list_activities):
    await import_rows({"category": "Aquatics"}, options=["--map", "category:aquatics=swimming"])

    assert (await list_activities())[0]["category"] == "swimming"


async def test_default_category_covers_unknown_ones_only(import_rows, list_activities):
    await import_rows(
        {"category": "Fencing"}, {"category": "Museum"}, options=["--default", "category=sports"]
    )

    assert {activity["category"] for activity in await list_activities()} == {"sports", "museums"}


async def test_amenities_are_read_in_any_spelling(import_rows, list_activities):
    await import_rows({"amenities": "Baby change; High chairs, TOILETS"})

    assert (await list_activities())[0]["amenities"] == ["babyChange", "highChair", "toilets"]


async def test_postal_code_gives_position_and_time_zone(import_rows, list_activities):
    await import_rows({"lat": "", "lng": "", "postalCode": "98107"})

    [activity] = await list_activities()
    assert activity["lat"] == pytest.approx(47.67, abs=0.02)
    assert activity["timeZone"] == "America/Los_Angeles"


@pytest.mark.parametrize(
    ("cells", "expected_cause"),
    [
        ({"title": ""}, "title is empty"),
        ({"title": "x" * 121}, "at most 120"),
        ({"description": "x" * 5001}, "at most 5000"),
        ({"category": "Aquatics"}, "category 'Aquatics': is unknown; use --map"),
        ({"url": "javascript:alert(1)"}, "must be an http:// or https:// address"),
        ({"ageMin": "18"}, "ageMin must be at most 17"),
        ({"ageMin": "6", "ageMax": "3"}, "below ageMin"),
        ({"ageMin": "2.5"}, "ageMin '2.5': must be a whole number"),
        ({"ageMin": "3", "ageMinMonths": "18"}, "contradicts"),
        ({"price": ""}, "price is empty"),
        ({"price": "-5"}, "price '-5'"),
        ({"price": "$5-$10"}, "one amount"),
        ({"price": "1,200"}, "price '1,200': is ambiguous; pass --decimal-separator"),
        ({"price": "€5", "currency": "USD"}, "price is in EUR"),
        ({"price": "5.50", "currency": "JPY"}, "at most 0 decimals"),
        ({"lat": "inf"}, "lat"),
        ({"lat": "0", "lng": "0"}, "has no position"),
        ({"lat": "-87.65", "lng": "41.92"}, "check their order and signs"),
        ({"lat": "", "postalCode": "00000"}, "postalCode '00000' is unknown"),
        ({"timeZone": "../Chicago"}, "IANA time zone"),
    ],
)
async def test_invalid_row_is_rejected_with_its_cause(import_rows, cells, expected_cause):
    result = await import_rows(cells)

    assert expected_cause in result.stderr.partition("line 2: ")[2]
