from uuid import UUID

from apiflask import APIBlueprint

from wareboard.authentication import MEMBER, get_caller, token_auth
from wareboard.extensions import db
from wareboard.live.notifications import publish_event
from wareboard.models import Like
from wareboard.queries.content import lock_visible_post
from wareboard.schemas.events import PostEventName
from wareboard.schemas.posts import LikeState

blueprint = APIBlueprint("likes", __name__)


@blueprint.put("/posts/<uuid:post_id>/like")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.output(LikeState)
def like_post(post_id: UUID) -> LikeState:
    """Like a post. Idempotent."""
    account_id = get_caller().account_id
    post = lock_visible_post(post_id, account_id)
    if db.session.get(Like, (account_id, post_id)) is None:
        db.session.add(Like(account_id=account_id, post_id=post_id))
        post.like_count += 1
        publish_event(PostEventName.CHANGED, post)
    db.session.commit()
    return LikeState(liked=True, like_count=post.like_count)


@blueprint.delete("/posts/<uuid:post_id>/like")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.output(LikeState)
def unlike_post(post_id: UUID) -> LikeState:
    """Remove the caller's like. Idempotent."""
    account_id = get_caller().account_id
    post = lock_visible_post(post_id, account_id)
    if like := db.session.get(Like, (account_id, post_id)):
        db.session.delete(like)
        post.like_count -= 1
        publish_event(PostEventName.CHANGED, post)
    db.session.commit()
    return LikeState(liked=False, like_count=post.like_count)
