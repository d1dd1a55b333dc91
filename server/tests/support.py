"""Fakes, and API calls that arrange a test."""

import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from email import message_from_bytes, policy
from io import BytesIO
from queue import Queue
from threading import Barrier
from uuid import uuid4

from PIL import Image
from sqlalchemy import func, select

from wareboard.jobs.sign_in_mail import send_pending_codes

TIMEOUT_SECONDS = 60


class FakeMailSender:
    def __init__(self):
        self.code_by_email = {}

    def send_sign_in_code(self, email, code):
        self.code_by_email[email] = code


class SmtpInbox:
    """An aiosmtpd handler. aiosmtpd dictates the names of the hooks."""

    def __init__(self):
        self.messages = Queue()
        self.recipient_reply = "250 OK"
        self.is_stalled = False

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.put(message_from_bytes(envelope.content, policy=policy.default))
        if self.is_stalled:
            await asyncio.Event().wait()
        return "250 OK"

    def wait_for_code(self):
        return re.search(r"\d{6}", self.messages.get(timeout=TIMEOUT_SECONDS).get_content())[0]


def build_client(app, token):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    client.token = token
    return client


def get_error(response):
    return response.status_code, response.json["code"]


def expect_success(response):
    assert response.status_code < 300, response.text
    return response.json if response.data else None


def count_rows(database, table):
    return database.scalar(select(func.count()).select_from(table))


def list_media_files(settings):
    return list(settings.media_directory.rglob("*.jpg"))


def run_job(app, job):
    with app.app_context():
        job()


def run_concurrently(function, arguments):
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def request_code(client, email, **options):
    return client.post("/auth/request-code", json={"email": email}, **options)


def verify_code(client, email, code):
    return client.post("/auth/verify", json={"email": email, "code": code})


def receive_code(app, email):
    expect_success(request_code(app.test_client(), email))
    run_job(app, send_pending_codes)
    return app.extensions["mail_sender"].code_by_email[email.strip().lower()]


def sign_in(app, email):
    session = expect_success(verify_code(app.test_client(), email, receive_code(app, email)))
    return build_client(app, session["token"])


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (40, 30), "teal")).save(output, image_format, **options)
    return output.getvalue()


def upload_file(client, content):
    return client.post("/media", data={"file": (BytesIO(content), "photo.jpg")})


def upload_photo(client):
    return expect_success(upload_file(client, encode_image()))["remoteKey"]


def build_post_body(client, **overrides):
    return {
        "idempotencyKey": str(uuid4()),
        "pieceTitle": "Mug",
        "stage": "finished",
        "caption": "",
        "mediaKeys": overrides.get("mediaKeys") or [upload_photo(client)],
        **overrides,
    }


def create_post(client, **overrides):
    return expect_success(client.post("/posts", json=build_post_body(client, **overrides)))


def get_post(client, post):
    return expect_success(client.get(f"/posts/{post['id']}"))


def list_items(client, path, **query):
    return expect_success(client.get(path, query_string=query))["items"]


def list_ids(client, path, **query):
    return [item["id"] for item in list_items(client, path, **query)]


def create_comment(client, post, **overrides):
    body = {"body": "Lovely glaze", **overrides}
    return expect_success(client.post(f"/posts/{post['id']}/comments", json=body))


def report_item(client, item, reason="Spam"):
    collection = "comments" if "postId" in item else "posts"
    return client.post(f"/{collection}/{item['id']}/report", json={"reason": reason})


def resolve_first_report(moderator, action):
    report_id = list_ids(moderator, "/moderation/reports")[0]
    return moderator.post(f"/moderation/{report_id}/{action}")


def moderate_item(moderator, item, action):
    expect_success(report_item(moderator, item))
    expect_success(resolve_first_report(moderator, action))
