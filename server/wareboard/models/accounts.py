from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from wareboard.models.base import (
    AccountId,
    Base,
    Counter,
    CurrentTimestamp,
    Flag,
    SequenceNumber,
    UuidPrimaryKey,
)


class Account(Base):
    __tablename__ = "accounts"
    __table_args__ = (Index("ix_accounts_suspended", "id", postgresql_where=text("is_suspended")),)

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    avatar_key: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.key", ondelete="SET NULL", use_alter=True), index=True
    )
    has_accepted_guidelines: Mapped[Flag]
    is_moderator: Mapped[Flag]
    is_suspended: Mapped[Flag]
    created_at: Mapped[CurrentTimestamp]


class AuthSession(Base):
    """The row that a token refers to. Deleting it revokes the token."""

    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[AccountId] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    """The latest code request of an address. The mail job sets `code_hash` and `expires_at`."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    requested_at: Mapped[CurrentTimestamp]
    # The earliest time of the next delivery attempt. NULL once delivery has ended.
    send_after: Mapped[datetime | None] = mapped_column(index=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime | None]
    attempt_count: Mapped[Counter]


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[AccountId] = mapped_column(primary_key=True)
    blocked_id: Mapped[AccountId] = mapped_column(primary_key=True, index=True)
    sequence_number: Mapped[SequenceNumber]
