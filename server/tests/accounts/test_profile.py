import pytest

from puddlehop.accounts.users import build_public_user


async def test_profile_shows_the_callers_account(create_user_client):
    family = await create_user_client(display_name="Nora", email="nora@example.com")

    profile = (await family.get("/me")).json()

    assert profile["id"] == str(family.user_id)
    assert (profile["displayName"], profile["email"]) == ("Nora", "nora@example.com")


async def test_omitted_fields_keep_their_values(family):
    await family.patch("/me", json={"dueDate": "2027-07-02", "homeLat": 41.9, "homeLng": -87.6})

    await family.patch("/me", json={"displayName": "Nora"})

    profile = (await family.get("/me")).json()
    assert (profile["dueDate"], profile["homeLat"], profile["homeLng"]) == (
        "2027-07-02",
        41.9,
        -87.6,
    )


async def test_null_clears_the_due_date(family):
    await family.patch("/me", json={"dueDate": "2027-07-02"})

    response = await family.patch("/me", json={"dueDate": None})

    assert response.json()["dueDate"] is None


async def test_display_name_is_stored_on_one_line(family):
    response = await family.patch("/me", json={"displayName": "  Nora\r\n Bennett "})

    assert response.json()["displayName"] == "Nora Bennett"


@pytest.mark.parametrize(
    "changes",
    [
        {"displayName": " "},
        {"displayName": "\u200b"},
        {"displayName": None},
        {"displayName": "x" * 61},
        {"displayName": "No\0ra"},
        {"dueDate": "2027-02-30"},
        {"homeLat": 41.9},
        {"homeLat": None},
        {"homeLat": 41.9, "homeLng": None},
        {"homeLat": 91, "homeLng": 0},
    ],
)
async def test_invalid_change_is_refused(family, changes):
    response = await family.patch("/me", json=changes)

    assert response.status_code == 422


async def test_user_cannot_change_their_own_role(family):
    response = await family.patch("/me", json={"role": "editor"})

    assert response.json()["role"] == "family"


async def test_profile_takes_two_queries(family, factory, executed_statements):
    await factory.create_child(family.user_id)
    await factory.create_child(family.user_id)
    executed_statements.clear()

    await family.get("/me")

    assert len(executed_statements) == 2


async def test_public_view_of_a_new_user_shows_nothing_of_the_address(factory):
    user = await factory.create_user(email="nora@example.com", display_name="")

    public_user = build_public_user(user, "http://api.test").model_dump(by_alias=True)

    assert public_user == {"id": user.id, "displayName": "Puddlehop member", "avatarUrl": None}
