import shutil
import socket
from contextlib import ExitStack
from itertools import count

import pytest
from aiosmtpd.controller import Controller
from psycopg.sql import SQL
from sqlalchemy import delete, make_url
from sqlalchemy.orm import Session

from dev.server.configuration import create_temporary_settings, open_migrated_app
from dev.server.databases import execute_database_command
from tests.support import (
    FakeMailSender,
    SmtpInbox,
    build_client,
    create_comment,
    create_post,
    list_ids,
    report_item,
)
from wareboard.app import create_app
from wareboard.authentication import create_session_token
from wareboard.extensions import db
from wareboard.models import Account, Base
from wareboard.settings import RateLimitSettings


@pytest.fixture(scope="session")
def settings():
    with create_temporary_settings() as temporary_settings:
        execute_database_command(
            SQL("ALTER DATABASE {} SET synchronous_commit = off"),
            make_url(temporary_settings.database_url),
        )
        with open_migrated_app(temporary_settings):
            temporary_settings.rate_limits = RateLimitSettings()
        yield temporary_settings


@pytest.fixture(scope="session")
def app(settings):
    return create_app(settings, FakeMailSender())


@pytest.fixture(scope="session")
def engine(app):
    with app.app_context():
        return db.engine


@pytest.fixture(autouse=True)
def database(engine, settings):
    """An autocommit session. Every test starts with empty tables and no media files."""
    with Session(engine.execution_options(isolation_level="AUTOCOMMIT")) as session:
        yield session
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(delete(table))
    for directory in settings.media_directory.iterdir():
        shutil.rmtree(directory)


@pytest.fixture
def create_other_app(settings):
    """Creates another instance on the same database, with some settings overridden."""
    apps = []

    def create_instance(**overrides):
        apps.append(create_app(settings.model_copy(update=overrides), FakeMailSender()))
        return apps[-1]

    yield create_instance
    for other_app in apps:
        with other_app.app_context():
            db.engine.dispose()


@pytest.fixture
def create_member(app):
    """Creates an account and returns a client that is signed in to it."""
    numbers = count(1)

    def create_client(**flags):
        number = next(numbers)
        account = Account(email=f"user{number}@example.com", display_name=f"Name {number}", **flags)
        with app.app_context():
            db.session.add(account)
            db.session.flush()
            token = create_session_token(account.id)
            db.session.commit()
        client = build_client(app, token)
        client.account_id = str(account.id)
        client.email = account.email
        return client

    return create_client


@pytest.fixture
def anonymous(app):
    return app.test_client()


@pytest.fixture
def author(create_member):
    return create_member()


@pytest.fixture
def member(create_member):
    return create_member()


@pytest.fixture
def moderator(create_member):
    return create_member(is_moderator=True)


@pytest.fixture
def post(author):
    return create_post(author)


@pytest.fixture
def path_parameters(post, author, moderator):
    """The id of an existing row of `author` for each path parameter in the API."""
    report_item(moderator, post)
    return {
        "accountId": author.account_id,
        "postId": post["id"],
        "key": post["photos"][0]["key"],
        "commentId": create_comment(author, post)["id"],
        "reportId": list_ids(moderator, "/moderation/reports")[0],
    }


@pytest.fixture
def smtp_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def start_smtp_server(smtp_port):
    """Starts a real SMTP server on `smtp_port` and returns its inbox."""
    with ExitStack() as stack:

        def start_server(**options):
            inbox = SmtpInbox()
            controller = Controller(inbox, "127.0.0.1", smtp_port, ready_timeout=30, **options)
            controller.start()
            stack.callback(controller.stop)
            return inbox

        yield start_server
