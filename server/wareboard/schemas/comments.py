from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wareboard.schemas.accounts import Profile
from wareboard.schemas.base import NO_NUL, IdempotencyKeyText, Page, Schema


class CommentSchema(Schema):
    id: UUID
    post_id: UUID
    author: Profile
    body: str
    hidden: bool = Field(description="True if a moderator hid the comment from other members.")
    created_at: datetime


class CommentPage(Page):
    items: list[CommentSchema]


class NewComment(Schema):
    body: Annotated[str, Field(min_length=1, max_length=1000), NO_NUL]
    idempotency_key: IdempotencyKeyText | None = Field(
        default=None, description="Unique among the caller's comments on the post."
    )
