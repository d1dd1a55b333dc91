"""Create the broker tables

Kombu, Celery's transport, creates missing tables and queues on first use. Processes that start
together would race to do so, and a worker that loses the race exits.
"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE queue_id_sequence")
    op.execute("CREATE SEQUENCE message_id_sequence")
    op.create_table(
        "kombu_queue",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("name", sa.String(200), unique=True),
    )
    op.create_table(
        "kombu_message",
        sa.Column("id", sa.Integer(), primary_key=True, autoincrement=False),
        sa.Column("visible", sa.Boolean(), index=True),
        sa.Column("timestamp", sa.DateTime()),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("version", sa.SmallInteger(), nullable=False),
        sa.Column("queue_id", sa.Integer(), sa.ForeignKey("kombu_queue.id")),
    )
    op.create_index("ix_kombu_message_timestamp_id", "kombu_message", ["timestamp", "id"])
    op.execute("INSERT INTO kombu_queue VALUES (nextval('queue_id_sequence'), 'celery')")


def downgrade() -> None:
    op.execute("DROP TABLE kombu_message, kombu_queue")
    op.execute("DROP SEQUENCE message_id_sequence, queue_id_sequence")
