from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, select

from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.models import Media, PendingFileDeletion
from wareboard.schemas.errors import ErrorCode


def claim_uploads(keys: Sequence[UUID], owner_id: UUID) -> list[Media]:
    """Marks unattached uploads of `owner_id` as attached. Returns them in the order of `keys`."""
    rows = db.session.scalars(
        select(Media).where(Media.key.in_(keys)).order_by(Media.key).with_for_update()
    )
    media_by_key = {media.key: media for media in rows}
    for key in keys:
        media = media_by_key.get(key)
        if media is None:
            raise ApiError(ErrorCode.MEDIA_EXPIRED, f"media {key} has expired or never existed")
        if media.owner_id != owner_id:
            raise ApiError(ErrorCode.FORBIDDEN, f"media {key} belongs to another account")
        if media.expires_at is None:
            raise ApiError(ErrorCode.MEDIA_IN_USE, f"media {key} is already attached")
        media.expires_at = None
    return [media_by_key[key] for key in keys]


def delete_media(condition: ColumnElement[bool]) -> None:
    """Deletes the media rows that match `condition` and records their files for deletion."""
    deleted_media = delete(Media).where(condition).returning(Media.key).cte()
    db.session.execute(
        insert(PendingFileDeletion).from_select(["media_key"], select(deleted_media.c.key))
    )
