import pytest

from tests.support import (
    create_comment,
    create_post,
    get_post,
    list_ids,
    list_items,
    moderate_item,
    upload_photo,
)

CONTENT_ROUTES = [
    "GET /posts/{post_id}",
    "DELETE /posts/{post_id}",
    "PUT /posts/{post_id}/like",
    "DELETE /posts/{post_id}/like",
    "PUT /posts/{post_id}/save",
    "DELETE /posts/{post_id}/save",
    "POST /posts/{post_id}/report",
    "GET /posts/{post_id}/comments",
    "POST /posts/{post_id}/comments",
    "DELETE /comments/{comment_id}",
    "POST /comments/{comment_id}/report",
    "GET /media/{key}",
    "GET /media/{key}?size=thumbnail",
]


@pytest.fixture(params=["hidden", "author_suspended", "blocked_by_member", "blocked_by_author"])
def make_invisible(request, author, member, moderator, post):
    """Makes an item of `author` invisible to `member`, in each possible way."""

    def apply_cause(item):
        match request.param:
            case "hidden":
                moderate_item(moderator, item, "hide")
            case "author_suspended":
                moderate_item(moderator, create_comment(author, post), "suspend")
            case "blocked_by_member":
                member.put(f"/blocks/{author.account_id}")
            case "blocked_by_author":
                author.put(f"/blocks/{member.account_id}")

    return apply_cause


def test_invisible_post_is_not_found_on_any_route(member, moderator, post, make_invisible):
    comment = create_comment(moderator, post)
    ids = {"post_id": post["id"], "comment_id": comment["id"], "key": post["photos"][0]["key"]}
    make_invisible(post)

    status_by_route = {}
    for route in CONTENT_ROUTES:
        method, path = route.format(**ids).split()
        response = member.open(path, method=method, json={"body": "Nice", "reason": "Spam"})
        status_by_route[route] = response.status_code

    assert status_by_route == dict.fromkeys(CONTENT_ROUTES, 404)


def test_invisible_post_is_in_no_list(author, member, post, make_invisible):
    member.put(f"/posts/{post['id']}/save")
    queries = [{}, {"saved": True}, {"authorId": author.account_id}, {"search": "mug"}]

    make_invisible(post)

    assert [list_ids(member, "/posts", **query) for query in queries] == [[]] * 4


def test_invisible_comment_is_not_listed(author, member, make_invisible):
    own_post = create_post(member)

    make_invisible(create_comment(author, own_post))

    assert list_ids(member, f"/posts/{own_post['id']}/comments") == []


def test_invisible_comment_is_not_counted(author, member, make_invisible):
    own_post = create_post(member)
    create_comment(member, own_post)

    make_invisible(create_comment(author, own_post))

    assert get_post(member, own_post)["commentCount"] == 1


def test_author_sees_a_hidden_post_with_its_flag(author, moderator, post):
    moderate_item(moderator, post, "hide")

    assert list_items(author, "/posts") == [post | {"hidden": True}]


def test_author_sees_a_hidden_comment_with_its_flag(member, moderator, post):
    comment = create_comment(member, post)

    moderate_item(moderator, comment, "hide")

    assert list_items(member, f"/posts/{post['id']}/comments") == [comment | {"hidden": True}]


def test_photo_of_a_reviewed_hidden_post_is_visible_only_to_its_author(author, moderator, post):
    path = f"/media/{post['photos'][0]['key']}"

    moderate_item(moderator, post, "hide")

    assert (author.get(path).status_code, moderator.get(path).status_code) == (200, 404)


def test_unattached_upload_is_visible_only_to_its_uploader(author, member):
    path = f"/media/{upload_photo(author)}"

    assert (author.get(path).status_code, member.get(path).status_code) == (200, 404)


def test_block_does_not_affect_other_members(author, member, moderator, post):
    member.put(f"/blocks/{author.account_id}")

    assert get_post(moderator, post) == post
