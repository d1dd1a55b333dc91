from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from wareboard.authentication import MEMBER, get_caller, token_auth
from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.models import Account, Block
from wareboard.queries.pagination import fetch_page, paginate_descending
from wareboard.queries.projections import PROFILE_COLUMNS
from wareboard.schemas.accounts import ProfilePage
from wareboard.schemas.base import PageQuery
from wareboard.schemas.errors import ErrorCode

blueprint = APIBlueprint("blocks", __name__)


@blueprint.get("/blocks")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(PageQuery, location="query")
@blueprint.output(ProfilePage)
def list_blocked_accounts(query_data: PageQuery) -> ProfilePage:
    """List the accounts that the caller has blocked, latest first."""
    statement = (
        select(*PROFILE_COLUMNS)
        .join(Block, Block.blocked_id == Account.id)
        .where(Block.blocker_id == get_caller().account_id)
    )
    page = fetch_page(paginate_descending(statement, Block.sequence_number), query_data, {})
    return ProfilePage.model_validate(page)


@blueprint.put("/blocks/<uuid:account_id>")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.output(EmptySchema, 204)
def block_account(account_id: UUID) -> str:
    """Block an account. Neither side sees the other's posts or comments."""
    blocker_id = get_caller().account_id
    if account_id == blocker_id:
        raise ApiError(ErrorCode.FORBIDDEN, "an account cannot block itself")
    if not db.session.get(Account, account_id, with_for_update={"read": True, "key_share": True}):
        raise ApiError(ErrorCode.NOT_FOUND, f"account {account_id} not found")
    db.session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=account_id).on_conflict_do_nothing()
    )
    db.session.commit()
    return ""


@blueprint.delete("/blocks/<uuid:account_id>")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.output(EmptySchema, 204)
def unblock_account(account_id: UUID) -> str:
    """Remove the caller's block of an account."""
    db.session.execute(
        delete(Block).filter_by(blocker_id=get_caller().account_id, blocked_id=account_id)
    )
    db.session.commit()
    return ""
