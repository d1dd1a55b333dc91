from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.live.notifications import publish_event
from wareboard.models import IdempotencyKey, Post
from wareboard.posts.search import build_search_vector
from wareboard.queries.media import claim_uploads
from wareboard.rate_limits import enforce_rate_limit
from wareboard.schemas.errors import ErrorCode
from wareboard.schemas.events import PostEventName
from wareboard.schemas.posts import NewPost
from wareboard.settings import get_settings


def create_post_once(new_post: NewPost, author_id: UUID) -> UUID:
    """Returns the id of the post for `new_post.idempotency_key`, creating it on first use."""
    # A concurrent request with the same key waits here until the first commits or rolls back.
    new_key = db.session.scalar(
        insert(IdempotencyKey)
        .values(author_id=author_id, key=new_post.idempotency_key)
        .on_conflict_do_nothing()
        .returning(IdempotencyKey)
    )
    if new_key is not None:
        post = insert_post(new_post, author_id)
        new_key.post_id = post.id
        return post.id

    used_key = db.session.get_one(IdempotencyKey, (author_id, new_post.idempotency_key))
    if used_key.post_id is None:
        raise ApiError(ErrorCode.POST_DELETED, "the post with this idempotencyKey was deleted")
    return used_key.post_id


def insert_post(new_post: NewPost, author_id: UUID) -> Post:
    enforce_rate_limit("posts", author_id, get_settings().rate_limits.posts_per_hour)
    photos = claim_uploads(new_post.media_keys, author_id)
    post = Post(
        author_id=author_id,
        piece_title=new_post.piece_title,
        stage=new_post.stage,
        caption=new_post.caption,
        process=new_post.process.model_dump(mode="json") if new_post.process else None,
        search_vector=build_search_vector(new_post),
    )
    db.session.add(post)
    db.session.flush()
    for photo_index, photo in enumerate(photos):
        photo.post_id = post.id
        photo.photo_index = photo_index
    publish_event(PostEventName.CREATED, post)
    return post
