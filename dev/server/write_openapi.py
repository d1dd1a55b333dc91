"""Writes server/openapi.json. Needs no database."""

import json
import secrets
import tempfile
from pathlib import Path

from pydantic import SecretStr

from dev.server.mail import ConsoleMailSender
from wareboard.app import create_app
from wareboard.settings import Settings

OUTPUT_PATH = Path(__file__).parents[2] / "server" / "openapi.json"

if __name__ == "__main__":
    settings = Settings(
        secret_key=SecretStr(secrets.token_hex()),
        database_url="postgresql:///unused",
        media_directory=Path(tempfile.gettempdir()),
    )
    document = create_app(settings, ConsoleMailSender()).spec
    OUTPUT_PATH.write_text(json.dumps(document, indent=2) + "\n")
