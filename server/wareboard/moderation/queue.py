"""The moderation queue. Each reported item is represented by its oldest open report."""

from uuid import UUID

from sqlalchemy import and_, exists, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import aliased

from wareboard.extensions import db
from wareboard.models import Comment, Post, Report, ReportStatus
from wareboard.queries.pagination import AnySelect, fetch_page, paginate_ascending
from wareboard.queries.projections import SELECT_COMMENTS, SELECT_POSTS
from wareboard.schemas.base import PageQuery
from wareboard.schemas.reports import ModerationPage


def build_queue_statement() -> AnySelect:
    other_report = aliased(Report)
    is_open_on_same_item = and_(
        other_report.status == ReportStatus.OPEN,
        other_report.post_id == Report.post_id,
        other_report.comment_id.is_not_distinct_from(Report.comment_id),
    )
    has_older_report = exists().where(
        is_open_on_same_item, other_report.sequence_number < Report.sequence_number
    )
    reason_counts = (
        select(other_report.reason, func.count().label("count"))
        .where(is_open_on_same_item)
        .group_by(other_report.reason)
        .correlate(Report)
        .subquery()
    )
    sorted_reasons = aggregate_order_by(
        reason_counts.table_valued(), reason_counts.c["count"].desc(), reason_counts.c.reason
    )
    statement = select(
        Report.id,
        Report.post_id,
        Report.comment_id,
        Report.created_at.label("reported_at"),
        select(func.json_agg(sorted_reasons)).label("reasons"),
    ).where(Report.status == ReportStatus.OPEN, ~has_older_report)
    return paginate_ascending(statement, Report.sequence_number)


def fetch_queue_page(query: PageQuery, moderator_id: UUID) -> ModerationPage:
    page = fetch_page(build_queue_statement(), query, {})
    reports = page["items"]
    posts = db.session.execute(
        SELECT_POSTS.where(Post.id.in_([report["post_id"] for report in reports])),
        {"viewer_id": moderator_id},
    )
    post_by_id = {post.id: post._asdict() for post in posts}
    comments = db.session.execute(
        SELECT_COMMENTS.where(Comment.id.in_([report["comment_id"] for report in reports]))
    )
    comment_by_id = {comment.id: comment._asdict() for comment in comments}

    items = []
    for report in reports:
        post = post_by_id.get(report["post_id"])
        comment = comment_by_id.get(report["comment_id"])
        # The author can delete the item between the statements above.
        if post and (comment or report["comment_id"] is None):
            items.append({**report, "post": post, "comment": comment})
    return ModerationPage.model_validate({**page, "items": items})
