"""Image files in MEDIA_DIRECTORY."""

import os
from collections.abc import Mapping
from pathlib import Path
from uuid import UUID

from wareboard.schemas.media import MediaSize
from wareboard.settings import get_settings


def get_media_path(key: UUID, size: MediaSize) -> Path:
    # 256 subdirectories keep each directory listing small.
    return get_settings().media_directory.absolute() / key.hex[:2] / f"{key}-{size}.jpg"


def write_media_files(key: UUID, jpeg_by_size: Mapping[MediaSize, bytes]) -> None:
    for size, jpeg in jpeg_by_size.items():
        path = get_media_path(key, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(jpeg)
            file.flush()
            # The file must be durable before the row that refers to it commits.
            os.fsync(file.fileno())


def delete_media_files(key: UUID) -> None:
    for size in MediaSize:
        get_media_path(key, size).unlink(missing_ok=True)
