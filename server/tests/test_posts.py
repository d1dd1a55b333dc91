from tests.support import (
    build_post_body,
    count_rows,
    create_post,
    get_error,
    get_post,
    list_ids,
    list_media_files,
    run_concurrently,
    run_job,
    upload_photo,
)
from wareboard.jobs.file_deletion import delete_pending_files
from wareboard.models import Post

UNKNOWN_KEY = "00000000-0000-4000-8000-000000000000"


def test_post_carries_its_author_photos_and_process(author, member):
    layer = {"material": "Shino", "type": "glaze", "method": "dipped", "coats": 2, "location": None}
    process = {"clayBody": "Porcelain", "cone": "06", "atmosphere": None, "layers": [layer]}
    key = upload_photo(author)

    post = create_post(author, caption="<b>First</b> 'firing'", mediaKeys=[key], process=process)

    assert get_post(member, post) == {
        "id": post["id"],
        "author": {"id": author.account_id, "displayName": "Name 1", "avatarKey": None},
        "pieceTitle": "Mug",
        "stage": "finished",
        "caption": "<b>First</b> 'firing'",
        "photos": [{"key": key, "width": 40, "height": 30}],
        "process": process,
        "likeCount": 0,
        "commentCount": 0,
        "liked": False,
        "saved": False,
        "hidden": False,
        "createdAt": post["createdAt"],
    }


def test_photos_keep_the_order_of_media_keys(author):
    keys = [upload_photo(author) for _ in range(10)][::-1]

    post = create_post(author, mediaKeys=keys)

    assert [photo["key"] for photo in post["photos"]] == keys


def test_caption_limit_counts_characters_not_bytes(author):
    caption = "\N{AMPHORA}" * 2000

    assert create_post(author, caption=caption)["caption"] == caption


def test_repeated_idempotency_key_returns_the_original_post(author):
    original_post = create_post(author, idempotencyKey="key", caption="Original")

    assert create_post(author, idempotencyKey="key", caption="Changed") == original_post


def test_idempotency_key_is_scoped_to_its_author(author, member):
    create_post(author, idempotencyKey="key")

    assert create_post(member, idempotencyKey="key")["author"]["id"] == member.account_id


def test_twenty_concurrent_requests_with_one_key_create_one_post(author, database):
    body = build_post_body(author)

    responses = run_concurrently(lambda _: author.post("/posts", json=body), range(20))

    assert len({response.json["id"] for response in responses}) == 1
    assert count_rows(database, Post) == 1


def test_repeat_after_deletion_does_not_recreate_the_post(author):
    post = create_post(author, idempotencyKey="key")
    author.delete(f"/posts/{post['id']}")

    response = author.post("/posts", json=build_post_body(author, idempotencyKey="key"))

    assert get_error(response) == (410, "post_deleted")
    assert list_ids(author, "/posts") == []


def test_refused_request_leaves_its_idempotency_key_and_uploads_usable(author):
    key = upload_photo(author)
    body = build_post_body(author, mediaKeys=[key, UNKNOWN_KEY])
    author.post("/posts", json=body)

    response = author.post("/posts", json=body | {"mediaKeys": [key]})

    assert response.status_code == 201


def test_attached_media_cannot_be_attached_again(author, post):
    body = build_post_body(author, mediaKeys=[post["photos"][0]["key"]])

    assert get_error(author.post("/posts", json=body)) == (409, "media_in_use")


def test_deleted_post_is_not_found(author, post):
    author.delete(f"/posts/{post['id']}")

    assert get_error(author.get(f"/posts/{post['id']}")) == (404, "not_found")


def test_deleting_a_post_deletes_its_files(app, settings, author, post):
    author.delete(f"/posts/{post['id']}")

    run_job(app, delete_pending_files)

    assert list_media_files(settings) == []
