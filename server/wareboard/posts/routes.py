from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response, jsonify

from wareboard.authentication import MEMBER, get_caller, token_auth
from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.jobs.celery_app import trigger_job
from wareboard.jobs.file_deletion import delete_pending_files
from wareboard.live.notifications import publish_event
from wareboard.models import Media
from wareboard.posts.creation import create_post_once
from wareboard.posts.feed import fetch_feed_page
from wareboard.queries.content import get_visible_post, lock_visible_post
from wareboard.queries.media import delete_media
from wareboard.schemas.errors import ErrorCode
from wareboard.schemas.events import PostEventName
from wareboard.schemas.posts import NewPost, PostPage, PostQuery, PostSchema

blueprint = APIBlueprint("posts", __name__)


@blueprint.get("/posts")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(PostQuery, location="query")
@blueprint.output(PostPage)
def list_posts(query_data: PostQuery) -> Response:
    """List the posts that match all given filters, newest first."""
    page = PostPage.model_validate(fetch_feed_page(query_data, get_caller().account_id))
    # APIFlask would convert a returned model to dictionaries before encoding it.
    return jsonify(page)


@blueprint.post("/posts")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(NewPost)
@blueprint.output(PostSchema, 201)
def create_post(json_data: NewPost) -> PostSchema:
    """Create a post. A repeated `idempotencyKey` returns the original post."""
    author_id = get_caller().account_id
    post = get_visible_post(create_post_once(json_data, author_id), author_id)
    db.session.commit()
    return post


@blueprint.get("/posts/<uuid:post_id>")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.output(PostSchema)
def get_post(post_id: UUID) -> PostSchema:
    """Get one post."""
    return get_visible_post(post_id, get_caller().account_id)


@blueprint.delete("/posts/<uuid:post_id>")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.output(EmptySchema, 204)
def delete_post(post_id: UUID) -> str:
    """Delete one of the caller's posts, with its comments and photos."""
    account_id = get_caller().account_id
    post = lock_visible_post(post_id, account_id)
    if post.author_id != account_id:
        raise ApiError(ErrorCode.FORBIDDEN, f"post {post_id} belongs to another account")
    publish_event(PostEventName.REMOVED, post)
    delete_media(Media.post_id == post_id)
    db.session.delete(post)
    db.session.commit()
    trigger_job(delete_pending_files)
    return ""
