"""Re-encoding of photos: upright, without metadata, in each size."""

from enum import StrEnum
from http import HTTPStatus
from io import BytesIO

from PIL import Image, ImageOps

from puddlehop.errors import ApiError, InvalidRequestError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
JPEG_QUALITY = 80
BYTE_LIMIT_MESSAGE = f"photo must be under 10 MB ({MAX_PHOTO_BYTES} bytes)"


class PhotoSize(StrEnum):
    CARD = "card"
    FULL = "full"


MAX_EDGE_PIXELS = {PhotoSize.CARD: 800, PhotoSize.FULL: 1600}


class InvalidPhotoError(InvalidRequestError):
    code = "invalid_photo"


class PhotoTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "photo_too_large"


def encode_photo_sizes(content: bytes) -> dict[PhotoSize, bytes]:
    """Return a JPEG of each size, or raise if `content` is not a JPEG within the limits."""
    image = decode_photo(content)
    return {size: encode_jpeg(image, max_edge) for size, max_edge in MAX_EDGE_PIXELS.items()}


def decode_photo(content: bytes) -> Image.Image:
    if len(content) >= MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(BYTE_LIMIT_MESSAGE)
    too_many_pixels = PhotoTooLargeError(f"photo must have at most {MAX_PHOTO_PIXELS} pixels")
    try:
        image = Image.open(BytesIO(content), formats=["JPEG"])
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise too_many_pixels
        # Decoding at a reduced scale saves most of the time and memory for a large photo.
        image.draft("RGB", (MAX_EDGE_PIXELS[PhotoSize.FULL],) * 2)
        return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError:
        raise too_many_pixels from None
    except OSError as error:
        raise InvalidPhotoError("photo must be a complete JPEG image") from error


def encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    resized = image.copy()
    resized.thumbnail((max_edge, max_edge))
    # Pillow would otherwise carry the JPEG comment over.
    resized.info.clear()
    output = BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
