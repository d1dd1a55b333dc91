import os
from datetime import timedelta
from threading import Lock
from typing import IO
from uuid import UUID, uuid4

import gevent
from gevent.util import wrap_errors
from sqlalchemy import func

from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.media.images import EncodedImage, reencode_image
from wareboard.media_files import write_media_files
from wareboard.models import Account, Media, PendingFileDeletion
from wareboard.schemas.errors import ErrorCode

MAX_FILE_BYTES = 15 * 1024 * 1024
UNATTACHED_LIFETIME = timedelta(days=7)
INCOMPLETE_UPLOAD_LIFETIME = timedelta(hours=1)

# Bounds the memory of a process: decoding a 50-megapixel image takes up to 600 MB.
decoder_lock = Lock()


def store_upload(stream: IO[bytes], owner_id: UUID) -> Media:
    """Writes the re-encoded image in `stream` to disk and commits its unattached media row."""
    if stream.seek(0, os.SEEK_END) > MAX_FILE_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"file exceeds {MAX_FILE_BYTES} bytes")
    image = reencode_in_thread(stream)

    # If the media row never commits, this row has the orphaned files deleted.
    key = uuid4()
    deletion = PendingFileDeletion(
        media_key=key, delete_after=func.now() + INCOMPLETE_UPLOAD_LIFETIME
    )
    db.session.add(deletion)
    db.session.commit()

    write_media_files(key, image.jpeg_by_size)

    if not db.session.get(Account, owner_id, with_for_update={"read": True, "key_share": True}):
        raise ApiError(ErrorCode.UNAUTHORIZED, "the account was deleted during the upload")
    media = Media(
        key=key,
        owner_id=owner_id,
        width=image.width,
        height=image.height,
        expires_at=func.now() + UNATTACHED_LIFETIME,
    )
    db.session.add(media)
    db.session.delete(deletion)
    db.session.commit()
    return media


def reencode_in_thread(stream: IO[bytes]) -> EncodedImage:
    """Uses a native thread, because image work would block gevent's event loop."""
    with decoder_lock:
        # wrap_errors returns the ApiError. gevent would log a raised one as a crash.
        result: EncodedImage | ApiError = gevent.get_hub().threadpool.apply(
            wrap_errors((ApiError,), reencode_image), (stream,)
        )
    if isinstance(result, ApiError):
        raise result
    return result
