import pytest

from tests.support import (
    count_rows,
    create_comment,
    create_post,
    get_error,
    get_post,
    list_media_files,
    moderate_item,
    report_item,
    request_code,
    run_concurrently,
    run_job,
    sign_in,
    upload_photo,
)
from wareboard.jobs.file_deletion import delete_pending_files
from wareboard.models import Base, Like


def set_avatar(client):
    key = upload_photo(client)
    client.patch("/account", json={"avatarKey": key})
    return key


def test_new_display_name_appears_on_earlier_posts(author, member, post):
    author.patch("/account", json={"displayName": "  Zoë \n Clay "})

    assert get_post(member, post)["author"]["displayName"] == "Zoë Clay"


def test_accepting_the_guidelines_persists(member):
    member.patch("/account", json={"hasAcceptedGuidelines": True})

    assert member.get("/account").json["hasAcceptedGuidelines"] is True


def test_update_cannot_set_the_moderator_flag(member):
    assert member.patch("/account", json={"isModerator": True}).json["isModerator"] is False


def test_other_members_can_download_an_avatar(author, member):
    assert member.get(f"/media/{set_avatar(author)}").status_code == 200


def test_update_without_avatar_key_keeps_the_avatar(member):
    key = set_avatar(member)

    assert member.patch("/account", json={"displayName": "Ada"}).json["avatarKey"] == key


def test_setting_the_current_avatar_again_keeps_it(member):
    key = set_avatar(member)

    assert member.patch("/account", json={"avatarKey": key}).json["avatarKey"] == key


def test_null_avatar_key_removes_the_avatar(member):
    set_avatar(member)

    member.patch("/account", json={"avatarKey": None})

    assert member.get("/account").json["avatarKey"] is None


def test_replacing_an_avatar_deletes_the_old_files(app, settings, member):
    set_avatar(member)
    new_key = set_avatar(member)

    run_job(app, delete_pending_files)

    assert {path.name[:36] for path in list_media_files(settings)} == {new_key}


def test_another_accounts_upload_cannot_be_an_avatar(author, member):
    response = member.patch("/account", json={"avatarKey": upload_photo(author)})

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    "path", ["/posts", "/posts/{id}", "/posts/{id}/comments", "/blocks", "/moderation/reports"]
)
def test_response_shows_no_email_address(author, member, moderator, post, path):
    report_item(member, create_comment(author, post))
    moderator.put(f"/blocks/{member.account_id}")

    response = moderator.get(path.format(**post))

    assert "displayName" in response.text
    assert "@" not in response.text


def test_deletion_leaves_only_hashed_rate_limit_counters(app, author, post, database):
    set_avatar(author)
    create_comment(author, post)
    author.put(f"/posts/{post['id']}/like")
    author.put(f"/posts/{post['id']}/save")
    request_code(author, author.email)

    author.delete("/account")
    run_job(app, delete_pending_files)

    tables = Base.metadata.tables.values()
    assert [table.name for table in tables if count_rows(database, table)] == [
        "rate_limit_counters"
    ]


def test_deletion_removes_only_the_accounts_files(app, settings, author, member, post):
    set_avatar(author)
    upload_photo(author)
    other_key = upload_photo(member)

    author.delete("/account")
    run_job(app, delete_pending_files)

    assert {path.name[:36] for path in list_media_files(settings)} == {other_key}


def test_deletion_revokes_every_session(app, member):
    other_device = sign_in(app, member.email)

    member.delete("/account")

    assert other_device.get("/account").status_code == 401


def test_deletion_corrects_counts_on_other_posts(author, member, moderator, post):
    for client in (author, member):
        client.put(f"/posts/{post['id']}/like")
        create_comment(client, post)
        create_comment(client, post)
    moderate_item(moderator, create_comment(member, post), "hide")

    member.delete("/account")

    updated_post = get_post(author, post)
    assert (updated_post["likeCount"], updated_post["commentCount"]) == (1, 2)


def test_deletions_concurrent_with_likes_keep_counts_exact(create_member, author, post, database):
    clients = [create_member() for _ in range(4)]
    posts = [post, *(create_post(client) for client in clients)]
    calls = [(client.put, f"/posts/{each['id']}/like") for client in clients for each in posts]
    calls += [(client.delete, "/account") for client in clients] * 2

    responses = run_concurrently(lambda call: call[0](call[1]), calls)

    assert {response.status_code for response in responses} <= {200, 204, 401, 404}
    assert get_post(author, post)["likeCount"] == count_rows(database, Like) == 0
