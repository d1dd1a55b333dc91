from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from wareboard.models.base import Base, CurrentTimestamp, PostId, SequenceNumber, UuidPrimaryKey


class ReportStatus(StrEnum):
    OPEN = auto()
    HIDDEN = auto()
    DISMISSED = auto()


class Report(Base):
    """A report of a post or, if `comment_id` is set, of one comment on that post."""

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "comment_id"),
        Index(
            None, "reporter_id", "post_id", unique=True, postgresql_where=text("comment_id IS NULL")
        ),
        Index(None, "status", "sequence_number"),
    )

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[SequenceNumber]
    post_id: Mapped[PostId] = mapped_column(index=True)
    comment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("comments.id", ondelete="CASCADE"), index=True
    )
    # The reported item still needs a review after the reporter deletes their account.
    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("accounts.id", ondelete="SET NULL"))
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(server_default=ReportStatus.OPEN.value)
    created_at: Mapped[CurrentTimestamp]
