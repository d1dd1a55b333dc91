from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wareboard.models.base import AccountId, Base, CurrentTimestamp, PostId, UuidPrimaryKey


class Media(Base):
    """An uploaded image: unattached, a photo of one post, or its owner's avatar."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "expires_at", postgresql_where=text("expires_at IS NOT NULL")),)

    key: Mapped[UuidPrimaryKey]
    owner_id: Mapped[AccountId] = mapped_column(index=True)
    post_id: Mapped[PostId | None] = mapped_column(index=True)
    photo_index: Mapped[int | None]
    width: Mapped[int]
    height: Mapped[int]
    # NULL once attached.
    expires_at: Mapped[datetime | None]


class PendingFileDeletion(Base):
    __tablename__ = "pending_file_deletions"

    media_key: Mapped[UUID] = mapped_column(primary_key=True)
    delete_after: Mapped[CurrentTimestamp] = mapped_column(index=True)
