from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from wareboard.schemas.base import NO_NUL, Page, Schema
from wareboard.schemas.comments import CommentSchema
from wareboard.schemas.posts import PostSchema


class NewReport(Schema):
    reason: Annotated[str, Field(min_length=1, max_length=500), NO_NUL]


class ReasonCount(Schema):
    reason: str
    count: int


class ModerationItem(Schema):
    """A post or a comment, with all of its open reports."""

    id: UUID = Field(description="The `reportId` to hide, dismiss or suspend with.")
    post: PostSchema = Field(description="The reported post, or the post of the reported comment.")
    comment: CommentSchema | None = Field(description="Null if the post itself was reported.")
    reasons: list[ReasonCount] = Field(description="Most frequent first.")
    reported_at: datetime = Field(description="The time of the oldest open report.")


class ModerationPage(Page):
    items: list[ModerationItem]
