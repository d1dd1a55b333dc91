import re
import unicodedata
from typing import Annotated, Literal
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, ConfigDict, Field

from wareboard.schemas.base import NO_NUL, Page, Schema


def normalize_email(value: str) -> str:
    address = validate_email(value.strip(), check_deliverability=False, allow_smtputf8=False)
    return f"{address.local_part}@{address.ascii_domain}".lower()


def normalize_code(value: str) -> str:
    code = re.sub(r"[\s-]", "", unicodedata.normalize("NFKC", value))
    if not re.fullmatch(r"[0-9]{6}", code):
        raise ValueError("must have 6 digits")
    return code


def normalize_display_name(value: str) -> str:
    if not any(unicodedata.category(character)[0] in "LNPS" for character in value):
        raise ValueError("must contain a visible character")
    return " ".join(value.split())


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    AfterValidator(normalize_email),
]
DisplayName = Annotated[
    str, Field(min_length=1, max_length=50), NO_NUL, AfterValidator(normalize_display_name)
]


class Profile(Schema):
    """The part of an account that other members see."""

    id: UUID
    display_name: str
    avatar_key: UUID | None


class ProfilePage(Page):
    items: list[Profile]


class AccountSchema(Profile):
    """The caller's own account."""

    model_config = ConfigDict(from_attributes=True)

    email: str
    has_accepted_guidelines: bool = Field(
        description="False for a new member, who has yet to pick a name and accept the guidelines."
    )
    is_moderator: bool
    is_suspended: bool


class AccountUpdate(Schema):
    """An omitted field keeps its value."""

    display_name: DisplayName | None = None
    avatar_key: UUID | None = Field(
        default=None, description="The `remoteKey` of an upload, or null to remove the avatar."
    )
    has_accepted_guidelines: Literal[True] | None = None


class CodeRequest(Schema):
    email: EmailAddress


class CodeVerification(Schema):
    email: EmailAddress
    code: Annotated[str, Field(max_length=20, examples=["123456"]), AfterValidator(normalize_code)]


class SessionSchema(Schema):
    token: str
    account: AccountSchema
