"""The request and verification of sign-in codes. The mail job generates them."""

import hmac
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.hashing import hash_sign_in_code
from wareboard.models import SignInCode
from wareboard.rate_limits import enforce_rate_limit
from wareboard.schemas.errors import ErrorCode
from wareboard.settings import get_settings

MAX_CODE_ATTEMPTS = 5


def get_client_network(ip_address: str) -> str:
    """Maps an IPv6 address to its /64 network, because one client controls all of it."""
    try:
        address = IPv6Address(ip_address)
    except ValueError:
        return ip_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


def store_code_request(email: str, ip_address: str) -> None:
    """Replaces any earlier request of `email`, which invalidates its code."""
    limits = get_settings().rate_limits
    enforce_rate_limit("codes per IP", get_client_network(ip_address), limits.codes_per_ip_per_hour)
    enforce_rate_limit(
        "daily codes per address", email, limits.codes_per_address_per_day, timedelta(days=1)
    )
    enforce_rate_limit("hourly codes per address", email, limits.codes_per_address_per_hour)
    pending_values = {
        "requested_at": func.now(),
        "send_after": func.now(),
        "code_hash": None,
        "expires_at": None,
        "attempt_count": 0,
    }
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **pending_values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=pending_values)
    )


def consume_code(email: str, code: str) -> None:
    """Deletes the code of `email` if it equals `code`. Otherwise commits the attempt and raises."""
    stored_code = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > func.now(),
            SignInCode.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .with_for_update()
    )
    if stored_code is None or stored_code.code_hash is None:
        raise ApiError(
            ErrorCode.CODE_EXPIRED,
            "email has no valid code: it is unsent, expired, used or out of attempts",
        )
    if not hmac.compare_digest(stored_code.code_hash, hash_sign_in_code(email, code)):
        stored_code.attempt_count += 1
        db.session.commit()
        raise ApiError(ErrorCode.INVALID_CODE, "code does not match the latest code sent to email")
    db.session.delete(stored_code)
