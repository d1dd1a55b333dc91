"""The single definition of who can see a post, a comment or an image.

The constants are SQL conditions on the bound parameter `viewer_id`.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, and_, bindparam, exists, or_
from sqlalchemy.orm import aliased

from wareboard.models import Account, Block, Comment, Media, Post, Report, ReportStatus

UuidExpression = SQLColumnExpression[UUID]

VIEWER_ID = bindparam("viewer_id", type_=Uuid())


def has_blocked(blocker_id: UuidExpression, blocked_id: UuidExpression) -> ColumnElement[bool]:
    return (
        exists()
        .where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
        .correlate_except(Block)
    )


def is_suspended(account_id: UuidExpression) -> ColumnElement[bool]:
    account = aliased(Account)
    return exists().where(account.id == account_id, account.is_suspended).correlate_except(account)


def is_visible(
    viewer_id: UuidExpression, author_id: UuidExpression, is_hidden: SQLColumnExpression[bool]
) -> ColumnElement[bool]:
    """Authors see their own content. Others see it unless it is hidden or either has blocked."""
    return or_(
        author_id == viewer_id,
        and_(~is_hidden, ~has_blocked(viewer_id, author_id), ~has_blocked(author_id, viewer_id)),
    )


IS_POST_VISIBLE = is_visible(VIEWER_ID, Post.author_id, Post.hidden | is_suspended(Post.author_id))

# Applies in addition to IS_POST_VISIBLE for the comment's post.
IS_COMMENT_VISIBLE = is_visible(
    VIEWER_ID, Comment.author_id, Comment.hidden | is_suspended(Comment.author_id)
)

IS_MEDIA_VISIBLE = or_(
    Media.owner_id == VIEWER_ID,
    exists().where(Post.id == Media.post_id, IS_POST_VISIBLE),
    exists().where(Account.avatar_key == Media.key),
)

# The moderation queue ignores blocks, suspensions and the hidden flag.
IS_MEDIA_VISIBLE_TO_MODERATOR = or_(
    IS_MEDIA_VISIBLE,
    exists().where(Report.post_id == Media.post_id, Report.status == ReportStatus.OPEN),
)
