from uuid import UUID

from sqlalchemy import delete, func, select, union, update

from wareboard.extensions import db
from wareboard.live.notifications import publish_bulk_events
from wareboard.models import Account, Comment, Like, Media, Post, SignInCode
from wareboard.queries.media import delete_media
from wareboard.schemas.events import PostEventName

ACCOUNT_DELETION_LOCK_ID = 1


def delete_account_data(account_id: UUID) -> None:
    """Deletes the account. Foreign keys cascade to its posts, comments, likes, saves and sessions.

    Call at the start of a transaction that holds no lock.
    """
    # The cascades of two concurrent deletions would lock shared rows in opposite orders.
    db.session.execute(select(func.pg_advisory_xact_lock(ACCOUNT_DELETION_LOCK_ID)))
    account = db.session.get(Account, account_id, with_for_update=True)
    if account is None:
        return

    is_own_post = Post.author_id == account_id
    is_affected_post = Post.id.in_(
        union(
            select(Post.id).where(is_own_post).correlate(None),
            select(Like.post_id).filter_by(account_id=account_id),
            select(Comment.post_id).filter_by(author_id=account_id),
        )
    )
    db.session.execute(select(Post.id).where(is_affected_post).with_for_update())
    subtract_likes(account_id)
    publish_bulk_events(PostEventName.REMOVED, is_own_post)
    publish_bulk_events(PostEventName.CHANGED, is_affected_post & ~is_own_post)

    delete_media(Media.owner_id == account_id)
    # A concurrent sign-in holds this row and waits for the account. It deletes the row itself.
    unlocked_code = (
        select(SignInCode.email).filter_by(email=account.email).with_for_update(skip_locked=True)
    )
    db.session.execute(delete(SignInCode).where(SignInCode.email.in_(unlocked_code)))
    db.session.delete(account)


def subtract_likes(account_id: UUID) -> None:
    db.session.execute(
        update(Post)
        .where(Post.id == Like.post_id, Like.account_id == account_id)
        .values(like_count=Post.like_count - 1)
    )
