"""Validation and re-encoding of rating photos."""

from contextlib import suppress
from io import BytesIO
from itertools import product

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageOps

from maqadi.ratings.errors import PhotoInvalidError, PhotoTooLargeError, PhotoTooManyPixelsError
from maqadi.ratings.photos import MAX_PHOTO_BYTES, encode_photo
from tests.ratings.factories import build_image_file

EXIF_HEADER_LENGTH = 14


def open_encoded_photo(upload):
    return Image.open(BytesIO(encode_photo(upload).full_size))


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((3200, 2400), (1600, 1200)), ((1000, 4000), (400, 1600)), ((640, 480), (640, 480))],
)
def test_longest_edge_is_at_most_1600_pixels(size, expected_size):
    assert open_encoded_photo(build_image_file(size)).size == expected_size


@pytest.mark.parametrize(
    ("image_format", "mode"), [("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGB"), ("JPEG", "CMYK")]
)
def test_accepted_format_becomes_an_rgb_jpeg(image_format, mode):
    photo = open_encoded_photo(build_image_file(image_format=image_format, mode=mode))

    assert (photo.format, photo.mode) == ("JPEG", "RGB")


def test_transparent_area_becomes_white():
    photo = open_encoded_photo(build_image_file(image_format="PNG", mode="RGBA"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


def build_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.XResolution] = 72.0
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    return exif.tobytes()


def find_brightest_corner(image):
    corners = product((0, image.width - 1), (0, image.height - 1))
    return max(corners, key=image.getpixel)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_orientation_is_applied(orientation):
    image, upload = Image.new("RGB", (64, 48)), BytesIO()
    image.paste("white", (0, 0, 16, 16))
    image.save(upload, "JPEG", exif=build_exif(orientation))
    expected_image = ImageOps.exif_transpose(Image.open(upload))
    upload.seek(0)

    photo = open_encoded_photo(upload)

    assert photo.size == expected_image.size
    assert find_brightest_corner(photo) == find_brightest_corner(expected_image)


def test_mistyped_exif_tag_does_not_prevent_the_orientation():
    # The tag id of XResolution, whose value is a fraction, becomes that of an integer tag.
    exif = build_exif(6).replace(b"\x01\x1a", b"\x01\x07")

    assert open_encoded_photo(build_image_file((64, 48), exif=exif)).size == (48, 64)


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@given(index=st.integers(EXIF_HEADER_LENGTH, len(build_exif(6)) - 1), value=st.integers(0, 12))
def test_corrupt_exif_gives_a_photo_or_photo_invalid(image_format, index, value):
    exif = bytearray(build_exif(6))
    exif[index] = value

    with suppress(PhotoInvalidError):
        photo = open_encoded_photo(build_image_file(image_format=image_format, exif=bytes(exif)))
        assert sorted(photo.size) == [48, 64]


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.Base.Model] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"private"}

    photo = encode_photo(build_image_file(exif=exif, comment="private", xmp=b"private"))

    assert b"private" not in photo.full_size + photo.thumbnail
    assert b"Exif" not in photo.full_size + photo.thumbnail


def test_file_over_5_megabytes_is_refused():
    content = build_image_file().read().ljust(MAX_PHOTO_BYTES + 1, b"\0")

    with pytest.raises(PhotoTooLargeError):
        encode_photo(BytesIO(content))


@pytest.mark.parametrize("edge_pixels", [6_000, 14_000])
def test_small_file_with_too_many_pixels_is_refused(edge_pixels):
    with pytest.raises(PhotoTooManyPixelsError):
        encode_photo(build_image_file((edge_pixels, edge_pixels), "PNG", mode="1"))


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"%PDF-1.7",
        build_image_file(image_format="GIF").read(),
        build_image_file().read()[:-30],
    ],
    ids=["empty", "pdf", "gif", "truncated"],
)
def test_other_content_is_refused(content):
    with pytest.raises(PhotoInvalidError):
        encode_photo(BytesIO(content))


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    changes=st.lists(st.tuples(st.integers(0, 700), st.integers(0, 255)), max_size=4),
)
def test_corrupted_file_gives_a_jpeg_or_a_photo_error(image_format, changes):
    content = bytearray(build_image_file(image_format=image_format).read())
    for index, value in changes:
        content[index % len(content)] = value

    try:
        photo = open_encoded_photo(BytesIO(content))
    except (PhotoInvalidError, PhotoTooManyPixelsError):
        return
    assert photo.format == "JPEG"
