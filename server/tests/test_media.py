from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from tests.support import (
    count_rows,
    encode_image,
    expect_success,
    get_error,
    list_media_files,
    upload_file,
    upload_photo,
)
from wareboard.media.uploads import MAX_FILE_BYTES
from wareboard.models import Media

NOISE_IMAGE = Image.effect_noise((200, 200), 60).convert("RGB")


def upload_and_download(client, content, size="full"):
    key = expect_success(upload_file(client, content))["remoteKey"]
    return Image.open(BytesIO(client.get(f"/media/{key}?size={size}").data))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_upload_is_reencoded_as_jpeg(member, image_format):
    image = upload_and_download(member, encode_image(image_format=image_format))

    assert (image.format, image.size) == ("JPEG", (40, 30))


def test_multi_picture_jpeg_keeps_its_first_picture(member):
    content = encode_image(image_format="MPO", save_all=True, append_images=[NOISE_IMAGE])

    image = upload_and_download(member, content)

    assert (image.format, image.size) == ("JPEG", (40, 30))


@pytest.mark.parametrize(
    ("source_size", "size", "expected_size"),
    [
        ((4400, 2200), "full", (2048, 1024)),
        ((4400, 2200), "thumbnail", (512, 256)),
        ((9000, 1), "full", (2048, 1)),
    ],
)
def test_large_image_is_scaled_down(member, source_size, size, expected_size):
    content = encode_image(Image.new("RGB", source_size))

    assert upload_and_download(member, content, size).size == expected_size


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_orientation_is_applied(member, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    response = upload_file(member, encode_image(image_format=image_format, exif=exif))

    assert (response.json["width"], response.json["height"]) == (30, 40)


def test_metadata_is_dropped(member):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    content = encode_image(exif=exif, comment=b"home address", xmp=b"<x>home address</x>")

    image = upload_and_download(member, content)

    assert [segment_name for segment_name, _data in image.applist] == ["APP0"]


@pytest.mark.parametrize("size", ["full", "thumbnail"])
def test_color_profile_is_kept(member, size):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    image = upload_and_download(member, encode_image(icc_profile=profile), size)

    assert image.info["icc_profile"] == profile


@pytest.mark.parametrize(
    ("mode", "color", "image_format", "expected_gray"),
    [
        ("RGBA", (0, 0, 0, 0), "PNG", 255),
        ("LA", (0, 0), "PNG", 255),
        ("P", (128, 128, 128), "PNG", 128),
        ("I;16", 32896, "PNG", 128),
        ("1", 1, "PNG", 255),
        ("CMYK", (0, 0, 0, 127), "JPEG", 128),
    ],
)
def test_pixel_mode_keeps_its_brightness(member, mode, color, image_format, expected_gray):
    content = encode_image(Image.new(mode, (16, 16), color), image_format)

    image = upload_and_download(member, content)

    assert image.convert("L").getpixel((8, 8)) == pytest.approx(expected_gray, abs=2)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"<svg></svg>", id="SVG"),
        pytest.param(encode_image(image_format="GIF"), id="GIF"),
        pytest.param(encode_image(NOISE_IMAGE, "JPEG")[:3000], id="truncated JPEG"),
        pytest.param(encode_image(NOISE_IMAGE, "PNG")[:3000], id="truncated PNG"),
        pytest.param(encode_image(NOISE_IMAGE, "WEBP")[:3000], id="truncated WebP"),
    ],
)
def test_invalid_image_is_refused_and_not_stored(member, settings, database, content):
    response = upload_file(member, content)

    assert get_error(response) == (422, "invalid_image")
    assert (count_rows(database, Media), list_media_files(settings)) == (0, [])


@pytest.mark.parametrize("size", [(10_000, 5001), (14_000, 14_000), (65_536, 1), (1, 65_536)])
def test_image_over_the_pixel_limits_is_refused(member, size):
    content = encode_image(Image.new("1", size), "PNG")

    assert get_error(upload_file(member, content)) == (422, "image_too_large")


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 201), (1, 413), (100_000, 413)])
def test_file_size_limit_is_fifteen_megabytes(member, excess_bytes, expected_status):
    content = encode_image().ljust(MAX_FILE_BYTES + excess_bytes, b"\0")

    assert upload_file(member, content).status_code == expected_status


def test_upload_without_a_file_names_the_field(member):
    assert list(member.post("/media", data={"other": "value"}).json["fields"]) == ["file"]


def test_download_is_excluded_from_shared_caches(member):
    assert member.get(f"/media/{upload_photo(member)}").cache_control.private


def test_upload_recreates_a_deleted_media_directory(member, settings):
    settings.media_directory.rmdir()

    assert upload_file(member, encode_image()).status_code == 201


def test_missing_file_is_not_found(member, settings):
    key = upload_photo(member)
    for path in list_media_files(settings):
        path.unlink()

    assert get_error(member.get(f"/media/{key}")) == (404, "not_found")
