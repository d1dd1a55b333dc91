"""The production entry point, in its own process."""

import subprocess
import sys

import pytest
from sqlalchemy import text, update

from dev.server.configuration import build_environment
from dev.server.processes import SERVER_DIRECTORY, run_worker
from tests.support import TIMEOUT_SECONDS, request_code, verify_code
from wareboard.jobs.sign_in_mail import DELIVERY_LEASE
from wareboard.models import SignInCode

EMAIL = "ada@example.com"
ENTRY_POINT = "wareboard.wsgi"


@pytest.fixture
def environment(settings, smtp_port):
    return {
        **build_environment(settings),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SENDER": "hello@example.com",
        "SMTP_SECURITY": "none",
    }


def run_gunicorn(environment):
    arguments = ["gunicorn", "--bind=127.0.0.1:0", "--workers=1", f"{ENTRY_POINT}:app"]
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
        timeout=TIMEOUT_SECONDS,
    )


@pytest.mark.parametrize(
    "missing_names",
    [["SECRET_KEY", "DATABASE_URL", "MEDIA_DIRECTORY"], ["SMTP_HOST", "SMTP_SENDER"]],
)
def test_startup_fails_and_names_the_missing_variables(environment, missing_names):
    result = run_gunicorn(environment | dict.fromkeys(missing_names, ""))

    assert result.returncode != 0
    assert [name for name in missing_names if name in result.stderr] == missing_names


def test_startup_refuses_a_short_secret_without_printing_it(environment):
    result = run_gunicorn(environment | {"SECRET_KEY": "hunter2"})

    assert "SECRET_KEY" in result.stderr
    assert "hunter2" not in result.stderr


def test_worker_mails_a_code_that_never_enters_the_broker(
    anonymous, database, environment, start_smtp_server
):
    inbox = start_smtp_server()
    request_code(anonymous, EMAIL)

    with run_worker(environment, ENTRY_POINT):
        code = inbox.wait_for_code()

    task_arguments = database.execute(
        text("""
            SELECT DISTINCT payload::json #>> '{headers,argsrepr}',
                            payload::json #>> '{headers,kwargsrepr}'
            FROM kombu_message
        """)
    )
    assert task_arguments.all() == [("()", "{}")]
    assert verify_code(anonymous, EMAIL, code).status_code == 200


def test_beat_delivers_a_code_whose_worker_was_killed(
    anonymous, database, environment, start_smtp_server
):
    inbox = start_smtp_server()
    inbox.is_stalled = True
    request_code(anonymous, EMAIL)
    with run_worker(environment, ENTRY_POINT):
        inbox.wait_for_code()
    inbox.is_stalled = False
    database.execute(update(SignInCode).values(send_after=SignInCode.send_after - DELIVERY_LEASE))
    database.execute(text("DELETE FROM kombu_message"))

    with run_worker(environment, ENTRY_POINT):
        code = inbox.wait_for_code()

    assert verify_code(anonymous, EMAIL, code).status_code == 200
