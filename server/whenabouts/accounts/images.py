"""Turns an uploaded photo into a small, upright JPEG without metadata."""

import threading
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from whenabouts.core.errors import InvalidInputError

PHOTO_SIZE = (512, 512)
JPEG_QUALITY = 85
ACCEPTED_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "AVIF")

# A decoded 50-megapixel image takes 200 MB, so a process holds one at a time.
_decoding_lock = threading.Lock()

register_heif_opener()


class UnreadablePhotoError(InvalidInputError):
    code = "unreadable_photo"
    user_message = "We couldn’t read that photo. Pick a JPEG, PNG, HEIC or WebP image."
    field = "photo"


class PhotoResolutionError(InvalidInputError):
    code = "photo_resolution_exceeded"
    field = "photo"

    def __init__(self, max_pixels: int) -> None:
        super().__init__(
            f"the image exceeds max_pixels={max_pixels}",
            user_message=f"Photos can be up to {max_pixels / 10**6:g} megapixels.",
        )


def _decode_square(file: BinaryIO, max_pixels: int) -> Image.Image:
    with Image.open(file, formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > max_pixels:
            raise PhotoResolutionError(max_pixels)
        # Lets the JPEG decoder skip the detail that resizing would discard.
        image.draft(None, PHOTO_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        # An RGB image is by far the largest usual input, so it is not copied before it shrinks.
        color_image = image if image.mode == "RGB" else image.convert("RGBA")
        return ImageOps.fit(color_image, PHOTO_SIZE).convert("RGBA")


def convert_photo(file: BinaryIO, *, max_pixels: int) -> bytes:
    try:
        with _decoding_lock:
            square = _decode_square(file, max_pixels)
    except Image.DecompressionBombError:
        raise PhotoResolutionError(max_pixels) from None
    except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
        # The decoders share no exception type for a damaged file.
        raise UnreadablePhotoError(f"error_type={type(error).__name__}") from None
    # A new image inherits no metadata, and gives transparent areas a background.
    photo = Image.new("RGB", PHOTO_SIZE, "white")
    photo.paste(square, mask=square)
    output = BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
