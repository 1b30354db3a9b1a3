import asyncio
from collections import Counter

import pytest

MIA = {"nickname": "Mia", "birthYear": 2022, "birthMonth": 9}


async def add_child(client, **fields):
    return await client.post("/me/children", json=MIA | fields)


async def get_children(client):
    return (await client.get("/me")).json()["children"]


async def test_profile_lists_children_oldest_first(family):
    await add_child(family, nickname="Leo", birthYear=2024, birthMonth=None)
    await add_child(family, nickname="Mia", birthYear=2022)

    children = await get_children(family)

    assert [child["nickname"] for child in children] == ["Mia", "Leo"]


async def test_child_can_be_changed(family):
    child_id = (await add_child(family)).json()["id"]

    await family.put(f"/me/children/{child_id}", json={"nickname": "Mimi", "birthYear": 2021})

    assert await get_children(family) == [
        {"id": child_id, "nickname": "Mimi", "birthYear": 2021, "birthMonth": None}
    ]


async def test_child_can_be_removed(family):
    child_id = (await add_child(family)).json()["id"]

    await family.delete(f"/me/children/{child_id}")

    assert await get_children(family) == []


async def test_another_user_can_neither_change_nor_remove_a_child(family, create_user_client):
    child = (await add_child(family)).json()
    stranger = await create_user_client()

    await stranger.put(f"/me/children/{child['id']}", json=MIA | {"nickname": "Changed"})
    await stranger.delete(f"/me/children/{child['id']}")

    assert await get_children(family) == [child]


async def test_child_born_this_month_is_accepted(family):
    response = await add_child(family, birthYear=2027, birthMonth=1)

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"nickname": " "}, "nickname"),
        ({"birthYear": 22}, "birthYear"),
        ({"birthYear": 2028}, "birthYear"),
        ({"birthMonth": 13}, "birthMonth"),
        ({"birthYear": 2027, "birthMonth": 2}, "birthMonth"),
    ],
)
async def test_invalid_child_is_refused_by_field(family, fields, expected_field):
    response = await add_child(family, **fields)

    assert list(response.json()["fields"]) == [expected_field]


async def test_account_has_at_most_twenty_children_even_in_parallel(family):
    responses = await asyncio.gather(*(add_child(family) for _ in range(24)))

    assert Counter(response.status_code for response in responses) == {201: 20, 409: 4}
