"""Decodes an upload and re-encodes it as JPEG, with no metadata except its color profile."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps, UnidentifiedImageError

from wareboard.errors import ApiError
from wareboard.schemas.errors import ErrorCode
from wareboard.schemas.media import MediaSize

# Pillow's JPEG plugin also opens MPO, the multi-picture JPEG that some phones write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
# The limit of JPEG. Resizing allocates about 30 bytes per row and column of the source.
MAX_EDGE_PX = 65_535
FULL_EDGE_PX = 2048
THUMBNAIL_EDGE_PX = 512
JPEG_QUALITY = 85


@dataclass(frozen=True)
class EncodedImage:
    width: int
    height: int
    jpeg_by_size: dict[MediaSize, bytes]


def reencode_image(stream: IO[bytes]) -> EncodedImage:
    source = decode_image(stream)
    icc_profile = source.info.get("icc_profile")
    full = convert_to_jpeg_mode(source).resize(get_bounded_size(source, FULL_EDGE_PX))
    thumbnail = full.resize(get_bounded_size(full, THUMBNAIL_EDGE_PX), reducing_gap=2)
    jpeg_by_size = {
        MediaSize.FULL: encode_jpeg(full, icc_profile),
        MediaSize.THUMBNAIL: encode_jpeg(thumbnail, icc_profile),
    }
    return EncodedImage(full.width, full.height, jpeg_by_size)


def get_bounded_size(image: Image.Image, max_edge_px: int) -> tuple[int, int]:
    scale = min(1, max_edge_px / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def decode_image(stream: IO[bytes]) -> Image.Image:
    try:
        image = Image.open(stream, formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT or max(image.size) > MAX_EDGE_PX:
            raise Image.DecompressionBombError
        # A large JPEG decodes several times faster at a reduced scale.
        image.draft(None, get_bounded_size(image, FULL_EDGE_PX))
        image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise ApiError(
            ErrorCode.IMAGE_TOO_LARGE,
            f"file exceeds {MAX_PIXEL_COUNT} pixels in total or {MAX_EDGE_PX} on one edge",
        ) from error
    except UnidentifiedImageError as error:
        raise ApiError(ErrorCode.INVALID_IMAGE, "file is not a JPEG, PNG or WebP image") from error
    # Pillow's parsers raise many exception types on malformed data, with no common base class.
    except Exception as error:
        raise ApiError(ErrorCode.INVALID_IMAGE, f"file is truncated or corrupt: {error}") from error
    return image


def convert_to_jpeg_mode(image: Image.Image) -> Image.Image:
    """Keeps the color space (gray, RGB or CMYK), so that the color profile stays valid."""
    if image.mode == "I;16":
        # convert() alone clips 16-bit values instead of scaling them.
        return image.point(lambda value: value / 257).convert("L")
    if image.mode == "CMYK":
        return image
    mode = "L" if image.mode in ("1", "L", "LA") else "RGB"
    if image.has_transparency_data:
        foreground = ensure_mode(image, f"{mode}A")
        background = Image.new(mode, image.size, "white")
        background.paste(foreground, mask=foreground)
        return background
    return ensure_mode(image, mode)


def ensure_mode(image: Image.Image, mode: str) -> Image.Image:
    """Unlike convert(), does not copy an image that already has `mode`."""
    return image if image.mode == mode else image.convert(mode)


def encode_jpeg(image: Image.Image, icc_profile: bytes | None) -> bytes:
    output = BytesIO()
    # Without `comment=None`, save() copies the source's JPEG comment.
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=icc_profile, comment=None)
    return output.getvalue()
