"""Settings for servers that are not in production."""

import secrets
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import flask_migrate
from flask import Flask
from pydantic import SecretStr

from dev.server.databases import create_temporary_database, format_url
from dev.server.mail import ConsoleMailSender
from wareboard.app import create_app
from wareboard.extensions import db
from wareboard.settings import RateLimitSettings, Settings

UNLIMITED_RATES = RateLimitSettings.model_validate(
    dict.fromkeys(RateLimitSettings.model_fields, 1_000_000_000)
)


@contextmanager
def create_temporary_settings() -> Iterator[Settings]:
    """Yields settings with an empty database and media directory, both deleted on exit."""
    with (
        create_temporary_database() as database_url,
        tempfile.TemporaryDirectory(prefix="wareboard-media-") as media_directory,
    ):
        yield Settings(
            secret_key=SecretStr(secrets.token_hex()),
            database_url=format_url(database_url),
            media_directory=Path(media_directory),
            cors_origins=[],
            trusted_proxy_count=0,
            rate_limits=UNLIMITED_RATES,
        )


@contextmanager
def open_migrated_app(settings: Settings) -> Iterator[Flask]:
    """Migrates the database and yields inside an application context."""
    app = create_app(settings, ConsoleMailSender())
    with app.app_context():
        flask_migrate.upgrade()
        yield app
        db.session.remove()
        db.engine.dispose()


def build_environment(settings: Settings) -> dict[str, str]:
    """Returns the environment variables from which a child process reads the same `settings`."""
    values = {
        **settings.model_dump(exclude={"rate_limits"}),
        **settings.rate_limits.model_dump(),
        "secret_key": settings.secret_key.get_secret_value(),
        "cors_origins": ",".join(settings.cors_origins),
    }
    return {name.upper(): str(value) for name, value in values.items()}
