from unittest.mock import patch

import pytest

from dev.server.configuration import build_environment
from dev.server.databases import format_url
from tests.support import get_error
from wareboard.settings import Settings, SmtpSettings

ORIGIN = "https://app.example.com"


def test_cors_is_off_by_default(anonymous):
    response = anonymous.get("/health", headers={"Origin": ORIGIN})

    assert response.access_control_allow_origin is None


@pytest.mark.parametrize(
    ("origin", "expected_header"), [(ORIGIN, ORIGIN), ("https://other.example.com", None)]
)
def test_cors_allows_only_configured_origins(create_other_app, origin, expected_header):
    client = create_other_app(cors_origins=[ORIGIN]).test_client()

    response = client.options("/posts", headers={"Origin": origin})

    assert response.access_control_allow_origin == expected_header


def test_cors_origins_are_comma_separated(settings, monkeypatch):
    environment = build_environment(settings) | {"CORS_ORIGINS": f"{ORIGIN}, http://localhost:8082"}
    for name, value in environment.items():
        monkeypatch.setenv(name, value)

    assert Settings().cors_origins == [ORIGIN, "http://localhost:8082"]


def test_media_directory_must_be_writable(settings):
    # File permissions have no effect if the tests run as root.
    with patch("os.access", return_value=False), pytest.raises(ValueError, match="not writable"):
        Settings(**dict(settings))


def test_smtp_username_requires_a_password():
    with pytest.raises(ValueError, match="must be set together"):
        SmtpSettings(smtp_host="127.0.0.1", smtp_sender="a@example.com", smtp_username="user")


def test_health_returns_503_without_a_database(settings, create_other_app):
    missing_url = settings.sqlalchemy_url.set(
        database=f"{settings.sqlalchemy_url.database}_missing"
    )
    client = create_other_app(database_url=format_url(missing_url)).test_client()

    assert get_error(client.get("/health")) == (503, "service_unavailable")
