"""POST /media. It is here because it needs `accounts`, which imports `media` for avatars."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter, Request
from sqlalchemy.exc import IntegrityError
from starlette.datastructures import UploadFile
from starlette.requests import ClientDisconnect

from puddlehop.accounts.dependencies import CurrentUser
from puddlehop.body_limit import set_body_limit
from puddlehop.dependencies import AppAdapters, CurrentTime, Database, PublicUrl
from puddlehop.errors import InvalidFieldError, UnauthorizedError
from puddlehop.media.cleanup import schedule_photo_cleanup
from puddlehop.media.images import (
    BYTE_LIMIT_MESSAGE,
    MAX_PHOTO_BYTES,
    PhotoSize,
    PhotoTooLargeError,
)
from puddlehop.media.service import build_photo_url, store_photo
from puddlehop.rate_limits.service import RateLimit
from puddlehop.schemas import ApiModel

UPLOAD_LIMIT = RateLimit("uploads_per_user", 100, timedelta(hours=1), error_code="too_many_uploads")
MULTIPART_OVERHEAD_BYTES = 16 * 1024
# Further uploads wait in their temporary files.
IN_MEMORY_UPLOAD_SEMAPHORE = asyncio.Semaphore(4)
# Declared by hand: FastAPI would read an `UploadFile` parameter before it checks the token.
FORM_SCHEMA = {
    "type": "object",
    "required": ["file"],
    "properties": {"file": {"type": "string", "format": "binary"}},
}
REQUEST_BODY = {"required": True, "content": {"multipart/form-data": {"schema": FORM_SCHEMA}}}

router = APIRouter(tags=["media"])


class UploadedPhoto(ApiModel):
    url: str


@router.post("/media", status_code=HTTPStatus.CREATED, openapi_extra={"requestBody": REQUEST_BODY})
async def upload_photo(
    request: Request,
    user: CurrentUser,
    database: Database,
    adapters: AppAdapters,
    now: CurrentTime,
    public_url: PublicUrl,
) -> UploadedPhoto:
    """Store a JPEG under 10 MB. It is deleted after 7 days unless something refers to it."""
    await UPLOAD_LIMIT.consume(database, user.id, now)
    # Releases the connection for the transfer and the image work.
    await database.commit()

    async with receive_uploaded_file(request) as file, IN_MEMORY_UPLOAD_SEMAPHORE:
        content = await file.read()
        try:
            photo = await store_photo(database, adapters.storage, content, now, owner_id=user.id)
        except IntegrityError:
            raise UnauthorizedError("account was deleted during the upload") from None
    await schedule_photo_cleanup(database, now)
    return UploadedPhoto(url=build_photo_url(public_url, photo.id, PhotoSize.FULL))


@asynccontextmanager
async def receive_uploaded_file(request: Request) -> AsyncIterator[UploadFile]:
    max_body_bytes = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
    set_body_limit(request, max_body_bytes, PhotoTooLargeError(BYTE_LIMIT_MESSAGE))
    try:
        async with request.form(max_files=1) as form:
            file = form.get("file")
            if not isinstance(file, UploadFile):
                raise InvalidFieldError("file", "must be a file in a multipart/form-data body")
            yield file
    except ClientDisconnect:
        raise InvalidFieldError("file", "is incomplete: the client disconnected") from None
