from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import update

from tests.support import (
    build_post_body,
    create_comment,
    create_post,
    encode_image,
    get_error,
    report_item,
    request_code,
    run_concurrently,
    upload_file,
)
from wareboard.models import RateLimitCounter

EMAIL = "ada@example.com"


@pytest.fixture
def set_limit(settings, monkeypatch):
    return lambda name, limit: monkeypatch.setattr(settings.rate_limits, name, limit)


def advance_one_hour(database):
    expires_at = RateLimitCounter.expires_at - timedelta(hours=1)
    database.execute(update(RateLimitCounter).values(expires_at=expires_at))


def exhaust_hourly_code_limit(client):
    for _ in range(5):
        assert request_code(client, EMAIL).status_code == 204


def test_exceeded_limit_returns_429_with_retry_after(anonymous):
    exhaust_hourly_code_limit(anonymous)

    response = request_code(anonymous, EMAIL)

    assert get_error(response) == (429, "rate_limited")
    assert 3500 < int(response.headers["Retry-After"]) <= 3600


def test_limit_resets_after_its_window(anonymous, database):
    exhaust_hourly_code_limit(anonymous)

    advance_one_hour(database)

    assert request_code(anonymous, EMAIL).status_code == 204


def test_address_gets_at_most_fifteen_codes_a_day(anonymous, database):
    for _ in range(3):
        exhaust_hourly_code_limit(anonymous)
        advance_one_hour(database)

    assert request_code(anonymous, EMAIL).status_code == 429


def test_limit_is_exact_across_instances_under_concurrency(anonymous, create_other_app):
    clients = [anonymous, create_other_app().test_client()] * 8

    responses = run_concurrently(lambda client: request_code(client, EMAIL), clients)

    assert Counter(response.status_code for response in responses) == {204: 5, 429: 11}


def test_class_of_thirty_on_one_ip_address_can_each_request_two_codes(anonymous):
    emails = [f"student{number}@example.com" for number in range(30)] * 2

    assert {request_code(anonymous, email).status_code for email in emails} == {204}


@pytest.mark.parametrize(
    ("first_ip", "second_ip", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:1::1", 204),
    ],
)
def test_ip_limit_applies_per_network(anonymous, set_limit, first_ip, second_ip, expected_status):
    set_limit("codes_per_ip_per_hour", 1)
    request_code(anonymous, "first@example.com", environ_overrides={"REMOTE_ADDR": first_ip})

    response = request_code(anonymous, EMAIL, environ_overrides={"REMOTE_ADDR": second_ip})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 204)])
def test_forwarded_address_counts_only_with_a_trusted_proxy(
    create_other_app, set_limit, proxy_count, expected_status
):
    set_limit("codes_per_ip_per_hour", 1)
    client = create_other_app(trusted_proxy_count=proxy_count).test_client()
    request_code(client, EMAIL, headers={"X-Forwarded-For": "192.0.2.1"})

    response = request_code(client, EMAIL, headers={"X-Forwarded-For": "192.0.2.2"})

    assert response.status_code == expected_status


REQUEST_BY_LIMIT_NAME = {
    "uploads_per_hour": lambda client, _post: upload_file(client, encode_image()),
    "posts_per_hour": lambda client, _post: client.post("/posts", json=build_post_body(client)),
    "comments_per_hour": lambda client, post: client.post(
        f"/posts/{post['id']}/comments", json={"body": "Nice"}
    ),
    "reports_per_hour": report_item,
}


@pytest.mark.parametrize("limit_name", REQUEST_BY_LIMIT_NAME)
def test_limit_applies_per_account(author, member, moderator, post, set_limit, limit_name):
    second_post = create_post(author)
    send_request = REQUEST_BY_LIMIT_NAME[limit_name]
    set_limit(limit_name, 1)
    send_request(member, post)

    assert send_request(member, second_post).status_code == 429
    assert send_request(moderator, second_post).status_code < 300


def test_repeated_post_is_not_rate_limited(author, set_limit):
    set_limit("posts_per_hour", 1)
    body = build_post_body(author)
    author.post("/posts", json=body)

    assert author.post("/posts", json=body).status_code == 201


def test_repeated_comment_is_not_rate_limited(member, post, set_limit):
    set_limit("comments_per_hour", 1)
    comment = create_comment(member, post, idempotencyKey="key")

    assert create_comment(member, post, idempotencyKey="key") == comment
