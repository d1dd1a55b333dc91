"""Publishes post events. PostgreSQL delivers a NOTIFY only if its transaction commits."""

from pydantic import BaseModel
from sqlalchemy import ColumnElement, func, select

from wareboard.extensions import db
from wareboard.models import Post
from wareboard.schemas.events import PostEvent, PostEventName
from wareboard.visibility import is_suspended

CHANNEL = "post_events"
# Closes every socket. Clients then reconnect and refetch their posts.
DISCONNECT_PAYLOAD = "disconnect"
# More events at once would delay all later events by several seconds.
MAX_BULK_EVENTS = 100


class Notification(BaseModel):
    name: PostEventName
    event: PostEvent
    is_hidden: bool
    skip_author: bool


def publish_event(name: PostEventName, post: Post, *, skip_author: bool = False) -> None:
    """Notifies the members who can see `post`, given the current value of `post.hidden`."""
    notification = Notification(
        name=name,
        event=PostEvent(post_id=post.id, author_id=post.author_id),
        is_hidden=post.hidden,
        skip_author=skip_author,
    )
    db.session.execute(select(func.pg_notify(CHANNEL, notification.model_dump_json())))


def publish_bulk_events(name: PostEventName, condition: ColumnElement[bool]) -> None:
    """Publishes `name` for each post that matches `condition`, unless its author is suspended."""
    posts = db.session.scalars(
        select(Post).where(condition, ~is_suspended(Post.author_id)).limit(MAX_BULK_EVENTS + 1)
    ).all()
    if len(posts) > MAX_BULK_EVENTS:
        db.session.execute(select(func.pg_notify(CHANNEL, DISCONNECT_PAYLOAD)))
        return
    for post in posts:
        publish_event(name, post)
