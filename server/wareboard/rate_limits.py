"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import math
from datetime import timedelta

from sqlalchemy import case, func
from sqlalchemy.dialects.postgresql import insert

from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.hashing import compute_keyed_hash
from wareboard.models import RateLimitCounter
from wareboard.schemas.errors import ErrorCode


def enforce_rate_limit(
    name: str, subject: object, max_requests: int, window: timedelta = timedelta(hours=1)
) -> None:
    """Counts one request by `subject`. The count takes effect when the transaction commits."""
    is_expired = RateLimitCounter.expires_at <= func.now()
    window_end = func.now() + window
    request_count, expires_at, now = db.session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=compute_keyed_hash("rate-limit", f"{name}:{subject}"),
            request_count=1,
            expires_at=window_end,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at, func.now())
    ).one()
    if request_count > max_requests:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{name} exceed the limit of {max_requests} in {window.total_seconds():.0f} s",
            headers={"Retry-After": str(math.ceil((expires_at - now).total_seconds()))},
        )
