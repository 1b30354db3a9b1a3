"""Re-encoding of photos: upright, without metadata, in each size."""

import re
import struct
import threading
from contextlib import nullcontext
from enum import StrEnum
from http import HTTPStatus
from io import BytesIO

from PIL import ExifTags, Image

from puddlehop.errors import ApiError, InvalidRequestError

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
JPEG_QUALITY = 80
BYTE_LIMIT_MESSAGE = f"photo must be under 10 MB ({MAX_PHOTO_BYTES} bytes)"

# A camera's file takes a few hundred reads.
MAX_READ_COUNT = 20_000
# Encoders write about 10 scans. Each is a pass over every pixel, but can be as small as 100 bytes.
MAX_SCAN_COUNT = 100
SCAN_HEADER_PATTERN = re.compile(rb"\xff\xda\x00[\x08\x0a\x0c\x0e]")
# A progressive JPEG needs up to 8 bytes a pixel at any scale, so large photos decode one at a time.
LARGE_PHOTO_PIXELS = 13_000_000
LARGE_PHOTO_LOCK = threading.Lock()
# By the value of the EXIF orientation tag.
TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


class PhotoSize(StrEnum):
    CARD = "card"
    FULL = "full"


MAX_EDGE_PIXELS = {PhotoSize.CARD: 800, PhotoSize.FULL: 1600}


class InvalidPhotoError(InvalidRequestError):
    code = "invalid_photo"


class PhotoTooLargeError(ApiError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "photo_too_large"


class ReadLimitedFile(BytesIO):
    """Pillow parses a header in Python, and takes minutes over millions of empty segments."""

    read_count = 0

    def read(self, size: int | None = -1) -> bytes:
        self.read_count += 1
        if self.read_count > MAX_READ_COUNT:
            raise InvalidPhotoError("photo has too many JPEG segments")
        return super().read(size)


def encode_photo_sizes(content: bytes) -> dict[PhotoSize, bytes]:
    """Return a JPEG of each size, or raise if `content` is not a JPEG within the limits."""
    image = decode_photo(content)
    return {size: encode_jpeg(image, max_edge) for size, max_edge in MAX_EDGE_PIXELS.items()}


def decode_photo(content: bytes) -> Image.Image:
    if len(content) >= MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(BYTE_LIMIT_MESSAGE)
    if len(SCAN_HEADER_PATTERN.findall(content)) > MAX_SCAN_COUNT:
        raise InvalidPhotoError(f"photo must have at most {MAX_SCAN_COUNT} JPEG scans")
    too_many_pixels = PhotoTooLargeError(f"photo must have at most {MAX_PHOTO_PIXELS} pixels")
    try:
        image = Image.open(ReadLimitedFile(content), formats=["JPEG"])
        pixel_count = image.width * image.height
        if pixel_count > MAX_PHOTO_PIXELS:
            raise too_many_pixels
        with LARGE_PHOTO_LOCK if pixel_count > LARGE_PHOTO_PIXELS else nullcontext():
            return load_upright_image(image)
    except Image.DecompressionBombError:
        raise too_many_pixels from None
    except OSError as error:
        raise InvalidPhotoError("photo must be a complete JPEG image") from error


def compute_reduced_size(image: Image.Image, max_edge: int) -> tuple[int, int]:
    scale = min(max_edge / max(image.size), 1)
    return max(round(image.width * scale), 1), max(round(image.height * scale), 1)


def find_transposition(image: Image.Image) -> Image.Transpose | None:
    """Unlike `ImageOps.exif_transpose`, tolerate malformed metadata, which is discarded anyway."""
    try:
        return TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (SyntaxError, ValueError, LookupError, struct.error):
        return None


def load_upright_image(image: Image.Image) -> Image.Image:
    # Decoding at a reduced scale saves most of the time and memory for a large photo.
    image.draft("RGB", compute_reduced_size(image, MAX_EDGE_PIXELS[PhotoSize.FULL]))
    transposition = find_transposition(image)
    return (image if transposition is None else image.transpose(transposition)).convert("RGB")


def encode_jpeg(image: Image.Image, max_edge: int) -> bytes:
    resized = image.resize(compute_reduced_size(image, max_edge))
    # Pillow would otherwise carry the JPEG comment over.
    resized.info.clear()
    output = BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
