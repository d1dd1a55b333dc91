"""The declarative base and the column types that several tables use."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, Identity, MetaData, Text, false, func
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

UuidPrimaryKey = Annotated[
    UUID, mapped_column(primary_key=True, server_default=func.gen_random_uuid())
]
AccountId = Annotated[UUID, mapped_column(ForeignKey("accounts.id", ondelete="CASCADE"))]
PostId = Annotated[UUID, mapped_column(ForeignKey("posts.id", ondelete="CASCADE"))]
CurrentTimestamp = Annotated[datetime, mapped_column(server_default=func.now())]
Flag = Annotated[bool, mapped_column(server_default=false())]
Counter = Annotated[int, mapped_column(server_default="0")]
# The unique, immutable sort key of keyset pagination.
SequenceNumber = Annotated[int, mapped_column(BigInteger, Identity())]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    registry = registry(
        metadata=metadata,
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, values_callable=lambda enum: [member.value for member in enum]),
        },
    )
