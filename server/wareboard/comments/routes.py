from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from wareboard.authentication import MEMBER, get_caller, token_auth
from wareboard.comments.creation import create_comment_once
from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.live.notifications import publish_event
from wareboard.models import Comment
from wareboard.queries.content import get_visible_post, lock_visible_comment
from wareboard.queries.pagination import fetch_page, paginate_ascending
from wareboard.queries.projections import SELECT_COMMENTS
from wareboard.schemas.base import PageQuery
from wareboard.schemas.comments import CommentPage, CommentSchema, NewComment
from wareboard.schemas.errors import ErrorCode
from wareboard.schemas.events import PostEventName
from wareboard.visibility import IS_COMMENT_VISIBLE

blueprint = APIBlueprint("comments", __name__)


@blueprint.get("/posts/<uuid:post_id>/comments")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(PageQuery, location="query")
@blueprint.output(CommentPage)
def list_comments(post_id: UUID, query_data: PageQuery) -> CommentPage:
    """List the comments on a post, oldest first."""
    viewer_id = get_caller().account_id
    post = get_visible_post(post_id, viewer_id)
    statement = paginate_ascending(
        SELECT_COMMENTS.where(Comment.post_id == post.id, IS_COMMENT_VISIBLE),
        Comment.sequence_number,
    )
    return CommentPage.model_validate(fetch_page(statement, query_data, {"viewer_id": viewer_id}))


@blueprint.post("/posts/<uuid:post_id>/comments")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(NewComment)
@blueprint.output(CommentSchema, 201)
def create_comment(post_id: UUID, json_data: NewComment) -> CommentSchema:
    """Comment on a post. A repeated `idempotencyKey` returns the original comment."""
    comment_id = create_comment_once(json_data, post_id, get_caller().account_id)
    row = db.session.execute(SELECT_COMMENTS.where(Comment.id == comment_id)).one()
    db.session.commit()
    return CommentSchema.model_validate(row._asdict())


@blueprint.delete("/comments/<uuid:comment_id>")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.output(EmptySchema, 204)
def delete_comment(comment_id: UUID) -> str:
    """Delete one of the caller's comments."""
    account_id = get_caller().account_id
    post, comment = lock_visible_comment(comment_id, account_id)
    if comment.author_id != account_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"comment {comment_id} belongs to another account")
    db.session.delete(comment)
    if not comment.hidden:
        publish_event(PostEventName.CHANGED, post)
    db.session.commit()
    return ""
