import asyncio
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.adapters.storage import FileStorage
from puddlehop.media.images import PhotoSize, encode_photo_sizes
from puddlehop.media.models import Photo


def build_file_name(photo_id: UUID, size: PhotoSize) -> str:
    return f"{photo_id}-{size}.jpg"


def build_photo_url(public_url: str, photo_id: UUID, size: PhotoSize) -> str:
    return f"{public_url}/media/{photo_id}/{size}.jpg"


async def store_photo(
    database: AsyncSession, storage: FileStorage, content: bytes, now: datetime
) -> Photo:
    photo = Photo(id=uuid4(), created_at=now)
    await asyncio.to_thread(write_photo_files, storage, photo.id, content)
    database.add(photo)
    await database.flush()
    return photo


def write_photo_files(storage: FileStorage, photo_id: UUID, content: bytes) -> None:
    for size, jpeg in encode_photo_sizes(content).items():
        storage.write_file(build_file_name(photo_id, size), jpeg)
