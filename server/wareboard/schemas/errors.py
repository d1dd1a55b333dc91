from enum import StrEnum, auto

from pydantic import Field

from wareboard.schemas.base import Schema


class ErrorCode(StrEnum):
    MALFORMED_REQUEST = auto()
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    ACCOUNT_SUSPENDED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    MEDIA_IN_USE = auto()
    AUTHOR_IS_MODERATOR = auto()
    POST_DELETED = auto()
    PAYLOAD_TOO_LARGE = auto()
    VALIDATION_FAILED = auto()
    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
    MEDIA_EXPIRED = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


class ErrorBody(Schema):
    code: ErrorCode
    message: str = Field(description="Names the cause for developers. Not text for users.")
    fields: dict[str, list[str]] = Field(
        description="Messages by field path if request validation failed, otherwise empty."
    )
