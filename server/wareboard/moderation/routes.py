from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from wareboard.authentication import MODERATOR, get_caller, token_auth
from wareboard.extensions import db
from wareboard.moderation.actions import dismiss_item, hide_item, suspend_author
from wareboard.moderation.queue import fetch_queue_page
from wareboard.schemas.base import PageQuery
from wareboard.schemas.reports import ModerationPage

blueprint = APIBlueprint("moderation", __name__, url_prefix="/moderation")


@blueprint.get("/reports")
@blueprint.auth_required(token_auth, roles=[MODERATOR])
@blueprint.input(PageQuery, location="query")
@blueprint.output(ModerationPage)
def list_reported_items(query_data: PageQuery) -> ModerationPage:
    """List the posts and comments that have open reports, oldest first. Ignores blocks."""
    return fetch_queue_page(query_data, get_caller().account_id)


@blueprint.post("/<uuid:report_id>/hide")
@blueprint.auth_required(token_auth, roles=[MODERATOR])
@blueprint.output(EmptySchema, 204)
def hide_reported_item(report_id: UUID) -> str:
    """Hide the reported item and resolve all of its open reports."""
    hide_item(report_id)
    db.session.commit()
    return ""


@blueprint.post("/<uuid:report_id>/dismiss")
@blueprint.auth_required(token_auth, roles=[MODERATOR])
@blueprint.output(EmptySchema, 204)
def dismiss_reported_item(report_id: UUID) -> str:
    """Keep the reported item and resolve all of its open reports."""
    dismiss_item(report_id)
    db.session.commit()
    return ""


@blueprint.post("/<uuid:report_id>/suspend")
@blueprint.auth_required(token_auth, roles=[MODERATOR])
@blueprint.output(EmptySchema, 204)
def suspend_reported_author(report_id: UUID) -> str:
    """Hide the reported item, suspend its author and revoke the author's sessions."""
    suspend_author(report_id)
    db.session.commit()
    return ""
