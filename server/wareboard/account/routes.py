from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from wareboard.account.deletion import delete_account_data
from wareboard.authentication import MEMBER, get_caller, token_auth
from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.jobs.celery_app import trigger_job
from wareboard.jobs.file_deletion import delete_pending_files
from wareboard.models import Account, Media
from wareboard.queries.media import claim_uploads, delete_media
from wareboard.schemas.accounts import AccountSchema, AccountUpdate
from wareboard.schemas.errors import ErrorCode

blueprint = APIBlueprint("account", __name__)


@blueprint.get("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(AccountSchema)
def get_account() -> AccountSchema:
    """Get the caller's account."""
    account = db.session.get(Account, get_caller().account_id)
    if account is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "the account was deleted")
    return AccountSchema.model_validate(account)


@blueprint.patch("/account")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(AccountUpdate)
@blueprint.output(AccountSchema)
def update_account(json_data: AccountUpdate) -> AccountSchema:
    """Change the display name or the avatar, or accept the community guidelines."""
    account = db.session.get_one(
        Account, get_caller().account_id, with_for_update={"key_share": True}
    )
    if json_data.display_name is not None:
        account.display_name = json_data.display_name
    if json_data.has_accepted_guidelines:
        account.has_accepted_guidelines = True
    if "avatar_key" in json_data.model_fields_set and json_data.avatar_key != account.avatar_key:
        replace_avatar(account, json_data.avatar_key)
    db.session.commit()
    return AccountSchema.model_validate(account)


@blueprint.delete("/account")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, 204)
def delete_account() -> str:
    """Delete the caller's account with its posts, comments, likes, saves, sessions and files."""
    # Releases authentication's shared lock: two requests that both upgraded it would deadlock.
    db.session.rollback()
    delete_account_data(get_caller().account_id)
    db.session.commit()
    trigger_job(delete_pending_files)
    return ""


def replace_avatar(account: Account, avatar_key: UUID | None) -> None:
    if avatar_key is not None:
        claim_uploads([avatar_key], account.id)
    if account.avatar_key is not None:
        delete_media(Media.key == account.avatar_key)
    account.avatar_key = avatar_key
