"""Alembic's environment. Flask-Migrate runs it inside an application context."""

from alembic import context

from wareboard.extensions import db


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Excludes the tables of Celery's broker, whose models belong to Kombu."""
    return not (object_type == "table" and name in ("kombu_message", "kombu_queue"))


with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        include_name=is_application_object,
        compare_server_default=True,
    )
    with context.begin_transaction():
        context.run_migrations()
