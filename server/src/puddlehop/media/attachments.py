"""Turning the photo URLs of a request into the ids that a row stores."""

import re
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import or_, update
from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.errors import InvalidFieldError
from puddlehop.media.models import Photo

PHOTO_URL_PATTERN = re.compile(r"/media/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})/\w+\.jpg$")


class UnknownPhotoError(InvalidFieldError):
    code = "unknown_photo"

    def __init__(self, field: str) -> None:
        super().__init__(field, "must refer to a photo that the caller uploaded with POST /media")


async def resolve_photo_urls(
    database: AsyncSession,
    user_id: UUID,
    photo_urls: Sequence[str],
    current_photo_ids: Collection[UUID | None] = (),
    field: str = "photoUrls",
) -> list[UUID]:
    """Return the ids of `photo_urls` in order and without repeats, or raise UnknownPhotoError.

    Each must be an upload of `user_id`, or one of `current_photo_ids`, the photos of the item that
    is being edited. Store the result in the same transaction.
    """
    photo_ids = list(dict.fromkeys(parse_photo_id(url, field) for url in photo_urls))
    if not photo_ids:
        return []
    # Clearing `unused_since` locks the rows, so that a concurrent cleanup cannot delete them.
    permitted_ids = await database.scalars(
        update(Photo)
        .where(Photo.id.in_(photo_ids))
        .where(or_(Photo.owner_id == user_id, Photo.id.in_(current_photo_ids)))
        .values(unused_since=None)
        .returning(Photo.id)
    )
    if set(permitted_ids) != set(photo_ids):
        raise UnknownPhotoError(field)
    return photo_ids


def parse_photo_id(photo_url: str, field: str) -> UUID:
    match = PHOTO_URL_PATTERN.search(photo_url)
    if match is None:
        raise UnknownPhotoError(field)
    return UUID(match[1])
