from uuid import uuid4

from tests.support import get_error, list_ids


def test_blocked_accounts_list_once_each_latest_first(author, member, moderator):
    for client in (author, moderator, author):
        member.put(f"/blocks/{client.account_id}")

    assert list_ids(member, "/blocks") == [moderator.account_id, author.account_id]


def test_list_excludes_accounts_that_blocked_the_caller(author, member):
    member.put(f"/blocks/{author.account_id}")

    assert list_ids(author, "/blocks") == []


def test_unblock_restores_posts(author, member, post):
    member.put(f"/blocks/{author.account_id}")

    member.delete(f"/blocks/{author.account_id}")

    assert list_ids(member, "/posts") == [post["id"]]


def test_blocked_account_cannot_remove_the_block(author, member, post):
    author.put(f"/blocks/{member.account_id}")

    member.delete(f"/blocks/{author.account_id}")

    assert list_ids(member, "/posts") == []


def test_blocking_an_unknown_account_is_not_found(member):
    assert get_error(member.put(f"/blocks/{uuid4()}")) == (404, "not_found")
