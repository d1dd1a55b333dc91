from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from sqlalchemy.dialects.postgresql import insert

from wareboard.authentication import MEMBER, get_caller, token_auth
from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.models import Report
from wareboard.queries.content import lock_visible_comment, lock_visible_post
from wareboard.rate_limits import enforce_rate_limit
from wareboard.schemas.errors import ErrorCode
from wareboard.schemas.reports import NewReport
from wareboard.settings import get_settings

blueprint = APIBlueprint("reports", __name__)


@blueprint.post("/posts/<uuid:post_id>/report")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(NewReport)
@blueprint.output(EmptySchema, 204)
def report_post(post_id: UUID, json_data: NewReport) -> str:
    """Report another member's post. Idempotent."""
    post = lock_visible_post(post_id, get_caller().account_id)
    store_report(json_data.reason, author_id=post.author_id, post_id=post_id, comment_id=None)
    db.session.commit()
    return ""


@blueprint.post("/comments/<uuid:comment_id>/report")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(NewReport)
@blueprint.output(EmptySchema, 204)
def report_comment(comment_id: UUID, json_data: NewReport) -> str:
    """Report another member's comment. Idempotent."""
    post, comment = lock_visible_comment(comment_id, get_caller().account_id)
    store_report(
        json_data.reason, author_id=comment.author_id, post_id=post.id, comment_id=comment_id
    )
    db.session.commit()
    return ""


def store_report(reason: str, *, author_id: UUID, post_id: UUID, comment_id: UUID | None) -> None:
    reporter_id = get_caller().account_id
    if author_id == reporter_id:
        raise ApiError(ErrorCode.FORBIDDEN, "an account cannot report its own content")
    new_report_id = db.session.scalar(
        insert(Report)
        .values(post_id=post_id, comment_id=comment_id, reporter_id=reporter_id, reason=reason)
        .on_conflict_do_nothing()
        .returning(Report.id)
    )
    if new_report_id is not None:
        enforce_rate_limit("reports", reporter_id, get_settings().rate_limits.reports_per_hour)
