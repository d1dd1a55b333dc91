"""Session tokens, and the roles that routes require."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

import jwt
from apiflask import HTTPError, HTTPTokenAuth
from flask import Response, g, request
from sqlalchemy import bindparam, func, select

from wareboard.errors import build_error_response
from wareboard.extensions import db
from wareboard.models import Account, AuthSession
from wareboard.schemas.errors import ErrorCode
from wareboard.settings import get_settings

SESSION_LIFETIME = timedelta(days=365)
JWT_ALGORITHM = "HS256"
# A suspended account has neither role.
MEMBER = "member"
MODERATOR = "moderator"

SELECT_CALLER = (
    select(AuthSession.id, Account.id, Account.is_moderator, Account.is_suspended)
    .join_from(AuthSession, Account)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > func.now())
)
# FOR KEY SHARE makes account deletion wait for the account's writes in progress.
SELECT_AND_LOCK_CALLER = SELECT_CALLER.with_for_update(read=True, key_share=True, of=Account)

token_auth = HTTPTokenAuth()


class Caller(NamedTuple):
    session_id: UUID
    account_id: UUID
    is_moderator: bool
    is_suspended: bool


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller


def get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().secret_key.get_secret_value(), JWT_ALGORITHM)


def create_session_token(account_id: UUID) -> str:
    session = AuthSession(account_id=account_id, expires_at=datetime.now(UTC) + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    claims = {"sid": str(session.id), "exp": session.expires_at}
    return jwt.encode(claims, get_signing_key(), JWT_ALGORITHM)


def decode_session_id(token: str) -> UUID | None:
    try:
        claims = jwt.decode(token, get_signing_key(), [JWT_ALGORITHM], {"require": ["sid", "exp"]})
    except jwt.InvalidTokenError:
        return None
    return UUID(claims["sid"])


def find_caller(session_id: UUID, *, lock_account: bool = False) -> Caller | None:
    statement = SELECT_AND_LOCK_CALLER if lock_account else SELECT_CALLER
    row = db.session.connection().execute(statement, {"session_id": session_id}).first()
    return Caller(*row) if row else None


def authenticate_request(token: str) -> Caller | None:
    session_id = decode_session_id(token)
    if session_id is None:
        return None
    is_write = request.method not in ("GET", "HEAD")
    if is_write:
        # Receive the body first, so that a slow client never holds a database connection.
        request.get_data(parse_form_data=True)
    else:
        # Reads need no transaction, and its ROLLBACK would discard psycopg's prepared statements.
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
    caller = g.caller = find_caller(session_id, lock_account=is_write)
    return caller


def get_roles(caller: Caller) -> list[str]:
    if caller.is_suspended:
        return []
    return [MEMBER, MODERATOR] if caller.is_moderator else [MEMBER]


def handle_auth_error(error: HTTPError) -> Response:
    if error.status_code == 401:
        return build_error_response(
            ErrorCode.UNAUTHORIZED, "the bearer token is missing, invalid or revoked"
        )
    if get_caller().is_suspended:
        return build_error_response(ErrorCode.ACCOUNT_SUSPENDED, "the account is suspended")
    return build_error_response(ErrorCode.FORBIDDEN, "the account is not a moderator")


token_auth.verify_token(authenticate_request)
token_auth.get_user_roles(get_roles)
token_auth.error_processor(handle_auth_error)
