from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from wareboard.models.base import (
    AccountId,
    Base,
    Counter,
    CurrentTimestamp,
    Flag,
    PostId,
    SequenceNumber,
    UuidPrimaryKey,
)


class Stage(StrEnum):
    FORMED = auto()
    TRIMMED = auto()
    BISQUE = auto()
    GLAZED = auto()
    FINISHED = auto()


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (
        Index(None, "author_id", "sequence_number"),
        Index(None, "stage", "sequence_number"),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[SequenceNumber] = mapped_column(unique=True)
    author_id: Mapped[AccountId]
    piece_title: Mapped[str]
    stage: Mapped[Stage]
    caption: Mapped[str]
    process: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    like_count: Mapped[Counter]
    hidden: Mapped[Flag]
    created_at: Mapped[CurrentTimestamp]


class IdempotencyKey(Base):
    """Outlives its post, so that a repeated request cannot recreate a deleted post."""

    __tablename__ = "idempotency_keys"

    author_id: Mapped[AccountId] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    post_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("posts.id", ondelete="SET NULL"), index=True
    )


class Like(Base):
    __tablename__ = "likes"

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    post_id: Mapped[PostId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CurrentTimestamp]


class Save(Base):
    __tablename__ = "saves"
    __table_args__ = (Index(None, "account_id", "sequence_number"),)

    account_id: Mapped[AccountId] = mapped_column(primary_key=True)
    post_id: Mapped[PostId] = mapped_column(primary_key=True, index=True)
    sequence_number: Mapped[SequenceNumber]
    created_at: Mapped[CurrentTimestamp]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (
        UniqueConstraint("author_id", "post_id", "idempotency_key"),
        # The included columns let an index-only scan count a post's visible comments.
        Index(None, "post_id", "sequence_number", postgresql_include=["author_id", "hidden"]),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[SequenceNumber]
    post_id: Mapped[PostId]
    author_id: Mapped[AccountId]
    idempotency_key: Mapped[str | None]
    body: Mapped[str]
    hidden: Mapped[Flag]
    created_at: Mapped[CurrentTimestamp]
