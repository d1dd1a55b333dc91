import flask_migrate
from sqlalchemy import inspect

from dev.server.configuration import create_temporary_settings, open_migrated_app
from wareboard.extensions import db
from wareboard.models import Base


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_downgrade_removes_everything_that_upgrade_creates():
    with create_temporary_settings() as settings, open_migrated_app(settings):
        flask_migrate.downgrade(revision="base")

        flask_migrate.upgrade()

        assert set(inspect(db.engine).get_table_names()) > set(Base.metadata.tables)
