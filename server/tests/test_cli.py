import pytest

from tests.support import create_post, list_ids, moderate_item


def run_command(app, *arguments):
    return app.test_cli_runner().invoke(args=["accounts", *arguments])


def test_grant_moderator_opens_the_queue(app, member):
    run_command(app, "grant-moderator", member.email.upper())

    assert member.get("/moderation/reports").status_code == 200


def test_revoke_moderator_closes_the_queue(app, moderator):
    run_command(app, "revoke-moderator", moderator.email)

    assert moderator.get("/moderation/reports").status_code == 403


def test_lift_suspension_restores_all_but_the_reported_post(app, author, moderator, post):
    moderate_item(moderator, create_post(author), "suspend")

    run_command(app, "lift-suspension", author.email)

    assert list_ids(moderator, "/posts") == [post["id"]]


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [("nobody@example.com", "No account has the address"), ("nobody", "Invalid value for 'EMAIL'")],
)
def test_command_fails_for_a_bad_address(app, email, expected_message):
    result = run_command(app, "grant-moderator", email)

    assert result.exit_code != 0
    assert expected_message in result.output
