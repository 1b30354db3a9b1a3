from dev.factories import ART_DIRECTORY


async def upload_photo(client):
    content = (ART_DIRECTORY / "covers" / "zoo.jpg").read_bytes()
    return (await client.post("/media", files={"file": content})).json()["url"]


async def set_avatar(client, avatar_url):
    return await client.patch("/me", json={"avatarUrl": avatar_url})


async def test_own_upload_becomes_the_avatar(client, family):
    await set_avatar(family, await upload_photo(family))

    response = await client.get((await family.get("/me")).json()["avatarUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_another_users_upload_is_refused(family, create_user_client):
    photo_url = await upload_photo(await create_user_client())

    response = await set_avatar(family, photo_url)

    assert response.json()["code"] == "unknown_photo"


async def test_null_removes_the_avatar(family):
    await set_avatar(family, await upload_photo(family))

    response = await set_avatar(family, None)

    assert response.json()["avatarUrl"] is None


async def test_account_deletion_removes_the_avatar_file(client, family):
    avatar_url = (await set_avatar(family, await upload_photo(family))).json()["avatarUrl"]

    await family.delete("/me")

    assert (await client.get(avatar_url)).status_code == 404
