"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url

DEFAULT_DATABASE_URL = "postgresql:///wareboard"


def get_database_url() -> URL:
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(drivername="postgresql")


def format_url(url: URL) -> str:
    return url.render_as_string(hide_password=False)


def execute_database_command(template: sql.SQL, url: URL) -> None:
    """Runs `template` with the database name of `url`, from the maintenance database."""
    with psycopg.connect(
        format_url(url.set(database="postgres")), autocommit=True, connect_timeout=5
    ) as connection:
        connection.execute(template.format(sql.Identifier(url.database or "")))


def create_database(url: URL) -> None:
    execute_database_command(sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'"), url)


def create_database_if_absent(url: URL) -> None:
    try:
        psycopg.connect(format_url(url), connect_timeout=5).close()
    except psycopg.OperationalError:
        create_database(url)


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    url = get_database_url().set(database=f"wareboard_temporary_{secrets.token_hex(6)}")
    create_database(url)
    try:
        yield url
    finally:
        execute_database_command(sql.SQL("DROP DATABASE {} WITH (FORCE)"), url)
