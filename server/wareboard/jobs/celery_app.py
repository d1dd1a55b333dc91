from collections.abc import Callable

from celery import Celery
from celery.beat import ScheduleEntry, Scheduler
from flask import Flask, current_app
from kombu.exceptions import KombuError
from sqlalchemy.exc import SQLAlchemyError

from wareboard.jobs.cleanup import delete_expired_rows
from wareboard.jobs.file_deletion import delete_pending_files
from wareboard.jobs.sign_in_mail import send_pending_codes
from wareboard.settings import Settings

Job = Callable[[], None]

INTERVAL_SECONDS_BY_JOB: dict[Job, int] = {
    send_pending_codes: 10,
    delete_pending_files: 60,
    delete_expired_rows: 600,
}


class ReconnectingScheduler(Scheduler):
    """Beat's in-memory scheduler, publishing through the connection pool.

    The pool replaces a failed connection. Beat's own producer never recovers from a database
    outage, because the SQLAlchemy broker does not roll back its failed transaction.
    """

    def apply_entry(self, entry: ScheduleEntry, producer: object = None) -> None:
        super().apply_entry(entry, producer=None)


def init_celery(app: Flask, settings: Settings) -> None:
    celery = Celery("wareboard", set_as_current=False)
    celery.conf.update(
        # Celery prefers the environment variable CELERY_BROKER_URL to this value.
        broker_url=f"sqla+{settings.sqlalchemy_url.render_as_string(hide_password=False)}",
        broker_connection_max_retries=None,
        broker_pool_limit=2,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        beat_scheduler=f"{__name__}:ReconnectingScheduler",
        beat_schedule={
            job.__name__: {"task": job.__name__, "schedule": interval_seconds}
            for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items()
        },
    )
    for job in INTERVAL_SECONDS_BY_JOB:
        register_task(celery, app, job)
    app.extensions["celery"] = celery


def register_task(celery: Celery, app: Flask, job: Job) -> None:
    @celery.task(
        name=job.__name__,
        shared=False,
        autoretry_for=(OSError, SQLAlchemyError),
        retry_backoff=True,
    )
    def run_job() -> None:
        with app.app_context():
            job()


def get_celery(app: Flask) -> Celery:
    celery: Celery = app.extensions["celery"]
    return celery


def trigger_job(job: Job) -> None:
    """Asks a worker to run `job` now. Call after commit. If this fails, beat runs it later."""
    try:
        get_celery(current_app).send_task(job.__name__, ignore_result=True)
    except (KombuError, SQLAlchemyError):
        current_app.logger.exception("Could not enqueue %s", job.__name__)
