import secrets

from apiflask import APIBlueprint, EmptySchema
from flask import request
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from wareboard.auth.codes import consume_code, store_code_request
from wareboard.authentication import create_session_token, get_caller, token_auth
from wareboard.extensions import db
from wareboard.jobs.celery_app import trigger_job
from wareboard.jobs.sign_in_mail import send_pending_codes
from wareboard.models import Account, AuthSession
from wareboard.schemas.accounts import AccountSchema, CodeRequest, CodeVerification, SessionSchema

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


@blueprint.post("/request-code")
@blueprint.input(CodeRequest)
@blueprint.output(EmptySchema, 204)
def request_code(json_data: CodeRequest) -> str:
    """Email a sign-in code. The response is the same for known and unknown addresses."""
    store_code_request(json_data.email, request.remote_addr or "")
    db.session.commit()
    trigger_job(send_pending_codes)
    return ""


@blueprint.post("/verify")
@blueprint.input(CodeVerification)
@blueprint.output(SessionSchema)
def verify_code(json_data: CodeVerification) -> SessionSchema:
    """Exchange a sign-in code for a session token. The first sign-in creates the account."""
    consume_code(json_data.email, json_data.code)
    account = get_or_create_account(json_data.email)
    token = create_session_token(account.id)
    db.session.commit()
    return SessionSchema(token=token, account=AccountSchema.model_validate(account))


@blueprint.post("/logout")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
def log_out() -> str:
    """Revoke the token of this request."""
    db.session.execute(delete(AuthSession).filter_by(id=get_caller().session_id))
    db.session.commit()
    return ""


def get_or_create_account(email: str) -> Account:
    account = db.session.scalar(
        select(Account).filter_by(email=email).with_for_update(read=True, key_share=True)
    )
    if account is not None:
        return account
    display_name = f"Potter {1000 + secrets.randbelow(9000)}"
    return db.session.scalars(
        insert(Account).values(email=email, display_name=display_name).returning(Account)
    ).one()
