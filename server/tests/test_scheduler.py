from contextlib import contextmanager

from psycopg.sql import SQL
from sqlalchemy import table, text

from dev.server.databases import execute_database_command
from tests.support import count_rows
from wareboard.jobs.celery_app import ReconnectingScheduler, get_celery


@contextmanager
def simulate_outage(database, settings):
    """Closes and refuses every connection to the test database except that of `database`."""
    url = settings.sqlalchemy_url.set(drivername="postgresql")
    connection = database.connection()
    execute_database_command(SQL("ALTER DATABASE {} ALLOW_CONNECTIONS false"), url)
    try:
        connection.execute(
            text("""
                SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
                WHERE datname = current_database() AND usename = current_user
                    AND pid <> pg_backend_pid()
            """)
        )
        yield
    finally:
        execute_database_command(SQL("ALTER DATABASE {} ALLOW_CONNECTIONS true"), url)


def test_beat_publishes_again_after_a_database_outage(app, database, settings):
    scheduler = ReconnectingScheduler(get_celery(app))
    entry = scheduler.schedule["send_pending_codes"]
    scheduler.apply_entry(entry, scheduler.producer)
    with simulate_outage(database, settings):
        scheduler.apply_entry(entry, scheduler.producer)
    message_count = count_rows(database, table("kombu_message"))

    scheduler.apply_entry(entry, scheduler.producer)

    assert count_rows(database, table("kombu_message")) == message_count + 1
