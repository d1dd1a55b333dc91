from enum import StrEnum
from uuid import UUID

from wareboard.schemas.base import Schema


class SocketAuth(Schema):
    """The `auth` payload of a Socket.IO connection."""

    token: str


class PostEventName(StrEnum):
    """The Socket.IO events. Each carries a PostEvent."""

    CREATED = "post.created"
    CHANGED = "post.changed"
    REMOVED = "post.removed"


class PostEvent(Schema):
    post_id: UUID
    author_id: UUID
