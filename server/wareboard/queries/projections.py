"""SELECT statements whose rows have the shape of the response schemas. None filters rows."""

from typing import Any

from sqlalchemy import ColumnElement, func, literal_column, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import InstrumentedAttribute

from wareboard.models import Account, Comment, Like, Media, Post, Save
from wareboard.visibility import IS_COMMENT_VISIBLE, VIEWER_ID


def build_json_object(*columns: InstrumentedAttribute[Any]) -> ColumnElement[Any]:
    arguments: list[object] = []
    for column in columns:
        arguments += [literal_column(f"'{column.key}'"), column]
    return func.json_build_object(*arguments)


def has_viewer_row(model: type[Like] | type[Save]) -> ColumnElement[bool]:
    # With EXISTS, PostgreSQL may hash all of the viewer's rows instead of probing once per post.
    return (
        select(true())
        .where(model.account_id == VIEWER_ID, model.post_id == Post.id)
        .correlate(Post)
        .scalar_subquery()
        .is_not(None)
    )


PROFILE_COLUMNS = (Account.id, Account.display_name, Account.avatar_key)
SELECT_PROFILE_JSON = select(build_json_object(*PROFILE_COLUMNS))
PHOTO_JSON = build_json_object(Media.key, Media.width, Media.height)
SELECT_PHOTOS_JSON = select(func.json_agg(aggregate_order_by(PHOTO_JSON, Media.photo_index)))

SELECT_POSTS = select(
    Post.id,
    Post.piece_title,
    Post.stage,
    Post.caption,
    Post.process,
    Post.like_count,
    Post.hidden,
    Post.created_at,
    SELECT_PROFILE_JSON.where(Account.id == Post.author_id).label("author"),
    SELECT_PHOTOS_JSON.where(Media.post_id == Post.id).label("photos"),
    select(func.count())
    .where(Comment.post_id == Post.id, IS_COMMENT_VISIBLE)
    .label("comment_count"),
    has_viewer_row(Like).label("liked"),
    has_viewer_row(Save).label("saved"),
)

SELECT_COMMENTS = select(
    Comment.id,
    Comment.post_id,
    Comment.body,
    Comment.hidden,
    Comment.created_at,
    SELECT_PROFILE_JSON.where(Account.id == Comment.author_id).label("author"),
)
