"""Validation and re-encoding of an uploaded rating photo."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image

from maqadi.ratings.errors import PhotoInvalidError, PhotoTooLargeError, PhotoTooManyPixelsError

MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PHOTO_PIXEL_COUNT = 25_000_000
PHOTO_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 320
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 85
# `ImageOps.exif_transpose` also rewrites the EXIF block, which raises for any mistyped tag.
ORIENTATION_TRANSPOSES = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class EncodedPhoto:
    """Upright JPEG data without metadata."""

    full_size: bytes
    thumbnail: bytes


def encode_photo(upload: IO[bytes]) -> EncodedPhoto:
    """Decode `upload` by its content, ignoring its name and media type, and encode it as JPEG."""
    content = upload.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"photo exceeds {MAX_PHOTO_BYTES} bytes.", field="photo")
    image = _decode_image(content)
    full_size = _encode_jpeg(image)
    image.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedPhoto(full_size=full_size, thumbnail=_encode_jpeg(image))


def _decode_image(content: bytes) -> Image.Image:
    """Return an upright RGB image of at most PHOTO_EDGE_PIXELS that holds only pixel data."""
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as source:
            # `open` reads only the header, so this check precedes any pixel allocation.
            if source.width * source.height > MAX_PHOTO_PIXEL_COUNT:
                raise Image.DecompressionBombError
            # A large JPEG decodes at a fraction of its size, which saves most of the memory.
            source.draft("RGB", (PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS))
            image = source.convert("RGBA")
            orientation = source.getexif().get(ExifTags.Base.Orientation, 1)
    except Image.DecompressionBombError as error:
        raise PhotoTooManyPixelsError(
            f"photo exceeds {MAX_PHOTO_PIXEL_COUNT} pixels.", field="photo"
        ) from error
    except (IndexError, OSError, SyntaxError, ValueError) as error:
        raise PhotoInvalidError(
            f"photo is not a complete image in one of {ACCEPTED_FORMATS}.", field="photo"
        ) from error
    image.thumbnail((PHOTO_EDGE_PIXELS, PHOTO_EDGE_PIXELS))
    if orientation in ORIENTATION_TRANSPOSES:
        image = image.transpose(ORIENTATION_TRANSPOSES[orientation])
    # A new canvas inherits no EXIF, XMP or comment, and makes transparent areas white.
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(image, mask=image)
    return canvas


def _encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
