"""Publishes post events. PostgreSQL delivers a NOTIFY only if its transaction commits."""

from pydantic import BaseModel
from sqlalchemy import ColumnElement, func, select

from wareboard.extensions import db
from wareboard.models import Post
from wareboard.schemas.events import PostEvent, PostEventName

CHANNEL = "post_events"
# Bounds the events of one account deletion or suspension. Older posts update on their next fetch.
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
    newest_posts = db.session.scalars(
        select(Post).where(condition).order_by(Post.sequence_number.desc()).limit(MAX_BULK_EVENTS)
    ).all()
    for post in newest_posts:
        publish_event(name, post)
