from io import BytesIO

import pytest
from PIL import ExifTags, Image

from puddlehop.media.images import (
    InvalidPhotoError,
    PhotoSize,
    PhotoTooLargeError,
    encode_photo_sizes,
)

ROTATED_90_DEGREES = 6


def create_image_file(size=(200, 100), file_format="JPEG", **options):
    output = BytesIO()
    Image.new("L", size).save(output, file_format, **options)
    return output.getvalue()


def open_encoded(content, size=PhotoSize.FULL):
    return Image.open(BytesIO(encode_photo_sizes(content)[size]))


@pytest.mark.parametrize(
    ("size", "expected_pixels"), [(PhotoSize.CARD, (800, 600)), (PhotoSize.FULL, (1600, 1200))]
)
def test_large_photo_is_reduced_to_each_size(size, expected_pixels):
    assert open_encoded(create_image_file((4000, 3000)), size).size == expected_pixels


def test_rotated_photo_is_stored_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES

    assert open_encoded(create_image_file((200, 100), exif=exif)).size == (100, 200)


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private name"

    encoded = encode_photo_sizes(create_image_file(exif=exif, comment="private comment"))

    assert b"private" not in encoded[PhotoSize.FULL]


@pytest.mark.parametrize(
    "content",
    [b"", b"text", create_image_file(file_format="GIF"), create_image_file((900, 900))[:2000]],
    ids=["empty", "text", "gif", "truncated"],
)
def test_content_other_than_a_complete_jpeg_is_refused(content):
    with pytest.raises(InvalidPhotoError):
        encode_photo_sizes(content)


def test_photo_over_50_megapixels_is_refused():
    with pytest.raises(PhotoTooLargeError, match="50000000 pixels"):
        encode_photo_sizes(create_image_file((8000, 6300)))
