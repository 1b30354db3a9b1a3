from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from puddlehop.dependencies import AppAdapters
from puddlehop.errors import NotFoundError
from puddlehop.media.images import PhotoSize
from puddlehop.media.service import build_file_name

router = APIRouter(tags=["media"])


@router.get("/media/{photo_id}/{size}.jpg", response_class=FileResponse)
def get_photo(photo_id: UUID, size: PhotoSize, adapters: AppAdapters) -> FileResponse:
    path = adapters.storage.get_path(build_file_name(photo_id, size))
    if not path.is_file():
        raise NotFoundError(f"photo_id={photo_id} does not exist")
    return FileResponse(path, headers={"Cache-Control": "public, max-age=31536000, immutable"})
