from uuid import UUID

from sqlalchemy import delete, func, select, update

from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.live.notifications import publish_bulk_events, publish_event
from wareboard.models import Account, AuthSession, Comment, Post, Report, ReportStatus
from wareboard.schemas.errors import ErrorCode
from wareboard.schemas.events import PostEventName


def dismiss_item(report_id: UUID) -> None:
    _post, report = lock_report(report_id)
    resolve_open_reports(report, ReportStatus.DISMISSED)


def hide_item(report_id: UUID) -> None:
    post, report = lock_report(report_id)
    if report.comment_id is None:
        hide_post(post)
    else:
        hide_comment(post, db.session.get_one(Comment, report.comment_id))
    resolve_open_reports(report, ReportStatus.HIDDEN)


def suspend_author(report_id: UUID) -> None:
    author_id = (
        select(func.coalesce(Comment.author_id, Post.author_id))
        .join_from(Report, Post)
        .outerjoin(Comment, Comment.id == Report.comment_id)
        .where(Report.id == report_id)
        .scalar_subquery()
    )
    author = db.session.scalar(
        select(Account).where(Account.id == author_id).with_for_update(key_share=True)
    )
    if author is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"report {report_id} not found")
    if author.is_moderator:
        raise ApiError(ErrorCode.AUTHOR_IS_MODERATOR, f"account {author.id} is a moderator")
    hide_item(report_id)
    publish_suspension_events(author.id)
    author.is_suspended = True
    db.session.execute(delete(AuthSession).filter_by(account_id=author.id))


def publish_suspension_events(author_id: UUID) -> None:
    """Call before setting `is_suspended`, which suppresses the events of the author's posts."""
    is_own_post = Post.author_id == author_id
    has_own_comment = Post.id.in_(select(Comment.post_id).filter_by(author_id=author_id))
    publish_bulk_events(PostEventName.REMOVED, is_own_post)
    publish_bulk_events(PostEventName.CHANGED, has_own_comment & ~is_own_post)


def lock_report(report_id: UUID) -> tuple[Post, Report]:
    post = db.session.scalar(
        select(Post)
        .join(Report)
        .where(Report.id == report_id)
        .with_for_update(of=Post, key_share=True)
    )
    report = db.session.get(Report, report_id)
    if post is None or report is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"report {report_id} not found")
    return post, report


def hide_post(post: Post) -> None:
    if post.hidden:
        return
    publish_event(PostEventName.REMOVED, post, skip_author=True)
    post.hidden = True
    publish_event(PostEventName.CHANGED, post)


def hide_comment(post: Post, comment: Comment) -> None:
    if comment.hidden:
        return
    comment.hidden = True
    publish_event(PostEventName.CHANGED, post)


def resolve_open_reports(report: Report, status: ReportStatus) -> None:
    """Sets `status` on every open report of the same item as `report`."""
    db.session.execute(
        update(Report)
        .filter_by(post_id=report.post_id, comment_id=report.comment_id, status=ReportStatus.OPEN)
        .values(status=status)
    )
