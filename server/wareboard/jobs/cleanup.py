from datetime import timedelta

from sqlalchemy import delete, func, text

from wareboard.extensions import db
from wareboard.models import AuthSession, Media, RateLimitCounter, SignInCode
from wareboard.queries.media import delete_media

CODE_REQUEST_RETENTION = timedelta(days=1)


def delete_expired_rows() -> None:
    now = func.now()
    delete_media(Media.expires_at <= now)
    db.session.commit()
    for statement in (
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(SignInCode).where(SignInCode.requested_at <= now - CODE_REQUEST_RETENTION),
    ):
        db.session.execute(statement)
        db.session.commit()
    delete_consumed_broker_messages()


def delete_consumed_broker_messages() -> None:
    """The SQLAlchemy broker only marks a message as consumed."""
    db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
    db.session.commit()
