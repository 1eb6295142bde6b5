"""Checks an upload's bytes. These functions block, so callers run them in a thread."""

import io
import os
from dataclasses import dataclass
from typing import BinaryIO

from PIL import Image, ImageOps, JpegImagePlugin

from holdall.errors import ApiError, ErrorCode
from holdall.sync.record_schemas import MAX_FILE_BYTES

JPEG = "image/jpeg"
PDF = "application/pdf"

MAX_PIXEL_COUNT = 25_000_000
THUMBNAIL_SIZE = (512, 512)
THUMBNAIL_QUALITY = 80
# PDF readers look for the header this far into a file.
PDF_HEADER_WINDOW_BYTES = 1024


@dataclass(frozen=True)
class Content:
    mime: str
    size_bytes: int
    thumbnail: bytes | None


def inspect_content(file: BinaryIO) -> Content:
    """Measure `file` and detect its type from its bytes. The file is left at its start."""
    size_bytes = file.seek(0, os.SEEK_END)
    if size_bytes > MAX_FILE_BYTES:
        raise ApiError(ErrorCode.TOO_LARGE, f"file must have at most {MAX_FILE_BYTES} bytes.")

    file.seek(0)
    header = file.read(PDF_HEADER_WINDOW_BYTES)
    file.seek(0)
    if header.startswith(b"\xff\xd8\xff"):
        thumbnail = _create_thumbnail(file)
        file.seek(0)
        return Content(JPEG, size_bytes, thumbnail)
    if b"%PDF-" in header:
        return Content(PDF, size_bytes, None)
    raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, "file must be a JPEG or a PDF.")


def _create_thumbnail(file: BinaryIO) -> bytes:
    try:
        image = JpegImagePlugin.JpegImageFile(file)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail(THUMBNAIL_SIZE, Image.Resampling.LANCZOS)
        output = io.BytesIO()
        upright = ImageOps.exif_transpose(image).convert("RGB")
        upright.save(output, "JPEG", quality=THUMBNAIL_QUALITY, comment=b"")
    except Image.DecompressionBombError:
        message = f"An image must have at most {MAX_PIXEL_COUNT} pixels."
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, message) from None
    except (OSError, SyntaxError, ValueError):
        raise ApiError(ErrorCode.UNSUPPORTED_MEDIA, "The JPEG is damaged or truncated.") from None
    return output.getvalue()
