from uuid import uuid4


async def test_photo_url_of_a_card_serves_a_jpeg(client, factory):
    activity = await factory.create_activity()
    photo_url = (await client.get(f"/activities/{activity.id}")).json()["photoUrl"]

    response = await client.get(photo_url)

    assert response.headers["content-type"] == "image/jpeg"


async def test_unknown_photo_is_not_found(client):
    response = await client.get(f"/media/{uuid4()}/card.jpg")

    assert response.status_code == 404
