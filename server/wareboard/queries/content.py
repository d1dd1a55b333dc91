"""Loads one post or comment for a viewer, or raises `not_found`.

A write to a post's likes, saves, comments or reports locks the post's row first. That keeps its
like count exact and commits its comments in sequence order. To avoid deadlocks, a transaction locks
accounts, then posts, then other rows.
"""

from uuid import UUID

from sqlalchemy import select

from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.models import Comment, Post
from wareboard.queries.projections import SELECT_POSTS
from wareboard.schemas.errors import ErrorCode
from wareboard.schemas.posts import PostSchema
from wareboard.visibility import IS_COMMENT_VISIBLE, IS_POST_VISIBLE

LOCK_VISIBLE_POSTS = select(Post).where(IS_POST_VISIBLE).with_for_update(of=Post, key_share=True)


def get_visible_post(post_id: UUID, viewer_id: UUID) -> PostSchema:
    row = db.session.execute(
        SELECT_POSTS.where(Post.id == post_id, IS_POST_VISIBLE), {"viewer_id": viewer_id}
    ).first()
    if row is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"post {post_id} not found")
    return PostSchema.model_validate(row._asdict())


def lock_visible_post(post_id: UUID, viewer_id: UUID) -> Post:
    post = db.session.scalar(LOCK_VISIBLE_POSTS.where(Post.id == post_id), {"viewer_id": viewer_id})
    if post is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"post {post_id} not found")
    return post


def lock_visible_comment(comment_id: UUID, viewer_id: UUID) -> tuple[Post, Comment]:
    parameters = {"viewer_id": viewer_id}
    post = db.session.scalar(
        LOCK_VISIBLE_POSTS.join(Comment).where(Comment.id == comment_id), parameters
    )
    # A separate statement sees changes that committed while the first waited for its lock.
    comment = db.session.scalar(
        select(Comment).where(Comment.id == comment_id, IS_COMMENT_VISIBLE), parameters
    )
    if post is None or comment is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"comment {comment_id} not found")
    return post, comment
