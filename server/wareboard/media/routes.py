from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file
from sqlalchemy import select

from wareboard.authentication import MEMBER, get_caller, token_auth
from wareboard.errors import ApiError
from wareboard.extensions import db
from wareboard.media.uploads import MAX_FILE_BYTES, store_upload
from wareboard.media_files import get_media_path
from wareboard.models import Media
from wareboard.rate_limits import enforce_rate_limit
from wareboard.schemas.errors import ErrorCode
from wareboard.schemas.media import MediaQuery, MediaUpload, UploadedMedia
from wareboard.settings import get_settings
from wareboard.visibility import IS_MEDIA_VISIBLE, IS_MEDIA_VISIBLE_TO_MODERATOR

MULTIPART_OVERHEAD_BYTES = 16 * 1024
CACHE_CONTROL = "private, max-age=86400, immutable"

blueprint = APIBlueprint("media", __name__)


@blueprint.before_request
def set_upload_size_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(MediaUpload, location="files")
@blueprint.output(UploadedMedia, 201)
def upload_media(files_data: MediaUpload) -> UploadedMedia:
    """Upload a JPEG, PNG or WebP image of at most 15 MB and 50 megapixels."""
    owner_id = get_caller().account_id
    enforce_rate_limit("uploads", owner_id, get_settings().rate_limits.uploads_per_hour)
    # Counts a rejected image too, and releases the connection during image processing.
    db.session.commit()
    media = store_upload(files_data.file.stream, owner_id)
    return UploadedMedia(remote_key=media.key, width=media.width, height=media.height)


@blueprint.get("/media/<uuid:key>")
@blueprint.auth_required(token_auth, roles=[MEMBER])
@blueprint.input(MediaQuery, location="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_media(key: UUID, query_data: MediaQuery) -> Response:
    """Download an image. Its long edge is at most 2,048 px, or 512 px for a thumbnail."""
    caller = get_caller()
    is_visible = IS_MEDIA_VISIBLE_TO_MODERATOR if caller.is_moderator else IS_MEDIA_VISIBLE
    visible_key = db.session.scalar(
        select(Media.key).where(Media.key == key, is_visible), {"viewer_id": caller.account_id}
    )
    if visible_key is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"media {key} not found")
    try:
        response = send_file(get_media_path(key, query_data.size), mimetype="image/jpeg")
    except FileNotFoundError as error:
        raise ApiError(ErrorCode.NOT_FOUND, f"the file of media {key} is missing") from error
    response.headers["Cache-Control"] = CACHE_CONTROL
    response.vary.add("Authorization")
    return response
