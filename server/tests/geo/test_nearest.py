import pytest
from hypothesis import example, given, settings, strategies
from sqlalchemy import func, select

from puddlehop.geo.coordinates import Coordinates, build_distance_km, compute_distance_km
from puddlehop.geo.models import City
from puddlehop.geo.nearest import find_nearest_cities, find_nearest_city, get_time_zone

EVANSTON = Coordinates(42.0451, -87.6877)
LONDON = Coordinates(51.5085, -0.1257)


async def test_nearest_city_has_a_label_and_time_zone(client):
    response = await client.get("/geo/nearest", params=EVANSTON._asdict())

    assert response.json() == {
        "label": "Evanston, IL",
        "countryCode": "US",
        "timeZone": "America/Chicago",
        "distanceKm": pytest.approx(0.5, abs=0.5),
    }


async def test_district_is_labelled_with_its_town(client):
    response = await client.get("/geo/nearest", params={"lat": 41.9229, "lng": -87.6483})

    assert response.json()["label"] == "Lincoln Park, Chicago"


async def test_time_zone_is_found_across_the_antimeridian(database):
    assert await get_time_zone(database, Coordinates(-16.6, -179.99)) == "Pacific/Fiji"


@settings(max_examples=10)
@given(lat=strategies.floats(-90, 90), lng=strategies.floats(-180, 180))
@example(lat=90, lng=180)
@example(lat=-90, lng=0)
@example(lat=65, lng=-180)
@example(lat=-48.9, lng=-123.4)
async def test_nearest_city_matches_a_full_scan(app, lat, lng):
    origin = Coordinates(lat, lng)

    async with app.state.session_factory() as database:
        city = await find_nearest_city(database, origin)
        distance_km = build_distance_km(
            Coordinates(round(lat, 6), round(lng, 6)), City.lat, City.lng
        )
        expected_km = await database.scalar(select(func.min(distance_km)))

    actual_km = compute_distance_km(origin, Coordinates(city.lat, city.lng))
    assert actual_km == pytest.approx(expected_km, abs=0.01)


async def test_batch_keeps_the_order_of_its_points(database):
    cities = await find_nearest_cities(database, [LONDON, EVANSTON, LONDON])

    assert [city.name for city in cities] == ["London", "Evanston", "London"]


async def test_batch_runs_one_query(database, executed_statements):
    points = [Coordinates(41 + index / 100, -88) for index in range(100)]

    await find_nearest_cities(database, points)

    assert len(executed_statements) == 1


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({"lat": "NaN", "lng": 0}, "lat"),
        ({"lat": 90.1, "lng": 0}, "lat"),
        ({"lat": 0, "lng": "1e999"}, "lng"),
        ({"lat": 0}, "lng"),
    ],
)
async def test_invalid_coordinate_is_named(client, parameters, field):
    response = await client.get("/geo/nearest", params=parameters)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])
