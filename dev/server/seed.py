"""Stores the sample data. Each function is idempotent and needs an application context."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dev.server.pot_images import draw_pot
from dev.server.sample_posts import DISPLAY_NAME_BY_EMAIL, MODERATOR, SAMPLE_POSTS, SamplePost
from wareboard.extensions import db
from wareboard.media.images import reencode_image
from wareboard.media.uploads import store_upload
from wareboard.media_files import get_media_path, write_media_files
from wareboard.models import Account, Comment, IdempotencyKey, Like, Media, Post, Report
from wareboard.posts.creation import create_post_once
from wareboard.schemas.media import MediaSize
from wareboard.schemas.posts import NewPost


def seed_accounts() -> dict[str, UUID]:
    """Returns the id of each sample account by its address."""
    for email, display_name in DISPLAY_NAME_BY_EMAIL.items():
        db.session.execute(
            insert(Account)
            .values(
                email=email,
                display_name=display_name,
                has_accepted_guidelines=True,
                is_moderator=email == MODERATOR,
            )
            .on_conflict_do_nothing()
        )
    db.session.commit()
    accounts = db.session.scalars(select(Account).where(Account.email.in_(DISPLAY_NAME_BY_EMAIL)))
    return {account.email: account.id for account in accounts}


def seed_posts(account_id_by_email: dict[str, UUID]) -> None:
    for sample in SAMPLE_POSTS:
        key = db.session.get(IdempotencyKey, (account_id_by_email[sample.author], sample.title))
        if key is None:
            create_sample_post(sample, account_id_by_email)
        elif key.post_id is not None:
            restore_photos(sample, key.post_id)


def create_sample_post(sample: SamplePost, account_id_by_email: dict[str, UUID]) -> None:
    author_id = account_id_by_email[sample.author]
    new_post = NewPost(
        idempotency_key=sample.title,
        piece_title=sample.title,
        stage=sample.stage,
        caption=sample.caption,
        media_keys=[store_upload(draw_pot(pot), author_id).key for pot in sample.pots],
        process=sample.process,
    )
    post = db.session.get_one(Post, create_post_once(new_post, author_id))
    post.created_at = datetime.now(UTC) - timedelta(hours=sample.age_hours)
    post.like_count = len(sample.liked_by)
    db.session.add_all(
        Like(post_id=post.id, account_id=account_id_by_email[email]) for email in sample.liked_by
    )
    db.session.add_all(
        Comment(
            post_id=post.id,
            author_id=account_id_by_email[email],
            body=body,
            created_at=post.created_at + timedelta(minutes=20 * comment_number),
        )
        for comment_number, (email, body) in enumerate(sample.comments, start=1)
    )
    db.session.add_all(
        Report(post_id=post.id, reporter_id=account_id_by_email[email], reason=reason)
        for email, reason in sample.reports
    )
    db.session.commit()


def restore_photos(sample: SamplePost, post_id: UUID) -> None:
    """Redraws photos that the system removed from the temporary media directory."""
    keys = db.session.scalars(
        select(Media.key).filter_by(post_id=post_id).order_by(Media.photo_index)
    )
    for key, pot in zip(keys, sample.pots, strict=False):
        if not get_media_path(key, MediaSize.FULL).exists():
            write_media_files(key, reencode_image(draw_pot(pot)).jpeg_by_size)
