from enum import StrEnum, auto
from uuid import UUID

from apiflask.fields import UploadFile

from wareboard.schemas.base import Schema


class MediaSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


class MediaQuery(Schema):
    size: MediaSize = MediaSize.FULL


class MediaUpload(Schema):
    file: UploadFile


class UploadedMedia(Schema):
    remote_key: UUID
    width: int
    height: int
