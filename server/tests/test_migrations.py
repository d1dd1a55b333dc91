import flask_migrate
from sqlalchemy import inspect, text

from dev.server.configuration import create_temporary_settings, open_migrated_app
from wareboard.extensions import db
from wareboard.jobs.celery_app import trigger_job
from wareboard.jobs.cleanup import delete_expired_rows
from wareboard.models import Base


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_broker_creates_no_relation_or_queue_on_first_use():
    select_names = text("SELECT relname FROM pg_class UNION SELECT name FROM kombu_queue")
    with create_temporary_settings() as settings, open_migrated_app(settings):
        migrated_names = set(db.session.scalars(select_names))

        trigger_job(delete_expired_rows)

        assert db.session.scalar(text("SELECT count(*) FROM kombu_message")) == 1
        assert set(db.session.scalars(select_names)) == migrated_names


def test_downgrade_removes_everything_that_upgrade_creates():
    with create_temporary_settings() as settings, open_migrated_app(settings):
        flask_migrate.downgrade(revision="base")

        flask_migrate.upgrade()

        assert set(inspect(db.engine).get_table_names()) > set(Base.metadata.tables)
