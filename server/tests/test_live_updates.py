"""Sockets connect to gunicorn. Requests run in the test process, so events cross processes."""

import json
from contextlib import ExitStack
from uuid import uuid4

import pytest
import websocket
from sqlalchemy import insert, text

from dev.server.configuration import build_environment
from dev.server.processes import run_api
from tests.support import (
    TIMEOUT_SECONDS,
    create_comment,
    create_post,
    moderate_item,
)
from wareboard.extensions import db
from wareboard.live.notifications import MAX_BULK_EVENTS, publish_event
from wareboard.models import Post
from wareboard.schemas.events import PostEventName

# The prefixes of Socket.IO packets inside Engine.IO messages.
CONNECT, DISCONNECT, EVENT, CONNECT_ERROR = "40", "41", "42", "44"


@pytest.fixture(scope="module")
def api_url(settings):
    with run_api(build_environment(settings)) as api:
        yield api.url


@pytest.fixture
def open_socket(api_url):
    with ExitStack() as stack:

        def open_with_auth(auth, url=api_url):
            socket = websocket.create_connection(
                f"{url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket", TIMEOUT_SECONDS
            )
            stack.callback(socket.shutdown)
            socket.recv()
            socket.send(CONNECT + json.dumps(auth))
            return socket

        yield open_with_auth


@pytest.fixture
def receive_events(app):
    """Returns the events that a socket has received since the previous call."""

    def receive_until_sentinel(socket):
        # Events arrive in commit order, and those of a hidden post reach only its author.
        sentinel = Post(id=uuid4(), author_id=socket.account_id, hidden=True)
        with app.app_context():
            publish_event(PostEventName.CHANGED, sentinel)
            db.session.commit()
        events = []
        while str(sentinel.id) not in (packet := socket.recv()):
            events.append(json.loads(packet.removeprefix(EVENT)))
        return events

    return receive_until_sentinel


@pytest.fixture
def connect_socket(open_socket, receive_events):
    def connect_client(client, **options):
        socket = open_socket({"token": client.token}, **options)
        assert socket.recv().startswith(CONNECT)
        socket.account_id = client.account_id
        # Discards events that were committed before the connection but relayed after it.
        receive_events(socket)
        return socket

    return connect_client


def build_event(name, post):
    return [name, {"postId": post["id"], "authorId": post["author"]["id"]}]


def terminate_listener_connection(database):
    database.execute(
        text("""
            SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
            WHERE datname = current_database() AND query LIKE 'LISTEN%'
        """)
    ).one()


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": 1}])
def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    assert open_socket(auth).recv() == CONNECT_ERROR + '{"message":"unauthorized"}'


def test_socket_of_a_suspended_account_is_refused(open_socket, create_member):
    socket = open_socket({"token": create_member(is_suspended=True).token})

    assert socket.recv() == CONNECT_ERROR + '{"message":"account_suspended"}'


def test_new_post_reaches_the_sockets_of_every_process(
    settings, connect_socket, receive_events, author, member
):
    with run_api(build_environment(settings)) as second_api:
        sockets = [connect_socket(author), connect_socket(member, url=second_api.url)]

        post = create_post(author)

        events = [receive_events(socket) for socket in sockets]
    assert events == [[build_event("post.created", post)]] * 2


@pytest.mark.parametrize(
    ("route", "expected_name"),
    [
        ("PUT /posts/{id}/like", "post.changed"),
        ("POST /posts/{id}/comments", "post.changed"),
        ("DELETE /posts/{id}", "post.removed"),
        ("DELETE /account", "post.removed"),
    ],
)
def test_request_emits_an_event(
    connect_socket, receive_events, author, member, post, route, expected_name
):
    socket = connect_socket(member)
    method, path = route.format(**post).split()

    author.open(path, method=method, json={"body": "Thanks"})

    assert receive_events(socket) == [build_event(expected_name, post)]


def test_rolled_back_transaction_emits_nothing(app, connect_socket, receive_events, member, post):
    socket = connect_socket(member)

    with app.app_context():
        publish_event(PostEventName.CHANGED, db.session.get_one(Post, post["id"]))
        db.session.rollback()

    assert receive_events(socket) == []


def test_hiding_a_post_removes_it_for_members_and_changes_it_for_its_author(
    connect_socket, receive_events, author, member, moderator, post
):
    member_socket, author_socket = connect_socket(member), connect_socket(author)

    moderate_item(moderator, post, "hide")

    assert receive_events(member_socket) == [build_event("post.removed", post)]
    assert receive_events(author_socket) == [build_event("post.changed", post)]


def test_hidden_post_emits_nothing_to_members(
    connect_socket, receive_events, author, member, moderator, post
):
    moderate_item(moderator, post, "hide")
    socket = connect_socket(member)

    create_comment(author, post)
    author.delete(f"/posts/{post['id']}")

    assert receive_events(socket) == []


def test_blocked_author_emits_nothing_to_the_blocker(
    connect_socket, receive_events, author, member
):
    socket = connect_socket(member)
    member.put(f"/blocks/{author.account_id}")

    create_post(author)

    assert receive_events(socket) == []


def test_suspension_removes_the_authors_other_posts(
    connect_socket, receive_events, author, moderator, post
):
    reported_post = create_post(author)
    socket = connect_socket(moderator)

    moderate_item(moderator, reported_post, "suspend")

    assert receive_events(socket) == [
        build_event("post.removed", reported_post),
        build_event("post.removed", post),
    ]


def test_suspension_changes_the_posts_that_the_author_commented_on(
    connect_socket, receive_events, member, moderator, post
):
    create_comment(member, post)
    reported_post = create_post(member)
    socket = connect_socket(moderator)

    moderate_item(moderator, reported_post, "suspend")

    assert receive_events(socket) == [
        build_event("post.removed", reported_post),
        build_event("post.changed", post),
    ]


def test_post_of_a_suspended_author_emits_nothing(
    connect_socket, receive_events, author, member, moderator, post
):
    create_comment(member, post)
    moderate_item(moderator, create_post(author), "suspend")
    socket = connect_socket(moderator)

    member.delete("/account")

    assert receive_events(socket) == []


def test_change_to_too_many_posts_disconnects_sockets(connect_socket, database, author, member):
    values = {
        "author_id": author.account_id,
        "piece_title": "",
        "stage": "formed",
        "caption": "",
        "search_vector": "",
    }
    database.execute(insert(Post), [values] * (MAX_BULK_EVENTS + 1))
    socket = connect_socket(member)

    author.delete("/account")

    assert socket.recv() == DISCONNECT


def test_revoked_session_is_disconnected_instead_of_notified(connect_socket, author, member):
    socket = connect_socket(member)
    member.post("/auth/logout")

    create_post(author)

    assert socket.recv() == DISCONNECT


def test_listener_outage_disconnects_sockets(connect_socket, database, member):
    socket = connect_socket(member)

    terminate_listener_connection(database)

    assert socket.recv() == DISCONNECT


def test_events_resume_after_a_listener_outage(
    connect_socket, receive_events, database, author, member
):
    first_socket = connect_socket(member)
    terminate_listener_connection(database)
    first_socket.recv()
    socket = connect_socket(member)

    post = create_post(author)

    assert receive_events(socket) == [build_event("post.created", post)]
