from collections import Counter

from tests.support import create_comment, create_post, get_post, list_ids, run_concurrently


def test_comments_list_oldest_first(member, post):
    comment_ids = [create_comment(member, post)["id"] for _ in range(3)]

    assert list_ids(member, f"/posts/{post['id']}/comments") == comment_ids


def test_list_excludes_comments_on_other_posts(member, post):
    create_comment(member, create_post(member))

    assert list_ids(member, f"/posts/{post['id']}/comments") == []


def test_next_page_includes_comments_added_after_the_first_page(member, post):
    path = f"/posts/{post['id']}/comments"
    comment_ids = [create_comment(member, post)["id"] for _ in range(3)]
    cursor = member.get(f"{path}?limit=2").json["nextCursor"]
    comment_ids.append(create_comment(member, post)["id"])

    assert list_ids(member, path, cursor=cursor) == comment_ids[2:]


def test_repeated_idempotency_key_returns_the_original_comment(member, post):
    original_comment = create_comment(member, post, idempotencyKey="key")

    assert create_comment(member, post, idempotencyKey="key") == original_comment


def test_idempotency_key_is_scoped_to_its_author(author, member, post):
    create_comment(author, post, idempotencyKey="key")

    assert create_comment(member, post, idempotencyKey="key")["author"]["id"] == member.account_id


def test_idempotency_key_is_scoped_to_its_post(member, post):
    create_comment(member, create_post(member), idempotencyKey="key")

    assert create_comment(member, post, idempotencyKey="key")["postId"] == post["id"]


def test_concurrent_requests_with_one_key_create_one_comment(member, post):
    run_concurrently(lambda _: create_comment(member, post, idempotencyKey="key"), range(10))

    assert get_post(member, post)["commentCount"] == 1


def test_concurrent_comments_keep_the_count_exact(create_member, author, post):
    clients = [create_member() for _ in range(10)]

    run_concurrently(lambda client: create_comment(client, post), clients * 2)

    assert get_post(author, post)["commentCount"] == 20


def test_only_one_concurrent_deletion_of_a_comment_succeeds(member, post):
    comment = create_comment(member, post)

    responses = run_concurrently(lambda _: member.delete(f"/comments/{comment['id']}"), range(8))

    assert Counter(response.status_code for response in responses) == {204: 1, 404: 7}


def test_post_author_cannot_delete_another_members_comment(author, member, post):
    comment = create_comment(member, post)

    assert author.delete(f"/comments/{comment['id']}").status_code == 403
