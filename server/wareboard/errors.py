"""Converts every failure to an ErrorBody response."""

from collections.abc import Mapping

from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify, request
from sqlalchemy import exc
from werkzeug.exceptions import HTTPException, NotFound, RequestEntityTooLarge

from wareboard.schemas.errors import ErrorBody, ErrorCode

STATUS_BY_CODE = {
    ErrorCode.MALFORMED_REQUEST: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.ACCOUNT_SUSPENDED: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.MEDIA_IN_USE: 409,
    ErrorCode.AUTHOR_IS_MODERATOR: 409,
    ErrorCode.POST_DELETED: 410,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.IMAGE_TOO_LARGE: 422,
    ErrorCode.MEDIA_EXPIRED: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}
# The first code of each status above is its generic code.
GENERIC_CODE_BY_STATUS = {status: code for code, status in reversed(STATUS_BY_CODE.items())}


class ApiError(Exception):
    """Ends the request with an error response. Uncommitted changes are rolled back."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.headers = headers or {}


def build_error_response(
    code: ErrorCode, message: str, fields: dict[str, list[str]] | None = None
) -> Response:
    response = jsonify(ErrorBody(code=code, message=message, fields=fields or {}))
    response.status_code = STATUS_BY_CODE[code]
    return response


def handle_api_error(error: ApiError) -> Response:
    response = build_error_response(error.code, str(error))
    response.headers.update(error.headers)
    return response


def handle_validation_error(error: HTTPError) -> Response:
    """APIFlask reports a validation failure as `{location: {field path: messages}}`."""
    (fields,) = error.detail.values()
    message = "; ".join(f"{path}: {messages[0]}" for path, messages in fields.items())
    return build_error_response(ErrorCode.VALIDATION_FAILED, message, fields)


def handle_unknown_path(_error: NotFound) -> Response:
    return build_error_response(
        ErrorCode.NOT_FOUND, "no route matches the path; an id in a path must be a UUID"
    )


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    return build_error_response(
        ErrorCode.PAYLOAD_TOO_LARGE,
        f"the body is too large; this route accepts at most {request.max_content_length} bytes",
    )


def handle_http_exception(error: HTTPException) -> Response:
    status = error.code or 500
    code = GENERIC_CODE_BY_STATUS.get(status, ErrorCode.MALFORMED_REQUEST)
    response = build_error_response(code, error.description or error.name)
    response.status_code = status
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_database_outage(error: Exception) -> Response:
    current_app.logger.error("Database operation failed", exc_info=error)
    return build_error_response(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable")


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPError, handle_validation_error)
    app.register_error_handler(NotFound, handle_unknown_path)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(exc.OperationalError, handle_database_outage)
    app.register_error_handler(exc.TimeoutError, handle_database_outage)
