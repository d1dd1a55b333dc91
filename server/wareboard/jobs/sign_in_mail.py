import logging
import secrets
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select, update

from wareboard.extensions import db
from wareboard.hashing import hash_sign_in_code
from wareboard.mail import CODE_LIFETIME_MINUTES, RecipientRejectedError, get_mail_sender
from wareboard.models import SignInCode

# If a worker is killed during delivery, another takes the request after this long.
DELIVERY_LEASE = timedelta(seconds=60)
RETRY_DELAY = timedelta(seconds=10)
# A tenth of the age of the request. SQLAlchemy's Interval type has no division operator.
BACKOFF_DELAY = func.age(func.now(), SignInCode.requested_at).op("/")(10)

logger = logging.getLogger(__name__)


def send_pending_codes() -> None:
    while issued_code := issue_next_code():
        email, code = issued_code
        try:
            get_mail_sender().send_sign_in_code(email, code)
        except RecipientRejectedError as error:
            logger.warning("Sign-in code not delivered: %s", error)
        except OSError:
            set_send_after(email, code, func.now() + func.greatest(RETRY_DELAY, BACKOFF_DELAY))
            raise
        set_send_after(email, code, None)


def issue_next_code() -> tuple[str, str] | None:
    """Generates a code for one due request and commits its hash. Returns `(email, code)`."""
    pending_request = db.session.scalar(
        select(SignInCode)
        .where(SignInCode.send_after <= func.now())
        .order_by(SignInCode.send_after)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if pending_request is None:
        return None
    code = f"{secrets.randbelow(1_000_000):06d}"
    pending_request.code_hash = hash_sign_in_code(pending_request.email, code)
    pending_request.expires_at = func.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    pending_request.send_after = func.now() + DELIVERY_LEASE
    db.session.commit()
    return pending_request.email, code


def set_send_after(email: str, code: str, send_after: ColumnElement[datetime] | None) -> None:
    # The hash no longer matches if the address requested another code during delivery.
    db.session.execute(
        update(SignInCode)
        .filter_by(email=email, code_hash=hash_sign_in_code(email, code))
        .values(send_after=send_after)
    )
    db.session.commit()
