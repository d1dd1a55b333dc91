"""Configuration, read from environment variables of the same names in upper case."""

import os
from pathlib import Path
from typing import Annotated, Literal, Self

from flask import current_app
from pydantic import (
    DirectoryPath,
    Field,
    NonNegativeInt,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url


class EnvironmentSettings(BaseSettings):
    # A validation error would otherwise print every value, secrets included.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class RateLimitSettings(EnvironmentSettings):
    codes_per_address_per_hour: PositiveInt = 5
    codes_per_address_per_day: PositiveInt = 15
    codes_per_ip_per_hour: PositiveInt = 150
    uploads_per_hour: PositiveInt = 300
    posts_per_hour: PositiveInt = 30
    comments_per_hour: PositiveInt = 120
    reports_per_hour: PositiveInt = 30


class Settings(EnvironmentSettings):
    secret_key: SecretStr = Field(min_length=32)
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    media_directory: DirectoryPath
    database_pool_size: PositiveInt = 10
    cors_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: NonNegativeInt = 0
    rate_limits: RateLimitSettings = Field(default_factory=RateLimitSettings)

    @field_validator("media_directory")
    @classmethod
    def check_write_access(cls, directory: Path) -> Path:
        if not os.access(directory, os.W_OK):
            raise ValueError("the directory is not writable")
        return directory

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_sender: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None

    @model_validator(mode="after")
    def check_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
