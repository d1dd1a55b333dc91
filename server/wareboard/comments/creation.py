from uuid import UUID

from sqlalchemy import select

from wareboard.extensions import db
from wareboard.live.notifications import publish_event
from wareboard.models import Comment
from wareboard.queries.content import lock_visible_post
from wareboard.rate_limits import enforce_rate_limit
from wareboard.schemas.comments import NewComment
from wareboard.schemas.events import PostEventName
from wareboard.settings import get_settings


def create_comment_once(new_comment: NewComment, post_id: UUID, author_id: UUID) -> UUID:
    """Returns the id of the comment with `new_comment.idempotency_key`, or of a new comment."""
    # A concurrent request with the same key waits here until the first commits or rolls back.
    post = lock_visible_post(post_id, author_id)
    key = new_comment.idempotency_key
    if key is not None:
        original_id = db.session.scalar(
            select(Comment.id).filter_by(author_id=author_id, post_id=post_id, idempotency_key=key)
        )
        if original_id is not None:
            return original_id

    enforce_rate_limit("comments", author_id, get_settings().rate_limits.comments_per_hour)
    comment = Comment(
        post_id=post_id, author_id=author_id, idempotency_key=key, body=new_comment.body
    )
    db.session.add(comment)
    db.session.flush()
    publish_event(PostEventName.CHANGED, post)
    return comment.id
