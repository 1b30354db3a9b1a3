import base64
import json

import pytest

from dev.factories import CHICAGO

VIEWPORT = {"south": 41, "north": 43, "west": -88, "east": -87}


@pytest.mark.parametrize("path", ["/activities", "/activities/count", "/activities/clusters"])
@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({"lat": "nan"}, "lat"),
        ({"lat": 90.1}, "lat"),
        ({"lng": "inf"}, "lng"),
        ({"radiusKm": 0}, "radiusKm"),
        ({"radiusKm": 101}, "radiusKm"),
        ({"radiusKm": "nan"}, "radiusKm"),
        ({"q": "a\0b"}, "q"),
        ({"q": "x" * 201}, "q"),
        ({"age": 18}, "age.0"),
        ({"ageMonths": -1}, "ageMonths.0"),
        ({"category": "casinos"}, "category.0"),
        ({"maxPriceCents": 2**31}, "maxPriceCents"),
        ({"fromDate": "9999-12-31"}, "fromDate"),
        ({"fromDate": "2027-01-12", "toDate": "2027-01-11"}, "toDate"),
        ({"fromDate": "2027-01-12", "when": "today"}, "when"),
    ],
)
async def test_invalid_filter_is_refused_by_name(client, path, parameters, field):
    response = await client.get(path, params=CHICAGO._asdict() | VIEWPORT | parameters)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]


def encode_position(**fields):
    position = {"seed": 1, "tier": 0, "step": 0, "tie_break": 0, "id": "0" * 32} | fields
    return base64.urlsafe_b64encode(json.dumps(position).encode()).decode()


@pytest.mark.parametrize(
    "cursor",
    [
        "not a cursor",
        "é",
        encode_position()[:-8],
        encode_position(seed=2**63),
        encode_position(step=10**9),
        encode_position(tier=2),
    ],
)
async def test_altered_cursor_is_refused_by_name(client, cursor):
    response = await client.get("/activities", params=CHICAGO._asdict() | {"cursor": cursor})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["cursor"]


async def test_cursor_past_the_radius_gives_an_empty_page(factory, search_titles):
    await factory.create_activity()

    assert await search_titles(radiusKm=1, cursor=encode_position(step=900)) == []


async def test_inverted_viewport_is_refused_by_name(client):
    parameters = CHICAGO._asdict() | VIEWPORT | {"north": 40}

    response = await client.get("/activities/clusters", params=parameters)

    assert list(response.json()["fields"]) == ["north"]


@pytest.mark.parametrize(
    "path",
    ["/activities", "/activities/count", "/activities/clusters", "/activities/nearest-places"],
)
async def test_tiny_coordinates_are_accepted(factory, client, path):
    await factory.create_activity(lat=1e-300, lng=5e-324)
    viewport = {"south": -5e-324, "north": 1e-200, "west": 0, "east": 5e-324}

    response = await client.get(path, params={"lat": 5e-324, "lng": 1e-200} | viewport)

    assert response.status_code == 200
