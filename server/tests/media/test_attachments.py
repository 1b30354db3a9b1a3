from uuid import UUID

import pytest

from puddlehop.media.attachments import UnknownPhotoError, resolve_photo_urls


def get_photo_id(url):
    return UUID(url.split("/")[-2])


async def test_own_uploads_resolve_in_order_without_repeats(database, family, upload_photo):
    first, second = await upload_photo(family), await upload_photo(family)

    photo_ids = await resolve_photo_urls(database, family.user_id, [second, first, second])

    assert photo_ids == [get_photo_id(second), get_photo_id(first)]


async def test_host_and_size_of_a_url_do_not_matter(database, family, upload_photo):
    photo_id = get_photo_id(await upload_photo(family))
    url = f"https://other.example/media/{photo_id}/card.jpg"

    assert await resolve_photo_urls(database, family.user_id, [url]) == [photo_id]


async def test_upload_of_another_user_is_refused(database, factory, family, upload_photo):
    url = await upload_photo(family)
    other_user = await factory.create_user()

    with pytest.raises(UnknownPhotoError):
        await resolve_photo_urls(database, other_user.id, [url])


async def test_photo_already_on_the_item_is_accepted(database, factory, family):
    activity = await factory.create_activity()
    [url] = (await family.get(f"/activities/{activity.id}")).json()["photoUrls"]

    photo_ids = await resolve_photo_urls(database, family.user_id, [url], activity.photo_ids)

    assert photo_ids == activity.photo_ids


@pytest.mark.parametrize("url", ["", "https://example.com/a.jpg", f"/media/{UUID(int=1)}/full.jpg"])
async def test_unknown_url_is_refused_naming_the_field(database, family, url):
    with pytest.raises(UnknownPhotoError, match="avatarUrl"):
        await resolve_photo_urls(database, family.user_id, [url], field="avatarUrl")
