"""Runs the API and the worker for development, with sample data and printed sign-in codes."""

import argparse
import os
import sys
import tempfile
from pathlib import Path

import psycopg
from pydantic import SecretStr
from sqlalchemy import URL
from sqlalchemy.exc import DBAPIError

from dev.server.configuration import UNLIMITED_RATES, build_environment, open_migrated_app
from dev.server.databases import create_database_if_absent, format_url, get_database_url
from dev.server.processes import (
    exit_on_termination_signal,
    run_api,
    run_worker,
    wait_for_child_failure,
)
from dev.server.sample_posts import DISPLAY_NAME_BY_EMAIL
from dev.server.seed import seed_accounts, seed_posts
from wareboard.settings import Settings

# Constant, so that sessions survive a restart.
DEVELOPMENT_SECRET_KEY = SecretStr("wareboard-development-only-secret-key")


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--cors-origin", action="append", default=[])
    return parser.parse_args()


def create_media_directory(database_url: URL) -> Path:
    """Returns the same temporary directory on every run by one user with one database."""
    directory = Path(tempfile.gettempdir()) / f"{database_url.database}-media-{os.getuid()}"
    directory.mkdir(mode=0o700, exist_ok=True)
    return directory


def main() -> None:
    arguments = parse_arguments()
    exit_on_termination_signal()
    database_url = get_database_url()
    settings = Settings(
        secret_key=DEVELOPMENT_SECRET_KEY,
        database_url=format_url(database_url),
        media_directory=create_media_directory(database_url),
        cors_origins=arguments.cors_origin,
        rate_limits=UNLIMITED_RATES,
    )
    try:
        create_database_if_absent(database_url)
        with open_migrated_app(settings):
            seed_posts(seed_accounts())
    except (psycopg.Error, DBAPIError) as error:
        sys.exit(
            f"The API did not start, because the database {database_url} is unavailable "
            f"({str(error).splitlines()[0]}). Start PostgreSQL, or set DATABASE_URL to a database "
            "that your role owns or can create. The notebook works without the API."
        )

    environment = build_environment(settings)
    # Listens on every interface, so that a phone on the same network can connect.
    with run_worker(environment), run_api(environment, host="0.0.0.0", port=arguments.port):
        print(f"The API is ready. Sign in as {', '.join(DISPLAY_NAME_BY_EMAIL)} or a new address.")
        print("Sign-in codes are printed here.", flush=True)
        wait_for_child_failure()


if __name__ == "__main__":
    main()
