from datetime import timedelta
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import text, update

from tests.support import (
    build_post_body,
    count_rows,
    encode_image,
    get_error,
    list_media_files,
    request_code,
    run_job,
    upload_file,
    upload_photo,
)
from wareboard.jobs.celery_app import get_celery
from wareboard.jobs.cleanup import delete_expired_rows
from wareboard.jobs.file_deletion import delete_pending_files
from wareboard.models import AuthSession, Media, PendingFileDeletion, RateLimitCounter, SignInCode

TIMESTAMP_COLUMNS = (
    Media.expires_at,
    PendingFileDeletion.delete_after,
    AuthSession.expires_at,
    RateLimitCounter.expires_at,
    SignInCode.requested_at,
)


@pytest.fixture
def run_jobs_after(app, database):
    """Runs both jobs as if `days` had passed."""

    def run_jobs(days):
        for column in TIMESTAMP_COLUMNS:
            database.execute(update(column.class_).values({column: column - timedelta(days=days)}))
        run_job(app, delete_expired_rows)
        run_job(app, delete_pending_files)

    return run_jobs


@pytest.mark.parametrize(("days", "expected_file_count"), [(6, 2), (7, 0)])
def test_unattached_upload_is_kept_for_seven_days(
    member, settings, run_jobs_after, days, expected_file_count
):
    upload_photo(member)

    run_jobs_after(days)

    assert len(list_media_files(settings)) == expected_file_count


def test_posting_an_expired_upload_returns_media_expired(member, run_jobs_after):
    body = build_post_body(member)

    run_jobs_after(days=7)

    assert get_error(member.post("/posts", json=body)) == (422, "media_expired")


def test_photos_and_avatars_never_expire(author, post, settings, run_jobs_after):
    author.patch("/account", json={"avatarKey": upload_photo(author)})

    run_jobs_after(days=300)

    assert len(list_media_files(settings)) == 4


@pytest.mark.parametrize("model", [AuthSession, RateLimitCounter, SignInCode])
@pytest.mark.parametrize(("days", "is_kept"), [(0, True), (365, False)])
def test_rows_are_kept_until_they_expire(member, database, run_jobs_after, model, days, is_kept):
    request_code(member, member.email)

    run_jobs_after(days)

    assert (count_rows(database, model) > 0) is is_kept


def test_consumed_broker_messages_are_deleted(member, database, run_jobs_after):
    request_code(member, member.email)
    database.execute(text("UPDATE kombu_message SET visible = false"))
    request_code(member, member.email)

    run_jobs_after(days=0)

    assert database.scalars(text("SELECT visible FROM kombu_message")).all() == [True]


def test_failed_file_deletion_is_retried(app, author, post, settings, run_jobs_after):
    author.delete(f"/posts/{post['id']}")
    with patch("pathlib.Path.unlink", side_effect=PermissionError):
        run_job(app, delete_pending_files)

    run_jobs_after(days=1)

    assert list_media_files(settings) == []


def test_files_of_an_interrupted_upload_are_deleted(member, settings, run_jobs_after):
    with patch("os.fsync", side_effect=OSError("No space left on device")):
        response = upload_file(member, encode_image())

    run_jobs_after(days=1)

    assert get_error(response) == (500, "internal_error")
    assert list_media_files(settings) == []


@pytest.mark.parametrize(
    ("route", "expected_task"),
    [
        ("POST /auth/request-code", "send_pending_codes"),
        ("DELETE /posts/{id}", "delete_pending_files"),
        ("DELETE /account", "delete_pending_files"),
    ],
)
def test_request_triggers_its_task(app, author, post, route, expected_task):
    method, path = route.format(**post).split()

    with patch.object(get_celery(app), "send_task") as send_task:
        author.open(path, method=method, json={"email": author.email})

    assert send_task.call_args.args == (expected_task,)


def test_broker_outage_loses_no_deletion(app, author, post, settings, run_jobs_after):
    with patch.object(get_celery(app), "send_task", side_effect=OperationalError):
        response = author.delete(f"/posts/{post['id']}")

    run_jobs_after(days=0)

    assert (response.status_code, list_media_files(settings)) == (204, [])
