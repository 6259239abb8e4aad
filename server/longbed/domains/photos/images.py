from io import BytesIO

from PIL import Image, ImageOps

from longbed.core.errors import InvalidRequestError, PayloadTooLargeError

MAX_PHOTO_BYTES = 1024 * 1024
MAX_PHOTO_SIDE_PX = 1600
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
JPEG_QUALITY = 80


class InvalidPhotoError(InvalidRequestError):
    code = "invalid_photo"


class PhotoTooLargeError(PayloadTooLargeError):
    code = "photo_too_large"


def reencode_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG without metadata. The limits are checked before any pixel is decoded."""
    if len(content) > MAX_PHOTO_BYTES:
        raise PhotoTooLargeError(f"file exceeds max_bytes={MAX_PHOTO_BYTES}")
    try:
        with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
            if max(image.size) > MAX_PHOTO_SIDE_PX:
                raise PhotoTooLargeError(f"size={image.width}x{image.height} exceeds max_side_px={MAX_PHOTO_SIDE_PX}")
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except PhotoTooLargeError:
        raise
    except Image.DecompressionBombError:
        raise PhotoTooLargeError(f"the image exceeds max_side_px={MAX_PHOTO_SIDE_PX}") from None
    except Exception:
        # Pillow has no one error type: damaged EXIF data alone raises IndexError, TypeError or struct.error.
        raise InvalidPhotoError(f"file is not a complete image in one of formats={ACCEPTED_FORMATS}") from None
    # Pillow copies a JPEG comment from `info` when it saves.
    upright_image.info.clear()
    output = BytesIO()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
