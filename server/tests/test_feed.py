import pytest
from sqlalchemy import event, text

from tests.support import create_post, list_ids
from wareboard.posts.feed import SEARCH_SCAN_POST_COUNT


@pytest.fixture
def searchable_post(author):
    layer = {
        "material": "Potter\N{RIGHT SINGLE QUOTATION MARK}s Choice PC-20",
        "type": "glaze",
        "method": "brushed",
        "coats": 3,
        "location": "Rim",
    }
    return create_post(
        author,
        pieceTitle="Crème brûlée dish",
        caption="Tenmoku test 天目茶碗 Глазурь",
        process={"clayBody": "B-Mix", "cone": "10", "atmosphere": "reduction", "layers": [layer]},
    )


def test_feed_lists_newest_first(author):
    post_ids = [create_post(author)["id"] for _ in range(3)]

    assert list_ids(author, "/posts") == post_ids[::-1]


def test_empty_cursor_selects_the_first_page(member, post):
    assert list_ids(member, "/posts", cursor="") == [post["id"]]


def test_full_last_page_has_no_cursor(author, post):
    assert author.get("/posts?limit=1").json["nextCursor"] is None


def test_cursor_neither_skips_nor_repeats_when_posts_are_added_and_deleted(author):
    post_ids = [create_post(author)["id"] for _ in range(5)][::-1]
    cursor = author.get("/posts?limit=2").json["nextCursor"]
    create_post(author)
    create_post(author)
    author.delete(f"/posts/{post_ids[1]}")

    assert list_ids(author, "/posts", cursor=cursor) == post_ids[2:]


def test_page_of_twenty_posts_takes_two_queries(create_member, member, engine):
    for _ in range(21):
        create_post(create_member())
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(engine, "before_cursor_execute", record_statement)
    post_ids = list_ids(member, "/posts")
    event.remove(engine, "before_cursor_execute", record_statement)

    assert (len(post_ids), len(statements)) == (20, 2)


def test_author_filter_excludes_other_authors(author, member, post):
    create_post(member)

    assert list_ids(member, "/posts", authorId=author.account_id) == [post["id"]]


@pytest.mark.parametrize(
    ("stage_filter", "expected_stages"),
    [("finished", ["finished"]), ("glazed", ["glazed"]), ("in_progress", ["glazed", "formed"])],
)
def test_stage_filter_selects_stages(author, stage_filter, expected_stages):
    stages = ("formed", "glazed", "finished")
    id_by_stage = {stage: create_post(author, stage=stage)["id"] for stage in stages}

    post_ids = list_ids(author, "/posts", stage=stage_filter)

    assert post_ids == [id_by_stage[stage] for stage in expected_stages]


def test_saved_filter_pages_by_latest_save(author, member):
    first_id, second_id, _unsaved_id = (create_post(author)["id"] for _ in range(3))
    member.put(f"/posts/{second_id}/save")
    member.put(f"/posts/{first_id}/save")

    page = member.get("/posts?saved=true&limit=1").json

    assert page["items"][0]["id"] == first_id
    assert list_ids(member, "/posts", saved=True, cursor=page["nextCursor"]) == [second_id]


def test_filters_combine(author, member, post, searchable_post):
    for saved_post in (post, searchable_post):
        member.put(f"/posts/{saved_post['id']}/save")

    post_ids = list_ids(
        member, "/posts", saved=True, authorId=author.account_id, stage="finished", search="dish"
    )

    assert post_ids == [searchable_post["id"]]


@pytest.mark.parametrize(
    "search",
    [
        "creme BRULEE",
        "cre\N{COMBINING GRAVE ACCENT}me",
        "  tenm   dish ",
        "b mix",
        "cone 10",
        "^10",
        "reduction",
        "potter's choice",
        "potters",
        "pc20",
        "brushed rim",
        "茶碗",
        "глазурь",
        "dish & (test:* | \\",
    ],
)
def test_search_finds_the_post(member, post, searchable_post, search):
    assert list_ids(member, "/posts", search=search) == [searchable_post["id"]]


@pytest.mark.parametrize("search", ["celadon", "dish celadon", "cone 1", "cone 010", "%", "'"])
def test_search_finds_nothing(member, searchable_post, search):
    assert list_ids(member, "/posts", search=search) == []


def test_search_pages_through_recent_matches(author):
    post_ids = [create_post(author)["id"] for _ in range(3)][::-1]

    page = author.get("/posts?search=mug&limit=2").json

    assert [item["id"] for item in page["items"]] == post_ids[:2]
    assert list_ids(author, "/posts", search="mug", cursor=page["nextCursor"]) == post_ids[2:]


def test_search_finds_posts_older_than_the_scanned_range(author, post, database):
    database.execute(
        text("SELECT nextval('posts_sequence_number_seq') FROM generate_series(1, :count)"),
        {"count": SEARCH_SCAN_POST_COUNT},
    )
    recent_post = create_post(author)

    assert list_ids(author, "/posts", search="mug") == [recent_post["id"], post["id"]]


def test_search_combines_with_the_stage_filter(author, post):
    glazed_post = create_post(author, stage="glazed")

    assert list_ids(author, "/posts", search="mug", stage="in_progress") == [glazed_post["id"]]


def test_blank_search_lists_every_post(member, post):
    assert list_ids(member, "/posts", search="  ") == [post["id"]]
