from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from wareboard.authentication import MEMBER, get_caller, token_auth
from wareboard.extensions import db
from wareboard.models import Save
from wareboard.queries.content import lock_visible_post

blueprint = APIBlueprint("saves", __name__)


@blueprint.put("/posts/<uuid:post_id>/save")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.output(EmptySchema, 204)
def save_post(post_id: UUID) -> str:
    """Add a post to the caller's saved posts. Idempotent."""
    account_id = get_caller().account_id
    lock_visible_post(post_id, account_id)
    db.session.execute(
        insert(Save).values(account_id=account_id, post_id=post_id).on_conflict_do_nothing()
    )
    db.session.commit()
    return ""


@blueprint.delete("/posts/<uuid:post_id>/save")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.output(EmptySchema, 204)
def unsave_post(post_id: UUID) -> str:
    """Remove a post from the caller's saved posts. Idempotent."""
    account_id = get_caller().account_id
    lock_visible_post(post_id, account_id)
    db.session.execute(delete(Save).filter_by(account_id=account_id, post_id=post_id))
    db.session.commit()
    return ""
