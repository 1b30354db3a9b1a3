from io import BytesIO
from itertools import product

import pytest
from PIL import ExifTags, Image, ImageOps

from puddlehop.media.images import (
    InvalidPhotoError,
    PhotoSize,
    PhotoTooLargeError,
    decode_photo,
    encode_photo_sizes,
)

ROTATED_90_DEGREES = 6
START_MARKER = b"\xff\xd8"
SCAN_MARKER = b"\xff\xda"
END_MARKER = b"\xff\xd9"
EMPTY_SEGMENT = b"\xff\xe5\x00\x02"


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


def test_photo_of_50_megapixels_is_accepted():
    assert open_encoded(create_image_file((10_000, 5000))).size == (1600, 800)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_each_orientation_matches_pillows_own_transposition(orientation):
    image, exif, output = Image.new("L", (32, 16)), Image.Exif(), BytesIO()
    image.paste(255, (0, 0, 8, 8))
    exif[ExifTags.Base.Orientation] = orientation
    image.save(output, "JPEG", exif=exif)

    decoded_image = decode_photo(output.getvalue())

    expected_image = ImageOps.exif_transpose(Image.open(output)).convert("RGB")
    assert decoded_image.tobytes() == expected_image.tobytes()


@pytest.mark.filterwarnings("ignore::UserWarning")
def test_damaged_header_is_accepted_or_refused_but_never_crashes():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation], exif[ExifTags.Base.Make] = ROTATED_90_DEGREES, "Camera"
    exif[ExifTags.Base.XResolution] = 72.0
    content = create_image_file((16, 8), exif=exif)

    refused_count = 0
    for index, byte in product(range(content.index(SCAN_MARKER)), [0, 2, 7, 255]):
        try:
            encode_photo_sizes(content[:index] + bytes([byte]) + content[index + 1 :])
        except InvalidPhotoError:
            refused_count += 1

    assert refused_count > 0


def test_photo_one_pixel_high_keeps_its_height():
    assert open_encoded(create_image_file((8000, 1))).size == (1600, 1)


def test_progressive_photo_is_accepted():
    assert open_encoded(create_image_file(progressive=True)).size == (200, 100)


def test_photo_with_hundreds_of_scans_is_refused():
    content = create_image_file(progressive=True).removesuffix(END_MARKER)
    last_scan = content[content.rindex(SCAN_MARKER) :]

    with pytest.raises(InvalidPhotoError, match="100 JPEG scans"):
        encode_photo_sizes(content + last_scan * 200 + END_MARKER)


def test_photo_with_thousands_of_segments_is_refused():
    content = create_image_file().replace(START_MARKER, START_MARKER + EMPTY_SEGMENT * 20_000)

    with pytest.raises(InvalidPhotoError, match="too many JPEG segments"):
        encode_photo_sizes(content)


def test_photo_over_50_megapixels_is_refused():
    with pytest.raises(PhotoTooLargeError, match="50000000 pixels"):
        encode_photo_sizes(create_image_file((10_000, 5001)))
