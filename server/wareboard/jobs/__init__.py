"""Background jobs.

Celery's SQLAlchemy broker loses a message if its worker is killed. Pending work is therefore a
database row, written in the transaction that causes it. A task takes no arguments and processes
all rows that are due. A request triggers it after commit, and beat triggers it periodically.
"""
