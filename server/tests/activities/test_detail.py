from uuid import uuid4

import pytest

from puddlehop.activities.enums import ActivityStatus


async def test_detail_names_the_provider(client, factory):
    provider = await factory.create_provider(name="Fossil Friends")
    activity = await factory.create_activity(provider_id=provider.id)

    response = await client.get(f"/activities/{activity.id}")

    assert response.json()["provider"]["name"] == "Fossil Friends"


async def test_ages_in_months_are_also_given_in_whole_years(client, factory):
    activity = await factory.create_activity(age_min_months=6, age_max_months=47)

    detail = (await client.get(f"/activities/{activity.id}")).json()

    assert (detail["ageMin"], detail["ageMax"]) == (0, 3)


async def test_distance_is_measured_from_the_given_position(client, factory):
    activity = await factory.create_activity(lat=41, lng=-87)

    response = await client.get(f"/activities/{activity.id}", params={"lat": 42, "lng": -87})

    assert response.json()["distanceKm"] == pytest.approx(111.195, abs=0.001)


@pytest.mark.parametrize("lat", ["91", "nan", "inf", "north"])
async def test_invalid_latitude_is_refused_by_name(client, lat):
    response = await client.get(f"/activities/{uuid4()}", params={"lat": lat, "lng": 0})

    assert response.status_code == 422
    assert list(response.json()["fields"]) == ["lat"]


@pytest.mark.parametrize("status", [ActivityStatus.DRAFT, ActivityStatus.ARCHIVED])
@pytest.mark.parametrize("suffix", ["", "/sessions"])
async def test_unpublished_activity_is_not_found(client, factory, status, suffix):
    activity = await factory.create_activity(status=status)

    response = await client.get(f"/activities/{activity.id}{suffix}")

    assert (response.status_code, response.json()["code"]) == (404, "activity_not_found")
