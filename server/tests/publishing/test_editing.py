import asyncio
from uuid import uuid4

import pytest

from dev.factories import CHICAGO
from tests.paging import fetch_all_items

LONDON = {"lat": 51.5074, "lng": -0.1278}
MONDAY_HOURS = {"weekday": 1, "opensAt": "09:00", "closesAt": "17:00"}


@pytest.fixture
def edit_activity(provider):
    async def edit_activity(activity, **changes):
        response = await provider.patch(f"/activities/{activity['id']}", json=changes)
        return response.raise_for_status().json()

    return edit_activity


async def test_fields_are_stored_as_sent(provider, create_draft, required_fields):
    fields = required_fields | {
        "description": "Pots",
        "category": "arts",
        "participants": ["family"],
        "priceCents": 1250,
        "currency": "GBP",
        "ticketCovers": "One child",
        "ticketUnit": "person",
        "setting": "both",
        "amenities": ["cafe"],
        "address": "1 Kiln Lane",
    }

    draft = await create_draft(**fields)

    stored = (await provider.get(f"/me/activities/{draft['id']}")).json()
    assert {field: stored[field] for field in fields} == fields


async def test_repeated_create_makes_one_activity(provider, create_draft):
    request_id = str(uuid4())

    await asyncio.gather(*(create_draft(clientRequestId=request_id) for _ in range(3)))

    assert len(await fetch_all_items(provider, "/me/activities")) == 1


async def test_repeated_create_keeps_the_later_text(create_draft):
    request_id = str(uuid4())
    await create_draft(clientRequestId=request_id, title="Clay")

    draft = await create_draft(clientRequestId=request_id, title="Clay Club")

    assert draft["title"] == "Clay Club"


async def test_refused_create_leaves_no_draft(provider):
    await provider.post("/activities", json={"ageMin": 5, "ageMax": 2})

    assert await fetch_all_items(provider, "/me/activities") == []


@pytest.mark.parametrize(
    ("ages", "expected_months"),
    [
        ({"ageMin": 0, "ageMax": 3}, (0, 47)),
        ({"ageMinMonths": 6, "ageMaxMonths": 18}, (6, 18)),
        ({"ageMin": 0, "ageMax": 1, "ageMinMonths": 6, "ageMaxMonths": None}, (6, 23)),
    ],
)
async def test_ages_are_stored_in_months(create_draft, ages, expected_months):
    draft = await create_draft(**ages)

    assert (draft["ageMinMonths"], draft["ageMaxMonths"]) == expected_months


async def test_derived_participants_follow_new_ages(create_draft, edit_activity):
    draft = await create_draft(ageMin=0, ageMax=0)

    edited = await edit_activity(draft, ageMin=6, ageMax=9)

    assert (draft["participants"], edited["participants"]) == (["infant"], ["child"])


async def test_chosen_participants_survive_new_ages(create_draft, edit_activity):
    draft = await create_draft(ageMin=0, ageMax=0, participants=["family"])

    edited = await edit_activity(draft, ageMax=9)

    assert edited["participants"] == ["family"]


async def test_photos_are_reordered(provider, create_draft, edit_activity, upload_cover):
    photo_urls = [await upload_cover(provider), await upload_cover(provider)]
    draft = await create_draft(photoUrls=photo_urls)

    edited = await edit_activity(draft, photoUrls=photo_urls[::-1])

    assert edited["photoUrls"] == photo_urls[::-1]


async def test_time_zone_follows_the_position(create_draft, edit_activity):
    draft = await create_draft(**CHICAGO._asdict())

    edited = await edit_activity(draft, **LONDON)

    assert (draft["timeZone"], edited["timeZone"]) == ("America/Chicago", "Europe/London")


async def test_chosen_time_zone_survives_refining_the_pin(create_draft, edit_activity):
    draft = await create_draft(**CHICAGO._asdict(), timeZone="America/New_York")

    edited = await edit_activity(draft, lat=CHICAGO.lat + 0.001)

    assert edited["timeZone"] == "America/New_York"


async def test_drop_in_is_open_and_not_bookable(provider, client, activity):
    await provider.patch(f"/activities/{activity.id}", json={"openingHours": [MONDAY_HOURS]})

    detail = (await client.get(f"/activities/{activity.id}")).json()

    assert (detail["availability"]["kind"], detail["isBookable"]) == ("openNow", False)


async def test_activity_with_sessions_cannot_become_a_drop_in(provider, activity, factory):
    await factory.create_session(activity.id)

    body = {"openingHours": [MONDAY_HOURS]}
    response = await provider.patch(f"/activities/{activity.id}", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "activity_has_sessions")


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"title": "x" * 121}, "title"),
        ({"title": None}, "title"),
        ({"ageMin": 9}, "ageMax"),
        ({"ageMax": 18}, "ageMax"),
        ({"ageMax": 1, "ageMaxMonths": 30}, "ageMaxMonths"),
        ({"currency": "INR"}, "currency"),
        ({"currency": "HUF", "priceCents": 150}, "priceCents"),
        ({"priceCents": -1}, "priceCents"),
        ({"timeZone": "Mars/Olympus"}, "timeZone"),
        ({"photoUrls": ["https://example.com/a.jpg"]}, "photoUrls"),
        ({"photoUrls": ["x"] * 11}, "photoUrls"),
        ({"openingHours": [MONDAY_HOURS, MONDAY_HOURS]}, "openingHours"),
        ({"openingHours": [MONDAY_HOURS | {"closesAt": "08:00"}]}, "openingHours"),
        ({"openingHours": [MONDAY_HOURS | {"opensAt": "08:00Z"}]}, "openingHours.0.opensAt"),
    ],
)
async def test_invalid_field_is_refused_by_name(provider, activity, changes, expected_field):
    response = await provider.patch(f"/activities/{activity.id}", json=changes)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])
