"""Runs gunicorn and the Celery worker as child processes."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping
from contextlib import AbstractContextManager, contextmanager, suppress
from http.client import HTTPConnection
from pathlib import Path
from typing import NamedTuple

REPOSITORY_DIRECTORY = Path(__file__).parents[2]
SERVER_DIRECTORY = REPOSITORY_DIRECTORY / "server"
LOOPBACK_HOST = "127.0.0.1"
STARTUP_TIMEOUT_SECONDS = 60
TERMINATION_SIGNALS = (signal.SIGINT, signal.SIGTERM, signal.SIGHUP)

Process = subprocess.Popen[bytes]


class ApiProcess(NamedTuple):
    url: str
    process: Process


@contextmanager
def run_python_module(
    arguments: list[str], environment: Mapping[str, str], pass_fds: tuple[int, ...] = ()
) -> Iterator[Process]:
    """Runs `python -m *arguments`, and kills it with its descendants on exit."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "PYTHONPATH": str(REPOSITORY_DIRECTORY), **environment},
        pass_fds=pass_fds,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        # Pending work is stored in the database, so nothing needs a graceful shutdown.
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_api(
    environment: Mapping[str, str],
    *,
    host: str = LOOPBACK_HOST,
    port: int = 0,
    worker_count: int = 1,
    module: str = "dev.server.wsgi",
) -> Iterator[ApiProcess]:
    """Yields once gunicorn responds. Port 0 selects a free port."""
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        sys.exit(f"The API cannot listen on port {port}: {error.strerror}")
    with listener:
        bound_port = listener.getsockname()[1]
        arguments = [
            "gunicorn",
            f"--bind=fd://{listener.fileno()}",
            f"--workers={worker_count}",
            "--log-level=warning",
            f"{module}:app",
        ]
        with run_python_module(arguments, environment, (listener.fileno(),)) as process:
            # The request waits in the listener's backlog until a worker accepts it.
            connection = HTTPConnection(LOOPBACK_HOST, bound_port, STARTUP_TIMEOUT_SECONDS)
            connection.request("GET", "/health")
            connection.getresponse()
            connection.close()
            yield ApiProcess(f"http://{LOOPBACK_HOST}:{bound_port}", process)


def run_worker(
    environment: Mapping[str, str], module: str = "dev.server.wsgi"
) -> AbstractContextManager[Process]:
    arguments = ["celery", "--quiet", f"--app={module}:celery", "worker", "--beat", "--pool=solo"]
    return run_python_module(arguments, environment)


def exit_on_termination_signal() -> None:
    """Turns the first termination signal into SystemExit, so that context managers clean up."""

    def handle_signal(_signal_number: int, _frame: object) -> None:
        for signal_number in TERMINATION_SIGNALS:
            signal.signal(signal_number, signal.SIG_IGN)
        sys.exit(0)

    for signal_number in TERMINATION_SIGNALS:
        signal.signal(signal_number, handle_signal)


def wait_for_child_failure() -> None:
    process_id, _status = os.wait()
    sys.exit(f"Server process {process_id} exited unexpectedly.")
