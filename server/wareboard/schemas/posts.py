from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from wareboard.models import Stage
from wareboard.schemas.accounts import Profile
from wareboard.schemas.base import NO_NUL, IdempotencyKeyText, Page, PageQuery, Schema

ShortText = Annotated[str, Field(max_length=300), NO_NUL]
StageFilter = Stage | Literal["in_progress"]


class Atmosphere(StrEnum):
    OXIDATION = auto()
    REDUCTION = auto()
    OTHER = auto()


class LayerType(StrEnum):
    GLAZE = auto()
    UNDERGLAZE = auto()
    SLIP = auto()
    ENGOBE = auto()
    OXIDE = auto()
    WAX = auto()
    OTHER = auto()


class LayerMethod(StrEnum):
    DIPPED = auto()
    BRUSHED = auto()
    SPRAYED = auto()
    POURED = auto()
    SPONGED = auto()
    TRAILED = auto()
    OTHER = auto()


class ProcessLayer(Schema):
    material: ShortText | None
    type: LayerType | None
    method: LayerMethod | None
    coats: Annotated[int, Field(ge=1, le=20)] | None
    location: ShortText | None


class ProcessDetails(Schema):
    """How a piece was made."""

    clay_body: ShortText | None
    cone: Annotated[str, Field(max_length=10), NO_NUL] | None
    atmosphere: Atmosphere | None
    layers: list[ProcessLayer] = Field(max_length=50, description="The first touches the clay.")


class Photo(Schema):
    key: UUID
    width: int
    height: int


class PostSchema(Schema):
    id: UUID
    author: Profile
    piece_title: str = Field(description="Empty for an untitled piece.")
    stage: Stage
    caption: str
    photos: list[Photo]
    process: ProcessDetails | None
    like_count: int
    comment_count: int
    liked: bool
    saved: bool
    hidden: bool = Field(description="True if a moderator hid the post from other members.")
    created_at: datetime


class PostPage(Page):
    items: list[PostSchema]


class NewPost(Schema):
    idempotency_key: IdempotencyKeyText
    piece_title: ShortText
    stage: Stage
    caption: Annotated[str, Field(max_length=2000), NO_NUL]
    media_keys: list[UUID] = Field(min_length=1, max_length=10)
    process: ProcessDetails | None = None

    @field_validator("media_keys")
    @classmethod
    def reject_duplicate_keys(cls, media_keys: list[UUID]) -> list[UUID]:
        if len(set(media_keys)) < len(media_keys):
            raise ValueError("must not contain duplicate keys")
        return media_keys


class PostQuery(PageQuery):
    saved: bool = Field(default=False, description="Only the caller's saves, latest save first.")
    author_id: UUID | None = None
    stage: StageFilter | None = Field(
        default=None, description="`in_progress` selects every stage except `finished`."
    )
    search: ShortText | None = Field(
        default=None, description="Words that must all occur in the title, caption or process."
    )


class LikeState(Schema):
    liked: bool
    like_count: int
