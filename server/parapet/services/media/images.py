"""Validates and scales photos."""

import struct
from contextlib import closing
from dataclasses import dataclass
from functools import lru_cache
from io import BytesIO
from pathlib import Path
from threading import BoundedSemaphore

from PIL import ExifTags, Image, ImageCms

from parapet.errors import ApiError
from parapet.services.media.decoder_memory import read_webp_pixel_count, require_decoder_memory
from parapet.services.media.jpeg import read_jpeg_layout

MAX_MEGAPIXELS = 120
MAX_PIXEL_COUNT = MAX_MEGAPIXELS * 1_000_000
TRIAL_SIDE_PX = 64  # An upload is scaled to this size to prove that it can be decoded.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF")
TRANSPOSITION_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
SIDEWAYS_ORIENTATIONS = (5, 6, 7, 8)
# What Pillow's plugins raise for damaged data.
DECODING_ERRORS = (OSError, SyntaxError, ValueError, RuntimeError, EOFError, struct.error)

# Pillow warns above this value and raises only above twice this value.
Image.MAX_IMAGE_PIXELS = MAX_PIXEL_COUNT

# Only a single-scan JPEG is decoded row by row. Any other image takes 3 bytes a pixel or more.
_full_decode_slots = BoundedSemaphore(1)
_reduced_decode_slots = BoundedSemaphore(8)


@dataclass(frozen=True)
class ImageDetails:
    content_type: str
    width: int  # Once upright.
    height: int


def inspect_uploaded_image(path: Path) -> ImageDetails:
    """Measure an untrusted file, or raise an ApiError that says why it is not acceptable."""
    try:
        _, details = _decode_image(path, TRIAL_SIDE_PX, should_skip_scan_data=True)
    except Image.DecompressionBombError as error:
        message = f"file must be at most {MAX_MEGAPIXELS} megapixels"
        raise ApiError("payload_too_large", message) from error
    except Image.UnidentifiedImageError as error:
        message = "file must be a JPEG, PNG, WebP or AVIF image"
        raise ApiError("unsupported_media", message) from error
    except DECODING_ERRORS as error:
        if getattr(error, "errno", None):  # The disk failed, not the decoder.
            raise
        raise ApiError("unsupported_media", "file is a truncated or damaged image") from error
    return details


def open_upright_image(path: Path, max_side_px: int) -> Image.Image:
    """Return the image at path upright, in sRGB, and with no side longer than max_side_px."""
    image, _ = _decode_image(path, max_side_px)
    return image


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, optimize=True)
    return output.getvalue()


def _decode_image(
    path: Path, max_side_px: int, should_skip_scan_data: bool = False
) -> tuple[Image.Image, ImageDetails]:
    layout = read_jpeg_layout(path)
    header = layout.stripped_content
    pixel_count = read_webp_pixel_count(path)
    _validate_pixel_count(pixel_count)
    with _reduced_decode_slots if header else _full_decode_slots:
        try:
            file = BytesIO(header) if header and should_skip_scan_data else path
            with closing(Image.open(file, formats=ACCEPTED_FORMATS)) as source:
                width, height = source.size
                pixel_count = width * height
                _validate_pixel_count(pixel_count)
                is_jpeg = source.format in ("JPEG", "MPO")
                content_type = "image/jpeg" if is_jpeg else Image.MIME[str(source.format)]
                image = _scale_image(source, max_side_px, layout.is_scalable)
                image = _convert_to_srgb(image, source.info.get("icc_profile"))
                orientation = _read_orientation(source)
        except DECODING_ERRORS:
            if not header:
                require_decoder_memory(pixel_count)
            raise

    if orientation in TRANSPOSITION_BY_ORIENTATION:
        image = image.transpose(TRANSPOSITION_BY_ORIENTATION[orientation])
    if orientation in SIDEWAYS_ORIENTATIONS:
        width, height = height, width
    image.info.clear()
    return image, ImageDetails(content_type, width, height)


def _validate_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError


def _scale_image(source: Image.Image, max_side_px: int, is_scalable: bool) -> Image.Image:
    scale = min(1, max_side_px / max(source.size))
    size = (max(1, round(source.width * scale)), max(1, round(source.height * scale)))
    if is_scalable:
        source.draft(None, size)
    if source.mode == "I;16":
        source = source.point(lambda value: value / 256).convert("L")
    elif source.mode in ("1", "P", "LA"):
        source = source.convert("RGBA")
    return source.resize(size, Image.Resampling.BICUBIC, reducing_gap=2)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if image.mode == "RGBA":
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image).convert("RGB")
    transform = _get_srgb_transform(icc_profile, image.mode) if icc_profile else None
    return transform.apply(image) if transform else image.convert("RGB")


@lru_cache(maxsize=8)
def _get_srgb_transform(icc_profile: bytes, mode: str) -> ImageCms.ImageCmsTransform | None:
    try:
        return ImageCms.buildTransform(
            BytesIO(icc_profile),
            ImageCms.createProfile("sRGB"),
            mode,
            "RGB",
            flags=ImageCms.Flags.NOCACHE,
        )
    except ImageCms.PyCMSError:
        return None  # A damaged profile is no reason to refuse the photo.


def _read_orientation(source: Image.Image) -> int:
    try:
        return source.getexif().get(ExifTags.Base.Orientation, 1)
    except DECODING_ERRORS:
        return 1  # Damaged EXIF is no reason to refuse the photo.
