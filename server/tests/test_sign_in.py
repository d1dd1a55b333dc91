import re
from collections import Counter
from datetime import timedelta

import jwt
import pytest
from sqlalchemy import func, select, update

from tests.support import (
    build_client,
    get_error,
    receive_code,
    request_code,
    run_concurrently,
    sign_in,
    verify_code,
)
from wareboard.models import AuthSession, SignInCode

EMAIL = "ada.lovelace@example.com"


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


@pytest.fixture
def code(app):
    return receive_code(app, EMAIL)


def test_code_has_six_digits(code):
    assert re.fullmatch(r"[0-9]{6}", code)


def test_request_stores_no_hash_until_the_mail_job_runs(anonymous, database):
    request_code(anonymous, EMAIL)

    assert database.execute(select(SignInCode.email, SignInCode.code_hash)).all() == [(EMAIL, None)]


def test_first_sign_in_creates_a_member_who_has_not_accepted_the_guidelines(anonymous, code):
    account = verify_code(anonymous, EMAIL, code).json["account"]

    assert (account["email"], account["hasAcceptedGuidelines"]) == (EMAIL, False)


def test_default_display_name_is_not_derived_from_the_address(anonymous, code):
    account = verify_code(anonymous, EMAIL, code).json["account"]

    assert re.fullmatch(r"Potter \d{4}", account["displayName"])


def test_address_ignores_case_and_surrounding_spaces(app, member):
    client = sign_in(app, f"  {member.email.upper()} ")

    assert client.get("/account").json["id"] == member.account_id


@pytest.mark.parametrize("separator", [" ", "-", "\N{NO-BREAK SPACE}"])
def test_code_ignores_separators(anonymous, code, separator):
    response = verify_code(anonymous, EMAIL, f" {code[:3]}{separator}{code[3:]}\n")

    assert response.status_code == 200


def test_response_is_the_same_for_known_and_unknown_addresses(anonymous, member):
    responses = [request_code(anonymous, email) for email in (member.email, EMAIL)]

    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2


def test_wrong_code_is_refused(anonymous, code):
    assert get_error(verify_code(anonymous, EMAIL, get_wrong_code(code))) == (400, "invalid_code")


def test_code_is_refused_for_another_address(anonymous, member, code):
    assert get_error(verify_code(anonymous, member.email, code)) == (400, "code_expired")


def test_code_works_once_under_concurrency(anonymous, code):
    responses = run_concurrently(lambda _: verify_code(anonymous, EMAIL, code), range(10))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 400)])
def test_code_is_valid_for_ten_minutes(anonymous, database, code, age_minutes, expected_status):
    age = timedelta(minutes=age_minutes)
    database.execute(update(SignInCode).values(expires_at=SignInCode.expires_at - age))

    assert verify_code(anonymous, EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(anonymous, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(anonymous, EMAIL, get_wrong_code(code))

    assert verify_code(anonymous, EMAIL, code).status_code == expected_status


def test_concurrent_wrong_codes_cannot_exceed_the_attempt_limit(anonymous, code):
    wrong_code = get_wrong_code(code)

    responses = run_concurrently(lambda _: verify_code(anonymous, EMAIL, wrong_code), range(20))

    error_counts = Counter(response.json["code"] for response in responses)
    assert error_counts == {"invalid_code": 5, "code_expired": 15}


def test_new_request_invalidates_the_earlier_code(anonymous, code):
    request_code(anonymous, EMAIL)

    assert get_error(verify_code(anonymous, EMAIL, code)) == (400, "code_expired")


def test_logout_revokes_the_token(member):
    member.post("/auth/logout")

    assert get_error(member.get("/account")) == (401, "unauthorized")


def test_logout_keeps_other_sessions_of_the_account(app, member):
    other_device = sign_in(app, member.email)

    member.post("/auth/logout")

    assert other_device.get("/account").status_code == 200


def test_expired_session_is_refused(member, database):
    database.execute(update(AuthSession).values(expires_at=func.now()))

    assert member.get("/account").status_code == 401


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_token_without_a_valid_signature_is_refused(app, member, key, algorithm):
    claims = jwt.decode(member.token, options={"verify_signature": False})

    client = build_client(app, jwt.encode(claims, key, algorithm))

    assert client.get("/account").status_code == 401
