"""The status of every route for every kind of caller."""

from io import BytesIO

import pytest

from tests.support import (
    build_post_body,
    encode_image,
    receive_code,
)

ROLES = ("anonymous", "member", "author", "moderator", "suspended")
STATUSES_BY_ROUTE = {
    "GET /health": (200, 200, 200, 200, 200),
    "POST /auth/request-code": (204, 204, 204, 204, 204),
    "POST /auth/verify": (200, 200, 200, 200, 200),
    "POST /auth/logout": (401, 204, 204, 204, 204),
    "GET /account": (401, 200, 200, 200, 200),
    "PATCH /account": (401, 200, 200, 200, 403),
    "DELETE /account": (401, 204, 204, 204, 204),
    "GET /blocks": (401, 200, 200, 200, 403),
    "PUT /blocks/{accountId}": (401, 204, 403, 204, 403),
    "DELETE /blocks/{accountId}": (401, 204, 204, 204, 403),
    "POST /media": (401, 201, 201, 201, 403),
    "GET /media/{key}": (401, 200, 200, 200, 403),
    "GET /posts": (401, 200, 200, 200, 403),
    # The body attaches an upload of the author.
    "POST /posts": (401, 403, 201, 403, 403),
    "GET /posts/{postId}": (401, 200, 200, 200, 403),
    "DELETE /posts/{postId}": (401, 403, 204, 403, 403),
    "PUT /posts/{postId}/like": (401, 200, 200, 200, 403),
    "DELETE /posts/{postId}/like": (401, 200, 200, 200, 403),
    "PUT /posts/{postId}/save": (401, 204, 204, 204, 403),
    "DELETE /posts/{postId}/save": (401, 204, 204, 204, 403),
    "POST /posts/{postId}/report": (401, 204, 403, 204, 403),
    "GET /posts/{postId}/comments": (401, 200, 200, 200, 403),
    "POST /posts/{postId}/comments": (401, 201, 201, 201, 403),
    "DELETE /comments/{commentId}": (401, 403, 204, 403, 403),
    "POST /comments/{commentId}/report": (401, 204, 403, 204, 403),
    "GET /moderation/reports": (401, 403, 403, 200, 403),
    "POST /moderation/{reportId}/hide": (401, 403, 403, 204, 403),
    "POST /moderation/{reportId}/dismiss": (401, 403, 403, 204, 403),
    "POST /moderation/{reportId}/suspend": (401, 403, 403, 204, 403),
}


@pytest.fixture
def suspended(create_member):
    return create_member(is_suspended=True)


def build_valid_body(route, app, author):
    email = "new@example.com"
    match route:
        case "POST /media":
            return {"data": {"file": (BytesIO(encode_image()), "photo.jpg")}}
        case "POST /posts":
            return {"json": build_post_body(author)}
        case "POST /auth/verify":
            return {"json": {"email": email, "code": receive_code(app, email)}}
        case _:
            return {"json": {"email": email, "body": "Nice", "reason": "Spam"}}


def test_table_lists_every_route(app):
    routes = {
        f"{method.upper()} {path}"
        for path, operations in app.spec["paths"].items()
        for method in operations
    }

    assert routes == set(STATUSES_BY_ROUTE)


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("route", STATUSES_BY_ROUTE)
def test_route_returns_expected_status(request, app, author, path_parameters, route, role):
    method, path = route.format(**path_parameters).split()
    client = request.getfixturevalue(role)

    response = client.open(path, method=method, **build_valid_body(route, app, author))

    assert response.status_code == STATUSES_BY_ROUTE[route][ROLES.index(role)]
