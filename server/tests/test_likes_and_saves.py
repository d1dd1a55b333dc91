import pytest

from tests.support import count_rows, get_post, list_ids, run_concurrently
from wareboard.models import Like


def test_repeated_like_counts_once(member, post):
    member.put(f"/posts/{post['id']}/like")

    assert member.put(f"/posts/{post['id']}/like").json == {"liked": True, "likeCount": 1}


def test_repeated_unlike_subtracts_once(author, member, post):
    path = f"/posts/{post['id']}/like"
    author.put(path)
    member.put(path)
    member.delete(path)

    assert member.delete(path).json == {"liked": False, "likeCount": 1}


@pytest.mark.parametrize(("action", "flag"), [("like", "liked"), ("save", "saved")])
def test_flag_is_set_only_for_the_caller(author, member, post, action, flag):
    member.put(f"/posts/{post['id']}/{action}")

    assert (get_post(member, post)[flag], get_post(author, post)[flag]) == (True, False)


def test_concurrent_likes_count_each_member_once(create_member, author, post):
    clients = [create_member() for _ in range(10)]

    run_concurrently(lambda client: client.put(f"/posts/{post['id']}/like"), clients * 2)

    assert get_post(author, post)["likeCount"] == 10


def test_concurrent_likes_and_unlikes_keep_the_count_exact(create_member, author, post, database):
    clients = [create_member() for _ in range(5)]
    methods = [method for client in clients for method in (client.put, client.delete)] * 3

    responses = run_concurrently(lambda method: method(f"/posts/{post['id']}/like"), methods)

    assert {response.status_code for response in responses} == {200}
    assert get_post(author, post)["likeCount"] == count_rows(database, Like)


def test_repeated_save_lists_the_post_once(member, post):
    member.put(f"/posts/{post['id']}/save")

    assert member.put(f"/posts/{post['id']}/save").status_code == 204
    assert list_ids(member, "/posts", saved=True) == [post["id"]]


def test_unsave_affects_only_the_caller(author, member, post):
    path = f"/posts/{post['id']}/save"
    author.put(path)
    member.put(path)

    member.delete(path)

    assert list_ids(member, "/posts", saved=True) == []
    assert list_ids(author, "/posts", saved=True) == [post["id"]]
