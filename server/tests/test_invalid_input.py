import pytest

from tests.support import build_client, build_post_body, count_rows, get_error
from wareboard.models import IdempotencyKey, Post

KEY = "00000000-0000-4000-8000-000000000000"
PROCESS = {"clayBody": None, "cone": None, "atmosphere": None, "layers": []}
LAYER = {"material": None, "type": None, "method": None, "coats": None, "location": None}


@pytest.mark.parametrize(
    "body",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b'{"email": ', id="truncated"),
        pytest.param(b'{"email": "\xff"}', id="invalid UTF-8"),
        pytest.param(b'{"email": "\\ud83c"}', id="unpaired surrogate"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
    ],
)
def test_malformed_json_is_refused(anonymous, body):
    response = anonymous.post("/auth/request-code", data=body, content_type="application/json")

    assert get_error(response) == (400, "malformed_request")


@pytest.mark.parametrize("body", ["[]", '"text"', "1", "null"])
def test_json_that_is_not_an_object_is_refused(member, body):
    response = member.post("/posts", data=body, content_type="application/json")

    assert get_error(response) == (422, "validation_failed")


@pytest.mark.parametrize("path", ["/posts", "/auth/request-code"])
def test_oversized_body_is_refused(member, path):
    response = member.post(path, json={"caption": "x" * 300_000})

    assert get_error(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"caption": "a\0b"}, "caption"),
        ({"caption": "x" * 2001}, "caption"),
        ({"pieceTitle": "\0"}, "pieceTitle"),
        ({"idempotencyKey": ""}, "idempotencyKey"),
        ({"idempotencyKey": "\0"}, "idempotencyKey"),
        ({"stage": "wet"}, "stage"),
        ({"mediaKeys": []}, "mediaKeys"),
        ({"mediaKeys": [KEY, KEY]}, "mediaKeys"),
        ({"mediaKeys": [f"{KEY[:-2]}{number:02d}" for number in range(11)]}, "mediaKeys"),
        ({"mediaKeys": ["photo.jpg"]}, "mediaKeys.0"),
        ({"process": PROCESS | {"clayBody": "\0"}}, "process.clayBody"),
        ({"process": PROCESS | {"layers": [LAYER | {"coats": 0}]}}, "process.layers.0.coats"),
    ],
)
def test_invalid_post_names_the_field_and_stores_nothing(
    member, database, overrides, expected_field
):
    response = member.post("/posts", json=build_post_body(member, **overrides))

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
    assert count_rows(database, Post) == count_rows(database, IdempotencyKey) == 0


@pytest.mark.parametrize(
    ("route", "field", "value"),
    [
        ("POST /auth/request-code", "email", "ada"),
        ("POST /auth/request-code", "email", "ada@example.com\r\nBcc: eve@example.com"),
        ("POST /auth/request-code", "email", "a\0@example.com"),
        ("POST /auth/verify", "code", "12345"),
        ("PATCH /account", "displayName", "  "),
        ("PATCH /account", "displayName", "\N{ZERO WIDTH SPACE}"),
        ("PATCH /account", "displayName", "a\0"),
        ("POST /posts/{id}/comments", "body", " \n "),
        ("POST /posts/{id}/comments", "body", "\0"),
        pytest.param("POST /posts/{id}/comments", "body", "x" * 1001, id="long comment"),
        ("POST /posts/{id}/comments", "idempotencyKey", "\0"),
        ("POST /posts/{id}/report", "reason", "\0"),
    ],
)
def test_invalid_value_names_the_field(member, post, route, field, value):
    method, path = route.format(**post).split()

    response = member.open(path, method=method, json={field: value})

    assert response.status_code == 422
    assert field in response.json["fields"]


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("cursor", "abc"),
        ("cursor", "-1"),
        ("cursor", "9" * 19),
        ("limit", "0"),
        ("limit", "51"),
        ("authorId", "1"),
        ("search", "a\0"),
    ],
)
def test_invalid_query_names_the_parameter(member, name, value):
    response = member.get("/posts", query_string={name: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [name])


def test_malformed_id_names_the_expected_format(member):
    response = member.get("/posts/123")

    assert get_error(response) == (404, "not_found")
    assert "UUID" in response.json["message"]


@pytest.mark.parametrize("token", ["", "abc", "a.b.c", "é", "a=b, c=d"])
def test_malformed_token_is_unauthorized(app, token):
    assert get_error(build_client(app, token).get("/posts")) == (401, "unauthorized")


def test_unsupported_method_lists_the_allowed_methods(member):
    response = member.put("/posts")

    assert get_error(response) == (405, "method_not_allowed")
    assert {"GET", "POST"} <= set(response.allow)
