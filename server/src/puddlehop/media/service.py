import asyncio
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from puddlehop.adapters.storage import FileStorage
from puddlehop.media.images import PhotoSize, encode_photo_sizes
from puddlehop.media.models import Photo

# Bounds the memory and the cores that decoding takes from other requests.
IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="images")


def build_file_name(photo_id: UUID, size: PhotoSize) -> str:
    return f"{photo_id}-{size}.jpg"


def build_photo_url(public_url: str, photo_id: UUID, size: PhotoSize) -> str:
    return f"{public_url}/media/{photo_id}/{size}.jpg"


async def store_photo(
    database: AsyncSession,
    storage: FileStorage,
    content: bytes,
    now: datetime,
    owner_id: UUID | None = None,
) -> Photo:
    """Re-encode and store `content`. It uses `database` only after the image work is done."""
    loop = asyncio.get_running_loop()
    jpegs = await loop.run_in_executor(IMAGE_EXECUTOR, encode_photo_sizes, content)
    photo = Photo(id=uuid4(), owner_id=owner_id, unused_since=now, created_at=now)
    database.add(photo)
    await database.flush()
    await asyncio.to_thread(write_photo_files, storage, photo.id, jpegs)
    return photo


def write_photo_files(storage: FileStorage, photo_id: UUID, jpegs: dict[PhotoSize, bytes]) -> None:
    for size, jpeg in jpegs.items():
        storage.write_file(build_file_name(photo_id, size), jpeg)
