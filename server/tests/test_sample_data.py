from dev.server import seed
from tests.support import list_items, list_media_files, run_job


def seed_database():
    seed.seed_posts(seed.seed_accounts())


def test_seeding_again_restores_missing_photos_and_adds_no_post(app, settings, member, monkeypatch):
    monkeypatch.setattr(seed, "SAMPLE_POSTS", seed.SAMPLE_POSTS[:1])
    run_job(app, seed_database)
    for path in list_media_files(settings):
        path.unlink()

    run_job(app, seed_database)

    (post,) = list_items(member, "/posts")
    assert member.get(f"/media/{post['photos'][0]['key']}").status_code == 200
