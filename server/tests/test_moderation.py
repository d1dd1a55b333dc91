import pytest

from tests.support import (
    create_comment,
    create_post,
    get_error,
    get_post,
    list_items,
    moderate_item,
    report_item,
    resolve_first_report,
    sign_in,
)

QUEUE_PATH = "/moderation/reports"


def test_queue_groups_the_reports_of_an_item_by_reason(create_member, moderator, post):
    for reason in ("Harassment", "Spam", "Spam"):
        report_item(create_member(), post, reason)

    (item,) = list_items(moderator, QUEUE_PATH)

    assert item["reasons"] == [{"reason": "Spam", "count": 2}, {"reason": "Harassment", "count": 1}]


def test_queue_lists_a_post_and_its_comment_separately(author, member, moderator, post):
    comment = create_comment(author, post)
    report_item(member, post)
    report_item(member, comment)

    items = list_items(moderator, QUEUE_PATH)

    assert [(item["post"]["id"], item["comment"]) for item in items] == [
        (post["id"], None),
        (post["id"], comment),
    ]


def test_repeated_reports_count_once(author, member, moderator, post):
    for item in [post, create_comment(author, post)] * 2:
        report_item(member, item)

    items = list_items(moderator, QUEUE_PATH)

    assert [item["reasons"] for item in items] == [[{"reason": "Spam", "count": 1}]] * 2


def test_item_is_not_repeated_on_the_next_page_after_a_new_report(author, member, moderator, post):
    second_post = create_post(author)
    report_item(member, post)
    report_item(member, second_post)
    cursor = moderator.get(f"{QUEUE_PATH}?limit=1").json["nextCursor"]
    report_item(moderator, post)

    items = list_items(moderator, QUEUE_PATH, cursor=cursor)

    assert [item["post"]["id"] for item in items] == [second_post["id"]]


def test_queue_and_its_photos_ignore_blocks(author, member, moderator, post):
    author.put(f"/blocks/{moderator.account_id}")
    report_item(member, post)

    (item,) = list_items(moderator, QUEUE_PATH)

    assert moderator.get(f"/media/{item['post']['photos'][0]['key']}").status_code == 200


def test_report_outlives_its_reporter(member, moderator, post):
    report_item(member, post)

    member.delete("/account")

    assert len(list_items(moderator, QUEUE_PATH)) == 1


@pytest.mark.parametrize("action", ["hide", "dismiss", "suspend"])
def test_action_resolves_all_reports_of_only_that_item(author, member, moderator, post, action):
    comment = create_comment(author, post)
    report_item(member, post)
    report_item(moderator, post)
    report_item(member, comment)

    resolve_first_report(moderator, action)

    assert [item["comment"] for item in list_items(moderator, QUEUE_PATH)] == [comment]


def test_dismiss_keeps_the_post_visible(member, moderator, post):
    moderate_item(moderator, post, "dismiss")

    assert get_post(member, post) == post


def test_new_reporter_reopens_a_dismissed_item(member, moderator, post):
    moderate_item(moderator, post, "dismiss")

    report_item(member, post, "Stolen photo")

    (item,) = list_items(moderator, QUEUE_PATH)
    assert item["reasons"] == [{"reason": "Stolen photo", "count": 1}]


def test_suspension_revokes_the_authors_sessions(author, moderator, post):
    moderate_item(moderator, post, "suspend")

    assert get_error(author.get("/posts")) == (401, "unauthorized")


def test_suspension_for_a_comment_applies_to_the_commenter(author, member, moderator, post):
    moderate_item(moderator, create_comment(member, post), "suspend")

    assert (member.get("/posts").status_code, author.get("/posts").status_code) == (401, 200)


def test_suspension_persists_after_signing_in_again(app, author, moderator, post):
    moderate_item(moderator, post, "suspend")

    client = sign_in(app, author.email)

    assert get_error(client.get("/posts")) == (403, "account_suspended")


def test_moderator_cannot_be_suspended(member, moderator):
    report_item(member, create_post(moderator))

    assert get_error(resolve_first_report(moderator, "suspend")) == (409, "author_is_moderator")
