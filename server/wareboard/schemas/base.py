from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        str_strip_whitespace=True,
    )


def reject_nul(value: str) -> str:
    if "\0" in value:
        raise ValueError("must not contain a NUL character")
    return value


# PostgreSQL cannot store NUL in text or JSONB.
NO_NUL = AfterValidator(reject_nul)

IdempotencyKeyText = Annotated[str, Field(min_length=1, max_length=100), NO_NUL]


class PageQuery(Schema):
    cursor: Annotated[str, Field(pattern=r"^[0-9]{0,18}$")] | None = Field(
        default=None, description="`nextCursor` of the previous page."
    )
    limit: int = Field(default=20, ge=1, le=50)


class Page(Schema):
    next_cursor: str | None = Field(description="Null on the last page.")
